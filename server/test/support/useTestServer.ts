import {afterAll, beforeEach} from 'vitest';
import {startTestServer, type TestServer, type TestServerOptions} from './testServer.ts';

/** One server for the calling test file, with empty tables, an empty mailbox and the real time before each test. */
export async function useTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  const {rows} = await server.database.$client.query(
    `SELECT string_agg(quote_ident(tablename), ', ') AS names FROM pg_tables WHERE schemaname = 'public'`,
  );
  beforeEach(async () => {
    await server.database.$client.query('DELETE FROM pgboss.job');
    // A transaction is retried when it deadlocks with an event listener of the previous test.
    await server.database.transaction(({$client}) => $client.query(`TRUNCATE ${rows[0].names}`));
    server.clock.reset();
    server.smtp.mails.length = 0;
    server.smtp.isAvailable = true;
    server.logLines.length = 0;
  });
  afterAll(() => server.stop());
  return server;
}
