import {grantClubAccess, signInOperator} from '../support/backoffice.ts';
import {createLocation, createPlayer, expect, test} from '../support/fixtures.ts';
import {
  chooseWednesdaySlot,
  createClubOnMonday,
  createOpenClub,
  insertReservation,
  MONDAY,
  openDashboard,
  openReserve,
  pickValue,
  WEDNESDAY,
} from '../support/reservations.ts';

test("from an access request through grant and opening hours to a player's booking", async ({
  server,
  browser,
  openPhone,
}) => {
  server.clock.set(`${MONDAY}T08:00:00Z`);
  const location = await createLocation(server);
  const boardPhone = await openPhone({
    player: await createPlayer(server, {displayName: 'Henk de Groot'}),
  });
  await boardPhone.press('Profile');
  await boardPhone.press('Club dashboard');
  await boardPhone.press('Request access');
  await boardPhone.press('Choose the location');
  await boardPhone.press(/^Sarphatipark/);
  await boardPhone.fill('Club name', 'De Gooiers');
  await boardPhone.fill('Your role on the board', 'Secretary');
  await boardPhone.press('Send request');
  await boardPhone.expectText('Being reviewed');

  const operatorPage = await signInOperator(browser, server);
  await grantClubAccess(operatorPage, 'De Gooiers');
  await operatorPage.close();

  await openDashboard(boardPhone, {name: 'De Gooiers'});
  await boardPhone.press('Set up your club');
  await boardPhone.press('Next');
  await boardPhone.press('Add hours');
  await boardPhone.press('Closes at 21:00');
  await pickValue(boardPhone, 'time', '00:00');
  await boardPhone.press('Copy to…');
  await boardPhone.press('Wednesday', 'checkbox');
  await boardPhone.press('Copy');
  await boardPhone.press('Next');
  await boardPhone.press('Switch reservations on');
  await boardPhone.expectText('Open 2 days a week');

  const playerPhone = await openPhone({player: await createPlayer(server)});
  await openReserve(playerPhone, {locationId: location.id});
  await chooseWednesdaySlot(playerPhone, 'Court 1, 23:00');
  await playerPhone.press('Confirm reservation');
  await playerPhone.expectText('My reservations');

  await boardPhone.press('Day view');
  await boardPhone.press('Wednesday 12 May', 'tab');
  await expect(boardPhone.getControl('Sanne Evers, Court 1, 23:00–24:00')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a phone in ${timezoneId} books 13:00 club time on the day that summer time starts`, async ({
    server,
    openPhone,
  }) => {
    server.clock.set('2027-03-25T08:00:00Z');
    const club = await createOpenClub(server);
    const player = await createPlayer(server);
    const phone = await openPhone({player, timezoneId});
    await openReserve(phone, club);
    await phone.press('Choose a date');
    await pickValue(phone, 'date', '2027-03-28');
    await phone.press('Court 1, 13:00', 'radio');
    await phone.press('Reserve Court 1 · Sun 13:00');
    await phone.press('Confirm reservation');
    await expect(phone.getControl('Cancel Sunday 28 March 13:00')).toBeVisible();
    expect((await player.api.get('/reservations')).body.items[0].start).toBe(
      '2027-03-28T11:00:00.000Z',
    );
  });
}

test('a board blocks a date and cancels its booking, and the player reads why', async ({
  server,
  openPhone,
}) => {
  const club = await createClubOnMonday(server);
  const player = await createPlayer(server);
  await insertReservation(server, player, club, {date: WEDNESDAY, time: '19:00'});
  const boardPhone = await openPhone({player: club.boardMember});
  await openDashboard(boardPhone, club);
  await boardPhone.press('Blocked dates');
  await boardPhone.press('Block dates');
  await boardPhone.press(/^First day/);
  await pickValue(boardPhone, 'date', WEDNESDAY);
  await boardPhone.press('Save');
  await boardPhone.press(/^Cancel it/, 'radio');
  await boardPhone.fill('Reason for cancelling', 'New gravel');
  await boardPhone.press('Cancel it and save');
  await expect(boardPhone.getControl('Unblock Wed 12 May')).toBeVisible();

  const playerPhone = await openPhone({player});
  await playerPhone.openLink('carreau://reservations');
  await playerPhone.expectText('New gravel');
});
