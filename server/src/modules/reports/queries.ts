import {and, desc, eq, gt} from 'drizzle-orm';
import {type Executor, getFirstRow} from '../../db/database.ts';
import {reports} from './tables.ts';

/** Newest first. */
export function listReportsSince(executor: Executor, userId: string, since: Date) {
  return executor
    .select({createdAt: reports.createdAt})
    .from(reports)
    .where(and(eq(reports.userId, userId), gt(reports.createdAt, since)))
    .orderBy(desc(reports.createdAt));
}

export async function insertReport(
  executor: Executor,
  values: typeof reports.$inferInsert,
): Promise<string> {
  return getFirstRow(await executor.insert(reports).values(values).returning({id: reports.id})).id;
}
