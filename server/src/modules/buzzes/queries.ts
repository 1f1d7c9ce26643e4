import {and, eq, gte, inArray, isNull, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor, getFirstRow} from '../../db/database.ts';
import {groups} from '../groups/tables.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';
import type {Buzz} from './schemas.ts';
import {buzzes, buzzRecipients} from './tables.ts';

/** Its times have the database's UTC offset. */
export type BuzzRow = Omit<Buzz, 'type' | 'expiresAt'>;

const getBuzzesQuery = definePreparedQuery(database => {
  const viewerId = sql.placeholder('viewerId');
  const isOwn = sql<boolean>`${buzzes.senderId} = ${viewerId}`;
  return database
    .select({
      // One JSON value, which Drizzle reads several times faster than fourteen columns.
      buzz: sql<BuzzRow>`json_build_object(
        'id', ${buzzes.id},
        'sender', json_build_object('id', ${users.id}, 'displayName', coalesce(${users.displayName}, '')),
        'group', CASE WHEN ${groups.id} IS NOT NULL THEN json_build_object('id', ${groups.id}, 'name', ${groups.name}) END,
        'location', CASE WHEN ${locations.id} IS NOT NULL THEN json_build_object('id', ${locations.id}, 'name', ${locations.name}) END,
        'proposedAt', ${buzzes.proposedAt},
        'message', ${buzzes.message},
        'createdAt', ${buzzes.createdAt},
        'isOwn', ${isOwn},
        'isUnread', ${buzzRecipients.userId} IS NOT NULL AND ${buzzRecipients.readAt} IS NULL,
        'ownReply', ${buzzRecipients.reply},
        'recipients', (
        SELECT coalesce(json_agg(
          json_build_object('id', player.id, 'displayName', coalesce(player.display_name, ''), 'reply', recipient.reply)
          ORDER BY player.search_name), '[]')
        FROM ${buzzRecipients} recipient JOIN ${users} player ON player.id = recipient.user_id
        WHERE recipient.buzz_id = ${buzzes.id}
          AND (${isOwn} OR (recipient.reply = 'join' AND recipient.user_id <> ${viewerId}))))`,
    })
    .from(buzzes)
    .innerJoin(users, eq(users.id, buzzes.senderId))
    .leftJoin(groups, eq(groups.id, buzzes.groupId))
    .leftJoin(locations, eq(locations.id, buzzes.locationId))
    .leftJoin(
      buzzRecipients,
      and(eq(buzzRecipients.buzzId, buzzes.id), eq(buzzRecipients.userId, viewerId)),
    )
    .where(
      sql`${buzzes.id} = ANY(${sql.placeholder('buzzIds')}::uuid[]) AND (${isOwn} OR ${buzzRecipients.userId} IS NOT NULL)`,
    )
    .prepare('list_buzzes');
});

/** Of `buzzIds`, the Buzzes that `viewerId` sent or received, in no particular order. */
export async function listBuzzRows(database: Database, viewerId: string, buzzIds: string[]) {
  return (await getBuzzesQuery(database).execute({viewerId, buzzIds})).map(row => row.buzz);
}

export function countBuzzesSince(
  executor: Executor,
  senderId: string,
  since: Date,
): Promise<number> {
  return executor.$count(buzzes, and(eq(buzzes.senderId, senderId), gte(buzzes.createdAt, since)));
}

export async function insertBuzz(
  executor: Executor,
  buzz: typeof buzzes.$inferInsert,
  recipientIds: string[],
): Promise<string> {
  const {id: buzzId, createdAt} = getFirstRow(
    await executor.insert(buzzes).values(buzz).returning(),
  );
  await executor
    .insert(buzzRecipients)
    .values(recipientIds.map(userId => ({buzzId, userId, createdAt})));
  return buzzId;
}

export async function updateRecipient(
  executor: Executor,
  buzzId: string,
  userId: string,
  update: Partial<typeof buzzRecipients.$inferInsert>,
): Promise<void> {
  await executor
    .update(buzzRecipients)
    .set(update)
    .where(and(eq(buzzRecipients.buzzId, buzzId), eq(buzzRecipients.userId, userId)));
}

export async function listPushEnabledIds(executor: Executor, userIds: string[]): Promise<string[]> {
  const rows = await executor
    .select({id: users.id})
    .from(users)
    .where(and(inArray(users.id, userIds), eq(users.pushEnabled, true)));
  return rows.map(row => row.id);
}

export async function listRecipientIds(executor: Executor, buzzId: string): Promise<string[]> {
  const rows = await executor
    .select({userId: buzzRecipients.userId})
    .from(buzzRecipients)
    .where(eq(buzzRecipients.buzzId, buzzId));
  return rows.map(row => row.userId);
}

/** The recipients who accept mail and whom the Buzz has not reached yet. */
export function listMailRecipients(executor: Executor, buzzId: string) {
  return executor
    .select({id: users.id, email: users.email, language: users.language})
    .from(buzzRecipients)
    .innerJoin(users, eq(users.id, buzzRecipients.userId))
    .where(
      and(
        eq(buzzRecipients.buzzId, buzzId),
        isNull(buzzRecipients.deliveredAt),
        isNull(buzzRecipients.readAt),
        eq(users.buzzEmailEnabled, true),
      ),
    );
}
