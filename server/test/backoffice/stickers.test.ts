import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {auditEntries} from '../../src/modules/operators/tables.ts';
import {stickers} from '../../src/modules/stickers/tables.ts';
import {signInOperator} from '../support/backofficeClient.ts';
import {createLocation, createPlayer} from '../support/factories.ts';
import {createSticker, createStickerRequest} from '../support/stickerFactories.ts';
import {OPERATOR_EMAIL} from '../support/testServer.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

async function createScenario(requestValues: object = {}) {
  const player = await createPlayer(server, {language: 'nl'});
  const request = await createStickerRequest(server, player, requestValues);
  const operator = await signInOperator(server);
  return {
    player,
    request,
    operator,
    submitAction: (action: string) => operator.submit(`/sticker-requests/${request.id}/${action}`),
    getStatus: async () => (await player.api.get('/sticker-requests')).body.items[0].status,
  };
}

test('requests are listed by due date, and a late one is marked', async () => {
  const player = await createPlayer(server);
  server.clock.set('2027-05-12T10:00:00Z');
  await createStickerRequest(server, player, {recipientName: 'Later'});
  server.clock.set('2027-05-03T10:00:00Z');
  await createStickerRequest(server, player, {recipientName: 'Earlier'});
  server.clock.set('2027-05-13T10:00:00Z');
  const {text} = await (await signInOperator(server)).get('/sticker-requests');
  expect(text).toMatch(/Earlier.*Mon 10 May 2027.*Overdue.*Later.*Wed 19 May 2027.*To ship/s);
});

test('shipping changes the request and its unlinked stickers', async () => {
  const {request, submitAction, getStatus} = await createScenario();
  const courtId = (await createLocation(server)).courts[0].id;
  await server.database
    .update(stickers)
    .set({status: 'linked', courtId})
    .where(eq(stickers.code, request.codes[0]));
  await submitAction('ship');
  expect(await getStatus()).toBe('shipped');
  expect((await server.database.select().from(stickers)).map(({status}) => status).sort()).toEqual([
    'linked',
    'shipped',
  ]);
});

test("shipping twice sends one e-mail, in the player's language", async () => {
  const {player, submitAction} = await createScenario();
  const responses = await Promise.all([submitAction('ship'), submitAction('ship')]);
  await server.runJobs();
  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  await expect
    .poll(() => server.smtp.mails)
    .toMatchObject([{to: player.email, subject: 'Je stickers zijn onderweg'}]);
});

test("a recipient's name stays text in the e-mail", async () => {
  const {submitAction} = await createScenario({recipientName: '<script>alert(1)</script>'});
  await submitAction('ship');
  await server.runJobs();
  await expect.poll(() => server.smtp.mails[0]?.html).toContain('&lt;script&gt;alert(1)');
});

test('a shipped request can be marked as delivered', async () => {
  const {submitAction, getStatus} = await createScenario();
  await submitAction('ship');
  await submitAction('deliver');
  expect(await getStatus()).toBe('delivered');
});

test('a request that is not shipped cannot be delivered, and leaves no audit entry', async () => {
  const {submitAction} = await createScenario();
  expect(await submitAction('deliver')).toMatchObject({status: 409, type: 'text/html'});
  expect(await server.database.$count(auditEntries)).toBe(0);
});

test('the audit entry names the operator and the id, and nothing of the player', async () => {
  const {request, submitAction} = await createScenario();
  await submitAction('ship');
  expect(await server.database.select().from(auditEntries)).toEqual([
    {
      id: expect.any(Number),
      operatorEmail: OPERATOR_EMAIL,
      action: 'sticker_request_shipped',
      subjectId: request.id,
      detail: '',
      createdAt: expect.any(Date),
    },
  ]);
});

test('an unlinked sticker can be linked again', async () => {
  const {player, operator} = await createScenario();
  const {code} = await createSticker(server, {
    courtId: (await createLocation(server)).courts[0].id,
  });
  await operator.submit(`/stickers/${code}/unlink`);
  expect((await player.api.get(`/stickers/${code}`)).body).toMatchObject({
    status: 'shipped',
    court: null,
  });
});

test.each(['acde-3467-fhjk', 'ACDE 3467', 'acde3467fhjk'])(
  'the search %s finds a sticker',
  async search => {
    await createSticker(server, {code: 'ACDE3467FHJK'});
    expect((await (await signInOperator(server)).get(`/stickers?search=${search}`)).text).toContain(
      '<strong>ACDE-3467-FHJK',
    );
  },
);
