import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import type {Position} from '../../src/modules/locations/distance.ts';
import {getViewport} from '../../src/modules/locations/mapService.ts';
import type {Viewport} from '../../src/modules/locations/schemas.ts';
import {locations} from '../../src/modules/locations/tables.ts';
import {createLocation, createPlayer, moveNorth, SARPHATIPARK} from '../support/factories.ts';
import {generatePositions, insertLocationsAt} from '../support/locations.ts';
import {useTestServer} from '../support/useTestServer.ts';
import {createViewportQuery, projectToScreen} from '../support/viewport.ts';

const CLUSTER_ZOOMS = Array.from({length: 17}, (_, zoom) => zoom);

const server = await useTestServer();

const getViewportAt = (zoom: number, center: Position = SARPHATIPARK) =>
  getViewport(server.context, createViewportQuery(center, zoom));
const listMarkers = (viewport: Viewport) => [...viewport.locations, ...viewport.clusters];
const countLocations = (viewport: Viewport) =>
  viewport.clusters.reduce(
    (sum, cluster) => sum + cluster.locationCount,
    viewport.locations.length,
  );
const insertManyLocations = () => insertLocationsAt(server, generatePositions(2000, 3));

test('a single location is a pin at every zoom', async () => {
  const {id} = await createLocation(server);
  for (const zoom of [...CLUSTER_ZOOMS, 17, 22]) {
    expect(await getViewportAt(zoom)).toMatchObject({locations: [{id}], clusters: []});
  }
});

test('locations at the same position are pins from zoom 17', async () => {
  await insertLocationsAt(server, [SARPHATIPARK, SARPHATIPARK]);
  expect((await getViewportAt(17)).locations).toHaveLength(2);
});

test.each([20, 300, 5000])(
  'a cluster of two locations %d m apart splits at its expansionZoom',
  async meters => {
    await insertLocationsAt(server, [SARPHATIPARK, moveNorth(SARPHATIPARK, meters)]);
    const [cluster] = (await getViewportAt(5)).clusters;
    expect((await getViewportAt(cluster?.expansionZoom ?? 0, cluster)).locations).toHaveLength(2);
  },
);

test('a hidden location leaves its cluster', async () => {
  const visible = await createLocation(server);
  const hidden = await createLocation(server);
  await server.database
    .update(locations)
    .set({status: 'hidden'})
    .where(eq(locations.id, hidden.id));
  expect(await getViewportAt(6)).toMatchObject({locations: [{id: visible.id}], clusters: []});
});

test('a location that moves within its cell stays a pin', async () => {
  await createLocation(server);
  const position = moveNorth(SARPHATIPARK, 30);
  await server.database.update(locations).set(position);
  expect((await getViewportAt(6)).locations).toMatchObject([position]);
});

test('concurrent inserts are all counted', async () => {
  await Promise.all(generatePositions(20, 4).map(position => createLocation(server, position)));
  expect(countLocations(await getViewportAt(3))).toBe(20);
});

describe('with 2,000 locations', {timeout: 60_000}, () => {
  test('a viewport that shows all of them counts each once', async () => {
    await insertManyLocations();
    for (const zoom of [0, 3, 5.5, 7]) {
      expect(countLocations(await getViewportAt(zoom))).toBe(2000);
    }
  });

  test('a phone gets at most 100 markers', async () => {
    await insertManyLocations();
    for (const zoom of CLUSTER_ZOOMS) {
      expect(listMarkers(await getViewportAt(zoom)).length).toBeLessThanOrEqual(100);
    }
  });

  test('markers are at least 60 points apart', async () => {
    await insertManyLocations();
    for (const zoom of CLUSTER_ZOOMS) {
      const points = listMarkers(await getViewportAt(zoom)).map(marker =>
        projectToScreen(marker, zoom),
      );
      const distances = points.flatMap((point, index) =>
        points.slice(index + 1).map(other => Math.hypot(point.x - other.x, point.y - other.y)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(60);
    }
  });

  test('a marker is the same in every viewport that shows it', async () => {
    await insertManyLocations();
    const wideQuery = createViewportQuery(SARPHATIPARK, 10);
    const expectedMarkers = listMarkers(await getViewport(server.context, wideQuery));
    for (let step = 1; step <= 20; step++) {
      const {north, south, east, west} = wideQuery;
      const inset = step * 0.005;
      const query = {
        north: north - inset,
        south: south + inset,
        east: east - inset,
        west: west + inset,
        zoom: 10,
      };
      expect(expectedMarkers).toEqual(
        expect.arrayContaining(listMarkers(await getViewport(server.context, query))),
      );
    }
  });
});

test.each([
  {north: 90, south: -90, east: 180, west: -180, zoom: 22},
  {north: 400, south: -400, east: 900, west: -900, zoom: -2},
  {north: 85, south: -85, east: 20, west: 170, zoom: 1},
])('the bounds %j give one cluster', async query => {
  await insertLocationsAt(server, generatePositions(10, 5));
  const {api} = await createPlayer(server);
  expect((await api.get('/locations/viewport').query(query)).body).toMatchObject({
    locations: [],
    clusters: [{locationCount: 10}],
  });
});
