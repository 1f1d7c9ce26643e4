import {createPlayer, expect, test} from '../support/fixtures.ts';
import {chooseWednesdaySlot, createClubOnMonday, openReserve} from '../support/reservations.ts';

test('of two players who reserve one slot, one succeeds and the other sees "slot just taken"', async ({
  server,
  openPhone,
}) => {
  const club = await createClubOnMonday(server);
  const firstPhone = await openPhone({player: await createPlayer(server)});
  const secondPhone = await openPhone({
    player: await createPlayer(server, {displayName: 'Anouk Visser'}),
  });
  for (const phone of [firstPhone, secondPhone]) {
    await openReserve(phone, club);
    await chooseWednesdaySlot(phone, 'Court 1, 19:00');
  }

  await firstPhone.press('Confirm reservation');
  await expect(firstPhone.getControl('Cancel Wednesday 12 May 19:00')).toBeVisible();
  await secondPhone.press('Confirm reservation');
  await secondPhone.expectText('Slot just taken');

  await secondPhone.press('Reserve Court 2');
  await expect(secondPhone.getControl('Cancel Wednesday 12 May 19:00')).toBeVisible();
});

test('a club without reservations shows no Reserve button', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {usesReservations: false});
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.openLink(`carreau://locations/${club.locationId}`);
  await phone.expectText('No reservations');
  await expect(phone.getControl('Reserve')).toHaveCount(0);
});
