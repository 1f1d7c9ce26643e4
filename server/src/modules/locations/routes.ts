import {defineRoute} from '../../http/route.ts';
import {createListSchema, idParamsSchema} from '../../http/schemas.ts';
import {getLocationDetail, listOwnLocations} from './detailService.ts';
import {getViewport, listNearbyLocations} from './mapService.ts';
import {correctLocation, registerLocation} from './registrationService.ts';
import {
  locationInputSchema,
  locationSchema,
  locationSearchSchema,
  locationSummarySchema,
  locationUpdateSchema,
  nearbyLocationSchema,
  nearbyQuerySchema,
  viewportQuerySchema,
  viewportSchema,
} from './schemas.ts';
import {searchLocations} from './searchService.ts';

export const locationRoutes = [
  defineRoute({
    method: 'get',
    path: '/locations/nearby',
    operationId: 'listNearbyLocations',
    summary: 'The nearest locations, nearest first',
    access: 'player',
    query: nearbyQuerySchema,
    response: createListSchema(nearbyLocationSchema),
    handle: ({context, query}) => listNearbyLocations(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/locations/viewport',
    operationId: 'getViewport',
    summary: 'The pins and clusters within the bounds of a map',
    access: 'player',
    query: viewportQuerySchema,
    response: viewportSchema,
    handle: ({context, query}) => getViewport(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/locations/search',
    operationId: 'searchLocations',
    summary: 'Locations by their name or the name of their club',
    access: 'player',
    query: locationSearchSchema,
    response: createListSchema(locationSummarySchema),
    handle: async ({context, query}) => ({items: await searchLocations(context, query)}),
  }),
  defineRoute({
    method: 'get',
    path: '/locations/own',
    operationId: 'listOwnLocations',
    summary: 'The locations that the player may edit',
    access: 'player',
    response: createListSchema(locationSummarySchema),
    handle: async ({context, session}) => ({
      items: await listOwnLocations(context, session.userId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/locations/{id}',
    operationId: 'getLocation',
    summary: 'A location with its courts and check-ins',
    access: 'player',
    params: idParamsSchema,
    response: locationSchema,
    problems: {404: ['not_found']},
    handle: ({context, session, params}) => getLocationDetail(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/locations',
    operationId: 'registerLocation',
    summary: 'Register a location and its courts',
    access: 'player',
    body: locationInputSchema,
    response: locationSchema,
    status: 201,
    isIdempotent: true,
    problems: {422: ['position_outside_region'], 429: ['location_limit_exceeded']},
    handle: ({context, session, body, idempotencyKey}) =>
      registerLocation(context, session.userId, body, idempotencyKey),
  }),
  defineRoute({
    method: 'patch',
    path: '/locations/{id}',
    operationId: 'updateLocation',
    summary: 'Correct a location',
    access: 'owner',
    params: idParamsSchema,
    body: locationUpdateSchema,
    response: locationSchema,
    problems: {
      403: ['forbidden'],
      404: ['not_found'],
      422: ['position_outside_region', 'courts_managed_by_club', 'location_hidden'],
    },
    handle: ({context, session, params, body}) =>
      correctLocation(context, session.userId, params.id, body),
  }),
];
