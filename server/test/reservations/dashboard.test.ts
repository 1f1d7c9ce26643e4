import {describe, expect, test} from 'vitest';
import {createOpenClub, getCourtId, insertReservation} from '../support/reservationFactories.ts';
import {SLOT, useClubFixture, WEDNESDAY} from './fixture.ts';

const fixture = await useClubFixture();
const {server, updateClub, updateCourt, blockDates} = fixture;

const getDay = async () =>
  (await fixture.club.boardMember.api.get(`/clubs/${fixture.club.id}/day`).query({date: WEDNESDAY}))
    .body;
const addCourt = (label: string) =>
  fixture.club.boardMember.api
    .post(`/clubs/${fixture.club.id}/courts`)
    .send({label, reservable: true});

describe('the day view', () => {
  test('shows who booked', async () => {
    await fixture.book();
    expect((await getDay()).reservations).toMatchObject([
      {displayName: 'Sanne Evers', startTime: '19:00'},
    ]);
  });

  test('shows an archived court only while it has a booking that day', async () => {
    await updateCourt(getCourtId(fixture.club, 1), {isArchived: true});
    expect((await getDay()).courts).toHaveLength(3);
    await insertReservation(server, fixture.player, fixture.club, SLOT);
    expect((await getDay()).courts).toHaveLength(4);
  });
});

describe('opening hours', () => {
  const morning = {weekday: 3, start: '09:00', end: '12:00'};

  test('a day may have adjoining ranges', async () => {
    const afternoon = {weekday: 3, start: '12:00', end: '24:00'};
    expect((await updateClub({openingSlots: [afternoon, morning]})).body.openingSlots).toEqual([
      morning,
      afternoon,
    ]);
  });

  test('overlapping ranges are refused', async () => {
    const {body} = await updateClub({
      openingSlots: [morning, {...morning, start: '11:45', end: '14:00'}],
    });
    expect(body.code).toBe('opening_hours_overlap');
  });

  test('a range must end after it starts', async () => {
    await updateClub({openingSlots: [{...morning, end: '09:00'}]}).expect(400);
  });

  test.each([
    [29, 400],
    [30, 200],
    [120, 200],
    [121, 400],
  ])('slotMinutes %i answers %i', async (slotMinutes, status) => {
    await updateClub({slotMinutes}).expect(status);
  });
});

describe('courts', () => {
  test("adding one raises the location's court count", async () => {
    await addCourt('Indoor').expect(201);
    expect(
      (await fixture.player.api.get(`/locations/${fixture.club.locationId}`)).body.courtCount,
    ).toBe(5);
  });

  test('two courts cannot share a label', async () => {
    await addCourt('Indoor');
    expect((await updateCourt(getCourtId(fixture.club, 1), {label: 'indoor'})).body.code).toBe(
      'court_label_taken',
    );
  });

  test('an archived court stays and can be restored', async () => {
    await updateCourt(getCourtId(fixture.club, 1), {isArchived: true});
    const {body} = await updateCourt(getCourtId(fixture.club, 1), {isArchived: false});
    expect(body.courts[0]).toMatchObject({label: '1', isArchived: false});
  });

  test('the last court cannot be archived', async () => {
    fixture.club = await createOpenClub(server, {courtCount: 1});
    expect((await updateCourt(getCourtId(fixture.club, 1), {isArchived: true})).body.code).toBe(
      'court_count_out_of_range',
    );
  });

  test('a 51st court is refused', async () => {
    fixture.club = await createOpenClub(server, {courtCount: 50});
    expect((await addCourt('51')).body.code).toBe('court_count_out_of_range');
  });
});

describe('blocked dates', () => {
  test('removing a block opens the date again', async () => {
    const [block] = (await blockDates()).body.blockedDates;
    await fixture.club.boardMember.api.delete(
      `/clubs/${fixture.club.id}/blocked-dates/${block.id}`,
    );
    await fixture.book().expect(201);
  });

  test('a block in the past is refused', async () => {
    expect((await blockDates({firstDate: '2027-05-09', lastDate: '2027-05-09'})).body.code).toBe(
      'date_in_past',
    );
  });
});

describe('a board member of another club', () => {
  test.each([
    ['get', '', undefined],
    ['get', '/day', undefined],
    ['patch', '', {slotMinutes: 90}],
    ['post', '/courts', {label: 'Indoor', reservable: true}],
    ['post', '/blocked-dates', {firstDate: WEDNESDAY, lastDate: WEDNESDAY, courtIds: null}],
  ] as const)('cannot %s /clubs/{id}%s', async (method, path, body) => {
    const {boardMember} = await createOpenClub(server);
    await boardMember.api[method](`/clubs/${fixture.club.id}${path}`).send(body).expect(403);
  });

  test("cannot change this club's court through their own club", async () => {
    const {id, boardMember} = await createOpenClub(server);
    await boardMember.api
      .patch(`/clubs/${id}/courts/${getCourtId(fixture.club, 1)}`)
      .send({label: 'Indoor'})
      .expect(404);
  });

  test("cannot cancel this club's reservation through their own club", async () => {
    const reservation = (await fixture.book()).body;
    const {id, boardMember} = await createOpenClub(server);
    await boardMember.api
      .post(`/clubs/${id}/reservations/${reservation.id}/cancel`)
      .send({reason: 'Rain'})
      .expect(404);
  });

  test("cannot remove this club's block through their own club", async () => {
    const [block] = (await blockDates()).body.blockedDates;
    const {id, boardMember} = await createOpenClub(server);
    await boardMember.api.delete(`/clubs/${id}/blocked-dates/${block.id}`);
    expect((await fixture.getAvailability()).body.status).toBe('blocked');
  });
});
