import {screen} from '@testing-library/react-native';
import openApi from '../../../server/openapi.json';
import {stickerRequest} from '../../../test/fixtures/stickers';
import {createSignedInDevice, fill, press, renderApp} from '../../../test/renderApp';
import {REQUEST_LIMITS} from './limits';

/** Opens the form, which starts with the address of the previous request. */
async function openForm() {
  const device = createSignedInDevice();
  device.api.respond('get', '/sticker-requests', {items: [stickerRequest], nextRequestAt: null});
  device.api.respond('post', '/sticker-requests', stickerRequest);
  await renderApp(device, 'carreau://stickers');
  await press('Request stickers');
  return device.api;
}

test("the form's limits are the API's", () => {
  expect(openApi.components.schemas.NewStickerRequest.properties).toMatchObject(REQUEST_LIMITS);
});

test('a Belgian address with a box number is sent', async () => {
  const api = await openForm();
  await press('Belgium', 'radio');
  await fill('House number', '7 bus 3');
  await fill('Postcode', '9000');
  await press('More: Number of stickers');
  await press('Send request');
  await screen.findByText('Your stickers are requested');
  expect(api.listRequests('post', '/sticker-requests')[0].body).toMatchObject({
    quantity: 3,
    street: 'Ceintuurbaan',
    houseNumber: '7 bus 3',
    countryCode: 'BE',
  });
});

test('a Dutch postcode is refused for Belgium', async () => {
  await openForm();
  await press('Belgium', 'radio');
  await press('Send request');
  expect(await screen.findByText(/A Belgian postcode has 4 digits/)).toBeOnTheScreen();
});

test('a refusal at the limit gives the date, and the input stays', async () => {
  const api = await openForm();
  api.refuse('post', '/sticker-requests', 429, 'too_many_sticker_requests', {
    retryAt: '2100-06-11T10:00:00.000Z',
  });
  await fill('Street', 'Amsteldijk');
  await press('Send request');
  expect(await screen.findByText(/request again from 11 June/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Amsteldijk');
});

test('leaving with typed text asks first', async () => {
  await openForm();
  await fill('Street', 'Amsteldijk');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an autofilled address line fills the street and the house number', async () => {
  await openForm();
  await fill('Street', '');
  await fill('House number', '');
  await fill('Street', 'Amsteldijk 7-B');
  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Amsteldijk');
  expect(screen.getByLabelText('House number')).toHaveDisplayValue('7-B');
});
