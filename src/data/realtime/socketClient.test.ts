import {FakeSocketServer} from '../../../test/FakeSocketServer';
import {SocketClient} from './socketClient';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function connect() {
  const server = new FakeSocketServer();
  const client = new SocketClient(handlers => server.openSocket('', '', handlers));
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  return {server, client};
}

test('a dropped connection is restored', async () => {
  const {server, client} = await connect();
  server.dropConnection();
  await jest.advanceTimersByTimeAsync(500);
  expect(client.isOpen).toBe(true);
});

test('a connection that stops answering the heartbeat is replaced', async () => {
  const {server} = await connect();
  server.answersPings = false;
  await jest.advanceTimersByTimeAsync(22_000);
  expect(server.connectionCount).toBe(2);
});

test('a connection that answers the heartbeat is kept', async () => {
  const {server} = await connect();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(server.connectionCount).toBe(1);
});

test('attempts back off while the server is unreachable', async () => {
  const {server} = await connect();
  server.isReachable = false;
  server.dropConnection();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.connectionCount).toBeGreaterThan(6);
  expect(server.connectionCount).toBeLessThan(14);
});

test('disconnect stops further attempts', async () => {
  const {server, client} = await connect();
  server.dropConnection();
  client.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.connectionCount).toBe(1);
});
