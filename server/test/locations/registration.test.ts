import {describe, expect, test} from 'vitest';
import {
  createCourt,
  getCourtWithLocation,
  updateCourt,
} from '../../src/modules/locations/service.ts';
import {createClub, createLocation, createPlayer, SARPHATIPARK} from '../support/factories.ts';
import {listNames} from '../support/locations.ts';
import {useTestServer} from '../support/useTestServer.ts';

const PARIS = {lat: 48.8566, lon: 2.3522};

const server = await useTestServer();

describe('registering', () => {
  async function registerLocation(values: object = {}) {
    const {api} = await createPlayer(server);
    return api.post('/locations').send({...SARPHATIPARK, ...values});
  }

  test('creates the location with numbered courts', async () => {
    expect(await registerLocation({courtCount: 2})).toMatchObject({
      status: 201,
      body: {name: 'Sarphatipark', canEdit: true, courts: [{label: '1'}, {label: '2'}]},
    });
  });

  test('normalizes the postcode', async () => {
    expect((await registerLocation({postcode: '1073cz'})).body.postcode).toBe('1073 CZ');
  });

  test('accepts a well-formed postcode that the gazetteer lacks', async () => {
    expect((await registerLocation({postcode: '1001 AB'})).status).toBe(201);
  });

  test('accepts a location beside an existing one', async () => {
    await createLocation(server);
    expect((await registerLocation()).status).toBe(201);
  });

  test('creates no club when isClub is ticked', async () => {
    expect((await registerLocation({isClub: true})).body).toMatchObject({
      isClub: true,
      clubId: null,
    });
  });

  test.each([
    ['postcode', '12AB'],
    ['postcode', '9000'],
    ['courtCount', 0],
    ['courtCount', 51],
    ['name', 'A'.repeat(81)],
    ['name', 'Pa\u0000rk'],
  ])('refuses the %s %j', async (field, value) => {
    expect((await registerLocation({[field]: value})).body.errors).toMatchObject([{field}]);
  });

  test('refuses a position outside the region', async () => {
    expect((await registerLocation(PARIS)).body.code).toBe('position_outside_region');
  });

  test.each([
    ['Schiermonnikoog', 53.49, 6.25],
    ['the Maasvlakte', 51.96, 3.99],
    ['the Veluwe', 52.12, 5.86],
    ['the High Fens', 50.53, 6.12],
  ])('accepts a remote position on %s', async (_, lat, lon) => {
    expect((await registerLocation({lat, lon})).status).toBe(201);
  });

  test('a double tap creates one location', async () => {
    const {api} = await createPlayer(server);
    const sendRequest = () =>
      api.post('/locations').set('Idempotency-Key', 'key').send(SARPHATIPARK);
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect(second.body.id).toBe(first.body.id);
  });

  test('concurrent requests cannot exceed 20 a day', async () => {
    const {api} = await createPlayer(server);
    const responses = await Promise.all(
      Array.from({length: 22}, () => api.post('/locations').send(SARPHATIPARK)),
    );
    expect(
      responses.filter(response => response.body.code === 'location_limit_exceeded'),
    ).toHaveLength(2);
  });

  test('the limit ends after 24 hours', async () => {
    const {id, api} = await createPlayer(server);
    await Promise.all(Array.from({length: 20}, () => createLocation(server, {createdBy: id})));
    server.clock.advance({hours: 24});
    expect((await api.post('/locations').send(SARPHATIPARK)).status).toBe(201);
  });
});

describe('correcting', () => {
  async function createOwnLocation(values: Parameters<typeof createLocation>[1] = {}) {
    const registrar = await createPlayer(server);
    const location = await createLocation(server, {createdBy: registrar.id, ...values});
    const sendUpdate = (update: object, player = registrar) =>
      player.api.patch(`/locations/${location.id}`).send(update);
    return {registrar, location, sendUpdate};
  }

  async function createBoardMember(locationId: string) {
    const boardMember = await createPlayer(server);
    await createClub(server, {locationId, boardMemberIds: [boardMember.id]});
    return boardMember;
  }

  test('the registrar may correct the location', async () => {
    const {sendUpdate} = await createOwnLocation();
    expect((await sendUpdate({...SARPHATIPARK, name: 'De Pijp'})).body.name).toBe('De Pijp');
  });

  test('another player may not', async () => {
    const {sendUpdate} = await createOwnLocation();
    expect((await sendUpdate({name: 'De Pijp'}, await createPlayer(server))).status).toBe(403);
  });

  test('the registrar may not once a board manages it', async () => {
    const {location, sendUpdate} = await createOwnLocation();
    await createBoardMember(location.id);
    expect((await sendUpdate({name: 'De Pijp'})).status).toBe(403);
  });

  test('a board member may', async () => {
    const {location, sendUpdate} = await createOwnLocation();
    expect((await sendUpdate(SARPHATIPARK, await createBoardMember(location.id))).status).toBe(200);
  });

  test("a club's courtCount cannot be changed", async () => {
    const {location, sendUpdate} = await createOwnLocation();
    const response = await sendUpdate({courtCount: 5}, await createBoardMember(location.id));
    expect(response.body.code).toBe('courts_managed_by_club');
  });

  test('a hidden location cannot be corrected', async () => {
    const {sendUpdate} = await createOwnLocation({status: 'hidden'});
    expect((await sendUpdate({name: 'De Pijp'})).body.code).toBe('location_hidden');
  });

  test('the pin cannot leave the region', async () => {
    const {sendUpdate} = await createOwnLocation();
    expect((await sendUpdate(PARIS)).body.code).toBe('position_outside_region');
  });

  test('another country needs its own postcode', async () => {
    const {sendUpdate} = await createOwnLocation();
    expect((await sendUpdate({countryCode: 'BE'})).body.errors).toMatchObject([
      {field: 'postcode'},
    ]);
  });

  test('lowering courtCount archives the last courts', async () => {
    const {location, sendUpdate} = await createOwnLocation();
    expect((await sendUpdate({courtCount: 1})).body).toMatchObject({
      courtCount: 1,
      courts: [{id: location.courts[0]?.id}],
    });
  });

  test('raising courtCount restores archived courts before it adds new ones', async () => {
    const {location, sendUpdate} = await createOwnLocation({courtCount: 2});
    await sendUpdate({courtCount: 1});
    expect((await sendUpdate({courtCount: 3})).body.courts).toMatchObject([
      ...location.courts.map(({id}) => ({id})),
      {label: '3'},
    ]);
  });

  test('own locations are those that the player may edit', async () => {
    const {registrar} = await createOwnLocation({name: 'Registered'});
    const managedByOthers = await createLocation(server, {createdBy: registrar.id});
    await createBoardMember(managedByOthers.id);
    const managed = await createLocation(server, {name: 'Managed'});
    await createClub(server, {locationId: managed.id, boardMemberIds: [registrar.id]});
    expect(listNames((await registrar.api.get('/locations/own')).body.items)).toEqual([
      'Managed',
      'Registered',
    ]);
  });
});

describe('courts', () => {
  async function addCourt() {
    const location = await createLocation(server);
    return server.database.transaction(transaction => createCourt(transaction, location.id, {}));
  }

  async function addArchivedCourt() {
    const {id} = await addCourt();
    return server.database.transaction(transaction =>
      updateCourt(transaction, id, {archivedAt: server.clock.now()}),
    );
  }

  test('a new court is numbered and counted', async () => {
    expect(await getCourtWithLocation(server.database, (await addCourt()).id)).toMatchObject({
      court: {label: '5'},
      location: {courtCount: 5},
    });
  });

  test('an archived court is not counted', async () => {
    const {locationId} = await addArchivedCourt();
    const {api} = await createPlayer(server);
    expect((await api.get(`/locations/${locationId}`)).body.courtCount).toBe(4);
  });

  test('an archived court is not found', async () => {
    const {id} = await addArchivedCourt();
    await expect(getCourtWithLocation(server.database, id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
