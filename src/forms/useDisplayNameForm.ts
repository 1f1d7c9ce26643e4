import Joi from 'joi';
import {useCurrentUser, useUpdateCurrentUser} from 'data/queries/currentUser';
import {createTextField, DISPLAY_NAME_LIMITS} from './fields';
import {useForm} from './useForm';

const schema = Joi.object({displayName: createTextField(DISPLAY_NAME_LIMITS)});

export function useDisplayNameForm(onSaved?: () => void) {
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  return useForm({
    initialValues: {displayName: user.displayName ?? ''},
    schema,
    async onSubmit(values) {
      await updateUser.mutateAsync(values);
      onSaved?.();
    },
  });
}
