import {defineRoute} from '../../http/route.ts';
import {createListSchema} from '../../http/schemas.ts';
import {
  addressQuerySchema,
  optionalPlaceSchema,
  placeSchema,
  placeSearchSchema,
  reverseQuerySchema,
} from './schemas.ts';
import {geocodeAddress, reverseGeocode, searchPlaces} from './service.ts';

export const geocodingRoutes = [
  defineRoute({
    method: 'get',
    path: '/geocoding/search',
    operationId: 'searchPlaces',
    summary: 'Localities by name or postcode',
    access: 'player',
    query: placeSearchSchema,
    response: createListSchema(placeSchema),
    handle: ({query}) => ({items: searchPlaces(query)}),
  }),
  defineRoute({
    method: 'get',
    path: '/geocoding/address',
    operationId: 'geocodeAddress',
    summary: 'The approximate position of a postcode and city',
    access: 'player',
    query: addressQuerySchema,
    response: optionalPlaceSchema,
    handle: ({query}) => ({place: geocodeAddress(query)}),
  }),
  defineRoute({
    // POST keeps the coordinates out of the URL, which a proxy may log.
    method: 'post',
    path: '/geocoding/reverse',
    operationId: 'reverseGeocode',
    summary: 'The locality and postcode nearest to a position',
    access: 'player',
    body: reverseQuerySchema,
    response: optionalPlaceSchema,
    handle: ({body}) => ({place: reverseGeocode(body)}),
  }),
];
