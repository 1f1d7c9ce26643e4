import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {blocks} from '../../src/modules/friends/tables.ts';
import {type Location, locationSchema} from '../../src/modules/locations/schemas.ts';
import {
  createClub,
  createFriendship,
  createLocation,
  createPlayer,
  SARPHATIPARK,
  type TestPlayer,
} from '../support/factories.ts';
import {createCheckedInPlayer} from '../support/locations.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function getDetail({id}: {id: string}, viewer?: TestPlayer): Promise<Location> {
  const {api} = viewer ?? (await createPlayer(server));
  return locationSchema.strict().parse((await api.get(`/locations/${id}`)).body);
}

test('a location has its address, courts and links', async () => {
  const location = await createLocation(server);
  expect(await getDetail(location)).toMatchObject({
    ...SARPHATIPARK,
    courts: [{label: '1'}, {label: '2'}, {label: '3'}, {label: '4'}],
    directionsUrls: {
      apple: 'https://maps.apple.com/?daddr=52.3543%2C4.8965',
      google: 'https://www.google.com/maps/dir/?api=1&destination=52.3543%2C4.8965',
    },
    shareUrl: `${server.url}/open/locations/${location.id}`,
  });
});

test.each([true, false])('a club says that usesReservations is %s', async usesReservations => {
  const location = await createLocation(server);
  const club = await createClub(server, {locationId: location.id, usesReservations});
  expect(await getDetail(location)).toMatchObject({
    usesReservations,
    clubId: club.id,
    clubName: club.name,
  });
});

test('a hidden location still answers', async () => {
  expect((await getDetail(await createLocation(server, {status: 'hidden'}))).status).toBe('hidden');
});

test('an unknown location is not found', async () => {
  const {api} = await createPlayer(server);
  expect((await api.get(`/locations/${randomUUID()}`)).body.code).toBe('not_found');
});

test('a check-in is listed with its player and time', async () => {
  server.clock.set('2027-05-01T12:00:00.000Z');
  const location = await createLocation(server);
  const player = await createCheckedInPlayer(server, location);
  expect((await getDetail(location)).checkIns).toEqual([
    {userId: player.id, displayName: 'Sanne Evers', at: '2027-05-01T12:00:00.000Z'},
  ]);
});

describe('a friends-only check-in', () => {
  async function createPrivateCheckIn() {
    const location = await createLocation(server);
    return {
      location,
      player: await createCheckedInPlayer(server, location, {checkInsFriendsOnly: true}),
    };
  }

  test('is counted but not listed for a stranger', async () => {
    const {location} = await createPrivateCheckIn();
    expect(await getDetail(location)).toMatchObject({checkIns: [], checkInCount: 1});
  });

  test('is listed for a friend', async () => {
    const {location, player} = await createPrivateCheckIn();
    const friend = await createPlayer(server);
    await createFriendship(server, friend, player);
    expect((await getDetail(location, friend)).checkIns).toHaveLength(1);
  });

  test('is listed for the player', async () => {
    const {location, player} = await createPrivateCheckIn();
    expect((await getDetail(location, player)).checkIns).toHaveLength(1);
  });
});

test('a block hides the check-ins in both directions', async () => {
  const location = await createLocation(server);
  const blocker = await createCheckedInPlayer(server, location);
  const blocked = await createCheckedInPlayer(server, location);
  await server.database
    .insert(blocks)
    .values({blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.now()});
  for (const viewer of [blocker, blocked]) {
    expect((await getDetail(location, viewer)).checkIns).toMatchObject([{userId: viewer.id}]);
  }
});
