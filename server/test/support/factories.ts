import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {insertLocationWithCourts} from '../../dev/insertLocationWithCourts.ts';
import {getFirstRow} from '../../src/db/database.ts';
import {createSession} from '../../src/modules/auth/sessionService.ts';
import {clubAdmins, clubs} from '../../src/modules/clubs/tables.ts';
import {friendships} from '../../src/modules/friends/tables.ts';
import type {locations} from '../../src/modules/locations/tables.ts';
import {type UserRow, users} from '../../src/modules/users/tables.ts';
import type {TestServer} from './testServer.ts';

const METERS_PER_DEGREE_LATITUDE = (6_371_008.8 * Math.PI) / 180;

export const SARPHATIPARK = {
  name: 'Sarphatipark',
  address: 'Sarphatipark 1',
  postcode: '1073 CZ',
  city: 'Amsterdam',
  countryCode: 'NL',
  lat: 52.3543,
  lon: 4.8965,
  courtCount: 4,
  surface: 'gravel',
  isClub: false,
} as const;

export type TestPlayer = Awaited<ReturnType<typeof signInUser>>;

/** Adds a session to an existing user. `api` sends requests with its token. */
export async function signInUser(server: TestServer, user: UserRow) {
  const token = await createSession(server.database, user.id, server.clock.now());
  return {...user, token, api: supertest.agent(server.url).auth(token, {type: 'bearer'})};
}

export async function createPlayer(
  server: TestServer,
  values: Partial<typeof users.$inferInsert> = {},
) {
  const defaults = {
    email: `${randomUUID()}@example.com`,
    displayName: 'Sanne Evers',
    createdAt: server.clock.now(),
  };
  return signInUser(
    server,
    getFirstRow(
      await server.database
        .insert(users)
        .values({...defaults, ...values})
        .returning(),
    ),
  );
}

export function createLocation(
  server: TestServer,
  values: Partial<typeof locations.$inferInsert> = {},
) {
  return insertLocationWithCourts(server.database, {
    ...SARPHATIPARK,
    createdAt: server.clock.now(),
    ...values,
  });
}

export async function createClub(
  server: TestServer,
  {
    boardMemberIds = [],
    ...values
  }: Partial<typeof clubs.$inferInsert> & {locationId: string; boardMemberIds?: string[]},
) {
  const club = getFirstRow(
    await server.database
      .insert(clubs)
      .values({name: 'Boulesclub De Amstel', usesReservations: true, ...values})
      .returning(),
  );
  for (const userId of boardMemberIds) {
    await server.database
      .insert(clubAdmins)
      .values({clubId: club.id, userId, grantedAt: server.clock.now()});
  }
  return club;
}

export async function createFriendship(
  server: TestServer,
  requester: {id: string},
  addressee: {id: string},
) {
  await server.database.insert(friendships).values({
    requesterId: requester.id,
    addresseeId: addressee.id,
    status: 'accepted',
    createdAt: server.clock.now(),
  });
}

export function moveNorth({lat, lon}: {lat: number; lon: number}, meters: number) {
  return {lat: lat + meters / METERS_PER_DEGREE_LATITUDE, lon};
}
