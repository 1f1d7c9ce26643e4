import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {courts} from '../../src/modules/locations/tables.ts';
import {
  createClub,
  createLocation,
  createPlayer,
  moveNorth,
  SARPHATIPARK,
  type TestPlayer,
} from '../support/factories.ts';
import {createSticker, createStickerRequest} from '../support/stickerFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function createRegistrarScenario(locationValues: object = {}) {
  const registrar = await createPlayer(server);
  const location = await createLocation(server, {createdBy: registrar.id, ...locationValues});
  return {
    registrar,
    location,
    courtId: location.courts[1].id,
    code: (await createSticker(server)).code,
  };
}

function link(player: TestPlayer, code: string, courtId: string, position?: object) {
  return player.api.post(`/stickers/${code}/link`).send({courtId, position});
}

function createFix(distanceMeters: number, accuracyMeters = 10) {
  return {...moveNorth(SARPHATIPARK, distanceMeters), accuracyMeters};
}

test.each(['unassigned', 'shipped'] as const)(
  'the registrar links a sticker that is %s, from anywhere',
  async status => {
    const {registrar, courtId} = await createRegistrarScenario();
    const {code} = await createSticker(server, {status});
    expect((await link(registrar, code, courtId)).body).toMatchObject({
      status: 'linked',
      court: {id: courtId, label: '2'},
    });
  },
);

test('a board member links from anywhere', async () => {
  const {location, code, courtId} = await createRegistrarScenario();
  const boardMember = await createPlayer(server);
  await createClub(server, {locationId: location.id, boardMemberIds: [boardMember.id]});
  expect((await link(boardMember, code, courtId)).status).toBe(200);
});

test('another player links at exactly 200 m', async () => {
  const {code, courtId} = await createRegistrarScenario();
  expect((await link(await createPlayer(server), code, courtId, createFix(200))).status).toBe(200);
});

test.each([
  ['position_required', undefined],
  ['distance_exceeded', createFix(201)],
  ['position_inaccurate', createFix(0, 101)],
])('another player is refused with %s', async (expectedCode, position) => {
  const {code, courtId} = await createRegistrarScenario();
  expect(await link(await createPlayer(server), code, courtId, position)).toMatchObject({
    status: 422,
    body: {code: expectedCode},
  });
});

test('a hidden location takes no sticker', async () => {
  const {registrar, code, courtId} = await createRegistrarScenario({status: 'hidden'});
  expect((await link(registrar, code, courtId)).body.code).toBe('location_hidden');
});

test('an unknown code cannot be linked', async () => {
  const {registrar, courtId} = await createRegistrarScenario();
  expect((await link(registrar, 'ACDE3467FHJK', courtId)).body.code).toBe('unknown_code');
});

test('of simultaneous links, one wins', async () => {
  const {location, code} = await createRegistrarScenario({courtCount: 8});
  const players = await Promise.all(location.courts.map(() => createPlayer(server)));
  const responses = await Promise.all(
    players.map((player, index) => link(player, code, location.courts[index].id, createFix(0))),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
});

test('a retry with the same Idempotency-Key succeeds again', async () => {
  const {registrar, code, courtId} = await createRegistrarScenario();
  await link(registrar, code, courtId).set('Idempotency-Key', 'key');
  expect((await link(registrar, code, courtId).set('Idempotency-Key', 'key')).status).toBe(200);
});

test('a sticker whose court is archived can be linked to another', async () => {
  const {registrar, location, code, courtId} = await createRegistrarScenario();
  await link(registrar, code, courtId);
  await server.database.update(courts).set({archivedAt: new Date()}).where(eq(courts.id, courtId));
  expect((await link(registrar, code, location.courts[0].id)).body.court.label).toBe('1');
});

test('a request counts its linked stickers', async () => {
  const {registrar, courtId} = await createRegistrarScenario();
  const {codes} = await createStickerRequest(server, registrar);
  await link(registrar, codes[0], courtId);
  expect((await registrar.api.get('/sticker-requests')).body.items[0].linkedCount).toBe(1);
});
