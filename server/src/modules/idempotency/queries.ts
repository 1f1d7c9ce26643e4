import {and, eq, lt, sql} from 'drizzle-orm';
import {createPlaceholders, definePreparedQuery, type Executor} from '../../db/database.ts';
import {idempotencyKeys} from './tables.ts';

const getKeyQuery = definePreparedQuery(executor =>
  executor
    .select({resourceType: idempotencyKeys.resourceType, resourceId: idempotencyKeys.resourceId})
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, sql.placeholder('userId')),
        eq(idempotencyKeys.key, sql.placeholder('key')),
      ),
    )
    .prepare('find_idempotency_key'),
);

export async function findIdempotencyKey(executor: Executor, userId: string, key: string) {
  const [row] = await getKeyQuery(executor).execute({userId, key});
  return row;
}

const getInsertQuery = definePreparedQuery(executor =>
  executor
    .insert(idempotencyKeys)
    .values(createPlaceholders('userId', 'key', 'resourceType', 'resourceId', 'createdAt'))
    .prepare('insert_idempotency_key'),
);

export async function insertIdempotencyKey(
  executor: Executor,
  row: typeof idempotencyKeys.$inferInsert,
): Promise<void> {
  await getInsertQuery(executor).execute(row);
}

export async function deleteIdempotencyKeysBefore(executor: Executor, time: Date): Promise<void> {
  await executor.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, time));
}
