import {expect, test} from 'vitest';
import {clubAdmins} from '../../src/modules/clubs/tables.ts';
import {reports} from '../../src/modules/reports/tables.ts';
import {type BackofficeClient, signInOperator} from '../support/backofficeClient.ts';
import {createLocation, createPlayer, SARPHATIPARK} from '../support/factories.ts';
import {insertAccessRequest} from '../support/reservationFactories.ts';
import {createSticker, createStickerRequest} from '../support/stickerFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

/** Makes a change of each kind that concerns a player or a location. */
async function createScenario() {
  const operator = await signInOperator(server);
  const player = await createPlayer(server);
  const location = await createLocation(server);
  const owner = {userId: player.id, locationId: location.id};

  const stickerRequest = await createStickerRequest(server, player, {quantity: 2});
  await operator.submit(`/sticker-requests/${stickerRequest.id}/ship`);
  await createSticker(server, {code: 'PARKPARK3333', courtId: location.courts[1].id});
  await operator.submit('/stickers/PARKPARK3333/unlink');
  await operator.submit(`/locations/${location.id}`, {...SARPHATIPARK, lat: 52.35, isClub: 'on'});
  const [report] = await server.database
    .insert(reports)
    .values({...owner, reason: 'wrong_position', createdAt: server.clock.now()})
    .returning();
  await operator.submit(`/reports/${report.id}/resolve`);
  for (const answer of ['refuse', 'grant']) {
    const {id} = await insertAccessRequest(server, {...owner, clubName: 'De Gooiers'});
    await operator.submit(`/club-access/requests/${id}/${answer}`);
  }
  const [{clubId}] = await server.database.select().from(clubAdmins);
  await operator.submit(`/club-access/clubs/${clubId}/members/${player.id}/revoke`);
  return {operator, player};
}

/** Returns the text of each row's first two cells. */
async function listChanges(operator: BackofficeClient, path: string): Promise<string[]> {
  const rows = (await operator.get(path)).text.matchAll(/<tr>\s*<td>(.*?)<td class="unbroken">/gs);
  return [...rows].map(([, html]) => html.replace(/(<[^>]+>|\s)+/g, ' ').trim());
}

test('the audit log names the subject of each change', async () => {
  const {operator} = await createScenario();
  expect(await listChanges(operator, '/audit-log')).toEqual([
    'Club access revoked De Gooiers Sanne Evers',
    'Club access granted De Gooiers Sanne Evers',
    'Club access refused Sarphatipark, Amsterdam Sanne Evers',
    'Report resolved Sarphatipark, Amsterdam Wrong position',
    'Location edited Sarphatipark, Amsterdam Changed: latitude, club',
    'Sticker unlinked PARK-PARK-3333 From Sarphatipark, Court 2',
    'Sticker request shipped Sanne Evers 2 stickers',
  ]);
});

test("Overview's latest changes have names too", async () => {
  const {operator} = await createScenario();
  expect(await listChanges(operator, '/')).toContain('Club access revoked De Gooiers Sanne Evers');
});

test('the audit log is searched by name', async () => {
  const {operator} = await createScenario();
  expect(await listChanges(operator, '/audit-log?search=sanne+shipped')).toEqual([
    'Sticker request shipped Sanne Evers 2 stickers',
  ]);
});

test("a deleted account's changes stay, without its name", async () => {
  const {operator, player} = await createScenario();
  await player.api.delete('/me').expect(204);
  const changes = await listChanges(operator, '/audit-log');
  expect(changes).toContain('Club access granted De Gooiers Former player');
  expect(changes).toContain('Sticker request shipped Former player');
  expect(changes.join()).not.toContain('Sanne');
});
