import type {Schemas} from 'data/api';
import {formatTime, MINUTES_PER_DAY, parseTime} from '../timeOfDay';

const DEFAULT_RANGE = {start: '13:00', end: '21:00'};
const ADDED_RANGE_MINUTES = 120;

/** Monday first; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export type TimeRange = Pick<Schemas['OpeningSlot'], 'start' | 'end'>;
export type WeeklyHours = Pick<Schemas['Club'], 'openingSlots' | 'slotMinutes'>;

export function listRanges({openingSlots}: WeeklyHours, weekday: number): TimeRange[] {
  return openingSlots.filter(range => range.weekday === weekday);
}

export function replaceRanges(
  hours: WeeklyHours,
  weekdays: number[],
  ranges: TimeRange[],
): WeeklyHours {
  return {
    ...hours,
    openingSlots: [
      ...hours.openingSlots.filter(({weekday}) => !weekdays.includes(weekday)),
      ...weekdays.flatMap(weekday => ranges.map(({start, end}) => ({weekday, start, end}))),
    ],
  };
}

/** Adds a range after the last one, or before the first when the day has no room left after it. */
export function addRange(ranges: TimeRange[]): TimeRange[] {
  if (ranges.length === 0) {
    return [DEFAULT_RANGE];
  }
  const createRange = (start: number) => ({
    start: formatTime(start),
    end: formatTime(start + ADDED_RANGE_MINUTES),
  });
  const laterStart = Math.max(...ranges.map(({end}) => parseTime(end))) + 60;
  const earlierStart =
    Math.min(...ranges.map(({start}) => parseTime(start))) - 60 - ADDED_RANGE_MINUTES;
  return laterStart + ADDED_RANGE_MINUTES <= MINUTES_PER_DAY
    ? [...ranges, createRange(laterStart)]
    : [createRange(Math.max(0, earlierStart)), ...ranges];
}

export function findProblem(hours: WeeklyHours, weekday: number) {
  const ranges = listRanges(hours, weekday);
  if (ranges.some(({start, end}) => end <= start)) {
    return 'reversed';
  }
  if (
    ranges.some(range =>
      ranges.some(other => other !== range && other.start < range.end && range.start < other.end),
    )
  ) {
    return 'overlap';
  }
  return ranges.some(({start, end}) => parseTime(end) - parseTime(start) < hours.slotMinutes)
    ? 'tooShort'
    : undefined;
}

export function hasProblem(hours: WeeklyHours): boolean {
  return WEEKDAYS.some(weekday => findProblem(hours, weekday));
}

export function formatRange({start, end}: TimeRange): string {
  return `${start}–${end}`;
}

/** The number of whole slots in `range`, and the remainder that cannot be reserved. */
export function divideRange({start, end}: TimeRange, slotMinutes: number) {
  const minutes = Math.max(0, parseTime(end) - parseTime(start));
  const remainingMinutes = minutes % slotMinutes;
  return {
    slotCount: Math.floor(minutes / slotMinutes),
    remainder:
      remainingMinutes > 0
        ? {start: formatTime(parseTime(end) - remainingMinutes), end}
        : undefined,
  };
}
