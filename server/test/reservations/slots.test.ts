import fc from 'fast-check';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {
  addLocalDays,
  convertIntervalToLocal,
  formatMinuteOfDay,
  getDayInterval,
  parseMinuteOfDay,
} from '../../src/modules/clubs/localTime.ts';
import {listSlots} from '../../src/modules/clubs/schedule.ts';
import {createDailyHours} from '../support/reservationFactories.ts';

const timeZone = 'Europe/Amsterdam';

function listDailySlots(date: string, start: string, end: string, slotMinutes = 60) {
  return listSlots({openingSlots: createDailyHours(start, end), slotMinutes, timeZone}, date);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a server in %s',
  serverTimeZone => {
    test.each([
      ['2027-03-27', '2027-03-27T12:00:00.000Z'],
      ['2027-03-28', '2027-03-28T11:00:00.000Z'],
      ['2027-10-30', '2027-10-30T11:00:00.000Z'],
      ['2027-10-31', '2027-10-31T12:00:00.000Z'],
    ])('a club that opens at 13:00 on %s opens at %s', (date, expected) => {
      vi.stubEnv('TZ', serverTimeZone);
      expect(listDailySlots(date, '13:00', '14:00')[0]?.start.toISOString()).toBe(expected);
    });

    test('weekday 0 is Sunday', () => {
      vi.stubEnv('TZ', serverTimeZone);
      const settings = {
        openingSlots: [{weekday: 0, start: '13:00', end: '14:00'}],
        slotMinutes: 60,
        timeZone,
      };
      expect(listSlots(settings, '2027-05-16')).toHaveLength(1);
    });
  },
);

test('hours may end at midnight', () => {
  expect(listDailySlots('2027-05-12', '22:00', '24:00').at(-1)).toMatchObject({
    endTime: '24:00',
    end: new Date('2027-05-12T22:00:00Z'),
  });
});

test('a partial last slot is dropped', () => {
  expect(listDailySlots('2027-05-12', '13:00', '17:00', 90).map(slot => slot.startTime)).toEqual([
    '13:00',
    '14:30',
  ]);
});

test.each([
  ['2027-03-28', ['00:00', '03:00']],
  ['2027-10-31', ['00:00', '01:00', '03:00']],
])('on %s, a slot during which the clock changes is dropped', (date, expected) => {
  expect(listDailySlots(date, '00:00', '04:00').map(slot => slot.startTime)).toEqual(expected);
});

describe('for any schedule and date', () => {
  const rangesArbitrary = fc
    .uniqueArray(fc.integer({min: 0, max: 96}), {minLength: 2, maxLength: 8})
    .map(quarters =>
      quarters
        .toSorted((left, right) => left - right)
        .map(quarter => formatMinuteOfDay(quarter * 15)),
    )
    .map(times =>
      times.flatMap((start, index) =>
        index % 3 === 2 ? [] : times.slice(index + 1, index + 2).map(end => ({start, end})),
      ),
    );
  const dayArbitrary = fc
    .record({
      ranges: rangesArbitrary,
      slotMinutes: fc.integer({min: 30, max: 120}),
      date: fc.oneof(
        fc.constantFrom('2027-03-28', '2027-10-31'),
        fc.nat(730).map(dayCount => addLocalDays('2027-01-01', dayCount)),
      ),
    })
    .map(day => {
      const openingSlots = day.ranges.flatMap(({start, end}) => createDailyHours(start, end));
      return {...day, slots: listSlots({...day, openingSlots, timeZone}, day.date)};
    });
  const assertProperty = (predicate: (day: fc.ArbitraryValue<typeof dayArbitrary>) => boolean) =>
    fc.assert(fc.property(dayArbitrary, predicate), {seed: 20270328, numRuns: 500});

  test('every slot lasts slotMinutes', () => {
    assertProperty(({slots, slotMinutes}) =>
      slots.every(({start, end}) => end.getTime() - start.getTime() === slotMinutes * 60_000),
    );
  });

  test('slots are ordered, disjoint and within their day', () => {
    assertProperty(({slots, date}) => {
      const day = getDayInterval(date, timeZone);
      return slots.every(
        ({start, end}, index) => start >= (slots[index - 1]?.end ?? day.start) && end <= day.end,
      );
    });
  });

  test("a slot's instants convert back to its wall-clock times", () => {
    assertProperty(({slots, date}) =>
      slots.every(slot => {
        const local = convertIntervalToLocal(slot, timeZone);
        return (
          local.date === date &&
          local.startTime === slot.startTime &&
          local.endTime === slot.endTime
        );
      }),
    );
  });

  test('only a change of the clock removes whole slots from the opening hours', () => {
    assertProperty(({slots, ranges, slotMinutes, date}) => {
      const day = getDayInterval(date, timeZone);
      const expectedCount = ranges
        .map(({start, end}) =>
          Math.floor((parseMinuteOfDay(end) - parseMinuteOfDay(start)) / slotMinutes),
        )
        .reduce((sum, count) => sum + count);
      return (
        slots.length === expectedCount || day.end.getTime() - day.start.getTime() !== 86_400_000
      );
    });
  });
});
