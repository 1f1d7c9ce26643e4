import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {splitSearchWords} from '../../src/modules/geocoding/searchTerms.ts';
import {locations} from '../../src/modules/locations/tables.ts';
import {createClub, createLocation, createPlayer} from '../support/factories.ts';
import {listNames} from '../support/locations.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function searchNames(query: string): Promise<string[]> {
  const {api} = await createPlayer(server);
  return listNames((await api.get('/locations/search').query({query}).expect(200)).body.items);
}

test.each([
  'Pétanque du Sacré-Cœur',
  'PETANQUE DU',
  'sacre coeur',
  'sacrecoeur',
  'coeur petanque',
  'petanque liege',
  'petnaque',
  'sacre ceur',
])('%s finds the location', async query => {
  await createLocation(server);
  await createLocation(server, {name: 'Pétanque du Sacré-Cœur', city: 'Liège'});
  expect(await searchNames(query)).toEqual(['Pétanque du Sacré-Cœur']);
});

test("a location is found by its club's name", async () => {
  await createClub(server, {locationId: (await createLocation(server)).id, name: 'Les Cailloux'});
  expect(await searchNames('cailloux')).toEqual(['Sarphatipark']);
});

test('a whole name ranks first, and the start of a name above a later word', async () => {
  for (const name of ['Oude Parkweg', 'Parkzicht', 'Park']) {
    await createLocation(server, {name});
  }
  expect(await searchNames('park')).toEqual(['Park', 'Parkzicht', 'Oude Parkweg']);
});

test('a renamed location is not found by its old name', async () => {
  await createLocation(server);
  await server.database.update(locations).set({name: 'De Pijp'});
  expect(await searchNames('sarphatipark')).toEqual([]);
});

test('a hidden location is not found', async () => {
  await createLocation(server);
  await server.database.update(locations).set({status: 'hidden'});
  expect(await searchNames('sarphatipark')).toEqual([]);
});

test.each(['', '%', '_', '% %', '\\'])('%j is not a wildcard', async query => {
  await createLocation(server);
  expect(await searchNames(query)).toEqual([]);
});

test.each(['’t Ĳzeren Œuf', 'İstanbul Şiş Łódź', 'Straße №２ 🎯', '---'])(
  'SQL and TypeScript split %s into the same words',
  async text => {
    const {rows} = await server.database.execute(sql`SELECT split_search_words(${text}) AS words`);
    expect(rows[0]?.words).toEqual(splitSearchWords(text));
  },
);
