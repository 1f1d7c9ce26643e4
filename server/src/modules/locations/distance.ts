export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_DEGREE_LATITUDE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** The great-circle distance, which is within 0.6% of the WGS84 geodesic. */
export function calculateDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The x, y and z of `position` on the unit sphere, as in `locations.unit_vector`. */
export function convertToUnitVector({lat, lon}: Position): number[] {
  const parallelRadius = Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    parallelRadius * Math.cos(lon * RADIANS_PER_DEGREE),
    parallelRadius * Math.sin(lon * RADIANS_PER_DEGREE),
    Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}
