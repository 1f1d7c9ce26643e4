import {queryOptions, useQuery} from '@tanstack/react-query';
import {type ApiClient, useApi} from 'data/api';
import {persistedQueryOptions} from './queryClient';

export function createStatsOptions(api: ApiClient) {
  return queryOptions({
    ...persistedQueryOptions,
    queryKey: ['stats'],
    queryFn: () => api.get('/me/stats'),
  });
}

export function useStats() {
  return useQuery(createStatsOptions(useApi()));
}
