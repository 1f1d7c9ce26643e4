import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../logger.ts';

const CASING = 'snake_case';

export type Database = NodePgDatabase & {$client: pg.Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Inside a transaction, pass that transaction to every query: waiting for a second connection can exhaust the pool. */
export type Executor = Database | Transaction;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 10,
    connectionTimeoutMillis: 10_000,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients;
  // a checked-out client emits its own, and its pending query reports the failure.
  pool.on('error', error => logger.warn({error}, 'Idle database connection failed'));
  pool.on('connect', client => client.on('error', () => {}));
  const database = drizzle({client: pool, casing: CASING});
  database.transaction = createTransactionRunner(pool);
  return database;
}

/** Drizzle's own `transaction` never releases its connection when BEGIN fails, so each outage would shrink the pool. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (callback, config) => {
    const client = await pool.connect();
    try {
      const clientDatabase = databasesByClient.get(client) ?? drizzle({client, casing: CASING});
      databasesByClient.set(client, clientDatabase);
      return await clientDatabase.transaction(callback, config);
    } finally {
      client.release();
    }
  };
}

/** Returns a getter that builds a prepared statement once per database. */
export function definePreparedQuery<Query>(
  prepare: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return database => {
    const query = queries.get(database) ?? prepare(database);
    queries.set(database, query);
    return query;
  };
}

/** For statements that always return a row, such as an unconditional `INSERT … RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected the statement to return a row, received none');
  }
  return row;
}

export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
