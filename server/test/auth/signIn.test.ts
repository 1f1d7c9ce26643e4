import {describe, expect, test} from 'vitest';
import {sessions, signInCodes} from '../../src/modules/auth/tables.ts';
import {createPlayer} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const EMAIL = 'sanne@example.com';

const requestCode = (email = EMAIL, language?: string) =>
  server.api.post('/auth/request-code').send({email, language});
const verifyCode = (code: string, email = EMAIL) =>
  server.api.post('/auth/verify').send({email, code});
const createWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function receiveCode(email = EMAIL) {
  await requestCode(email).expect(204);
  return server.smtp.mails.at(-1).subject.slice(0, 6);
}

describe('verifying a code', () => {
  test('creates an account without a display name on first use', async () => {
    const {body} = await verifyCode(await receiveCode()).expect(200);
    expect(body.user).toMatchObject({email: EMAIL, displayName: null, rating: 1000});
    await server.api.get('/me').auth(body.token, {type: 'bearer'}).expect(200);
  });

  test('ignores case and surrounding spaces in the address', async () => {
    const player = await createPlayer(server, {email: EMAIL});
    const {body} = await verifyCode(await receiveCode(' Sanne@Example.com '), 'SANNE@example.com');
    expect(body.user.id).toBe(player.id);
  });

  test('accepts a pasted code with a space', async () => {
    const code = await receiveCode();
    await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  });

  test('accepts a code once, also under concurrent requests', async () => {
    const code = await receiveCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422]);
  });

  test('refuses a code after ten minutes', async () => {
    const code = await receiveCode();
    server.clock.advance({minutes: 10});
    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  test('voids a code after five wrong attempts, concurrent ones included', async () => {
    const code = await receiveCode();
    const responses = await Promise.all(
      Array.from({length: 12}, () => verifyCode(createWrongCode(code))),
    );
    expect(responses.filter(response => response.body.code === 'code_invalid')).toHaveLength(5);
    expect((await verifyCode(code)).body.code).toBe('code_attempts_exceeded');
  });

  test('refuses a code that a newer one replaced', async () => {
    const oldCode = await receiveCode();
    server.clock.advance({seconds: 30});
    const newCode = await receiveCode();
    await verifyCode(oldCode).expect(422);
    await verifyCode(newCode).expect(200);
  });

  test('stores neither the code nor the token', async () => {
    const code = await receiveCode();
    const {body} = await verifyCode(code);
    const storedText = JSON.stringify([
      await server.database.select().from(signInCodes),
      await server.database.select().from(sessions),
    ]);
    expect(storedText).not.toContain(`"${code}"`);
    expect(storedText).not.toContain(body.token);
  });
});

describe('requesting a code', () => {
  test('writes the mail in the requested language', async () => {
    await requestCode(EMAIL, 'nl');
    expect(server.smtp.mails[0].subject).toMatch(/^\d{6} is je Carreau-code$/);
  });

  test('allows one request per 30 seconds for an address', async () => {
    server.clock.set('2027-05-01T10:00:00Z');
    await requestCode();
    server.clock.advance({seconds: 10});
    await requestCode().expect(429).expect('Retry-After', '20');
  });

  test('allows five requests per hour for an address', async () => {
    server.clock.set('2027-05-01T10:00:00Z');
    for (let index = 0; index < 5; index++) {
      await requestCode().expect(204);
      server.clock.advance({minutes: 1});
    }
    await requestCode()
      .expect(429)
      .expect('Retry-After', String(55 * 60));
  });

  test('allows 200 requests per hour from one IP address', async () => {
    await requestCode();
    const [{ipHash, createdAt}] = await server.database.select().from(signInCodes);
    await server.database.insert(signInCodes).values(
      Array.from({length: 198}, (_, index) => ({
        ipHash,
        createdAt,
        emailHash: String(index),
        codeHash: '',
      })),
    );
    await requestCode('joris@example.com').expect(204);
    await requestCode('maud@example.com').expect(429);
  });

  test('reports an SMTP failure without using up the allowance', async () => {
    server.smtp.isAvailable = false;
    expect((await requestCode()).body.code).toBe('mail_unavailable');
    server.smtp.isAvailable = true;
    await requestCode().expect(204);
  });

  test.each([
    'sanne',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\u0000@example.com',
  ])('refuses the address %j', async email => {
    expect((await requestCode(email)).body.errors[0].field).toBe('email');
  });
});

test.each(['.a@example.com', 'a..b@example.com', 'a@-example.com', 'a@10.0.0.11'])(
  'the address %s is refused as invalid, not as a mail failure',
  async email => {
    await server.api.post('/auth/request-code').send({email}).expect(400);
  },
);

test.each(["o'brien+boules@mail.example.com", 'a=b@example.xn--p1ai'])(
  'the address %s gets a code',
  async email => {
    await server.api.post('/auth/request-code').send({email}).expect(204);
  },
);
