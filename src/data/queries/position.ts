import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {usePermission} from 'hooks/usePermission';
import {
  type GeolocationService,
  type PositionFailure,
  type PositionFix,
  type PositionResult,
  useServices,
} from 'services';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 60_000;
const CACHED_FIX_AGE_MS = 10_000;
export const MAX_ACCURACY_METERS = 100;

// Held in memory only: this query is never persisted.
const positionKey = ['position'];

export type PositionProblem = PositionFailure | 'permission_blocked' | 'inaccurate' | 'mocked';

/** The latest position, for display. It never asks for permission. */
export function usePosition() {
  const {geolocation} = useServices();
  const queryClient = useQueryClient();
  const isGranted = usePermission('location').status === 'granted';
  const {data, refetch} = useQuery({
    queryKey: positionKey,
    async queryFn(): Promise<PositionResult> {
      const result = await geolocation.getCurrentPosition({
        timeoutMs: POSITION_TIMEOUT_MS,
        maximumAgeMs: CACHED_FIX_AGE_MS,
      });
      // A brief loss of signal keeps the previous fix on the map.
      const isSignalLost =
        'failure' in result && (result.failure === 'timeout' || result.failure === 'unavailable');
      const previousResult = queryClient.getQueryData<PositionResult>(positionKey);
      return isSignalLost && previousResult && 'fix' in previousResult ? previousResult : result;
    },
    enabled: isGranted,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const result = isGranted ? data : undefined;
  return {
    fix: result && 'fix' in result ? result.fix : undefined,
    failure: result && 'failure' in result ? result.failure : undefined,
    refetch: () => isGranted && refetch(),
  };
}

function findProblem(result: PositionResult): PositionProblem | undefined {
  if ('failure' in result) {
    return result.failure;
  }
  if (result.fix.isMocked) {
    return 'mocked';
  }
  if (result.fix.accuracyMeters > MAX_ACCURACY_METERS) {
    return 'inaccurate';
  }
  return Date.now() - result.fix.timestamp > MAX_FIX_AGE_MS ? 'unavailable' : undefined;
}

/** A first fix that is old or rough often comes from the phone's cache, so it gets a second, fresh attempt. */
async function measurePosition(geolocation: GeolocationService): Promise<PositionResult> {
  const result = await geolocation.getCurrentPosition({
    timeoutMs: POSITION_TIMEOUT_MS,
    maximumAgeMs: CACHED_FIX_AGE_MS,
  });
  const problem = findProblem(result);
  if (problem !== 'inaccurate' && problem !== 'unavailable') {
    return result;
  }
  const secondResult = await geolocation.getCurrentPosition({
    timeoutMs: POSITION_TIMEOUT_MS,
    maximumAgeMs: 0,
  });
  // With precise location off, the phone may withhold a second fix; the first one names the cause.
  return problem === 'inaccurate' && 'failure' in secondResult ? result : secondResult;
}

/** Obtains a recent, precise, genuine fix on request, asking for permission when needed. */
export function useExactPosition() {
  const {geolocation} = useServices();
  const queryClient = useQueryClient();
  const permission = usePermission('location');
  const [state, setState] = useState<PositionProblem | 'locating'>();
  const attemptCount = useRef(0);
  useEffect(() => () => void attemptCount.current++, []);

  async function locate(): Promise<{fix?: PositionFix; problem?: PositionProblem}> {
    const status = await permission.request();
    if (status !== 'granted') {
      return {problem: status === 'blocked' ? 'permission_blocked' : 'permission_denied'};
    }
    const result = await measurePosition(geolocation);
    const problem = findProblem(result);
    if (problem || 'failure' in result) {
      return {problem};
    }
    queryClient.setQueryData(positionKey, result);
    return result;
  }

  return {
    isLocating: state === 'locating',
    problem: state === 'locating' ? undefined : state,
    /** Resolves to undefined when there is a `problem`, or after `dismiss`. */
    async requestFix(): Promise<PositionFix | undefined> {
      const attempt = ++attemptCount.current;
      setState('locating');
      const {fix, problem} = await locate().catch(() => ({
        fix: undefined,
        problem: 'unavailable' as const,
      }));
      if (attempt !== attemptCount.current) {
        return undefined;
      }
      setState(problem);
      return fix;
    },
    /** Clears the problem, and abandons a request in progress. */
    dismiss() {
      attemptCount.current++;
      setState(undefined);
    },
  };
}
