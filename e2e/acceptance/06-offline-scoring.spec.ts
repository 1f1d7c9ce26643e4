import {expect, test} from '../support/fixtures.ts';
import {enterEnd, expectScore, openLiveGame} from '../support/game.ts';

test('two ends entered offline reach the other phone after reconnecting', async ({
  server,
  openPhone,
}) => {
  const {sanne, anouk} = await openLiveGame({server, openPhone}, [4, 3]);

  await sanne.updateSettings({isOnline: false});
  await enterEnd(sanne, 'A', 3);
  await enterEnd(sanne, 'B', 1);
  await sanne.expectText("You're offline. 2 ends are saved and will sync.");
  await expectScore(anouk, [4, 3]);

  await sanne.updateSettings({isOnline: true});

  await expectScore(anouk, [7, 4]);
  await expectScore(sanne, [7, 4]);
  await expect(sanne.getControl(/waiting to sync/, 'listitem')).toHaveCount(0);
});
