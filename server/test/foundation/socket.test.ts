import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createPlayer} from '../support/factories.ts';
import {connectSocket} from '../support/testSocket.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

const connectPlayer = async () => connectSocket(server, await createPlayer(server));

test('the handshake requires a valid token', async () => {
  await expect(connectSocket(server, {token: 'unknown'})).rejects.toThrow('401');
});

test.each([
  ['{', 'invalid_request'],
  ['null', 'invalid_request'],
  ['{"type":"constructor"}', 'invalid_request'],
  [`"${'a'.repeat(5000)}"`, 'message_too_large'],
])('invalid message %# is refused and the connection stays usable', async (text, reason) => {
  const client = await connectPlayer();
  client.socket.send(text);
  client.send({type: 'ping'});
  expect(await client.waitForMessage({type: 'refused'})).toMatchObject({reason});
  await client.waitForMessage({type: 'pong'});
});

test('clients are told to resync after the LISTEN connection was lost', async () => {
  const client = await connectPlayer();
  await server.database.execute(
    sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = 'carreau-listener' AND datname = current_database()`,
  );
  expect(await client.waitForMessage({type: 'resync'})).toEqual({type: 'resync'});
});
