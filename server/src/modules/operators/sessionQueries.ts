import {and, eq, gt, lte} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {operatorSessions} from './tables.ts';

export async function insertSession(
  executor: Executor,
  session: typeof operatorSessions.$inferInsert,
): Promise<void> {
  await executor.insert(operatorSessions).values(session);
}

export async function findSessionEmail(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<string | undefined> {
  const [session] = await executor
    .select({email: operatorSessions.email})
    .from(operatorSessions)
    .where(and(eq(operatorSessions.tokenHash, tokenHash), gt(operatorSessions.expiresAt, now)));
  return session?.email;
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(operatorSessions).where(eq(operatorSessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(executor: Executor, now: Date): Promise<void> {
  await executor.delete(operatorSessions).where(lte(operatorSessions.expiresAt, now));
}
