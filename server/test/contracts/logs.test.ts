import {expect, onTestFinished, test, vi} from 'vitest';
import {connectSocket} from '../support/testSocket.ts';
import {createCommandSamples, exchangeMessage} from './commandSamples.ts';
import {listTables} from './databaseSnapshot.ts';
import {operations} from './operations.ts';
import {createPageRequests} from './pageSamples.ts';
import {findPrivateLogLines} from './privateValues.ts';
import {createRouteRequest} from './routeSamples.ts';
import {sendRequest} from './sampleRequest.ts';
import {useScenario} from './useScenario.ts';

const {server, scenario, snapshot} = await useScenario();

/** These end the session that the other samples use. */
const SESSION_END_PATTERN = /^(DELETE \/me|POST \/(auth|backoffice)\/sign-out)$/;

const requests = [
  ...operations.map(operation => createRouteRequest(scenario, operation)),
  ...createPageRequests(server, scenario),
].filter(({method, path}) => !SESSION_END_PATTERN.test(`${method} ${path}`));

async function alterTables(action: string) {
  const pool = server.database.$client;
  for (const {name} of await listTables(pool)) {
    await pool.query(`ALTER TABLE ${name} ${action}`);
  }
}

test('failed queries are logged without private values', async () => {
  // The test server prints every failed request.
  const consoleSpy = vi.spyOn(console, 'error').mockReturnValue();
  await alterTables('ADD CONSTRAINT refuses_writes CHECK (false) NOT VALID');
  onTestFinished(async () => {
    consoleSpy.mockRestore();
    await alterTables('DROP CONSTRAINT refuses_writes');
  });

  for (const request of requests) {
    await sendRequest(server, request);
  }
  for (const {sender, command} of createCommandSamples(scenario)) {
    await exchangeMessage(await connectSocket(server, sender), JSON.stringify(command));
  }

  expect(server.logLines.join()).toContain('refuses_writes');
  expect(findPrivateLogLines(server, scenario)).toEqual([]);
});

test('failed mail is logged without private values', async () => {
  server.smtp.isAvailable = false;
  onTestFinished(() => void (server.smtp.isAvailable = true));

  for (const request of requests.filter(({method}) => method === 'POST')) {
    await sendRequest(server, request);
    await server.runJobs();
    await snapshot.restore();
  }

  expect(server.logLines.join()).toContain('Sending a sign-in code failed');
  expect(server.logLines.join()).toContain('Job failed');
  expect(findPrivateLogLines(server, scenario)).toEqual([]);
});
