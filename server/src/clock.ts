import {tz} from '@date-fns/tz';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

/** The date-fns context for days, months and displayed times. The Netherlands and Belgium share its offsets. */
export const inLocalTime = tz('Europe/Amsterdam');
