import {screen} from '@testing-library/react-native';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

async function renderWithFailingMap() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createSignedInDevice();
  const {MapView} = device.services;
  device.services.MapView = () => {
    throw new Error('Render failure');
  };
  await renderApp(device);
  await screen.findByText('That throw went wide');
  return {device, repairMap: () => (device.services.MapView = MapView)};
}

afterEach(() => jest.restoreAllMocks());

test('a render error is reported', async () => {
  const {device} = await renderWithFailingMap();
  expect(device.services.crashReporter.recordError).toHaveBeenCalledWith(
    new Error('Render failure'),
  );
});

test('the recovery screen restarts the app, still signed in', async () => {
  const {repairMap} = await renderWithFailingMap();
  repairMap();
  await press('Restart Carreau');
  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});
