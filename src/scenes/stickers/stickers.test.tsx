import {screen} from '@testing-library/react-native';
import type {Schemas} from 'data/api';
import {stickerRequest} from '../../../test/fixtures/stickers';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

async function openStickers(list: Partial<Schemas['StickerRequestList']>) {
  const device = createSignedInDevice();
  device.api.respond('get', '/sticker-requests', {items: [], nextRequestAt: null, ...list});
  await renderApp(device, 'carreau://stickers');
}

test('a request shows its delivery date', async () => {
  await openStickers({items: [stickerRequest]});
  expect(
    await screen.findByText('Expected within 5 working days, by Wednesday 19 May.'),
  ).toBeOnTheScreen();
});

test('a request that is not shipped by its date says that it is late', async () => {
  await openStickers({items: [{...stickerRequest, expectedDeliveryDate: '2020-05-19'}]});
  expect(await screen.findByText(/taking longer than planned/)).toBeOnTheScreen();
});

test('at the limit, the screen says when the next request is possible', async () => {
  await openStickers({items: [stickerRequest], nextRequestAt: '2100-06-11T10:00:00.000Z'});
  expect(await screen.findByText(/request again from 11 June/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Request stickers'})).toBeDisabled();
});

test('a player without requests can go and scan a sticker', async () => {
  await openStickers({items: []});
  await press('I already have a sticker');
  expect(await screen.findByRole('heading', {name: 'Play'})).toBeOnTheScreen();
});
