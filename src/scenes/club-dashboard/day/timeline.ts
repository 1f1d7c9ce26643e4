import type {Schemas} from 'data/api';
import {formatTime, parseTime} from '../timeOfDay';

const MIN_HOUR_HEIGHT = 56;
const MIN_INTERVAL_HEIGHT = 56;

interface Interval {
  startTime: string;
  endTime: string;
}

export type Timeline = ReturnType<typeof createTimeline>;

/** The vertical scale of a day with at least one slot or reservation. Kept reservations may lie outside the opening hours. */
export function createTimeline({slots, reservations}: Schemas['ClubDay'], fontScale: number) {
  const intervals = [...slots, ...reservations].map(({startTime, endTime}) => ({
    start: parseTime(startTime),
    end: parseTime(endTime),
  }));
  const firstHour = Math.floor(Math.min(...intervals.map(({start}) => start)) / 60);
  const lastHour = Math.ceil(Math.max(...intervals.map(({end}) => end)) / 60);
  const shortestMinutes = Math.min(...intervals.map(({start, end}) => end - start));
  const minuteHeight =
    fontScale * Math.max(MIN_HOUR_HEIGHT / 60, MIN_INTERVAL_HEIGHT / shortestMinutes);
  const getOffset = (time: string) => (parseTime(time) - firstHour * 60) * minuteHeight;
  return {
    height: (lastHour - firstHour) * 60 * minuteHeight,
    hourHeight: 60 * minuteHeight,
    hours: Array.from({length: lastHour - firstHour}, (_, index) =>
      formatTime((firstHour + index) * 60),
    ),
    getFrame: ({startTime, endTime}: Interval) => ({
      top: getOffset(startTime),
      height: getOffset(endTime) - getOffset(startTime),
    }),
  };
}
