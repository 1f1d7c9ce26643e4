import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {setLocationStatus} from '../../src/modules/locations/service.ts';
import {notices} from '../../src/modules/notices/tables.ts';
import {cancelFutureReservationsAtLocation} from '../../src/modules/reservations/service.ts';
import {reservations} from '../../src/modules/reservations/tables.ts';
import {createPlayer} from '../support/factories.ts';
import {
  createDailyHours,
  getCourtId,
  insertReservation,
  waitForMails,
} from '../support/reservationFactories.ts';
import {SLOT, useClubFixture} from './fixture.ts';

const fixture = await useClubFixture();
const {server, book, updateClub, blockDates, getAvailability, listReservations} = fixture;

const insertBooking = (slot = {}) =>
  insertReservation(server, fixture.player, fixture.club, {...SLOT, ...slot});
const countBooked = () => server.database.$count(reservations, eq(reservations.status, 'booked'));
const updateFirstCourt = (update: object) =>
  fixture.updateCourt(getCourtId(fixture.club, 1), update);

async function decide(change: typeof updateClub, values: object, decision: object) {
  const {fingerprint} = (await change(values).expect(409)).body;
  return change({...values, decision: {fingerprint, ...decision}});
}

function hideLocation() {
  return server.database.transaction(async transaction => {
    await setLocationStatus(transaction, fixture.club.locationId, 'hidden');
    await cancelFutureReservationsAtLocation(server.context, transaction, fixture.club.locationId);
  });
}

describe.each([
  ['shorter hours', updateClub, {openingSlots: createDailyHours('13:00', '18:00')}],
  ['another slot length', updateClub, {slotMinutes: 90}],
  ['switching reservations off', updateClub, {usesReservations: false}],
  ['blocking the date', blockDates, {}],
  ['archiving the court', updateFirstCourt, {isArchived: true}],
  ['making the court unreservable', updateFirstCourt, {reservable: false}],
])('%s', (_name, change, values) => {
  test('shows the board the affected booking and changes nothing', async () => {
    await insertBooking();
    const availability = (await getAvailability()).body;
    expect((await change(values)).body).toMatchObject({
      code: 'reservations_affected',
      reservationCount: 1,
      reservations: [
        {displayName: 'Sanne Evers', courtLabel: '1', date: SLOT.date, startTime: '19:00'},
      ],
    });
    expect((await getAvailability()).body).toEqual(availability);
  });

  test('can keep the booking', async () => {
    await insertBooking();
    expect((await decide(change, values, {action: 'keep'})).ok).toBe(true);
    expect(await countBooked()).toBe(1);
  });

  test('can cancel the booking with a reason', async () => {
    await insertBooking();
    await decide(change, values, {action: 'cancel', reason: 'New gravel'});
    expect(await listReservations()).toMatchObject([
      {status: 'cancelled', cancellationReason: 'New gravel'},
    ]);
  });
});

test('a change that every booking still fits needs no decision', async () => {
  await insertBooking();
  await updateClub({openingSlots: createDailyHours('10:00', '20:00')}).expect(200);
});

test('past bookings are never affected', async () => {
  await insertBooking({date: '2027-05-09'});
  await updateClub({slotMinutes: 90}).expect(200);
});

test('a kept booking blocks every new slot that it overlaps', async () => {
  await insertBooking({time: '14:00'});
  await decide(updateClub, {slotMinutes: 90}, {action: 'keep'});
  expect((await getAvailability()).body.courts[0].takenSlotIndexes).toEqual([0, 1]);
  await book({time: '14:30', minutes: 90}, await createPlayer(server)).expect(409);
});

test('a kept booking is not raised again by an unrelated change', async () => {
  await insertBooking();
  await decide(updateClub, {slotMinutes: 90}, {action: 'keep'});
  await updateClub({name: 'De Amstel'}).expect(200);
});

test('a kept booking is raised again when its date is blocked', async () => {
  await insertBooking();
  await decide(updateClub, {slotMinutes: 90}, {action: 'keep'});
  await blockDates().expect(409);
});

test('a booking made while the board decides voids the decision', async () => {
  await insertBooking();
  const {fingerprint} = (await blockDates()).body;
  await book({courtNumber: 2});
  const {body} = await blockDates({
    decision: {action: 'cancel', fingerprint, reason: 'Tournament'},
  });
  expect(body).toMatchObject({code: 'reservations_affected', reservationCount: 2});
});

test('of a concurrent booking and block, exactly one succeeds', async () => {
  for (let day = 11; day <= 24; day++) {
    const date = `2027-05-${day}`;
    const player = await createPlayer(server);
    const [booking, block] = await Promise.all([
      book({date}, player),
      blockDates({firstDate: date, lastDate: date}),
    ]);
    expect(['201 409', '422 201']).toContain(`${booking.status} ${block.status}`);
  }
});

describe('a board cancellation', () => {
  const cancel = (id: string, body: object = {reason: 'Waterlogged'}) =>
    fixture.club.boardMember.api
      .post(`/clubs/${fixture.club.id}/reservations/${id}/cancel`)
      .send(body);

  test('needs a reason', async () => {
    await cancel((await insertBooking()).id, {reason: ' '}).expect(400);
  });

  test('reaches the inbox', async () => {
    await cancel((await insertBooking()).id);
    expect(await server.database.select().from(notices)).toMatchObject([
      {userId: fixture.player.id},
    ]);
  });

  test('reaches the player by e-mail with its reason', async () => {
    await cancel((await insertBooking()).id);
    expect((await waitForMails(server, 1))[0]?.text).toContain(
      'The club cancelled this reservation: Waterlogged',
    );
  });

  test('is possible within two hours of the start', async () => {
    server.clock.set('2027-05-12T16:30:00Z');
    await cancel((await insertBooking()).id).expect(204);
  });

  test('is refused once the reservation has ended', async () => {
    expect((await cancel((await insertBooking({date: '2027-05-09'})).id)).body.code).toBe(
      'reservation_ended',
    );
  });
});

describe('hiding a location', () => {
  test('cancels its future bookings with a notice', async () => {
    const {id} = await insertBooking();
    await hideLocation();
    expect(await server.database.select().from(notices)).toMatchObject([{reservationId: id}]);
  });

  test('keeps its past bookings', async () => {
    await insertBooking({date: '2027-05-09'});
    await hideLocation();
    expect(await listReservations('past')).toMatchObject([{status: 'booked'}]);
  });

  test('refuses new bookings', async () => {
    await hideLocation();
    expect((await book()).body.code).toBe('location_hidden');
  });

  test('leaves none of the concurrent bookings', async () => {
    const players = await Promise.all(Array.from({length: 8}, () => createPlayer(server)));
    await Promise.all([
      ...players.map((player, index) => book({time: `${13 + index}:00`}, player)),
      hideLocation(),
    ]);
    expect(await countBooked()).toBe(0);
  });
});
