import {expect, test} from 'vitest';
import {createPlayer} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

test('search returns places with their position', async () => {
  const {api} = await createPlayer(server);
  expect(
    (await api.get('/geocoding/search').query({query: 'B-9000', language: 'fr'})).body,
  ).toEqual({
    items: [
      {
        name: 'Gand',
        postcode: '9000',
        countryCode: 'BE',
        region: 'Flandre-Orientale',
        lat: 51.047,
        lon: 3.7206,
      },
    ],
  });
});

test('an address is geocoded by its postcode', async () => {
  const {api} = await createPlayer(server);
  const response = await api
    .get('/geocoding/address')
    .query({postcode: '2741jv', countryCode: 'NL'});
  expect(response.body.place.name).toBe('Waddinxveen');
});

test('a position at the pole has no place', async () => {
  const {api} = await createPlayer(server);
  expect((await api.post('/geocoding/reverse').send({lat: 90, lon: 180})).body).toEqual({
    place: null,
  });
});
