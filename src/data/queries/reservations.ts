import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {hasErrorCode, type Schemas, useApi} from 'data/api';
import {useCreateMutation} from 'data/api/useCreateMutation';
import {persistedQueryOptions} from './queryClient';

/** Slots start, fill and pass their cancellation deadline while a screen is open. */
export const SCHEDULE_REFETCH_INTERVAL_MS = 30_000;
export const reservationsKey = ['reservations'];

export type ReservationPeriod = 'upcoming' | 'past';

/** Without `date`, today in the club's time zone. */
export function useAvailability(locationId: string, date: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: [...reservationsKey, 'availability', locationId, date],
    queryFn: ({signal}) =>
      api.get('/locations/{id}/availability', {path: {id: locationId}, query: {date}, signal}),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: SCHEDULE_REFETCH_INTERVAL_MS,
  });
}

export function useReservations(period: ReservationPeriod) {
  const api = useApi();
  return useInfiniteQuery({
    ...persistedQueryOptions,
    queryKey: [...reservationsKey, 'list', period],
    queryFn: ({pageParam: cursor}) => api.get('/reservations', {query: {period, cursor}}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
    staleTime: 0,
    refetchInterval: period === 'upcoming' && SCHEDULE_REFETCH_INTERVAL_MS,
  });
}

export function useCreateReservation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCreateMutation({
    create: (body: Schemas['NewReservation'], idempotencyKey) =>
      api.post('/reservations', {body, idempotencyKey}),
    // The cached list lacks the new reservation, and would show briefly on the next screen.
    onSuccess: () => queryClient.resetQueries({queryKey: [...reservationsKey, 'list', 'upcoming']}),
    async onSettled(_reservation, error) {
      const refetch = queryClient.invalidateQueries({queryKey: reservationsKey});
      // Another court is offered from the refreshed slots.
      if (hasErrorCode(error, 'slot_taken')) {
        await refetch;
      }
    },
  });
}

export function useCancelReservation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.post('/reservations/{id}/cancel', {path: {id}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: reservationsKey}),
  });
}
