import {createLocation, createPlayer, expect, test} from '../support/fixtures.ts';
import {openBuzzTab} from '../support/social.ts';

test("a Buzz notifies a friend, opens the proposed location, and the reply shows in the sender's inbox", async ({
  server,
  openPhone,
}) => {
  await createLocation(server);
  const sender = await openPhone({player: await createPlayer(server)});
  const friend = await openPhone({
    player: await createPlayer(server, {displayName: 'Joris Bakker'}),
  });

  await test.step('the players become friends', async () => {
    await openBuzzTab(sender, 'Friends');
    await sender.press('Find players');
    await sender.fill('Search by name', 'joris');
    await sender.press('Add Joris Bakker');
    await sender.press('Back');
    await openBuzzTab(friend, 'Friends');
    await friend.press('Accept Sanne Evers');
    await expect.poll(() => friend.listActions('permissionRequest')).toEqual(['notifications']);
    await friend.press('Map', 'tab');
  });

  await sender.press('Inbox', 'tab');
  await sender.press('New Buzz');
  await sender.fill('Message (optional)', 'Doublette after work?');
  await sender.press(/^Location/);
  await sender.press(/^Sarphatipark/);
  await sender.press('Joris Bakker', 'checkbox');
  await sender.press('Send to 1 player');
  await sender.expectText("Joris hasn't answered");

  const notification = friend.page.getByTestId('system-notification');
  await expect(notification).toContainText('Sanne Evers wants to play');
  await notification.click();
  await friend.expectText('Sarphatipark 1');
  await friend.expectText('Doublette after work?');
  await friend.press('Join');

  await sender.expectText('Joris joins');
});
