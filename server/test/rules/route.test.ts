import {expect, test} from 'vitest';
import {getRules} from '../../src/modules/rules/service.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const {revision} = getRules();

test('the rules are served without an account', async () => {
  expect((await server.api.get('/rules')).body).toEqual(getRules());
});

test('the ETag is the quoted revision', async () => {
  expect((await server.api.get('/rules')).headers.etag).toBe(`"${revision}"`);
});

test.each([`"${revision}"`, `W/"${revision}"`])('If-None-Match %s gives 304', async etag => {
  expect((await server.api.get('/rules').set('If-None-Match', etag)).status).toBe(304);
});

test('the ETag of an older revision gives the content', async () => {
  const response = await server.api.get('/rules').set('If-None-Match', `"${revision - 1}"`);
  expect(response.body.revision).toBe(revision);
});
