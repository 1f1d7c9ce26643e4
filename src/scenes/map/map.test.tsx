import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {
  createDeviceAtCourt,
  SARPHATIPARK_LINK,
  sarphatiparkSummary,
} from '../../../test/fixtures/locations';
import {press, renderApp} from '../../../test/renderApp';

const listNearbyQueries = device =>
  device.api.listRequests('get', '/locations/nearby').map(request => request.query);

async function openMap(device = createDeviceAtCourt()) {
  await renderApp(device);
  await screen.findByText('Sarphatipark');
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('the nearby request carries a position rounded to three decimals', async () => {
  expect(listNearbyQueries(await openMap())).toEqual([{lat: 52.353, lon: 4.897, limit: 20}]);
});

test('the list shows the distance from the exact position', async () => {
  await openMap();
  expect(screen.getByText(/^120\sm$/)).toBeOnTheScreen();
});

test('a filter narrows the request', async () => {
  const device = await openMap();
  await press('Clubs', 'checkbox');
  await waitFor(() => expect(listNearbyQueries(device).at(-1)).toMatchObject({isClub: true}));
});

test('"Find a club" opens the map with the reservations filter', async () => {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/reservations', {items: []});
  await renderApp(device, 'carreau://reservations');
  await press('Find a club');
  expect(
    await screen.findByRole('checkbox', {name: 'Reservations', checked: true}),
  ).toBeOnTheScreen();
});

test('moving the map away lists the courts of that area', async () => {
  const device = await openMap();
  fireEvent(screen.getByTestId('map'), 'regionChange', {
    lat: 51.05,
    lon: 3.72,
    zoom: 12,
    bounds: {north: 51.1, south: 51, east: 3.8, west: 3.6},
  });
  await screen.findByText('Courts in this area');
  await waitFor(() =>
    expect(listNearbyQueries(device).at(-1)).toMatchObject({lat: 51.05, lon: 3.72}),
  );
});

test('a distant nearest court prompts to register one', async () => {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/locations/nearby', {
    items: [{...sarphatiparkSummary, lat: 53, distanceMeters: 72_000}],
  });
  await openMap(device);
  expect(screen.getByRole('button', {name: 'Register a location'})).toBeOnTheScreen();
});

test('failed tiles give a retry notice beside the list', async () => {
  await openMap();
  fireEvent(screen.getByTestId('map'), 'loadError');
  expect(await screen.findByText("The map didn't load. The list still works.")).toBeOnTheScreen();
});

test('the location permission is requested on the first visit only', async () => {
  const device = createDeviceAtCourt();
  device.state.permissions.location = 'denied';
  await openMap(device);
  await waitFor(() => expect(device.services.permissions.request).toHaveBeenCalled());
  screen.unmount();
  await openMap(device);
  expect(device.services.permissions.request).toHaveBeenCalledTimes(1);
});

test('the map zooms out until a court a few kilometres away is in view', async () => {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/locations/nearby', {
    items: [{...sarphatiparkSummary, lat: 52.39, distanceMeters: 4000}],
  });
  await openMap(device);
  expect(screen.getByTestId('map').props.camera.zoom).toBeCloseTo(10.5, 1);
});

test('the map also zooms out to the courts that match a filter', async () => {
  const device = await openMap();
  device.api.respond('get', '/locations/nearby', {
    items: [{...sarphatiparkSummary, name: 'De Amstel', lat: 52.39, distanceMeters: 4000}],
  });
  await press('Clubs', 'checkbox');
  await screen.findByText('De Amstel');
  await press('Show my position');
  await waitFor(() => expect(screen.getByTestId('map').props.camera.zoom).toBeCloseTo(10.5, 1));
});

test("Android's back button closes the pin preview", async () => {
  // Before rendering: the navigators mount their screens again when the platform changes.
  jest.replaceProperty(Platform, 'OS', 'android');
  const device = await openMap();
  // Offline, the pins are those of the last results, which need no viewport.
  act(() => device.setOnline(false));
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await press('Sarphatipark, 1 court');
  await screen.findByRole('button', {name: 'View location'});
  const [, handleBack] = addEventListener.mock.lastCall;
  act(() => void handleBack());
  expect(screen.queryByRole('button', {name: 'View location'})).toBeNull();
});

test('the search does not cover the screen that a link opens', async () => {
  const device = await openMap();
  await press('Place or postcode');
  await screen.findByRole('searchbox');
  await act(async () => device.openLink(SARPHATIPARK_LINK));
  expect(screen.queryByRole('searchbox', {includeHiddenElements: true})).toBeNull();
});

describe('search', () => {
  const createPlace = (name: string) => ({name, countryCode: 'NL', lat: 52.09, lon: 5.12}) as const;

  async function typeSearch(text: string, placeNames: string[], locations = [sarphatiparkSummary]) {
    const device = await openMap();
    device.api.respond('get', '/geocoding/search', {items: placeNames.map(createPlace)});
    device.api.respond('get', '/locations/search', {items: locations});
    await press('Place or postcode');
    fireEvent.changeText(await screen.findByRole('searchbox'), text);
  }

  test('the search key opens the first place, also before the results have arrived', async () => {
    await typeSearch('utrecht ', ['Utrecht'], []);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    expect(await screen.findByText('Courts near Utrecht')).toBeOnTheScreen();
  });

  test('the search key opens the first location when no place matches', async () => {
    await typeSearch('sarphati', []);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    expect(await screen.findByRole('button', {name: 'Start game'})).toBeOnTheScreen();
  });

  test('at most three places precede a matching location', async () => {
    await typeSearch('sar', ['Town 1', 'Town 2', 'Town 3', 'Town 4']);
    await screen.findByText('Courts and clubs');
    expect(screen.getAllByText(/^Town/)).toHaveLength(3);
  });
});
