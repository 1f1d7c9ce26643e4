import {
  markRequestDelivered,
  markRequestShipped,
} from '../../server/src/modules/stickers/requestService.ts';
import {createSticker, createStickerRequest} from '../../server/test/support/stickerFactories.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {delayFailure} from '../support/delayFailure.ts';
import {createLocation, createPlayer, moveNorth, SARPHATIPARK, test} from '../support/fixtures.ts';
import {fillAddress, openStickers} from '../support/stickers.ts';

const LONG_NAME = 'Wilhelmina van den Boogaardweg';

test('sticker request', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  await openStickers(phone);
  await phone.expectText('Give your court a code');
  await captureScreen(phone, 'stickers-empty');
  await phone.press('Request stickers');
  await captureScreen(phone, 'stickers-request');
  await fillAddress(phone, '12AB');
  await phone.press('Send request');
  await phone.expectText('A Dutch postcode');
  await captureScreen(phone, 'stickers-request-invalid', phone.getText('A Dutch postcode'));
  await phone.fill('Postcode', '1072 GH');
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'stickers-request-offline');
});

test('sticker list', async ({server, openPhone}) => {
  const player = await createPlayer(server);
  const delivered = await createStickerRequest(server, player, {quantity: 1});
  const shipped = await createStickerRequest(server, player, {
    quantity: 10,
    recipientName: LONG_NAME,
  });
  await createStickerRequest(server, player);
  await server.database.transaction(async transaction => {
    await markRequestShipped(server.context, transaction, shipped.id);
    await markRequestShipped(server.context, transaction, delivered.id);
    await markRequestDelivered(transaction, delivered.id);
  });
  const phone = await openPhone({player});
  await openStickers(phone);
  await phone.expectText('Your requests');
  await captureScreen(phone, 'stickers-limit');
});

test('sticker list without data', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  const failRequests = await delayFailure(phone, /\/sticker-requests$/);
  await openStickers(phone);
  await captureScreen(phone, 'stickers-loading');
  failRequests();
  await phone.expectText("That didn't load");
  await captureScreen(phone, 'stickers-error');
});

test('sticker link', async ({server, openPhone}) => {
  const player = await createPlayer(server);
  await createLocation(server, {
    name: 'Museumplein',
    createdBy: player.id,
    ...moveNorth(SARPHATIPARK, 2000),
  });
  await createLocation(server, {name: LONG_NAME});
  const {code} = await createSticker(server);
  const phone = await openPhone({player, settings: moveNorth(SARPHATIPARK, 500)});
  await phone.openLink(`carreau://c/${code}`);
  await phone.press('Link sticker');
  await phone.expectText('Your locations');
  await captureScreen(phone, 'stickers-link-location');
  await phone.press(new RegExp(`^${LONG_NAME}`));
  await phone.press('Court 2', 'radio');
  await phone.press('Link to Court 2');
  await phone.expectText(/You're 500\sm away/);
  await captureScreen(phone, 'stickers-link-too-far');
  await phone.updateSettings(moveNorth(SARPHATIPARK, 20));
  await phone.press('Link to Court 2');
  await phone.expectText('Sticker linked');
  await captureScreen(phone, 'stickers-linked');
});
