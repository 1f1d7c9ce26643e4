import {expect, test} from 'vitest';
import {parseConfig} from '../../src/config.ts';
import {readDevelopmentEnvironment} from '../../dev/environment.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();

test('health succeeds when the database answers', async () => {
  await server.api.get('/health').expect(200, {status: 'ok'});
});

test('malformed JSON gets problem details', async () => {
  const response = await server.api.post('/auth/verify').type('json').send('{"email":');
  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({status: 400, code: 'invalid_request'});
});

test('an oversized body gets a refusal that names the limit', async () => {
  const {body} = await server.api.post('/auth/verify').send({email: 'a'.repeat(70_000)});
  expect(body).toMatchObject({status: 413, detail: 'The request body exceeds 64 KiB'});
});

test('the request log omits the query string', async () => {
  await server.api.get('/health?lat=52.3543');
  expect(JSON.parse(server.logLines[0])).toMatchObject({route: '/health', status: 200});
  expect(server.logLines[0]).not.toContain('52.3543');
});

test('a missing configuration value is named', () => {
  expect(() => parseConfig({...readDevelopmentEnvironment(), AUTH_SECRET: undefined})).toThrow(
    'Configuration error: AUTH_SECRET is not set.',
  );
});
