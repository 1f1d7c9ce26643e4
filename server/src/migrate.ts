import {parseDatabaseUrl} from './config.ts';
import {migrateDatabase} from './db/migrateDatabase.ts';
import {runCommand} from './runCommand.ts';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
