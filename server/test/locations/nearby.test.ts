import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {clubs} from '../../src/modules/clubs/tables.ts';
import {calculateDistanceMeters} from '../../src/modules/locations/distance.ts';
import type {NearbyLocation} from '../../src/modules/locations/schemas.ts';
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
} from '../support/locations.ts';
import {useTestServer} from '../support/useTestServer.ts';
import {createViewportQuery} from '../support/viewport.ts';

const server = await useTestServer();

async function listNearby(query: object = {}): Promise<NearbyLocation[]> {
  const {api} = await createPlayer(server);
  const {lat, lon} = SARPHATIPARK;
  return (
    await api
      .get('/locations/nearby')
      .query({lat, lon, ...query})
      .expect(200)
  ).body.items;
}

test('the nearest 20 equal a brute-force result from 100 positions', async () => {
  const locations = await insertLocationsAt(server, generatePositions(2000, 1));
  await server.database.$client.query('ANALYZE locations');
  const {api} = await createPlayer(server);
  for (const position of generatePositions(100, 2)) {
    const expectedIds = locations
      .map(location => ({id: location.id, distance: calculateDistanceMeters(position, location)}))
      .sort((left, right) => left.distance - right.distance)
      .slice(0, 20)
      .map(location => location.id);
    const items: NearbyLocation[] = (await api.get('/locations/nearby').query(position)).body.items;
    expect(items.map(item => item.id)).toEqual(expectedIds);
  }
}, 60_000);

test('an item has its distance and its number of check-ins', async () => {
  await createCheckedInPlayer(server, await createLocation(server, moveNorth(SARPHATIPARK, 750)));
  expect(await listNearby()).toMatchObject([{distanceMeters: 750, checkInCount: 1, courtCount: 4}]);
});

test('there is no radius limit', async () => {
  await createLocation(server);
  expect(await listNearby({lat: -41.3, lon: 174.8})).toHaveLength(1);
});

test('limit keeps the nearest', async () => {
  await createLocation(server, {name: 'Far', ...moveNorth(SARPHATIPARK, 900)});
  await createLocation(server, {name: 'Near'});
  expect(listNames(await listNearby({limit: 1}))).toEqual(['Near']);
});

test('a hidden location is left out', async () => {
  await createLocation(server, {status: 'hidden'});
  expect(await listNearby()).toEqual([]);
});

test('usesReservations follows the club', async () => {
  const club = await createClub(server, {locationId: (await createLocation(server)).id});
  await server.database.update(clubs).set({usesReservations: false}).where(eq(clubs.id, club.id));
  expect(await listNearby()).toMatchObject([{isClub: true, usesReservations: false}]);
});

test.each(['lat=&lon=4', 'lat=91&lon=4', 'lat=NaN&lon=4', 'lat=52&lon=4&limit=101'])(
  '%s is refused',
  async query => {
    const {api} = await createPlayer(server);
    expect((await api.get(`/locations/nearby?${query}`)).status).toBe(400);
  },
);

describe.each([
  [{isPlayingNow: true}, ['Busy park', 'Busy club']],
  [{isClub: true}, ['Busy club', 'Reservable club']],
  [{usesReservations: true}, ['Reservable club']],
  [{isClub: true, isPlayingNow: true}, ['Busy club']],
  [{isClub: false}, ['Empty park', 'Busy park', 'Busy club', 'Reservable club']],
])('the filter %j', (filters, expectedNames) => {
  async function createLocations() {
    const createAt = (name: string, meters: number, isClub = false) =>
      createLocation(server, {name, isClub, ...moveNorth(SARPHATIPARK, meters)});
    await createAt('Empty park', 0);
    await createCheckedInPlayer(server, await createAt('Busy park', 500));
    await createCheckedInPlayer(server, await createAt('Busy club', 1000, true));
    await createClub(server, {locationId: (await createAt('Reservable club', 1500)).id});
  }

  test('applies to the nearest locations', async () => {
    await createLocations();
    expect(listNames(await listNearby(filters))).toEqual(expectedNames);
  });

  test('applies to the viewport', async () => {
    await createLocations();
    const {api} = await createPlayer(server);
    const {body} = await api
      .get('/locations/viewport')
      .query({...createViewportQuery(SARPHATIPARK, 13), ...filters});
    expect(listNames(body.locations).toSorted()).toEqual(expectedNames.toSorted());
  });
});
