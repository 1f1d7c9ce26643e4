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

interface CreateSteps<Resource> {
  /** Returns the new resource's id. */
  create(transaction: Transaction): Promise<string>;
  read(transaction: Transaction, resourceId: string): Promise<Resource>;
}

/**
 * Runs `create` and `read` in a transaction that holds the player's row lock.
 * A repeated `idempotencyKey` reads the first resource without running `create`.
 */
export function createAndReadIdempotently<Resource>(
  {database, clock}: Context,
  {userId, idempotencyKey: key, resourceType}: CreateRequest,
  {create, read}: CreateSteps<Resource>,
): Promise<Resource> {
  return database.transaction(async transaction => {
    if (key === undefined) {
      await lockUser(transaction, userId);
      return read(transaction, await create(transaction));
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
      return read(transaction, previousRequest.resourceId);
    }
    const resourceId = await create(transaction);
    const [, resource] = await Promise.all([
      insertIdempotencyKey(transaction, {
        userId,
        key,
        resourceType,
        resourceId,
        createdAt: clock.now(),
      }),
      read(transaction, resourceId),
    ]);
    return resource;
  });
}

/** `createAndReadIdempotently` for a caller that needs only the resource's id. */
export function createIdempotently(
  context: Context,
  request: CreateRequest,
  create: (transaction: Transaction) => Promise<string>,
): Promise<string> {
  return createAndReadIdempotently(context, request, {
    create,
    read: async (_transaction, id) => id,
  });
}

export function deleteExpiredIdempotencyKeys({database, clock}: Context): Promise<void> {
  return deleteIdempotencyKeysBefore(database, subDays(clock.now(), RETENTION_DAYS));
}
