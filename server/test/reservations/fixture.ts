import {beforeEach} from 'vitest';
import {createPlayer, type TestPlayer} from '../support/factories.ts';
import {
  createOpenClub,
  requestBooking,
  type SlotOptions,
  type TestClub,
} from '../support/reservationFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

export const TODAY = '2027-05-10';
export const WEDNESDAY = '2027-05-12';
export const SLOT = {date: WEDNESDAY, time: '19:00'};

/** Before each test: Monday 10 May 2027 at 10:00 in Amsterdam, an open club and a player. */
export async function useClubFixture() {
  const server = await useTestServer();
  const fixture = {
    server,
    club: {} as TestClub,
    player: {} as TestPlayer,
    book: (slot: Partial<SlotOptions> = {}, player?: TestPlayer) =>
      requestBooking(player ?? fixture.player, fixture.club, {...SLOT, ...slot}),
    getAvailability: (date = WEDNESDAY) =>
      fixture.player.api.get(`/locations/${fixture.club.locationId}/availability`).query({date}),
    updateClub: (update: object) =>
      fixture.club.boardMember.api.patch(`/clubs/${fixture.club.id}`).send(update),
    blockDates: (values: object = {}) =>
      fixture.club.boardMember.api
        .post(`/clubs/${fixture.club.id}/blocked-dates`)
        .send({firstDate: WEDNESDAY, lastDate: WEDNESDAY, courtIds: null, ...values}),
    updateCourt: (courtId: string, update: object) =>
      fixture.club.boardMember.api
        .patch(`/clubs/${fixture.club.id}/courts/${courtId}`)
        .send(update),
    listReservations: async (period = 'upcoming') =>
      (await fixture.player.api.get('/reservations').query({period})).body.items,
  };
  beforeEach(async () => {
    server.clock.set(`${TODAY}T08:00:00Z`);
    fixture.club = await createOpenClub(server);
    fixture.player = await createPlayer(server);
  });
  return fixture;
}
