import {FlashList} from '@shopify/flash-list';
import {memo} from 'react';
import {RefreshControl, View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {BuzzCard} from 'components/BuzzCard';
import {EmptyState} from 'components/EmptyState';
import {NotificationBanner} from 'components/NotificationBanner';
import {QueryState} from 'components/QueryState';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import type {Buzz} from 'data/queries/inbox';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {radius} from 'theme';
import {NoticeCard} from './NoticeCard';
import {useStyles} from './styles';
import {useInboxViewModel} from './useInboxViewModel';

const InboxBuzz = memo(function InboxBuzzView({buzz}: {buzz: Buzz}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {id: buzzId, isOwn, location} = buzz;
  return (
    <BuzzCard
      buzz={buzz}
      onPress={() =>
        location && !isOwn
          ? navigation.navigate('LocationDetail', {locationId: location.id, buzzId})
          : navigation.navigate('BuzzDetail', {buzzId})
      }>
      {isOwn && (
        <Button
          isCompact
          variant="secondary"
          icon="repeat"
          label={t('buzz.again')}
          onPress={() => navigation.navigate('NewBuzz', {repeatedBuzz: buzz})}
        />
      )}
    </BuzzCard>
  );
});

function CardSkeleton({count}: {count: number}) {
  return (
    <Skeleton>
      {Array.from({length: count}, (_, index) => (
        <SkeletonBlock key={index} height={180} borderRadius={radius.md} />
      ))}
    </Skeleton>
  );
}

interface InboxProps {
  requestCount: number;
  hasNoContacts: boolean;
  onOpenFriends(): void;
}

export function Inbox({requestCount, hasNoContacts, onOpenFriends}: InboxProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {query, isPermissionBannerVisible, refresh, loadMore} = useInboxViewModel();
  const refreshProps = usePullToRefresh(refresh);
  return (
    <FlashList
      data={query.data}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={({item}) => (
        <View style={styles.item}>
          {item.type === 'buzz' ? <InboxBuzz buzz={item} /> : <NoticeCard notice={item} />}
        </View>
      )}
      ListHeaderComponent={
        <>
          {requestCount > 0 && (
            <View style={styles.item}>
              <Banner
                tone="secondary"
                icon="person-add"
                message={t('friends.requestCount', {count: requestCount})}
                action={{label: t('friends.viewRequests'), onPress: onOpenFriends}}
              />
            </View>
          )}
          {isPermissionBannerVisible && (
            <View style={styles.item}>
              <NotificationBanner />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={<CardSkeleton count={2} />}>
          {() => (
            <EmptyState
              icon="notifications"
              title={t('buzz.empty.title')}
              message={t(hasNoContacts ? 'buzz.empty.withoutFriends' : 'buzz.empty.withFriends')}
            />
          )}
        </QueryState>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <CardSkeleton count={1} />}
          {query.isFetchNextPageError && (
            <Button variant="text" icon="refresh" label={t('common.retry')} onPress={loadMore} />
          )}
        </>
      }
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={loadMore}
    />
  );
}
