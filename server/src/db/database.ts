import {type Placeholder, sql} from 'drizzle-orm';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../logger.ts';
import {isDeadlockError} from './errors.ts';

const CASING = 'snake_case';
const MAX_TRANSACTION_ATTEMPTS = 3;

type QueryBuilder = Omit<NodePgDatabase, 'transaction'>;
type TransactionRunner = <Result>(
  callback: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

export type Database = QueryBuilder & {$client: pg.Pool; transaction: TransactionRunner};
/** One connection of the pool, between its BEGIN and its COMMIT. */
export type Transaction = QueryBuilder & {$client: pg.PoolClient};
/** Inside a transaction, pass that transaction to every query: waiting for a second connection can exhaust the pool. */
export type Executor = Database | Transaction;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 10,
    // The prepared queries of a transaction's `Promise.all` run in order and share one round trip.
    pipeline: true,
    // A new connection costs a handshake, and plans every prepared query again.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 10_000,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients;
  // a checked-out client emits its own, and its pending query reports the failure.
  pool.on('error', error => logger.warn({error}, 'Idle database connection failed'));
  pool.on('connect', client => client.on('error', () => {}));
  return Object.assign(drizzle({client: pool, casing: CASING}), {
    transaction: retryOnDeadlock(createTransactionRunner(pool), logger),
  });
}

/**
 * Replaces Drizzle's `transaction`, which never releases its connection when BEGIN fails.
 * A connection always gets the same `Transaction` object, so its prepared queries are built once.
 */
function createTransactionRunner(pool: pg.Pool): TransactionRunner {
  const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();
  return async callback => {
    const client = await pool.connect();
    const transaction = transactionsByClient.get(client) ?? drizzle({client, casing: CASING});
    transactionsByClient.set(client, transaction);
    try {
      await client.query('BEGIN');
      const result = await callback(transaction);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      client.release();
    }
  };
}

/**
 * Services lock in a fixed order, but the cascade of an account deletion cannot follow it.
 * A transaction's callback may therefore run again, and must have no effect outside the database.
 */
function retryOnDeadlock(runTransaction: TransactionRunner, logger: Logger): TransactionRunner {
  return async callback => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await runTransaction(callback);
      } catch (error) {
        if (attempt === MAX_TRANSACTION_ATTEMPTS || !isDeadlockError(error)) {
          throw error;
        }
        logger.warn({error}, 'Retrying a transaction after a deadlock');
      }
    }
  };
}

/** Returns a getter that builds a prepared statement once for the pool and once per connection. */
export function definePreparedQuery<Query>(
  prepare: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return executor => {
    const query = queries.get(executor) ?? prepare(executor);
    queries.set(executor, query);
    return query;
  };
}

/** The values of a prepared insert: for each of `names`, the placeholder of that name. */
export function createPlaceholders<Name extends string>(...names: Name[]) {
  const entries = names.map(name => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}

/** The `from` of a select whose columns are all subqueries. */
export const singleRow = sql`(SELECT) AS single_row`;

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
