import type {Transaction} from '../../db/database.ts';
import {getCourtWithLocation} from '../locations/service.ts';
import * as queries from './commandQueries.ts';
import {type CommandScope, createRefusal, hasPlayer, loadGame} from './commandService.ts';
import {areTeamsComplete, isLobbyExpired, selectFormat} from './lobbyRules.ts';
import type {Game, GamePlayer, RemovePlayerCommand, Team, UpdateLobbyCommand} from './schemas.ts';

function assertNotStarted(game: Game): void {
  if (game.status !== 'lobby') {
    const reason = game.status === 'live' ? 'already_in_game' : 'lobby_expired';
    throw createRefusal(reason, `Expected status lobby, received ${game.status}`, game);
  }
}

function assertOpenLobby({game, now}: CommandScope): void {
  assertNotStarted(game);
  if (isLobbyExpired(game, now)) {
    throw createRefusal('lobby_expired', `The lobby expired at ${game.lobbyExpiresAt}`, game);
  }
}

function assertCreator({game, userId}: CommandScope): void {
  if (game.createdBy !== userId) {
    throw createRefusal('not_creator', 'The sender is not the creator of the lobby', game);
  }
}

async function assignTeams(
  transaction: Transaction,
  players: GamePlayer[],
  selectTeam: (player: GamePlayer, index: number) => Team | null,
): Promise<void> {
  for (const [index, player] of players.entries()) {
    const team = selectTeam(player, index);
    if (team !== player.team) {
      await queries.updatePlayerTeam(transaction, player.id, team);
    }
  }
}

/** Updates what follows from the list of players: the creator and, until one is chosen, the format and teams. */
export async function applyPlayerChange(transaction: Transaction, gameId: string): Promise<void> {
  const {players, format} = await loadGame(transaction, gameId);
  const isFormatChosen = await queries.hasChosenFormat(transaction, gameId);
  if (!isFormatChosen) {
    await assignTeams(transaction, players, (_player, index) => (index % 2 === 0 ? 'A' : 'B'));
  }
  await queries.updateGame(transaction, gameId, {
    createdBy: players[0]?.userId ?? null,
    format: isFormatChosen ? format : selectFormat(players.length),
    ...(players.length === 0 && {isOpenLobby: false}),
  });
}

export async function removeFromLobby(
  transaction: Transaction,
  lobby: Game,
  userId: string,
): Promise<void> {
  await queries.deletePlayer(transaction, lobby.id, userId);
  await applyPlayerChange(transaction, lobby.id);
}

/** Ignores a user id in `teams` that is not in the lobby, since that player may just have left. */
export async function updateLobby(
  scope: CommandScope,
  {format, teams}: UpdateLobbyCommand,
): Promise<void> {
  const {transaction, game} = scope;
  assertOpenLobby(scope);
  assertCreator(scope);
  await assignTeams(
    transaction,
    game.players,
    ({userId}) => (['A', 'B'] as const).find(team => teams[team].some(id => id === userId)) ?? null,
  );
  await queries.updateGame(transaction, game.id, {format, isFormatChosen: true});
}

export async function removePlayer(
  scope: CommandScope,
  command: RemovePlayerCommand,
): Promise<void> {
  const {transaction, game, userId} = scope;
  assertNotStarted(game);
  if (command.userId !== userId) {
    assertCreator(scope);
  }
  if (hasPlayer(game, command.userId)) {
    await removeFromLobby(transaction, game, command.userId);
  }
}

export async function startGame(scope: CommandScope): Promise<void> {
  const {transaction, game, now} = scope;
  assertCreator(scope);
  if (game.status === 'live') {
    return;
  }
  assertOpenLobby(scope);
  if (!areTeamsComplete(game)) {
    throw createRefusal(
      'teams_incomplete',
      `The team sizes do not match format ${game.format}`,
      game,
    );
  }
  // Refuses when the location was hidden or the court archived after the lobby opened.
  await getCourtWithLocation(transaction, game.courtId);
  await queries.deletePlayersWithoutTeam(transaction, game.id);
  await queries.updateGame(transaction, game.id, {
    status: 'live',
    isOpenLobby: false,
    startedAt: now,
  });
}
