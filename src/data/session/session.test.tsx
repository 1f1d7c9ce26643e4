import {screen, waitFor} from '@testing-library/react-native';
import {sanne} from '../../../test/fixtures/user';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

const CACHE_KEY = `cache:${sanne.id}:example`;
const QUEUE_KEY = `queue:${sanne.id}:example`;

function createDeviceWithAccountData() {
  const device = createSignedInDevice();
  device.storedItems.set(CACHE_KEY, '{}').set(QUEUE_KEY, '{}');
  return device;
}

test('the app opens signed in while offline', async () => {
  const device = createSignedInDevice();
  device.setOnline(false);
  await renderApp(device);
  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

test('a refusal other than 401 keeps the session', async () => {
  const device = createSignedInDevice();
  device.api.refuse('get', '/me', 403, 'forbidden');
  await renderApp(device);
  await waitFor(() => expect(device.api.listRequests('get', '/me')).not.toHaveLength(0));
  await press('Profile');
  expect(await screen.findByText(sanne.email)).toBeOnTheScreen();
});

test('an expired session clears the cache and keeps the queue', async () => {
  const device = createDeviceWithAccountData();
  device.api.refuse('get', '/me', 401, 'unauthorized');
  await renderApp(device);
  await screen.findByText(/You've been signed out/);
  await waitFor(() => expect(device.state.token).toBeUndefined());
  expect([CACHE_KEY, QUEUE_KEY].filter(key => device.storedItems.has(key))).toEqual([QUEUE_KEY]);
});

test("sign-out revokes the session and clears the account's data", async () => {
  const device = createDeviceWithAccountData();
  await renderApp(device);
  await press('Profile');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await waitFor(() => expect(device.state.token).toBeUndefined());
  expect(device.api.listRequests('post', '/auth/sign-out')).toHaveLength(1);
  expect([...device.storedItems].filter(entry => entry.join().includes(sanne.id))).toEqual([]);
});

test('a token left in the keychain by an earlier installation is ignored', async () => {
  const device = createSignedInDevice();
  device.storedItems.clear();
  await renderApp(device);
  expect(await screen.findByRole('button', {name: 'Send me a code'})).toBeOnTheScreen();
});

test.each(['{"version":1,"da', 'null', '{"version":1,"data":7}', '{"version":99,"data":{}}'])(
  'the corrupt entry %s does not block start-up',
  async text => {
    const device = createSignedInDevice();
    for (const name of ['queries', 'recent-searches', 'last-nearby-locations']) {
      device.storedItems.set(`cache:${sanne.id}:${name}`, text);
    }
    device.storedItems.set('device:preferences', text);
    await renderApp(device);
    expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
  },
);
