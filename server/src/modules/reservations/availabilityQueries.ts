import {eq, sql} from 'drizzle-orm';
import {definePreparedQuery, type Executor} from '../../db/database.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import {clubJson} from '../clubs/clubJson.ts';
import {clubs} from '../clubs/tables.ts';
import {isBooked} from './queries.ts';

export interface BookedInterval {
  startMs: number;
  endMs: number;
  isOwn: boolean;
}

/** PostgreSQL serializes an array of numbers much faster than an object. */
type IntervalTuple = [startMs: number, endMs: number, isOwn: 0 | 1];

const userId = createOpaqueParameter('userId', 'uuid');
const locationId = createOpaqueParameter('locationId', 'uuid');
const now = createOpaqueParameter('now', 'timestamptz');

const futureCount = sql<number>`(
  SELECT count(*)::int FROM reservations
  WHERE user_id = ${userId} AND start > ${now} AND ${isBooked}
    AND (SELECT location_id FROM courts WHERE id = court_id) = clubs.location_id)`;

const localDate = sql`coalesce(${createOpaqueParameter('date', 'date')}, (${now} AT TIME ZONE clubs.time_zone)::date)`;
const dayStart = sql`(SELECT ${localDate}::timestamp AT TIME ZONE clubs.time_zone)`;
const dayEnd = sql`(SELECT (${localDate} + 1)::timestamp AT TIME ZONE clubs.time_zone)`;

// No reservation crosses midnight.
const tuplesByCourtId = sql<Record<string, IntervalTuple[]>>`(
  SELECT coalesce(json_object_agg(id, ARRAY(
    SELECT ARRAY[date_part('epoch', start) * 1000, date_part('epoch', "end") * 1000, (user_id = ${userId})::int]::bigint[]
    FROM reservations
    WHERE court_id = courts.id AND ${isBooked}
      AND start >= ${dayStart} AND start < ${dayEnd}
  )), '{}')
  FROM courts WHERE location_id = ${locationId})`;

const getClubQuery = definePreparedQuery(executor =>
  executor
    .select({club: clubJson, futureCount})
    .from(clubs)
    .where(
      eq(
        clubs.locationId,
        sql`(SELECT location_id FROM courts WHERE id = ${sql.placeholder('courtId')})`,
      ),
    )
    .prepare('find_club_of_court'),
);

/** The club, and the player's count of future reservations there. */
export async function findClubOfCourt(
  executor: Executor,
  parameters: {userId: string; courtId: string; now: Date},
) {
  const [row] = await getClubQuery(executor).execute(parameters);
  return {storedClub: row?.club, futureCount: row?.futureCount ?? 0};
}

const getDayQuery = definePreparedQuery(executor =>
  executor
    .select({club: clubJson, futureCount, tuplesByCourtId})
    .from(clubs)
    .where(eq(clubs.locationId, locationId))
    .prepare('find_club_day'),
);

/** The same by location, with the club's bookings on `date`; null is its today. */
export async function findClubDay(
  executor: Executor,
  parameters: {userId: string; locationId: string; now: Date; date: string | null},
) {
  const [row] = await getDayQuery(executor).execute(parameters);
  return {
    storedClub: row?.club,
    futureCount: row?.futureCount ?? 0,
    listIntervals: (courtId: string): BookedInterval[] =>
      (row?.tuplesByCourtId[courtId] ?? []).map(([startMs, endMs, isOwn]) => ({
        startMs,
        endMs,
        isOwn: isOwn === 1,
      })),
  };
}
