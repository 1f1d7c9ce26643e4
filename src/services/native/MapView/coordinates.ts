import type {Coordinates} from '../../geolocation';

/** Mapbox uses GeoJSON positions: longitude first. */
export function convertToPosition({lat, lon}: Coordinates): [number, number] {
  return [lon, lat];
}

export function convertToCoordinates([lon = 0, lat = 0]: number[]): Coordinates {
  return {lat, lon};
}
