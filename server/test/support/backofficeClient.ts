import supertest from 'supertest';
import {expect, vi} from 'vitest';
import {OPERATOR_EMAIL, type TestServer} from './testServer.ts';

export type BackofficeClient = Awaited<ReturnType<typeof openBackoffice>>;

/** A browser without a session: it keeps cookies, and submits forms with the last page's CSRF token. */
export async function openBackoffice(server: TestServer) {
  const agent = supertest.agent(server.url);
  let csrfToken = '';

  function readCsrfToken(response: supertest.Response) {
    csrfToken = /name="csrfToken" value="([^"]+)"/.exec(response.text ?? '')?.[1] ?? csrfToken;
    return response;
  }

  const client = {
    agent,
    get: (path: string) => agent.get(`/backoffice${path}`).then(readCsrfToken),
    /** Follows the redirect, as a browser does. */
    submit: (path: string, fields: object = {}) =>
      agent
        .post(`/backoffice${path}`)
        .type('form')
        .send({csrfToken, ...fields})
        .redirects(1)
        .then(readCsrfToken),
    upload: (
      path: string,
      fields: Record<string, string>,
      fileName: string,
      content: Buffer | string,
    ) =>
      agent
        .post(`/backoffice${path}`)
        .field({csrfToken, ...fields})
        .attach('file', Buffer.from(content), fileName)
        .redirects(1),
  };
  await client.get('/sign-in');
  return client;
}

export async function requestOperatorCode(
  server: TestServer,
  client: BackofficeClient,
): Promise<string> {
  await client.submit('/sign-in', {email: OPERATOR_EMAIL});
  await vi.waitFor(() => expect(server.smtp.mails.at(-1)?.to).toBe(OPERATOR_EMAIL), 10_000);
  return server.smtp.mails.pop().subject.slice(0, 6);
}

export async function signInOperator(server: TestServer): Promise<BackofficeClient> {
  const client = await openBackoffice(server);
  const code = await requestOperatorCode(server, client);
  await client.submit('/verify', {email: OPERATOR_EMAIL, code});
  return client;
}
