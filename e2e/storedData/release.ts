import {startReleaseServer} from '../../server/test/storedData/release.ts';
import {test as baseTest} from '../support/fixtures.ts';
import type {Phone} from '../support/phone.ts';

export function getFixtureUrl(version: string): URL {
  return new URL(`releases/${version}.json`, import.meta.url);
}

/** A `test` whose server runs on the database fixture of release `version`. */
export function createReleaseTest(version: string) {
  return baseTest.extend({
    async server({}, provide) {
      const server = await startReleaseServer(version);
      await provide(server);
      await server.stop();
    },
  });
}

/** The app's entries by key, without those of the preview's simulated device. */
export function readStorage({page}: Phone): Promise<Record<string, string>> {
  return page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage)
        .filter(([key]) => !key.startsWith('preview:'))
        .sort(),
    ),
  );
}
