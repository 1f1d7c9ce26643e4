import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import type {Schemas} from 'data/api';
import type {TestDevice} from '../../../test/createTestDevice';
import {sarphatipark, SARPHATIPARK_LINK} from '../../../test/fixtures/locations';
import {createReceivedBuzz, createSocialDevice, joris, maud} from '../../../test/fixtures/social';
import {sanne} from '../../../test/fixtures/user';
import {press, renderApp} from '../../../test/renderApp';

const acknowledgement = {type: 'acknowledge_push', buzzId: 'buzz-1'};

async function receivePush(
  device: TestDevice,
  location: Schemas['PushPayload']['location'] = null,
) {
  await renderApp(device);
  await waitFor(() => expect(device.socketServer.isConnected).toBe(true));
  const payload = {
    buzzId: 'buzz-1',
    senderName: 'Joris Bakker',
    message: '',
    location,
    proposedAt: null,
  };
  await act(async () => device.socketServer.emit({type: 'push', payload}));
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test.each([
  ['the proposed location', sarphatipark, `${SARPHATIPARK_LINK}?buzzId=buzz-1`],
  ['the Buzz itself without a location', null, 'carreau://buzzes/buzz-1'],
])('a notification opens %s', async (_description, location, url) => {
  const device = createSocialDevice();
  await receivePush(device, location);
  expect(device.services.notifications.show).toHaveBeenCalledWith(
    expect.objectContaining({title: 'Joris Bakker wants to play', url}),
  );
});

test('a shown notification is acknowledged', async () => {
  const device = createSocialDevice();
  await receivePush(device);
  await waitFor(() => expect(device.socketServer.commands).toEqual([acknowledgement]));
});

test('without permission, an app in the foreground shows a toast', async () => {
  const device = createSocialDevice();
  device.state.permissions.notifications = 'blocked';
  await receivePush(device);
  expect(await screen.findByText('Joris Bakker wants to play')).toBeOnTheScreen();
});

test('without permission, an app in the background does not acknowledge', async () => {
  const device = createSocialDevice();
  device.state.permissions.notifications = 'blocked';
  focusManager.setFocused(false);
  await receivePush(device);
  expect(device.socketServer.commands).toEqual([]);
});

test('a notification that starts the app opens the location with Join', async () => {
  const device = createSocialDevice();
  device.api.respond('get', '/buzzes/{id}', createReceivedBuzz({location: sarphatipark}));
  device.services.notifications.getInitialUrl = async () => `${SARPHATIPARK_LINK}?buzzId=buzz-1`;
  await renderApp(device);
  expect(await screen.findByRole('button', {name: 'Join'})).toBeOnTheScreen();
});

test('a friend who was added while the app was closed shows after a restart', async () => {
  const device = createSocialDevice({players: [joris]});
  const {unmount} = await renderApp(device);
  await press(/^Buzz/, 'tab');
  await press('New Buzz');
  await waitFor(() =>
    expect(device.storedItems.get(`cache:${sanne.id}:queries`)).toContain('invitationUrl'),
  );
  unmount();

  device.api.respond('get', '/friends', {
    items: [joris, {...maud, id: 'new', displayName: 'Noor Smit'}],
    invitationUrl: '',
  });
  await renderApp(device);
  await press(/^Buzz/, 'tab');
  await press('New Buzz');

  expect(await screen.findByRole('checkbox', {name: 'Noor Smit'})).toBeOnTheScreen();
});
