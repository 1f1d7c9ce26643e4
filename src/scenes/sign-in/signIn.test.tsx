import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createTestDevice} from '../../../test/createTestDevice';
import {sanne} from '../../../test/fixtures/user';
import {fill, press, renderApp} from '../../../test/renderApp';

async function requestCode(device = createTestDevice()) {
  await renderApp(device);
  await fill('E-mail address', ' Sanne@Example.com ');
  await press('Send me a code');
}

function createDevice(user = sanne) {
  const device = createTestDevice();
  device.api.respond('post', '/auth/request-code', undefined);
  device.api.respond('post', '/auth/verify', {token: 'token', user});
  device.api.respond('get', '/me', user);
  return device;
}

test('a pasted code with a space signs in without another tap', async () => {
  const device = createDevice();
  await requestCode(device);
  await fill('Six-digit code', '123 456');
  await screen.findByRole('tab', {name: 'Map'});
  expect(device.api.listRequests('post', '/auth/verify')[0].body).toMatchObject({
    email: 'sanne@example.com',
    code: '123456',
  });
});

test('a new player is asked for a display name', async () => {
  await requestCode(createDevice({...sanne, displayName: null}));
  await fill('Six-digit code', '123456');
  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

async function enterRefusedCode(errorCode = 'code_invalid') {
  const device = createDevice();
  device.api.refuse('post', '/auth/verify', 422, errorCode);
  await requestCode(device);
  await fill('Six-digit code', '123456');
  return screen.findByRole('alert');
}

test('a wrong code is explained at the field', async () => {
  expect(await enterRefusedCode()).toHaveTextContent(/That code isn't right/);
});

test('a wrong code cannot be sent again', async () => {
  await enterRefusedCode();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
});

test.each(['code_expired', 'code_attempts_exceeded'])(
  'after %s, a new code is the only action',
  async errorCode => {
    await enterRefusedCode(errorCode);
    expect(screen.queryByRole('button', {name: 'Sign in'})).toBeNull();
    expect(screen.getByRole('button', {name: /new code/i})).toBeOnTheScreen();
  },
);

test.each([
  ['a pasted code', '123456654 321', '654321'],
  ['a typed digit', '1234567', '7'],
])('%s replaces a refused code', async (_name, text, expectedCode) => {
  await enterRefusedCode();
  await fill('Six-digit code', text);
  expect(await screen.findByDisplayValue(expectedCode)).toBeOnTheScreen();
});

test('resending is disabled during the countdown', async () => {
  await requestCode(createDevice());
  expect(await screen.findByRole('button', {name: /New code in \d+ s/})).toBeDisabled();
});

test('asking again within 30 seconds leads to the code that was already sent', async () => {
  const device = createDevice();
  device.api.refuse('post', '/auth/request-code', 429, 'too_many_code_requests', {
    retryAfterSeconds: 12,
  });
  await requestCode(device);
  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

test('the hourly limit says how long to wait', async () => {
  const device = createDevice();
  device.api.refuse('post', '/auth/request-code', 429, 'too_many_code_requests', {
    retryAfterSeconds: 1500,
  });
  await requestCode(device);
  expect(await screen.findByText(/Try again in 25 min/)).toBeOnTheScreen();
});

test.each([
  'sanne@example',
  'a..b@x.nl',
  'sanne.@example.com',
  'sanne@example..com',
  'renée@example.be',
])('the malformed address %s gets an error at the field', async email => {
  await renderApp(createDevice());
  await fill('E-mail address', email);
  await press('Send me a code');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
});

test("a field's error follows the phone's language", async () => {
  const device = createDevice();
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(device);
  await press('Send me a code');
  await screen.findByText('Fill this in.');
  device.services.locale.getLanguageTags.mockReturnValue(['nl-NL']);
  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByText('Vul dit in.')).toBeOnTheScreen();
});

test('sign-in is disabled offline', async () => {
  const device = createDevice();
  device.setOnline(false);
  await renderApp(device);
  expect(await screen.findByRole('button', {name: 'Send me a code'})).toBeDisabled();
});
