import {afterAll, beforeEach} from 'vitest';
import {startTestServer} from '../support/testServer.ts';
import {createDatabaseSnapshot} from './databaseSnapshot.ts';
import {createScenario} from './scenario.ts';

/** One server for the calling test file, with the scenario's rows and an empty log before each test. */
export async function useScenario() {
  const server = await startTestServer();
  const scenario = await createScenario(server);
  const snapshot = await createDatabaseSnapshot(server.database.$client);
  beforeEach(async () => {
    await snapshot.restore();
    server.logLines.length = 0;
  });
  afterAll(() => server.stop());
  return {server, scenario, snapshot};
}
