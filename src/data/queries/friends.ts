import {keepPreviousData, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {type Schemas, useApi} from 'data/api';
import {persistedQueryOptions} from './queryClient';

export type Player = Schemas['Player'];
export type RelationChange = 'add' | 'remove' | 'block' | 'unblock';

export const friendsKey = ['friends'];
export const PLAYER_QUERY_LIMITS = {minLength: 2, maxLength: 30};

function groupByRelation({items, invitationUrl}: {items: Player[]; invitationUrl: string}) {
  const filterPlayers = (relation: Player['relation']) =>
    items.filter(player => player.relation === relation);
  return {
    friends: filterPlayers('friend'),
    receivedRequests: filterPlayers('request_received'),
    sentRequests: filterPlayers('request_sent'),
    invitationUrl,
  };
}

export function useFriends() {
  const api = useApi();
  return useQuery({
    queryKey: [...friendsKey, 'list'],
    queryFn: () => api.get('/friends'),
    select: groupByRelation,
    ...persistedQueryOptions,
  });
}

export function usePlayer(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...friendsKey, 'player', id],
    queryFn: () => api.get('/players/{id}', {path: {id}}),
  });
}

export function usePlayerSearch(query: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...friendsKey, 'search', query],
    queryFn: ({signal}) => api.get('/players', {query: {query}, signal}),
    placeholderData: keepPreviousData,
  });
}

export function useSuggestedPlayers() {
  const api = useApi();
  return useQuery({
    queryKey: [...friendsKey, 'suggestions'],
    queryFn: () => api.get('/players/suggestions'),
  });
}

export function useBlockedPlayers() {
  const api = useApi();
  return useQuery({queryKey: [...friendsKey, 'blocked'], queryFn: () => api.get('/blocks')});
}

export function useChangeRelation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({playerId, change}: {playerId: string; change: RelationChange}) {
      const options = {path: {id: playerId}};
      const requests = {
        add: () => api.put('/friends/{id}', options),
        remove: () => api.delete('/friends/{id}', options),
        block: () => api.put('/blocks/{id}', options),
        unblock: () => api.delete('/blocks/{id}', options),
      };
      await requests[change]();
    },
    onSuccess() {
      // Who is named among a location's check-ins depends on friendships.
      void queryClient.invalidateQueries({queryKey: ['locations']});
      return queryClient.invalidateQueries({queryKey: friendsKey});
    },
  });
}
