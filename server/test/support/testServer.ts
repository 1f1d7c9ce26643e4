import {sql} from 'drizzle-orm';
import supertest from 'supertest';
import {readDevelopmentEnvironment} from '../../dev/environment.ts';
import {startSmtpCatcher} from '../../dev/smtpCatcher.ts';
import {type Config, parseConfig} from '../../src/config.ts';
import {createLogger} from '../../src/logger.ts';
import type {PushGateway} from '../../src/modules/push/pushGateway.ts';
import {startServer} from '../../src/server.ts';
import {TestClock} from './testClock.ts';
import {createTestDatabase} from './testDatabase.ts';

export const OPERATOR_EMAIL = 'operator@carreau.example';

export interface TestServerOptions extends Partial<Config> {
  pushGateway?: PushGateway;
  clock?: TestClock;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free port and a new database. With `databaseUrl`, it is another instance on that database. */
export async function startTestServer({
  pushGateway,
  clock = new TestClock(),
  ...configOverrides
}: TestServerOptions = {}) {
  const database = configOverrides.databaseUrl ? undefined : await createTestDatabase();
  const smtp = await startSmtpCatcher();
  const logLines: string[] = [];
  const logger = createLogger({
    write(line) {
      logLines.push(line);
      if (line.includes('"Request failed"') && !line.includes('ECONN')) {
        console.error(line);
      }
    },
  });
  const config = {
    ...parseConfig(readDevelopmentEnvironment()),
    databaseUrl: database?.url ?? '',
    smtpUrl: smtp.url,
    operatorEmails: [OPERATOR_EMAIL],
    host: '127.0.0.1',
    port: 0,
    ...configOverrides,
  };
  const server = await startServer({config, logger, clock, pushGateway});
  const {context} = server;
  config.publicUrl = configOverrides.publicUrl ?? server.url;

  return {
    url: server.url,
    context,
    database: context.database,
    clock,
    smtp,
    logLines,
    /** Sends requests without a token. */
    api: supertest(server.url),
    /** Runs the queued jobs now, delayed ones and retries included. */
    async runJobs() {
      await context.database.execute(
        sql`UPDATE pgboss.job SET start_after = now() - interval '1 second'`,
      );
      await context.jobQueue.runDueJobs(context);
    },
    async stop() {
      await server.stop();
      await smtp.stop();
      await database?.drop();
    },
  };
}
