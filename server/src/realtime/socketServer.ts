import {type IncomingMessage, type Server, STATUS_CODES} from 'node:http';
import type {Duplex} from 'node:stream';
import {type WebSocket, WebSocketServer} from 'ws';
import type {Context} from '../context.ts';
import {convertToProblem} from '../http/errorHandler.ts';
import {authenticate} from '../modules/auth/sessionService.ts';
import {handleMessage} from './messageHandler.ts';
import type {SocketCommand} from './socketCommand.ts';
import type {Connection} from './socketRegistry.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** ws closes the connection with code 1009 above this size; smaller oversized messages get a refusal. */
const MAX_FRAME_BYTES = 64 * 1024;
const CLOSE_TIMEOUT_MS = 1000;
const SERVICE_RESTART_CLOSE_CODE = 1012;

export function attachSocketServer(
  httpServer: Server,
  context: Context,
  commands: SocketCommand[],
) {
  const server = new WebSocketServer({noServer: true, path: '/ws', maxPayload: MAX_FRAME_BYTES});
  const unresponsiveSockets = new WeakSet<WebSocket>();
  const pendingCommands = new Set<Promise<void>>();

  function acceptConnection(connection: Connection) {
    const {socket} = connection;
    let lastCommand = Promise.resolve();
    context.sockets.add(connection);
    socket.on('error', error => context.logger.info({error}, 'Socket failed'));
    socket.on('pong', () => unresponsiveSockets.delete(socket));
    socket.on('message', (data: Buffer) => {
      // One command at a time per connection keeps their order, and pausing bounds the backlog.
      socket.pause();
      const command = lastCommand.then(async () => {
        if (socket.readyState === socket.OPEN) {
          await handleMessage(context, commands, connection, data);
        }
        pendingCommands.delete(command);
        if (lastCommand === command) {
          socket.resume();
        }
      });
      lastCommand = command;
      pendingCommands.add(command);
    });
  }

  httpServer.on('upgrade', async (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    stream.on('error', () => stream.destroy());
    try {
      const session = await authenticate(context, request.headers.authorization);
      server.handleUpgrade(request, stream, head, socket => acceptConnection({session, socket}));
    } catch (error) {
      const {status} = convertToProblem(error, context.logger);
      stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
        stream.destroy(),
      );
    }
  });

  context.eventBus.onReconnect(() =>
    server.clients.forEach(socket => socket.send(JSON.stringify({type: 'resync'}))),
  );

  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (unresponsiveSockets.has(socket)) {
        socket.terminate();
      } else {
        unresponsiveSockets.add(socket);
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);

  async function stop() {
    clearInterval(heartbeatTimer);
    const closed = new Promise(resolve => server.close(resolve));
    server.clients.forEach(socket => socket.close(SERVICE_RESTART_CLOSE_CODE));
    const timeout = setTimeout(
      () => server.clients.forEach(socket => socket.terminate()),
      CLOSE_TIMEOUT_MS,
    );
    await Promise.all([closed, ...pendingCommands]);
    clearTimeout(timeout);
  }

  return {stop};
}
