import {randomUUID} from 'node:crypto';
import {addHours, subHours, subMinutes} from 'date-fns';
import {insertCode} from '../../src/modules/auth/codeQueries.ts';
import {calculateKeyedHash, generateToken, hashToken} from '../../src/modules/auth/hashing.ts';
import {joinLobby} from '../../src/modules/games/joinService.ts';
import type {CourtRow} from '../../src/modules/locations/tables.ts';
import {applyAuditedChange} from '../../src/modules/operators/auditService.ts';
import {insertSession} from '../../src/modules/operators/sessionQueries.ts';
import {storeUpload} from '../../src/modules/operators/uploadService.ts';
import {markRequestShipped} from '../../src/modules/stickers/requestService.ts';
import {createLocation, createPlayer, moveNorth, type TestPlayer} from '../support/factories.ts';
import {createFinishedGame, createLiveGame} from '../support/gameFactories.ts';
import {
  createOpenClub,
  insertAccessRequest,
  insertReservation,
} from '../support/reservationFactories.ts';
import {createFriend, createGroup, sendBuzz} from '../support/social.ts';
import {createSticker, createStickerRequest} from '../support/stickerFactories.ts';
import {OPERATOR_EMAIL, type TestServer} from '../support/testServer.ts';

export const SIGN_IN_CODE = '482913';
export const IMPORT_FILE = 'name,lat,lon\nCitadelpark,51.0377,3.7198\n';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function createResource(player: TestPlayer, path: string, body: object) {
  const request = player.api.post(path).set('Idempotency-Key', randomUUID()).send(body);
  return (await request.expect(201)).body;
}

function insertSignInCode({context, database, clock}: TestServer, audience: string, email: string) {
  return insertCode(database, {
    emailHash: calculateKeyedHash(context.config, audience, email),
    ipHash: calculateKeyedHash(context.config, '192.0.2.1'),
    codeHash: calculateKeyedHash(context.config, audience, email, SIGN_IN_CODE),
    isSent: true,
    createdAt: subMinutes(clock.now(), 1),
  });
}

async function createContacts(server: TestServer, player: TestPlayer, locationId: string) {
  const friend = await createFriend(server, player, {email: 'joris@example.com', language: 'nl'});
  const secondFriend = await createFriend(server, player, {displayName: 'Élise Dubois'});
  const blockedPlayer = await createPlayer(server, {displayName: 'Bram Smit'});
  await player.api.put(`/blocks/${blockedPlayer.id}`).expect(204);
  await player.api.put('/me/push-token').send({token: 'stored-push-token'}).expect(204);
  const group = await createGroup(player, [friend]);
  const buzz = await sendBuzz(friend, [player], {
    groupId: group.id,
    locationId,
    proposedAt: '2027-05-12T17:00:00.000Z',
    message: 'Boules tonight? ☀️',
  });
  return {friend, secondFriend, blockedPlayer, group, buzz};
}

async function createGames(server: TestServer, player: TestPlayer, courts: CourtRow[]) {
  const opponent = await createPlayer(server, {displayName: 'Anouk Visser'});
  const teams = {court: courts[0], teamA: [player], teamB: [opponent]};
  const startedAt = subHours(server.clock.now(), 24);
  const finishedGame = await createFinishedGame(server, {...teams, startedAt});
  const liveGame = await createLiveGame(server, {...teams, score: [4, 3]});

  const lobbyCreator = await createPlayer(server, {displayName: 'Lucas Peeters'});
  const lobbyGuest = await createPlayer(server, {displayName: 'Mila Janssens'});
  const command = {type: 'join_lobby', courtId: courts[1].id} as const;
  await joinLobby(server.context, lobbyCreator.id, {...command, clientId: 'join-1'});
  const {game: lobby} = await joinLobby(server.context, lobbyGuest.id, {
    ...command,
    clientId: 'join-2',
  });
  return {finishedGame, liveGame, lobby, lobbyCreator, lobbyGuest};
}

async function createClubs(server: TestServer, player: TestPlayer) {
  const club = await createOpenClub(server);
  const otherClub = await createOpenClub(server, {name: 'Pétanque Oost'});
  const {boardMember} = club;
  const {blockedDates} = await createResource(boardMember, `/clubs/${club.id}/blocked-dates`, {
    firstDate: '2027-05-20',
    lastDate: '2027-05-21',
    courtIds: [club.location.courts[0].id],
    reason: 'Maintenance',
  });
  const slot = {date: '2027-05-13', time: '19:00'};
  const reservation = await insertReservation(server, player, club, slot);
  const cancelled = await insertReservation(server, player, club, {...slot, courtNumber: 2});
  await boardMember.api
    .post(`/clubs/${club.id}/reservations/${cancelled.id}/cancel`)
    .send({reason: 'Club championship'})
    .expect(204);
  const accessRequest = await insertAccessRequest(server, {
    userId: player.id,
    locationId: otherClub.location.id,
    clubName: otherClub.name,
  });
  return {club, otherClub, block: blockedDates[0], reservation, accessRequest};
}

async function createStickers(server: TestServer, player: TestPlayer, courtId: string) {
  const shippedStickerRequest = await createStickerRequest(server, player, {quantity: 1});
  await applyAuditedChange(server.context, OPERATOR_EMAIL, {
    action: 'sticker_request_shipped',
    subjectId: shippedStickerRequest.id,
    apply: transaction => markRequestShipped(server.context, transaction, shippedStickerRequest.id),
  });
  server.clock.advance({seconds: 1});
  return {
    shippedStickerRequest,
    stickerRequest: await createStickerRequest(server, player),
    linkedSticker: await createSticker(server, {courtId}),
  };
}

async function createOperator({context, database, clock}: TestServer) {
  const token = generateToken();
  await insertSession(database, {
    tokenHash: hashToken(token),
    email: OPERATOR_EMAIL,
    expiresAt: addHours(clock.now(), 12),
  });
  return {token, csrfToken: calculateKeyedHash(context.config, 'csrf', token)};
}

/** Fixes the clock and writes rows to every table. `player` owns or takes part in nearly all of them. */
export async function createScenario(server: TestServer) {
  server.clock.set('2027-05-12T08:00:00Z');
  const player = await createPlayer(server, {email: 'sanne@example.com'});
  const location = await createLocation(server, {createdBy: player.id});
  const position = {...moveNorth(location, 77), accuracyMeters: 12};
  await createResource(player, '/check-ins', {locationId: location.id, ...position});
  await insertSignInCode(server, 'player', player.email);
  await insertSignInCode(server, 'operator', OPERATOR_EMAIL);
  return {
    player,
    location,
    position,
    unrelatedPlayer: await createPlayer(server, {displayName: 'Tom Mulder'}),
    operator: await createOperator(server),
    report: await createResource(player, `/locations/${location.id}/reports`, {
      reason: 'wrong_details',
      comment: 'There are five courts now',
    }),
    uploadId: await storeUpload(server.context, {
      fileName: 'courts.csv',
      sourceCredit: 'Stad Gent',
      bytes: Buffer.from(IMPORT_FILE),
    }),
    ...(await createContacts(server, player, location.id)),
    ...(await createGames(server, player, location.courts)),
    ...(await createStickers(server, player, location.courts[0].id)),
    ...(await createClubs(server, player)),
  };
}
