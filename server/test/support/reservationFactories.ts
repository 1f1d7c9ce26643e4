import {getFirstRow} from '../../src/db/database.ts';
import {
  addLocalDays,
  convertToLocal,
  createInstantResolver,
  parseMinuteOfDay,
} from '../../src/modules/clubs/localTime.ts';
import type {OpeningSlot} from '../../src/modules/clubs/schemas.ts';
import {accessRequests, type ClubRow, openingSlots} from '../../src/modules/clubs/tables.ts';
import {reservations} from '../../src/modules/reservations/tables.ts';
import {createClub, createLocation, createPlayer, type TestPlayer} from './factories.ts';
import type {TestServer} from './testServer.ts';

const TIME_ZONE = 'Europe/Amsterdam';

export type TestClub = Awaited<ReturnType<typeof createOpenClub>>;

/** A wall-clock slot, on court 1 for 60 minutes by default. */
export interface SlotOptions {
  date: string;
  time: string;
  courtNumber?: number;
  minutes?: number;
}

export function createDailyHours(start: string, end: string): OpeningSlot[] {
  return [0, 1, 2, 3, 4, 5, 6].map(weekday => ({weekday, start, end}));
}

/** The date in the club's time zone, `dayCount` days from the server's clock. */
export function getClubDate(server: TestServer, dayCount: number): string {
  return addLocalDays(convertToLocal(server.clock.now(), TIME_ZONE).date, dayCount);
}

/** A club that takes reservations daily from 13:00 to 22:00, with its location and one board member. */
export async function createOpenClub(
  server: TestServer,
  {
    courtCount = 4,
    hours = createDailyHours('13:00', '22:00'),
    ...values
  }: Partial<ClubRow> & {courtCount?: number; hours?: OpeningSlot[]} = {},
) {
  const name = values.name ?? 'Boulesclub De Amstel';
  const location = await createLocation(server, {
    name,
    address: 'Amsteldijk 130',
    isClub: true,
    courtCount,
  });
  const boardMember = await createPlayer(server, {displayName: 'Henk de Groot'});
  const club = await createClub(server, {
    ...values,
    locationId: location.id,
    boardMemberIds: [boardMember.id],
  });
  if (hours.length > 0) {
    await server.database
      .insert(openingSlots)
      .values(hours.map(range => ({...range, clubId: club.id})));
  }
  return {...club, location, boardMember};
}

export function getCourtId(club: TestClub, courtNumber: number): string {
  return getFirstRow(club.location.courts.slice(courtNumber - 1)).id;
}

export function createSlotValues(
  club: TestClub,
  {date, time, courtNumber = 1, minutes = 60}: SlotOptions,
) {
  const start = createInstantResolver(date, club.timeZone)(parseMinuteOfDay(time));
  if (!start) {
    throw new Error(`${time} does not exist on ${date}`);
  }
  return {
    courtId: getCourtId(club, courtNumber),
    start,
    end: new Date(start.getTime() + minutes * 60_000),
  };
}

export function requestBooking(player: TestPlayer, club: TestClub, slot: SlotOptions) {
  return player.api.post('/reservations').send(createSlotValues(club, slot));
}

/** Writes the row directly, so that no rule applies and no mail is queued. */
export async function insertReservation(
  server: TestServer,
  player: {id: string},
  club: TestClub,
  slot: SlotOptions,
) {
  const values = {
    ...createSlotValues(club, slot),
    userId: player.id,
    createdAt: server.clock.now(),
  };
  return getFirstRow(await server.database.insert(reservations).values(values).returning());
}

export async function insertAccessRequest(
  server: TestServer,
  values: Partial<typeof accessRequests.$inferInsert> & {userId: string; locationId: string},
) {
  const defaults = {
    clubName: 'Boulesclub De Amstel',
    role: 'Secretary',
    createdAt: server.clock.now(),
  };
  return getFirstRow(
    await server.database
      .insert(accessRequests)
      .values({...defaults, ...values})
      .returning(),
  );
}

/** Runs the queued jobs, and returns the caught mail once there are `mailCount`; the server's own poller may hold a job. */
export async function waitForMails(server: TestServer, mailCount: number) {
  while (server.smtp.mails.length < mailCount) {
    await server.runJobs();
  }
  return server.smtp.mails;
}
