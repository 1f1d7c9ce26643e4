import {expect, test} from '../support/fixtures.ts';
import {enterEnd, expectScore, getEnds, openLiveGame, undoLastEnd} from '../support/game.ts';

test('undoing the last end reverts the score and shortens the end list on both phones', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone});
  await enterEnd(sanne, 'A', 2);
  await expectScore(anouk, [2, 0]);
  await enterEnd(anouk, 'B', 3);
  await expect(getEnds(sanne)).toHaveCount(2);

  await undoLastEnd(anouk);

  for (const phone of [sanne, anouk]) {
    await expectScore(phone, [2, 0]);
    await expect(getEnds(phone)).toHaveCount(1);
  }
});
