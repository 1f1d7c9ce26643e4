import type {Database} from '../../db/database.ts';
import {publishEvent, type Topic} from '../../realtime/eventBus.ts';

export interface PushPayload {
  buzzId: string;
}

export interface PushGateway {
  send(userIds: string[], payload: PushPayload): Promise<void>;
}

export const pushTopic: Topic<{userIds: string[]; payload: PushPayload}> = {name: 'push'};

export function createSocketPushGateway(database: Database): PushGateway {
  return {send: (userIds, payload) => publishEvent(database, pushTopic, {userIds, payload})};
}
