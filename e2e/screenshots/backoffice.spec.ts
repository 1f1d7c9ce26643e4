import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {insertDemoData} from '../../server/dev/demo/index.ts';
import {DEMO_STICKERS} from '../../server/dev/demo/stickers.ts';
import {insertAccessRequest} from '../../server/test/support/reservationFactories.ts';
import {createStickerRequest} from '../../server/test/support/stickerFactories.ts';
import {
  openSection,
  openSignInPage,
  pressButton,
  requestOperatorCode,
} from '../support/backoffice.ts';
import {OUTPUT_DIRECTORY} from '../support/captureScreen.ts';
import {expect, test} from '../support/fixtures.ts';

const VARIANTS = [
  {name: 'narrow', colorScheme: 'light', viewport: {width: 360, height: 740}},
  {name: 'wide', colorScheme: 'dark', viewport: {width: 1280, height: 800}},
] as const;
const IMPORT_FILE = [
  'name;street;lat;lon;access',
  'Citadelpark;Citadelpark;51,0375;3,7203;',
  ';;51,0376;3,7203;',
  ';Dok-Noord;51,0668;3,7345;',
  'Sarphatipark;;52,3543;4,8965;',
  'Garden court;;51,1;3,8;private',
  'Swapped;;3,7;51,05;',
].join('\n');

/** Saves the page wide and dark, and narrow and light. It fails on any axe violation, and on horizontal overflow. */
async function capturePage(page: Page, name: string) {
  for (const variant of VARIANTS) {
    await page.emulateMedia({colorScheme: variant.colorScheme});
    await page.setViewportSize(variant.viewport);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/web-${name}.${variant.name}.png`,
      fullPage: true,
    });
    const {violations} = await new AxeBuilder({page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .analyze();
    expect
      .soft(
        violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
        name,
      )
      .toEqual([]);
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
      .toBe(variant.viewport.width);
  }
}

test('back office and public pages', async ({server, browser}) => {
  const {players, locations} = await insertDemoData(server.context);
  await insertAccessRequest(server, {
    userId: players.piet.id,
    locationId: locations.gent.id,
    clubName: 'Petanqueclub De Leie',
  });
  server.clock.advance({days: -10});
  await createStickerRequest(server, players.luc, {
    quantity: 7,
    recipientName: 'Şeyma Łukasik van den Boogaard',
    street: 'Rue de la Boverie',
    houseNumber: '7 bte 3',
    postcode: '4020',
    city: 'Liège',
    countryCode: 'BE',
  });
  server.clock.reset();

  const page = await openSignInPage(browser, server);
  await capturePage(page, 'sign-in');
  const code = await requestOperatorCode(page, server);
  await page.getByLabel('Six-digit code').fill('12');
  await pressButton(page, 'Sign in');
  await capturePage(page, 'verify-code');
  await page.getByLabel('Six-digit code').fill(code);
  await pressButton(page, 'Sign in');

  await openSection(page, 'Sticker requests');
  await capturePage(page, 'sticker-requests');
  await page.getByRole('link', {name: /^Şeyma/}).click();
  await capturePage(page, 'sticker-request');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', {name: 'Download PDF'}).click(),
  ]);
  await download.saveAs(`${OUTPUT_DIRECTORY}/stickers.pdf`);

  await openSection(page, 'Import');
  await capturePage(page, 'import');
  await page
    .getByLabel('CSV or GeoJSON file')
    .setInputFiles({name: 'gent.csv', mimeType: 'text/csv', buffer: Buffer.from(IMPORT_FILE)});
  await pressButton(page, 'Preview');
  await capturePage(page, 'import-preview');
  await pressButton(page, 'Import 2 locations');
  await capturePage(page, 'locations');

  await page.getByRole('link', {name: 'Oosterpark'}).click();
  await page.getByLabel('Postcode').fill('12AB');
  await pressButton(page, 'Save changes');
  await capturePage(page, 'location');
  await pressButton(page, 'Hide');
  await capturePage(page, 'location-hide');
  await pressButton(page, 'Hide location');
  await capturePage(page, 'location-hidden');

  for (const [name, path] of Object.entries({
    overview: '/backoffice',
    stickers: '/backoffice/stickers',
    reports: '/backoffice/reports',
    'club-access': '/backoffice/club-access',
    'board-members': '/backoffice/club-access?status=granted',
    'audit-log': '/backoffice/audit-log',
    'no-results': '/backoffice/locations?search=Marseille',
    'not-found': '/backoffice/locations/1',
    sticker: `/c/${DEMO_STICKERS.sarphatipark.code}`,
  })) {
    await page.goto(path);
    await capturePage(page, name);
  }
  await page.close();
});
