import {expect, test} from 'vitest';
import {auditEntries} from '../../src/modules/operators/tables.ts';
import {reports} from '../../src/modules/reports/tables.ts';
import {signInOperator} from '../support/backofficeClient.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {insertAccessRequest} from '../support/reservationFactories.ts';
import {createSticker, createStickerRequest} from '../support/stickerFactories.ts';
import {OPERATOR_EMAIL} from '../support/testServer.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

/** Puts `text` in the fields that a player can type, and returns the paths of the pages that show them. */
async function insertTextEverywhere(text: string): Promise<string[]> {
  const player = await createPlayer(server, {displayName: text});
  const location = await createLocation(server, {name: text, address: text, city: text});
  const request = await createStickerRequest(server, player, {
    recipientName: text,
    street: text,
    city: text,
  });
  await createSticker(server, {courtId: location.courts[0].id});
  await insertAccessRequest(server, {
    userId: player.id,
    locationId: location.id,
    clubName: text,
    role: text,
  });
  await server.database.insert(reports).values({
    locationId: location.id,
    userId: player.id,
    reason: 'other',
    comment: text,
    createdAt: server.clock.now(),
  });
  await server.database.insert(auditEntries).values({
    operatorEmail: OPERATOR_EMAIL,
    action: 'location_restored',
    subjectId: location.id,
    createdAt: server.clock.now(),
  });
  return [
    '/',
    '/sticker-requests',
    `/sticker-requests/${request.id}`,
    '/stickers',
    '/locations',
    `/locations/${location.id}`,
    '/reports',
    '/club-access',
    '/audit-log',
    `/audit-log?search=${encodeURIComponent(text)}`,
  ];
}

test.each([
  ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
  ['"><script>', '&quot;&gt;&lt;script&gt;'],
  ['=1+1', '=1+1'],
])('%s stays text on every page', async (text, expectedHtml) => {
  const paths = await insertTextEverywhere(text);
  const operator = await signInOperator(server);
  for (const path of paths) {
    const html = (await operator.get(path)).text;
    expect(html, path).toContain(expectedHtml);
    expect(html, path).not.toContain('<script');
  }
});
