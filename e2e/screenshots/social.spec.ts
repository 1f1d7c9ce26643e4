import {addHours, startOfHour} from 'date-fns';
import {createFinishedGame} from '../../server/test/support/gameFactories.ts';
import type {TestServer} from '../../server/test/support/testServer.ts';
import {captureLoadStates} from '../support/captureLoadStates.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {createLocation, createPlayer, test} from '../support/fixtures.ts';
import {
  createFriend,
  createFriends,
  createGroup,
  createNotice,
  LONG_NAME,
  openBuzzTab,
  sendBuzz,
} from '../support/social.ts';

const settings = {notificationsPermission: 'granted'} as const;

async function createContacts(server: TestServer) {
  const sanne = await createPlayer(server, {email: 'sanne@example.com'});
  const [joris, anouk, maud, luc, marie] = await Promise.all(
    ['Joris Bakker', 'Anouk Visser', 'Maud Dekker', 'Luc Lambert', LONG_NAME].map(displayName =>
      createFriend(server, sanne, {displayName}),
    ),
  );
  const group = await createGroup(sanne, [anouk, maud, luc, marie]);
  const location = await createLocation(server);
  const proposal = {
    locationId: location.id,
    proposedAt: startOfHour(addHours(new Date(), 3)).toISOString(),
  };
  return {sanne, joris, anouk, maud, luc, marie, group, location, proposal};
}

test('inbox', async ({server, openPhone}) => {
  const {sanne, joris, anouk, maud, luc, group, proposal} = await createContacts(server);
  const sentBuzz = await sendBuzz(sanne, [], {groupId: group.id, message: 'Lunch game?'});
  for (const [player, reply] of [
    [anouk, 'join'],
    [maud, 'join'],
    [luc, 'cant'],
  ] as const) {
    await player.api.put(`/buzzes/${sentBuzz.id}/reply`).send({reply});
  }
  await sendBuzz(joris, [sanne], {...proposal, message: "Sun's out. Doublette after work?"});
  const phone = await openPhone({player: sanne, settings});
  await openBuzzTab(phone);
  await phone.expectText('Anouk and Maud join');
  await captureScreen(phone, 'buzz-inbox');
  await phone.press(/^You to Colleagues/);
  await phone.expectText('No answer');
  await captureScreen(phone, 'buzz-sent');
  await phone.press('Back');
  await phone.press(/^Joris Bakker/);
  await phone.expectText('Sarphatipark 1');
  await captureScreen(phone, 'buzz-proposal');
  await phone.press('Join');
  await phone.press('Back');
  await phone.expectText("You're joining");
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'buzz-inbox-offline');
});

test('notices', async ({server, openPhone}) => {
  const {sanne, marie} = await createContacts(server);
  server.clock.advance({days: -2});
  const pastBuzz = await sendBuzz(marie, [sanne], {message: 'I want a rematch!'});
  server.clock.reset();
  await createNotice(server, sanne);
  await (await createPlayer(server)).api.put(`/friends/${sanne.id}`);
  const phone = await openPhone({player: sanne});
  await openBuzzTab(phone);
  await phone.expectText('Club championship');
  await captureScreen(phone, 'buzz-inbox-notices');
  await phone.openLink(`carreau://buzzes/${pastBuzz.id}`);
  await captureScreen(phone, 'buzz-received-past');
  await phone.openLink(`carreau://buzzes/${sanne.id}`);
  await phone.expectText("This Buzz isn't here");
  await captureScreen(phone, 'buzz-missing');
});

test('empty states', async ({server, openPhone}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  await openBuzzTab(phone);
  await phone.expectText('Time for a game?');
  await captureScreen(phone, 'buzz-inbox-empty');
  await phone.openLink(`carreau://locations/${(await createLocation(server)).id}`);
  await phone.press('Buzz');
  await phone.expectText('Better with friends');
  await captureScreen(phone, 'buzz-new-no-friends');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('Groups', 'tab');
  await captureScreen(phone, 'groups-empty');
  await phone.press('Friends', 'tab');
  await captureScreen(phone, 'friends-empty');
  await phone.press('Find players');
  await captureScreen(phone, 'player-search-start');
  await phone.fill('Search by name', 'Joris');
  await phone.expectText('Nobody by that name');
  await captureScreen(phone, 'player-search-empty');
});

test('an inbox that does not load', async ({server, openPhone}) => {
  const {sanne} = await createContacts(server);
  const phone = await openPhone({player: sanne, settings});
  await captureLoadStates(phone, 'buzz-inbox', /\/api\/inbox$/, () => openBuzzTab(phone));
});

test('new Buzz', async ({server, openPhone}) => {
  const {sanne, joris, location} = await createContacts(server);
  const phone = await openPhone({player: sanne, settings});
  await phone.openLink(`carreau://locations/${location.id}`);
  await phone.press('Buzz');
  await phone.fill('Message (optional)', "Sun's out. Doublette after work?");
  await phone.press(/^Time/);
  await phone.press('Done');
  await phone.press('Colleagues', 'checkbox');
  await captureScreen(phone, 'buzz-new');
  await Promise.all(Array.from({length: 20}, () => sendBuzz(sanne, [joris])));
  await phone.fill('Message (optional)', 'Pétanque! '.repeat(15));
  await phone.expectText("You've sent today's 20 Buzzes");
  await captureScreen(phone, 'buzz-new-limits');
});

test('friends', async ({server, openPhone}) => {
  const {sanne, joris, marie, location} = await createContacts(server);
  const piet = await createPlayer(server, {displayName: 'Piet Claes'});
  await createFinishedGame(server, {
    court: location.courts[0],
    teamA: [sanne, joris],
    teamB: [piet, marie],
  });
  await (
    await createPlayer(server, {displayName: 'Fatima El Idrissi'})
  ).api.put(`/friends/${sanne.id}`);
  await sanne.api.put(`/friends/${(await createPlayer(server, {displayName: 'Marc Peeters'})).id}`);
  await createPlayer(server, {displayName: 'Marijke de Wit'});
  const phone = await openPhone({player: sanne, settings});
  await openBuzzTab(phone, 'Friends');
  await phone.expectText('5 friends');
  await captureScreen(phone, 'friends');
  await phone.press('Find players');
  await phone.fill('Search by name', 'ma');
  await phone.expectText('Marijke de Wit');
  await captureScreen(phone, 'player-search');
  await phone.openLink(`carreau://players/${piet.id}`);
  await phone.expectText('Become friends');
  await captureScreen(phone, 'player-invitation');
  await phone.openLink(`carreau://players/${marie.id}`);
  await phone.expectText("You're friends.");
  await phone.press('More options');
  await phone.press('Block');
  await captureScreen(phone, 'player-block');
});

test('groups', async ({server, openPhone}) => {
  const {sanne, joris} = await createContacts(server);
  await createFriends(server, sanne, 6);
  await createGroup(joris, [sanne], 'Thursday evening triplette team');
  const phone = await openPhone({player: sanne, settings});
  await openBuzzTab(phone, 'Groups');
  await phone.expectText('5 members');
  await captureScreen(phone, 'groups');
  await phone.press(/^Colleagues/);
  await captureScreen(phone, 'group');
  await phone.press('Add members');
  await phone.press('Friend 2', 'checkbox');
  await captureScreen(phone, 'group-add-members');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('New group');
  await phone.press('Create group');
  await captureScreen(phone, 'group-new');
});

test('profile settings', async ({server, openPhone}) => {
  const {sanne, luc, marie} = await createContacts(server);
  await Promise.all([luc, marie].map(({id}) => sanne.api.put(`/blocks/${id}`)));
  const phone = await openPhone({player: sanne, settings: {notificationsPermission: 'blocked'}});
  await phone.press('Profile');
  await phone.press('Notifications');
  await captureScreen(phone, 'profile-notifications');
  await phone.press('Back');
  await phone.press('Blocked players');
  await phone.expectText(LONG_NAME);
  await captureScreen(phone, 'profile-blocked');
  await phone.press('Back');
  await phone.getControl('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-privacy');
  await phone.press('Delete account');
  await captureScreen(phone, 'profile-delete');
  await phone.press('Delete my account');
  await captureScreen(phone, 'profile-delete-confirm');
});
