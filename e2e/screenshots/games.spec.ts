import {randomUUID} from 'node:crypto';
import {reservations} from '../../server/src/modules/reservations/tables.ts';
import {createEndCommand, createGameClient} from '../../server/test/support/gameClient.ts';
import {createLiveGame} from '../../server/test/support/gameFactories.ts';
import {createSticker} from '../../server/test/support/stickerFactories.ts';
import type {TestServer} from '../../server/test/support/testServer.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {delayFailure} from '../support/delayFailure.ts';
import {createLocation, createPlayer, test} from '../support/fixtures.ts';
import {enterEnd, enterWinningEnd, resumeGame} from '../support/game.ts';

const LONG_NAME = 'Marie-Christine Vandenbroucken';
const MAX_LOBBY_PLAYERS = 6;
const HOUR_MS = 3_600_000;

async function setUpDoublette(server: TestServer, score: [number, number]) {
  const {courts} = await createLocation(server);
  const player = await createPlayer(server, {rating: 1042});
  const partner = await createPlayer(server, {displayName: 'Anouk Visser', rating: 1108});
  const opponent = await createGameClient(server, {displayName: 'Joris Bakker', rating: 1164});
  const fourthPlayer = await createPlayer(server, {displayName: LONG_NAME, rating: 986});
  const game = await createLiveGame(server, {
    court: courts[1],
    teamA: [player, partner],
    teamB: [opponent, fourthPlayer],
    score,
    startedAt: new Date(Date.now() - 38 * 60_000),
  });
  return {courts, player, opponent, game};
}

test('play', async ({server, openPhone}) => {
  await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.press('Play', 'tab');
  await captureScreen(phone, 'play-introduction');
  await phone.press('No sticker?');
  await captureScreen(phone, 'play-choose-location');
  await phone.press('Close');
  await phone.press('Scan a court');
  await captureScreen(phone, 'play-scanner');
  await phone.scanCode((await createSticker(server)).url);
  await phone.expectText("isn't linked yet");
  await captureScreen(phone, 'court-code-unlinked');
  await phone.press('Back');
  await phone.press('Type the code');
  await phone.fill('Court code', 'ACDE-FH');
  await phone.press('Find the court');
  await captureScreen(phone, 'play-code-invalid');
  await phone.fill('Court code', 'acde-fhjk-mnpr');
  await phone.press('Find the court');
  await phone.expectText('not a court code');
  await captureScreen(phone, 'court-code-unknown');
  await phone.press('Try another code');
  await phone.updateSettings({cameraPermission: 'blocked', isOnline: false});
  await captureScreen(phone, 'play-denied');
});

test('lobby', async ({server, openPhone}) => {
  const {courts} = await createLocation(server);
  const player = await createPlayer(server, {rating: 1042});
  const phone = await openPhone({player});
  await phone.openLink(`carreau://courts/${courts[1].id}`);
  await phone.expectText('Team B needs one more player');
  for (const [displayName, rating] of [
    ['Anouk Visser', 1108],
    [LONG_NAME, 1164],
  ] as const) {
    await (await createGameClient(server, {displayName, rating})).joinLobby(courts[1]);
  }
  await phone.expectText(LONG_NAME);
  await captureScreen(phone, 'lobby');
  await captureScreen(phone, 'lobby-teams', phone.getControl(/^Anouk Visser/));
  await phone.press(/^Anouk Visser/);
  await captureScreen(phone, 'lobby-player-menu');
  await phone.press('Close');
  await phone.press('Back');
  await phone.updateSettings({isOnline: false});
  await phone.openLink(`carreau://courts/${courts[1].id}`);
  await captureScreen(phone, 'lobby-offline');
  await phone.updateSettings({isOnline: true});
  await phone.expectText('Anouk Visser');
  // The app corrects the phone's clock by any response, so none may arrive after the jump.
  await phone.page.route('**/api/**', () => {});
  await phone.page.clock.setFixedTime(Date.now() + HOUR_MS);
  await phone.expectText('Time is up');
  await captureScreen(phone, 'lobby-expired');
});

test('full lobby', async ({server, openPhone}) => {
  const [court] = (await createLocation(server)).courts;
  for (let index = 0; index < MAX_LOBBY_PLAYERS; index++) {
    await (await createGameClient(server)).joinLobby(court);
  }
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.openLink(`carreau://courts/${court.id}`);
  await phone.expectText('already has six players');
  await captureScreen(phone, 'lobby-full');
});

test('summary without cached data', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  const gameId = randomUUID();
  const failRequests = await delayFailure(phone, new RegExp(`/games/${gameId}$`));
  await phone.openLink(`carreau://games/${gameId}`);
  await captureScreen(phone, 'game-summary-loading');
  failRequests();
  await phone.expectText("That didn't load");
  await captureScreen(phone, 'game-summary-error');
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'game-summary-offline');
});

test('joining from a location', async ({server, openPhone}) => {
  const {id, courts} = await createLocation(server);
  const creator = await createGameClient(server, {displayName: LONG_NAME});
  const {game} = await creator.joinLobby(courts[1]);
  await server.database.insert(reservations).values({
    courtId: courts[1].id,
    userId: creator.id,
    start: new Date(Date.now() - HOUR_MS),
    end: new Date(Date.now() + HOUR_MS),
    createdAt: new Date(),
  });
  const player = await createPlayer(server);
  const phone = await openPhone({player});
  await phone.openLink(`carreau://locations/${id}`);
  await captureScreen(phone, 'open-lobbies', phone.getControl(/^Court 2/));
  await phone.press('Start game');
  await captureScreen(phone, 'choose-court');
  await phone.press(/^Court 2/);
  await phone.expectText('reserved now');
  await captureScreen(phone, 'lobby-guest-reserved');
  await creator.sendCommand({type: 'remove_player', gameId: game.id, userId: player.id});
  await phone.expectText("You're not in this game");
  await captureScreen(phone, 'lobby-removed');
});

test('live score', async ({server, openPhone}) => {
  const {player} = await setUpDoublette(server, [7, 8]);
  const phone = await openPhone({player});
  await resumeGame(phone);
  await captureScreen(phone, 'live-score');
  await phone.updateSettings({isOnline: false});
  await enterEnd(phone, 'A', 3);
  await enterEnd(phone, 'A', 1);
  await captureScreen(phone, 'live-score-offline');
  await phone.press('Undo last end');
  await captureScreen(phone, 'live-score-undo');
  await phone.press('Cancel');
  await enterEnd(phone, 'A', 3);
  await captureScreen(phone, 'live-score-max-13');
  await phone.press('Cancel');
  await enterWinningEnd(phone, 'A', 2);
  await captureScreen(phone, 'live-score-win-pending');
  await phone.updateSettings({isOnline: true});
  await phone.expectText('You won!');
  await captureScreen(phone, 'game-summary');
});

test('conflict', async ({server, openPhone}) => {
  const {player, opponent, game} = await setUpDoublette(server, [4, 5]);
  const phone = await openPhone({player});
  await resumeGame(phone);
  await phone.updateSettings({isOnline: false});
  await enterEnd(phone, 'A', 3);
  await enterEnd(phone, 'B', 1);
  await opponent.sendCommand(createEndCommand(game, 'A', 2));
  await phone.updateSettings({isOnline: true});
  await phone.expectText('The scores differ');
  await captureScreen(phone, 'live-score-conflict');
  await opponent.sendCommand({type: 'abandon_game', gameId: game.id});
  await captureScreen(phone, 'live-score-conflict-abandoned');
  await phone.press('Discard my 2 ends');
  await phone.expectText('Game abandoned');
  await captureScreen(phone, 'game-summary-abandoned');
});

test('second game', async ({server, openPhone}) => {
  const {player, courts} = await setUpDoublette(server, [11, 8]);
  const phone = await openPhone({player});
  await phone.press('Play', 'tab');
  await phone.expectText('Live game');
  await captureScreen(phone, 'live-game-bar');
  await phone.openLink(`carreau://courts/${courts[0].id}`);
  await captureScreen(phone, 'lobby-in-live-game');
  await phone.press('Abandon it and join');
  await captureScreen(phone, 'abandon-game');
  await phone.press('Abandon game');
  await phone.expectText('Team B needs one more player');
});
