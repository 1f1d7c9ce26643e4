import type {SocketMessage} from '../socketClient';
import type {Game} from './score';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** An acknowledgement, a refusal, or the result of another player's command. */
export interface GameEvent {
  clientId: string | null;
  game?: Game;
  refusalReason?: string;
}

/** Undefined for a message of another feature. */
export function parseGameEvent(message: SocketMessage): GameEvent | undefined {
  if (message.type === 'refused') {
    const game = message.game as Game | undefined;
    return {clientId: message.clientId, game, refusalReason: message.reason};
  }
  return 'game' in message ? {clientId: message.clientId, game: message.game} : undefined;
}
