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

function defineLockQuery(name: string, strength: 'share' | 'no key update') {
  return definePreparedQuery(executor =>
    executor
      .select({id: locations.id})
      .from(locations)
      .where(eq(locations.id, sql.placeholder('locationId')))
      .for(strength)
      .prepare(name),
  );
}

const LOCK_QUERIES = {
  shared: defineLockQuery('share_location', 'share'),
  exclusive: defineLockQuery('lock_location', 'no key update'),
};

export type LockMode = keyof typeof LOCK_QUERIES;

export async function lockLocation(transaction: Transaction, locationId: string, mode: LockMode) {
  await LOCK_QUERIES[mode](transaction).execute({locationId});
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
