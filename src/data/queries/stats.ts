import {useQuery} from '@tanstack/react-query';
import {useApi} from 'data/api';
import {persistedQueryOptions} from './queryClient';

export function useStats() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['stats'],
    queryFn: () => api.get('/me/stats'),
  });
}
