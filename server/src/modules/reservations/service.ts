import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {createPage, parseCursor} from '../../http/pagination.ts';
import {ProblemError} from '../../http/problem.ts';
import {addLocalDays, convertIntervalToLocal, convertToLocal} from '../clubs/localTime.ts';
import {findBlock, listReservableCourts, listSlots} from '../clubs/schedule.ts';
import {completeClub, lockCourtSchedule} from '../clubs/scheduleService.ts';
import type {Club} from '../clubs/schemas.ts';
import {createAndReadIdempotently} from '../idempotency/service.ts';
import {lockLocation} from '../locations/service.ts';
import {createReservationNotice} from '../notices/service.ts';
import {findClubOfCourt} from './availabilityQueries.ts';
import {
  CANCELLATION_HOURS,
  isCancellable,
  MAX_DAYS_AHEAD,
  MAX_FUTURE_RESERVATION_COUNT,
} from './limits.ts';
import * as queries from './queries.ts';
import {reservationMailJob} from './reservationMail.ts';
import type {NewReservation, Reservation, ReservationsQuery} from './schemas.ts';

function serializeReservation(row: queries.ReservationDetails, now: Date): Reservation {
  const {userId, clubId, timeZone, start, end, ...fields} = row;
  return {
    ...fields,
    start: start.toISOString(),
    end: end.toISOString(),
    ...convertIntervalToLocal(row, timeZone),
    isCancellable: row.status === 'booked' && isCancellable(start, now),
  };
}

async function getOwnReservation(
  {clock}: Context,
  executor: Executor,
  userId: string,
  reservationId: string,
): Promise<Reservation> {
  const row = await queries.findReservation(executor, reservationId);
  if (row?.userId !== userId) {
    throw new ProblemError(
      404,
      'not_found',
      `The player has no reservation with the id ${reservationId}`,
    );
  }
  return serializeReservation(row, clock.now());
}

export async function listReservations(
  {database, clock}: Context,
  userId: string,
  {period, cursor, limit}: ReservationsQuery,
) {
  const now = clock.now();
  const rows = await queries.listUserReservations(database, {
    userId,
    period,
    now,
    cursor: parseCursor(cursor),
    limit: limit + 1,
  });
  const page = createPage(rows, limit, ({start, id}) => ({time: start, id}));
  return {...page, items: page.items.map(row => serializeReservation(row, now))};
}

export function assertAcceptsReservations(club: Club): void {
  if (club.isLocationHidden) {
    throw new ProblemError(422, 'location_hidden', `Location ${club.locationId} is hidden`);
  }
  if (!club.usesReservations) {
    throw new ProblemError(
      422,
      'reservations_disabled',
      `Club ${club.id} has usesReservations off`,
    );
  }
}

export function assertBookableDate(club: Club, date: string): void {
  const lastDate = addLocalDays(club.today, MAX_DAYS_AHEAD);
  if (date < club.today || date > lastDate) {
    throw new ProblemError(
      422,
      'date_out_of_range',
      `The date must be from ${club.today} to ${lastDate}`,
    );
  }
}

function assertBookableSlot(
  club: Club,
  {courtId, start, end}: {courtId: string; start: Date; end: Date},
  now: Date,
): void {
  assertAcceptsReservations(club);
  if (start <= now) {
    throw new ProblemError(422, 'slot_started', 'start must be in the future');
  }
  const {date} = convertToLocal(start, club.timeZone);
  assertBookableDate(club, date);
  if (!listReservableCourts(club).some(({id}) => id === courtId)) {
    throw new ProblemError(422, 'court_not_reservable', `Court ${courtId} is not reservable`);
  }
  if (findBlock(club, date, courtId)) {
    throw new ProblemError(422, 'date_blocked', `Court ${courtId} is blocked on ${date}`);
  }
  const isSlot = listSlots(club, date).some(
    slot => slot.start.getTime() === start.getTime() && slot.end.getTime() === end.getTime(),
  );
  if (!isSlot) {
    throw new ProblemError(422, 'slot_unavailable', `start and end match no slot on ${date}`);
  }
}

/** Returns the reservation's id. */
async function bookSlot(
  context: Context,
  transaction: Transaction,
  userId: string,
  input: NewReservation,
): Promise<string> {
  const {courtId} = input;
  const slot = {courtId, start: new Date(input.start), end: new Date(input.end)};
  const now = context.clock.now();
  // In this order, the club is read after the lock is granted.
  const [, {storedClub, futureCount}] = await Promise.all([
    lockCourtSchedule(transaction, courtId),
    findClubOfCourt(transaction, {userId, courtId, now}),
  ]);
  assertBookableSlot(completeClub(storedClub, now), slot, now);
  if (futureCount >= MAX_FUTURE_RESERVATION_COUNT) {
    throw new ProblemError(
      422,
      'reservation_limit_reached',
      `A player may have ${MAX_FUTURE_RESERVATION_COUNT} future reservations at a club`,
    );
  }
  const reservationId = await queries.insertReservation(transaction, {
    ...slot,
    userId,
    createdAt: now,
  });
  if (!reservationId) {
    throw new ProblemError(409, 'slot_taken', `Court ${courtId} is booked at ${input.start}`);
  }
  await context.jobQueue.enqueue(transaction, reservationMailJob, {
    reservationId,
    status: 'booked',
  });
  return reservationId;
}

export function createReservation(
  context: Context,
  userId: string,
  input: NewReservation,
  idempotencyKey: string | undefined,
): Promise<Reservation> {
  const request = {userId, idempotencyKey, resourceType: 'reservation'};
  return createAndReadIdempotently(context, request, {
    create: transaction => bookSlot(context, transaction, userId, input),
    read: (transaction, id) => getOwnReservation(context, transaction, userId, id),
  });
}

/** Cancels those of `reservationIds` that are still booked, and tells each player once. */
export async function cancelReservations(
  context: Context,
  transaction: Transaction,
  reservationIds: string[],
  cancellation: queries.Cancellation,
): Promise<void> {
  for (const row of await queries.markCancelled(transaction, reservationIds, cancellation)) {
    await context.jobQueue.enqueue(transaction, reservationMailJob, {
      reservationId: row.reservationId,
      status: 'cancelled',
    });
    if (cancellation.cancelledBy !== 'player') {
      await createReservationNotice(context, transaction, row);
    }
  }
}

export async function cancelOwnReservation(
  context: Context,
  userId: string,
  reservationId: string,
): Promise<Reservation> {
  const reservation = await getOwnReservation(context, context.database, userId, reservationId);
  if (reservation.status === 'booked' && !reservation.isCancellable) {
    throw new ProblemError(
      422,
      'cancellation_closed',
      `A reservation can be cancelled until ${CANCELLATION_HOURS} hours before its start`,
    );
  }
  await context.database.transaction(transaction =>
    cancelReservations(context, transaction, [reservationId], {cancelledBy: 'player'}),
  );
  return getOwnReservation(context, context.database, userId, reservationId);
}

/** For the transaction that hides the location. */
export async function cancelFutureReservationsAtLocation(
  context: Context,
  transaction: Transaction,
  locationId: string,
): Promise<void> {
  await lockLocation(transaction, locationId);
  const rows = await queries.listClubReservations(transaction, locationId, {
    start: context.clock.now(),
  });
  await cancelReservations(
    context,
    transaction,
    rows.map(({id}) => id),
    {cancelledBy: 'operator'},
  );
}

export async function findCurrentReservation(
  {database, clock}: Context,
  userId: string,
  courtId: string,
) {
  const row = await queries.findReservationAt(database, courtId, clock.now());
  return row ? {end: row.end.toISOString(), isOwn: row.userId === userId} : null;
}
