import {useQuery} from '@tanstack/react-query';
import {useApi} from 'data/api';
import {persistedQueryOptions} from './queryClient';

export function useLeaderboard(locationId: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['leaderboard', locationId],
    queryFn: () => api.get('/locations/{id}/leaderboard', {path: {id: locationId}}),
  });
}
