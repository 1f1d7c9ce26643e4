import type {Position} from '../../src/modules/locations/distance.ts';

const PHONE_SIZE_POINTS = {width: 390, height: 844};

/** Web Mercator, in screen points at `zoom`. */
export function projectToScreen({lat, lon}: Position, zoom: number) {
  const worldSize = 512 * 2 ** zoom;
  return {
    x: (lon / 360) * worldSize,
    y: (Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * worldSize,
  };
}

/** The viewport query of a phone whose map is centred on `center`. */
export function createViewportQuery(center: Position, zoom: number) {
  const worldSize = 512 * 2 ** zoom;
  const {y} = projectToScreen(center, zoom);
  const getLatitude = (offset: number) =>
    (Math.atan(Math.sinh(((y + offset) / worldSize) * 2 * Math.PI)) * 180) / Math.PI;
  const halfWidthDegrees = (PHONE_SIZE_POINTS.width / 2 / worldSize) * 360;
  return {
    north: getLatitude(PHONE_SIZE_POINTS.height / 2),
    south: getLatitude(-PHONE_SIZE_POINTS.height / 2),
    east: center.lon + halfWidthDegrees,
    west: center.lon - halfWidthDegrees,
    zoom,
  };
}
