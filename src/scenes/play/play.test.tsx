import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {PermissionStatus} from 'services';
import {COURT_ID} from '../../../test/fixtures/liveGame';
import {createDeviceAtCourt, sarphatipark} from '../../../test/fixtures/locations';
import {fill, press, renderApp} from '../../../test/renderApp';

const CODE = 'ACDEFHJKMNPR';
const STICKER_URL = `https://carreau.example/c/${CODE}`;

async function openPlayTab(cameraPermission: PermissionStatus = 'granted') {
  const device = createDeviceAtCourt();
  device.state.permissions.camera = cameraPermission;
  device.api.respond('get', '/stickers/{code}', {
    code: CODE,
    status: 'linked',
    court: {id: COURT_ID, label: '2', locationId: 'location-1', locationName: 'Sarphatipark'},
  });
  await renderApp(device);
  await press('Play', 'tab');
  return device;
}

async function holdCode(value: string) {
  const scanner = await screen.findByTestId('code-scanner');
  [1, 2, 3].forEach(() => fireEvent(scanner, 'codeScanned', value));
}

test('the camera permission is requested at the first scan, not before', async () => {
  const {permissions} = (await openPlayTab('denied')).services;
  await screen.findByText('Scan the court to play');
  expect(permissions.request).not.toHaveBeenCalledWith('camera');
  await press('Scan a court');
  await screen.findByLabelText('Court code');
  expect(permissions.request).toHaveBeenCalledWith('camera');
});

test('a blocked camera leads to Settings', async () => {
  const {services} = await openPlayTab('blocked');
  await press('Open Settings');
  expect(services.linking.openAppSettings).toHaveBeenCalled();
});

test('a camera that fails falls back on typing the code', async () => {
  await openPlayTab();
  fireEvent(await screen.findByTestId('code-scanner'), 'error');
  expect(await screen.findByLabelText('Court code')).toBeOnTheScreen();
});

test('the torch button switches the torch on', async () => {
  await openPlayTab();
  await press('Turn the torch on');
  expect(screen.getByTestId('code-scanner')).toHaveProp('isTorchOn', true);
});

test.each([STICKER_URL, `carreau://courts/${COURT_ID}`])(
  'holding %s joins its lobby once',
  async value => {
    const {socketServer} = await openPlayTab();
    await holdCode(value);
    await waitFor(() =>
      expect(socketServer.commands).toMatchObject([{type: 'join_lobby', courtId: COURT_ID}]),
    );
  },
);

test('the camera stops when the tab is left', async () => {
  await openPlayTab();
  const scanner = await screen.findByTestId('code-scanner');
  await press('Rules', 'tab');
  expect(scanner.props.isActive).toBe(false);
});

async function chooseNearbyLocation(courts: typeof sarphatipark.courts) {
  const device = await openPlayTab();
  device.api.respond('get', '/locations/own', {items: []});
  device.api.respond('get', '/locations/{id}', {...sarphatipark, courts});
  await press('No sticker?');
  await press(/^Sarphatipark/);
  return device;
}

test('without a sticker, a chosen court opens its lobby', async () => {
  const {socketServer} = await chooseNearbyLocation([
    ...sarphatipark.courts,
    {id: COURT_ID, label: '2', reservable: true},
  ]);
  await press('Court 2');
  await waitFor(() =>
    expect(socketServer.commands).toMatchObject([{type: 'join_lobby', courtId: COURT_ID}]),
  );
});

test('a location with one court opens its lobby without a choice', async () => {
  const {socketServer} = await chooseNearbyLocation(sarphatipark.courts);
  await waitFor(() =>
    expect(socketServer.commands).toMatchObject([
      {type: 'join_lobby', courtId: sarphatipark.courts[0].id},
    ]),
  );
});

test('a held foreign code is reported once and never opened', async () => {
  const {services} = await openPlayTab();
  await holdCode('https://example.com/menu');
  await screen.findByText("That's not a court code.");
  expect(services.haptics.trigger).toHaveBeenCalledTimes(1);
  expect(services.linking.openUrl).not.toHaveBeenCalled();
});

test("a court's code removes the error of a foreign one", async () => {
  await openPlayTab();
  await holdCode('https://example.com/menu');
  await screen.findByText("That's not a court code.");
  await holdCode(STICKER_URL);
  await screen.findByRole('heading', {name: 'Start game'});
  expect(screen.queryByText("That's not a court code.")).toBeNull();
});

test('a typed code ignores case, spaces and hyphens', async () => {
  const {api} = await openPlayTab('blocked');
  await fill('Court code', ' acde-fhjk mnpr');
  await press('Find the court');
  await waitFor(() => expect(api.listRequests('get', `/stickers/${CODE}`)).toHaveLength(1));
});

test('a short code gets an error at the field', async () => {
  await openPlayTab('blocked');
  await fill('Court code', 'ACDE');
  await press('Find the court');
  expect(await screen.findByRole('alert')).toHaveTextContent(/12 letters and digits/);
});

test('an unknown sticker is not a court code', async () => {
  const {api} = await openPlayTab();
  api.refuse('get', '/stickers/{code}', 404, 'unknown_code');
  await holdCode(STICKER_URL);
  expect(await screen.findByText("That's not a court code")).toBeOnTheScreen();
});

test('an unlinked sticker offers Link sticker', async () => {
  const {api} = await openPlayTab();
  api.respond('get', '/stickers/{code}', {code: CODE, status: 'shipped', court: null});
  await holdCode(STICKER_URL);
  expect(await screen.findByRole('button', {name: 'Link sticker'})).toBeOnTheScreen();
});
