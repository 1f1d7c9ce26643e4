import {createLocation, createPlayer, expect, test} from '../support/fixtures.ts';
import {
  createFriend,
  createGroup,
  listInbox,
  openBuzzTab,
  sendBuzz,
  waitForSocket,
} from '../support/social.ts';

test('with notifications denied, a Buzz raises the badge and is in the inbox once', async ({
  server,
  openPhone,
}) => {
  const sanne = await createPlayer(server);
  const phone = await openPhone({player: sanne, settings: {notificationsPermission: 'blocked'}});
  await waitForSocket(server, sanne);
  await sendBuzz(await createFriend(server, sanne), [sanne], {message: 'Doublette?'});
  await phone.press('Buzz, 1 unread', 'tab');
  await expect(phone.getText('Doublette?')).toHaveCount(1);
  await expect(phone.getControl('Buzz', 'tab')).toBeVisible();
});

test("the fallback mail's link opens the proposed location from a cold start", async ({
  server,
  openPhone,
}) => {
  const sanne = await createPlayer(server);
  const {id: locationId} = await createLocation(server);
  await sendBuzz(await createFriend(server, sanne), [sanne], {locationId});
  await server.runJobs();
  await expect.poll(() => server.smtp.mails).toHaveLength(1);
  const [pageUrl] = server.smtp.mails[0].text.match(/http\S+\/open\/\S+/);
  const [initialUrl] = (await (await fetch(pageUrl)).text()).match(/carreau:\/\/[^"]+/);

  const phone = await openPhone({player: sanne, settings: {initialUrl}});
  await phone.expectText('Sarphatipark 1');
  await phone.press("Can't");
  await phone.expectText("You can't make it");
});

test('a Buzz that arrived while offline appears on reconnect', async ({server, openPhone}) => {
  const sanne = await createPlayer(server);
  const phone = await openPhone({player: sanne});
  await openBuzzTab(phone);
  await phone.expectText('Time for a game?');
  await phone.updateSettings({isOnline: false});
  await sendBuzz(await createFriend(server, sanne), [sanne], {message: 'Doublette?'});
  await phone.updateSettings({isOnline: true});
  await phone.expectText('Doublette?');
});

test('a Buzz starts from Location Detail', async ({server, openPhone}) => {
  const sanne = await createPlayer(server);
  const joris = await createFriend(server, sanne);
  const location = await createLocation(server);
  const phone = await openPhone({
    player: sanne,
    settings: {initialUrl: `carreau://locations/${location.id}`},
  });
  await phone.press('Buzz');
  await phone.press('Joris Bakker', 'checkbox');
  await phone.press('Send to 1 player');
  await phone.expectText('Buzz sent');
  expect(await listInbox(joris)).toMatchObject([{location: {id: location.id}}]);
});

test('Buzz again takes two taps', async ({server, openPhone}) => {
  const sanne = await createPlayer(server);
  const group = await createGroup(sanne, [await createFriend(server, sanne)]);
  await sendBuzz(sanne, [], {groupId: group.id, message: 'Lunch game?'});
  const phone = await openPhone({player: sanne});
  await openBuzzTab(phone);
  await phone.press('Buzz again');
  await phone.press('Send to 1 player');
  await expect(phone.getText('You to Colleagues')).toHaveCount(2);
});

test("an invitation link opens the inviter's page, where a request takes one tap", async ({
  server,
  openPhone,
}) => {
  const sanne = await createPlayer(server);
  const inviter = await openPhone({player: sanne});
  await openBuzzTab(inviter, 'Friends');
  await inviter.press('Invite a friend');
  const [invitation] = await inviter.listActions('share');

  const invitee = await openPhone({
    player: await createPlayer(server, {displayName: 'Joris Bakker'}),
  });
  await invitee.openLink(`carreau://${invitation.split('/open/')[1]}`);
  await invitee.press('Send friend request');
  await expect(inviter.getControl('Accept Joris Bakker')).toBeVisible();
});

test('a group is created, renamed, changed and deleted', async ({server, openPhone}) => {
  const sanne = await createPlayer(server);
  await createFriend(server, sanne);
  await createFriend(server, sanne, {displayName: 'Maud Dekker'});
  const phone = await openPhone({player: sanne});
  await openBuzzTab(phone, 'Groups');
  await phone.press('New group');
  await phone.fill('Group name', 'Colleagues');
  await phone.press('Joris Bakker', 'checkbox');
  await phone.press('Create group');

  await phone.press('Add members');
  await phone.press('Maud Dekker', 'checkbox');
  await phone.press('Add to group');
  await phone.expectText('3 members');
  await phone.press('Remove Joris Bakker');
  await phone.press('Remove from group');
  await phone.expectText('2 members');

  await phone.press('More options');
  await phone.press('Rename group');
  await phone.fill('Group name', 'Thursday team');
  await phone.press('Save');
  await expect(phone.getControl('Thursday team', 'heading')).toBeVisible();

  await phone.press('More options');
  await phone.press('Delete group');
  await phone.expectText('Delete Thursday team?');
  await phone.press('Delete group');
  await phone.expectText('Buzz your whole team');
});

test('a blocked player can be unblocked in Profile', async ({server, openPhone}) => {
  const sanne = await createPlayer(server);
  await createFriend(server, sanne);
  const phone = await openPhone({player: sanne});
  await openBuzzTab(phone, 'Friends');
  await phone.press(/^Joris Bakker/);
  await phone.press('More options');
  await phone.press('Block');
  await phone.expectText('Block Joris Bakker?');
  await phone.press('Block');
  await phone.expectText('You blocked this player.');
  await phone.press('Back');
  await phone.press('Profile');
  await phone.press('Blocked players');
  await phone.press('Unblock Joris Bakker');
  await phone.expectText('Nobody is blocked');
});

test("deleting the account signs out the player's other phone too", async ({server, openPhone}) => {
  const sanne = await createPlayer(server);
  const otherPhone = await openPhone({player: sanne});
  await waitForSocket(server, sanne);
  const phone = await openPhone({player: sanne});
  await phone.press('Profile');
  await phone.press('Delete account');
  await phone.press('Delete my account');
  await phone.press('Delete for good');
  await phone.expectText('Your account has been deleted');
  await expect(phone.getControl('Send me a code')).toBeVisible();
  await expect(otherPhone.getControl('Send me a code')).toBeVisible();
});

test('on a 320×640 phone, a failed inbox shows its whole retry button', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.page.setViewportSize({width: 320, height: 640});
  await phone.page.route(/\/api\/inbox$/, route => route.fulfill({status: 429}));
  await openBuzzTab(phone);
  await expect(phone.getControl('Try again')).toBeInViewport({ratio: 1});
});
