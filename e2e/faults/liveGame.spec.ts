import {expect} from '../support/fixtures.ts';
import {enterEnd, expectScore, getEnds, openLiveGame} from '../support/game.ts';
import {OUTAGES, test} from './productionServer.ts';

const RECOVERY = {timeout: 60_000};

for (const [name, startOutage] of Object.entries(OUTAGES)) {
  test(`ends entered around ${name} count once on both phones`, async ({server, openPhone}) => {
    const {sanne, anouk} = await openLiveGame({server, openPhone});
    await enterEnd(sanne, 'A', 2);
    await expectScore(anouk, [2, 0]);

    const [endOutage] = await Promise.all([startOutage(server), enterEnd(sanne, 'B', 1)]);
    await expectScore(sanne, [2, 1]);
    await enterEnd(sanne, 'A', 3);
    await sanne.expectText(/saved and will sync/);
    await endOutage();

    await expectScore(anouk, [5, 1], RECOVERY);
    await expect(sanne.getControl(/waiting to sync/, 'listitem')).toHaveCount(0, RECOVERY);
    await expect(getEnds(anouk)).toHaveCount(3);
  });
}
