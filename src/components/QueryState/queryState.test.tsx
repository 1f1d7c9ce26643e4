import {screen} from '@testing-library/react-native';
import {createDeviceAtCourt, SARPHATIPARK_LINK} from '../../../test/fixtures/locations';
import {press, renderApp} from '../../../test/renderApp';

async function openRefusedLocation(status: number, code: string) {
  const device = createDeviceAtCourt();
  device.api.refuse('get', '/locations/{id}', status, code);
  await renderApp(device, SARPHATIPARK_LINK);
}

test.each([
  [400, 'invalid_request', 'The link is incomplete. Ask for a new one.'],
  [403, 'forbidden', "You don't have access to this."],
  [404, 'not_found', 'This is no longer available.'],
])('status %i is explained without a retry', async (status, code, expectedMessage) => {
  await openRefusedLocation(status, code);
  await screen.findByText(expectedMessage);
  expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
});

test('a missing resource leads back to the previous screen', async () => {
  await openRefusedLocation(404, 'not_found');
  await press('Go back');
  expect(await screen.findByText('Courts near you')).toBeOnTheScreen();
});

test("a proxy's 404 page, which has no problem code, can be retried", async () => {
  await openRefusedLocation(404, '');
  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('a rate-limited request can be retried', async () => {
  await openRefusedLocation(429, 'too_many_requests');
  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
