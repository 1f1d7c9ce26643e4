import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import {nanoid} from 'nanoid';
import {useRef} from 'react';

type CreateMutationOptions<Result, Input> = Omit<
  UseMutationOptions<Result, Error, Input>,
  'mutationFn'
> & {
  create(input: Input, idempotencyKey: string): Promise<Result>;
};

/** A mutation whose Idempotency-Key stays the same for a retry or a double tap with the same input. */
export function useCreateMutation<Result, Input>({
  create,
  ...options
}: CreateMutationOptions<Result, Input>) {
  const pendingRequest = useRef<{serializedInput: string; key: string}>(undefined);
  return useMutation({
    ...options,
    async mutationFn(input: Input) {
      const serializedInput = JSON.stringify([input]);
      if (pendingRequest.current?.serializedInput !== serializedInput) {
        pendingRequest.current = {serializedInput, key: nanoid()};
      }
      const result = await create(input, pendingRequest.current.key);
      pendingRequest.current = undefined;
      return result;
    },
  });
}
