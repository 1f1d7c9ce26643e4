import {and, eq, inArray, isNull, lte, sql} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {clubs} from '../clubs/tables.ts';
import {courts, locations} from '../locations/tables.ts';
import {reservations} from '../reservations/tables.ts';
import {notices} from './tables.ts';

export async function insertNotice(
  executor: Executor,
  notice: typeof notices.$inferInsert,
): Promise<void> {
  await executor.insert(notices).values(notice).onConflictDoNothing();
}

export function listNoticeRows(executor: Executor, noticeIds: string[]) {
  return executor
    .select({
      id: notices.id,
      location: {id: locations.id, name: locations.name},
      courtLabel: courts.label,
      localStart: sql<string>`to_char(${reservations.start} AT TIME ZONE ${clubs.timeZone}, 'YYYY-MM-DD"T"HH24:MI')`,
      reason: reservations.cancellationReason,
      isUnread: sql<boolean>`${notices.readAt} IS NULL`,
      createdAt: notices.createdAt,
    })
    .from(notices)
    .innerJoin(reservations, eq(reservations.id, notices.reservationId))
    .innerJoin(courts, eq(courts.id, reservations.courtId))
    .innerJoin(locations, eq(locations.id, courts.locationId))
    .innerJoin(clubs, eq(clubs.locationId, locations.id))
    .where(inArray(notices.id, noticeIds));
}

function matchUnreadNotices(userId: string) {
  return and(eq(notices.userId, userId), isNull(notices.readAt));
}

export function countUnreadNotices(executor: Executor, userId: string): Promise<number> {
  return executor.$count(notices, matchUnreadNotices(userId));
}

export async function markNoticesRead(
  executor: Executor,
  userId: string,
  until: Date,
  readAt: Date,
): Promise<void> {
  await executor
    .update(notices)
    .set({readAt})
    .where(and(matchUnreadNotices(userId), lte(notices.createdAt, until)));
}
