import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {publishChange} from '../../realtime/changeEvents.ts';
import {listFriendIds} from '../friends/service.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {retainExistingUserIds} from '../users/service.ts';
import * as queries from './queries.ts';
import {type Group, MAX_MEMBER_COUNT, type NewGroup} from './schemas.ts';

export {listGroups} from './queries.ts';

const MAX_OWNED_GROUP_COUNT = 30;

export function getMemberIds(group: Group): string[] {
  return group.members.map(member => member.id);
}

async function getGroup(executor: Executor, userId: string, groupId: string): Promise<Group> {
  const [group] = await queries.listGroups(executor, userId, groupId);
  if (!group) {
    throw new ProblemError(404, 'not_found', `The player is in no group with id ${groupId}`);
  }
  return group;
}

/** Throws a 404 unless `userId` is a member. */
export async function lockGroup(
  transaction: Transaction,
  userId: string,
  groupId: string,
): Promise<Group> {
  await queries.lockGroupRow(transaction, groupId);
  return getGroup(transaction, userId, groupId);
}

function assertIsOwner(group: Group, userId: string): void {
  if (group.ownerId !== userId) {
    throw new ProblemError(403, 'forbidden', `Only the owner can change group ${group.id}`);
  }
}

/** Runs `change` for the group's owner, and notifies the members after the commit. */
function changeGroup(
  {database}: Context,
  userId: string,
  groupId: string,
  change: (transaction: Transaction, group: Group) => Promise<void>,
): Promise<void> {
  return database.transaction(async transaction => {
    const group = await lockGroup(transaction, userId, groupId);
    assertIsOwner(group, userId);
    await change(transaction, group);
    await publishChange(transaction, 'contacts_changed', getMemberIds(group));
  });
}

async function insertFriendsAsMembers(
  transaction: Transaction,
  group: Group,
  memberIds: string[],
  now: Date,
): Promise<void> {
  const currentIds = getMemberIds(group);
  const newIds = [...new Set(memberIds)].filter(id => !currentIds.includes(id));
  if (currentIds.length + newIds.length > MAX_MEMBER_COUNT) {
    throw new ProblemError(422, 'group_full', `A group can have ${MAX_MEMBER_COUNT} members`);
  }
  const friendIds = await listFriendIds(transaction, group.ownerId);
  if (!newIds.every(id => friendIds.includes(id))) {
    throw new ProblemError(422, 'not_a_friend', "memberIds must contain only the owner's friends");
  }
  await queries.insertMembers(
    transaction,
    group.id,
    await retainExistingUserIds(transaction, newIds),
    now,
  );
  await publishChange(transaction, 'contacts_changed', newIds);
}

export async function createGroup(
  context: Context,
  userId: string,
  {name, memberIds}: NewGroup,
  idempotencyKey: string | undefined,
): Promise<Group> {
  const groupId = await createIdempotently(
    context,
    {userId, idempotencyKey, resourceType: 'group'},
    async transaction => {
      if ((await queries.countOwnedGroups(transaction, userId)) >= MAX_OWNED_GROUP_COUNT) {
        throw new ProblemError(
          422,
          'group_limit_reached',
          `A player can own ${MAX_OWNED_GROUP_COUNT} groups`,
        );
      }
      const now = context.clock.now();
      const id = await queries.insertGroup(transaction, {ownerId: userId, name, createdAt: now});
      await queries.insertMembers(transaction, id, [userId], now);
      await insertFriendsAsMembers(
        transaction,
        await getGroup(transaction, userId, id),
        memberIds,
        now,
      );
      return id;
    },
  );
  return getGroup(context.database, userId, groupId);
}

export function renameGroup(
  context: Context,
  userId: string,
  groupId: string,
  name: string,
): Promise<void> {
  return changeGroup(context, userId, groupId, transaction =>
    queries.updateGroup(transaction, groupId, {name}),
  );
}

export function addMembers(
  context: Context,
  userId: string,
  groupId: string,
  memberIds: string[],
): Promise<void> {
  return changeGroup(context, userId, groupId, (transaction, group) =>
    insertFriendsAsMembers(transaction, group, memberIds, context.clock.now()),
  );
}

export function deleteGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return changeGroup(context, userId, groupId, transaction =>
    queries.deleteGroup(transaction, groupId),
  );
}

/** An owner's group passes to the member who joined first. A group without members is deleted. */
async function removeFromGroup(
  transaction: Transaction,
  group: Group,
  memberId: string,
): Promise<void> {
  await queries.deleteMember(transaction, group.id, memberId);
  if (group.ownerId === memberId) {
    const successorId = getMemberIds(group).find(id => id !== memberId);
    if (successorId) {
      await queries.updateGroup(transaction, group.id, {ownerId: successorId});
    } else {
      await queries.deleteGroup(transaction, group.id);
    }
  }
  await publishChange(transaction, 'contacts_changed', getMemberIds(group));
}

/** The owner removes any member; a member removes only themselves. */
export function removeMember(
  {database}: Context,
  userId: string,
  groupId: string,
  memberId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const group = await lockGroup(transaction, userId, groupId);
    if (memberId !== userId) {
      assertIsOwner(group, userId);
    }
    await removeFromGroup(transaction, group, memberId);
  });
}

export async function removeUserFromGroups(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const {id} of await queries.listGroups(transaction, userId)) {
    await queries.lockGroupRow(transaction, id);
  }
  for (const group of await queries.listGroups(transaction, userId)) {
    await removeFromGroup(transaction, group, userId);
  }
}
