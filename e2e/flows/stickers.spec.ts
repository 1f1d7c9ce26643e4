import {readFile} from 'node:fs/promises';
import {createSticker, createStickerRequest} from '../../server/test/support/stickerFactories.ts';
import {openSection, pressButton, signInOperator} from '../support/backoffice.ts';
import {dragPin, fillLocationDetails} from '../support/courts.ts';
import {createLocation, createPlayer, expect, SARPHATIPARK, test} from '../support/fixtures.ts';
import {openStickers} from '../support/stickers.ts';

test('the operator prints and ships a request, and the player is told', async ({
  server,
  browser,
  openPhone,
}) => {
  const player = await createPlayer(server);
  await createStickerRequest(server, player);

  const page = await signInOperator(browser, server);
  await page.getByRole('link', {name: '1 Sticker requests to ship'}).click();
  await page.getByRole('link', {name: 'Sanne Evers'}).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', {name: 'Download PDF'}).click(),
  ]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  await pressButton(page, 'Mark as shipped');
  await expect(page.getByRole('status')).toHaveText('Sticker request shipped.');
  await openSection(page, 'Audit log');
  await expect(page.getByRole('row', {name: 'Sticker request shipped'})).toBeVisible();
  await page.close();

  await expect
    .poll(() => server.smtp.mails.at(-1))
    .toMatchObject({to: player.email, subject: 'Your stickers are on their way'});
  const phone = await openPhone({player});
  await openStickers(phone);
  await phone.expectText(/^Shipped$/);
});

test('the operator unlinks a sticker after confirming', async ({server, browser}) => {
  await createSticker(server, {courtId: (await createLocation(server)).courts[0].id});
  const page = await signInOperator(browser, server);
  await openSection(page, 'Stickers');
  await pressButton(page, 'Unlink');
  await pressButton(page, 'Unlink sticker');
  await expect(page.getByText('Shipped, not linked')).toBeVisible();
  await page.close();
});

test("a sticker's web page leads to a game on a court whose name stays text", async ({
  server,
  page,
  openPhone,
}) => {
  const name = '<script>alert(1)</script>';
  const sticker = await createSticker(server, {
    courtId: (await createLocation(server, {name})).courts[0].id,
  });
  await page.goto(sticker.url);
  await expect(page.getByRole('heading')).toContainText(name);

  const phone = await openPhone({player: await createPlayer(server)});
  await phone.openLink(
    await page.getByRole('link', {name: 'Open in Carreau'}).getAttribute('href'),
  );
  await expect(phone.getControl('Start game', 'heading')).toBeVisible();
  await phone.expectText(name);
});

test('registering a location while linking a sticker returns to the choice of location', async ({
  server,
  openPhone,
}) => {
  const {code} = await createSticker(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.openLink(`carreau://c/${code}`);
  await phone.press('Link sticker');
  await phone.press('Not listed? Register the location');
  await fillLocationDetails(phone, SARPHATIPARK);
  await phone.press('Next: place the pin');
  await dragPin(phone, {x: 20, y: -20});
  await phone.press('Save location');
  await phone.expectText('Where is this sticker?');
  await phone.press(/^Sarphatipark/);
  await expect(phone.getControl('Link to Court 1')).toBeVisible();
});
