import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {reports} from '../../src/modules/reports/tables.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function createReporter(locationId?: string) {
  const {api} = await createPlayer(server);
  const path = `/locations/${locationId ?? (await createLocation(server)).id}/reports`;
  return (values: object = {}) => api.post(path).send({reason: 'duplicate', ...values});
}

test('a report is stored unresolved with its reason and comment', async () => {
  const sendReport = await createReporter();
  const {body} = await sendReport({comment: 'Same as De Pijp'}).expect(201);
  expect(await server.database.select().from(reports)).toMatchObject([
    {id: body.id, reason: 'duplicate', comment: 'Same as De Pijp', resolvedAt: null},
  ]);
});

test('a retry creates one report', async () => {
  const sendReport = await createReporter();
  await sendReport().set('Idempotency-Key', 'key');
  await sendReport().set('Idempotency-Key', 'key');
  expect(await server.database.$count(reports)).toBe(1);
});

test('a comment of 501 characters is refused', async () => {
  const sendReport = await createReporter();
  expect((await sendReport({comment: 'a'.repeat(501)})).status).toBe(400);
});

test('an unknown location is not found', async () => {
  const sendReport = await createReporter(randomUUID());
  expect((await sendReport()).status).toBe(404);
});

test('the 21st report of a day is refused', async () => {
  const sendReport = await createReporter();
  await Promise.all(Array.from({length: 20}, () => sendReport().expect(201)));
  expect((await sendReport()).body.code).toBe('report_limit_exceeded');
});
