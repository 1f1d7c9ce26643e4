import {createTestDatabase} from './testDatabase.ts';
import {startTestServer} from './testServer.ts';

/** Builds the template database of a test run, and returns the teardown function. */
export default async function createTemplateDatabase() {
  const database = await createTestDatabase();
  // Starting a server creates the job queue's tables.
  const server = await startTestServer({databaseUrl: database.url});
  await server.stop();
  process.env.TEST_TEMPLATE_DATABASE_URL = database.url;
  return database.drop;
}
