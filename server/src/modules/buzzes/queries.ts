import {and, eq, gte, inArray, isNull, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor, getFirstRow} from '../../db/database.ts';
import {groups} from '../groups/tables.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';
import type {Buzz} from './schemas.ts';
import {buzzes, buzzRecipients} from './tables.ts';

const getBuzzesQuery = definePreparedQuery(database => {
  const viewerId = sql.placeholder('viewerId');
  const isOwn = sql<boolean>`${buzzes.senderId} = ${viewerId}`;
  return database
    .select({
      id: buzzes.id,
      sender: {id: users.id, displayName: sql<string>`coalesce(${users.displayName}, '')`},
      group: {id: groups.id, name: groups.name},
      location: {id: locations.id, name: locations.name},
      proposedAt: buzzes.proposedAt,
      message: buzzes.message,
      createdAt: buzzes.createdAt,
      isOwn,
      isUnread: sql<boolean>`${buzzRecipients.userId} IS NOT NULL AND ${buzzRecipients.readAt} IS NULL`,
      ownReply: buzzRecipients.reply,
      recipients: sql<Buzz['recipients']>`(
        SELECT coalesce(json_agg(
          json_build_object('id', player.id, 'displayName', coalesce(player.display_name, ''), 'reply', recipient.reply)
          ORDER BY player.search_name), '[]')
        FROM ${buzzRecipients} recipient JOIN ${users} player ON player.id = recipient.user_id
        WHERE recipient.buzz_id = ${buzzes.id}
          AND (${isOwn} OR (recipient.reply = 'join' AND recipient.user_id <> ${viewerId})))`,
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
export function listBuzzRows(database: Database, viewerId: string, buzzIds: string[]) {
  return getBuzzesQuery(database).execute({viewerId, buzzIds});
}

export type BuzzRow = Awaited<ReturnType<typeof listBuzzRows>>[number];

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
