import {z} from 'zod';
import type {Context} from '../context.ts';
import type {Executor} from '../db/database.ts';
import {publishEvent, type Topic} from './eventBus.ts';

/** 100 ids take about 4,000 of the 8,000 bytes that NOTIFY accepts. */
const MAX_USER_IDS_PER_EVENT = 100;

export const changeMessageSchema = z
  .object({type: z.enum(['inbox_changed', 'contacts_changed'])})
  .meta({description: 'Reload the inbox, or the friends and groups.'});

type ChangeType = z.infer<typeof changeMessageSchema>['type'];

const changeTopic: Topic<{type: ChangeType; userIds: string[]}> = {name: 'social_change'};

/** Sends `{type}` to the sockets of `userIds` on every instance, after the commit. */
export async function publishChange(
  executor: Executor,
  type: ChangeType,
  userIds: string[],
): Promise<void> {
  for (let index = 0; index < userIds.length; index += MAX_USER_IDS_PER_EVENT) {
    await publishEvent(executor, changeTopic, {
      type,
      userIds: userIds.slice(index, index + MAX_USER_IDS_PER_EVENT),
    });
  }
}

export function subscribeToChanges({eventBus, sockets}: Context): void {
  eventBus.subscribe(changeTopic, ({type, userIds}) => sockets.sendToUsers(userIds, {type}));
}
