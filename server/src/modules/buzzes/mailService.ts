import {timingSafeEqual} from 'node:crypto';
import type {Config} from '../../config.ts';
import type {Context} from '../../context.ts';
import type {Job} from '../../jobs/jobQueue.ts';
import {calculateKeyedHash} from '../auth/hashing.ts';
import {listBlockRelationIds} from '../friends/service.ts';
import type {User} from '../users/schemas.ts';
import {findUser} from '../users/service.ts';
import {createBuzzMail} from './buzzMail.ts';
import {isExpired, listBuzzes, markBuzzDelivered} from './buzzService.ts';
import {listMailRecipients} from './queries.ts';

function calculateSignature(config: Config, userId: string): string {
  return calculateKeyedHash(config, 'unsubscribe', userId);
}

export function createUnsubscribeUrl(config: Config, userId: string): string {
  return `${config.publicUrl}/unsubscribe/${userId}/${calculateSignature(config, userId)}`;
}

/** Returns undefined for a wrong `signature` and for a deleted account. */
export async function findUserByUnsubscribeLink(
  {config, database}: Context,
  {userId, signature}: {userId: string; signature: string},
): Promise<User | undefined> {
  const expected = Buffer.from(calculateSignature(config, userId));
  const received = Buffer.from(signature);
  const isValid = received.length === expected.length && timingSafeEqual(received, expected);
  return isValid ? findUser(database, userId) : undefined;
}

async function sendBuzzMail(
  context: Context,
  buzzId: string,
  {id: userId, email, language}: Pick<User, 'id' | 'email' | 'language'>,
): Promise<void> {
  const {config, clock, database, mailer} = context;
  const [buzz] = await listBuzzes(database, userId, [buzzId]);
  const blockedIds = await listBlockRelationIds(database, userId);
  if (!buzz || isExpired(buzz, clock.now()) || blockedIds.includes(buzz.sender.id)) {
    return;
  }
  await mailer.send({
    to: email,
    ...createBuzzMail(buzz, language, {
      buzzUrl: `${config.publicUrl}/open/buzzes/${buzzId}`,
      unsubscribeUrl: createUnsubscribeUrl(config, userId),
    }),
  });
  await markBuzzDelivered(context, userId, buzzId);
}

/** A failed address does not hold up the others, and a retry skips those that succeeded. */
export const buzzMailJob: Job<{buzzId: string}> = {
  name: 'send-buzz-mail',
  async run(context, {buzzId}) {
    const errors: unknown[] = [];
    for (const recipient of await listMailRecipients(context.database, buzzId)) {
      await sendBuzzMail(context, buzzId, recipient).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw new Error(`${errors.length} mails failed for Buzz ${buzzId}`, {cause: errors[0]});
    }
  },
};
