import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useFriends} from 'data/queries/friends';
import {useGroups} from 'data/queries/groups';
import {useRouteParams} from 'navigation/hooks';
import type {TabParamList} from 'navigation/types';

export const SEGMENTS = ['inbox', 'friends', 'groups'] as const;

export function useBuzzViewModel() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Buzz'>>();
  const {data: relations} = useFriends();
  const {data: groups} = useGroups();
  return {
    segment: useRouteParams<'Buzz'>()?.segment ?? 'inbox',
    selectSegment: (segment: (typeof SEGMENTS)[number]) => navigation.setParams({segment}),
    requestCount: relations?.receivedRequests.length ?? 0,
    /** False until friends and groups have loaded. */
    hasNoContacts:
      relations?.friends.length === 0 &&
      groups !== undefined &&
      groups.every(group => group.members.length === 1),
  };
}
