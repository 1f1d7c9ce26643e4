import {type SQL, sql, type SQLWrapper} from 'drizzle-orm';

// Drizzle maps a result column by column, several times slower than it reads one JSON value.

/** A JSON object with the keys of `fields`. `row_to_json` is faster than `json_build_object`. */
export function buildJsonObject<Value>(fields: Record<keyof Value, SQLWrapper>): SQL<Value> {
  const columns = Object.entries<SQLWrapper>(fields).map(
    ([name, expression]) => sql`${expression} AS ${sql.identifier(name)}`,
  );
  return sql`(SELECT row_to_json(object) FROM (SELECT ${sql.join(columns, sql`, `)}) AS object)`;
}

/** The text that `Date.prototype.toISOString` gives. */
export function formatTimestamp(timestamp: SQLWrapper): SQL<string> {
  return sql`to_char((${timestamp}) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
