import {eq, lte, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import {sessions} from './tables.ts';

const getSessionQuery = definePreparedQuery(database =>
  database
    .select({id: sessions.id, userId: sessions.userId, lastUsedAt: sessions.lastUsedAt})
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function findSession(database: Database, tokenHash: string) {
  const [session] = await getSessionQuery(database).execute({tokenHash});
  return session;
}

export async function listExistingSessionIds(
  executor: Executor,
  sessionIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({id: sessions.id})
    .from(sessions)
    .where(sql`${sessions.id} = ANY(${sql.param(sessionIds)}::uuid[])`);
  return rows.map(row => row.id);
}

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await executor.insert(sessions).values(session);
}

export async function updateLastUse(
  executor: Executor,
  sessionId: string,
  lastUsedAt: Date,
): Promise<void> {
  await executor.update(sessions).set({lastUsedAt}).where(eq(sessions.id, sessionId));
}

export async function deleteSessions(
  executor: Executor,
  {userId, sessionId}: {userId: string; sessionId?: string},
): Promise<void> {
  await executor
    .delete(sessions)
    .where(sessionId ? eq(sessions.id, sessionId) : eq(sessions.userId, userId));
}

export async function deleteSessionsUnusedSince(executor: Executor, time: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.lastUsedAt, time));
}
