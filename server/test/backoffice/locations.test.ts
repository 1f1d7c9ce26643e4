import {addHours} from 'date-fns';
import {expect, test} from 'vitest';
import {auditEntries} from '../../src/modules/operators/tables.ts';
import {reports} from '../../src/modules/reports/tables.ts';
import {reservations} from '../../src/modules/reservations/tables.ts';
import {signInOperator} from '../support/backofficeClient.ts';
import {createClub, createLocation, createPlayer, SARPHATIPARK} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function createScenario(locationValues: object = {}) {
  const location = await createLocation(server, locationValues);
  const player = await createPlayer(server);
  return {
    location,
    player,
    operator: await signInOperator(server),
    path: `/locations/${location.id}`,
    getLocation: async () => (await player.api.get(`/locations/${location.id}`)).body,
  };
}

test('an edit is saved, and the audit entry names the changed fields', async () => {
  const {operator, path, getLocation} = await createScenario();
  await operator.submit(path, {...SARPHATIPARK, name: 'De Pijp', lat: '52,35', isClub: 'on'});
  expect(await getLocation()).toMatchObject({name: 'De Pijp', lat: 52.35, isClub: true});
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    {detail: 'Changed: name, lat, isClub'},
  ]);
});

test.each([
  ['postcode', {postcode: '12AB'}],
  ['lat', {lat: ''}],
  ['lat', {lat: '12.5'}],
  ['courtCount', {courtCount: '51'}],
  ['city', {city: 'Am\u0000sterdam'}],
])('an invalid %s in %j is marked, and the input is kept', async (field, values) => {
  const {operator, path} = await createScenario();
  const {status, text} = await operator.submit(path, {...SARPHATIPARK, name: 'De Pijp', ...values});
  expect(status).toBe(422);
  expect(text).toContain(`id="${field}-note" class="field-error"`);
  expect(text).toContain('value="De Pijp"');
});

test('hiding a location cancels its future reservations', async () => {
  const {operator, location, player, path, getLocation} = await createScenario();
  await createClub(server, {locationId: location.id});
  const start = addHours(server.clock.now(), 24);
  await server.database.insert(reservations).values({
    courtId: location.courts[0].id,
    userId: player.id,
    start,
    end: addHours(start, 1),
    createdAt: server.clock.now(),
  });
  await operator.submit(`${path}/hide`);
  expect((await getLocation()).status).toBe('hidden');
  expect(await server.database.select().from(reservations)).toMatchObject([{status: 'cancelled'}]);
});

test('a hidden location can be restored', async () => {
  const {operator, path, getLocation} = await createScenario({status: 'hidden'});
  await operator.submit(`${path}/restore`);
  expect((await getLocation()).status).toBe('active');
});

test('a resolved report moves to the resolved list', async () => {
  const {operator, location, player} = await createScenario();
  const [report] = await server.database
    .insert(reports)
    .values({
      locationId: location.id,
      userId: player.id,
      reason: 'other',
      comment: 'Fenced off',
      createdAt: server.clock.now(),
    })
    .returning();
  expect((await operator.submit(`/reports/${report.id}/resolve`)).text).not.toContain('Fenced off');
  expect((await operator.get('/reports?status=resolved')).text).toContain('Fenced off');
});

test('a search needs every word, in any order', async () => {
  const {operator} = await createScenario();
  await createLocation(server, {name: 'Lepelenburg', address: 'Park 1', city: 'Utrecht'});
  const {text} = await operator.get('/locations?search=utrecht+PARK');
  expect(text).toContain('Lepelenburg');
  expect(text).not.toContain('Sarphatipark');
});

test.each(['liege', 'LIÈGE', '1073cz'])(
  'the search %s ignores accents and spaces',
  async search => {
    await createLocation(server, {name: 'Parc de Liège'});
    const operator = await signInOperator(server);
    expect((await operator.get(`/locations?search=${encodeURIComponent(search)}`)).text).toContain(
      '>Parc de Liège<',
    );
  },
);

test('a search finds a hidden location by the middle of a word', async () => {
  const {operator} = await createScenario({status: 'hidden'});
  expect((await operator.get('/locations?status=hidden&search=phati')).text).toContain(
    '>Sarphatipark<',
  );
});

test('a search without a match links to the same search in the other tab', async () => {
  const {operator} = await createScenario({status: 'hidden'});
  expect((await operator.get('/locations?search=park')).text).toContain(
    'href="?search=park&amp;status=hidden">Search in “Hidden”<',
  );
});

test('a search finds a location by its edited name', async () => {
  const {operator, path} = await createScenario();
  await operator.submit(path, {...SARPHATIPARK, name: 'De Pijp'});
  expect((await operator.get('/locations?search=depijp')).text).toContain('>De Pijp<');
});

test('a search word does not match across two fields', async () => {
  const {operator} = await createScenario();
  expect((await operator.get('/locations?search=czamsterdam')).text).toContain('Nothing matches');
});

test.each(['%', '_', '\\'])('the search %s is text, not a pattern', async search => {
  const {operator} = await createScenario();
  expect((await operator.get(`/locations?search=${encodeURIComponent(search)}`)).text).toContain(
    'Nothing matches',
  );
});

test('the 26th row is on the second page, whose link keeps the search', async () => {
  const operator = await signInOperator(server);
  await Promise.all(Array.from({length: 26}, () => createLocation(server)));
  expect((await operator.get('/locations?search=park')).text).toContain(
    'href="?search=park&amp;page=2"',
  );
  expect(
    (await operator.get('/locations?search=park&page=2')).text.match(/>Sarphatipark</g),
  ).toHaveLength(1);
});

test.each([
  ['/locations?page=0', 400],
  ['/locations?search=%00', 400],
  ['/locations?status=a&status=b', 400],
  ['/locations/%E0', 400],
  ['/locations/1', 404],
  ['/constructor', 404],
])('%s gives an error page with status %i', async (path, status) => {
  expect(await (await signInOperator(server)).get(path)).toMatchObject({status, type: 'text/html'});
});
