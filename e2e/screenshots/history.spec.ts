import {insertDemoData} from '../../server/dev/demo/index.ts';
import {setUpGameRecorder} from '../../server/test/support/gameRecorder.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {delayFailure} from '../support/delayFailure.ts';
import {createLocation, createPlayer, signInUser, test} from '../support/fixtures.ts';

const LONG_NAME = 'Marie-Antoinette Vandenbroucke';

test('history with games', async ({server, openPhone}) => {
  const {players} = await insertDemoData(server.context);
  const phone = await openPhone({player: await signInUser(server, players.sanne)});
  await phone.press('History', 'tab');
  await phone.expectText('Won +');
  await captureScreen(phone, 'history-games');
  await phone.press('Stats', 'tab');
  await phone.expectText('Playing strength');
  await captureScreen(phone, 'history-stats');
});

test('history offline with a long name', async ({server, openPhone}) => {
  const {player, recordGame, recordAbandonedGame} = await setUpGameRecorder(server);
  const location = await createLocation(server, {name: 'Koninklijke Petanqueclub De Leie'});
  await recordGame({
    location,
    score: [12, 13],
    teamB: [await createPlayer(server, {displayName: LONG_NAME})],
  });
  await recordAbandonedGame();
  const phone = await openPhone({player});
  await phone.press('History', 'tab');
  await phone.expectText(LONG_NAME);
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'history-games-offline');
  await phone.press('Stats', 'tab');
  await phone.expectText('Playing strength');
  await captureScreen(phone, 'history-stats-offline');
});

test('empty history', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.press('History', 'tab');
  await phone.expectText('Start your first game');
  await captureScreen(phone, 'history-games-empty');
  await phone.press('Stats', 'tab');
  await phone.expectText('Finish a game');
  await captureScreen(phone, 'history-stats-empty');
});

test('history without cached data', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server), settings: {isOnline: false}});
  await phone.press('History', 'tab');
  await captureScreen(phone, 'history-offline');
  const failRequests = await delayFailure(phone, /\/api\/(games|me\/stats)$/);
  await phone.updateSettings({isOnline: true});
  await captureScreen(phone, 'history-loading');
  await phone.press('Stats', 'tab');
  await captureScreen(phone, 'history-stats-loading');
  await phone.press('Games', 'tab');
  failRequests();
  await phone.expectText("That didn't load");
  await captureScreen(phone, 'history-error');
});

test('leaderboard', async ({server, openPhone}) => {
  const {player, opponent, location, recordGame} = await setUpGameRecorder(server);
  const boss = await createPlayer(server, {displayName: LONG_NAME});
  for (const displayName of ['Joris Bakker', 'Maud Dekker', 'Luc Lambert']) {
    const teamA = [await createPlayer(server, {displayName})];
    await recordGame({teamA, teamB: [opponent]});
    await recordGame({teamA, teamB: [boss], score: [7, 13]});
  }
  await recordGame({score: [9, 13]});
  const phone = await openPhone({player});
  await phone.openLink(`carreau://locations/${location.id}`);
  await captureScreen(phone, 'leaderboard', phone.getControl(/^Rank 2,/, 'group'));
  await phone.openLink(
    `carreau://locations/${(await createLocation(server, {name: 'Museumplein'})).id}`,
  );
  await captureScreen(phone, 'leaderboard-empty', phone.getText('No boss yet'));
});

test('leaderboard without cached data', async ({server, openPhone}) => {
  const {id} = await createLocation(server);
  const phone = await openPhone({player: await createPlayer(server)});
  const failRequests = await delayFailure(phone, /\/leaderboard$/);
  await phone.openLink(`carreau://locations/${id}`);
  const heading = phone.getControl('Leaderboard', 'heading');
  await captureScreen(phone, 'leaderboard-loading', heading);
  failRequests();
  await phone.expectText("That didn't load");
  await captureScreen(phone, 'leaderboard-error', heading);
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'leaderboard-offline', heading);
});
