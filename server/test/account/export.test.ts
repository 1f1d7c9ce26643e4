import {afterAll, beforeAll, expect, test} from 'vitest';
import type {AccountExport} from '../../src/modules/account/schemas.ts';
import {startTestServer} from '../support/testServer.ts';
import {createActiveAccount, PERSONAL_DATA} from './activeAccount.ts';

const server = await startTestServer();
let data: AccountExport;

beforeAll(async () => {
  const {player} = await createActiveAccount(server);
  data = (await player.api.get('/me/export').expect(200)).body;
});
afterAll(() => server.stop());

test('the export has the profile and the delivery address', () => {
  const {street, ...profile} = PERSONAL_DATA;
  expect(data).toMatchObject({profile, records: {stickerRequests: [{street}]}});
});

test('every list has records for an account that used every feature', () => {
  expect(Object.entries(data.records).filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test("the export has no other player's e-mail address", () => {
  expect(JSON.stringify(data).match(/[\w-]+@example\.com/g)).toEqual([PERSONAL_DATA.email]);
});

test('the export has no token hash', () => {
  expect(JSON.stringify(data)).not.toMatch(/hash/i);
});

test('the export has no copies that only an index needs', () => {
  expect(data.records.registeredLocations[0]).not.toHaveProperty('searchText');
  expect(data.records.checkIns[0]).not.toHaveProperty('layer');
});
