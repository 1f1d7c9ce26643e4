import {groupFormSchema} from 'components/GroupNameField';
import {useToast} from 'components/Toast';
import {useFriends} from 'data/queries/friends';
import {useCreateGroup} from 'data/queries/groups';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';

export function useNewGroupViewModel() {
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const showToast = useToast();
  const createGroup = useCreateGroup();
  const form = useForm({
    initialValues: {name: '', memberIds: [] as string[]},
    schema: groupFormSchema,
    async onSubmit(values) {
      const group = await createGroup.mutateAsync(values);
      showToast(t('friends.groups.created'));
      navigation.replace('Group', {groupId: group.id});
    },
  });
  return {form, friendsQuery: useFriends()};
}
