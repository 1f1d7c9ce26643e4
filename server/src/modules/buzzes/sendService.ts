import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {subMinutes} from 'date-fns/subMinutes';
import {inLocalTime} from '../../clock.ts';
import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {createRateLimitError, ProblemError} from '../../http/problem.ts';
import {publishChange} from '../../realtime/changeEvents.ts';
import {listBlockRelationIds, listFriendIds} from '../friends/service.ts';
import {getMemberIds, listGroups, lockGroup} from '../groups/service.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {getActiveLocation} from '../locations/service.ts';
import {retainExistingUserIds} from '../users/service.ts';
import {getBuzz} from './buzzService.ts';
import {buzzFallbackJob} from './mailService.ts';
import * as queries from './queries.ts';
import {
  type Buzz,
  MAX_DAILY_BUZZ_COUNT,
  MAX_DAYS_AHEAD,
  MAX_RECIPIENT_COUNT,
  type NewBuzz,
} from './schemas.ts';

const MAIL_DELAY_SECONDS = 60;
/** Allows for the time spent in the form, and for a phone's clock error. */
const PROPOSED_TIME_TOLERANCE_MINUTES = 10;

const getDayStart = (time: Date) => startOfDay(time, {in: inLocalTime});

export async function countRemainingBuzzes(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<number> {
  const sentCount = await queries.countBuzzesSince(executor, userId, new Date(getDayStart(now)));
  return Math.max(0, MAX_DAILY_BUZZ_COUNT - sentCount);
}

async function enforceDailyLimit(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  if ((await countRemainingBuzzes(transaction, userId, now)) === 0) {
    throw createRateLimitError(
      'buzz_limit_reached',
      `A player can send ${MAX_DAILY_BUZZ_COUNT} Buzzes per day`,
      now,
      new Date(addDays(getDayStart(now), 1)),
    );
  }
}

function assertProposedTime(proposedAt: Date, now: Date): void {
  if (proposedAt < subMinutes(now, PROPOSED_TIME_TOLERANCE_MINUTES)) {
    throw new ProblemError(422, 'buzz_time_past', 'proposedAt must not be in the past');
  }
  if (proposedAt >= addDays(getDayStart(now), MAX_DAYS_AHEAD + 1)) {
    throw new ProblemError(
      422,
      'buzz_time_too_distant',
      `proposedAt must be within ${MAX_DAYS_AHEAD} days`,
    );
  }
}

/** Drops duplicates, the sender and blocked pairs without an error, so that a block is not revealed. */
async function resolveRecipientIds(
  transaction: Transaction,
  senderId: string,
  requestedIds: string[],
): Promise<string[]> {
  const excludedIds = [senderId, ...(await listBlockRelationIds(transaction, senderId))];
  const candidateIds = [...new Set(requestedIds)].filter(id => !excludedIds.includes(id));
  if (candidateIds.length > MAX_RECIPIENT_COUNT) {
    throw new ProblemError(
      422,
      'too_many_recipients',
      `A Buzz can have ${MAX_RECIPIENT_COUNT} recipients, received ${candidateIds.length}`,
    );
  }
  const recipientIds = await retainExistingUserIds(transaction, candidateIds);
  if (recipientIds.length === 0) {
    throw new ProblemError(
      422,
      'no_recipients',
      'recipientIds and groupId name no reachable player',
    );
  }
  const contactIds = new Set([
    ...(await listFriendIds(transaction, senderId)),
    ...(await listGroups(transaction, senderId)).flatMap(getMemberIds),
  ]);
  if (!recipientIds.every(id => contactIds.has(id))) {
    throw new ProblemError(
      422,
      'recipient_not_allowed',
      "recipientIds must contain only friends and members of the sender's groups",
    );
  }
  return recipientIds;
}

async function storeBuzz(
  {clock, jobQueue}: Context,
  transaction: Transaction,
  senderId: string,
  {recipientIds: requestedIds = [], groupId, locationId, message = '', ...input}: NewBuzz,
): Promise<string> {
  const now = clock.now();
  const proposedAt = input.proposedAt ? new Date(input.proposedAt) : undefined;
  await enforceDailyLimit(transaction, senderId, now);
  if (proposedAt) {
    assertProposedTime(proposedAt, now);
  }
  if (locationId) {
    await getActiveLocation(transaction, locationId);
  }
  const memberIds = groupId ? getMemberIds(await lockGroup(transaction, senderId, groupId)) : [];
  const recipientIds = await resolveRecipientIds(transaction, senderId, [
    ...requestedIds,
    ...memberIds,
  ]);
  const isGroupOnly = recipientIds.every(id => memberIds.includes(id));
  const buzzId = await queries.insertBuzz(
    transaction,
    {
      senderId,
      groupId: isGroupOnly ? groupId : null,
      locationId,
      proposedAt,
      message,
      createdAt: now,
    },
    recipientIds,
  );
  await jobQueue.enqueue(transaction, buzzFallbackJob, {buzzId}, MAIL_DELAY_SECONDS);
  await publishChange(transaction, 'inbox_changed', [senderId, ...recipientIds]);
  return buzzId;
}

async function pushBuzz({database, pushGateway, logger}: Context, buzz: Buzz): Promise<void> {
  const {id: buzzId, sender, message, location, proposedAt, recipients} = buzz;
  try {
    const userIds = await queries.listPushEnabledIds(
      database,
      recipients.map(recipient => recipient.id),
    );
    await pushGateway.send(userIds, {
      buzzId,
      senderName: sender.displayName,
      message,
      location,
      proposedAt,
    });
  } catch (error) {
    logger.warn({error, buzzId}, 'Push failed');
  }
}

/** Commits the Buzz and its fallback mail job before the push. A repeated `idempotencyKey` pushes nothing. */
export async function sendBuzz(
  context: Context,
  userId: string,
  input: NewBuzz,
  idempotencyKey: string | undefined,
): Promise<Buzz> {
  let isNew = false;
  const buzzId = await createIdempotently(
    context,
    {userId, idempotencyKey, resourceType: 'buzz'},
    transaction => {
      isNew = true;
      return storeBuzz(context, transaction, userId, input);
    },
  );
  const buzz = await getBuzz(context.database, userId, buzzId);
  if (isNew) {
    await pushBuzz(context, buzz);
  }
  return buzz;
}
