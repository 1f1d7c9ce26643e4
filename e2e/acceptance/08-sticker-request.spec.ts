import {stickerRequests} from '../../server/src/modules/stickers/tables.ts';
import {createPlayer, expect, test} from '../support/fixtures.ts';
import type {Phone} from '../support/phone.ts';
import {fillAddress, openStickers} from '../support/stickers.ts';

async function sendRequest(phone: Phone, postcode: string) {
  await openStickers(phone);
  await phone.press('Request stickers');
  await fillAddress(phone, postcode);
  await phone.press('Send request');
}

test('a request for 2 stickers is listed as requested, with its expected delivery', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  await sendRequest(phone, '1072gh');
  await phone.expectText(/^2 stickers$/);
  await phone.expectText(/^Requested$/);
  await phone.expectText(/Expected within 5 working days, by \w+day \d+ \w+/);
  await phone.expectText('1072 GH Amsterdam');
});

test('the postcode 12AB gets a validation error', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  await sendRequest(phone, '12AB');
  await phone.expectText('A Dutch postcode has 4 digits and 2 letters');
  expect(await server.database.$count(stickerRequests)).toBe(0);
});
