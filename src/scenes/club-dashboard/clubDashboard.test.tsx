import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  club,
  clubReservation,
  openClubPage,
  slot,
  WEDNESDAY,
} from '../../../test/fixtures/reservations';
import {fill, press} from '../../../test/renderApp';

const CLUB_URL = `/clubs/${club.id}`;

async function changeSlotLengthUnderBooking() {
  const device = await openClubPage(/Opening hours/);
  device.api.refuse('patch', '/clubs/{id}', 409, 'reservations_affected', {
    fingerprint: 'abc',
    reservationCount: 1,
    reservations: [clubReservation],
  });
  await press('More: Slot length');
  await press('Save');
  await screen.findByText('This affects 1 reservation');
  device.api.respond('patch', '/clubs/{id}', club);
  return device;
}

async function openSetupWithChangedHours() {
  await openClubPage('Set up your club', {needsSetup: true});
  await press('Next');
  await press('More: Slot length');
}

test('keeping affected bookings repeats the change with the decision', async () => {
  const device = await changeSlotLengthUnderBooking();
  await press('Keep it and save');
  await screen.findByText('Saved');
  expect(device.api.listRequests('patch', CLUB_URL)[1].body).toMatchObject({
    slotMinutes: 75,
    decision: {action: 'keep', fingerprint: 'abc'},
  });
});

test('cancelling affected bookings needs a reason', async () => {
  await changeSlotLengthUnderBooking();
  await press(/Cancel it/, 'radio');
  await press('Cancel it and save');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('the weekday that is being edited is marked as expanded', async () => {
  await openClubPage(/Opening hours/);
  expect(await screen.findByRole('button', {expanded: true})).toHaveTextContent(/Monday/);
});

test('a closing time of 00:00 is midnight at the end of the day', async () => {
  await openClubPage(/Opening hours/);
  await press('Closes at 21:00');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 13, 0, 0));
  expect(await screen.findByText('13:00–24:00')).toBeOnTheScreen();
});

test('the board cancels a reservation with a reason', async () => {
  const device = await openClubPage('Day view');
  device.api.respond('post', '/clubs/{id}/reservations/{reservationId}/cancel', undefined);
  await press(/Anouk Visser/);
  await fill('Reason for cancelling', 'Waterlogged');
  await press('Cancel reservation');
  await screen.findByText('Reservation cancelled');
  expect(
    device.api.listRequests('post', `${CLUB_URL}/reservations/${clubReservation.id}/cancel`)[0]
      .body,
  ).toEqual({reason: 'Waterlogged'});
});

test('offline, the day view says that it may be incomplete', async () => {
  const device = await openClubPage('Day view');
  await screen.findByText('Anouk Visser');
  act(() => device.setOnline(false));
  expect(await screen.findByText(/New reservations may be missing/)).toBeOnTheScreen();
});

test('unblocking dates is confirmed', async () => {
  const block = {id: 'block-1', firstDate: WEDNESDAY, lastDate: WEDNESDAY};
  const device = await openClubPage(/Blocked dates/, {
    blockedDates: [{...block, courtIds: null, reason: null}],
  });
  device.api.respond('delete', '/clubs/{id}/blocked-dates/{blockId}', club);
  await press(/^Unblock Wed/);
  await press('Unblock');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a change after a revocation closes the dashboard', async () => {
  const device = await openClubPage(/Settings/);
  await press(/Take reservations/, 'switch');
  device.api.refuse('patch', '/clubs/{id}', 403, 'forbidden');
  device.api.refuse('get', '/clubs/{id}', 403, 'forbidden');
  await press('Save');
  expect(await screen.findByText('You no longer manage this club')).toBeOnTheScreen();
});

test("Android's back button returns to the previous set-up step", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSetupWithChangedHours();
  act(() => void addListener.mock.calls.findLast(([, listener]) => listener(undefined)));
  addListener.mockRestore();
  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('leaving the set-up asks before changed hours are discarded', async () => {
  await openSetupWithChangedHours();
  await press('Back');
  await screen.findByText('Step 1 of 3');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("the dashboard names today's next players", async () => {
  await openClubPage(/Settings/);
  await press('Back');
  expect(await screen.findByText('Anouk Visser')).toBeOnTheScreen();
});

test('the day view lists the reservations of all courts by time', async () => {
  const device = await openClubPage('Day view');
  const earlier = {...clubReservation, id: 'earlier', courtLabel: '9', startTime: '18:00'};
  device.api.respond('get', '/clubs/{id}/day', {
    date: '2027-05-13',
    slots: [],
    courts: [],
    reservations: [clubReservation, earlier],
  });
  await press('By time', 'tab');
  await press(/^Thursday 13 May/, 'tab');
  await screen.findByText(/Court 9/);
  const [firstRow] = screen.getAllByRole('button', {name: /Anouk Visser/});
  expect(firstRow).toHaveTextContent(/18:00–20:00 · Court 9/);
});

test('the day view marks an archived court that kept a reservation', async () => {
  const court = {id: 'court-1', label: '1'};
  const device = await openClubPage('Day view', {
    courts: [{...court, reservable: true, isArchived: true}],
  });
  device.api.respond('get', '/clubs/{id}/day', {
    date: '2027-05-13',
    slots: [slot],
    courts: [{...court, status: 'unreservable'}],
    reservations: [clubReservation],
  });
  await press(/^Thursday 13 May/, 'tab');
  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('opening hours say which part is too short for a slot', async () => {
  await openClubPage(/Opening hours/);
  await press('More: Slot length');
  expect(
    await screen.findByText('6 slots · 20:30–21:00 is too short for another'),
  ).toBeOnTheScreen();
});

test('the set-up review says when no hours are set', async () => {
  await openClubPage('Set up your club', {needsSetup: true, openingSlots: []});
  await press('Next');
  await screen.findByText('Step 2 of 3');
  await press('Next');
  expect(await screen.findByText('No hours yet')).toBeOnTheScreen();
});

test('a court typed as "Baan 5" is saved as its number', async () => {
  const device = await openClubPage(/^Courts/);
  device.api.respond('post', '/clubs/{id}/courts', club);
  await press('Add a court');
  await fill('Number or name', 'Baan 5 ');
  await press('Save');
  await screen.findByText('Saved');
  expect(device.api.listRequests('post', `${CLUB_URL}/courts`)[0].body).toMatchObject({label: '5'});
});

test('an open day without reservations says so in the list', async () => {
  const device = await openClubPage('Day view');
  const day = {date: '2027-05-13', slots: [slot], courts: [], reservations: []};
  device.api.respond('get', '/clubs/{id}/day', day);
  await press('By time', 'tab');
  await press(/^Thursday 13 May/, 'tab');
  expect(await screen.findByText('No reservations')).toBeOnTheScreen();
});
