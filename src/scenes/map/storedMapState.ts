import type {Schemas} from 'data/api';
import type {LocationSummary} from 'data/queries/locations';
import type {StoredValueDefinition} from 'data/storage/storedValue';

export type RecentSearch =
  {kind: 'place'; target: Schemas['Place']} | {kind: 'location'; target: LocationSummary};

const hasNameAndPosition = (item: {name: unknown; lat: unknown; lon: unknown}) =>
  typeof item.name === 'string' && typeof item.lat === 'number' && typeof item.lon === 'number';

export const storedRecentSearches: StoredValueDefinition<RecentSearch[]> = {
  scope: 'cache',
  name: 'recent-searches',
  version: 1,
  parse: data => (data as RecentSearch[]).filter(search => hasNameAndPosition(search.target)),
};

export const storedLastResults: StoredValueDefinition<LocationSummary[]> = {
  scope: 'cache',
  name: 'last-nearby-locations',
  version: 1,
  parse: data => (data as LocationSummary[]).filter(hasNameAndPosition),
};

export const storedHasAskedPermission: StoredValueDefinition<boolean> = {
  scope: 'device',
  name: 'has-asked-location-permission',
  version: 1,
  parse: data => data === true,
};

/** Leaves out what goes stale, and what would give the player's position away: distances and their order. */
export function prepareForStorage(
  locations: (LocationSummary & {distanceMeters?: number})[],
): LocationSummary[] {
  return locations
    .map(({distanceMeters, ...location}) => ({...location, checkInCount: 0}))
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}
