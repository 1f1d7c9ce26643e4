import type {Context} from '../../context.ts';
import type {Database} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {publishChange} from '../../realtime/changeEvents.ts';
import {findBuzz} from './detailQueries.ts';
import * as queries from './queries.ts';
import type {Buzz, Reply} from './schemas.ts';

export function isExpired(buzz: Buzz, now: Date): boolean {
  return new Date(buzz.expiresAt) <= now;
}

export async function getBuzz(database: Database, userId: string, buzzId: string): Promise<Buzz> {
  const buzz = await findBuzz(database, userId, buzzId);
  if (!buzz) {
    throw new ProblemError(404, 'not_found', `The player has no Buzz with id ${buzzId}`);
  }
  return buzz;
}

export async function replyToBuzz(
  {database, clock}: Context,
  userId: string,
  buzzId: string,
  reply: Reply,
): Promise<Buzz> {
  const buzz = await getBuzz(database, userId, buzzId);
  if (buzz.isOwn) {
    throw new ProblemError(403, 'forbidden', 'The sender cannot reply to their own Buzz');
  }
  if (isExpired(buzz, clock.now())) {
    throw new ProblemError(422, 'buzz_expired', `The Buzz expired at ${buzz.expiresAt}`);
  }
  await database.transaction(async transaction => {
    await queries.updateRecipient(transaction, buzzId, userId, {reply, readAt: clock.now()});
    const recipientIds = await queries.listRecipientIds(transaction, buzzId);
    await publishChange(transaction, 'inbox_changed', [buzz.sender.id, ...recipientIds]);
  });
  return {...buzz, ownReply: reply, isUnread: false};
}

export async function markBuzzRead(
  {database, clock}: Context,
  userId: string,
  buzzId: string,
): Promise<void> {
  await getBuzz(database, userId, buzzId);
  await queries.updateRecipient(database, buzzId, userId, {readAt: clock.now()});
}

/** Cancels the fallback mail to `userId`. */
export function markBuzzDelivered(
  {database, clock}: Context,
  userId: string,
  buzzId: string,
): Promise<void> {
  return queries.updateRecipient(database, buzzId, userId, {deliveredAt: clock.now()});
}
