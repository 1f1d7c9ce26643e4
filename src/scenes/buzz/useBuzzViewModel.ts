import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useFriends} from 'data/queries/friends';
import {useRouteParams} from 'navigation/hooks';
import type {TabParamList} from 'navigation/types';

export const SEGMENTS = ['inbox', 'friends', 'groups'] as const;

export function useBuzzViewModel() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Buzz'>>();
  return {
    segment: useRouteParams<'Buzz'>()?.segment ?? 'inbox',
    selectSegment: (segment: (typeof SEGMENTS)[number]) => navigation.setParams({segment}),
    requestCount: useFriends().data?.receivedRequests.length ?? 0,
  };
}
