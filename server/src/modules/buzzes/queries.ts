import {and, eq, gte, inArray, isNull} from 'drizzle-orm';
import {type Executor, getFirstRow} from '../../db/database.ts';
import {users} from '../users/tables.ts';
import {buzzes, buzzRecipients} from './tables.ts';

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
