import {randomBytes} from 'node:crypto';
import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import {readDevelopmentEnvironment} from '../../dev/environment.ts';
import {parseDatabaseUrl} from '../../src/config.ts';
import {MIGRATIONS_DIRECTORY, migrateDatabase} from '../../src/db/migrateDatabase.ts';
import {TestClock} from '../support/testClock.ts';
import {startTestServer, type TestServer} from '../support/testServer.ts';

export const RELEASES_DIRECTORY = fileURLToPath(new URL('releases', import.meta.url));

/** The hashes and links in a release's fixture depend on these values. */
export const FIXTURE_CONFIG = {
  authSecret: 'stored-data-fixture-secret-0123456789',
  publicUrl: 'https://carreau.example',
};

/** The content of releases/<version>/release.json. */
export interface Release {
  lastMigration: string;
  /** The server's clock while the responses were recorded. */
  now: string;
  player: {id: string; email: string; token: string; code: string};
  operator: {token: string};
  /** Back office paths, each with a text that its page shows. */
  pages: Record<string, string>;
  idempotentRequest: {path: string; headers: Record<string, string>; body: object; id: string};
  responses: {path: string; headers: Record<string, string>; body: object}[];
  /** What the queued jobs send. */
  mails: {to: string; subject: string}[];
}

export function listReleaseVersions(): string[] {
  return readdirSync(RELEASES_DIRECTORY);
}

function readReleaseFile(version: string, name: string): string {
  return readFileSync(join(RELEASES_DIRECTORY, version, name), 'utf8');
}

export function readRelease(version: string): Release {
  return JSON.parse(readReleaseFile(version, 'release.json'));
}

async function migrateUpTo(databaseUrl: string, lastMigration: string): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'carreau-migrations-'));
  try {
    cpSync(MIGRATIONS_DIRECTORY, directory, {recursive: true});
    const journalPath = join(directory, 'meta/_journal.json');
    const journal: {entries: {tag: string}[]} = JSON.parse(readFileSync(journalPath, 'utf8'));
    const index = journal.entries.findIndex(({tag}) => tag === lastMigration);
    if (index < 0) {
      throw new Error(`The released migration ${lastMigration} is missing from the journal`);
    }
    journal.entries.length = index + 1;
    writeFileSync(journalPath, JSON.stringify(journal));
    await migrateDatabase(databaseUrl, directory);
  } finally {
    rmSync(directory, {recursive: true});
  }
}

async function runSql(databaseUrl: string, text: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** Rebuilds the database that release `version` left behind, upgrades it, and starts the current server on it. */
export async function startReleaseServer(version: string): Promise<TestServer> {
  const {lastMigration, now} = readRelease(version);
  const databaseUrl = replaceDatabaseName(
    parseDatabaseUrl(readDevelopmentEnvironment()),
    `carreau_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateUpTo(databaseUrl, lastMigration);
    await runSql(databaseUrl, readReleaseFile(version, 'rows.sql'));
    await runSql(databaseUrl, readReleaseFile(version, 'jobQueue.sql'));
    await migrateDatabase(databaseUrl);
    const clock = new TestClock();
    clock.set(now);
    const server = await startTestServer({...FIXTURE_CONFIG, databaseUrl, clock});
    return {...server, stop: () => server.stop().finally(() => dropDatabase(databaseUrl))};
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}
