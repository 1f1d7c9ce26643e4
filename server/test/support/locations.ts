import {locations} from '../../src/modules/locations/tables.ts';
import type {Position} from '../../src/modules/locations/distance.ts';
import {createRandom} from './createRandom.ts';
import {createPlayer, SARPHATIPARK, type TestPlayer} from './factories.ts';
import type {TestServer} from './testServer.ts';

/** Seeded positions around Sarphatipark: dense near it, and sparse up to about 100 km away. */
export function generatePositions(count: number, seed: number): Position[] {
  const random = createRandom(seed);
  return Array.from({length: count}, () => {
    const spreadDegrees = 2 * random() ** 3;
    return {
      lat: SARPHATIPARK.lat + (random() - 0.5) * spreadDegrees,
      lon: SARPHATIPARK.lon + (random() - 0.5) * spreadDegrees,
    };
  });
}

/** Inserts locations without courts, in one statement. */
export function insertLocationsAt(server: TestServer, positions: Position[]) {
  const createdAt = server.clock.now();
  return server.database
    .insert(locations)
    .values(positions.map(position => ({...SARPHATIPARK, ...position, createdAt})))
    .returning();
}

/** Checks in at the location's own position, unless `fix` says otherwise. */
export function sendCheckIn(
  player: TestPlayer,
  location: Position & {id: string},
  fix: object = {},
) {
  const {id: locationId, lat, lon} = location;
  return player.api.post('/check-ins').send({locationId, lat, lon, accuracyMeters: 10, ...fix});
}

export async function createCheckedInPlayer(
  server: TestServer,
  location: Position & {id: string},
  values?: Parameters<typeof createPlayer>[1],
): Promise<TestPlayer> {
  const player = await createPlayer(server, values);
  await sendCheckIn(player, location).expect(201);
  return player;
}

export function listNames(items: {name: string}[]): string[] {
  return items.map(item => item.name);
}
