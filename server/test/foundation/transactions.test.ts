import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {definePreparedQuery, singleRow} from '../../src/db/database.ts';
import {findAndLockUser, findUser} from '../../src/modules/users/queries.ts';
import {users} from '../../src/modules/users/tables.ts';
import {createPlayer} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const {database} = server;

const getFailingQuery = definePreparedQuery(executor =>
  executor
    .select({quotient: sql`1 / 0`})
    .from(singleRow)
    .prepare('divide_by_zero'),
);

async function waitUntilBlocked() {
  const query = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;
  await expect
    .poll(async () => (await database.execute(query)).rowCount, {timeout: 20_000})
    .toBe(1);
}

test('a read that is pipelined behind a lock sees what the lock holder committed', async () => {
  const {id} = await createPlayer(server);
  let reader;
  await database.transaction(async writer => {
    await writer.update(users).set({rating: 1200});
    reader = database.transaction(transaction =>
      Promise.all([findAndLockUser(transaction, id), findUser(transaction, id)]),
    );
    await waitUntilBlocked();
  });
  expect(await reader).toMatchObject([{id}, {rating: 1200}]);
});

test('a query that was pipelined behind a failure works in the next transaction', async () => {
  const {id} = await createPlayer(server);
  const failure = database.transaction(transaction =>
    Promise.all([getFailingQuery(transaction).execute(), findAndLockUser(transaction, id)]),
  );
  await expect(failure).rejects.toMatchObject({cause: {message: 'division by zero'}});
  expect(await database.transaction(transaction => findAndLockUser(transaction, id))).toMatchObject(
    {id},
  );
});
