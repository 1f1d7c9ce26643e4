import {subHours} from 'date-fns/subHours';

export const MAX_DAYS_AHEAD = 14;
export const MAX_FUTURE_RESERVATION_COUNT = 2;
export const CANCELLATION_HOURS = 2;

export function isCancellable(start: Date, now: Date): boolean {
  return now <= subHours(start, CANCELLATION_HOURS);
}
