import {and, eq, lt, sql} from 'drizzle-orm';
import {
  definePreparedQuery,
  type Executor,
  getFirstRow,
  type Transaction,
} from '../../db/database.ts';
import {locations} from '../locations/tables.ts';
import {clubJson} from './clubJson.ts';
import type {OpeningSlot} from './schemas.ts';
import {blockedDates, type ClubRow, clubs, openingSlots} from './tables.ts';

const getClubQuery = definePreparedQuery(executor =>
  executor
    .select({club: clubJson})
    .from(clubs)
    .where(eq(clubs.locationId, sql.placeholder('locationId')))
    .prepare('find_club_schedule'),
);

export async function findClub(executor: Executor, locationId: string) {
  const [row] = await getClubQuery(executor).execute({locationId});
  return row?.club;
}

const getSharedLockQuery = definePreparedQuery(executor =>
  executor
    .select({id: locations.id})
    .from(locations)
    .where(
      sql`${locations.id} = (SELECT location_id FROM courts WHERE id = ${sql.placeholder('courtId')} AND archived_at IS NULL)`,
    )
    .for('share')
    .prepare('share_court_location'),
);

/** Returns the location's id, or undefined when the court is unknown or archived. */
export async function shareCourtLocation(transaction: Transaction, courtId: string) {
  const [location] = await getSharedLockQuery(transaction).execute({courtId});
  return location?.id;
}

export async function updateClubRow(executor: Executor, clubId: string, values: Partial<ClubRow>) {
  await executor.update(clubs).set(values).where(eq(clubs.id, clubId));
}

export async function replaceOpeningSlots(
  transaction: Transaction,
  clubId: string,
  ranges: OpeningSlot[],
) {
  await transaction.delete(openingSlots).where(eq(openingSlots.clubId, clubId));
  if (ranges.length > 0) {
    await transaction.insert(openingSlots).values(ranges.map(range => ({...range, clubId})));
  }
}

export async function insertBlockedDates(
  executor: Executor,
  values: typeof blockedDates.$inferInsert,
) {
  return getFirstRow(await executor.insert(blockedDates).values(values).returning());
}

export async function deleteBlockedDates(executor: Executor, clubId: string, id: string) {
  await executor
    .delete(blockedDates)
    .where(and(eq(blockedDates.clubId, clubId), eq(blockedDates.id, id)));
}

export async function deleteBlockedDatesBefore(executor: Executor, date: string) {
  await executor.delete(blockedDates).where(lt(blockedDates.lastDate, date));
}
