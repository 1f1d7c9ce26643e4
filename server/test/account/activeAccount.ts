import {createGameClient} from '../support/gameClient.ts';
import {createPlayer, SARPHATIPARK} from '../support/factories.ts';
import {signInOperator} from '../support/backofficeClient.ts';
import {createFinishedGame, createLiveGame} from '../support/gameFactories.ts';
import {createOpenClub, getClubDate, requestBooking} from '../support/reservationFactories.ts';
import {createFriend, createGroup, sendBuzz} from '../support/social.ts';
import {createStickerRequest} from '../support/stickerFactories.ts';
import type {TestServer} from '../support/testServer.ts';

export const PERSONAL_DATA = {
  email: 'quirine@example.com',
  displayName: 'Quirine Zwartjes',
  street: 'Quellijnstraat',
};

export type ActiveAccount = Awaited<ReturnType<typeof createActiveAccount>>;

/** A player who used every feature, with a live game, an open socket and a queued mail. */
export async function createActiveAccount(server: TestServer) {
  const {email, displayName, street} = PERSONAL_DATA;
  const player = await createGameClient(server, {email, displayName});
  const {api} = player;
  const operator = await signInOperator(server);
  await server.api.post('/auth/request-code').send({email}).expect(204);
  await api.put('/me/push-token').send({token: 'device-token'}).expect(204);

  const location = (
    await api.post('/locations').set('Idempotency-Key', 'key').send(SARPHATIPARK).expect(201)
  ).body;
  const {
    id: locationId,
    lat,
    lon,
    courts: [{id: courtId}],
  } = location;
  await api.post('/check-ins').send({locationId, lat, lon, accuracyMeters: 10}).expect(201);
  await api
    .post(`/locations/${locationId}/reports`)
    .send({reason: 'other', comment: `Ask ${displayName}`});

  const stickerRequest = await createStickerRequest(server, player, {
    recipientName: displayName,
    street,
  });
  await operator.submit(`/sticker-requests/${stickerRequest.id}/ship`);
  const [stickerCode] = stickerRequest.codes;
  await api.post(`/stickers/${stickerCode}/link`).send({courtId}).expect(200);

  const accessRequest = await api
    .post('/access-requests')
    .send({locationId, clubName: 'Les Pointeurs', role: 'Secretary'})
    .expect(201);
  await operator.submit(`/club-access/requests/${accessRequest.body.id}/grant`);

  const club = await createOpenClub(server);
  const slot = {date: getClubDate(server, 3), time: '14:00'};
  await requestBooking(player, club, slot).expect(201);
  const cancelledBooking = await requestBooking(player, club, {...slot, time: '15:00'}).expect(201);
  await club.boardMember.api
    .post(`/clubs/${club.id}/reservations/${cancelledBooking.body.id}/cancel`)
    .send({reason: `Sorry, ${displayName}`});

  const friend = await createFriend(server, player);
  const [requester, blockedPlayer, blocker] = await Promise.all(
    [1, 2, 3].map(() => createPlayer(server)),
  );
  await requester.api.put(`/friends/${player.id}`).expect(200);
  await api.put(`/blocks/${blockedPlayer.id}`).expect(204);
  await blocker.api.put(`/blocks/${player.id}`).expect(204);
  await createGroup(player, [friend]);
  await createGroup(player, [], `${displayName} alone`);
  await sendBuzz(player, [friend], {message: `Greetings from ${displayName}`});
  const receivedBuzz = await sendBuzz(friend, [player]);
  await api.put(`/buzzes/${receivedBuzz.id}/reply`).send({reply: 'join'}).expect(200);

  const gameValues = {court: {id: courtId, locationId}, teamA: [player], teamB: [friend]};
  const finishedGame = await createFinishedGame(server, gameValues);
  const liveGame = await createLiveGame(server, gameValues);
  await player.enterEnd(liveGame, 'A', 2);

  return {player, friend, locationId, stickerCode, club, slot, finishedGame, liveGame};
}
