import {and, eq, inArray, or, sql, type SQLWrapper} from 'drizzle-orm';
import type {Executor, Transaction} from '../../db/database.ts';
import {users} from '../users/tables.ts';
import {blocks, friendships} from './tables.ts';

/** Matches the two players' friendship in either direction, through friendships_pair_index. */
export function matchPair(firstId: string | SQLWrapper, secondId: string | SQLWrapper) {
  const storedIds = sql`${friendships.requesterId}, ${friendships.addresseeId}`;
  const ids = sql`${firstId}::uuid, ${secondId}::uuid`;
  return sql`least(${storedIds}) = least(${ids}) AND greatest(${storedIds}) = greatest(${ids})`;
}

/** Locks in id order, so that crossed requests cannot deadlock. Returns the number of existing users. */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<number> {
  const rows = await transaction
    .select({id: users.id})
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
  return rows.length;
}

export async function findFriendship(executor: Executor, firstId: string, secondId: string) {
  const [friendship] = await executor
    .select()
    .from(friendships)
    .where(matchPair(firstId, secondId));
  return friendship;
}

function matchAcceptedFriendships(userId: string) {
  return and(
    eq(friendships.status, 'accepted'),
    or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId)),
  );
}

export function countFriendsAndSentRequests(executor: Executor, userId: string): Promise<number> {
  return executor.$count(
    friendships,
    or(eq(friendships.requesterId, userId), matchAcceptedFriendships(userId)),
  );
}

export async function listFriendIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor.select().from(friendships).where(matchAcceptedFriendships(userId));
  return rows.map(row => (row.requesterId === userId ? row.addresseeId : row.requesterId));
}

/** The players whom `userId` blocked, and those who blocked `userId`. */
export async function listBlockRelationIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .select()
    .from(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  return rows.map(row => (row.blockerId === userId ? row.blockedId : row.blockerId));
}

export async function insertFriendship(
  executor: Executor,
  friendship: typeof friendships.$inferInsert,
): Promise<void> {
  await executor.insert(friendships).values(friendship);
}

export async function updateFriendshipStatus(
  executor: Executor,
  friendshipId: string,
  status: 'accepted' | 'declined',
): Promise<void> {
  await executor.update(friendships).set({status}).where(eq(friendships.id, friendshipId));
}

export async function deleteFriendship(
  executor: Executor,
  firstId: string,
  secondId: string,
): Promise<void> {
  await executor.delete(friendships).where(matchPair(firstId, secondId));
}

export async function insertBlock(
  executor: Executor,
  block: typeof blocks.$inferInsert,
): Promise<void> {
  await executor.insert(blocks).values(block).onConflictDoNothing();
}

export async function deleteBlock(
  executor: Executor,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await executor
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}
