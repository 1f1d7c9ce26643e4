import {expect, onTestFinished, test} from 'vitest';
import {authModule} from '../../src/modules/auth/index.ts';
import {sessions} from '../../src/modules/auth/tables.ts';
import {createPlayer, signInUser} from '../support/factories.ts';
import {startTestServer} from '../support/testServer.ts';
import {connectSocket} from '../support/testSocket.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

test('a session expires after 180 days without use', async () => {
  const player = await createPlayer(server);
  server.clock.advance({days: 181});
  await player.api.get('/me').expect(401);
});

test('use extends a session', async () => {
  const player = await createPlayer(server);
  server.clock.advance({days: 179});
  await player.api.get('/me').expect(200);
  server.clock.advance({days: 179});
  await player.api.get('/me').expect(200);
});

test('sign-out revokes the token', async () => {
  const player = await createPlayer(server);
  await player.api.post('/auth/sign-out').expect(204);
  await player.api.get('/me').expect(401);
});

test("sign-out keeps the player's other sessions", async () => {
  const player = await createPlayer(server);
  const secondPhone = await signInUser(server, player);
  await player.api.post('/auth/sign-out');
  await secondPhone.api.get('/me').expect(200);
});

test("sign-out closes the session's socket on another instance", async () => {
  const secondInstance = await startTestServer({databaseUrl: server.context.config.databaseUrl});
  onTestFinished(secondInstance.stop);
  const player = await createPlayer(server);
  const socket = await connectSocket(secondInstance, player);
  await player.api.post('/auth/sign-out');
  expect(await socket.closeCode).toBe(4401);
});

test('the cleanup job deletes expired sessions only', async () => {
  await createPlayer(server);
  server.clock.advance({days: 181});
  const activePlayer = await createPlayer(server);
  await authModule.deleteExpiredRows(server.context);
  expect(await server.database.select({userId: sessions.userId}).from(sessions)).toEqual([
    {userId: activePlayer.id},
  ]);
});
