import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {hasErrorCode, type Schemas, useApi} from 'data/api';
import {useCreateMutation} from 'data/api/useCreateMutation';
import {reservationsKey, SCHEDULE_REFETCH_INTERVAL_MS} from './reservations';

export const CLUB_NAME_LIMITS = {minLength: 2, maxLength: 80};
export const BOARD_ROLE_LIMITS = {minLength: 2, maxLength: 40};
export const COURT_LABEL_LIMITS = {minLength: 1, maxLength: 30};
export const CANCELLATION_REASON_LIMITS = {minLength: 2, maxLength: 140};
export const BLOCK_REASON_LIMITS = {minLength: 0, maxLength: 60};
export const SLOT_MINUTES_LIMITS = {minimum: 30, maximum: 120};
export const MAX_RANGES_PER_DAY = 6;

/** The members of the `reservations_affected` problem. */
export interface AffectedReservations {
  fingerprint: string;
  reservationCount: number;
  reservations: Schemas['ClubReservation'][];
}

const membershipsKey = ['clubs', 'memberships'];
const getClubKey = (clubId: string) => ['clubs', 'detail', clubId];

export function useClubMemberships() {
  const api = useApi();
  return useQuery({
    queryKey: membershipsKey,
    async queryFn() {
      const [clubs, requests] = await Promise.all([api.get('/clubs'), api.get('/access-requests')]);
      return {clubs: clubs.items, requests: requests.items};
    },
    staleTime: 0,
  });
}

export function useCreateAccessRequest() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCreateMutation({
    create: (body: Schemas['NewAccessRequest'], idempotencyKey) =>
      api.post('/access-requests', {body, idempotencyKey}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: membershipsKey}),
  });
}

export function useClub(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getClubKey(id),
    queryFn: () => api.get('/clubs/{id}', {path: {id}}),
    staleTime: 0,
  });
}

export function useClubDay(id: string, date: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...reservationsKey, 'clubDay', id, date],
    queryFn: ({signal}) => api.get('/clubs/{id}/day', {path: {id}, query: {date}, signal}),
    staleTime: 0,
    refetchInterval: SCHEDULE_REFETCH_INTERVAL_MS,
  });
}

/** The options of a mutation that answers with the changed club. */
function useClubCacheUpdate(clubId: string) {
  const queryClient = useQueryClient();
  const queryKey = getClubKey(clubId);
  return {
    async onSuccess(club: Schemas['Club']) {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, club);
      for (const dependentKey of [membershipsKey, reservationsKey, ['locations']]) {
        void queryClient.invalidateQueries({queryKey: dependentKey});
      }
    },
    onError(error: Error) {
      if (hasErrorCode(error, 'forbidden')) {
        void queryClient.invalidateQueries({queryKey: ['clubs']});
      }
    },
  };
}

export function useUpdateClub(id: string) {
  const api = useApi();
  return useMutation({
    ...useClubCacheUpdate(id),
    mutationFn: (body: Schemas['ClubUpdate']) => api.patch('/clubs/{id}', {path: {id}, body}),
  });
}

/** Updates the court with `courtId`, or adds one when it is undefined. */
export function useSaveCourt(id: string) {
  const api = useApi();
  return useCreateMutation({
    ...useClubCacheUpdate(id),
    create: (
      {courtId, ...body}: Schemas['ClubCourtUpdate'] & Schemas['NewClubCourt'] & {courtId?: string},
      idempotencyKey,
    ) =>
      courtId
        ? api.patch('/clubs/{id}/courts/{courtId}', {path: {id, courtId}, body})
        : api.post('/clubs/{id}/courts', {path: {id}, body, idempotencyKey}),
  });
}

export function useCreateBlockedDates(id: string) {
  const api = useApi();
  return useCreateMutation({
    ...useClubCacheUpdate(id),
    create: (body: Schemas['NewBlockedDates'], idempotencyKey) =>
      api.post('/clubs/{id}/blocked-dates', {path: {id}, body, idempotencyKey}),
  });
}

export function useDeleteBlockedDates(id: string) {
  const api = useApi();
  return useMutation({
    ...useClubCacheUpdate(id),
    mutationFn: (blockId: string) =>
      api.delete('/clubs/{id}/blocked-dates/{blockId}', {path: {id, blockId}}),
  });
}

export function useCancelClubReservation(id: string, reservationId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['BoardCancellation']) =>
      api.post('/clubs/{id}/reservations/{reservationId}/cancel', {
        path: {id, reservationId},
        body,
      }),
    onSuccess: () => queryClient.invalidateQueries({queryKey: reservationsKey}),
  });
}
