import {and, desc, eq, lt} from 'drizzle-orm';
import {type Executor, getFirstRow, type Transaction} from '../../db/database.ts';
import {findRetryTime, type RateLimit} from '../../db/rateLimit.ts';
import {signInCodes} from './tables.ts';

export function findNextRequestTime(
  executor: Executor,
  hashes: {emailHash: string; ipHash: string},
  limit: RateLimit & {column: keyof typeof hashes},
  now: Date,
) {
  const rows = {table: signInCodes, column: signInCodes[limit.column], value: hashes[limit.column]};
  return findRetryTime(executor, rows, limit, now);
}

export async function insertCode(
  executor: Executor,
  code: typeof signInCodes.$inferInsert,
): Promise<number> {
  return getFirstRow(
    await executor.insert(signInCodes).values(code).returning({id: signInCodes.id}),
  ).id;
}

export async function findAndLockCurrentCode(transaction: Transaction, emailHash: string) {
  const [code] = await transaction
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.isSent, true)))
    .orderBy(desc(signInCodes.id))
    .limit(1)
    .for('update');
  return code;
}

export async function updateCode(
  executor: Executor,
  codeId: number,
  update: Partial<typeof signInCodes.$inferInsert>,
): Promise<void> {
  await executor.update(signInCodes).set(update).where(eq(signInCodes.id, codeId));
}

export async function deleteCode(executor: Executor, codeId: number): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.id, codeId));
}

export async function deleteCodesBefore(executor: Executor, time: Date): Promise<void> {
  await executor.delete(signInCodes).where(lt(signInCodes.createdAt, time));
}
