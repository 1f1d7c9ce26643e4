import {gzipSync} from 'node:zlib';
import {afterEach, describe, expect, test} from 'vitest';
import {connectSocket} from '../support/testSocket.ts';
import {createCommandSamples, exchangeMessage} from './commandSamples.ts';
import {checkMutations} from './mutations.ts';
import {operations} from './operations.ts';
import {createPageRequests} from './pageSamples.ts';
import {findPrivateLogLines} from './privateValues.ts';
import {createRouteRequest} from './routeSamples.ts';
import {type SampleRequest, sendRequest} from './sampleRequest.ts';
import {useScenario} from './useScenario.ts';

const PINO_WARN_LEVEL = 40;
const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';

const MALFORMED_JSON = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"id":1}}',
  '['.repeat(4000),
];

const MALFORMED_BODIES: Pick<SampleRequest, 'headers' | 'rawBody'>[] = [
  ...MALFORMED_JSON.map(rawBody => ({headers: {'content-type': JSON_TYPE}, rawBody})),
  ...['%', '=&=&', 'a[b][c]=1&__proto__=1', 'a=1&'.repeat(2000)].map(rawBody => ({
    headers: {'content-type': FORM_TYPE},
    rawBody,
  })),
  ...[
    'text/plain',
    ';;',
    `${JSON_TYPE}; charset=utf-99`,
    `${FORM_TYPE}; charset=utf-16`,
    'multipart/form-data',
    'multipart/form-data; boundary=missing',
  ].map(type => ({headers: {'content-type': type}})),
  ...['gzip', 'br', 'unknown'].map(encoding => ({headers: {'content-encoding': encoding}})),
  {rawBody: Buffer.from([0xff, 0xfe, 0x00])},
];

const MALFORMED_HEADERS: Record<string, string>[] = [
  {authorization: 'Bearer \xff%00'},
  {cookie: 'backoffice_session=j:{"a":1}; %=%'},
  {cookie: 'backoffice_session=%00'},
  {
    'idempotency-key': 'x'.repeat(101),
    'accept-language': ';q=,*;q=x,\xff',
    'if-none-match': '"',
    'x-forwarded-for': ',,',
  },
];

const {server, scenario, snapshot} = await useScenario();
const routeRequests = operations.map(operation => createRouteRequest(scenario, operation));
const requests = [...routeRequests, ...createPageRequests(server, scenario)];

/** Runs the jobs of an accepted change, which render its values, and then undoes the change. */
async function completeChange() {
  await server.runJobs();
  await snapshot.restore();
}

async function expectNoServerError(request: SampleRequest) {
  const {status, text} = await sendRequest(server, request);
  expect(status, text).toBeLessThan(500);
  if (request.method !== 'GET' && status < 400) {
    await completeChange();
  }
}

afterEach(() => {
  expect(server.logLines.filter(line => JSON.parse(line).level >= PINO_WARN_LEVEL)).toEqual([]);
  expect(findPrivateLogLines(server, scenario)).toEqual([]);
});

describe('HTTP', {timeout: 180_000}, () => {
  test.each(requests)(
    '$method $path handles malformed fields, headers and bodies',
    async request => {
      await checkMutations(
        request,
        ['params', 'query', 'body', 'form', 'file'],
        expectNoServerError,
      );

      const hasBody = request.body ?? request.form;
      const changes = [
        ...MALFORMED_HEADERS.map(headers => ({headers})),
        ...(hasBody ? MALFORMED_BODIES : []),
      ];
      for (const change of changes) {
        const headers = {...request.headers, ...change.headers};
        await expectNoServerError({...request, ...change, headers});
      }
    },
  );

  test.each(['/%', '/assets/%00', '/assets/%E0%A4%A', '/open/%', '/backoffice/%', '//', '/ws'])(
    'the path %s is refused',
    async path => {
      const {headers} = requests.find(request => request.path === '/backoffice/');
      const {status} = await sendRequest(server, {method: 'GET', path, headers});

      expect([400, 404]).toContain(status);
    },
  );
});

describe('import', {timeout: 180_000}, () => {
  const uploadRequest = requests.find(({file}) => file);
  const row = {name: 'Citadelpark', lat: 51.0377, lon: 3.7198, postcode: '9000', courts: 2};

  test.each([
    {
      format: 'CSV',
      serialize: (values: typeof row) =>
        `${Object.keys(values)}\n${Object.values(values).map(value => (typeof value === 'string' ? value : JSON.stringify(value)))}`,
    },
    {
      format: 'GeoJSON',
      serialize: ({lat, lon, ...properties}: typeof row) =>
        JSON.stringify({
          features: [{properties, geometry: {type: 'Point', coordinates: [lon, lat]}}],
        }),
    },
  ])('previews and confirms $format with malformed values', async ({serialize}) => {
    const {headers, form} = uploadRequest;

    await checkMutations({row}, ['row'], async mutation => {
      const file = {name: 'courts', content: serialize(mutation.row)};
      const path = (await sendRequest(server, {...uploadRequest, file})).headers.get('location');
      await expectNoServerError({method: 'GET', path, headers});
      await expectNoServerError({method: 'POST', path: `${path}/confirm`, headers, form});
    });
  });
});

describe('socket', {timeout: 180_000}, () => {
  test.each(createCommandSamples(scenario))(
    '$command.type handles malformed fields',
    async ({sender, command}) => {
      const connection = await connectSocket(server, sender);

      await checkMutations({command}, ['command'], async mutation => {
        const text = JSON.stringify(mutation.command);
        // A longer message closes the connection, which has its own test.
        const replies = await exchangeMessage(connection, text.slice(0, 64 * 1024));
        expect(replies.map(reply => reply.reason)).not.toContain('internal_error');
        if (!replies.some(reply => reply.type === 'refused')) {
          await snapshot.restore();
        }
      });
      connection.socket.close();
    },
  );

  test('a message that is no command is refused, and the connection stays open', async () => {
    const connection = await connectSocket(server, scenario.player);

    for (const data of [...MALFORMED_JSON, Buffer.from([0xff, 0x00])]) {
      expect(await exchangeMessage(connection, data)).toMatchObject([{reason: 'invalid_request'}]);
    }
  });
});

describe('limits', () => {
  const oversizedText = 'x'.repeat(64 * 1024);

  test.each(
    requests.filter(
      ({body, form, file, path}) => body ?? (form && !file && path.startsWith('/backoffice')),
    ),
  )('$method $path names the limit of 64 KiB', async request => {
    const {status, text} = await sendRequest(server, {
      ...request,
      ...(request.form ? {form: {padding: oversizedText}} : {body: {padding: oversizedText}}),
    });

    expect(status).toBe(413);
    expect(text).toContain('64 KiB');
  });

  test('the limit of 64 KiB applies after decompression', async () => {
    const {status} = await sendRequest(server, {
      method: 'POST',
      path: '/auth/request-code',
      headers: {'content-type': JSON_TYPE, 'content-encoding': 'gzip'},
      rawBody: gzipSync(JSON.stringify({email: oversizedText})),
    });

    expect(status).toBe(413);
  });

  test.each(routeRequests.filter(({query}) => query?.limit))(
    '$method $path names the limit of 100 rows',
    async request => {
      const query = {...request.query, limit: 101};
      const {status, text} = await sendRequest(server, {...request, query});

      expect(status).toBe(400);
      expect(JSON.parse(text).detail).toMatch(/^limit: .*100$/);
    },
  );

  test('a socket message names the limit of 4 KiB', async () => {
    const connection = await connectSocket(server, scenario.player);

    expect(await exchangeMessage(connection, ' '.repeat(4097))).toMatchObject([
      {reason: 'message_too_large', detail: expect.stringContaining('4 KiB')},
    ]);
  });

  test('a socket message above 64 KiB closes the connection as too big', async () => {
    const {socket, closeCode} = await connectSocket(server, scenario.player);
    socket.send(`${oversizedText}x`);

    expect(await closeCode).toBe(1009);
  });
});
