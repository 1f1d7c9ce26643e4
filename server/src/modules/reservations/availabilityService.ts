import type {Context} from '../../context.ts';
import {addLocalDays} from '../clubs/localTime.ts';
import {
  findBlock,
  listOpeningSlots,
  listReservableCourts,
  listSlots,
  type Slot,
} from '../clubs/schedule.ts';
import {completeClub} from '../clubs/scheduleService.ts';
import type {Club} from '../clubs/schemas.ts';
import {type BookedInterval, findClubDay} from './availabilityQueries.ts';
import {isCancellable, MAX_DAYS_AHEAD, MAX_FUTURE_RESERVATION_COUNT} from './limits.ts';
import type {Availability} from './schemas.ts';
import {assertAcceptsReservations, assertBookableDate} from './service.ts';

type Day = Awaited<ReturnType<typeof loadDay>>;

function isOpen(club: Club, date: string): boolean {
  return (
    listOpeningSlots(club, date).length > 0 &&
    listReservableCourts(club).some(({id}) => !findBlock(club, date, id))
  );
}

function listOverlappingSlotIndexes(slots: Slot[], intervals: BookedInterval[]): number[] {
  const indexes: number[] = [];
  slots.forEach(({start, end}, index) => {
    const slotStartMs = start.getTime();
    const slotEndMs = end.getTime();
    if (intervals.some(({startMs, endMs}) => startMs < slotEndMs && slotStartMs < endMs)) {
      indexes.push(index);
    }
  });
  return indexes;
}

async function loadDay(
  {database, clock}: Context,
  userId: string,
  locationId: string,
  requestedDate: string | undefined,
) {
  const now = clock.now();
  const {storedClub, futureCount, listIntervals} = await findClubDay(database, {
    userId,
    locationId,
    now,
    date: requestedDate ?? null,
  });
  const club = completeClub(storedClub, now);
  const date = requestedDate ?? club.today;
  assertAcceptsReservations(club);
  assertBookableDate(club, date);
  const allSlots = listSlots(club, date);
  const slots = allSlots.filter(({start}) => start > now);
  const courts = listReservableCourts(club).map(({id, label}) => {
    const courtIntervals = listIntervals(id);
    return {
      id,
      label,
      isBlocked: findBlock(club, date, id) !== undefined,
      takenSlotIndexes: listOverlappingSlotIndexes(slots, courtIntervals),
      ownSlotIndexes: listOverlappingSlotIndexes(
        slots,
        courtIntervals.filter(({isOwn}) => isOwn),
      ),
    };
  });
  return {
    club,
    date,
    isClosed: allSlots.length === 0 || courts.length === 0,
    slots,
    courts,
    futureCount,
  };
}

function findFreeSlot({date, slots, courts}: Day): Availability['nextFreeSlot'] {
  for (const [index, {start, startTime}] of slots.entries()) {
    const court = courts.find(
      ({isBlocked, takenSlotIndexes}) => !isBlocked && !takenSlotIndexes.includes(index),
    );
    if (court) {
      return {date, courtId: court.id, start: start.toISOString(), startTime};
    }
  }
  return null;
}

function getStatus(day: Day): Availability['status'] {
  if (day.courts.length > 0 && day.courts.every(({isBlocked}) => isBlocked)) {
    return 'blocked';
  }
  if (day.isClosed) {
    return 'closed';
  }
  if (day.slots.length === 0) {
    return 'ended';
  }
  return findFreeSlot(day) ? 'available' : 'full';
}

/** Searches the dates after `date`, then those before it. */
async function findNextFreeSlot(
  context: Context,
  club: Club,
  userId: string,
  openDates: string[],
  date: string,
) {
  for (const candidate of [
    ...openDates.filter(other => other > date),
    ...openDates.filter(other => other < date),
  ]) {
    const slot = findFreeSlot(await loadDay(context, userId, club.locationId, candidate));
    if (slot) {
      return slot;
    }
  }
  return null;
}

export async function getAvailability(
  context: Context,
  userId: string,
  locationId: string,
  requestedDate: string | undefined,
): Promise<Availability> {
  const now = context.clock.now();
  const day = await loadDay(context, userId, locationId, requestedDate);
  const {club, date} = day;
  const days = Array.from({length: MAX_DAYS_AHEAD + 1}, (_, index) =>
    addLocalDays(club.today, index),
  ).map(dayDate => ({date: dayDate, isOpen: isOpen(club, dayDate)}));
  const openDates = days.filter(other => other.isOpen).map(other => other.date);
  const status = getStatus(day);
  return {
    clubName: club.name,
    slotMinutes: club.slotMinutes,
    days,
    date,
    status,
    blockReason: day.courts.map(({id}) => findBlock(club, date, id)?.reason).find(Boolean) ?? null,
    slots: day.slots.map(slot => ({
      ...slot,
      start: slot.start.toISOString(),
      end: slot.end.toISOString(),
      isCancellable: isCancellable(slot.start, now),
    })),
    courts: day.courts,
    nextFreeSlot:
      status === 'available'
        ? null
        : await findNextFreeSlot(context, club, userId, openDates, date),
    isLimitReached: day.futureCount >= MAX_FUTURE_RESERVATION_COUNT,
  };
}
