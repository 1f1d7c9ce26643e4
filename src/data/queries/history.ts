import {type InfiniteData, useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {type Schemas, useApi} from 'data/api';
import {persistedQueryOptions} from './queryClient';

const RETAINED_PAGE_COUNT = 5;

type HistoryPages = InfiniteData<Schemas['GamePage'], string | undefined>;

function createHistoryKey(locationId: string | undefined) {
  return ['games', 'history', locationId ?? 'all'];
}

function listGames(history: HistoryPages): Schemas['Game'][] {
  return history.pages.flatMap(page => page.items);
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
    ...persistedQueryOptions,
    queryKey: createHistoryKey(locationId),
    queryFn: ({pageParam}) => api.get('/games', {query: {locationId, cursor: pageParam}}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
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

/** Returns a function that hands a game from history to `useGame`, so that its summary opens offline. */
export function useCacheGame() {
  const queryClient = useQueryClient();
  return (game: Schemas['Game']) => queryClient.setQueryData(['games', 'detail', game.id], game);
}
