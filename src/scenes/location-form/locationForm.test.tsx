import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, TextInput} from 'react-native';
import {
  createDeviceAtCourt,
  sarphatipark,
  SARPHATIPARK_LINK,
} from '../../../test/fixtures/locations';
import {fill, press, renderApp} from '../../../test/renderApp';

const FREE_POSITION = {lat: 52.36, lon: 4.9};

async function fillDetails(postcode = '1073cz') {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/geocoding/address', {
    place: {name: 'Amsterdam', countryCode: 'NL', lat: 52.35, lon: 4.89},
  });
  device.api.respond('post', '/locations', sarphatipark);
  await renderApp(device);
  await press('Add location');
  await fill('Name', 'Gerard Douplein');
  await fill('Street and number', 'Gerard Douplein 1');
  await fill('Postcode', postcode);
  await fill('City', 'Amsterdam');
  await press('Next: place the pin');
  return device;
}

async function placePin(coordinates) {
  await screen.findByRole('checkbox', {name: /The pin is on the courts/});
  act(() => screen.getByTestId('map').props.draggablePin.onDragEnd(coordinates));
  await screen.findByRole('checkbox', {checked: true});
}

test('a geocoded pin cannot be saved until it is confirmed', async () => {
  await fillDetails();
  expect(await screen.findByRole('button', {name: 'Save location'})).toBeDisabled();
  await press(/The pin is on the courts/, 'checkbox');
  expect(screen.getByRole('button', {name: 'Save location'})).toBeEnabled();
});

test('the dragged position is saved', async () => {
  const device = await fillDetails();
  await placePin(FREE_POSITION);
  await press('Save location');
  await screen.findByText('Sarphatipark is on the map');
  expect(device.api.listRequests('post', '/locations')[0].body).toMatchObject(FREE_POSITION);
});

async function changeCity(device, place) {
  await placePin(FREE_POSITION);
  await press('Back');
  device.api.respond('get', '/geocoding/address', {place: {countryCode: 'NL', ...place}});
  await fill('City', place.name);
  await press('Next: place the pin');
  await screen.findByText('Save location');
}

test('changing the address to another town takes back the confirmation of the pin', async () => {
  await changeCity(await fillDetails(), {name: 'Utrecht', lat: 52.09, lon: 5.12});
  expect(await screen.findByRole('button', {name: 'Save location'})).toBeDisabled();
});

test('correcting the address within the town keeps the placed pin', async () => {
  await changeCity(await fillDetails(), {name: 'Amsterdam-Zuid', lat: 52.34, lon: 4.87});
  await screen.findByRole('checkbox', {checked: true});
  expect(screen.getByTestId('map').props.draggablePin).toMatchObject(FREE_POSITION);
});

test('a pin within 50 m of a location warns, and can still be saved', async () => {
  const device = await fillDetails();
  await placePin({lat: 52.3546, lon: 4.8965});
  await press('Save location');
  await screen.findByText('Is it already on the map?');
  expect(device.api.listRequests('post', '/locations')).toHaveLength(0);
  await press('Save anyway');
  await waitFor(() => expect(device.api.listRequests('post', '/locations')).toHaveLength(1));
});

test('a retry after a failure repeats the idempotency key', async () => {
  const device = await fillDetails();
  device.api.refuse('post', '/locations', 503, 'service_unavailable');
  await placePin(FREE_POSITION);
  await press('Save location');
  await screen.findByText(/unavailable for a moment/);
  await press('Save location');
  await waitFor(() => expect(device.api.listRequests('post', '/locations')).toHaveLength(2));
  const [firstKey, secondKey] = device.api
    .listRequests('post', '/locations')
    .map(request => request.headers['Idempotency-Key']);
  expect(secondKey).toMatch(firstKey);
});

test('an invalid postcode is explained at the field', async () => {
  await fillDetails('12AB');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /A Dutch postcode has 4 digits and 2 letters/,
  );
});

test('four digits in the Netherlands suggest the letters or Belgium', async () => {
  await fillDetails('9000');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Add the 2 letters.*or choose Belgium/,
  );
});

test('an address from the position says which parts are missing', async () => {
  const device = createDeviceAtCourt();
  device.api.respond('post', '/geocoding/reverse', {
    place: {name: 'Amsterdam', postcode: '1073', countryCode: 'NL', ...FREE_POSITION},
  });
  await renderApp(device);
  await press('Add location');
  await press('Use my position');
  expect(await screen.findByText(/Add the street and the postcode's 2 letters/)).toBeOnTheScreen();
});

test('a refused submit focuses the first invalid field', async () => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await fillDetails('12AB');
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
  expect(focus.mock.contexts[0].props['aria-label']).toBe('Postcode');
});

test('leaving a filled form asks first', async () => {
  await fillDetails('12AB');
  await screen.findByRole('alert');
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

async function openEditForm(postcode = sarphatipark.postcode) {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/locations/{id}', {...sarphatipark, postcode, canEdit: true});
  device.api.respond('patch', '/locations/{id}', sarphatipark);
  await renderApp(device, SARPHATIPARK_LINK);
  await press('More options');
  await press('Edit location');
  return device;
}

test.each([
  ['1073', '1073'],
  ['', undefined],
])('the imported postcode "%s" does not block a correction', async (postcode, expectedPostcode) => {
  const device = await openEditForm(postcode);
  await press('Next: place the pin');
  await press('Save location');
  await screen.findByText('Changes saved');
  const [{body}] = device.api.listRequests('patch', `/locations/${sarphatipark.id}`);
  expect(body.postcode).toBe(expectedPostcode);
});

test('an edit after a board has taken over says who can change the location', async () => {
  const device = await openEditForm();
  device.api.refuse('patch', '/locations/{id}', 403, 'forbidden');
  await press('Next: place the pin');
  await press('Save location');
  expect(await screen.findByText(/board now manages this location/)).toBeOnTheScreen();
});

test('a changed postcode of an imported location needs its letters', async () => {
  await openEditForm('1073');
  await fill('Postcode', '1074');
  await press('Next: place the pin');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Add the 2 letters/);
});

test('leaving after moving only the pin asks first', async () => {
  await openEditForm();
  await press('Next: place the pin');
  await placePin(FREE_POSITION);
  await press('Back');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a changed number of courts is announced', async () => {
  await renderApp(createDeviceAtCourt());
  await press('Add location');
  await press('More: Number of courts');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2');
});
