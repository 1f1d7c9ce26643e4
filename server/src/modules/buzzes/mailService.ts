import type {Config} from '../../config.ts';
import type {Context} from '../../context.ts';
import type {Job} from '../../jobs/jobQueue.ts';
import {calculateKeyedHash, isEqualSecret} from '../auth/hashing.ts';
import {listBlockRelationIds} from '../friends/service.ts';
import type {User} from '../users/schemas.ts';
import {findUser} from '../users/service.ts';
import {createBuzzMail} from './buzzMail.ts';
import {isExpired, markBuzzDelivered} from './buzzService.ts';
import {findBuzz} from './detailQueries.ts';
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
  const isValid = isEqualSecret(signature, calculateSignature(config, userId));
  return isValid ? findUser(database, userId) : undefined;
}

export const buzzMailJob: Job<{buzzId: string; userId: string}> = {
  name: 'send-buzz-mail',
  async run(context, {buzzId, userId}) {
    const {config, clock, database, mailer} = context;
    const recipient = (await listMailRecipients(database, buzzId)).find(({id}) => id === userId);
    const buzz = await findBuzz(database, userId, buzzId);
    const blockedIds = await listBlockRelationIds(database, userId);
    if (
      !recipient ||
      !buzz ||
      isExpired(buzz, clock.now()) ||
      blockedIds.includes(buzz.sender.id)
    ) {
      return;
    }
    await mailer.send({
      to: recipient.email,
      ...createBuzzMail(buzz, recipient.language, {
        buzzUrl: `${config.publicUrl}/open/buzzes/${buzzId}`,
        unsubscribeUrl: createUnsubscribeUrl(config, userId),
      }),
    });
    await markBuzzDelivered(context, userId, buzzId);
  },
};

/** Queues one mail per recipient, so that a failing address is retried alone. */
export const buzzFallbackJob: Job<{buzzId: string}> = {
  name: 'queue-buzz-mails',
  run: ({database, jobQueue}, {buzzId}) =>
    database.transaction(async transaction => {
      for (const {id: userId} of await listMailRecipients(transaction, buzzId)) {
        await jobQueue.enqueue(transaction, buzzMailJob, {buzzId, userId});
      }
    }),
};
