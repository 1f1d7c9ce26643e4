import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {auditEntries} from '../../src/modules/operators/tables.ts';
import {useTestServer} from '../support/useTestServer.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const TIMEOUT_MS = 120_000;

const server = await useTestServer();

/** Runs the npm script from a new directory that holds courts.csv. */
async function runImportCommand(fileName: string) {
  const directory = await mkdtemp(join(tmpdir(), 'carreau-import-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  await writeFile(join(directory, 'courts.csv'), 'lat,lon\n51.0472,3.6893\n');
  return promisify(execFile)(
    'npm',
    ['run', 'import:locations', '--prefix', SERVER_DIRECTORY, '--', fileName],
    {
      cwd: directory,
      env: {...process.env, DATABASE_URL: server.context.config.databaseUrl},
    },
  );
}

test(
  "an import from the caller's directory is recorded in the audit log",
  {timeout: TIMEOUT_MS},
  async () => {
    await runImportCommand('courts.csv');
    expect(await server.database.select().from(auditEntries)).toMatchObject([
      {
        action: 'locations_imported',
        subjectId: 'courts.csv',
        detail: expect.stringMatching(/^1 created/),
      },
    ]);
  },
);

test('a missing file fails with a message', {timeout: TIMEOUT_MS}, async () => {
  await expect(runImportCommand('missing.csv')).rejects.toThrow('Cannot read the file');
});
