import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {ConfigError} from '../config.ts';
import type {Database} from './database.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';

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

async function countAppliedMigrations({$client: pool}: Database): Promise<number> {
  const {rowCount} = await pool.query(
    `SELECT WHERE to_regclass('${MIGRATIONS_TABLE}') IS NOT NULL`,
  );
  return rowCount ? ((await pool.query(`SELECT FROM ${MIGRATIONS_TABLE}`)).rowCount ?? 0) : 0;
}

/** A database that is ahead passes, so that instances of the previous version can restart during an upgrade. */
export async function assertMigrated(database: Database): Promise<void> {
  const expectedCount = readMigrationFiles({migrationsFolder: MIGRATIONS_DIRECTORY}).length;
  const appliedCount = await countAppliedMigrations(database);
  if (appliedCount < expectedCount) {
    throw new ConfigError(
      `The database at DATABASE_URL has ${appliedCount} of ${expectedCount} migrations. Run: npm run db:migrate`,
    );
  }
}
