import {afterEach, beforeEach, expect, test} from 'vitest';
import {createDatabase, type Database} from '../../src/db/database.ts';
import {assertMigrated} from '../../src/db/migrateDatabase.ts';
import {createLogger} from '../../src/logger.ts';
import {createTestDatabase, type TestDatabase} from '../support/testDatabase.ts';
import {startServerProcess} from '../support/serverProcess.ts';

let testDatabase: TestDatabase;
let database: Database;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase(testDatabase.url, createLogger({write() {}}));
});

afterEach(async () => {
  await database.$client.end();
  await testDatabase.drop();
});

test('the server does not start on a database that was never migrated', async () => {
  await database.$client.query('DROP SCHEMA drizzle CASCADE');
  await expect(
    startServerProcess(
      {DATABASE_URL: testDatabase.url},
      {nodeArguments: ['--import', 'tsx', 'src/main.ts']},
    ),
  ).rejects.toThrow('exited with code 1');
});

test('a pending migration is reported with the command that applies it', async () => {
  await database.$client.query('DELETE FROM drizzle.__drizzle_migrations WHERE id > 1');
  await expect(assertMigrated(database)).rejects.toThrow(/has 1 of \d+ migrations.*db:migrate/);
});

test('a database that a later version migrated is accepted', async () => {
  await database.$client.query(`INSERT INTO drizzle.__drizzle_migrations (hash) VALUES ('later')`);
  await expect(assertMigrated(database)).resolves.toBeUndefined();
});
