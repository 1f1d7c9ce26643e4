import {
  createInstantResolver,
  formatMinuteOfDay,
  getWeekday,
  type LocalInterval,
  parseMinuteOfDay,
} from './localTime.ts';
import type {BlockedDates, Club, OpeningSlot} from './schemas.ts';

export type SlotSettings = Pick<Club, 'openingSlots' | 'slotMinutes' | 'timeZone'>;

export interface Slot {
  start: Date;
  end: Date;
  startTime: string;
  endTime: string;
}

export function listOpeningSlots({openingSlots}: SlotSettings, date: string): OpeningSlot[] {
  const weekday = getWeekday(date);
  return openingSlots.filter(range => range.weekday === weekday);
}

/** The slots of `date` in order, without a partial last slot or one during which the clock changes. */
export function listSlots(settings: SlotSettings, date: string): Slot[] {
  const {slotMinutes, timeZone} = settings;
  const resolveInstant = createInstantResolver(date, timeZone);
  const slots: Slot[] = [];
  for (const range of listOpeningSlots(settings, date)) {
    const lastStartMinute = parseMinuteOfDay(range.end) - slotMinutes;
    for (
      let minute = parseMinuteOfDay(range.start);
      minute <= lastStartMinute;
      minute += slotMinutes
    ) {
      const start = resolveInstant(minute);
      const end = resolveInstant(minute + slotMinutes);
      if (start && end && end.getTime() - start.getTime() === slotMinutes * 60_000) {
        slots.push({
          start,
          end,
          startTime: formatMinuteOfDay(minute),
          endTime: formatMinuteOfDay(minute + slotMinutes),
        });
      }
    }
  }
  return slots;
}

export function findBlock(club: Club, date: string, courtId: string): BlockedDates | undefined {
  return club.blockedDates.find(
    ({firstDate, lastDate, courtIds}) =>
      firstDate <= date && date <= lastDate && (courtIds === null || courtIds.includes(courtId)),
  );
}

export function listReservableCourts(club: Club) {
  return club.courts.filter(court => court.reservable && !court.isArchived);
}

export type ScheduleViolation =
  | 'reservations_disabled'
  | 'court_archived'
  | 'court_not_reservable'
  | 'date_blocked'
  | 'outside_opening_hours'
  | 'slot_mismatch';

/** Every rule of the club's schedule that a booking of `courtId` during `interval` breaks. */
export function listViolations(
  club: Club,
  courtId: string,
  {date, startTime, endTime}: LocalInterval,
): ScheduleViolation[] {
  const court = club.courts.find(({id}) => id === courtId);
  const range = listOpeningSlots(club, date).find(
    ({start, end}) => start <= startTime && endTime <= end,
  );
  const startMinute = parseMinuteOfDay(startTime);
  const isSlot =
    range !== undefined &&
    (startMinute - parseMinuteOfDay(range.start)) % club.slotMinutes === 0 &&
    parseMinuteOfDay(endTime) - startMinute === club.slotMinutes;
  const checks: [ScheduleViolation, boolean | undefined][] = [
    ['reservations_disabled', !club.usesReservations],
    ['court_archived', court?.isArchived],
    ['court_not_reservable', !court?.reservable],
    ['date_blocked', findBlock(club, date, courtId) !== undefined],
    ['outside_opening_hours', range === undefined],
    ['slot_mismatch', !isSlot],
  ];
  return checks.filter(([, isViolated]) => isViolated).map(([violation]) => violation);
}
