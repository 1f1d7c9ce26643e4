import {expect, test} from '../support/fixtures.ts';
import {
  enterEnd,
  enterWinningEnd,
  expectScore,
  getEnds,
  openLiveGame,
  scanWithPlayTab,
  setUpCourt,
} from '../support/game.ts';

test('the game reopens after an app kill with no network, and its ends count once', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone});
  await sanne.updateSettings({isOnline: false});
  await enterEnd(sanne, 'A', 3);
  await enterEnd(sanne, 'B', 1);
  await expectScore(sanne, [3, 1]);

  await sanne.restart();
  await expectScore(sanne, [3, 1]);
  await sanne.updateSettings({isOnline: true});

  await expectScore(anouk, [3, 1]);
  await expect(getEnds(anouk)).toHaveCount(2);
});

test('an end that both players entered counts once, and the queue continues', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone});
  await sanne.updateSettings({isOnline: false});
  await enterEnd(sanne, 'A', 3);
  await enterEnd(sanne, 'B', 1);
  await enterEnd(anouk, 'A', 3);
  await expect(anouk.getControl('End 1: Team A scored 3', 'listitem')).toBeVisible();

  await sanne.updateSettings({isOnline: true});

  await sanne.expectText('already entered');
  await expectScore(anouk, [3, 1]);
});

test('the conflict sheet shows both versions, and adds the end that was missing', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone});
  await sanne.updateSettings({isOnline: false});
  await enterEnd(sanne, 'A', 3);
  await enterEnd(sanne, 'B', 1);
  await enterEnd(anouk, 'A', 2);
  await expect(anouk.getControl('End 1: Team A scored 2', 'listitem')).toBeVisible();

  await sanne.updateSettings({isOnline: true});
  await sanne.expectText('End 1: Team A scored 3');
  await sanne.expectText('Already entered: Team A scored 2');
  await sanne.press('Add 1 end');

  await expectScore(anouk, [2, 1]);
  await expectScore(sanne, [2, 1]);
});

test('a summary opens offline after a restart', async ({server, openPhone}) => {
  const {game, sanne} = await openLiveGame({server, openPhone}, [11, 8]);
  await enterWinningEnd(sanne, 'A', 2);
  await sanne.expectText('You won!');
  await sanne.page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, value]) => key.endsWith(':queries') && value.includes('"finished"'),
    ),
  );

  await sanne.updateSettings({isOnline: false, initialUrl: `carreau://games/${game.id}`});
  await sanne.restart();

  await sanne.expectText('You won!');
});

test('a rematch puts both players in a new lobby on the same court', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone}, [11, 8]);
  await enterWinningEnd(sanne, 'A', 2);

  await anouk.press('Rematch');
  await anouk.expectText('Team B needs one more player');
  await sanne.press('Rematch');
  await anouk.press('Start');

  await expectScore(sanne, [0, 0]);
});

test('without a sticker, a second player joins from Location Detail', async ({
  server,
  openPhone,
}) => {
  const {location, sanne, anouk} = await setUpCourt({server, openPhone});
  await sanne.openLink(`carreau://locations/${location.id}`);
  await sanne.press('Start game');
  await sanne.press(/^Court 3/);
  await sanne.expectText('Team B needs one more player');

  await anouk.openLink(`carreau://locations/${location.id}`);
  await anouk.press(/^Court 3.*Sanne Evers/);

  await sanne.expectText('The teams are complete');
});

test('when the creator goes back, the next player takes the lobby over', async ({
  server,
  openPhone,
}) => {
  const {sticker, sanne, anouk} = await setUpCourt({server, openPhone});
  await scanWithPlayTab(sanne, sticker.url);
  await sanne.expectText('Team B needs one more player');
  await scanWithPlayTab(anouk, sticker.url);
  await anouk.expectText('Waiting for Sanne Evers to start');

  await sanne.press('Back');

  await expect(anouk.getControl('Start')).toBeVisible();
});

test('the score keys fit a 320×640 phone without scrolling', async ({server, openPhone}) => {
  const {sanne} = await openLiveGame({server, openPhone}, [11, 8]);
  await sanne.page.setViewportSize({width: 320, height: 640});

  const keys = await sanne.getControl(/^Team [AB] scored \d$/).all();

  expect(keys).toHaveLength(12);
  for (const element of [...keys, sanne.getControl(/^Team A, /, 'group')]) {
    await expect(element).toBeInViewport({ratio: 1});
  }
});
