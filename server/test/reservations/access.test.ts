import {expect, test} from 'vitest';
import {
  grantAccessRequest,
  refuseAccessRequest,
  revokeBoardAccess,
} from '../../src/modules/clubs/service.ts';
import {createLocation, createPlayer, SARPHATIPARK, type TestPlayer} from '../support/factories.ts';
import {createOpenClub, waitForMails} from '../support/reservationFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const {database, context} = server;

const grant = (id: string) =>
  database.transaction(transaction => grantAccessRequest(context, transaction, id));
const refuse = (id: string) =>
  database.transaction(transaction => refuseAccessRequest(context, transaction, id));
const revoke = (clubId: string, userId: string) =>
  database.transaction(transaction => revokeBoardAccess(context, transaction, {clubId, userId}));
const requestAccess = (player: TestPlayer, locationId: string) =>
  player.api.post('/access-requests').send({locationId, clubName: 'De Gooiers', role: 'Secretary'});
const listItems = async (player: TestPlayer, path: string) =>
  (await player.api.get(path)).body.items;

async function createOpenRequest() {
  const player = await createPlayer(server);
  const location = await createLocation(server);
  const {body} = await requestAccess(player, location.id).expect(201);
  return {player, location, requestId: body.id as string};
}

test('registering a location as a club grants nothing', async () => {
  const player = await createPlayer(server);
  await player.api
    .post('/locations')
    .send({...SARPHATIPARK, isClub: true})
    .expect(201);
  expect(await listItems(player, '/clubs')).toEqual([]);
});

test('a new request is open and names its location', async () => {
  const {player} = await createOpenRequest();
  expect(await listItems(player, '/access-requests')).toMatchObject([
    {status: 'open', locationName: 'Sarphatipark'},
  ]);
});

test('a second open request for one location is refused', async () => {
  const {player, location} = await createOpenRequest();
  expect((await requestAccess(player, location.id)).body.code).toBe('access_already_requested');
});

test('a fourth open request is refused', async () => {
  const {player} = await createOpenRequest();
  await requestAccess(player, (await createLocation(server)).id);
  await requestAccess(player, (await createLocation(server)).id);
  expect((await requestAccess(player, (await createLocation(server)).id)).body.code).toBe(
    'access_request_limit_reached',
  );
});

test('a board member cannot request their own club', async () => {
  const club = await createOpenClub(server);
  expect((await requestAccess(club.boardMember, club.locationId)).body.code).toBe(
    'already_board_member',
  );
});

test('the grant creates the club, with reservations off until its set-up', async () => {
  const {player, requestId} = await createOpenRequest();
  await grant(requestId);
  expect(await listItems(player, '/clubs')).toMatchObject([
    {name: 'De Gooiers', usesReservations: false, needsSetup: true},
  ]);
});

test('a second board member joins the existing club unchanged', async () => {
  const club = await createOpenClub(server);
  const player = await createPlayer(server);
  await grant((await requestAccess(player, club.locationId)).body.id);
  expect(await listItems(player, '/clubs')).toMatchObject([
    {id: club.id, name: club.name, needsSetup: false},
  ]);
});

test('a request is decided once', async () => {
  const {requestId} = await createOpenRequest();
  await refuse(requestId);
  await expect(grant(requestId)).rejects.toMatchObject({code: 'access_request_closed'});
});

test('a refused player may ask again', async () => {
  const {player, location, requestId} = await createOpenRequest();
  await refuse(requestId);
  await requestAccess(player, location.id).expect(201);
});

test.each([
  ['grant', grant, 'You can now manage De Gooiers'],
  ['refusal', refuse, 'Your request for De Gooiers was declined'],
])('a %s is sent by e-mail', async (_name, decide, subject) => {
  await decide((await createOpenRequest()).requestId);
  expect(await waitForMails(server, 1)).toMatchObject([{subject}]);
});

test('a revocation is sent by e-mail', async () => {
  const club = await createOpenClub(server);
  await revoke(club.id, club.boardMember.id);
  expect((await waitForMails(server, 1))[0]?.subject).toBe(
    'Your access to Boulesclub De Amstel has ended',
  );
});

test('revoked access ends at once', async () => {
  const {id, boardMember} = await createOpenClub(server);
  await boardMember.api.get(`/clubs/${id}`).expect(200);
  await revoke(id, boardMember.id);
  await boardMember.api.get(`/clubs/${id}`).expect(403);
});
