import {addSeconds} from 'date-fns/addSeconds';
import {subSeconds} from 'date-fns/subSeconds';
import {and, desc, eq, gt} from 'drizzle-orm';
import type {AnyPgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Executor} from './database.ts';

/** At most `maxCount` rows in any period of `windowSeconds`. */
export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

/** The rows of `table` in which `column` equals `value`. */
interface CountedRows {
  table: PgTable & {createdAt: AnyPgColumn<{data: Date; notNull: true}>};
  column: AnyPgColumn;
  value: string;
}

/** The time from which `limit` allows another row, or undefined when it does so now. */
export async function findRetryTime(
  executor: Executor,
  {table, column, value}: CountedRows,
  {maxCount, windowSeconds}: RateLimit,
  now: Date,
): Promise<Date | undefined> {
  const [limitingRow] = await executor
    .select({createdAt: table.createdAt})
    .from(table)
    .where(and(eq(column, value), gt(table.createdAt, subSeconds(now, windowSeconds))))
    .orderBy(desc(table.createdAt))
    .offset(maxCount - 1)
    .limit(1);
  return limitingRow && addSeconds(limitingRow.createdAt, windowSeconds);
}
