import {screen, waitFor} from '@testing-library/react-native';
import type {Schemas} from 'data/api';
import {createDeviceAtCourt, sarphatipark} from '../../../test/fixtures/locations';
import {createAvailability, reservation} from '../../../test/fixtures/reservations';
import {press, renderApp} from '../../../test/renderApp';

async function openList(changes: Partial<Schemas['Reservation']> = {}) {
  const device = createDeviceAtCourt();
  device.api.respond('get', '/reservations', {items: [{...reservation, ...changes}]});
  await renderApp(device, 'carreau://reservations');
  await screen.findByText('19:00–20:00');
  return device;
}

test('a cancelled reservation leaves the upcoming list', async () => {
  const device = await openList();
  device.api.respond('post', '/reservations/{id}/cancel', reservation);
  device.api.respond('get', '/reservations', {items: []});
  await press('Cancel Wednesday 12 May 19:00');
  await press('Cancel reservation');
  expect(await screen.findByText('No court reserved')).toBeOnTheScreen();
});

test('a reservation within two hours has no Cancel button', async () => {
  await openList({isCancellable: false});
  expect(screen.queryByRole('button', {name: /^Cancel/})).toBeNull();
});

describe('a cancellation that is refused as too late', () => {
  async function cancelTooLate() {
    const device = await openList();
    device.api.refuse('post', '/reservations/{id}/cancel', 422, 'cancellation_closed');
    device.api.respond('get', '/reservations', {items: [{...reservation, isCancellable: false}]});
    await press('Cancel Wednesday 12 May 19:00');
    await press('Cancel reservation');
    await screen.findByText(/can no longer be cancelled/);
  }

  test('cannot be sent again', async () => {
    await cancelTooLate();
    expect(screen.getByRole('button', {name: 'Cancel reservation'})).toBeDisabled();
  });

  test('refreshes the list', async () => {
    await cancelTooLate();
    await press('Close');
    expect(await screen.findByText(/^Cancelling closed/)).toBeOnTheScreen();
  });
});

test("a board's cancellation shows its reason", async () => {
  await openList({status: 'cancelled', cancelledBy: 'board', cancellationReason: 'New gravel'});
  expect(screen.getByText('New gravel')).toBeOnTheScreen();
});

test('Directions opens the maps app', async () => {
  const device = await openList();
  await waitFor(() => expect(screen.getByRole('button', {name: 'Directions'})).toBeEnabled());
  await press('Directions');
  expect(device.services.linking.openUrl).toHaveBeenCalledWith(sarphatipark.directionsUrls.apple);
});

test('Reserve again returns to the same list, on its upcoming reservations', async () => {
  const device = await openList();
  device.api.respond('get', '/locations/{id}/availability', createAvailability());
  device.api.respond('post', '/reservations', reservation);
  await press('Past', 'tab');
  await press('Reserve again');
  await press('Court 1, 19:00', 'radio');
  await press(/^Reserve Court 1/);
  await press('Confirm reservation');
  await screen.findByRole('tab', {name: 'Upcoming', selected: true});
  expect(screen.getAllByText('My reservations', {includeHiddenElements: true})).toHaveLength(1);
});
