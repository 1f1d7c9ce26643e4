import {act, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  createCheckIn,
  createDeviceAtCourt,
  SARPHATIPARK_LINK,
  sarphatiparkSummary,
} from '../../../test/fixtures/locations';
import {press, renderApp} from '../../../test/renderApp';

afterEach(() => jest.useRealTimers());

const createFix = (values = {}) => ({
  fix: {
    lat: 52.35335,
    lon: 4.89735,
    accuracyMeters: 12,
    timestamp: Date.now(),
    isMocked: false,
    ...values,
  },
});

async function openLocation(device = createDeviceAtCourt()) {
  await renderApp(device, SARPHATIPARK_LINK);
  await screen.findByText('Sarphatipark 1, 1073 CZ Amsterdam');
  return device;
}

async function checkIn(device = createDeviceAtCourt()) {
  await openLocation(device);
  await press('Check in');
  return device;
}

test('a check-in sends the exact fix', async () => {
  const device = await checkIn();
  await screen.findByRole('heading', {name: "You're checked in"});
  expect(device.api.listRequests('post', '/check-ins')[0].body).toMatchObject({
    lat: 52.35335,
    lon: 4.89735,
    accuracyMeters: 12,
  });
});

test('a refusal just beyond the range never shows 200 m', async () => {
  const device = createDeviceAtCourt();
  device.api.refuse('post', '/check-ins', 422, 'distance_exceeded', {distanceMeters: 201});
  await checkIn(device);
  expect(await screen.findByText(/You're 210\sm away/)).toBeOnTheScreen();
});

test.each([
  ['an inaccurate fix', createFix({accuracyMeters: 101}), 'Turn on precise location'],
  ['a mocked fix', createFix({isMocked: true}), 'Your position is simulated'],
  ['a fix that stays old', createFix({timestamp: Date.now() - 61_000}), 'No position yet'],
  ['a timeout', {failure: 'timeout'}, 'That took too long'],
  ['switched-off location services', {failure: 'services_disabled'}, 'Location is switched off'],
])('%s is explained and not sent', async (_name, position, title) => {
  const device = createDeviceAtCourt();
  device.state.position = position;
  await checkIn(device);
  await screen.findByText(title);
  expect(device.api.listRequests('post', '/check-ins')).toEqual([]);
});

test('an old fix is replaced by a fresh one', async () => {
  const device = await openLocation();
  device.services.geolocation.getCurrentPosition.mockResolvedValueOnce(
    createFix({lat: 50, timestamp: Date.now() - 61_000}),
  );
  await press('Check in');
  await screen.findByRole('heading', {name: "You're checked in"});
  expect(device.api.listRequests('post', '/check-ins')[0].body.lat).toBe(52.35335);
});

test('a denied permission can be granted from the sheet', async () => {
  const device = createDeviceAtCourt();
  device.state.permissions.location = 'denied';
  await checkIn(device);
  await screen.findByText('Carreau needs your location');
  device.state.permissions.location = 'granted';
  await press('Allow location');
  expect(await screen.findByRole('heading', {name: "You're checked in"})).toBeOnTheScreen();
});

test("a blocked permission leads to the app's settings", async () => {
  const device = createDeviceAtCourt();
  device.state.permissions.location = 'blocked';
  await checkIn(device);
  await press('Open Settings');
  expect(device.services.linking.openAppSettings).toHaveBeenCalled();
});

test("switched-off location services lead to the phone's location settings", async () => {
  const device = createDeviceAtCourt();
  device.state.position = {failure: 'services_disabled'};
  await checkIn(device);
  await press('Open Settings');
  expect(device.services.geolocation.openLocationSettings).toHaveBeenCalled();
});

test('cancelling during a slow fix sends nothing', async () => {
  const device = await openLocation();
  let resolveFix;
  device.services.geolocation.getCurrentPosition.mockReturnValueOnce(
    new Promise(resolve => (resolveFix = resolve)),
  );
  await press('Check in');
  await screen.findByText('Finding your position…');
  await press('Cancel');
  await act(async () => resolveFix(createFix()));
  expect(device.api.listRequests('post', '/check-ins')).toEqual([]);
});

test('checking in elsewhere names the check-in that it replaces', async () => {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/check-ins/current', {
    checkIn: createCheckIn({...sarphatiparkSummary, id: 'other', name: 'Museumplein'}),
  });
  await openLocation(device);
  expect(await screen.findByText('This replaces your check-in at Museumplein.')).toBeOnTheScreen();
});

test('an expired check-in is not shown', async () => {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/check-ins/current', {
    checkIn: {...createCheckIn(), expiresAt: '2020-01-01T00:00:00Z'},
  });
  await openLocation(device);
  expect(screen.queryByRole('button', {name: 'Check out'})).toBeNull();
});

test('the map stops counting a player whose check-in expires', async () => {
  jest.useFakeTimers();
  const device = createDeviceAtCourt();
  const respondWithCount = (checkInCount: number) =>
    device.api.respond('get', '/locations/nearby', {
      items: [{...sarphatiparkSummary, checkInCount, distanceMeters: 150}],
    });
  respondWithCount(1);
  device.api.respond('get', '/check-ins/current', {
    checkIn: {...createCheckIn(), expiresAt: new Date(Date.now() + 90_000).toISOString()},
  });
  await renderApp(device);
  await screen.findByText('1 playing');
  respondWithCount(0);
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  await waitFor(() => expect(screen.queryByText('1 playing')).toBeNull());
});

test('check-in is disabled offline, with a notice', async () => {
  const device = await openLocation();
  act(() => device.setOnline(false));
  expect(screen.getByRole('button', {name: 'Check in'})).toBeDisabled();
  expect(screen.getByText("You're offline. Checking in needs a connection.")).toBeOnTheScreen();
});

test('only the screen on top announces that the phone went offline', async () => {
  const device = await openLocation();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  act(() => device.setOnline(false));
  expect(announce.mock.calls).toEqual([["You're offline. Checking in needs a connection."]]);
});
