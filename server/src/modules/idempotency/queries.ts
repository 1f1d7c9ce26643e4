import {and, eq, lt} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {idempotencyKeys} from './tables.ts';

export async function findIdempotencyKey(executor: Executor, userId: string, key: string) {
  const [row] = await executor
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  return row;
}

export async function insertIdempotencyKey(
  executor: Executor,
  row: typeof idempotencyKeys.$inferInsert,
): Promise<void> {
  await executor.insert(idempotencyKeys).values(row);
}

export async function deleteIdempotencyKeysBefore(executor: Executor, time: Date): Promise<void> {
  await executor.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, time));
}
