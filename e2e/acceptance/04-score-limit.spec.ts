import {expect, test} from '../support/fixtures.ts';
import {enterEnd, enterWinningEnd, expectScore, openLiveGame} from '../support/game.ts';

test('at 11–8, 3 points are refused and 2 finish the game with opposite rating changes', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone}, [11, 8]);

  await enterEnd(sanne, 'A', 3);
  await sanne.expectText('Max 13');
  await sanne.press('Cancel');
  await expectScore(sanne, [11, 8]);
  await expectScore(anouk, [11, 8]);

  await enterWinningEnd(sanne, 'A', 2);

  await sanne.expectText('You won!');
  await anouk.expectText('Team A won');
  for (const phone of [sanne, anouk]) {
    await expect(phone.getControl('Team A 13, Team B 8', 'group')).toBeVisible();
    await phone.expectText('+16');
    await phone.expectText('−16');
  }
});
