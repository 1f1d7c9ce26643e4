import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import {readDevelopmentEnvironment} from '../../dev/environment.ts';
import {parseDatabaseUrl} from '../../src/config.ts';
import {migrateDatabase} from '../../src/db/migrateDatabase.ts';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated database with a random name, as a copy of the run's template when there is one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `carreau_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(parseDatabaseUrl(readDevelopmentEnvironment()), name);
  await createDatabaseIfMissing(url, process.env.TEST_TEMPLATE_DATABASE_URL);
  await migrateDatabase(url);
  return {url, drop: () => dropDatabase(url)};
}
