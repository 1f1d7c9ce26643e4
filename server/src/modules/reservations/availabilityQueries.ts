import {sql} from 'drizzle-orm';
import {definePreparedQuery, type Executor, getFirstRow} from '../../db/database.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import {isBooked} from './queries.ts';

export interface BookedInterval {
  startMs: number;
  endMs: number;
  isOwn: boolean;
}

/** PostgreSQL serializes an array of numbers much faster than an object. */
type IntervalTuple = [startMs: number, endMs: number, isOwn: 0 | 1];

type PlayerAtLocation = {
  userId: string;
  locationId: string;
  now: Date;
};

const userId = createOpaqueParameter('userId', 'uuid');
const locationId = createOpaqueParameter('locationId', 'uuid');

const futureCount = sql<number>`(
  SELECT count(*)::int FROM reservations
  WHERE user_id = ${userId} AND start > ${createOpaqueParameter('now', 'timestamptz')} AND ${isBooked}
    AND (SELECT location_id FROM courts WHERE id = court_id) = ${locationId})`;

const tuplesByCourtId = sql<Record<string, IntervalTuple[]>>`(
  SELECT coalesce(json_object_agg(id, ARRAY(
    SELECT ARRAY[date_part('epoch', start) * 1000, date_part('epoch', "end") * 1000, (user_id = ${userId})::int]::bigint[]
    FROM reservations
    WHERE court_id = courts.id AND ${isBooked}
      AND start >= ${createOpaqueParameter('start', 'timestamptz')} AND start < ${createOpaqueParameter('end', 'timestamptz')}
  )), '{}')
  FROM courts WHERE location_id = ${locationId})`;

const singleRow = sql`(SELECT) AS single_row`;

const getFutureCountQuery = definePreparedQuery(executor =>
  executor.select({futureCount}).from(singleRow).prepare('count_future_reservations'),
);

export async function countFutureReservations(
  executor: Executor,
  parameters: PlayerAtLocation,
): Promise<number> {
  return getFirstRow(await getFutureCountQuery(executor).execute(parameters)).futureCount;
}

const getBookingsQuery = definePreparedQuery(executor =>
  executor.select({futureCount, tuplesByCourtId}).from(singleRow).prepare('find_bookings'),
);

/**
 * The booked intervals that start within `start` to `end`, and the player's count of future
 * reservations at the location. No reservation crosses midnight.
 */
export async function getBookings(
  executor: Executor,
  parameters: PlayerAtLocation & {start: Date; end: Date},
) {
  const row = getFirstRow(await getBookingsQuery(executor).execute(parameters));
  return {
    futureCount: row.futureCount,
    listIntervals: (courtId: string): BookedInterval[] =>
      (row.tuplesByCourtId[courtId] ?? []).map(([startMs, endMs, isOwn]) => ({
        startMs,
        endMs,
        isOwn: isOwn === 1,
      })),
  };
}
