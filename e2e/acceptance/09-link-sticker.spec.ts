import {createSticker} from '../../server/test/support/stickerFactories.ts';
import {createLocation, createPlayer, expect, test} from '../support/fixtures.ts';
import {scanWithPlayTab} from '../support/game.ts';

test('a sticker that is linked to court 2 opens Start Game on court 2', async ({
  server,
  openPhone,
}) => {
  await createLocation(server);
  const sticker = await createSticker(server);
  const phone = await openPhone({player: await createPlayer(server)});

  await scanWithPlayTab(phone, sticker.url);
  await phone.press('Link sticker');
  await phone.press(/^Sarphatipark/);
  await phone.press('Court 2', 'radio');
  await phone.press('Link to Court 2');
  await phone.expectText('Sticker linked');
  await phone.press('Done');

  await phone.restart();
  await scanWithPlayTab(phone, sticker.url);
  await expect(phone.getControl('Start game', 'heading')).toBeVisible();
  await phone.expectText('Court 2');
});
