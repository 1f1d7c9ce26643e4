import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {findCommand, insertCommand, lockGame, lockUsers} from './commandQueries.ts';
import {type GameEvent, listUserIds, publishGameEvent, sendGameMessages} from './gameEvents.ts';
import {findGame} from './queries.ts';
import type {Game, GameMessage, RefusalReason} from './schemas.ts';

type Command = Pick<GameMessage, 'type' | 'clientId'>;

/** What a command works with once the game is locked and the sender is known to play in it. */
export interface CommandScope {
  transaction: Transaction;
  game: Game;
  userId: string;
  now: Date;
}

/** `event` is absent when the command changed nothing. */
export interface CommandResult {
  game: Game;
  event?: GameEvent;
}

export function createRefusal(reason: RefusalReason, detail: string, game?: Game): ProblemError {
  return new ProblemError(422, reason, detail, {game});
}

export function hasPlayer(game: Game, userId: string): boolean {
  return game.players.some(player => player.userId === userId);
}

export async function loadGame(executor: Executor, gameId: string): Promise<Game> {
  const game = await findGame(executor, gameId);
  if (!game) {
    throw new ProblemError(404, 'not_found', `No game has id ${gameId}`);
  }
  return game;
}

/** Records an applied command. If it changed `previousGame`, everyone who was or is a player gets an event. */
export async function completeCommand(
  context: Context,
  {transaction, game: previousGame, userId}: CommandScope,
  {type, clientId}: Command,
): Promise<CommandResult> {
  const [, game] = await Promise.all([
    insertCommand(transaction, {gameId: previousGame.id, clientId, userId}),
    loadGame(transaction, previousGame.id),
  ]);
  if (game.revision === previousGame.revision) {
    return {game};
  }
  const event: GameEvent = {
    gameId: game.id,
    clientId,
    messageTypes: game.status === 'finished' ? [type, 'game_finished'] : [type],
    userIds: [...new Set([...listUserIds(previousGame), ...listUserIds(game)])],
    sourceInstanceId: context.instanceId,
  };
  await publishGameEvent(transaction, event);
  return {game, event};
}

/** Runs `applyCommand` at most once for `command.clientId`, in a transaction that holds the game's lock. */
export function runGameCommand(
  context: Context,
  userId: string,
  command: Command & {gameId: string},
  applyCommand: (scope: CommandScope) => Promise<void>,
): Promise<CommandResult> {
  const {gameId, clientId} = command;
  return context.database.transaction(async transaction => {
    const [, , previousCommand, game] = await Promise.all([
      lockUsers(transaction, gameId, userId),
      lockGame(transaction, gameId),
      findCommand(transaction, gameId, clientId),
      loadGame(transaction, gameId),
    ]);
    // A player who has left still gets the acknowledgement of their own command.
    if (!hasPlayer(game, userId) && previousCommand?.userId !== userId) {
      throw createRefusal('not_in_game', `The sender is not a player of game ${gameId}`);
    }
    if (previousCommand) {
      return {game};
    }
    const scope = {transaction, game, userId, now: context.clock.now()};
    await applyCommand(scope);
    return completeCommand(context, scope, command);
  });
}

/** Runs after the commit, and does not depend on the LISTEN connection. */
export function acknowledgeCommand(
  context: Context,
  {type, clientId}: Command,
  {game, event}: CommandResult,
  sendReply: (message: GameMessage) => void,
): void {
  if (event) {
    sendGameMessages(context, event, game);
  } else {
    sendReply({type, clientId, game});
  }
}
