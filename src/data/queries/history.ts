import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {type ApiClient, type Schemas, useApi} from 'data/api';
import {persistedQueryOptions} from './queryClient';
import {createStatsOptions} from './stats';

const RETAINED_PAGE_COUNT = 5;

type HistoryPages = InfiniteData<Schemas['GamePage'], string | undefined>;

const historyKey = ['games', 'history'];

function createHistoryKey(locationId: string | undefined) {
  return [...historyKey, locationId ?? 'all'];
}

function createHistoryOptions(api: ApiClient, locationId?: string) {
  return infiniteQueryOptions({
    ...persistedQueryOptions,
    queryKey: createHistoryKey(locationId),
    queryFn: ({pageParam}) => api.get('/games', {query: {locationId, cursor: pageParam}}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
}

function listGames(history: InfiniteData<Schemas['GamePage']>): Schemas['Game'][] {
  return history.pages.flatMap(page => page.items);
}

/** Looks `gameId` up in the cached pages of every history list. */
export function findHistoryGame(
  queryClient: QueryClient,
  gameId: string,
): Schemas['Game'] | undefined {
  return queryClient
    .getQueriesData<HistoryPages>({queryKey: historyKey})
    .flatMap(([, history]) => (history ? listGames(history) : []))
    .find(game => game.id === gameId);
}

/** The player's past games, newest first, at one location or at all. */
export function useHistory(locationId?: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  // Every cached page is persisted and refetched, so a list starts without the pages of an earlier long scroll.
  useEffect(() => {
    queryClient.setQueryData<HistoryPages>(createHistoryKey(locationId), history =>
      history && history.pages.length > RETAINED_PAGE_COUNT
        ? {
            pages: history.pages.slice(0, RETAINED_PAGE_COUNT),
            pageParams: history.pageParams.slice(0, RETAINED_PAGE_COUNT),
          }
        : undefined,
    );
  }, [queryClient, locationId]);

  return useInfiniteQuery({
    ...createHistoryOptions(api, locationId),
    // Lets a filter answer at once, and offline, from the unfiltered list.
    placeholderData() {
      const history = queryClient.getQueryData<HistoryPages>(createHistoryKey(undefined));
      const items = history
        ? listGames(history).filter(game => game.locationId === locationId)
        : [];
      return items.length > 0 ? {pages: [{items}], pageParams: [undefined]} : undefined;
    },
    select: listGames,
  });
}

/** Loads history and stats when they are missing or invalidated, so that they open offline without an earlier visit. */
export function useHistoryPreload(): void {
  const api = useApi();
  const preloadOptions = {staleTime: Infinity, notifyOnChangeProps: []};
  useInfiniteQuery({...createHistoryOptions(api), ...preloadOptions});
  useQuery({...createStatsOptions(api), ...preloadOptions});
}
