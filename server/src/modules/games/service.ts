import {randomUUID} from 'node:crypto';
import {subDays} from 'date-fns/subDays';
import {subMinutes} from 'date-fns/subMinutes';
import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {createPage, parseCursor, serializePage} from '../../http/pagination.ts';
import {ProblemError} from '../../http/problem.ts';
import {lockUser} from '../users/service.ts';
import {deleteLobbiesCreatedBefore, lockActiveGame} from './commandQueries.ts';
import {hasPlayer} from './commandService.ts';
import {listUserIds, publishGameEvent} from './gameEvents.ts';
import {leaveLobby} from './joinService.ts';
import {isLobbyExpired, LOBBY_DURATION_MINUTES} from './lobbyRules.ts';
import * as queries from './queries.ts';
import type {Game, HistoryQuery, OpenLobby} from './schemas.ts';
import {abandonGame} from './scoringService.ts';

/** A closed lobby is kept this long, so that a resent command is still recognized. */
const LOBBY_RETENTION_DAYS = 1;

export async function findCurrentGame(
  {database, clock}: Context,
  userId: string,
): Promise<Game | null> {
  const game = await queries.findActiveGame(database, userId);
  return !game || (game.status === 'lobby' && isLobbyExpired(game, clock.now())) ? null : game;
}

export async function getOwnGame(
  {database}: Context,
  userId: string,
  gameId: string,
): Promise<Game> {
  const game = await queries.findGame(database, gameId);
  if (!game || !hasPlayer(game, userId)) {
    throw new ProblemError(404, 'not_found', `The player has no game with id ${gameId}`);
  }
  return game;
}

export async function listOpenLobbies(
  {database, clock}: Context,
  locationId: string,
): Promise<OpenLobby[]> {
  const createdAfter = subMinutes(clock.now(), LOBBY_DURATION_MINUTES);
  const lobbies = await queries.listOpenLobbies(database, locationId, createdAfter);
  return lobbies.map(({id, courtId, courtLabel, lobbyExpiresAt, players}) => ({
    gameId: id,
    courtId,
    courtLabel,
    lobbyExpiresAt,
    playerNames: players.flatMap(player => player.displayName ?? []),
  }));
}

export async function listPastGames(
  {database}: Context,
  userId: string,
  {locationId, cursor, limit}: HistoryQuery,
) {
  const rows = await queries.listPastGames(
    database,
    {userId, locationId, limit: limit + 1},
    parseCursor(cursor),
  );
  const {items, nextCursor} = createPage(rows, limit, row => row);
  return serializePage(
    items.map(row => row.json),
    nextCursor,
  );
}

/** The player's finished and abandoned games, newest first. */
export async function listGamesForExport(executor: Executor, userId: string): Promise<Game[]> {
  return (await queries.listAllPastGames(executor, userId)).map(row => JSON.parse(row.json));
}

/** Leaves the player's lobby or abandons their live game. Call it before deleting the user's row. */
export async function removeUserFromGames(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await lockUser(transaction, userId);
  await lockActiveGame(transaction, userId);
  const game = await queries.findActiveGame(transaction, userId);
  if (game?.status === 'lobby') {
    await leaveLobby(transaction, game, userId);
  } else if (game) {
    await abandonGame({transaction, game, userId, now: context.clock.now()});
    await publishGameEvent(transaction, {
      gameId: game.id,
      clientId: randomUUID(),
      messageTypes: ['abandon_game'],
      userIds: listUserIds(game),
    });
  }
}

export function deleteExpiredLobbies({database, clock}: Context): Promise<void> {
  return deleteLobbiesCreatedBefore(database, subDays(clock.now(), LOBBY_RETENTION_DAYS));
}
