import {sql} from 'drizzle-orm';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {createUnsubscribeUrl} from '../../src/modules/buzzes/mailService.ts';
import {pushTokens} from '../../src/modules/push/tables.ts';
import {createLocation, createPlayer, type TestPlayer} from '../support/factories.ts';
import {createFriend, sendBuzz} from '../support/social.ts';
import {startTestServer} from '../support/testServer.ts';
import {connectSocket} from '../support/testSocket.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
let sanne: TestPlayer;
let joris: TestPlayer;

beforeEach(async () => {
  sanne = await createPlayer(server);
  joris = await createFriend(server, sanne);
});

/** Runs the fallback job to its end, also when the server's own polling takes it first. */
async function listFallbackMails() {
  await expect
    .poll(
      async () => {
        await server.runJobs();
        return (await server.database.execute(sql`SELECT FROM pgboss.job WHERE data ? 'buzzId'`))
          .rowCount;
      },
      {timeout: 10_000},
    )
    .toBe(0);
  return server.smtp.mails;
}

const isMailEnabled = async (player: TestPlayer) =>
  (await player.api.get('/me')).body.buzzEmailEnabled;

test('a push reaches a socket on another instance', async () => {
  const otherInstance = await startTestServer({databaseUrl: server.context.config.databaseUrl});
  onTestFinished(() => otherInstance.stop());
  const socket = await connectSocket(otherInstance, joris);
  const buzz = await sendBuzz(sanne, [joris]);
  expect(await socket.waitForMessage({type: 'push'})).toMatchObject({payload: {buzzId: buzz.id}});
});

test('a push token moves to the session that registered it last', async () => {
  await sanne.api.put('/me/push-token').send({token: 'device-token'}).expect(204);
  await joris.api.put('/me/push-token').send({token: 'device-token'}).expect(204);
  await joris.api.post('/auth/sign-out').expect(204);
  expect(await server.database.$count(pushTokens)).toBe(0);
});

test('the fallback mail waits a minute', async () => {
  await sendBuzz(sanne, [joris]);
  const {rows} = await server.database.execute<{seconds: number}>(
    sql`SELECT extract(epoch FROM start_after - created_on)::float AS seconds FROM pgboss.job WHERE name = 'queue-buzz-mails'`,
  );
  expect(rows[0].seconds).toBeCloseTo(60, -1);
});

test('an unacknowledged Buzz is mailed with a link that opens it', async () => {
  const buzz = await sendBuzz(sanne, [joris]);
  expect(await listFallbackMails()).toMatchObject([
    {to: joris.email, text: expect.stringContaining(`${server.url}/open/buzzes/${buzz.id}`)},
  ]);
});

test("the mail is in the recipient's language and in Amsterdam time", async () => {
  server.clock.set('2027-05-12T10:00:00Z');
  const sender = await createPlayer(server);
  const maud = await createFriend(server, sender, {language: 'nl'});
  await sendBuzz(sender, [maud], {
    locationId: (await createLocation(server)).id,
    proposedAt: '2027-05-12T15:30:00Z',
  });
  expect((await listFallbackMails())[0].text).toContain(
    'Waar: Sarphatipark\n\nWanneer: woensdag 12 mei, 17:30',
  );
});

test('the message stays text in the mail', async () => {
  await sendBuzz(sanne, [joris], {message: '<b>Now</b>'});
  expect((await listFallbackMails())[0].html).toContain('&lt;b&gt;Now');
});

test('only the recipients without an acknowledgement are mailed', async () => {
  const maud = await createFriend(server, sanne);
  const socket = await connectSocket(server, joris);
  const buzz = await sendBuzz(sanne, [joris, maud]);
  socket.send({type: 'acknowledge_push', buzzId: buzz.id});
  // Commands run in order, so the pong follows the acknowledgement.
  socket.send({type: 'ping'});
  await socket.waitForMessage({type: 'pong'});
  expect(await listFallbackMails()).toMatchObject([{to: maud.email}]);
});

test.each<[string, (buzzId: string) => unknown]>([
  ['read it', buzzId => joris.api.post(`/buzzes/${buzzId}/read`)],
  ['switched the mail off', () => joris.api.patch('/me').send({buzzEmailEnabled: false})],
  ['blocked the sender', () => joris.api.put(`/blocks/${sanne.id}`)],
  ['deleted their account', () => joris.api.delete('/me')],
])('no mail goes to a recipient who has since %s', async (_description, act) => {
  await act((await sendBuzz(sanne, [joris])).id);
  expect(await listFallbackMails()).toEqual([]);
});

test('a past Buzz is not mailed', async () => {
  server.clock.set((await sendBuzz(sanne, [joris])).expiresAt);
  expect(await listFallbackMails()).toEqual([]);
});

test('the mail is sent once after an SMTP outage', async () => {
  server.smtp.isAvailable = false;
  await sendBuzz(sanne, [joris]);
  await server.runJobs();
  server.smtp.isAvailable = true;
  expect(await listFallbackMails()).toHaveLength(1);
});

test('the mail has the unsubscribe link', async () => {
  await sendBuzz(sanne, [joris]);
  expect((await listFallbackMails())[0].text).toContain(
    createUnsubscribeUrl(server.context.config, joris.id),
  );
});

test('opening the unsubscribe link asks and changes nothing', async () => {
  const response = await fetch(createUnsubscribeUrl(server.context.config, joris.id));
  expect(await response.text()).toContain('method="post"');
  expect(await isMailEnabled(joris)).toBe(true);
});

test('posting to the unsubscribe link switches the mail off', async () => {
  await fetch(createUnsubscribeUrl(server.context.config, joris.id), {method: 'POST'});
  expect(await isMailEnabled(joris)).toBe(false);
});

test("one player's signature does not unsubscribe another", async () => {
  const url = createUnsubscribeUrl(server.context.config, joris.id).replace(joris.id, sanne.id);
  expect((await fetch(url, {method: 'POST'})).status).toBe(404);
  expect(await isMailEnabled(sanne)).toBe(true);
});
