import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createPlayer,
  createReceivedBuzz,
  createSentBuzz,
  createSocialDevice,
  joris,
  maud,
  openBuzzTab,
} from '../../../test/fixtures/social';
import {press} from '../../../test/renderApp';

test("without contacts, the inbox's main action is Find players", async () => {
  const device = createSocialDevice({players: []});
  device.api.respond('get', '/groups', {items: []});
  await openBuzzTab(device);
  await screen.findByRole('button', {name: 'Find players'});
  expect(screen.queryByRole('button', {name: 'New Buzz'})).toBeNull();
});

test('a group member without friends is invited to send a Buzz', async () => {
  await openBuzzTab(createSocialDevice({players: []}));
  expect(await screen.findByText(/Send your friends a Buzz/)).toBeOnTheScreen();
});

test('a reply can be changed', async () => {
  const device = createSocialDevice({inbox: [createReceivedBuzz({ownReply: 'join'})]});
  const changedBuzz = createReceivedBuzz({ownReply: 'cant'});
  device.api.respond('put', '/buzzes/{id}/reply', changedBuzz);
  await openBuzzTab(device);
  await press('Change');
  device.api.respond('get', '/inbox', {items: [changedBuzz]});
  await press("Can't");
  expect(await screen.findByText("You can't make it")).toBeOnTheScreen();
  expect(device.api.listRequests('put', '/buzzes/buzz-1/reply')).toMatchObject([
    {body: {reply: 'cant'}},
  ]);
});

test('a refused reply is explained', async () => {
  const device = createSocialDevice({inbox: [createReceivedBuzz()]});
  device.api.refuse('put', '/buzzes/{id}/reply', 422, 'buzz_expired');
  await openBuzzTab(device);
  await press('Join');
  expect(await screen.findByText(/you can no longer reply/)).toBeOnTheScreen();
});

test('a past Buzz is marked and takes no reply', async () => {
  await openBuzzTab(
    createSocialDevice({inbox: [createReceivedBuzz({expiresAt: new Date(0).toISOString()})]}),
  );
  await screen.findByText('Past');
  expect(screen.queryByRole('button', {name: 'Join'})).toBeNull();
});

test('Buzz back addresses a new Buzz to the sender', async () => {
  const buzz = createReceivedBuzz();
  const device = createSocialDevice({inbox: [buzz]});
  device.api.respond('get', '/buzzes/{id}', buzz);
  await openBuzzTab(device);
  await press(/Joris Bakker/);
  await press('Buzz back');
  expect(await screen.findByRole('checkbox', {name: 'Joris Bakker'})).toBeChecked();
});

test('a sent Buzz shows a reply as it arrives', async () => {
  const device = createSocialDevice({inbox: [createSentBuzz()]});
  await openBuzzTab(device);
  await screen.findByText("Joris hasn't answered");
  device.api.respond('get', '/inbox', {
    items: [
      createSentBuzz({recipients: [joris, maud].map(player => ({...player, reply: 'join'}))}),
    ],
  });
  act(() => device.socketServer.emit({type: 'inbox_changed'}));
  expect(await screen.findByText('Joris and Maud join')).toBeOnTheScreen();
});

test('opening the inbox marks it read up to the newest item', async () => {
  const buzz = createReceivedBuzz({isUnread: true});
  const device = createSocialDevice({inbox: [buzz]});
  await openBuzzTab(device);
  await waitFor(() =>
    expect(device.api.listRequests('post', '/inbox/read')).toMatchObject([
      {body: {until: buzz.createdAt}},
    ]),
  );
});

test('an inbox that was opened offline is marked read on reconnect', async () => {
  const device = createSocialDevice({inbox: [createReceivedBuzz({isUnread: true})]});
  await openBuzzTab(device);
  await waitFor(() => expect(device.api.listRequests('post', '/inbox/read')).toHaveLength(1));
  await press('Friends', 'tab');
  act(() => device.setOnline(false));
  await press('Inbox', 'tab');
  await screen.findByText('Doublette?');
  act(() => device.setOnline(true));
  await waitFor(() => expect(device.api.listRequests('post', '/inbox/read')).toHaveLength(2));
});

test('a Buzz in the inbox opens offline', async () => {
  const device = createSocialDevice({inbox: [createSentBuzz()]});
  await openBuzzTab(device);
  await screen.findByText('Doublette?');
  act(() => device.setOnline(false));
  await press(/You to Joris/);
  expect(await screen.findByText('No answer · 1')).toBeOnTheScreen();
});

test('a failed inbox loads on retry', async () => {
  const device = createSocialDevice();
  device.api.refuse('get', '/inbox', 429, 'too_many_requests');
  await openBuzzTab(device);
  await screen.findByText("That didn't load");
  device.api.respond('get', '/inbox', {items: [createReceivedBuzz()]});
  await press('Try again');
  expect(await screen.findByText('Doublette?')).toBeOnTheScreen();
});

test('the notification permission is requested on accepting a friend, and not before', async () => {
  const device = createSocialDevice({players: [createPlayer('Luc Lambert', 'request_received')]});
  device.state.permissions.notifications = 'denied';
  device.api.respond('put', '/friends/{id}', createPlayer('Luc Lambert'));
  await openBuzzTab(device);
  await press('View');
  expect(device.services.permissions.request).not.toHaveBeenCalled();
  await press('Accept Luc Lambert');
  await waitFor(() =>
    expect(device.services.permissions.request).toHaveBeenCalledWith('notifications'),
  );
});

test('blocked notifications offer the way to Settings', async () => {
  const device = createSocialDevice();
  device.state.permissions.notifications = 'blocked';
  await openBuzzTab(device);
  await press('Open Settings');
  expect(device.services.linking.openAppSettings).toHaveBeenCalled();
});
