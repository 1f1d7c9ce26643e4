import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {createCookieHeaders} from '../contracts/pageSamples.ts';
import type {TestServer} from '../support/testServer.ts';
import {listReleaseVersions, readRelease, startReleaseServer} from './release.ts';

describe.each(listReleaseVersions())('the database of release %s', version => {
  const release = readRelease(version);
  let server: TestServer;

  beforeAll(async () => {
    server = await startReleaseServer(version);
  });

  afterAll(() => server.stop());

  test.each(release.responses)('answers GET $path as it did', async ({path, headers, body}) => {
    const response = await server.api.get(path).set(headers).expect(200);

    // A later release may add fields.
    expect(response.body).toMatchObject(body);
  });

  test.each(Object.entries(release.pages))('shows the operator %s', async (path, text) => {
    const response = await server.api.get(path).set(createCookieHeaders(release.operator));

    expect(response.text).toContain(text);
  });

  test('finds its check-in with the filter isPlayingNow', async () => {
    const authorization = {Authorization: `Bearer ${release.player.token}`};
    const {checkIn} = (await server.api.get('/check-ins/current').set(authorization)).body;
    const {id, lat, lon} = checkIn.location;
    const response = await server.api
      .get('/locations/nearby')
      .query({lat, lon, isPlayingNow: true})
      .set(authorization);

    expect(response.body.items[0].id).toBe(id);
  });

  test('recognizes a repeated Idempotency-Key', async () => {
    const {path, headers, body, id} = release.idempotentRequest;
    const response = await server.api.post(path).set(headers).send(body);

    expect(response.body.id).toBe(id);
  });

  // The remaining tests change rows, so they follow those that compare them.
  test('accepts a sign-in code that was already sent', async () => {
    const {id, email, code} = release.player;
    const response = await server.api.post('/auth/verify').send({email, code}).expect(200);

    expect(response.body.user.id).toBe(id);
  });

  test('runs the queued jobs', async () => {
    await server.runJobs();

    await vi.waitFor(() => expect(server.smtp.mails).toHaveLength(release.mails.length), 20_000);
    expect(server.smtp.mails).toEqual(
      expect.arrayContaining(release.mails.map(mail => expect.objectContaining(mail))),
    );
  });
});
