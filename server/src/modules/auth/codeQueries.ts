import {and, desc, eq, gt, lt, sql} from 'drizzle-orm';
import {type Executor, getFirstRow, type Transaction} from '../../db/database.ts';
import {signInCodes} from './tables.ts';

export async function lockRateLimitKey(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Returns the times of the requests after `since`, newest first. */
export async function listRequestTimes(
  executor: Executor,
  column: 'emailHash' | 'ipHash',
  value: string,
  since: Date,
): Promise<Date[]> {
  const rows = await executor
    .select({createdAt: signInCodes.createdAt})
    .from(signInCodes)
    .where(and(eq(signInCodes[column], value), gt(signInCodes.createdAt, since)))
    .orderBy(desc(signInCodes.createdAt));
  return rows.map(row => row.createdAt);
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
