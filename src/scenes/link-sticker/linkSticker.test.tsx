import {screen} from '@testing-library/react-native';
import {createDeviceAtCourt, sarphatipark} from '../../../test/fixtures/locations';
import {STICKER_CODE} from '../../../test/fixtures/stickers';
import {Problem} from '../../../test/InMemoryApi';
import {press, renderApp} from '../../../test/renderApp';

const LINK_PATH = `/stickers/${STICKER_CODE}/link`;
const courtId = sarphatipark.courts[0].id;

/** Opens the court step; the location's only court is selected. */
async function chooseLocation({isPositionRequired = false} = {}) {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/locations/own', {items: []});
  device.api.respond('get', '/stickers/{code}', {
    code: STICKER_CODE,
    status: 'shipped',
    court: null,
  });
  device.api.respond('post', '/stickers/{code}/link', ({body}) => {
    if (isPositionRequired && !body.position) {
      throw new Problem(422, 'position_required');
    }
    const court = {
      id: courtId,
      label: '1',
      locationId: sarphatipark.id,
      locationName: sarphatipark.name,
    };
    return {code: STICKER_CODE, status: 'linked', court};
  });
  await renderApp(device, `carreau://c/${STICKER_CODE}`);
  await press('Link sticker');
  await screen.findByText('Where is this sticker?');
  await press(/^Sarphatipark/);
  return device;
}

test('a registrar links without sending a position', async () => {
  const {api} = await chooseLocation();
  await press('Link to Court 1');
  await screen.findByRole('button', {name: 'Start a game here'});
  expect(api.listRequests('post', LINK_PATH).map(({body}) => body)).toEqual([{courtId}]);
});

test('another player sends the exact fix when the server asks for it', async () => {
  const {api} = await chooseLocation({isPositionRequired: true});
  await press('Link to Court 1');
  await screen.findByText('Sticker linked');
  expect(api.listRequests('post', LINK_PATH)[1].body).toEqual({
    courtId,
    position: {lat: 52.35335, lon: 4.89735, accuracyMeters: 12},
  });
});

test('switched-off location services are explained', async () => {
  const device = await chooseLocation({isPositionRequired: true});
  device.state.position = {failure: 'services_disabled'};
  await press('Link to Court 1');
  expect(await screen.findByText('Location is switched off')).toBeOnTheScreen();
});

test('a refusal just beyond the range never shows 200 m as the distance', async () => {
  const {api} = await chooseLocation();
  api.refuse('post', '/stickers/{code}/link', 422, 'distance_exceeded', {distanceMeters: 201});
  await press('Link to Court 1');
  expect(await screen.findByText(/You're 210\sm away/)).toBeOnTheScreen();
});

test('a sticker that someone else linked first leads to its court', async () => {
  const {api} = await chooseLocation();
  api.refuse('post', '/stickers/{code}/link', 409, 'sticker_already_linked');
  await press('Link to Court 1');
  expect(await screen.findByRole('button', {name: 'Go to its court'})).toBeOnTheScreen();
});

test('going back from the courts returns to the locations', async () => {
  await chooseLocation();
  await screen.findByText('Which court?');
  await press('Back');
  expect(await screen.findByText('Where is this sticker?')).toBeOnTheScreen();
});
