import {afterAll, beforeAll, expect, test} from 'vitest';
import {calculateKeyedHash} from '../../src/modules/auth/hashing.ts';
import {pushTokens} from '../../src/modules/push/tables.ts';
import {UNAUTHORIZED_CLOSE_CODE} from '../../src/realtime/socketRegistry.ts';
import {requestBooking} from '../support/reservationFactories.ts';
import {listInbox} from '../support/social.ts';
import {startTestServer} from '../support/testServer.ts';
import {connectSocket} from '../support/testSocket.ts';
import {type ActiveAccount, createActiveAccount, PERSONAL_DATA} from './activeAccount.ts';

const server = await startTestServer();
const pool = server.database.$client;
let account: ActiveAccount;
let beforeDeletion: {unusedColumns: string[]; tablesWithStreet: string[]; friendRating: number};

/** The tables, in every schema, with a row whose text contains `text`. */
async function listTablesContaining(text: string): Promise<string[]> {
  const {rows: tables} = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const selects = tables.map(
    ({name}) =>
      `SELECT '${name}' AS name FROM ${name} t WHERE strpos(lower(t::text), lower($1)) > 0`,
  );
  return (await pool.query(selects.join(' UNION '), [text])).rows.map(row => row.name);
}

/** The foreign keys to users that have no row for `userId`. */
async function listUnusedColumns(userId: string): Promise<string[]> {
  const {rows: columns} = await pool.query(`
    SELECT conrelid::regclass::text AS "table", attname AS "column" FROM pg_constraint
    JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1] WHERE confrelid = 'users'::regclass`);
  const selects = columns.map(
    ({table, column}) =>
      `SELECT '${table}.${column}' AS name WHERE NOT EXISTS (SELECT FROM ${table} WHERE ${column} = $1)`,
  );
  return (await pool.query(selects.join(' UNION '), [userId])).rows.map(row => row.name);
}

const getAsFriend = async (path: string) => (await account.friend.api.get(path).expect(200)).body;

beforeAll(async () => {
  account = await createActiveAccount(server);
  beforeDeletion = {
    unusedColumns: await listUnusedColumns(account.player.id),
    tablesWithStreet: await listTablesContaining(PERSONAL_DATA.street),
    friendRating: (await getAsFriend('/me')).rating,
  };
  await account.player.api.delete('/me').expect(204);
});
afterAll(() => server.stop());

test('the account had a row in every table that refers to a user', () => {
  expect(beforeDeletion.unusedColumns).toEqual([]);
});

test('the table scan finds personal data before the deletion', () => {
  expect(beforeDeletion.tablesWithStreet).toEqual(['public.sticker_requests']);
});

test('the table scan covers queued jobs', async () => {
  expect(await listTablesContaining('buzzId')).toContain('pgboss.job');
});

test.each(Object.entries(PERSONAL_DATA))('no table holds the %s', async (_field, value) => {
  expect(await listTablesContaining(value)).toEqual([]);
});

test("no sign-in code holds the address's hash", async () => {
  expect(
    await listTablesContaining(
      calculateKeyedHash(server.context.config, 'player', PERSONAL_DATA.email),
    ),
  ).toEqual([]);
});

test('the push token is gone', async () => {
  expect(await server.database.$count(pushTokens)).toBe(0);
});

test('the token is refused', async () => {
  await account.player.api.get('/me').expect(401);
  await expect(connectSocket(server, account.player)).rejects.toThrow('401');
});

test('the open socket is closed', async () => {
  expect(await account.player.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('an opponent keeps the past game, with a former player', async () => {
  expect((await getAsFriend(`/games/${account.finishedGame.id}`)).players).toContainEqual(
    expect.objectContaining({team: 'A', userId: null, displayName: null}),
  );
});

test('the live game is abandoned', async () => {
  expect((await getAsFriend(`/games/${account.liveGame.id}`)).status).toBe('abandoned');
});

test("the opponent's rating does not change", async () => {
  expect((await getAsFriend('/me')).rating).toBe(beforeDeletion.friendRating);
});

test('the leaderboard loses the player', async () => {
  expect((await getAsFriend(`/locations/${account.locationId}/leaderboard`)).items).toMatchObject([
    {userId: account.friend.id},
  ]);
});

test('the registered location stays, without the check-in', async () => {
  expect(await getAsFriend(`/locations/${account.locationId}`)).toMatchObject({
    status: 'active',
    checkInCount: 0,
  });
});

test('the linked sticker keeps working', async () => {
  expect((await getAsFriend(`/stickers/${account.stickerCode}`)).status).toBe('linked');
});

test('the group passes to another member', async () => {
  expect((await getAsFriend('/groups')).items).toMatchObject([{ownerId: account.friend.id}]);
});

test("a friend's inbox keeps only their own Buzz, without the player's reply", async () => {
  expect(await listInbox(account.friend)).toMatchObject([{isOwn: true, recipients: []}]);
});

test('the booked slot is free again', async () => {
  await requestBooking(account.friend, account.club, account.slot).expect(201);
});
