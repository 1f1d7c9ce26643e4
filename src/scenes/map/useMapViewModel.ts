import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useCheckInFlow} from 'components/CheckIn/useCheckInFlow';
import {CHECK_IN_RANGE_METERS} from 'data/queries/checkIns';
import {
  type LocationSummary,
  PRESENCE_INTERVAL_MS,
  sortByDistance,
  useNearbyLocations,
  useViewport,
} from 'data/queries/locations';
import {MAX_ACCURACY_METERS, usePosition} from 'data/queries/position';
import {useStoredState} from 'data/storage/useStoredState';
import {useFocusInterval} from 'hooks/useFocusInterval';
import {useIsOnline} from 'hooks/useIsOnline';
import {useMapRetry} from 'hooks/useMapRetry';
import {useStackNavigation} from 'navigation/hooks';
import {
  prepareForStorage,
  type RecentSearch,
  storedLastResults,
  storedRecentSearches,
} from './storedMapState';
import {useMapCamera} from './useMapCamera';
import {useMapFilters} from './useMapFilters';
import {usePositionNotice} from './usePositionNotice';

const MAX_RECENT_SEARCHES = 6;
const TRACKING_INTERVAL_MS = 15_000;
const LOCATION_ZOOM = 15;
const NEARBY_RANGE_METERS = 10_000;
const FITTED_LOCATION_COUNT = 3;

export type MapViewModel = ReturnType<typeof useMapViewModel>;

export function useMapViewModel() {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const position = usePosition();
  const positionNotice = usePositionNotice();
  const checkInFlow = useCheckInFlow();
  const {value: recentSearches = [], setValue: setRecentSearches} =
    useStoredState(storedRecentSearches);
  const {value: lastResults, setValue: setLastResults} = useStoredState(storedLastResults);
  const mapFilters = useMapFilters();
  const [selectedLocation, setSelectedLocation] = useState<LocationSummary>();
  const [isSearching, setIsSearching] = useState(false);
  const mapCamera = useMapCamera({
    position: position.fix,
    lastSearchedPlace: recentSearches[0]?.target,
    lastResult: isOnline ? undefined : lastResults?.[0],
  });

  const {origin} = mapCamera;
  const {filters, hasFilters} = mapFilters;
  const isAwaitingPosition =
    position.fix === undefined && positionNotice === undefined && origin.kind === 'area';
  const nearbyQuery = useNearbyLocations(isAwaitingPosition ? undefined : origin, filters);
  const viewportQuery = useViewport(mapCamera.region, filters);

  useFocusInterval(position.refetch, TRACKING_INTERVAL_MS);
  useFocusInterval(() => isAwaitingPosition || nearbyQuery.refetch(), PRESENCE_INTERVAL_MS);
  // The search is a modal, which would cover a screen that a link opens.
  useFocusEffect(useCallback(() => () => setIsSearching(false), []));

  const freshResults = nearbyQuery.isPlaceholderData ? undefined : nearbyQuery.data;
  useEffect(() => {
    if (freshResults && !hasFilters) {
      setLastResults(prepareForStorage(freshResults));
    }
  }, [freshResults, hasFilters, setLastResults]);

  const isShowingLastResults = (!isOnline || nearbyQuery.isError) && Boolean(lastResults?.length);
  const results = isShowingLastResults ? lastResults : nearbyQuery.data;
  const locations = results && sortByDistance(results, origin);
  const closeLocations =
    locations?.filter(({distanceMeters}) => distanceMeters <= NEARBY_RANGE_METERS) ?? [];
  if (mapCamera.isFitPending && (freshResults || isShowingLastResults)) {
    mapCamera.fitRadius(closeLocations.slice(0, FITTED_LOCATION_COUNT).at(-1)?.distanceMeters ?? 0);
  }

  const nearestLocation = origin.kind === 'player' ? locations?.[0] : undefined;
  const isAtNearestLocation =
    nearestLocation !== undefined &&
    nearestLocation.distanceMeters <= CHECK_IN_RANGE_METERS &&
    (position.fix?.accuracyMeters ?? Infinity) <= MAX_ACCURACY_METERS;

  const openLocation = (locationId: string) => navigation.navigate('LocationDetail', {locationId});

  return {
    ...mapCamera,
    ...mapFilters,
    isOnline,
    tiles: useMapRetry(),
    position: position.fix,
    positionNotice,
    recenter() {
      mapCamera.showPosition();
      void (positionNotice ? positionNotice.action.onPress() : position.refetch());
    },

    viewport: isShowingLastResults
      ? {locations: lastResults ?? [], clusters: []}
      : viewportQuery.data,
    nearbyQuery: {
      data: locations,
      error: nearbyQuery.error,
      isFetching: nearbyQuery.isFetching,
      refetch: nearbyQuery.refetch,
    },
    isShowingLastResults,
    isNothingNearby:
      !hasFilters &&
      !isShowingLastResults &&
      (origin.kind === 'area' ? locations : closeLocations)?.length === 0,
    checkInFlow,
    locationInRange: isAtNearestLocation ? nearestLocation : undefined,

    selectedLocation,
    selectPin: (location: LocationSummary) =>
      location.id === selectedLocation?.id
        ? openLocation(location.id)
        : setSelectedLocation(location),
    clearSelection: () => setSelectedLocation(undefined),
    openLocation,
    registerLocation: () => navigation.navigate('RegisterLocation'),

    isSearching,
    setIsSearching,
    recentSearches,
    clearRecentSearches: () => setRecentSearches([]),
    selectSearchResult(search: RecentSearch) {
      const {name, lat, lon} = search.target;
      const otherSearches = recentSearches.filter(
        ({target}) => target.name !== name || target.lat !== lat || target.lon !== lon,
      );
      setRecentSearches([search, ...otherSearches].slice(0, MAX_RECENT_SEARCHES));
      setIsSearching(false);
      setSelectedLocation(undefined);
      mapCamera.showPlace(search.target, search.kind === 'location' ? LOCATION_ZOOM : undefined);
      if (search.kind === 'location') {
        openLocation(search.target.id);
      }
    },
  };
}
