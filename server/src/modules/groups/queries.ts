import {and, eq, inArray, sql} from 'drizzle-orm';
import {type Executor, getFirstRow, type Transaction} from '../../db/database.ts';
import {users} from '../users/tables.ts';
import type {Group} from './schemas.ts';
import {groupMembers, groups} from './tables.ts';

/** The groups of which `userId` is a member; with `groupId`, that one only. Members are in joining order. */
export function listGroups(executor: Executor, userId: string, groupId?: string): Promise<Group[]> {
  const ownGroupIds = executor
    .select({id: groupMembers.groupId})
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId));
  return executor
    .select({
      id: groups.id,
      name: groups.name,
      ownerId: groups.ownerId,
      members: sql<Group['members']>`json_agg(
        json_build_object('id', ${users.id}, 'displayName', coalesce(${users.displayName}, ''))
        ORDER BY ${groupMembers.joinedAt}, ${users.searchName})`,
    })
    .from(groups)
    .innerJoin(groupMembers, eq(groupMembers.groupId, groups.id))
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(and(inArray(groups.id, ownGroupIds), groupId ? eq(groups.id, groupId) : undefined))
    .groupBy(groups.id)
    .orderBy(sql`lower(${groups.name})`, groups.id);
}

export async function lockGroupRow(transaction: Transaction, groupId: string): Promise<void> {
  await transaction
    .select({id: groups.id})
    .from(groups)
    .where(eq(groups.id, groupId))
    .for('update');
}

export function countOwnedGroups(executor: Executor, ownerId: string): Promise<number> {
  return executor.$count(groups, eq(groups.ownerId, ownerId));
}

export async function insertGroup(
  executor: Executor,
  group: typeof groups.$inferInsert,
): Promise<string> {
  return getFirstRow(await executor.insert(groups).values(group).returning()).id;
}

export async function updateGroup(
  executor: Executor,
  groupId: string,
  update: {name: string} | {ownerId: string},
): Promise<void> {
  await executor.update(groups).set(update).where(eq(groups.id, groupId));
}

export async function deleteGroup(executor: Executor, groupId: string): Promise<void> {
  await executor.delete(groups).where(eq(groups.id, groupId));
}

export async function insertMembers(
  executor: Executor,
  groupId: string,
  userIds: string[],
  joinedAt: Date,
): Promise<void> {
  if (userIds.length > 0) {
    await executor
      .insert(groupMembers)
      .values(userIds.map(userId => ({groupId, userId, joinedAt})));
  }
}

export async function deleteMember(
  executor: Executor,
  groupId: string,
  userId: string,
): Promise<void> {
  await executor
    .delete(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId)));
}
