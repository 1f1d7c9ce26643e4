import {FlashList} from '@shopify/flash-list';
import {RefreshControl, ScrollView, View} from 'react-native';
import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {QueryState} from 'components/QueryState';
import {useBottomPadding} from 'components/Screen';
import {ListSkeleton} from 'components/Skeleton';
import {useIsOnline} from 'hooks/useIsOnline';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useTranslation} from 'i18n';
import {FirstGamePrompt} from './FirstGamePrompt';
import {GameRow} from './GameRow';
import {StaleDataBanner} from './StaleDataBanner';
import {useStyles} from './styles';
import type {HistoryViewModel} from './useHistoryViewModel';

type GameListProps = {viewModel: HistoryViewModel};

function LocationFilter({
  viewModel: {locations, selectedLocationId, selectLocation},
}: GameListProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('history.games.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filterChips}>
        {[{id: undefined, name: t('history.games.allLocations')}, ...locations].map(
          ({id, name}) => (
            <Chip
              key={id ?? 'all'}
              role="radio"
              label={name}
              isSelected={id === selectedLocationId}
              onPress={() => selectLocation(id)}
            />
          ),
        )}
      </ScrollView>
    </View>
  );
}

function OlderGamesStatus({viewModel: {gamesQuery, loadOlderGames}}: GameListProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!gamesQuery.hasNextPage) {
    return null;
  }
  if (!isOnline) {
    return <Banner tone="neutral" icon="cloud-offline" message={t('history.games.olderOffline')} />;
  }
  return gamesQuery.isFetchNextPageError && !gamesQuery.isFetching ? (
    <Banner
      icon="alert-circle"
      message={t('history.games.olderFailed')}
      action={{label: t('common.retry'), onPress: loadOlderGames}}
    />
  ) : (
    <ListSkeleton rowCount={1} />
  );
}

export function GameList({viewModel}: GameListProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(viewModel.refresh);
  const {gamesQuery, user, openGame} = viewModel;
  return (
    <>
      {viewModel.locations.length > 1 && <LocationFilter viewModel={viewModel} />}
      {gamesQuery.data?.length ? (
        <FlashList
          // A new filter starts at the top.
          key={viewModel.selectedLocationId}
          data={gamesQuery.data}
          keyExtractor={game => game.id}
          renderItem={({item}) => <GameRow game={item} user={user} onPress={openGame} />}
          // A game that just ended must scroll into view at the top.
          maintainVisibleContentPosition={{disabled: true}}
          onEndReached={viewModel.loadOlderGames}
          onEndReachedThreshold={1}
          refreshControl={<RefreshControl {...refreshProps} />}
          ListHeaderComponent={<StaleDataBanner query={gamesQuery} />}
          ListFooterComponent={<OlderGamesStatus viewModel={viewModel} />}
          ListFooterComponentStyle={styles.listFooter}
          contentContainerStyle={{...styles.list, paddingBottom}}
        />
      ) : (
        <ScrollView
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.placeholder, {paddingBottom}]}>
          <QueryState query={gamesQuery} skeleton={<ListSkeleton rowCount={6} />}>
            {() => (
              <FirstGamePrompt
                title={t('history.empty.title')}
                message={t('history.empty.message')}
                onScan={viewModel.openScanner}
              />
            )}
          </QueryState>
        </ScrollView>
      )}
    </>
  );
}
