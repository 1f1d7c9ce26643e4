import type {Coordinates, MapRegion} from 'services';

const EARTH_RADIUS_METERS = 6_371_008.8;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** For display: the server receives rounded positions, so it cannot give the exact distance. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Three decimals, about 100 m: the most that a request other than a check-in or a sticker link may reveal. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

export function roundCoordinates({lat, lon}: Coordinates): Coordinates {
  return {lat: roundDegrees(lat), lon: roundDegrees(lon)};
}

export function isWithinBounds(
  {lat, lon}: Coordinates,
  {north, south, east, west}: MapRegion['bounds'],
): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
