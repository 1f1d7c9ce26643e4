import {parseDatabaseUrl} from '../src/config.ts';
import {migrateDatabase} from '../src/db/migrateDatabase.ts';
import {runCommand} from '../src/runCommand.ts';
import {createDatabaseIfMissing, getDatabaseName} from './databaseAdmin.ts';
import {readDevelopmentEnvironment} from './environment.ts';

// Runs the import command from source, on the database that `npm run dev` uses.
await runCommand(async () => {
  const databaseUrl = parseDatabaseUrl(readDevelopmentEnvironment());
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  console.log(`Database: ${getDatabaseName(databaseUrl)}`);
  process.env.DATABASE_URL = databaseUrl;
  await import('../src/importLocations.ts');
});
