import {QueryClient} from '@tanstack/react-query';
import {ApiError} from 'data/api';

const MAX_RETRY_COUNT = 2;

/** Spread into the options of a query that must open offline. Its key must not hold the player's coordinates. */
export const persistedQueryOptions = {gcTime: Infinity, meta: {isPersisted: true}} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        retry: (failureCount, error) =>
          error instanceof ApiError && error.isTransient && failureCount < MAX_RETRY_COUNT,
      },
      // A mutation fails at once when offline; the default would send it unannounced on reconnect.
      mutations: {networkMode: 'always'},
    },
  });
}
