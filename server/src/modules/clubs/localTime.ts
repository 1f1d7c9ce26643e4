import {tzOffset} from '@date-fns/tz';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// A local date is `yyyy-MM-dd` and a local time is `HH:mm`. Both sort as strings, and nothing
// here reads the time zone of the process.

export function convertToLocal(instant: Date, timeZone: string): {date: string; time: string} {
  const text = new Date(instant.getTime() + tzOffset(timeZone, instant) * MINUTE_MS).toISOString();
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
}

/** An interval that ends at midnight has the `endTime` 24:00. */
export function convertIntervalToLocal({start, end}: {start: Date; end: Date}, timeZone: string) {
  const {date, time: startTime} = convertToLocal(start, timeZone);
  const localEnd = convertToLocal(end, timeZone);
  return {date, startTime, endTime: localEnd.time === '00:00' ? '24:00' : localEnd.time};
}

export type LocalInterval = ReturnType<typeof convertIntervalToLocal>;

export function addLocalDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/**
 * Returns a function from a wall-clock minute of `date` to its instant. That function returns
 * undefined for a time that daylight saving skips, and the first occurrence of a repeated time.
 */
export function createInstantResolver(date: string, timeZone: string) {
  const midnightMs = Date.parse(date);
  const offsetBefore = tzOffset(timeZone, new Date(midnightMs - DAY_MS));
  const offsetAfter = tzOffset(timeZone, new Date(midnightMs + 2 * DAY_MS));
  return (minute: number): Date | undefined => {
    const applyOffset = (offset: number) => new Date(midnightMs + (minute - offset) * MINUTE_MS);
    const validOffset =
      offsetBefore === offsetAfter
        ? offsetBefore
        : [offsetBefore, offsetAfter].find(
            offset => tzOffset(timeZone, applyOffset(offset)) === offset,
          );
    return validOffset === undefined ? undefined : applyOffset(validOffset);
  };
}

/** The instants at which `date` starts and ends. Midnight exists on every date in the supported zones. */
export function getDayInterval(date: string, timeZone: string): {start: Date; end: Date} {
  const getMidnight = (midnightMs: number) =>
    new Date(midnightMs - tzOffset(timeZone, new Date(midnightMs)) * MINUTE_MS);
  return {start: getMidnight(Date.parse(date)), end: getMidnight(Date.parse(date) + DAY_MS)};
}
