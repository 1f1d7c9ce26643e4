import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import type {Context} from '../../context.ts';
import type {Database} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {publishChange} from '../../realtime/changeEvents.ts';
import * as queries from './queries.ts';
import type {Buzz, Reply} from './schemas.ts';

const MINUTES_OPEN_AFTER_PROPOSED_TIME = 30;
const HOURS_OPEN_WITHOUT_PROPOSED_TIME = 12;

function serializeBuzz({proposedAt, createdAt, ...row}: queries.BuzzRow): Buzz {
  const expiresAt = proposedAt
    ? addMinutes(proposedAt, MINUTES_OPEN_AFTER_PROPOSED_TIME)
    : addHours(createdAt, HOURS_OPEN_WITHOUT_PROPOSED_TIME);
  return {
    ...row,
    type: 'buzz',
    proposedAt: proposedAt && new Date(proposedAt).toISOString(),
    createdAt: new Date(createdAt).toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

export function isExpired(buzz: Buzz, now: Date): boolean {
  return new Date(buzz.expiresAt) <= now;
}

export async function listBuzzes(
  database: Database,
  userId: string,
  buzzIds: string[],
): Promise<Buzz[]> {
  return (await queries.listBuzzRows(database, userId, buzzIds)).map(serializeBuzz);
}

export async function getBuzz(database: Database, userId: string, buzzId: string): Promise<Buzz> {
  const [buzz] = await listBuzzes(database, userId, [buzzId]);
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
