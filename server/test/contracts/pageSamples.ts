import type {Router} from 'express';
import {backofficeModule} from '../../src/backoffice/index.ts';
import {BASE_PATH} from '../../src/backoffice/rendering.ts';
import {createUnsubscribeUrl} from '../../src/modules/buzzes/mailService.ts';
import {serverModules} from '../../src/modules/index.ts';
import {SARPHATIPARK} from '../support/factories.ts';
import {OPERATOR_EMAIL, type TestServer} from '../support/testServer.ts';
import type {SampleRequest} from './sampleRequest.ts';
import {IMPORT_FILE, type Scenario, SIGN_IN_CODE} from './scenario.ts';

/** By method and path, such as `GET /c/{code}`. */
type PageSamples = Record<string, Pick<SampleRequest, 'params' | 'query' | 'form' | 'file'>>;

export function createCookieHeaders({token}: {token: string}) {
  return {cookie: `backoffice_session=${token}`};
}

function listRouterPages(router: Router, basePath: string): string[] {
  return router.stack.flatMap(({route, handle}) => {
    if (!route) {
      return 'stack' in handle ? listRouterPages(handle as Router, basePath) : [];
    }
    const path = route.path.replace(/[:*](\w+)/g, '{$1}');
    const methods = new Set(route.stack.flatMap(layer => layer.method ?? []));
    return [...methods].map(method => `${method.toUpperCase()} ${basePath}${path}`);
  });
}

/** The method and path of every route that is outside openapi.json. */
export function listPages({context}: TestServer): string[] {
  return serverModules.flatMap(serverModule => {
    const router = serverModule.createPageRouter?.(context);
    return router
      ? listRouterPages(router, serverModule === backofficeModule ? BASE_PATH : '')
      : [];
  });
}

function createPublicSamples(server: TestServer, {player, linkedSticker}: Scenario): PageSamples {
  const signature = createUnsubscribeUrl(server.context.config, player.id).split('/').at(-1);
  const params = {userId: player.id, signature};
  return {
    'GET /c/{code}': {params: {code: linkedSticker.code}},
    'GET /open/{segments}': {params: {segments: 'reservations'}},
    'GET /unsubscribe/{userId}/{signature}': {params},
    'POST /unsubscribe/{userId}/{signature}': {params, form: {'List-Unsubscribe': 'One-Click'}},
  };
}

function createBackofficeSamples(scenario: Scenario): PageSamples {
  const {location, club, stickerRequest, shippedStickerRequest, accessRequest} = scenario;
  const form = {csrfToken: scenario.operator.csrfToken};
  const listing = {search: 'a', page: 1, completed: 'location_edited'};
  const createAction = ({id}: {id: string}) => ({params: {id}, form});
  return {
    'GET /backoffice/sign-in': {},
    'POST /backoffice/sign-in': {form: {...form, email: OPERATOR_EMAIL}},
    'POST /backoffice/verify': {form: {...form, email: OPERATOR_EMAIL, code: SIGN_IN_CODE}},
    'POST /backoffice/sign-out': {form},
    'GET /backoffice/': {},
    'GET /backoffice/sticker-requests': {query: {...listing, status: 'requested'}},
    'GET /backoffice/sticker-requests/{id}': {params: {id: stickerRequest.id}},
    'GET /backoffice/sticker-requests/{id}/stickers.pdf': {params: {id: stickerRequest.id}},
    'POST /backoffice/sticker-requests/{id}/ship': createAction(stickerRequest),
    'POST /backoffice/sticker-requests/{id}/deliver': createAction(shippedStickerRequest),
    'GET /backoffice/stickers': {query: listing},
    'POST /backoffice/stickers/{code}/unlink': {params: {code: scenario.linkedSticker.code}, form},
    'GET /backoffice/locations': {query: {...listing, status: 'active'}},
    'GET /backoffice/locations/{id}': {params: {id: location.id}},
    'POST /backoffice/locations/{id}': {
      params: {id: location.id},
      form: {...form, ...SARPHATIPARK},
    },
    'POST /backoffice/locations/{id}/hide': createAction(club.location),
    'POST /backoffice/locations/{id}/restore': createAction(location),
    'GET /backoffice/reports': {query: {...listing, status: 'open'}},
    'POST /backoffice/reports/{id}/resolve': createAction(scenario.report),
    'GET /backoffice/club-access': {query: {...listing, status: 'open'}},
    'POST /backoffice/club-access/requests/{id}/grant': createAction(accessRequest),
    'POST /backoffice/club-access/requests/{id}/refuse': createAction(accessRequest),
    'POST /backoffice/club-access/clubs/{clubId}/members/{userId}/revoke': {
      params: {clubId: club.id, userId: club.boardMember.id},
      form,
    },
    'GET /backoffice/import': {},
    'POST /backoffice/import': {
      form: {...form, sourceCredit: 'Stad Gent'},
      file: {name: 'courts.csv', content: IMPORT_FILE},
    },
    'GET /backoffice/import/{id}': {
      params: {id: scenario.uploadId},
      query: {...listing, status: 'all'},
    },
    'POST /backoffice/import/{id}/confirm': createAction({id: scenario.uploadId}),
    'GET /backoffice/audit-log': {query: listing},
  };
}

/** A valid request for each page and form. Those of the back office carry the operator's cookie. */
export function createPageRequests(server: TestServer, scenario: Scenario): SampleRequest[] {
  const samples = {...createPublicSamples(server, scenario), ...createBackofficeSamples(scenario)};
  return Object.entries(samples).map(([page, sample]) => {
    const [method, path] = page.split(' ');
    const headers = path.startsWith(BASE_PATH) ? createCookieHeaders(scenario.operator) : {};
    return {method, path, headers, ...sample};
  });
}
