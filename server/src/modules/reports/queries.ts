import {type Executor, getFirstRow} from '../../db/database.ts';
import {findRetryTime, type RateLimit} from '../../db/rateLimit.ts';
import {reports} from './tables.ts';

export function findNextReportTime(
  executor: Executor,
  userId: string,
  limit: RateLimit,
  now: Date,
) {
  return findRetryTime(
    executor,
    {table: reports, column: reports.userId, value: userId},
    limit,
    now,
  );
}

export async function insertReport(
  executor: Executor,
  values: typeof reports.$inferInsert,
): Promise<string> {
  return getFirstRow(await executor.insert(reports).values(values).returning({id: reports.id})).id;
}
