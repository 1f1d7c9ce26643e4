import {fileURLToPath} from 'node:url';
import {test as baseTest, expect} from '@playwright/test';
import {preview} from 'vite';
import {createApiProxy} from '../../dev/vite.config.ts';
import {startTestServer, type TestServer} from '../../server/test/support/testServer.ts';
import {launchPhone, type Phone, type PhoneOptions} from './phone.ts';

export * from '../../server/test/support/factories.ts';
export {expect};

interface Fixtures {
  /** The real server, on an empty database of this test's own. */
  server: TestServer;
  previewUrl: string;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export function startPreview(serverUrl: string) {
  return preview({
    configFile: false,
    root: fileURLToPath(new URL('../../dev', import.meta.url)),
    logLevel: 'silent',
    preview: {host: '127.0.0.1', port: 0, proxy: {'/api': createApiProxy(serverUrl)}},
  });
}

export const test = baseTest.extend<Fixtures>({
  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  async previewUrl({server}, provide) {
    const previewServer = await startPreview(server.url);
    await provide(new URL(previewServer.resolvedUrls.local[0]).origin);
    await previewServer.close();
  },

  async openPhone({browser, previewUrl}, provide, testInfo) {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await launchPhone(
        browser,
        previewUrl,
        options,
        Number(process.env.SCREENSHOT_SCALE ?? 1),
      );
      phones.push(phone);
      return phone;
    });
    for (const [index, {page}] of phones.entries()) {
      if (testInfo.status !== 'passed') {
        await page.screenshot({path: testInfo.outputPath(`phone-${index}.png`)});
      }
      await page.context().close();
    }
    expect(phones.flatMap(phone => phone.problems)).toEqual([]);
  },
});
