import {screen} from '@testing-library/react-native';
import type {Schemas} from 'data/api';
import {club} from '../../../test/fixtures/reservations';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';

async function openClubs(status: Schemas['AccessRequest']['status']) {
  const device = createSignedInDevice();
  const request = {
    id: 'request-1',
    locationId: club.locationId,
    locationName: 'Sarphatipark',
    clubName: club.name,
    role: 'Secretary',
    status,
    createdAt: '2020-05-12T08:00:00.000Z',
  };
  device.api.respond('get', '/clubs', {items: status === 'granted' ? [club] : []});
  device.api.respond('get', '/access-requests', {items: [request]});
  await renderApp(device, 'carreau://clubs');
}

test('an open request says what happens next', async () => {
  await openClubs('open');
  expect(await screen.findByText(/We'll e-mail you our answer/)).toBeOnTheScreen();
});

test('a granted request shows once, as its club', async () => {
  await openClubs('granted');
  expect(await screen.findAllByText(club.name)).toHaveLength(1);
});
