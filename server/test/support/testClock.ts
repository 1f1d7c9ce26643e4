import {add, type Duration} from 'date-fns';
import type {Clock} from '../../src/clock.ts';

/** Follows the system time until `set` or `advance` freezes it. */
export class TestClock implements Clock {
  private frozenTime?: Date;

  now(): Date {
    return this.frozenTime ?? new Date();
  }

  set(time: Date | string): void {
    this.frozenTime = new Date(time);
  }

  advance(duration: Duration): void {
    this.set(add(this.now(), duration));
  }

  reset(): void {
    this.frozenTime = undefined;
  }
}
