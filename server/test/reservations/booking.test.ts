import {describe, expect, test} from 'vitest';
import {reservations} from '../../src/modules/reservations/tables.ts';
import {createPlayer} from '../support/factories.ts';
import {
  createDailyHours,
  createOpenClub,
  getCourtId,
  insertReservation,
  requestBooking,
} from '../support/reservationFactories.ts';
import {SLOT, TODAY, useClubFixture} from './fixture.ts';

const fixture = await useClubFixture();
const {server, book} = fixture;

const cancel = (id: string, player = fixture.player) =>
  player.api.post(`/reservations/${id}/cancel`);
const countStatus = (responses: {status: number}[], status: number) =>
  responses.filter(response => response.status === status).length;

describe('booking', () => {
  test("a reservation carries its instants and the club's wall-clock times", async () => {
    expect((await book().expect(201)).body).toMatchObject({
      start: '2027-05-12T17:00:00.000Z',
      date: '2027-05-12',
      startTime: '19:00',
      endTime: '20:00',
      courtLabel: '1',
    });
  });

  test('a taken slot answers 409 slot_taken', async () => {
    await book({}, await createPlayer(server));
    expect((await book().expect(409)).body.code).toBe('slot_taken');
  });

  test('the database refuses an overlap that bypasses the service', async () => {
    await book();
    await expect(
      insertReservation(server, fixture.player, fixture.club, {...SLOT, time: '19:30'}),
    ).rejects.toMatchObject({cause: {constraint: 'reservations_no_overlap'}});
  });

  test('back-to-back bookings are allowed', async () => {
    await book();
    await book({time: '20:00'}).expect(201);
  });

  test('day 14 is bookable', async () => {
    await book({date: '2027-05-24', time: '21:00'}).expect(201);
  });

  test("the 14 days start at the club's midnight", async () => {
    server.clock.set('2027-05-10T22:00:00Z');
    await book({date: '2027-05-25'}).expect(201);
  });

  test('the last slot before a midnight closing is bookable', async () => {
    await fixture.updateClub({openingSlots: createDailyHours('13:00', '24:00')});
    expect((await book({time: '23:00'})).body).toMatchObject({date: SLOT.date, endTime: '24:00'});
  });

  test.each([
    ['day 15', {date: '2027-05-25'}, 'date_out_of_range'],
    ['a time outside the opening hours', {time: '12:00'}, 'slot_unavailable'],
    ['a time between two slots', {time: '19:30'}, 'slot_unavailable'],
    ['another length than the slot', {minutes: 120}, 'slot_unavailable'],
  ])('%s is refused', async (_name, slot, code) => {
    expect((await book(slot).expect(422)).body.code).toBe(code);
  });

  test('a slot that has started is refused', async () => {
    server.clock.set('2027-05-12T17:00:00Z');
    expect((await book()).body.code).toBe('slot_started');
  });

  test('a club with reservations off refuses a booking', async () => {
    await fixture.updateClub({usesReservations: false});
    expect((await book()).body.code).toBe('reservations_disabled');
  });

  test('a court that is not reservable refuses a booking', async () => {
    await fixture.updateCourt(getCourtId(fixture.club, 1), {reservable: false});
    expect((await book()).body.code).toBe('court_not_reservable');
  });

  test('a block refuses a booking on its courts only', async () => {
    await fixture.blockDates({courtIds: [getCourtId(fixture.club, 1)]});
    expect((await book()).body.code).toBe('date_blocked');
    await book({courtNumber: 2}).expect(201);
  });

  test('a retry with the same Idempotency-Key returns the first reservation', async () => {
    const first = await book().set('Idempotency-Key', 'key');
    expect((await book().set('Idempotency-Key', 'key')).body.id).toBe(first.body.id);
  });
});

describe('the limit of two', () => {
  test('a third future booking is refused', async () => {
    await book({time: '13:00'});
    await book({time: '14:00'});
    expect((await book()).body.code).toBe('reservation_limit_reached');
  });

  test('past bookings do not count', async () => {
    await book({date: TODAY});
    await book({time: '13:00'});
    server.clock.advance({days: 1});
    await book().expect(201);
  });

  test('cancelled bookings do not count', async () => {
    await book({time: '13:00'});
    await cancel((await book({time: '14:00'})).body.id);
    await book().expect(201);
  });

  test('bookings at another club do not count', async () => {
    await book({time: '13:00'});
    await book({time: '14:00'});
    await requestBooking(fixture.player, await createOpenClub(server), SLOT).expect(201);
  });
});

describe('concurrency', () => {
  test('fifty requests for one slot give one 201 and 49 409s', async () => {
    const players = await Promise.all(Array.from({length: 50}, () => createPlayer(server)));
    for (const time of ['18:00', '19:00']) {
      const responses = await Promise.all(players.map(player => book({time}, player)));
      expect([countStatus(responses, 201), countStatus(responses, 409)]).toEqual([1, 49]);
    }
  });

  test('ten bookings by one player leave two', async () => {
    await Promise.all(
      Array.from({length: 10}, (_, index) => book({date: `2027-05-${11 + index}`})),
    );
    expect(await server.database.$count(reservations)).toBe(2);
  });
});

describe('cancelling', () => {
  test('exactly two hours before is allowed', async () => {
    const {id} = (await book()).body;
    server.clock.set('2027-05-12T15:00:00.000Z');
    expect((await cancel(id)).body.status).toBe('cancelled');
  });

  test('less than two hours before is refused', async () => {
    const {id} = (await book()).body;
    server.clock.set('2027-05-12T15:00:00.001Z');
    expect((await cancel(id)).body.code).toBe('cancellation_closed');
  });

  test('frees the slot', async () => {
    await cancel((await book()).body.id);
    await book({}, await createPlayer(server)).expect(201);
  });

  test("another player's reservation is not found", async () => {
    await cancel((await book()).body.id, await createPlayer(server)).expect(404);
  });
});

describe('listing', () => {
  test('a reservation is upcoming until it ends', async () => {
    await book();
    server.clock.set('2027-05-12T17:59:00Z');
    expect(await fixture.listReservations()).toHaveLength(1);
    server.clock.set('2027-05-12T18:00:00Z');
    expect(await fixture.listReservations()).toHaveLength(0);
  });

  test('past reservations are paged newest first', async () => {
    for (const date of ['2027-05-01', '2027-05-03', '2027-05-02']) {
      await insertReservation(server, fixture.player, fixture.club, {...SLOT, date});
    }
    const getPage = async (cursor?: string) =>
      (await fixture.player.api.get('/reservations').query({period: 'past', limit: 2, cursor}))
        .body;
    const firstPage = await getPage();
    const items = [...firstPage.items, ...(await getPage(firstPage.nextCursor)).items];
    expect(items.map(({date}) => date)).toEqual(['2027-05-03', '2027-05-02', '2027-05-01']);
  });

  test.each([
    ['2027-05-12T16:59:59Z', null],
    ['2027-05-12T17:00:00Z', {end: '2027-05-12T18:00:00.000Z', isOwn: false}],
    ['2027-05-12T18:00:00Z', null],
  ])("at %s, a court's current reservation is %j", async (time, expected) => {
    await book({}, await createPlayer(server));
    server.clock.set(time);
    const {body} = await fixture.player.api.get(
      `/courts/${getCourtId(fixture.club, 1)}/current-reservation`,
    );
    expect(body.reservation).toEqual(expected);
  });
});
