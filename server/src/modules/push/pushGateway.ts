import type {Context} from '../../context.ts';
import type {Database} from '../../db/database.ts';
import {publishEvent, type Topic} from '../../realtime/eventBus.ts';
import {savePushToken} from './queries.ts';
import type {PushPayload} from './schemas.ts';
import type {PushToken} from './tables.ts';

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  /** Best effort: the Buzz is already stored, and the caller logs a rejection. */
  send(userIds: string[], payload: PushPayload): Promise<void>;
}

/** With 50 ids and the longest texts, an event takes under half of the 8,000 bytes that NOTIFY accepts. */
const pushTopic: Topic<{userIds: string[]; payload: PushPayload}> = {name: 'push'};

/** Delivers to the players' open sockets, on any instance. A socket is addressed by its session, not by a token. */
export function createSocketPushGateway(database: Database): PushGateway {
  return {
    register: token => savePushToken(database, token),
    send: (userIds, payload) => publishEvent(database, pushTopic, {userIds, payload}),
  };
}

export function subscribeToPushEvents({eventBus, sockets}: Context): void {
  eventBus.subscribe(pushTopic, ({userIds, payload}) =>
    sockets.sendToUsers(userIds, {type: 'push', payload}),
  );
}
