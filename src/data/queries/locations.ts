import {keepPreviousData, queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {type ApiClient, type Schemas, useApi} from 'data/api';
import {useCreateMutation} from 'data/api/useCreateMutation';
import {calculateDistanceMeters, roundCoordinates} from 'data/geometry';
import type {Coordinates, MapRegion} from 'services';
import {persistedQueryOptions} from './queryClient';

export type LocationSummary = Schemas['LocationSummary'];
export type LocationFilters = Partial<Record<'isPlayingNow' | 'usesReservations' | 'isClub', true>>;

export const locationsKey = ['locations'];

const NEARBY_LIMIT = 20;
/** How often a screen reloads who is checked in. */
export const PRESENCE_INTERVAL_MS = 60_000;
const DUPLICATE_RANGE_METERS = 50;
export const MIN_SEARCH_LENGTH = 2;

export function sortByDistance<Item extends Coordinates>(items: Item[], origin: Coordinates) {
  return items
    .map(item => ({...item, distanceMeters: calculateDistanceMeters(origin, item)}))
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
}

function createNearbyOptions(api: ApiClient, origin: Coordinates, filters: LocationFilters) {
  const query = {...roundCoordinates(origin), ...filters, limit: NEARBY_LIMIT};
  return queryOptions({
    queryKey: [...locationsKey, 'nearby', query],
    queryFn: async ({signal}) => (await api.get('/locations/nearby', {query, signal})).items,
  });
}

export function useNearbyLocations(origin: Coordinates | undefined, filters: LocationFilters = {}) {
  return useQuery({
    ...createNearbyOptions(useApi(), origin ?? {lat: 0, lon: 0}, filters),
    enabled: origin !== undefined,
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that lists the locations within 50 m of a pin. */
export function useFindDuplicates() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (pin: Coordinates) => {
    const nearby = await queryClient.fetchQuery({
      ...createNearbyOptions(api, pin, {}),
      staleTime: 0,
      networkMode: 'always',
    });
    return sortByDistance(nearby, pin).filter(
      location => location.distanceMeters <= DUPLICATE_RANGE_METERS,
    );
  };
}

/** Rounds outward to three decimals, since the bounds of a centred map would reveal the player's position. */
function createViewportQuery({bounds, zoom}: MapRegion) {
  const roundUp = (degrees: number) => Math.ceil(degrees * 1000) / 1000;
  return {
    north: roundUp(bounds.north),
    east: roundUp(bounds.east),
    south: -roundUp(-bounds.south),
    west: -roundUp(-bounds.west),
    zoom: Math.round(zoom * 10) / 10,
  };
}

export function useViewport(region: MapRegion | undefined, filters: LocationFilters = {}) {
  const api = useApi();
  const query = region && {...createViewportQuery(region), ...filters};
  return useQuery({
    queryKey: [...locationsKey, 'viewport', query],
    queryFn: ({signal}) =>
      query ? api.get('/locations/viewport', {query, signal}) : {locations: [], clusters: []},
    enabled: query !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}

export function useLocationSearch(text: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...locationsKey, 'search', text],
    queryFn: async ({signal}) =>
      (await api.get('/locations/search', {query: {query: text, limit: 10}, signal})).items,
    enabled: text.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });
}

export function useOwnLocations() {
  const api = useApi();
  return useQuery({
    queryKey: [...locationsKey, 'own'],
    queryFn: async () => (await api.get('/locations/own')).items,
  });
}

const getDetailKey = (id: string) => [...locationsKey, 'detail', id];

export function useLocation(id: string) {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: getDetailKey(id),
    queryFn: () => api.get('/locations/{id}', {path: {id}}),
    refetchOnMount: 'always',
  });
}

/** Registers a location, or corrects the one with `id`. */
export function useSaveLocation(id?: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCreateMutation({
    create: (body: Schemas['LocationInput'], idempotencyKey) =>
      id
        ? // An imported location may have no postcode, and the API refuses an empty one.
          api.patch('/locations/{id}', {
            path: {id},
            body: {...body, postcode: body.postcode || undefined},
          })
        : api.post('/locations', {body, idempotencyKey}),
    onSuccess(location) {
      queryClient.setQueryData(getDetailKey(location.id), location);
      void queryClient.invalidateQueries({queryKey: locationsKey});
    },
  });
}

export function useReportLocation(id: string) {
  const api = useApi();
  return useCreateMutation({
    create: (body: Schemas['ReportInput'], idempotencyKey) =>
      api.post('/locations/{id}/reports', {path: {id}, body, idempotencyKey}),
  });
}

export function formatAddress({
  address,
  postcode,
  city,
}: Pick<Schemas['Location'], 'address' | 'postcode' | 'city'>): string {
  return [address, `${postcode} ${city}`.trim()].filter(Boolean).join(', ');
}
