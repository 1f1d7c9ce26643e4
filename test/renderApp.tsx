import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../src/App';
import {createTestDevice, type TestDevice} from './createTestDevice';
import {sanne} from './fixtures/user';

export function createSignedInDevice(user = sanne): TestDevice {
  const device = createTestDevice();
  device.state.token = 'token';
  device.storedItems.set('device:user', JSON.stringify({version: 1, data: user}));
  device.api.respond('get', '/me', user);
  return device;
}

/** Starts the whole app, optionally through a `carreau://` link. */
export async function renderApp(device: TestDevice, initialUrl?: string) {
  device.state.initialUrl = initialUrl;
  device.services.splashScreen.hide.mockClear();
  const result = render(<App services={device.services} />);
  await waitFor(() => expect(device.services.splashScreen.hide).toHaveBeenCalled());
  return result;
}

/** Presses the control; of several, the last one, since a sheet follows what it covers. */
export async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, {name})).at(-1);
  await act(async () => void fireEvent.press(control));
}

export async function fill(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
