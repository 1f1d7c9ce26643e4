import {useState} from 'react';
import {useToast} from 'components/Toast';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useFriends} from 'data/queries/friends';
import {useAddGroupMembers, useGroups} from 'data/queries/groups';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

export function useAddGroupMembersViewModel() {
  const {groupId} = useRouteParams<'AddGroupMembers'>();
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const friendsQuery = useFriends();
  const members = useGroups().data?.find(({id}) => id === groupId)?.members ?? [];
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const mutation = useAddGroupMembers(groupId);
  return {
    friendsQuery,
    candidates:
      friendsQuery.data?.friends.filter(({id}) => !members.some(member => member.id === id)) ?? [],
    selectedIds,
    setSelectedIds,
    isSaving: mutation.isPending,
    errorMessage: mutation.error ? getErrorMessage(mutation.error) : undefined,
    addMembers: () =>
      mutation.mutate(selectedIds, {
        onSuccess() {
          showToast(t('friends.groups.added', {count: selectedIds.length}));
          navigation.goBack();
        },
      }),
    openSearch: () => navigation.navigate('PlayerSearch'),
  };
}
