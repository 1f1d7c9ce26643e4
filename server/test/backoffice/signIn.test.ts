import {expect, onTestFinished, test} from 'vitest';
import {auditEntries, operatorSessions} from '../../src/modules/operators/tables.ts';
import {openBackoffice, requestOperatorCode, signInOperator} from '../support/backofficeClient.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {OPERATOR_EMAIL, startTestServer} from '../support/testServer.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const SIGN_IN_REDIRECT = {status: 303, headers: {location: '/backoffice/sign-in'}};
const PAGE_PATHS = [
  '/',
  '/sticker-requests',
  '/stickers',
  '/locations',
  '/reports',
  '/club-access',
  '/import',
  '/audit-log',
];

/** Asks for a code twice and enters a wrong one; returns the replies without the address and CSRF token. */
async function recordSignInReplies(email: string) {
  const client = await openBackoffice(server);
  const responses = [
    await client.submit('/sign-in', {email}),
    await client.submit('/sign-in', {email}),
    await client.submit('/verify', {email, code: '000000'}),
  ];
  return responses.map(({status, text}) => ({
    status,
    text: text.replaceAll(email, '').replace(/name="csrfToken" value="[^"]+"/g, ''),
  }));
}

test('a signed-in operator opens every page', async () => {
  const operator = await signInOperator(server);
  for (const path of PAGE_PATHS) {
    expect((await operator.get(path)).status, path).toBe(200);
  }
});

test("a player's token opens nothing, as a header or as the cookie", async () => {
  const player = await createPlayer(server, {email: OPERATOR_EMAIL});
  for (const path of PAGE_PATHS) {
    const response = await player.api
      .get(`/backoffice${path}`)
      .set('Cookie', `backoffice_session=${player.token}`);
    expect(response, path).toMatchObject(SIGN_IN_REDIRECT);
  }
});

test('a code for the app does not sign in to the back office', async () => {
  await server.api.post('/auth/request-code').send({email: OPERATOR_EMAIL});
  const client = await openBackoffice(server);
  const code = server.smtp.mails[0].subject.slice(0, 6);
  expect((await client.submit('/verify', {email: OPERATOR_EMAIL, code})).status).toBe(422);
});

test('the replies do not show whether an address is staff', async () => {
  server.clock.set('2027-05-12T10:00:00Z');
  expect(await recordSignInReplies('stranger@example.com')).toEqual(
    await recordSignInReplies(OPERATOR_EMAIL),
  );
  await expect
    .poll(() => server.smtp.mails.map(({to}) => to), {timeout: 10_000})
    .toEqual([OPERATOR_EMAIL]);
});

test('an SMTP outage does not show that an address is staff', async () => {
  server.smtp.isAvailable = false;
  const client = await openBackoffice(server);
  expect((await client.submit('/sign-in', {email: OPERATOR_EMAIL})).status).toBe(200);
  await expect
    .poll(() => server.logLines.join(), {timeout: 10_000})
    .toContain('Sending an operator code failed');
});

test('the cookie is HttpOnly and SameSite', async () => {
  const {headers} = await server.api.get('/backoffice/sign-in');
  expect(headers['set-cookie'][0]).toMatch(/; Path=\/backoffice; HttpOnly; SameSite=Lax$/);
});

test('the cookie is Secure when PUBLIC_URL is https', async () => {
  const instance = await startTestServer({
    databaseUrl: server.context.config.databaseUrl,
    publicUrl: 'https://carreau.example',
  });
  onTestFinished(() => instance.stop());
  expect((await instance.api.get('/backoffice/sign-in')).headers['set-cookie'][0]).toContain(
    '; Secure',
  );
});

test('the token from before sign-in opens nothing afterwards', async () => {
  const client = await openBackoffice(server);
  const earlierCookie = client.agent.jar.getCookie('backoffice_session', {
    domain: '127.0.0.1',
    path: '/backoffice',
    secure: false,
    script: false,
  });
  await client.submit('/verify', {
    email: OPERATOR_EMAIL,
    code: await requestOperatorCode(server, client),
  });
  expect(
    await server.api.get('/backoffice').set('Cookie', `backoffice_session=${earlierCookie.value}`),
  ).toMatchObject(SIGN_IN_REDIRECT);
});

test.each([undefined, 'wrong'])(
  'a form with the CSRF token %j changes nothing',
  async csrfToken => {
    const location = await createLocation(server);
    const operator = await signInOperator(server);
    expect((await operator.submit(`/locations/${location.id}/hide`, {csrfToken})).status).toBe(403);
    expect(await server.database.$count(auditEntries)).toBe(0);
  },
);

test('the sign-in form needs its CSRF token too', async () => {
  expect(
    (
      await server.api
        .post('/backoffice/sign-in')
        .type('form')
        .send({email: OPERATOR_EMAIL, csrfToken: ''})
    ).status,
  ).toBe(403);
});

test('removal from OPERATOR_EMAILS ends a session at once', async () => {
  const operator = await signInOperator(server);
  server.context.config.operatorEmails = [];
  onTestFinished(() => void (server.context.config.operatorEmails = [OPERATOR_EMAIL]));
  expect(await operator.get('/')).toMatchObject(SIGN_IN_REDIRECT);
});

test('a session ends after 12 hours', async () => {
  const operator = await signInOperator(server);
  server.clock.advance({hours: 12});
  expect(await operator.get('/')).toMatchObject(SIGN_IN_REDIRECT);
});

test('signing out ends the session', async () => {
  const operator = await signInOperator(server);
  await operator.submit('/sign-out');
  expect(await server.database.$count(operatorSessions)).toBe(0);
});
