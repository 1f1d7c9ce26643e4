import {expect, test} from 'vitest';
import {stickers} from '../../src/modules/stickers/tables.ts';
import {createPlayer, type TestPlayer} from '../support/factories.ts';
import {NEW_STICKER_REQUEST} from '../support/stickerFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

function sendRequest(player: TestPlayer, values: object = {}) {
  return player.api.post('/sticker-requests').send({...NEW_STICKER_REQUEST, ...values});
}

async function sendAsNewPlayer(values: object = {}) {
  return sendRequest(await createPlayer(server), values);
}

async function createPlayerAtLimit() {
  server.clock.set('2027-05-01T10:00:00Z');
  const player = await createPlayer(server);
  for (let index = 0; index < 3; index++) {
    await sendRequest(player);
    server.clock.advance({hours: 24});
  }
  return player;
}

test('a request creates that many unassigned stickers', async () => {
  expect(await sendAsNewPlayer({quantity: 3})).toMatchObject({
    status: 201,
    body: {status: 'requested', linkedCount: 0},
  });
  expect(await server.database.select().from(stickers)).toMatchObject(
    Array(3).fill({status: 'unassigned'}),
  );
});

test.each([
  ['NL', '1234ab', '1234 AB'],
  ['NL', '1234 AB', '1234 AB'],
  ['BE', 'B-9000', '9000'],
])('the %s postcode %s is stored as %s', async (countryCode, postcode, expected) => {
  expect((await sendAsNewPlayer({countryCode, postcode})).body.postcode).toBe(expected);
});

test.each(['12-A', '7 bus 3', '104'])('the house number %s is valid', async houseNumber => {
  expect((await sendAsNewPlayer({houseNumber})).status).toBe(201);
});

test.each([
  ['postcode', {postcode: '12AB'}],
  ['postcode', {postcode: '9000'}],
  ['postcode', {postcode: '1234 AB', countryCode: 'BE'}],
  ['countryCode', {countryCode: 'FR'}],
  ['quantity', {quantity: 0}],
  ['quantity', {quantity: 11}],
  ['houseNumber', {houseNumber: 'A'}],
  ['street', {street: 'Kerk\u0000straat'}],
])('%s is refused in %j', async (field, values) => {
  expect(await sendAsNewPlayer(values)).toMatchObject({status: 400, body: {errors: [{field}]}});
});

test.each([
  ['Wednesday', '2027-05-12T10:00:00Z', '2027-05-19'],
  ['Saturday', '2027-05-15T10:00:00Z', '2027-05-21'],
  ['Monday at 00:30 in Amsterdam', '2027-05-16T22:30:00Z', '2027-05-24'],
])('the delivery date of a request on %s skips weekends', async (_day, time, expectedDate) => {
  server.clock.set(time);
  expect((await sendAsNewPlayer()).body.expectedDeliveryDate).toBe(expectedDate);
});

test('the fourth request in 30 days is refused with the time of the next', async () => {
  expect(await sendRequest(await createPlayerAtLimit())).toMatchObject({
    status: 429,
    body: {code: 'too_many_sticker_requests', retryAt: '2027-05-31T10:00:00.000Z'},
  });
});

test('the list says when the next request is possible', async () => {
  const player = await createPlayerAtLimit();
  expect((await player.api.get('/sticker-requests')).body.nextRequestAt).toBe(
    '2027-05-31T10:00:00.000Z',
  );
});

test('a request is possible 30 days after the oldest of three', async () => {
  const player = await createPlayerAtLimit();
  server.clock.set('2027-05-31T10:00:00Z');
  expect((await sendRequest(player)).status).toBe(201);
});

test('ten concurrent requests leave three', async () => {
  const player = await createPlayer(server);
  const responses = await Promise.all(Array.from({length: 10}, () => sendRequest(player)));
  expect(responses.map(({status}) => status).sort()).toEqual([
    201,
    201,
    201,
    ...Array(7).fill(429),
  ]);
});

test('a retry with the same Idempotency-Key returns the first request', async () => {
  const player = await createPlayer(server);
  const first = await sendRequest(player).set('Idempotency-Key', 'key');
  expect((await sendRequest(player).set('Idempotency-Key', 'key')).body).toEqual(first.body);
});

test("the list holds only the player's own requests", async () => {
  await sendAsNewPlayer();
  const player = await createPlayer(server);
  const {body: request} = await sendRequest(player);
  expect((await player.api.get('/sticker-requests')).body).toEqual({
    items: [request],
    nextRequestAt: null,
  });
});
