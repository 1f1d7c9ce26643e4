import {describe, expect, test} from 'vitest';
import {calculateKeyedHash} from '../../src/modules/auth/hashing.ts';
import {gameMessageSchema} from '../../src/modules/games/schemas.ts';
import {serverModules} from '../../src/modules/index.ts';
import {connectSocket} from '../support/testSocket.ts';
import {createCommandSamples, exchangeMessage} from './commandSamples.ts';
import {commandTypes, type Operation, operations} from './operations.ts';
import {createCookieHeaders, createPageRequests, listPages} from './pageSamples.ts';
import {createRouteRequest, createRouteSamples} from './routeSamples.ts';
import {createBearerHeaders, type SampleRequest, sendRequest} from './sampleRequest.ts';
import {useScenario} from './useScenario.ts';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

const {server, scenario, snapshot} = await useScenario();
const {player, unrelatedPlayer, otherClub, operator} = scenario;
const routes = serverModules.flatMap(serverModule => serverModule.routes ?? []);
const commandSamples = createCommandSamples(scenario);
const pageRequests = createPageRequests(server, scenario);

function listOperations(...accessLevels: Operation['access'][]) {
  return operations.filter(({access}) => accessLevels.includes(access));
}

function sendSample(operation: Operation, changes: Partial<SampleRequest> = {}) {
  return sendRequest(server, {...createRouteRequest(scenario, operation), ...changes});
}

describe('samples', () => {
  test('every route has one', () => {
    const sampleIds = Object.keys(createRouteSamples(scenario)).sort();
    expect(sampleIds).toEqual(operations.map(({id}) => id).sort());
    expect(sampleIds).toEqual(routes.map(({operationId}) => operationId).sort());
  });

  test('every declared field has a value', () => {
    for (const operation of operations) {
      const {query = {}, body = {}} = createRouteRequest(scenario, operation);
      expect(Object.keys(query).sort(), operation.id).toEqual(operation.queryNames.toSorted());
      expect(Object.keys(body).sort(), operation.id).toEqual(operation.bodyNames.toSorted());
    }
  });

  test('every socket command has one', () => {
    expect(commandSamples.map(({command}) => command.type).sort()).toEqual(commandTypes.toSorted());
  });

  test('every page has one', () => {
    const pages = pageRequests.map(({method, path}) => `${method} ${path}`);
    expect(pages.sort()).toEqual([...new Set(listPages(server))].sort());
  });
});

describe('routes', () => {
  test('only health, sign-in and the rules are anonymous', () => {
    expect(listOperations('anonymous').map(({method, path}) => `${method} ${path}`)).toEqual([
      'GET /health',
      'POST /auth/request-code',
      'POST /auth/verify',
      'GET /rules',
    ]);
  });

  test.each(operations)(
    '$id gives its authorized caller the declared response',
    async operation => {
      const {status, text} = await sendSample(operation);

      expect(operation.responses[status]?.description, text).toBe('Success');
      const schema = routes.find(route => route.operationId === operation.id).response;
      const body = text === '' ? undefined : JSON.parse(text);
      // Parsing strips undeclared fields, and an empty list would leave the item's schema untested.
      expect(body).toStrictEqual(schema?.parse(body));
      expect(body?.items).not.toEqual([]);
    },
  );

  test.each(listOperations('player', 'owner', 'board'))(
    "$id refuses a request without a player's token",
    async operation => {
      for (const headers of [{}, createBearerHeaders(operator), createCookieHeaders(operator)]) {
        expect((await sendSample(operation, {headers})).status).toBe(401);
      }
      expect(await snapshot.listChangedTables()).toEqual([]);
    },
  );

  test.each(listOperations('player'))(
    "$id admits another player, without the first player's addresses",
    async operation => {
      const {status, text} = await sendSample(operation, {
        headers: createBearerHeaders(unrelatedPlayer),
      });

      expect(Object.keys(operation.responses), text).toContain(String(status));
      expect(status).not.toBe(403);
      expect(text).not.toContain(player.email);
      expect(text).not.toContain(scenario.stickerRequest.id);
    },
  );

  describe.each([
    {description: 'another player', caller: unrelatedPlayer},
    {description: "another club's board", caller: otherClub.boardMember},
  ])('$description', ({caller}) => {
    test.each(listOperations('owner', 'board'))('is refused by $id', async operation => {
      const {status, text} = await sendSample(operation, {headers: createBearerHeaders(caller)});

      expect([403, 404]).toContain(status);
      expect(operation.responses[status]?.description).toContain(JSON.parse(text).code);
      expect(await snapshot.listChangedTables()).toEqual([]);
    });
  });

  const nestedResourceOperations = listOperations('board').filter(operation => {
    const {params, body} = createRouteRequest(scenario, operation);
    return UUID_PATTERN.test(JSON.stringify([{...params, id: undefined}, body]));
  });

  test.each(nestedResourceOperations)(
    "$id under a board's own club id does not reach another club's resource",
    async operation => {
      const {status, text} = await sendSample(operation, {
        headers: createBearerHeaders(otherClub.boardMember),
        params: {...createRouteRequest(scenario, operation).params, id: otherClub.id},
      });

      // Deleting something that the club does not have succeeds, so that a retry does.
      expect(status).toBe(operation.method === 'DELETE' ? 200 : 404);
      expect(text).not.toContain(scenario.club.id);
      expect(await snapshot.listChangedTables()).toEqual([]);
    },
  );
});

describe('socket', () => {
  const gameSamples = commandSamples.filter(({command}) => 'gameId' in command);

  test("the handshake is refused without a player's token", async () => {
    await expect(connectSocket(server, operator)).rejects.toThrow('401');
  });

  test.each(commandSamples.filter(({command}) => 'clientId' in command))(
    '$command.type gives its authorized sender the declared message',
    async ({sender, command}) => {
      const connection = await connectSocket(server, sender);
      connection.send(command);
      const reply = await connection.waitForMessage({clientId: command.clientId});

      expect(reply).toStrictEqual({...gameMessageSchema.parse(reply), type: command.type});
    },
  );

  test.each(gameSamples)('$command.type is refused outside the game', async ({command}) => {
    const connection = await connectSocket(server, unrelatedPlayer);
    const [reply] = await exchangeMessage(connection, JSON.stringify(command));

    expect(reply).toMatchObject({type: 'refused', reason: 'not_in_game'});
    expect(reply).not.toHaveProperty('game');
    expect(await snapshot.listChangedTables()).toEqual([]);
  });

  test("acknowledge_push does not mark another player's Buzz", async () => {
    const connection = await connectSocket(server, unrelatedPlayer);
    const command = {type: 'acknowledge_push', buzzId: scenario.buzz.id};
    await exchangeMessage(connection, JSON.stringify(command));

    expect(await snapshot.listChangedTables()).toEqual([]);
  });
});

describe('pages', () => {
  const operatorRequests = pageRequests.filter(({path}) =>
    /^\/backoffice\/(?!sign-in|verify|sign-out)/.test(path),
  );

  test.each(pageRequests)('$method $path accepts its sample', async request => {
    const {status, headers} = await sendRequest(server, request);

    expect([200, 303]).toContain(status);
    const isSignedOut = headers.get('location') === '/backoffice/sign-in';
    expect(isSignedOut).toBe(request.path === '/backoffice/sign-out');
  });

  test.each(operatorRequests)("$method $path refuses a player's token", async request => {
    const csrfToken = calculateKeyedHash(server.context.config, 'csrf', player.token);
    const form = request.form && {...request.form, csrfToken};

    for (const headers of [{}, createBearerHeaders(player), createCookieHeaders(player)]) {
      const response = await sendRequest(server, {...request, headers, form});
      expect(response.headers.get('location')).toBe('/backoffice/sign-in');
    }
    expect(await snapshot.listChangedTables()).toEqual([]);
  });

  test.each(operatorRequests.filter(({form}) => form))(
    '$method $path refuses a form without the CSRF token',
    async request => {
      const form = {...request.form, csrfToken: undefined};

      expect((await sendRequest(server, {...request, form})).status).toBe(403);
      expect(await snapshot.listChangedTables()).toEqual([]);
    },
  );
});
