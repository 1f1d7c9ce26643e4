import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createApp} from './app.ts';
import {type Clock, systemClock} from './clock.ts';
import type {Config} from './config.ts';
import type {Context} from './context.ts';
import {createDatabase} from './db/database.ts';
import {assertMigrated} from './db/migrateDatabase.ts';
import {createCleanupJob} from './jobs/cleanupJob.ts';
import {JobQueue} from './jobs/jobQueue.ts';
import type {Logger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {createSessionCache} from './modules/auth/sessionCache.ts';
import {serverModules} from './modules/index.ts';
import {createSocketPushGateway, type PushGateway} from './modules/push/pushGateway.ts';
import {EventBus} from './realtime/eventBus.ts';
import {SocketRegistry} from './realtime/socketRegistry.ts';
import {attachSocketServer} from './realtime/socketServer.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface ServerOptions {
  config: Config;
  logger: Logger;
  clock?: Clock;
  pushGateway?: PushGateway;
}

export interface RunningServer {
  context: Context;
  url: string;
  /** Finishes the requests, socket commands and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

export async function startServer({
  config,
  logger,
  clock = systemClock,
  pushGateway,
}: ServerOptions): Promise<RunningServer> {
  const database = createDatabase(config.databaseUrl, logger);
  await assertMigrated(database);
  const context: Context = {
    instanceId: randomUUID(),
    config,
    clock,
    logger,
    database,
    mailer: createSmtpMailer(config),
    pushGateway: pushGateway ?? createSocketPushGateway(database),
    jobQueue: new JobQueue(database, logger),
    eventBus: new EventBus(config.databaseUrl, logger),
    sockets: new SocketRegistry(),
    sessionCache: createSessionCache(),
  };

  await context.eventBus.start();
  for (const serverModule of serverModules) {
    await serverModule.start?.(context);
  }
  await context.jobQueue.start(context, [
    ...serverModules.flatMap(serverModule => serverModule.jobs ?? []),
    createCleanupJob(serverModules),
  ]);

  const httpServer = createServer(createApp(context, serverModules));
  const socketServer = attachSocketServer(
    httpServer,
    context,
    serverModules.flatMap(serverModule => serverModule.socketCommands ?? []),
  );
  await once(httpServer.listen(config.port, config.host), 'listening');
  const url = `http://${config.host}:${(httpServer.address() as AddressInfo).port}`;
  logger.info({url}, 'Server started');

  async function stop() {
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // close() ends only the connections that are idle at the time of the call.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
    await Promise.all([
      once(httpServer.close(), 'close'),
      socketServer.stop(),
      context.jobQueue.stop(),
    ]);
    clearTimeout(timeout);
    clearInterval(idleTimer);
    await context.eventBus.stop();
    await database.$client.end();
    logger.info('Server stopped');
  }

  return {context, url, stop};
}

export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
