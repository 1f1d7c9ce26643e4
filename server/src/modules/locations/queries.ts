import {and, eq, inArray, isNull, sql} from 'drizzle-orm';
import {definePreparedQuery, type Executor, getFirstRow} from '../../db/database.ts';
import {findRetryTime, type RateLimit} from '../../db/rateLimit.ts';
import {buildCanEditCondition} from './summaryQueries.ts';
import {type CourtRow, courts, type LocationRow, locations} from './tables.ts';

type LocationValues = typeof locations.$inferInsert;
type CourtValues = typeof courts.$inferInsert;

const getLocationQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(locations)
    .where(eq(locations.id, sql.placeholder('id')))
    .prepare('find_location'),
);

export async function findLocation(
  executor: Executor,
  id: string,
): Promise<LocationRow | undefined> {
  const [location] = await getLocationQuery(executor).execute({id});
  return location;
}

export async function findAndLockLocation(
  executor: Executor,
  id: string,
): Promise<LocationRow | undefined> {
  const [location] = await executor
    .select()
    .from(locations)
    .where(eq(locations.id, id))
    .for('no key update');
  return location;
}

export async function isLocationEditor(
  executor: Executor,
  userId: string,
  locationId: string,
): Promise<boolean> {
  const condition = and(eq(locations.id, locationId), buildCanEditCondition(userId));
  return (await executor.$count(locations, condition)) > 0;
}

export function findNextRegistrationTime(
  executor: Executor,
  userId: string,
  limit: RateLimit,
  now: Date,
) {
  return findRetryTime(
    executor,
    {table: locations, column: locations.createdBy, value: userId},
    limit,
    now,
  );
}

export async function insertLocation(executor: Executor, values: LocationValues): Promise<string> {
  return getFirstRow(await executor.insert(locations).values(values).returning({id: locations.id}))
    .id;
}

export async function updateLocationRow(
  executor: Executor,
  id: string,
  values: Partial<LocationValues>,
): Promise<LocationRow> {
  return getFirstRow(
    await executor.update(locations).set(values).where(eq(locations.id, id)).returning(),
  );
}

const getCourtQuery = definePreparedQuery(executor =>
  executor
    .select({court: courts, location: locations})
    .from(courts)
    .innerJoin(locations, eq(locations.id, courts.locationId))
    .where(eq(courts.id, sql.placeholder('courtId')))
    .prepare('find_court_with_location'),
);

export async function findCourtWithLocation(executor: Executor, courtId: string) {
  const [row] = await getCourtQuery(executor).execute({courtId});
  return row;
}

/** Archived courts included. */
export function listCourts(executor: Executor, locationId: string): Promise<CourtRow[]> {
  return executor
    .select()
    .from(courts)
    .where(eq(courts.locationId, locationId))
    .orderBy(courts.number);
}

export function insertCourts(executor: Executor, values: CourtValues[]): Promise<CourtRow[]> {
  return executor.insert(courts).values(values).returning();
}

export function updateCourtRows(
  executor: Executor,
  courtIds: string[],
  values: Partial<CourtValues>,
): Promise<CourtRow[]> {
  return executor.update(courts).set(values).where(inArray(courts.id, courtIds)).returning();
}

export async function recountCourts(executor: Executor, locationId: string): Promise<void> {
  const isCurrentCourt = and(eq(courts.locationId, locationId), isNull(courts.archivedAt));
  await executor
    .update(locations)
    .set({courtCount: sql`(SELECT count(*) FROM ${courts} WHERE ${isCurrentCourt})`})
    .where(eq(locations.id, locationId));
}
