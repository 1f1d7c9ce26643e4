import {fileURLToPath} from 'node:url';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes concurrent calls. */
export async function migrateDatabase(
  databaseUrl: string,
  directory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const client = new pg.Client({connectionString: databaseUrl});
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({client}), {migrationsFolder: directory});
  } finally {
    await client.end();
  }
}
