import {addHours} from 'date-fns/addHours';
import type {Context} from '../../src/context.ts';
import {getFirstRow} from '../../src/db/database.ts';
import {
  addLocalDays,
  convertToLocal,
  createInstantResolver,
} from '../../src/modules/clubs/localTime.ts';
import {
  accessRequests,
  blockedDates,
  clubAdmins,
  clubs,
  openingSlots,
} from '../../src/modules/clubs/tables.ts';
import {reservations} from '../../src/modules/reservations/tables.ts';
import type {DemoData} from './demoData.ts';

/** Player, days from today, hour and court number. */
const BOOKINGS = [
  ['sanne', -6, 19, 2],
  ['sanne', 2, 19, 1],
  ['anouk', 0, 20, 1],
  ['joris', 0, 19, 2],
  ['joris', 1, 16, 1],
  ['maud', 0, 15, 3],
  ['maud', 1, 19, 2],
  ['luc', 0, 16, 1],
  ['luc', 2, 16, 2],
  ['fatima', 1, 20, 3],
  ['fatima', 2, 20, 2],
  ['piet', 0, 18, 4],
  ['piet', 2, 15, 3],
] as const;

export async function insertDemoClubs(
  {database, clock}: Context,
  {players, locations: {amstel, gent, westerpark}}: DemoData,
): Promise<void> {
  const createdAt = clock.now();
  const club = getFirstRow(
    await database
      .insert(clubs)
      .values({name: amstel.name, locationId: amstel.id, usesReservations: true})
      .returning(),
  );
  const clubId = club.id;
  const today = convertToLocal(createdAt, club.timeZone).date;
  await database.insert(clubAdmins).values({clubId, userId: players.henk.id, grantedAt: createdAt});
  await database
    .insert(openingSlots)
    .values([
      ...[0, 1, 2, 3, 4, 5, 6].map(weekday => ({clubId, weekday, start: '15:00', end: '21:00'})),
      ...[0, 6].map(weekday => ({clubId, weekday, start: '10:00', end: '13:00'})),
    ]);
  const tournamentDate = addLocalDays(today, 5);
  await database.insert(blockedDates).values({
    clubId,
    firstDate: tournamentDate,
    lastDate: tournamentDate,
    reason: 'Club championship',
  });
  await database.insert(reservations).values(
    BOOKINGS.flatMap(([playerKey, dayCount, hour, courtNumber]) => {
      const start = createInstantResolver(addLocalDays(today, dayCount), club.timeZone)(hour * 60);
      const court = amstel.courts[courtNumber - 1];
      return start && court
        ? [
            {
              userId: players[playerKey].id,
              courtId: court.id,
              start,
              end: addHours(start, 1),
              createdAt,
            },
          ]
        : [];
    }),
  );

  await database
    .insert(clubs)
    .values({name: gent.name, locationId: gent.id, timeZone: 'Europe/Brussels'});
  await database.insert(accessRequests).values({
    userId: players.anouk.id,
    locationId: westerpark.id,
    clubName: 'Les Amis du Westerpark',
    role: 'Secretary',
    createdAt,
  });
}
