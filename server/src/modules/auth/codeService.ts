import {randomInt} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {max} from 'date-fns/max';
import {subSeconds} from 'date-fns/subSeconds';
import type {Context} from '../../context.ts';
import {acquireAdvisoryLock, type Transaction} from '../../db/database.ts';
import {createRateLimitError, ProblemError} from '../../http/problem.ts';
import type {Language} from '../../http/schemas.ts';
import {createCodeMail} from './codeMail.ts';
import * as queries from './codeQueries.ts';
import {calculateKeyedHash} from './hashing.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS = 5;
const SECONDS_PER_HOUR = 3600;
const RATE_LIMITS = [
  {column: 'emailHash', maxCount: 1, windowSeconds: 30},
  {column: 'emailHash', maxCount: 5, windowSeconds: SECONDS_PER_HOUR},
  // High, because the members of a club share one Wi-Fi address.
  {column: 'ipHash', maxCount: 200, windowSeconds: SECONDS_PER_HOUR},
] as const;

/** A code issued for one audience does not sign in to the other. */
export interface CodeRecipient {
  audience: 'player' | 'operator';
  email: string;
}

async function enforceRateLimits(
  transaction: Transaction,
  hashes: {emailHash: string; ipHash: string},
  now: Date,
) {
  await acquireAdvisoryLock(transaction, hashes.ipHash);
  await acquireAdvisoryLock(transaction, hashes.emailHash);
  let retryAt = now;
  for (const limit of RATE_LIMITS) {
    retryAt = max([
      retryAt,
      (await queries.findNextRequestTime(transaction, hashes, limit, now)) ?? now,
    ]);
  }
  if (retryAt > now) {
    throw createRateLimitError(
      'too_many_code_requests',
      'The limit of code requests is reached',
      now,
      retryAt,
    );
  }
}

export async function sendCode(
  {config, clock, database, logger, mailer}: Context,
  {audience, email, language, ipAddress}: CodeRecipient & {language: Language; ipAddress: string},
): Promise<void> {
  const now = clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hashes = {
    emailHash: calculateKeyedHash(config, audience, email),
    ipHash: calculateKeyedHash(config, ipAddress),
    codeHash: calculateKeyedHash(config, audience, email, code),
  };
  const codeId = await database.transaction(async transaction => {
    await enforceRateLimits(transaction, hashes, now);
    return queries.insertCode(transaction, {...hashes, createdAt: now});
  });
  try {
    await mailer.send({to: email, ...createCodeMail(code, language)});
  } catch (error) {
    logger.error({error}, 'Sending a sign-in code failed');
    await queries.deleteCode(database, codeId);
    throw new ProblemError(503, 'mail_unavailable', 'The SMTP server did not accept the mail');
  }
  await queries.updateCode(database, codeId, {isSent: true});
}

/** Resolves when `code` is the recipient's current code, which is then used up. */
export async function consumeCode(
  {config, clock, database}: Context,
  {audience, email}: CodeRecipient,
  code: string,
): Promise<void> {
  // The refusal is returned and thrown afterwards, so that the failed attempt is committed.
  const refusal = await database.transaction(async transaction => {
    const current = await queries.findAndLockCurrentCode(
      transaction,
      calculateKeyedHash(config, audience, email),
    );
    if (
      !current ||
      current.isUsed ||
      addMinutes(current.createdAt, CODE_LIFETIME_MINUTES) <= clock.now()
    ) {
      return new ProblemError(
        422,
        'code_expired',
        'The address has no valid code; request a new one',
      );
    }
    if (current.failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
      return new ProblemError(
        422,
        'code_attempts_exceeded',
        `The code is void after ${MAX_FAILED_ATTEMPTS} wrong attempts`,
      );
    }
    if (current.codeHash !== calculateKeyedHash(config, audience, email, code)) {
      await queries.updateCode(transaction, current.id, {
        failedAttemptCount: current.failedAttemptCount + 1,
      });
      return new ProblemError(422, 'code_invalid', 'The code does not match');
    }
    await queries.updateCode(transaction, current.id, {isUsed: true});
    return undefined;
  });
  if (refusal) {
    throw refusal;
  }
}

export function deleteExpiredCodes({database, clock}: Context): Promise<void> {
  return queries.deleteCodesBefore(database, subSeconds(clock.now(), SECONDS_PER_HOUR));
}
