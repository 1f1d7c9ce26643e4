import {nanoid} from 'nanoid';
import {ApiError} from 'data/api';
import {ACKNOWLEDGEMENT_TIMEOUT_MS, parseGameEvent} from './liveGame/gameMessages';
import type {Game} from './liveGame/score';
import type {SocketClient, SocketCommand} from './socketClient';

type LobbyCommandType = 'join_lobby' | 'update_lobby' | 'remove_player' | 'start';

export type LobbyCommand = {
  [Type in LobbyCommandType]: Omit<Extract<SocketCommand, {type: Type}>, 'clientId'>;
}[LobbyCommandType];

/** Sends `command` once, without queueing. A refusal or a missing reply rejects with `ApiError`. */
export function sendLobbyCommand(socket: SocketClient, command: LobbyCommand): Promise<Game> {
  const clientId = nanoid();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => settle(undefined), ACKNOWLEDGEMENT_TIMEOUT_MS);
    const unsubscribe = socket.subscribe(event => {
      const reply = event.type === 'message' ? parseGameEvent(event.message) : undefined;
      if (event.type === 'closed' || reply?.clientId === clientId) {
        settle(reply?.game, reply?.refusalReason);
      }
    });

    function settle(game: Game | undefined, refusalReason?: string) {
      clearTimeout(timer);
      unsubscribe();
      if (refusalReason) {
        reject(new ApiError(422, refusalReason));
      } else if (game) {
        resolve(game);
      } else {
        reject(new ApiError(0, 'network_error'));
      }
    }

    if (!socket.send({...command, clientId})) {
      settle(undefined);
    }
  });
}
