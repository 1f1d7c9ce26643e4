import {captureLoadStates} from '../support/captureLoadStates.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {createPlayer, expect, test} from '../support/fixtures.ts';
import {
  createClubOnMonday,
  createDailyHours,
  insertReservation,
  MONDAY,
  openReserve,
  WEDNESDAY,
} from '../support/reservations.ts';

const hours = createDailyHours('15:00', '21:00');

test('reserve', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {
    hours: hours.filter(({weekday}) => weekday !== 5),
  });
  const insertOtherBooking = (courtNumber: number, time: string) =>
    insertReservation(server, club.boardMember, club, {date: WEDNESDAY, time, courtNumber});
  await Promise.all([
    insertOtherBooking(1, '16:00'),
    insertOtherBooking(2, '15:00'),
    insertOtherBooking(2, '16:00'),
    insertOtherBooking(3, '18:00'),
  ]);
  const player = await createPlayer(server);
  await insertReservation(server, player, club, {date: WEDNESDAY, time: '20:00', courtNumber: 2});
  const phone = await openPhone({player});
  await openReserve(phone, club);
  await phone.press('Wednesday 12 May', 'tab');
  await phone.press('Court 1, 19:00', 'radio');
  await captureScreen(phone, 'reserve');
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'reserve-offline');
  await phone.updateSettings({isOnline: true});
  await phone.press('Reserve Court 1 · Wed 19:00');
  await captureScreen(phone, 'reserve-confirm');
  await insertOtherBooking(1, '19:00');
  await phone.press('Confirm reservation');
  await phone.expectText('Slot just taken');
  await captureScreen(phone, 'reserve-slot-taken');
  await phone.press('Reserve Court 2');
  await phone.expectText('My reservations');
  await openReserve(phone, club);
  await phone.expectText('You have two reservations');
  await expect(phone.getText('Your court is reserved')).toHaveCount(0);
  await captureScreen(phone, 'reserve-limit');
});

test('reserve without free slots', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {
    courtCount: 1,
    hours: createDailyHours('11:00', '12:00').filter(({weekday}) => weekday !== 2),
  });
  await insertReservation(server, club.boardMember, club, {date: '2027-05-13', time: '11:00'});
  await club.boardMember.api
    .post(`/clubs/${club.id}/blocked-dates`)
    .send({firstDate: WEDNESDAY, lastDate: WEDNESDAY, courtIds: null, reason: 'Club championship'});
  const phone = await openPhone({player: await createPlayer(server)});
  await openReserve(phone, club);
  await phone.press('Court 1, 11:00', 'radio');
  await phone.press(/^Reserve Court 1/);
  await captureScreen(phone, 'reserve-confirm-final');
  await phone.press('Back');
  for (const [day, title, name] of [
    [/^Tuesday 11/, 'Closed on this day', 'reserve-closed'],
    [/^Wednesday 12/, 'Blocked by the club', 'reserve-blocked'],
    [/^Thursday 13/, 'Fully booked', 'reserve-full'],
  ] as const) {
    await phone.press(day, 'tab');
    await phone.expectText(title);
    await captureScreen(phone, name);
  }
});

test('my reservations', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {name: 'Pétanqueclub De Gouden Boules'});
  const player = await createPlayer(server);
  const phone = await openPhone({player});
  await phone.openLink('carreau://reservations');
  await phone.expectText('No court reserved');
  await captureScreen(phone, 'my-reservations-empty');
  await insertReservation(server, player, club, {date: MONDAY, time: '11:00', courtNumber: 3});
  await insertReservation(server, player, club, {date: WEDNESDAY, time: '19:00'});
  await insertReservation(server, player, club, {date: '2027-05-02', time: '15:00'});
  const {id} = await insertReservation(server, player, club, {date: '2027-05-15', time: '14:00'});
  await club.boardMember.api
    .post(`/clubs/${club.id}/reservations/${id}/cancel`)
    .send({reason: 'The courts get new gravel.'});
  await phone.press('Past', 'tab');
  await phone.expectText('15:00–16:00');
  await captureScreen(phone, 'my-reservations-past');
  await phone.press('Upcoming', 'tab');
  await phone.expectText('Cancelled by the club');
  await captureScreen(phone, 'my-reservations');
  await phone.press('Cancel Wednesday 12 May 19:00');
  await captureScreen(phone, 'my-reservations-cancel');
});

test('reservations that do not load', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server);
  const phone = await openPhone({player: await createPlayer(server)});
  await captureLoadStates(phone, 'my-reservations', /\/api\/reservations/, () =>
    phone.openLink('carreau://reservations'),
  );
  await captureLoadStates(phone, 'reserve', /\/availability/, () => openReserve(phone, club));
});

test('reserve at a club without reservations', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {usesReservations: false});
  const phone = await openPhone({player: await createPlayer(server)});
  await phone.openLink(`carreau://locations/${club.locationId}/reserve`);
  await phone.expectText('Reserving is not possible');
  await captureScreen(phone, 'reserve-unavailable');
});
