import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {calculateDistanceMeters, type Position} from '../../src/modules/locations/distance.ts';
import type {NearbyLocation, Viewport} from '../../src/modules/locations/schemas.ts';
import {locations} from '../../src/modules/locations/tables.ts';
import {
  createClub,
  createLocation,
  createPlayer,
  moveNorth,
  SARPHATIPARK,
} from '../support/factories.ts';
import {
  createCheckedInPlayer,
  generatePositions,
  insertLocationsAt,
  listNames,
  sendCheckIn,
} from '../support/locations.ts';
import {runBehindUpdate} from '../support/locks.ts';
import {useTestServer} from '../support/useTestServer.ts';
import {createViewportQuery} from '../support/viewport.ts';

const FAR_NORTH = moveNorth(SARPHATIPARK, 50_000);

const server = await useTestServer();

async function getPlaying(path: string, query: object) {
  const {api} = await createPlayer(server);
  return (
    await api
      .get(path)
      .query({...query, isPlayingNow: true})
      .expect(200)
  ).body;
}

async function listNearby({lat, lon}: Position, filters = {}): Promise<NearbyLocation[]> {
  return (await getPlaying('/locations/nearby', {lat, lon, ...filters})).items;
}

function getViewport(center: Position, zoom: number, filters = {}): Promise<Viewport> {
  return getPlaying('/locations/viewport', {...createViewportQuery(center, zoom), ...filters});
}

async function createPlayingLocation(values: Parameters<typeof createLocation>[1] = {}) {
  const location = await createLocation(server, values);
  await createCheckedInPlayer(server, location);
  return location;
}

function updateLocation(id: string, values: Partial<typeof locations.$inferInsert>) {
  return server.database.update(locations).set(values).where(eq(locations.id, id));
}

test('the nearest 20 equal a brute-force result', async () => {
  const playingLocations = (await insertLocationsAt(server, generatePositions(200, 1))).slice(
    0,
    40,
  );
  for (const location of [...playingLocations, ...playingLocations.slice(0, 15)]) {
    await createCheckedInPlayer(server, location);
  }
  for (const position of generatePositions(20, 2)) {
    const expectedItems = playingLocations
      .map(location => ({id: location.id, distance: calculateDistanceMeters(position, location)}))
      .sort((left, right) => left.distance - right.distance)
      .slice(0, 20)
      .map(({id, distance}) => ({id, distanceMeters: Math.round(distance)}));
    expect(await listNearby(position)).toMatchObject(expectedItems);
  }
}, 60_000);

test('locations at one position are each listed once', async () => {
  const first = await createPlayingLocation({name: 'First'});
  const second = await createPlayingLocation({name: 'Second'});
  await createCheckedInPlayer(server, first);
  await createCheckedInPlayer(server, second);
  expect(listNames(await listNearby(SARPHATIPARK)).toSorted()).toEqual(['First', 'Second']);
});

test('a cluster counts locations, not check-ins', async () => {
  await createCheckedInPlayer(server, await createPlayingLocation());
  await createPlayingLocation(moveNorth(SARPHATIPARK, 300));
  await createLocation(server);
  expect((await getViewport(SARPHATIPARK, 7)).clusters).toMatchObject([{locationCount: 2}]);
});

test('the order follows a location that moves', async () => {
  const {id} = await createPlayingLocation({name: 'Moved'});
  await createPlayingLocation({name: 'Unmoved', ...moveNorth(SARPHATIPARK, 900)});
  await updateLocation(id, FAR_NORTH);
  expect(listNames(await listNearby(SARPHATIPARK))).toEqual(['Unmoved', 'Moved']);
});

test('a check-in during a move gets the new position', async () => {
  const location = await createLocation(server);
  const player = await createPlayer(server);
  await runBehindUpdate(
    server,
    transaction => transaction.update(locations).set(FAR_NORTH),
    () => sendCheckIn(player, location).expect(201),
  );
  expect((await getViewport(FAR_NORTH, 17)).locations).toMatchObject([{id: location.id}]);
});

describe.each([
  ['the nearest locations', listNearby],
  [
    'a clustered viewport',
    async (center, filters) => (await getViewport(center, 13, filters)).locations,
  ],
  [
    'a viewport of pins',
    async (center, filters) => (await getViewport(center, 17, filters)).locations,
  ],
])('%s', (_name, listLocations) => {
  test('leaves out a location that was hidden', async () => {
    await updateLocation((await createPlayingLocation()).id, {status: 'hidden'});
    expect(await listLocations(SARPHATIPARK)).toEqual([]);
  });

  test('has a location that was restored', async () => {
    const {id} = await createPlayingLocation();
    await updateLocation(id, {status: 'hidden'});
    await updateLocation(id, {status: 'active'});
    expect(await listLocations(SARPHATIPARK)).toMatchObject([{id}]);
  });

  test('has a location at its new position', async () => {
    const {id} = await createPlayingLocation();
    await updateLocation(id, FAR_NORTH);
    expect(await listLocations(FAR_NORTH)).toMatchObject([{id}]);
  });

  test.each([{}, {isClub: true}, {usesReservations: true}])(
    'has a location that got a club, with %j',
    async filters => {
      const {id} = await createPlayingLocation();
      await createClub(server, {locationId: id});
      expect(await listLocations(SARPHATIPARK, filters)).toMatchObject([{id}]);
    },
  );

  test('leaves out a club without reservations, with usesReservations', async () => {
    await createPlayingLocation({isClub: true});
    expect(await listLocations(SARPHATIPARK, {usesReservations: true})).toEqual([]);
  });

  test('follows a player who checks in elsewhere', async () => {
    const player = await createCheckedInPlayer(server, await createLocation(server));
    const location = await createLocation(server, FAR_NORTH);
    await sendCheckIn(player, location).expect(201);
    expect(await listLocations(FAR_NORTH)).toMatchObject([{id: location.id}]);
  });

  test('leaves out an expired check-in', async () => {
    await createPlayingLocation();
    server.clock.advance({hours: 3});
    expect(await listLocations(SARPHATIPARK)).toEqual([]);
  });
});
