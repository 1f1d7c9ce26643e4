import {and, eq, inArray, isNull, lt, type SQL, sql} from 'drizzle-orm';
import {
  acquireAdvisoryLock,
  createPlaceholders,
  definePreparedQuery,
  type Executor,
  getFirstRow,
  type Transaction,
} from '../../db/database.ts';
import {users} from '../users/tables.ts';
import {selectActiveGameId} from './queries.ts';
import type {Team} from './schemas.ts';
import {gameCommands, gamePlayers, type GameRow, games} from './tables.ts';

// Lock order, which prevents deadlocks: users by id, the court, games by id, then any other row.

const {placeholder} = sql;
export const nextRevision = sql`${games.revision} + 1`;

const getUsersLockQuery = definePreparedQuery(executor =>
  executor
    .select({id: users.id})
    .from(users)
    .where(
      sql`${users.id} = ANY(
        ARRAY(SELECT user_id FROM game_players WHERE game_id = ${placeholder('gameId')}) || ${placeholder('userId')}::uuid)`,
    )
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_game_users'),
);

/** Locks `userId` and the players of `gameId`, whose ratings a winning end changes. */
export async function lockUsers(
  transaction: Transaction,
  gameId: string,
  userId: string,
): Promise<void> {
  await getUsersLockQuery(transaction).execute({gameId, userId});
}

/** Serializes the joins of one court, which has no lobby row to lock before the first. */
export function lockCourt(transaction: Transaction, courtId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `lobby:${courtId}`);
}

function lockGames(executor: Executor, condition: SQL) {
  return executor.select().from(games).where(condition).orderBy(games.id).for('no key update');
}

const getGameLockQuery = definePreparedQuery(executor =>
  lockGames(executor, eq(games.id, placeholder('gameId'))).prepare('lock_game'),
);

export async function lockGame(transaction: Transaction, gameId: string): Promise<void> {
  await getGameLockQuery(transaction).execute({gameId});
}

export async function lockActiveGame(transaction: Transaction, userId: string): Promise<void> {
  await lockGames(transaction, eq(games.id, selectActiveGameId(transaction, userId)));
}

/** Locks the player's active game together with the court's lobby, and returns that lobby. */
export async function lockGamesForJoin(
  transaction: Transaction,
  userId: string,
  courtId: string,
): Promise<GameRow | undefined> {
  const lobbyId = sql`(SELECT id FROM games WHERE court_id = ${courtId} AND is_open_lobby)`;
  const rows = await lockGames(
    transaction,
    sql`${games.id} IN (${selectActiveGameId(transaction, userId)}, ${lobbyId})`,
  );
  return rows.find(row => row.isOpenLobby && row.courtId === courtId);
}

const getCommandQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(gameCommands)
    .where(
      and(
        eq(gameCommands.gameId, placeholder('gameId')),
        eq(gameCommands.clientId, placeholder('clientId')),
      ),
    )
    .prepare('find_game_command'),
);

export async function findCommand(executor: Executor, gameId: string, clientId: string) {
  const [command] = await getCommandQuery(executor).execute({gameId, clientId});
  return command;
}

export async function findUserCommand(executor: Executor, userId: string, clientId: string) {
  const [command] = await executor
    .select()
    .from(gameCommands)
    .where(and(eq(gameCommands.userId, userId), eq(gameCommands.clientId, clientId)));
  return command;
}

const getInsertCommandQuery = definePreparedQuery(executor =>
  executor
    .insert(gameCommands)
    .values(createPlaceholders('gameId', 'clientId', 'userId'))
    .onConflictDoNothing()
    .prepare('insert_game_command'),
);

export async function insertCommand(
  executor: Executor,
  command: typeof gameCommands.$inferSelect,
): Promise<void> {
  await getInsertCommandQuery(executor).execute(command);
}

export async function insertGame(
  executor: Executor,
  game: typeof games.$inferInsert,
): Promise<GameRow> {
  return getFirstRow(await executor.insert(games).values(game).returning());
}

export async function hasChosenFormat(executor: Executor, gameId: string): Promise<boolean> {
  return (
    (await executor.$count(games, and(eq(games.id, gameId), eq(games.isFormatChosen, true)))) > 0
  );
}

/** Also increments the revision. */
export async function updateGame(
  executor: Executor,
  gameId: string,
  values: Partial<GameRow>,
): Promise<void> {
  await executor
    .update(games)
    .set({...values, revision: nextRevision})
    .where(eq(games.id, gameId));
}

/** Skips locked rows, so that it never waits for a command. */
export async function deleteLobbiesCreatedBefore(executor: Executor, time: Date): Promise<void> {
  const lobbyIds = executor
    .select({id: games.id})
    .from(games)
    .where(and(eq(games.status, 'lobby'), lt(games.createdAt, time)))
    .for('update', {skipLocked: true});
  await executor.delete(games).where(inArray(games.id, lobbyIds));
}

export async function insertPlayer(
  executor: Executor,
  player: typeof gamePlayers.$inferInsert,
): Promise<void> {
  await executor.insert(gamePlayers).values(player);
}

export async function updatePlayerTeam(
  executor: Executor,
  playerId: string,
  team: Team | null,
): Promise<void> {
  await executor.update(gamePlayers).set({team}).where(eq(gamePlayers.id, playerId));
}

export async function deletePlayer(
  executor: Executor,
  gameId: string,
  userId: string,
): Promise<void> {
  await executor
    .delete(gamePlayers)
    .where(and(eq(gamePlayers.gameId, gameId), eq(gamePlayers.userId, userId)));
}

export async function deletePlayersWithoutTeam(executor: Executor, gameId: string): Promise<void> {
  await executor
    .delete(gamePlayers)
    .where(and(eq(gamePlayers.gameId, gameId), isNull(gamePlayers.team)));
}
