import {and, asc, desc, eq, gt, gte, lt, lte, not, type SQL, sql} from 'drizzle-orm';
import {createPlaceholders, definePreparedQuery, type Executor} from '../../db/database.ts';
import type {Cursor} from '../../http/pagination.ts';
import {clubs} from '../clubs/tables.ts';
import {courts, locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';
import {reservations} from './tables.ts';

export type Cancellation = Pick<
  typeof reservations.$inferInsert,
  'cancelledBy' | 'cancellationReason'
>;
export type ReservationDetails = Awaited<ReturnType<typeof selectDetails>>[number];

export const isBooked = sql`${reservations.status} = 'booked'`;

function selectDetails(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      id: reservations.id,
      userId: reservations.userId,
      courtId: reservations.courtId,
      courtLabel: courts.label,
      clubId: clubs.id,
      clubName: clubs.name,
      timeZone: clubs.timeZone,
      location: {
        id: locations.id,
        name: locations.name,
        address: locations.address,
        city: locations.city,
        lat: locations.lat,
        lon: locations.lon,
      },
      start: reservations.start,
      end: reservations.end,
      status: reservations.status,
      cancelledBy: reservations.cancelledBy,
      cancellationReason: reservations.cancellationReason,
    })
    .from(reservations)
    .innerJoin(courts, eq(courts.id, reservations.courtId))
    .innerJoin(locations, eq(locations.id, courts.locationId))
    .innerJoin(clubs, eq(clubs.locationId, locations.id))
    .where(condition);
}

const getReservationQuery = definePreparedQuery(executor =>
  selectDetails(executor, eq(reservations.id, sql.placeholder('id'))).prepare('find_reservation'),
);

export async function findReservation(executor: Executor, id: string) {
  const [reservation] = await getReservationQuery(executor).execute({id});
  return reservation;
}

/** A reservation that someone else cancelled stays upcoming, so that the player sees why. */
export function listUserReservations(
  executor: Executor,
  {
    userId,
    period,
    now,
    cursor,
    limit,
  }: {userId: string; period: 'upcoming' | 'past'; now: Date; cursor?: Cursor; limit: number},
) {
  const isUpcoming = sql`(${gt(reservations.end, now)} AND ${reservations.cancelledBy} IS DISTINCT FROM 'player')`;
  const [periodCondition, direction, comparison] =
    period === 'upcoming' ? [isUpcoming, asc, sql`>`] : [not(isUpcoming), desc, sql`<`];
  const cursorCondition =
    cursor &&
    sql`(${reservations.start}, ${reservations.id}) ${comparison} (${cursor.time}, ${cursor.id})`;
  return selectDetails(
    executor,
    and(eq(reservations.userId, userId), periodCondition, cursorCondition),
  )
    .orderBy(direction(reservations.start), direction(reservations.id))
    .limit(limit);
}

// A plain insert can deadlock on the exclusion constraint; ON CONFLICT cannot.
const getInsertQuery = definePreparedQuery(executor =>
  executor
    .insert(reservations)
    .values(createPlaceholders('courtId', 'userId', 'start', 'end', 'createdAt'))
    .onConflictDoNothing()
    .returning({id: reservations.id})
    .prepare('insert_reservation'),
);

/** Returns undefined on an overlap. */
export async function insertReservation(
  executor: Executor,
  values: {courtId: string; userId: string; start: Date; end: Date; createdAt: Date},
) {
  const [row] = await getInsertQuery(executor).execute(values);
  return row?.id;
}

/** Returns the rows that were still booked. */
export function markCancelled(executor: Executor, ids: string[], cancellation: Cancellation) {
  return executor
    .update(reservations)
    .set({status: 'cancelled', ...cancellation})
    .where(and(sql`${reservations.id} = ANY(${sql.param(ids)}::uuid[])`, isBooked))
    .returning({reservationId: reservations.id, userId: reservations.userId});
}

export function listClubReservations(
  executor: Executor,
  locationId: string,
  {start, end}: {start: Date; end?: Date},
) {
  return executor
    .select({
      id: reservations.id,
      courtId: reservations.courtId,
      courtLabel: courts.label,
      displayName: users.displayName,
      start: reservations.start,
      end: reservations.end,
    })
    .from(reservations)
    .innerJoin(courts, eq(courts.id, reservations.courtId))
    .innerJoin(users, eq(users.id, reservations.userId))
    .where(
      and(
        eq(courts.locationId, locationId),
        gte(reservations.start, start),
        end && lt(reservations.start, end),
        isBooked,
      ),
    )
    .orderBy(asc(reservations.start), asc(courts.number));
}

export async function findReservationAt(executor: Executor, courtId: string, time: Date) {
  const [reservation] = await executor
    .select({userId: reservations.userId, end: reservations.end})
    .from(reservations)
    .where(and(eq(reservations.courtId, courtId), lte(reservations.start, time), isBooked))
    .orderBy(desc(reservations.start))
    .limit(1);
  return reservation && reservation.end > time ? reservation : undefined;
}
