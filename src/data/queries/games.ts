import {type QueryClient, useQuery, useQueryClient} from '@tanstack/react-query';
import {type Schemas, useApi} from 'data/api';
import {currentUserKey} from './currentUser';
import {findHistoryGame} from './history';
import {persistedQueryOptions} from './queryClient';

const LOBBY_POLL_INTERVAL_MS = 10_000;
const RELOAD_RETRY_INTERVAL_MS = 10_000;
const gameDetailKey = ['games', 'detail'];

export const currentGameKey = ['games', 'current'];

export function useGame(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: [...gameDetailKey, id],
    queryFn: () => api.get('/games/{id}', {path: {id}}),
    initialData: () => findHistoryGame(queryClient, id),
  });
}

/** Loads the game `activeGameId`, which may have ended meanwhile, or else the player's current game. */
export function useCurrentGame(activeGameId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: currentGameKey,
    queryFn: async () =>
      activeGameId
        ? api.get('/games/{id}', {path: {id: activeGameId}})
        : (await api.get('/games/current')).game,
    staleTime: 0,
    refetchInterval: ({state}) => (activeGameId && state.error ? RELOAD_RETRY_INTERVAL_MS : false),
  });
}

export function useOpenLobbies(locationId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['games', 'lobbies', locationId],
    queryFn: () => api.get('/locations/{id}/lobbies', {path: {id: locationId}}),
    select: ({items}) => items,
    staleTime: 0,
    refetchInterval: LOBBY_POLL_INTERVAL_MS,
  });
}

/** Hands `game` to `useGame`, so that its summary opens offline. */
function cacheGame(queryClient: QueryClient, game: Schemas['Game']): void {
  queryClient.setQueryDefaults(gameDetailKey, persistedQueryOptions);
  queryClient.setQueryData([...gameDetailKey, game.id], game);
}

/** Stores the summary of `game` for offline use, and invalidates what its result changes. */
export function recordEndedGame(queryClient: QueryClient, game: Schemas['Game']): void {
  for (const queryKey of [['games'], ['stats'], ['leaderboard'], currentUserKey]) {
    void queryClient.invalidateQueries({queryKey});
  }
  cacheGame(queryClient, game);
}

/** Not cached: a sticker can be linked between two scans. */
export function useStickerLookup(code: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['stickers', 'scanned', code],
    queryFn: () => api.get('/stickers/{code}', {path: {code}}),
    gcTime: 0,
  });
}

export function useCurrentReservation(courtId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['reservations', 'current', courtId],
    queryFn: () => api.get('/courts/{id}/current-reservation', {path: {id: courtId}}),
    select: ({reservation}) => reservation,
    gcTime: 0,
  });
}
