import {revokeBoardAccess} from '../../server/src/modules/clubs/service.ts';
import {captureLoadStates} from '../support/captureLoadStates.ts';
import {captureScreen} from '../support/captureScreen.ts';
import {createLocation, createPlayer, test} from '../support/fixtures.ts';
import {
  createClubOnMonday,
  getCourtId,
  insertAccessRequest,
  insertReservation,
  MONDAY,
  openDashboard,
  pickValue,
  WEDNESDAY,
} from '../support/reservations.ts';

const BOOKINGS = [
  ['Sanne Evers', 1, '19:00'],
  ['Anouk Visser', 1, '14:00'],
  ['Maximiliaan van Oldenbarneveld', 2, '15:00'],
  ['Joris Bakker', 2, '16:00'],
  ['Luc Lambert', 3, '18:00'],
] as const;

test('club access', async ({server, openPhone}) => {
  const player = await createPlayer(server);
  const phone = await openPhone({player});
  await phone.openLink('carreau://clubs');
  await phone.expectText('On the board of a club?');
  await captureScreen(phone, 'clubs-empty');
  await phone.press('Request access');
  await phone.fill('Club name', 'Pétanqueclub De Gouden Boules');
  await phone.press('Send request');
  await phone.expectText("Choose the club's location.");
  await captureScreen(phone, 'club-request');
});

test('club set-up', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {
    needsSetup: true,
    usesReservations: false,
    hours: [],
  });
  const {id: locationId} = await createLocation(server);
  await insertAccessRequest(server, {
    userId: club.boardMember.id,
    locationId,
    clubName: 'De Gooiers',
  });
  await insertAccessRequest(server, {
    userId: club.boardMember.id,
    locationId,
    clubName: 'Les Boulistes',
    status: 'refused',
  });
  const phone = await openPhone({player: club.boardMember});
  await phone.openLink('carreau://clubs');
  await phone.expectText('Being reviewed');
  await captureScreen(phone, 'clubs');
  await phone.press(/^Boulesclub/);
  await phone.expectText('Three short steps');
  await captureScreen(phone, 'club-setup-start');
  await phone.press('Set up your club');
  await captureScreen(phone, 'club-setup-courts');
  await phone.press('Next');
  await phone.press('Add hours');
  await phone.press('More: Slot length');
  await captureScreen(phone, 'club-setup-hours');
  await phone.press('Next');
  await captureScreen(phone, 'club-setup-review');
});

test('club day view', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {courtCount: 8});
  for (const [displayName, courtNumber, time] of BOOKINGS) {
    await insertReservation(server, await createPlayer(server, {displayName}), club, {
      date: MONDAY,
      time,
      courtNumber,
    });
  }
  server.clock.set(`${MONDAY}T13:10:00Z`);
  const phone = await openPhone({player: club.boardMember});
  await openDashboard(phone, club);
  await phone.expectText('Booked today');
  await captureScreen(phone, 'club-dashboard');
  await phone.press('Day view');
  await phone.expectText('Anouk Visser');
  await captureScreen(phone, 'club-day');
  await phone.press('By time', 'tab');
  await captureScreen(phone, 'club-day-list');
  await phone.press('By court', 'tab');
  await phone.updateSettings({isOnline: false});
  await captureScreen(phone, 'club-day-offline');
  await phone.updateSettings({isOnline: true});
  await phone.press(/^Maximiliaan/);
  await captureScreen(phone, 'club-day-cancel');
  await phone.press('Keep it');
  await server.database.transaction(transaction =>
    revokeBoardAccess(server.context, transaction, {clubId: club.id, userId: club.boardMember.id}),
  );
  await phone.press('Tuesday 11 May', 'tab');
  await phone.expectText('You no longer manage this club');
  await captureScreen(phone, 'club-access-ended');
});

test('club courts and settings', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {courtCount: 6});
  const updateCourt = (courtNumber: number, update: object) =>
    club.boardMember.api
      .patch(`/clubs/${club.id}/courts/${getCourtId(club, courtNumber)}`)
      .send(update);
  await updateCourt(4, {label: 'Indoor court by the clubhouse'});
  await updateCourt(5, {reservable: false});
  await updateCourt(6, {isArchived: true});
  const phone = await openPhone({player: club.boardMember});
  await openDashboard(phone, club);
  await phone.press('Settings');
  await captureScreen(phone, 'club-settings');
  await phone.press('Back');
  await phone.press(/^Courts/);
  await captureScreen(phone, 'club-courts');
  await phone.press(/^Court 2/);
  await captureScreen(phone, 'club-court');
});

test('club opening hours', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server);
  for (const [displayName, courtNumber, time] of BOOKINGS.slice(1, 3)) {
    await insertReservation(server, await createPlayer(server, {displayName}), club, {
      date: WEDNESDAY,
      time,
      courtNumber,
    });
  }
  const phone = await openPhone({player: club.boardMember});
  await openDashboard(phone, club);
  await phone.press(/^Opening hours/);
  await phone.press('Add hours');
  await phone.press('Closes at 12:00');
  await pickValue(phone, 'time', '14:00');
  await captureScreen(phone, 'club-hours-overlap');
  await phone.press('Remove 10:00–14:00');
  await phone.press('Copy to…');
  await phone.press('Saturday', 'checkbox');
  await captureScreen(phone, 'club-hours-copy');
  await phone.press('Copy');
  await phone.press('More: Slot length');
  await phone.press('Save');
  await phone.press(/^Cancel them/, 'radio');
  await captureScreen(phone, 'club-affected-reservations');
});

test('club blocked dates', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server);
  const phone = await openPhone({player: club.boardMember});
  await openDashboard(phone, club);
  await phone.press('Blocked dates');
  await captureScreen(phone, 'club-blocks-empty');
  await phone.press('Block dates');
  await phone.press(/^Last day/);
  await pickValue(phone, 'date', WEDNESDAY);
  await phone.press('All courts', 'switch');
  await phone.press('Court 1', 'checkbox');
  await phone.press('Court 2', 'checkbox');
  await phone.fill('Note for players (optional)', 'New gravel');
  await captureScreen(phone, 'club-block-form');
  await phone.press('Save');
  await phone.expectText('Court 1 and Court 2');
  await captureScreen(phone, 'club-blocks');
});

test('club day view without reservations', async ({server, openPhone}) => {
  const club = await createClubOnMonday(server, {hours: []});
  const phone = await openPhone({player: club.boardMember});
  await openDashboard(phone, club);
  await phone.press('Day view');
  await phone.expectText('Closed on this day');
  await captureScreen(phone, 'club-day-closed');
  await captureLoadStates(phone, 'club-day', /\/day\?/, () => phone.press(/^Tuesday 11/, 'tab'));
});
