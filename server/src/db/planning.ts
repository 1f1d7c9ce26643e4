import {type SQL, sql} from 'drizzle-orm';

// PostgreSQL plans a prepared statement again for each execution while the parameter values promise
// a cheaper plan than the generic one. For a short query, that costs more than the execution.

/** A subquery hides the value of the placeholder `name` from the planner. */
export function createOpaqueParameter(
  name: string,
  type: 'text' | 'text[]' | 'int' | 'int[]' | 'uuid' | 'date' | 'timestamptz',
): SQL {
  return sql`(SELECT ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** The last argument of `orderBy`, with a literal limit; Drizzle's `limit` sends a parameter. */
export function appendLimit(sortKey: SQL, rowCount: number): SQL {
  return sql`${sortKey} LIMIT ${sql.raw(String(rowCount))}`;
}

/** The last argument of `orderBy`. It keeps every row, but the planner expects a tenth and so avoids a full sort. */
export function preferStreaming(sortKey: SQL): SQL {
  return sql`${sortKey} LIMIT (SELECT NULL::int)`;
}
