import {readFileSync} from 'node:fs';
import {listReleaseVersions, readRelease} from '../../server/test/storedData/release.ts';
import type {TestServer} from '../../server/test/support/testServer.ts';
import {createReleaseTest, getFixtureUrl} from '../storedData/release.ts';
import {openNearbyLocation} from '../support/courts.ts';
import {expect} from '../support/fixtures.ts';
import {expectScore} from '../support/game.ts';

const CORRUPTIONS = {
  truncated: (text: string) => text.slice(0, text.length / 2),
  'of the wrong shape': () => JSON.stringify({version: 1, data: {id: 1, clientState: []}}),
};

for (const version of listReleaseVersions()) {
  const test = createReleaseTest(version);
  const {id: userId, token} = readRelease(version).player;
  const storage: Record<string, string> = {
    ...JSON.parse(readFileSync(getFixtureUrl(version), 'utf8')),
    'preview:keychain': token,
  };

  /** The server has 4–3; the two queued ends make it 7–4. */
  async function expectQueuedEndsOnServer({api}: TestServer) {
    await expect
      .poll(async () => (await api.get('/games/current').auth(token, {type: 'bearer'})).body.game)
      .toMatchObject({scoreA: 7, scoreB: 4});
  }

  test.describe(`the phone storage of release ${version}`, () => {
    test('opens offline with everything in it', async ({openPhone}) => {
      const phone = await openPhone({storage, settings: {isOnline: false, languageTag: 'nl-NL'}});

      await test.step('live game and queued ends', async () => {
        await expectScore(phone, [7, 4]);
        await phone.expectText('2 ends are saved');
        await phone.press('Back');
      });

      await test.step('locations and recent searches', async () => {
        await phone.press('Expand the list');
        await openNearbyLocation(phone, 'Sarphatipark');
        await phone.expectText('1073 CZ');
        await phone.expectText('Anouk Visser');
        await phone.press('Back');
        await phone.press('Place or postcode');
        await phone.expectText('Recent searches');
        await phone.page.getByRole('button', {name: /Liège/}).first().click();
      });

      await test.step('history and stats', async () => {
        await phone.press('History', 'tab');
        await expect(phone.getControl(/^Won 13–8/)).toBeVisible();
        await phone.press('Stats', 'tab');
        await expect(phone.getControl(/^Rating chart: from 1000 .* to 1016/, 'img')).toBeVisible();
      });

      await test.step('inbox', async () => {
        await phone.press(/^Buzz/, 'tab');
        await phone.expectText('Boules tonight?');
      });

      await test.step('user, preferences and reservations', async () => {
        await phone.press('Map', 'tab');
        await phone.press('Profile');
        await phone.expectText('sanne@example.com');
        await expect(phone.getControl(/^Language.*English/)).toBeVisible();
        await expect(phone.getControl(/^Theme.*Light/)).toBeVisible();
        await phone.press('My reservations');
        await phone.expectText('Boulesclub De Amstel');
        await phone.press('Back');
        await phone.press('Back');
      });

      await test.step('reading position', async () => {
        await phone.press('Rules', 'tab');
        await phone.expectText('Throwing · Dead boules');
      });
    });

    test('sends its queued ends to the current server', async ({server, openPhone}) => {
      await openPhone({storage});

      await expectQueuedEndsOnServer(server);
    });

    // Without the user the app starts signed out, and the queue waits for the next sign-in.
    const intactKeys = ['preview:keychain', 'device:user', `queue:${userId}:commands`];

    for (const [description, corrupt] of Object.entries(CORRUPTIONS)) {
      test(`starts and keeps the queue when the other entries are ${description}`, async ({
        server,
        openPhone,
      }) => {
        const entries = Object.entries(storage).map(([key, text]) => [
          key,
          intactKeys.includes(key) ? text : corrupt(text),
        ]);
        const phone = await openPhone({
          storage: Object.fromEntries(entries),
          settings: {isOnline: false},
        });
        await phone.press('History', 'tab');

        await phone.updateSettings({isOnline: true});

        await expectQueuedEndsOnServer(server);
        await expect(phone.getControl(/^Won 13–8/)).toBeVisible();
      });
    }
  });
}
