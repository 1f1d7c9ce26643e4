import {and, eq, gt, lte, sql} from 'drizzle-orm';
import {createPlaceholders, definePreparedQuery, type Executor} from '../../db/database.ts';
import {locations} from '../locations/tables.ts';
import {checkIns} from './tables.ts';

const getCurrentQuery = definePreparedQuery(executor =>
  executor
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

export async function findCurrentCheckIn(executor: Executor, userId: string, now: Date) {
  const [checkIn] = await getCurrentQuery(executor).execute({userId, now});
  return checkIn;
}

const getUpsertQuery = definePreparedQuery(executor =>
  executor
    .insert(checkIns)
    .values(createPlaceholders('id', 'userId', 'locationId', 'at', 'expiresAt'))
    .onConflictDoUpdate({
      target: checkIns.userId,
      set: {
        id: sql`excluded.id`,
        locationId: sql`excluded.location_id`,
        at: sql`excluded.at`,
        expiresAt: sql`excluded.expires_at`,
      },
    })
    .prepare('upsert_check_in'),
);

export async function upsertCheckIn(
  executor: Executor,
  checkIn: typeof checkIns.$inferInsert & {id: string},
): Promise<void> {
  await getUpsertQuery(executor).execute(checkIn);
}

export async function deleteCheckIn(executor: Executor, userId: string): Promise<void> {
  await executor.delete(checkIns).where(eq(checkIns.userId, userId));
}

export async function deleteCheckInsExpiredAt(executor: Executor, time: Date): Promise<void> {
  await executor.delete(checkIns).where(lte(checkIns.expiresAt, time));
}
