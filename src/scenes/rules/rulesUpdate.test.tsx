import {screen, waitFor} from '@testing-library/react-native';
import {bundledRules} from 'data/rules/bundledRules';
import {createTestDevice, type TestDevice} from '../../../test/createTestDevice';
import {createRevisedRules, REVISED_TITLE} from '../../../test/fixtures/rules';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

const BUNDLED_TITLE = 'Pétanque in one minute';

function createDeviceWithCache(data: unknown) {
  const device = createTestDevice();
  device.storedItems.set('device:rules', JSON.stringify({version: 1, data}));
  return device;
}

/** Resolves once the app has read its cache and sent the update request. */
async function openRules(device: TestDevice) {
  await renderApp(device);
  await press('Read the rules');
  await waitFor(() => expect(device.api.listRequests('get', '/rules')).toHaveLength(1));
}

test('the bundled rules show while the request hangs', async () => {
  const device = createTestDevice();
  device.api.respond('get', '/rules', () => new Promise(() => {}));
  await openRules(device);
  expect(screen.getByText(BUNDLED_TITLE)).toBeOnTheScreen();
});

test('a newer revision replaces the bundled rules', async () => {
  const device = createTestDevice();
  device.api.respond('get', '/rules', createRevisedRules());
  await openRules(device);
  expect(await screen.findByText(REVISED_TITLE)).toBeOnTheScreen();
});

test('a signed-in app stores a newer revision without opening the rules', async () => {
  const device = createSignedInDevice();
  device.api.respond('get', '/rules', createRevisedRules());
  await renderApp(device);
  await waitFor(() => expect(device.storedItems.get('device:rules')).toContain(REVISED_TITLE));
});

test('a cached revision shows offline', async () => {
  const device = createDeviceWithCache(createRevisedRules());
  device.setOnline(false);
  await renderApp(device);
  await press('Read the rules');
  expect(await screen.findByText(REVISED_TITLE)).toBeOnTheScreen();
});

test('the request names the newest revision on the phone', async () => {
  const device = createDeviceWithCache(createRevisedRules(99));
  await openRules(device);
  expect(device.api.listRequests('get', '/rules')[0].headers['If-None-Match']).toBe('"99"');
});

test.each([
  ['an invalid cache', {revision: 99, rulebooks: {}}],
  ['a cache that is not newer', createRevisedRules(bundledRules.revision)],
])('%s leaves the bundled rules', async (_name, data) => {
  await openRules(createDeviceWithCache(data));
  expect(screen.getByText(BUNDLED_TITLE)).toBeOnTheScreen();
});

test.each([
  ['an invalid download', {revision: 100, rulebooks: {}}],
  ['an older download', createRevisedRules(98)],
])('%s does not replace the cache', async (_name, download) => {
  const device = createDeviceWithCache(createRevisedRules(99));
  device.api.respond('get', '/rules', download);
  await openRules(device);
  await screen.findByText(REVISED_TITLE);
  expect(JSON.parse(device.storedItems.get('device:rules')).data.revision).toBe(99);
});
