import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useFriends} from 'data/queries/friends';
import {useInbox, useMarkInboxRead, useUnreadCount} from 'data/queries/inbox';
import {useIsForeground} from 'hooks/useIsForeground';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNotificationPermission} from 'hooks/useNotificationPermission';

export function useInboxViewModel() {
  const query = useInbox();
  const friendsQuery = useFriends();
  const {mutate: markRead} = useMarkInboxRead();
  const {isMissing: isPermissionMissing} = useNotificationPermission();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const hasUnreadItems = useUnreadCount() > 0;
  const newestTime = query.data?.[0]?.createdAt;
  const hasFriends = Boolean(friendsQuery.data?.friends.length);

  useFocusEffect(
    useCallback(() => {
      if (isForeground && isOnline && hasUnreadItems && newestTime) {
        markRead(newestTime);
      }
    }, [hasUnreadItems, isForeground, isOnline, markRead, newestTime]),
  );

  return {
    query,
    // Without friends or Buzzes, there is nothing to be notified of yet.
    isPermissionBannerVisible: isPermissionMissing && (hasFriends || newestTime !== undefined),
    refresh: () => Promise.all([query.refetch(), friendsQuery.refetch()]),
    loadMore: () => query.hasNextPage && query.fetchNextPage({cancelRefetch: false}),
  };
}
