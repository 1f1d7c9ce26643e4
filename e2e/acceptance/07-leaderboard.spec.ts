import {expect, test} from '../support/fixtures.ts';
import {enterWinningEnd, openLiveGame} from '../support/game.ts';

test('after a game, the leaderboard lists the winner with 4 points and the loser with 1', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone}, [11, 8]);
  await enterWinningEnd(sanne, 'A', 2);

  await anouk.press(/^Sarphatipark/);

  await expect(anouk.page.getByLabel(/Sanne Evers.*\b4 points/)).toBeVisible();
  await expect(anouk.page.getByLabel(/You.*\b1 point/)).toBeVisible();
});
