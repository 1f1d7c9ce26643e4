import {afterEach, expect, test, vi} from 'vitest';
import {createPlayer} from '../support/factories.ts';
import {createDailyHours, createOpenClub, getCourtId} from '../support/reservationFactories.ts';
import {TODAY, useClubFixture, WEDNESDAY} from './fixture.ts';

const fixture = await useClubFixture();
const {server, book, getAvailability} = fixture;

afterEach(() => {
  vi.unstubAllEnvs();
});

test('the days run from today to day 14', async () => {
  const {days} = (await getAvailability()).body;
  expect([days[0].date, days.at(-1).date]).toEqual([TODAY, '2027-05-24']);
});

test('other players see that a slot is taken, not by whom', async () => {
  const other = await createPlayer(server, {displayName: 'Anouk Visser'});
  await book({}, other);
  const {body, text} = await getAvailability();
  expect(body.courts[0]).toMatchObject({takenSlotIndexes: [6], ownSlotIndexes: []});
  expect(text).not.toMatch(new RegExp(`Anouk|${other.id}`));
});

test("a player's own slots are marked", async () => {
  await book();
  expect((await getAvailability()).body.courts[0].ownSlotIndexes).toEqual([6]);
});

test('slots that have started are left out', async () => {
  server.clock.set('2027-05-12T17:00:00Z');
  expect((await getAvailability()).body.slots[0].startTime).toBe('20:00');
});

test('a slot within two hours says that it cannot be cancelled', async () => {
  server.clock.set('2027-05-12T10:00:00Z');
  expect((await getAvailability()).body.slots.slice(0, 2)).toMatchObject([
    {isCancellable: false},
    {isCancellable: true},
  ]);
});

test('a closed day offers the next free slot', async () => {
  await fixture.updateClub({openingSlots: [{weekday: 6, start: '10:00', end: '12:00'}]});
  expect((await getAvailability()).body).toMatchObject({
    status: 'closed',
    nextFreeSlot: {date: '2027-05-15', startTime: '10:00'},
  });
});

test('a blocked day gives its reason and offers the next free slot', async () => {
  await fixture.blockDates({lastDate: '2027-05-13', reason: 'Tournament'});
  expect((await getAvailability()).body).toMatchObject({
    status: 'blocked',
    blockReason: 'Tournament',
    nextFreeSlot: {date: '2027-05-14'},
  });
});

test('a full day offers the next slot that is not taken', async () => {
  fixture.club = await createOpenClub(server, {
    courtCount: 1,
    hours: createDailyHours('19:00', '20:00'),
  });
  await book();
  await book({date: '2027-05-13'});
  expect((await getAvailability()).body).toMatchObject({
    status: 'full',
    nextFreeSlot: {date: '2027-05-14'},
  });
});

test('a day whose last slot has started has ended', async () => {
  server.clock.set('2027-05-12T19:30:00Z');
  expect((await getAvailability()).body.status).toBe('ended');
});

test('the last day offers an earlier slot', async () => {
  await fixture.blockDates({firstDate: '2027-05-24', lastDate: '2027-05-24'});
  expect((await getAvailability('2027-05-24')).body.nextFreeSlot.date).toBe(TODAY);
});

test('a club without opening hours offers no slot', async () => {
  await fixture.updateClub({openingSlots: []});
  expect((await getAvailability()).body.nextFreeSlot).toBeNull();
});

test('an archived court is left out', async () => {
  await fixture.updateCourt(getCourtId(fixture.club, 1), {isArchived: true});
  expect((await getAvailability()).body.courts).toHaveLength(3);
});

test('it says when the player has reached the limit', async () => {
  await book({time: '13:00'});
  await book({time: '14:00'});
  expect((await getAvailability()).body.isLimitReached).toBe(true);
});

test.each([
  ['2027-03-28', '2027-03-28T11:00:00.000Z'],
  ['2027-10-31', '2027-10-31T12:00:00.000Z'],
])('a server in Los Angeles books 13:00 on %s as %s', async (date, expected) => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  server.clock.set(new Date(Date.parse(date) - 3 * 86_400_000));
  fixture.player = await createPlayer(server);
  const {slots, courts} = (await getAvailability(date)).body;
  const {body} = await fixture.player.api
    .post('/reservations')
    .send({...slots[0], courtId: courts[0].id});
  expect(body).toMatchObject({start: expected, date, startTime: '13:00'});
});

test.each(['2027-02-30', '0000-01-01', `${WEDNESDAY}\u0000`])(
  'the date %j is malformed',
  async date => {
    await getAvailability(date).expect(400);
  },
);
