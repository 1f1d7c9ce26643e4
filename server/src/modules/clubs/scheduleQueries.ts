import {and, eq, lt, sql} from 'drizzle-orm';
import {
  definePreparedQuery,
  type Executor,
  getFirstRow,
  type Transaction,
} from '../../db/database.ts';
import {courts, locations} from '../locations/tables.ts';
import type {BlockedDates, ClubCourt, OpeningSlot} from './schemas.ts';
import {blockedDates, type ClubRow, clubs, openingSlots} from './tables.ts';

/** One statement, so that the club, its courts, hours and blocks come from one snapshot. */
function prepareClubQuery(executor: Executor) {
  return executor
    .select({
      id: clubs.id,
      name: clubs.name,
      locationId: clubs.locationId,
      usesReservations: clubs.usesReservations,
      needsSetup: clubs.needsSetup,
      slotMinutes: clubs.slotMinutes,
      timeZone: clubs.timeZone,
      isLocationHidden: sql<boolean>`${locations.status} = 'hidden'`,
      courts: sql<ClubCourt[]>`to_json(ARRAY(
        SELECT court FROM (
          SELECT id, label, reservable, archived_at IS NOT NULL AS "isArchived"
          FROM ${courts} WHERE location_id = ${clubs.locationId} ORDER BY number
        ) court))`,
      openingSlots: sql<OpeningSlot[]>`(
        SELECT coalesce(json_agg(json_build_object(
          'weekday', ${openingSlots.weekday},
          'start', left(${openingSlots.start}::text, 5), 'end', left(${openingSlots.end}::text, 5)
        ) ORDER BY ${openingSlots.weekday}, ${openingSlots.start}), '[]')
        FROM ${openingSlots} WHERE ${openingSlots.clubId} = ${clubs.id})`,
      blockedDates: sql<BlockedDates[]>`(
        SELECT coalesce(json_agg(json_build_object(
          'id', ${blockedDates.id}, 'firstDate', ${blockedDates.firstDate}, 'lastDate', ${blockedDates.lastDate},
          'courtIds', ${blockedDates.courtIds}, 'reason', ${blockedDates.reason}
        ) ORDER BY ${blockedDates.firstDate}, ${blockedDates.id}), '[]')
        FROM ${blockedDates} WHERE ${blockedDates.clubId} = ${clubs.id})`,
    })
    .from(clubs)
    .innerJoin(locations, eq(locations.id, clubs.locationId))
    .where(eq(clubs.locationId, sql.placeholder('locationId')))
    .prepare('find_club_schedule');
}

const getClubQuery = definePreparedQuery(prepareClubQuery);

export async function findClub(executor: Executor, locationId: string) {
  const [club] = await getClubQuery(executor).execute({locationId});
  return club;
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
