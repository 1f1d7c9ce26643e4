import {useState} from 'react';
import {isWithinBounds} from 'data/geometry';
import type {Coordinates, MapCamera, MapRegion} from 'services';

export const COUNTRY_CAMERA: MapCamera = {lat: 51.5, lon: 4.9, zoom: 5.8};
const NEIGHBORHOOD_ZOOM = 13.4;
const TOWN_ZOOM = 12;
const MIN_FITTED_ZOOM = 9.5;
const FITTED_RADIUS_POINTS = 125;
const METERS_PER_POINT_AT_ZOOM_0 = 78_271.5;

type NamedPoint = Coordinates & {name: string};

/** The point around which the list looks for courts. */
export type ListOrigin = Coordinates & ({kind: 'player' | 'area'} | {kind: 'place'; name: string});

interface MapCameraOptions {
  position: Coordinates | undefined;
  /** Shown while the position is unknown. */
  lastSearchedPlace: NamedPoint | undefined;
  /** Shown offline when there is neither. */
  lastResult: Coordinates | undefined;
}

const createCamera = ({lat, lon}: Coordinates, zoom: number): MapCamera => ({lat, lon, zoom});

/** The map opens on the best known point, and then moves only on the player's request. */
export function useMapCamera({position, lastSearchedPlace, lastResult}: MapCameraOptions) {
  const [camera, setCamera] = useState(COUNTRY_CAMERA);
  const [region, setRegion] = useState<MapRegion>();
  const [searchedPlace, setSearchedPlace] = useState<NamedPoint>();
  // How good the source of the camera is: a better one that arrives later takes over.
  const [sourceRank, setSourceRank] = useState(0);

  const [isFitPending, setIsFitPending] = useState(false);

  function moveTo(target: Coordinates, zoom: number, rank = Infinity) {
    setCamera(createCamera(target, zoom));
    setRegion(undefined);
    setSourceRank(rank);
    setIsFitPending(true);
  }

  if (position && sourceRank < 3) {
    moveTo(position, NEIGHBORHOOD_ZOOM, 3);
  } else if (lastSearchedPlace && sourceRank < 2) {
    moveTo(lastSearchedPlace, TOWN_ZOOM, 2);
  } else if (lastResult && sourceRank < 1) {
    moveTo(lastResult, TOWN_ZOOM, 1);
  }

  function findOrigin(): ListOrigin {
    const place = searchedPlace ?? (position ? undefined : lastSearchedPlace);
    const isShown = (point: Coordinates) => !region || isWithinBounds(point, region.bounds);
    if (place && isShown(place)) {
      return {kind: 'place', name: place.name, lat: place.lat, lon: place.lon};
    }
    if (position && isShown(position)) {
      return {kind: 'player', lat: position.lat, lon: position.lon};
    }
    const {lat, lon} = region ?? camera;
    return {kind: 'area', lat, lon};
  }

  return {
    camera,
    region,
    origin: findOrigin(),
    onRegionChange: setRegion,
    zoomTo: (target: Coordinates, zoom: number) => setCamera(createCamera(target, zoom)),
    isFitPending,
    /** Zooms out, once after each move, until the courts within `meters` of the centre are in view. */
    fitRadius(meters: number) {
      const metersPerPoint = METERS_PER_POINT_AT_ZOOM_0 * Math.cos((camera.lat * Math.PI) / 180);
      const zoom = Math.max(
        MIN_FITTED_ZOOM,
        Math.log2((metersPerPoint * FITTED_RADIUS_POINTS) / meters),
      );
      setIsFitPending(false);
      if (zoom < camera.zoom) {
        setCamera({...camera, zoom});
      }
    },
    showPlace(place: NamedPoint, zoom = TOWN_ZOOM) {
      setSearchedPlace(place);
      moveTo(place, zoom);
    },
    /** Moves to the position now, or as soon as it is known. */
    showPosition() {
      setSearchedPlace(undefined);
      setSourceRank(2);
    },
  };
}
