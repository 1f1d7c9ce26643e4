import {randomUUID} from 'node:crypto';
import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/database.ts';
import {getCourtWithLocation} from '../locations/service.ts';
import type {CourtRow} from '../locations/tables.ts';
import {lockUser} from '../users/service.ts';
import * as queries from './commandQueries.ts';
import {
  type CommandResult,
  completeCommand,
  createRefusal,
  hasPlayer,
  loadGame,
} from './commandService.ts';
import {listUserIds, publishGameEvent} from './gameEvents.ts';
import {calculateLobbyExpiry, selectTeamForNewPlayer} from './lobbyRules.ts';
import {applyPlayerChange, removeFromLobby} from './lobbyService.ts';
import {findActiveGame} from './queries.ts';
import {type Game, type JoinLobbyCommand, MAX_LOBBY_PLAYERS} from './schemas.ts';
import type {GameRow} from './tables.ts';

async function findOrCreateLobby(
  transaction: Transaction,
  court: CourtRow,
  lobby: GameRow | undefined,
  now: Date,
): Promise<GameRow> {
  if (lobby && now < calculateLobbyExpiry(lobby.createdAt)) {
    return lobby;
  }
  if (lobby) {
    await queries.updateGame(transaction, lobby.id, {isOpenLobby: false});
  }
  return queries.insertGame(transaction, {
    courtId: court.id,
    locationId: court.locationId,
    format: '1v1',
    status: 'lobby',
    revision: 0,
    isOpenLobby: true,
    createdAt: now,
  });
}

/** Removes a player who sent no `remove_player`, and tells the others as if they had. */
export async function leaveLobby(
  transaction: Transaction,
  lobby: Game,
  userId: string,
): Promise<void> {
  await removeFromLobby(transaction, lobby, userId);
  await publishGameEvent(transaction, {
    gameId: lobby.id,
    clientId: randomUUID(),
    messageTypes: ['remove_player'],
    userIds: listUserIds(lobby).filter(id => id !== userId),
  });
}

export function joinLobby(
  context: Context,
  userId: string,
  command: JoinLobbyCommand,
): Promise<CommandResult> {
  return context.database.transaction(async transaction => {
    const {rating} = await lockUser(transaction, userId);
    const previousCommand = await queries.findUserCommand(transaction, userId, command.clientId);
    if (previousCommand) {
      return {game: await loadGame(transaction, previousCommand.gameId)};
    }
    const {court} = await getCourtWithLocation(transaction, command.courtId);
    await queries.lockCourt(transaction, court.id);
    const existingLobby = await queries.lockGamesForJoin(transaction, userId, court.id);
    const activeGame = await findActiveGame(transaction, userId);
    if (activeGame?.status === 'live') {
      throw createRefusal(
        'already_in_game',
        `The sender plays in live game ${activeGame.id}`,
        activeGame,
      );
    }

    const now = context.clock.now();
    const {id: gameId} = await findOrCreateLobby(transaction, court, existingLobby, now);
    const game = await loadGame(transaction, gameId);
    if (!hasPlayer(game, userId)) {
      if (game.players.length >= MAX_LOBBY_PLAYERS) {
        throw createRefusal('lobby_full', `The lobby has ${MAX_LOBBY_PLAYERS} players`);
      }
      if (activeGame) {
        await leaveLobby(transaction, activeGame, userId);
      }
      await queries.insertPlayer(transaction, {
        gameId,
        userId,
        locationId: court.locationId,
        team: selectTeamForNewPlayer(game),
        ratingBefore: rating,
        joinedAt: now,
        joinRevision: game.revision,
        isActive: true,
      });
      await applyPlayerChange(transaction, gameId);
    }
    return completeCommand(context, {transaction, game, userId, now}, command);
  });
}
