import {expect} from 'vitest';
import type {Transaction} from '../../src/db/database.ts';
import type {TestServer} from './testServer.ts';

export function waitForBlockedQueries({database}: TestServer, queryCount: number) {
  const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return expect
    .poll(async () => (await database.$client.query(query)).rowCount, {timeout: 20_000})
    .toBe(queryCount);
}

/** Starts `action` while the transaction of `update` is open, and commits once `action` waits for its lock. */
export async function runBehindUpdate<Result>(
  server: TestServer,
  update: (transaction: Transaction) => PromiseLike<unknown>,
  action: () => PromiseLike<Result>,
): Promise<Result> {
  const {result} = await server.database.transaction(async transaction => {
    await update(transaction);
    const pendingResult = Promise.resolve(action());
    await waitForBlockedQueries(server, 1);
    return {result: pendingResult};
  });
  return result;
}
