import {act, screen} from '@testing-library/react-native';
import type {Schemas} from 'data/api';
import {createAvailability, reservation, slot} from '../../../test/fixtures/reservations';
import {createSignedInDevice, press, renderApp} from '../../../test/renderApp';

async function openReserve(changes: Partial<Schemas['Availability']> = {}) {
  const device = createSignedInDevice();
  device.api.respond('get', '/locations/{id}/availability', {...createAvailability(), ...changes});
  device.api.respond('post', '/reservations', reservation);
  device.api.respond('get', '/reservations', {items: [reservation]});
  await renderApp(device, 'carreau://locations/location-1/reserve');
  return device;
}

async function openConfirmation() {
  await press('Court 1, 19:00', 'radio');
  await press('Reserve Court 1 · Wed 19:00');
}

async function confirmTakenSlot(takenCourtLabels: string[]) {
  const device = await openReserve();
  await openConfirmation();
  device.api.refuse('post', '/reservations', 409, 'slot_taken');
  device.api.respond('get', '/locations/{id}/availability', createAvailability(takenCourtLabels));
  await press('Confirm reservation');
  await screen.findByText('Slot just taken');
}

test('a confirmed slot is booked and opens My Reservations', async () => {
  const device = await openReserve();
  await openConfirmation();
  await press('Confirm reservation');
  await screen.findByText('My reservations');
  expect(device.api.listRequests('post', '/reservations')[0].body).toEqual({
    courtId: 'court-1',
    start: slot.start,
    end: slot.end,
  });
});

test('the confirm sheet says when a booking cannot be cancelled', async () => {
  await openReserve({slots: [{...slot, isCancellable: false}]});
  await openConfirmation();
  expect(await screen.findByText(/you can't cancel it/)).toBeOnTheScreen();
});

test('a slot that was just taken offers another court at that time', async () => {
  await confirmTakenSlot(['1']);
  expect(screen.getByRole('button', {name: 'Reserve Court 2'})).toBeOnTheScreen();
});

test('a slot that was just taken says when no other court is free', async () => {
  await confirmTakenSlot(['1', '2']);
  expect(screen.getByText(/no other court is free/)).toBeOnTheScreen();
});

test('a full day leads to the next free slot, already selected', async () => {
  const date = '2027-05-13';
  const device = await openReserve({
    status: 'full',
    nextFreeSlot: {...slot, date, courtId: 'court-2'},
  });
  await screen.findByText('Fully booked');
  device.api.respond('get', '/locations/{id}/availability', {...createAvailability(), date});
  await press('Go to Thu 19:00');
  expect(await screen.findByRole('button', {name: 'Reserve Court 2 · Thu 19:00'})).toBeEnabled();
});

test('reserving is disabled offline, with a notice', async () => {
  const device = await openReserve();
  await press('Court 1, 19:00', 'radio');
  act(() => device.setOnline(false));
  await screen.findByText(/Reserving needs a connection/);
  expect(screen.getByRole('button', {name: /^Reserve Court 1/})).toBeDisabled();
});

test('with two reservations at the club, no slot can be chosen', async () => {
  await openReserve({isLimitReached: true});
  await screen.findByText(/You have two reservations here/);
  expect(screen.getByRole('radio', {name: 'Court 1, 19:00'})).toBeDisabled();
});

test('a club that switches reservations off no longer shows its slots', async () => {
  const device = await openReserve();
  await openConfirmation();
  device.api.refuse('post', '/reservations', 422, 'reservations_disabled');
  device.api.refuse('get', '/locations/{id}/availability', 422, 'reservations_disabled');
  await press('Confirm reservation');
  await screen.findByRole('button', {name: 'Find a club'});
  expect(screen.queryByRole('radio')).toBeNull();
});
