import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect} from 'react';
import {type Schemas, useApi} from 'data/api';
import {useCreateMutation} from 'data/api/useCreateMutation';
import {useServerNow} from 'data/api/useServerNow';
import type {PositionFix} from 'services';
import {locationsKey} from './locations';
import {persistedQueryOptions} from './queryClient';

export const CHECK_IN_RANGE_METERS = 200;
export const CHECK_IN_DURATION_MINUTES = 180;

const checkInKey = ['checkIn'];

/** The player's check-in until it expires, also offline. */
export function useActiveCheckIn() {
  const api = useApi();
  const queryClient = useQueryClient();
  const now = useServerNow(20_000);
  const {data} = useQuery({
    ...persistedQueryOptions,
    queryKey: checkInKey,
    queryFn: () => api.get('/check-ins/current'),
  });
  const checkIn = data?.checkIn;
  const minutesLeft = checkIn
    ? Math.ceil((Date.parse(checkIn.expiresAt) - now) / millisecondsInMinute)
    : 0;
  const hasExpired = Boolean(checkIn) && minutesLeft <= 0;

  // The cached locations still count the player as present.
  useEffect(() => {
    if (hasExpired) {
      void queryClient.invalidateQueries({queryKey: locationsKey}, {cancelRefetch: false});
    }
  }, [hasExpired, queryClient]);

  return checkIn && !hasExpired
    ? {...checkIn, minutesLeft: Math.min(minutesLeft, CHECK_IN_DURATION_MINUTES)}
    : undefined;
}

function useSetCheckIn() {
  const queryClient = useQueryClient();
  return async (checkIn: Schemas['CheckIn'] | null) => {
    await queryClient.cancelQueries({queryKey: checkInKey});
    queryClient.setQueryData(checkInKey, {checkIn});
    void queryClient.invalidateQueries({queryKey: locationsKey});
  };
}

export function useCheckIn() {
  const api = useApi();
  const setCheckIn = useSetCheckIn();
  return useCreateMutation({
    create: (
      {locationId, fix: {lat, lon, accuracyMeters}}: {locationId: string; fix: PositionFix},
      idempotencyKey,
    ) => api.post('/check-ins', {body: {locationId, lat, lon, accuracyMeters}, idempotencyKey}),
    onSuccess: checkIn => setCheckIn(checkIn),
  });
}

export function useCheckOut() {
  const api = useApi();
  const setCheckIn = useSetCheckIn();
  return useMutation({
    mutationFn: () => api.delete('/check-ins/current'),
    onSuccess: () => setCheckIn(null),
  });
}
