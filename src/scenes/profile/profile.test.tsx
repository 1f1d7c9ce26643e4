import {screen, waitFor} from '@testing-library/react-native';
import {sanne} from '../../../test/fixtures/user';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

const CHECK_IN_SWITCH = /^Show my check-ins to friends only/;

async function openProfile(device = createSignedInDevice()) {
  await renderApp(device);
  await press('Profile');
  return device;
}

async function confirmDeletion() {
  await press('Delete account');
  await press('Delete my account');
  await press('Delete for good');
}

test('the check-in privacy switch is saved', async () => {
  const device = await openProfile();
  device.api.respond('patch', '/me', {...sanne, checkInsFriendsOnly: true});
  await press(CHECK_IN_SWITCH, 'switch');
  await screen.findByRole('switch', {name: CHECK_IN_SWITCH, checked: true});
  expect(device.api.listRequests('patch', '/me')).toMatchObject([
    {body: {checkInsFriendsOnly: true}},
  ]);
});

test('a switch that fails to save switches back', async () => {
  const device = await openProfile();
  device.api.refuse('patch', '/me', 503, 'service_unavailable');
  await press('Notifications');
  await press(/^Buzz by e-mail/, 'switch');
  await screen.findByText(/Carreau is unavailable/);
  expect(
    await screen.findByRole('switch', {name: /^Buzz by e-mail/, checked: true}),
  ).toBeOnTheScreen();
});

test('the export is shared as a JSON file', async () => {
  const device = await openProfile();
  device.api.respond('get', '/me/export', {
    exportedAt: sanne.createdAt,
    profile: sanne,
    records: {},
  });
  await press('Export my data');
  await waitFor(() =>
    expect(device.services.share.shareFile).toHaveBeenCalledWith({
      filename: 'carreau-data.json',
      mimeType: 'application/json',
      content: expect.stringContaining(sanne.email),
    }),
  );
});

test('deleting the account removes its token and data from the phone', async () => {
  const device = await openProfile();
  device.storedItems.set(`queue:${sanne.id}:example`, '{}');
  device.api.respond('delete', '/me', undefined);
  await confirmDeletion();
  await screen.findByRole('button', {name: 'Send me a code'});
  await waitFor(() => expect([...device.storedItems.keys()].join()).not.toContain(sanne.id));
  expect(device.state.token).toBeUndefined();
});

test('a failed deletion is explained, and the socket reconnects', async () => {
  const device = await openProfile();
  device.api.refuse('delete', '/me', 503, 'service_unavailable');
  await confirmDeletion();
  await screen.findByText(/Carreau is unavailable/);
  await waitFor(() => expect(device.socketServer.isConnected).toBe(true));
});
