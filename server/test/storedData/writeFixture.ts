/** Writes releases/<version>/ for the version in package.json. Requires pg_dump on PATH. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import journal from '../../migrations/meta/_journal.json' with {type: 'json'};
import packageJson from '../../package.json' with {type: 'json'};
import {accessMailJob} from '../../src/modules/clubs/accessMail.ts';
import {reservationMailJob} from '../../src/modules/reservations/reservationMail.ts';
import {shippedMailJob} from '../../src/modules/stickers/shippedMail.ts';
import {DERIVED_TABLE_NAMES, listTables} from '../contracts/databaseSnapshot.ts';
import {operations} from '../contracts/operations.ts';
import {createRouteRequest} from '../contracts/routeSamples.ts';
import {createBearerHeaders, formatUrl, sendRequest} from '../contracts/sampleRequest.ts';
import {createScenario, SIGN_IN_CODE} from '../contracts/scenario.ts';
import {startTestServer} from '../support/testServer.ts';
import {FIXTURE_CONFIG, type Release, RELEASES_DIRECTORY} from './release.ts';

/** These return content that ships with the server, not stored rows. */
const STATIC_PATH_PATTERN = /^\/(health|rules|geocoding)/;
const JOB_DELAY_SECONDS = 3600;

const server = await startTestServer(FIXTURE_CONFIG);
const pool = server.database.$client;
const scenario = await createScenario(server);
const {player} = scenario;

/** Without comments and session settings: the triggers need the default search_path. */
function dumpDatabase(...options: string[]): string {
  const {databaseUrl} = server.context.config;
  return execFileSync('pg_dump', [databaseUrl, '--no-owner', '--column-inserts', ...options])
    .toString()
    .replace(/^(--|SET |\\|SELECT pg_catalog\.set_config).*$/gm, '')
    .replace(/\n+/g, '\n')
    .trimStart();
}

async function assertNoEmptyTable() {
  for (const {name} of await listTables(pool)) {
    if ((await pool.query(`SELECT FROM ${name}`)).rowCount === 0) {
      throw new Error(`Table ${name} is empty; add a row in test/contracts/scenario.ts`);
    }
  }
}

async function waitUntilDueMailIsSent() {
  const query = `SELECT FROM pgboss.job WHERE name LIKE '%-mail%' AND start_after <= now()`;
  while ((await pool.query(query)).rowCount > 0) {
    await server.context.jobQueue.runDueJobs(server.context);
  }
}

/** Adds a job of each other kind to the scenario's delayed Buzz mail, and keeps all from expiring. */
async function queueJobs() {
  const {context, database} = server;
  const {reservation, shippedStickerRequest, club} = scenario;
  await waitUntilDueMailIsSent();
  for (const [job, data] of [
    [reservationMailJob, {reservationId: reservation.id, status: 'booked'}],
    [shippedMailJob, {requestId: shippedStickerRequest.id}],
    [accessMailJob, {userId: player.id, locationId: club.locationId, outcome: 'refused'}],
  ] as const) {
    await context.jobQueue.enqueue<object>(database, job, data, JOB_DELAY_SECONDS);
  }
  await pool.query(`UPDATE pgboss.job SET start_after = '2200-01-01', keep_until = '2200-01-01'`);
}

async function recordIdempotentRequest(): Promise<Release['idempotentRequest']> {
  const request = {
    path: '/groups',
    headers: {...createBearerHeaders(player), 'idempotency-key': 'stored-key'},
    body: {name: 'Tuesday team', memberIds: []},
  };
  const {text} = await sendRequest(server, {method: 'POST', ...request});
  return {...request, id: JSON.parse(text).id};
}

async function recordResponses(): Promise<Release['responses']> {
  const requests = operations
    .filter(({method, path}) => method === 'GET' && !STATIC_PATH_PATTERN.test(path))
    .map(operation => createRouteRequest(scenario, operation));
  return Promise.all(
    requests.map(async request => ({
      path: formatUrl(request),
      headers: request.headers,
      body: JSON.parse((await sendRequest(server, request)).text),
    })),
  );
}

async function recordMails(): Promise<Release['mails']> {
  server.smtp.mails.length = 0;
  await server.runJobs();
  await waitUntilDueMailIsSent();
  return server.smtp.mails.map(({to, subject}) => ({to, subject}));
}

try {
  const idempotentRequest = await recordIdempotentRequest();
  await queueJobs();
  await assertNoEmptyTable();
  const responses = await recordResponses();
  const files = {
    'rows.sql': dumpDatabase(
      '--schema=public',
      '--data-only',
      '--rows-per-insert=100',
      ...DERIVED_TABLE_NAMES.map(name => `--exclude-table=${name}`),
    ),
    'jobQueue.sql': dumpDatabase('--schema=pgboss'),
  };
  const release: Release = {
    lastMigration: journal.entries.at(-1).tag,
    now: server.clock.now().toISOString(),
    player: {id: player.id, email: player.email, token: player.token, code: SIGN_IN_CODE},
    operator: {token: scenario.operator.token},
    pages: {
      '/backoffice/audit-log': scenario.shippedStickerRequest.id,
      [`/backoffice/import/${scenario.uploadId}`]: 'Citadelpark',
      '/backoffice/reports': 'There are five courts now',
    },
    idempotentRequest,
    responses,
    mails: await recordMails(),
  };

  const directory = join(RELEASES_DIRECTORY, packageJson.version);
  mkdirSync(directory, {recursive: true});
  for (const [name, text] of Object.entries({...files, 'release.json': JSON.stringify(release)})) {
    writeFileSync(join(directory, name), text);
  }
} finally {
  await server.stop();
}
