import {and, eq, gt, lte, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import {locations} from '../locations/tables.ts';
import {checkIns} from './tables.ts';

const getCurrentQuery = definePreparedQuery(database =>
  database
    .select({
      id: checkIns.id,
      at: checkIns.at,
      expiresAt: checkIns.expiresAt,
      location: {id: locations.id, name: locations.name, lat: locations.lat, lon: locations.lon},
    })
    .from(checkIns)
    .innerJoin(locations, eq(locations.id, checkIns.locationId))
    .where(
      and(
        eq(checkIns.userId, sql.placeholder('userId')),
        gt(checkIns.expiresAt, sql.placeholder('now')),
        eq(locations.status, 'active'),
      ),
    )
    .prepare('current_check_in'),
);

export async function findCurrentCheckIn(database: Database, userId: string, now: Date) {
  const [checkIn] = await getCurrentQuery(database).execute({userId, now});
  return checkIn;
}

export async function upsertCheckIn(
  executor: Executor,
  checkIn: typeof checkIns.$inferSelect,
): Promise<void> {
  await executor
    .insert(checkIns)
    .values(checkIn)
    .onConflictDoUpdate({target: checkIns.userId, set: checkIn});
}

export async function deleteCheckIn(executor: Executor, userId: string): Promise<void> {
  await executor.delete(checkIns).where(eq(checkIns.userId, userId));
}

export async function deleteCheckInsExpiredAt(executor: Executor, time: Date): Promise<void> {
  await executor.delete(checkIns).where(lte(checkIns.expiresAt, time));
}
