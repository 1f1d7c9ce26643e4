import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {courts} from '../../src/modules/locations/tables.ts';
import {formatCode, generateCode} from '../../src/modules/stickers/code.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {createSticker} from '../support/stickerFactories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function lookUpCode(code: string) {
  const player = await createPlayer(server);
  return player.api.get(`/stickers/${encodeURIComponent(code)}`);
}

test('a code has 12 characters without look-alikes', () => {
  for (const code of Array.from({length: 500}, generateCode)) {
    expect(code).toMatch(/^[^0OQ1IL2Z5S8B]{12}$/);
  }
});

test('a code is printed in groups of four', () => {
  expect(formatCode('ACDE3467FHJK')).toBe('ACDE-3467-FHJK');
});

test('a linked sticker names its court and location', async () => {
  const location = await createLocation(server);
  const {code, courtId} = await createSticker(server, {courtId: location.courts[1].id});
  expect((await lookUpCode(code)).body).toEqual({
    code,
    status: 'linked',
    court: {id: courtId, label: '2', locationId: location.id, locationName: 'Sarphatipark'},
  });
});

test('a typed code ignores case, spaces and hyphens', async () => {
  await createSticker(server, {code: 'ACDE3467FHJK'});
  expect((await lookUpCode(' acde-3467 fhjk')).body).toEqual({
    code: 'ACDE3467FHJK',
    status: 'unassigned',
    court: null,
  });
});

test('a sticker on an archived court reads as unlinked', async () => {
  const courtId = (await createLocation(server)).courts[0].id;
  const {code} = await createSticker(server, {courtId});
  await server.database.update(courts).set({archivedAt: new Date()}).where(eq(courts.id, courtId));
  expect((await lookUpCode(code)).body).toMatchObject({status: 'shipped', court: null});
});

test.each(['ACDE3467FHJK', 'short', 'ACDE3467FHJ\u0000', '%'.repeat(12)])(
  '%j is an unknown code',
  async code => {
    expect(await lookUpCode(code)).toMatchObject({status: 404, body: {code: 'unknown_code'}});
  },
);
