import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {publishChange} from '../../realtime/changeEvents.ts';
import * as playerQueries from './playerQueries.ts';
import * as queries from './queries.ts';
import type {Player} from './schemas.ts';

export {listBlockedPlayers, listRelatedPlayers, listSuggestedPlayers} from './playerQueries.ts';
export {listBlockRelationIds, listFriendIds} from './queries.ts';

const MAX_FRIEND_COUNT = 500;

function createNotFoundError(playerId: string): ProblemError {
  return new ProblemError(404, 'not_found', `No player has id ${playerId}`);
}

/** Names that start with `query` come first, then surnames that do, then names that contain it. */
export async function searchPlayers(
  {database}: Context,
  userId: string,
  query: string,
): Promise<Player[]> {
  const players = await playerQueries.listPlayersByPrefix(database, userId, query);
  const remainingCount = playerQueries.MAX_SEARCH_RESULT_COUNT - players.length;
  return remainingCount === 0
    ? players
    : [
        ...players,
        ...(await playerQueries.listPlayersBySubstring(database, userId, query, remainingCount)),
      ];
}

export async function getPlayer(
  executor: Executor,
  userId: string,
  playerId: string,
): Promise<Player> {
  const player = await playerQueries.findPlayer(executor, userId, playerId);
  if (!player) {
    throw createNotFoundError(playerId);
  }
  return player;
}

/** Runs `change` with both players locked, and notifies both after the commit. */
function changeRelation(
  {database}: Context,
  userId: string,
  playerId: string,
  change: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  if (playerId === userId) {
    throw new ProblemError(422, 'own_account', "id must not be the signed-in player's id");
  }
  return database.transaction(async transaction => {
    if ((await queries.lockUsers(transaction, [userId, playerId])) < 2) {
      throw createNotFoundError(playerId);
    }
    await change(transaction);
    await publishChange(transaction, 'contacts_changed', [userId, playerId]);
  });
}

/** Sends a request, or accepts the other player's. Repeating it changes nothing. */
export async function addFriend(
  context: Context,
  userId: string,
  playerId: string,
): Promise<Player> {
  await changeRelation(context, userId, playerId, async transaction => {
    const {relation} = await getPlayer(transaction, userId, playerId);
    if (relation === 'blocked') {
      throw new ProblemError(422, 'player_blocked', `Player ${playerId} is blocked`);
    }
    if (relation === 'friend' || relation === 'request_sent') {
      return;
    }
    if ((await queries.countFriendsAndSentRequests(transaction, userId)) >= MAX_FRIEND_COUNT) {
      throw new ProblemError(
        422,
        'friend_limit_reached',
        `A player can have ${MAX_FRIEND_COUNT} friends and sent requests`,
      );
    }
    const request = await queries.findFriendship(transaction, userId, playerId);
    if (request) {
      await queries.updateFriendshipStatus(transaction, request.id, 'accepted');
    } else {
      await queries.insertFriendship(transaction, {
        requesterId: userId,
        addresseeId: playerId,
        status: 'pending',
        createdAt: context.clock.now(),
      });
    }
  });
  return getPlayer(context.database, userId, playerId);
}

/** Ends a friendship, withdraws the player's own request, or declines a received one. */
export function removeFriend(context: Context, userId: string, playerId: string): Promise<void> {
  return changeRelation(context, userId, playerId, async transaction => {
    const friendship = await queries.findFriendship(transaction, userId, playerId);
    if (friendship?.addresseeId === userId && friendship.status !== 'accepted') {
      await queries.updateFriendshipStatus(transaction, friendship.id, 'declined');
    } else {
      await queries.deleteFriendship(transaction, userId, playerId);
    }
  });
}

export function blockPlayer(context: Context, userId: string, playerId: string): Promise<void> {
  return changeRelation(context, userId, playerId, async transaction => {
    await queries.deleteFriendship(transaction, userId, playerId);
    await queries.insertBlock(transaction, {
      blockerId: userId,
      blockedId: playerId,
      createdAt: context.clock.now(),
    });
  });
}

export function unblockPlayer(context: Context, userId: string, playerId: string): Promise<void> {
  return changeRelation(context, userId, playerId, transaction =>
    queries.deleteBlock(transaction, userId, playerId),
  );
}
