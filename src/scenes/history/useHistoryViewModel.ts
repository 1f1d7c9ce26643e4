import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Schemas} from 'data/api';
import {useCurrentUser} from 'data/queries/currentUser';
import {useHistory} from 'data/queries/history';
import {useStats} from 'data/queries/stats';
import {useStableCallback} from 'hooks/useStableCallback';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import type {TabParamList} from 'navigation/types';

export type HistoryViewModel = ReturnType<typeof useHistoryViewModel>;

export function useHistoryViewModel() {
  const navigation = useStackNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParamList, 'History'>>();
  const [selectedLocationId, selectLocation] = useState<string>();
  const allGamesQuery = useHistory();
  const gamesQuery = useHistory(selectedLocationId);
  const statsQuery = useStats();

  // Stats name the locations of older games; the loaded games add those with only abandoned games.
  const locationNamesById = new Map(
    [...(allGamesQuery.data ?? []), ...(statsQuery.data?.locations ?? [])].map(
      ({locationId, locationName}) => [locationId, locationName],
    ),
  );

  return {
    user: useCurrentUser(),
    segment: useRouteParams<'History'>()?.segment ?? 'games',
    selectSegment: (segment: 'games' | 'stats') => tabNavigation.setParams({segment}),
    gamesQuery,
    statsQuery,
    locations: Array.from(locationNamesById, ([id, name]) => ({id, name})),
    selectedLocationId,
    selectLocation,
    refresh: () => Promise.all([gamesQuery.refetch(), statsQuery.refetch()]),
    loadOlderGames() {
      if (gamesQuery.hasNextPage) {
        void gamesQuery.fetchNextPage({cancelRefetch: false});
      }
    },
    openGame: useStableCallback((game: Schemas['Game']) => {
      navigation.navigate('GameSummary', {gameId: game.id});
    }),
    openLocation: (locationId: string) => navigation.navigate('LocationDetail', {locationId}),
    openScanner: () => tabNavigation.navigate('Play'),
  };
}
