import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {useSession} from 'data/session';
import {useServices} from 'services';
import {openStoredValue, type StoredValueDefinition} from './storedValue';

/** State that survives a restart and is shared between screens. `definition` must be a module-level constant. */
export function useStoredState<Value>(definition: StoredValueDefinition<Value>) {
  const {storage, crashReporter} = useServices();
  const userId = useSession().session?.user.id;
  const queryClient = useQueryClient();
  const storedValue = useMemo(
    () => openStoredValue(storage, definition, userId),
    [storage, definition, userId],
  );
  const {data, isPending} = useQuery({
    queryKey: ['stored', definition.name],
    queryFn: async () => (await storedValue.read()) ?? null,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });

  const setValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData<Value>(['stored', definition.name], value);
      storedValue.write(value).catch(crashReporter.recordError);
    },
    [crashReporter, definition, queryClient, storedValue],
  );

  return {value: data ?? undefined, setValue, isLoading: isPending};
}
