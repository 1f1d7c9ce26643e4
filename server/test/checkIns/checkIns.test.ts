import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {deleteExpiredCheckIns} from '../../src/modules/checkIns/service.ts';
import {checkIns} from '../../src/modules/checkIns/tables.ts';
import {locations} from '../../src/modules/locations/tables.ts';
import {
  createLocation,
  createPlayer,
  moveNorth,
  SARPHATIPARK,
  type TestPlayer,
} from '../support/factories.ts';
import {createCheckedInPlayer, sendCheckIn} from '../support/locations.ts';
import {runBehindUpdate} from '../support/locks.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function checkInWithFix(fix: object) {
  return sendCheckIn(await createPlayer(server), await createLocation(server), fix);
}

async function getCurrentCheckIn(player: TestPlayer) {
  return (await player.api.get('/check-ins/current')).body.checkIn;
}

test('a check-in lasts three hours', async () => {
  server.clock.set('2027-03-28T00:30:00.000Z');
  expect((await checkInWithFix({})).body).toMatchObject({
    at: '2027-03-28T00:30:00.000Z',
    expiresAt: '2027-03-28T03:30:00.000Z',
    location: {name: 'Sarphatipark'},
  });
});

test.each([100, 200])('%d m is allowed', async meters => {
  expect((await checkInWithFix(moveNorth(SARPHATIPARK, meters))).status).toBe(201);
});

test.each([
  [200.01, 201],
  [500, 500],
])('%d m is refused as %d m', async (meters, distanceMeters) => {
  expect((await checkInWithFix(moveNorth(SARPHATIPARK, meters))).body).toMatchObject({
    status: 422,
    code: 'distance_exceeded',
    distanceMeters,
  });
});

test('an accuracy of 100 m is allowed', async () => {
  expect((await checkInWithFix({accuracyMeters: 100})).status).toBe(201);
});

test('an inaccurate fix is refused without a distance', async () => {
  const {body} = await checkInWithFix({...moveNorth(SARPHATIPARK, 1500), accuracyMeters: 101});
  expect([body.code, body.distanceMeters]).toEqual(['position_inaccurate', undefined]);
});

test('an unknown location is not found', async () => {
  expect((await checkInWithFix({locationId: randomUUID()})).status).toBe(404);
});

test('a hidden location refuses check-ins', async () => {
  const location = await createLocation(server, {status: 'hidden'});
  expect((await sendCheckIn(await createPlayer(server), location)).body.code).toBe(
    'location_hidden',
  );
});

test('hiding a location ends its check-ins', async () => {
  const player = await createCheckedInPlayer(server, await createLocation(server));
  await server.database.update(locations).set({status: 'hidden'});
  expect(await getCurrentCheckIn(player)).toBeNull();
});

test('a new check-in replaces the old one', async () => {
  const player = await createCheckedInPlayer(server, await createLocation(server));
  const otherLocation = await createLocation(server);
  await sendCheckIn(player, otherLocation);
  expect(await server.database.select().from(checkIns)).toMatchObject([
    {locationId: otherLocation.id},
  ]);
});

test('a refusal keeps the old check-in', async () => {
  const location = await createLocation(server);
  const player = await createCheckedInPlayer(server, location);
  await sendCheckIn(player, await createLocation(server), moveNorth(SARPHATIPARK, 500));
  expect((await getCurrentCheckIn(player)).location.id).toBe(location.id);
});

test('a retry returns the first check-in', async () => {
  const [player, location] = [await createPlayer(server), await createLocation(server)];
  const first = await sendCheckIn(player, location).set('Idempotency-Key', 'key');
  server.clock.advance({minutes: 1});
  expect((await sendCheckIn(player, location).set('Idempotency-Key', 'key')).body).toEqual(
    first.body,
  );
});

test('a player can check out', async () => {
  const player = await createCheckedInPlayer(server, await createLocation(server));
  await player.api.delete('/check-ins/current').expect(204);
  expect(await getCurrentCheckIn(player)).toBeNull();
});

test('an expired check-in is not current', async () => {
  const player = await createCheckedInPlayer(server, await createLocation(server));
  server.clock.advance({hours: 3});
  expect(await getCurrentCheckIn(player)).toBeNull();
});

test('the cleanup deletes only expired check-ins', async () => {
  const location = await createLocation(server);
  await createCheckedInPlayer(server, location);
  server.clock.advance({hours: 3});
  const {id: userId} = await createCheckedInPlayer(server, location);
  await deleteExpiredCheckIns(server.context);
  expect(await server.database.select().from(checkIns)).toMatchObject([{userId}]);
});

test("a player's coordinates are neither stored nor logged", async () => {
  const position = {lat: 52.3547319, lon: 4.8961873};
  const player = await createPlayer(server);
  await sendCheckIn(player, await createLocation(server), position)
    .set('Idempotency-Key', 'key')
    .expect(201);
  await player.api.get('/locations/nearby').query(position).expect(200);
  const {rows} = await server.database.$client.query(
    `SELECT schema_to_xml('public', false, false, '')`,
  );
  expect(JSON.stringify([rows, server.logLines])).not.toMatch(/52\.3547|4\.8961/);
});

test('a check-in at a location that is being hidden keeps the previous one', async () => {
  const previousLocation = await createLocation(server);
  const location = await createLocation(server);
  const player = await createCheckedInPlayer(server, previousLocation);

  await runBehindUpdate(
    server,
    transaction =>
      transaction.update(locations).set({status: 'hidden'}).where(eq(locations.id, location.id)),
    () => sendCheckIn(player, location).expect(422),
  );

  expect((await getCurrentCheckIn(player)).location.id).toBe(previousLocation.id);
});
