import {expect, test} from 'vitest';
import {createPlayer} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function updateProfile(update: object) {
  const player = await createPlayer(server);
  return player.api.patch('/me').send(update);
}

test('a display name is trimmed and its spaces are collapsed', async () => {
  expect((await updateProfile({displayName: '  Anouk \t Visser '})).body.displayName).toBe(
    'Anouk Visser',
  );
});

test('an emoji counts as one character of the display name', async () => {
  expect((await updateProfile({displayName: '🎯'.repeat(30)})).status).toBe(200);
});

test.each(['A', 'A'.repeat(31), 'An\u0000ouk', '\u200B\u200B', 'An\uD800'])(
  'the display name %j is refused',
  async displayName => {
    expect((await updateProfile({displayName})).body.errors[0].field).toBe('displayName');
  },
);

test('the rating cannot be set', async () => {
  expect((await updateProfile({rating: 3000})).body.rating).toBe(1000);
});
