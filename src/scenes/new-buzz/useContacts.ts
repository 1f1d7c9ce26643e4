import {useCurrentUser} from 'data/queries/currentUser';
import {useFriends} from 'data/queries/friends';
import {useGroups} from 'data/queries/groups';
import {createContacts} from './buzzDraft';

/** Friends and groups as one query. */
export function useContacts() {
  const user = useCurrentUser();
  const friends = useFriends();
  const groups = useGroups();
  return {
    data: friends.data && groups.data && createContacts(user.id, friends.data.friends, groups.data),
    error: friends.error ?? groups.error,
    isFetching: friends.isFetching || groups.isFetching,
    refetch: () => Promise.all([friends.refetch(), groups.refetch()]),
  };
}
