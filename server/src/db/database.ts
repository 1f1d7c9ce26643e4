import {sql} from 'drizzle-orm';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../logger.ts';
import {isDeadlockError} from './errors.ts';

const CASING = 'snake_case';
const MAX_TRANSACTION_ATTEMPTS = 3;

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
  database.transaction = retryOnDeadlock(createTransactionRunner(pool), logger);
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

/**
 * Services lock in a fixed order, but the cascade of an account deletion cannot follow it.
 * A transaction's callback may therefore run again, and must have no effect outside the database.
 */
function retryOnDeadlock(
  runTransaction: Database['transaction'],
  logger: Logger,
): Database['transaction'] {
  return async (callback, config) => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await runTransaction(callback, config);
      } catch (error) {
        if (attempt === MAX_TRANSACTION_ATTEMPTS || !isDeadlockError(error)) {
          throw error;
        }
        logger.warn({error}, 'Retrying a transaction after a deadlock');
      }
    }
  };
}

/** Returns a getter that builds a prepared statement once per database or transaction. */
export function definePreparedQuery<Query, Target extends Executor = Database>(
  prepare: (executor: Target) => Query,
): (executor: Target) => Query {
  const queries = new WeakMap<Target, Query>();
  return executor => {
    const query = queries.get(executor) ?? prepare(executor);
    queries.set(executor, query);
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

/** Serializes the transactions that pass the same `key`, for invariants that have no row to lock. */
export async function acquireAdvisoryLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
