import {expect, test} from 'vitest';
import {clubAdmins} from '../../src/modules/clubs/tables.ts';
import {auditEntries} from '../../src/modules/operators/tables.ts';
import {signInOperator} from '../support/backofficeClient.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {insertAccessRequest} from '../support/reservationFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function createScenario() {
  const player = await createPlayer(server);
  const {id, locationId} = await insertAccessRequest(server, {
    userId: player.id,
    locationId: (await createLocation(server)).id,
  });
  return {
    player,
    locationId,
    operator: await signInOperator(server),
    requestPath: `/club-access/requests/${id}`,
  };
}

test('a granted player is listed as a board member', async () => {
  const {player, operator, requestPath} = await createScenario();
  await operator.submit(`${requestPath}/grant`);
  expect((await operator.get('/club-access?status=granted&search=amstel')).text).toContain(
    player.email,
  );
});

test('a refused request cannot be granted', async () => {
  const {operator, requestPath} = await createScenario();
  await operator.submit(`${requestPath}/refuse`);
  expect((await operator.submit(`${requestPath}/grant`)).status).toBe(409);
});

test('revoking removes the board member', async () => {
  const {operator, requestPath} = await createScenario();
  await operator.submit(`${requestPath}/grant`);
  const [{clubId, userId}] = await server.database.select().from(clubAdmins);
  await operator.submit(`/club-access/clubs/${clubId}/members/${userId}/revoke`);
  expect(await server.database.$count(clubAdmins)).toBe(0);
});

test('the audit entry holds the id of the player, and not their name or address', async () => {
  const {player, operator, requestPath} = await createScenario();
  await operator.submit(`${requestPath}/grant`);
  const [{detail}] = await server.database.select().from(auditEntries);
  expect(detail).toMatch(new RegExp(`^Player ${player.id}, club [\\da-f-]{36}$`));
});

test('a request names the board that the player would join', async () => {
  const {operator, requestPath, locationId} = await createScenario();
  await operator.submit(`${requestPath}/grant`);
  const applicant = await createPlayer(server, {displayName: 'Piet Jansen'});
  await insertAccessRequest(server, {userId: applicant.id, locationId});
  expect((await operator.get('/club-access')).text).toContain('Has a board</span> Sanne Evers');
});

test('a second grant says that the request was answered', async () => {
  const {operator, requestPath} = await createScenario();
  await operator.submit(`${requestPath}/grant`);
  expect((await operator.submit(`${requestPath}/grant`)).text).toContain(
    'This request has already been answered.',
  );
});
