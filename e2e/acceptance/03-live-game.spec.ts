import {expect, test} from '../support/fixtures.ts';
import {enterEnd, expectScore, scanWithPlayTab, setUpCourt} from '../support/game.ts';

test('two players scan one sticker, and an end reaches the other phone within 2 seconds', async ({
  server,
  openPhone,
}) => {
  const {sticker, sanne, anouk} = await setUpCourt({server, openPhone});

  await scanWithPlayTab(sanne, sticker.url);
  await sanne.expectText('Team B needs one more player');
  await scanWithPlayTab(anouk, sticker.url);

  await sanne.expectText('Anouk Visser');
  await anouk.expectText('Waiting for Sanne Evers to start');
  await expect(anouk.getControl(/^1v1/, 'radio')).toBeChecked();

  await sanne.press('Start');
  await expectScore(anouk, [0, 0]);
  await enterEnd(sanne, 'A', 2);

  await expectScore(anouk, [2, 0], {timeout: 2000});
});
