import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/database.ts';
import {publishEvent, type Topic} from '../../realtime/eventBus.ts';
import {findGame} from './queries.ts';
import type {Game, GameMessage} from './schemas.ts';

/** Tells the players in `userIds` that a game changed: one message for each of `messageTypes`. */
export interface GameEvent {
  gameId: string;
  clientId: string;
  messageTypes: GameMessage['type'][];
  userIds: string[];
  /** The instance that sends the messages to its own sockets without waiting for the event. */
  sourceInstanceId?: string;
}

const gameTopic: Topic<GameEvent> = {name: 'game'};

export function listUserIds(game: Game): string[] {
  return game.players.flatMap(player => player.userId ?? []);
}

export function publishGameEvent(transaction: Transaction, event: GameEvent): Promise<void> {
  return publishEvent(transaction, gameTopic, event);
}

export function sendGameMessages(
  {sockets}: Context,
  {messageTypes, clientId, userIds}: GameEvent,
  game: Game,
): void {
  for (const type of messageTypes) {
    sockets.sendToUsers(userIds, {type, clientId, game} satisfies GameMessage);
  }
}

export function subscribeToGameEvents(context: Context): void {
  context.eventBus.subscribe(gameTopic, async event => {
    const hasRecipient = event.userIds.some(userId => context.sockets.hasUser(userId));
    if (!hasRecipient || event.sourceInstanceId === context.instanceId) {
      return;
    }
    const game = await findGame(context.database, event.gameId);
    if (game) {
      sendGameMessages(context, event, game);
    }
  });
}
