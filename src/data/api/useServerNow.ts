import {useNow} from 'hooks/useNow';
import {useApi} from './index';

/** `useNow` on the server's clock, for comparison with a deadline that the server has set. */
export function useServerNow(intervalMs: number): number {
  return useNow(intervalMs) + useApi().getClockOffsetMs();
}
