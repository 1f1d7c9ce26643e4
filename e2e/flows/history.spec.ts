import {setUpGameRecorder} from '../../server/test/support/gameRecorder.ts';
import {createLocation, expect, test} from '../support/fixtures.ts';
import type {Phone} from '../support/phone.ts';

function waitUntilCached({page}: Phone, text: string) {
  return page.waitForFunction(
    expectedText =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith('cache:') && value.includes(expectedText),
      ),
    text,
  );
}

test('history, stats and a summary open offline after a restart', async ({server, openPhone}) => {
  const {player, recordGame} = await setUpGameRecorder(server);
  const game = await recordGame();
  const phone = await openPhone({player});
  await waitUntilCached(phone, game.id);
  await waitUntilCached(phone, 'ratingHistory');

  await phone.updateSettings({isOnline: false});
  await phone.restart();
  await phone.press('History', 'tab');
  await phone.expectText('This is what your phone saved');
  await phone.press('Stats', 'tab');
  await expect(phone.getControl(/^Rating chart: from 1000 .* to 1016/, 'img')).toBeVisible();
  await phone.press('Games', 'tab');
  await phone.press(/^Won 13–8/);
  await expect(phone.getControl(/^Rematch/)).toBeVisible();
});

test('scrolling loads older games', async ({server, openPhone}) => {
  const {player, recordGame} = await setUpGameRecorder(server);
  await recordGame({score: [0, 13]});
  for (let index = 0; index < 20; index++) {
    await recordGame();
  }
  const phone = await openPhone({player});
  await phone.press('History', 'tab');
  await phone
    .getControl(/^Won 13–8/)
    .first()
    .hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    await expect(phone.getControl(/^Lost 0–13/)).toBeInViewport({timeout: 500});
  }).toPass();
});

test('the filter shows the games of one location', async ({server, openPhone}) => {
  const {player, recordGame} = await setUpGameRecorder(server);
  await recordGame({location: await createLocation(server, {name: 'Museumplein'})});
  await recordGame();
  const phone = await openPhone({player});
  await phone.press('History', 'tab');
  await phone.press('Museumplein', 'radio');
  await expect(phone.getControl(/^Won 13–8/)).toHaveText([/Museumplein/]);
});
