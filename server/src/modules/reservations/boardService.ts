import {createHash} from 'node:crypto';
import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {MAX_PAGE_SIZE} from '../../http/schemas.ts';
import {convertIntervalToLocal, getDayInterval} from '../clubs/localTime.ts';
import {findBlock, listSlots, listViolations} from '../clubs/schedule.ts';
import {getClubAtLocation} from '../clubs/scheduleService.ts';
import type {Club, ClubCourt, ReservationDecision} from '../clubs/schemas.ts';
import {authorizeBoardMember, type BoardRequest} from '../clubs/service.ts';
import {findReservation, listClubReservations} from './queries.ts';
import type {ClubDay, ClubReservation} from './schemas.ts';
import {cancelReservations} from './service.ts';

async function listSerializedReservations(
  executor: Executor,
  club: Club,
  interval: {start: Date; end?: Date},
  now: Date,
): Promise<ClubReservation[]> {
  const rows = await listClubReservations(executor, club.locationId, interval);
  return rows.map(({start, end, ...fields}) => ({
    ...fields,
    ...convertIntervalToLocal({start, end}, club.timeZone),
    hasEnded: end <= now,
  }));
}

function getCourtStatus(club: Club, court: ClubCourt, date: string) {
  if (court.isArchived || !court.reservable) {
    return 'unreservable';
  }
  return findBlock(club, date, court.id) ? 'blocked' : 'reservable';
}

export async function getClubDay(
  context: Context,
  request: BoardRequest,
  requestedDate: string | undefined,
): Promise<ClubDay> {
  const club = await getClubAtLocation(
    context,
    await authorizeBoardMember(context.database, request),
  );
  const date = requestedDate ?? club.today;
  const reservations = await listSerializedReservations(
    context.database,
    club,
    getDayInterval(date, club.timeZone),
    context.clock.now(),
  );
  const bookedCourtIds = new Set(reservations.map(({courtId}) => courtId));
  return {
    date,
    slots: listSlots(club, date).map(({startTime, endTime}) => ({startTime, endTime})),
    courts: club.courts
      .filter(({id, isArchived}) => !isArchived || bookedCourtIds.has(id))
      .map(court => ({
        id: court.id,
        label: court.label,
        status: getCourtStatus(club, court, date),
      })),
    reservations,
  };
}

export async function cancelReservationAsBoard(
  context: Context,
  request: BoardRequest,
  reservationId: string,
  reason: string,
): Promise<void> {
  const {database, clock} = context;
  await authorizeBoardMember(database, request);
  const reservation = await findReservation(database, reservationId);
  if (reservation?.clubId !== request.clubId) {
    throw new ProblemError(
      404,
      'not_found',
      `The club has no reservation with the id ${reservationId}`,
    );
  }
  if (reservation.end <= clock.now()) {
    throw new ProblemError(422, 'reservation_ended', `Reservation ${reservationId} has ended`);
  }
  await database.transaction(transaction =>
    cancelReservations(context, transaction, [reservationId], {
      cancelledBy: 'board',
      cancellationReason: reason,
    }),
  );
}

/**
 * A future reservation is affected when it breaks a rule of `after` that it did not break in `before`.
 * Unless `decision` carries the fingerprint of exactly those reservations, this throws a 409 that
 * lists them, which rolls the change back.
 */
export async function resolveAffectedReservations(
  context: Context,
  transaction: Transaction,
  {before, after}: {before: Club; after: Club},
  decision: ReservationDecision | undefined,
): Promise<void> {
  const now = context.clock.now();
  const futureReservations = await listSerializedReservations(
    transaction,
    after,
    {start: now},
    now,
  );
  const reservations = futureReservations.filter(reservation => {
    const previousViolations = listViolations(before, reservation.courtId, reservation);
    return listViolations(after, reservation.courtId, reservation).some(
      violation => !previousViolations.includes(violation),
    );
  });
  if (reservations.length === 0) {
    return;
  }
  const ids = reservations.map(({id}) => id);
  const fingerprint = createHash('sha256').update(ids.join()).digest('base64url');
  if (decision?.fingerprint !== fingerprint) {
    throw new ProblemError(
      409,
      'reservations_affected',
      `The change affects ${ids.length} reservations and needs a decision with their fingerprint`,
      {
        fingerprint,
        reservationCount: ids.length,
        reservations: reservations.slice(0, MAX_PAGE_SIZE),
      },
    );
  }
  if (decision.action === 'cancel') {
    await cancelReservations(context, transaction, ids, {
      cancelledBy: 'board',
      cancellationReason: decision.reason,
    });
  }
}
