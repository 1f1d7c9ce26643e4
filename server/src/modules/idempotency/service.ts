import {subDays} from 'date-fns/subDays';
import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {lockUser} from '../users/service.ts';
import {deleteIdempotencyKeysBefore, findIdempotencyKey, insertIdempotencyKey} from './queries.ts';

const RETENTION_DAYS = 7;

interface CreateRequest {
  userId: string;
  idempotencyKey: string | undefined;
  resourceType: string;
}

/**
 * Runs `create` in a transaction that holds the player's row lock, and returns the new resource's id.
 * A repeated `idempotencyKey` returns the first id without running `create`.
 */
export function createIdempotently(
  {database, clock}: Context,
  {userId, idempotencyKey: key, resourceType}: CreateRequest,
  create: (transaction: Transaction) => Promise<string>,
): Promise<string> {
  return database.transaction(async transaction => {
    if (key === undefined) {
      await lockUser(transaction, userId);
      return create(transaction);
    }
    const [, previousRequest] = await Promise.all([
      lockUser(transaction, userId),
      findIdempotencyKey(transaction, userId, key),
    ]);
    if (previousRequest) {
      if (previousRequest.resourceType !== resourceType) {
        throw new ProblemError(
          422,
          'idempotency_key_reused',
          `The Idempotency-Key already created a ${previousRequest.resourceType}`,
        );
      }
      return previousRequest.resourceId;
    }
    const resourceId = await create(transaction);
    await insertIdempotencyKey(transaction, {
      userId,
      key,
      resourceType,
      resourceId,
      createdAt: clock.now(),
    });
    return resourceId;
  });
}

export function deleteExpiredIdempotencyKeys({database, clock}: Context): Promise<void> {
  return deleteIdempotencyKeysBefore(database, subDays(clock.now(), RETENTION_DAYS));
}
