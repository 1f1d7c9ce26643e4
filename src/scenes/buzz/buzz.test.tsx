import {act, screen, waitFor} from '@testing-library/react-native';
import {ThrowIllustration} from 'components/Illustration';
import {
  createNotice,
  createPlayer,
  createReceivedBuzz,
  createSentBuzz,
  createSocialDevice,
  joris,
  maud,
  openBuzzTab,
} from '../../../test/fixtures/social';
import {press} from '../../../test/renderApp';
import {FriendList} from './FriendList';

const HOUR_MS = 3_600_000;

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

test.each([
  ['by the board', 'Club championship', 'Reason: Club championship'],
  ['at a hidden location', null, 'This location is no longer available in Carreau.'],
])('the notice of a cancellation %s says why', async (_, reason, expectedText) => {
  await openBuzzTab(createSocialDevice({inbox: [createNotice({reason})]}));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe("when the phone's clock is wrong", () => {
  /** Opens an inbox with one Buzz, whose times are relative to the server's clock. */
  async function openInbox({clockOffsetMs = 0, ageMs = 0, remainingMs = HOUR_MS}) {
    const serverNow = Date.now() + clockOffsetMs;
    const buzz = createReceivedBuzz({
      createdAt: new Date(serverNow - ageMs).toISOString(),
      expiresAt: new Date(serverNow + remainingMs).toISOString(),
    });
    const device = createSocialDevice({inbox: [buzz]});
    device.api.clockOffsetMs = clockOffsetMs;
    await openBuzzTab(device);
    await screen.findByText('Doublette?');
  }

  test('an open Buzz takes a reply on a phone that is ahead', async () => {
    await openInbox({clockOffsetMs: -2 * HOUR_MS});
    expect(screen.getByRole('button', {name: 'Join'})).toBeOnTheScreen();
  });

  test('an expired Buzz is past on a phone that is behind', async () => {
    await openInbox({clockOffsetMs: 2 * HOUR_MS, ageMs: 4 * HOUR_MS, remainingMs: -HOUR_MS});
    expect(screen.getByText('Past')).toBeOnTheScreen();
  });

  test("a Buzz's age follows the server's clock", async () => {
    await openInbox({clockOffsetMs: 2 * HOUR_MS, ageMs: 21 * 60_000});
    expect(screen.getByText(/^2\d min ago$/)).toBeOnTheScreen();
  });

  test("a notice's age follows the server's clock", async () => {
    const clockOffsetMs = 2 * HOUR_MS;
    const createdAt = new Date(Date.now() + clockOffsetMs - 21 * 60_000).toISOString();
    const device = createSocialDevice({inbox: [createNotice({createdAt})]});
    device.api.clockOffsetMs = clockOffsetMs;
    await openBuzzTab(device);
    expect(await screen.findByText(/^2\d min ago$/)).toBeOnTheScreen();
  });
});

describe('without friends', () => {
  const countFriendIllustrations = () =>
    screen.UNSAFE_getByType(FriendList).findAllByType(ThrowIllustration).length;

  async function openFriends(suggestions: ReturnType<typeof createPlayer>[]) {
    const device = createSocialDevice({players: []});
    device.api.respond('get', '/players/suggestions', {items: suggestions});
    await openBuzzTab(device);
    await press('Friends', 'tab');
    await screen.findByText('Better with friends');
  }

  test('recent opponents are suggested below the empty state', async () => {
    await openFriends([createPlayer('Luc Lambert', 'none')]);
    await screen.findByText('You recently played with');
    expect(screen.getByText('Luc Lambert')).toBeOnTheScreen();
  });

  test('suggestions replace the illustration, so that the invitation stays in view', async () => {
    await openFriends([createPlayer('Luc Lambert', 'none')]);
    await screen.findByText('Luc Lambert');
    expect(countFriendIllustrations()).toBe(0);
  });

  test('the empty state has its illustration when nobody is suggested', async () => {
    await openFriends([]);
    expect(countFriendIllustrations()).toBe(1);
  });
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
