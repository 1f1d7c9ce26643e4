import type {Position} from './distance.ts';

/**
 * The grid is Web Mercator with 2^24 units across the world, about 1.5 m each in the region.
 * At every whole zoom it is divided into cells of 64 screen points.
 * `locations.grid_x`, `locations.grid_y` and the SQL function `update_location_indexes` use the same values.
 */
const WORLD_SIZE = 2 ** 24;
const ZOOM_0_CELL_SIZE = 2 ** 21;
const MAX_LATITUDE = 85.05;

/** From this zoom there are no clusters. */
export const PIN_ZOOM = 17;

export interface GridPoint {
  x: number;
  y: number;
}

/** Inclusive bounds, in grid units or in cells. */
export interface GridRange {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function getCellSize(zoom: number): number {
  return ZOOM_0_CELL_SIZE / 2 ** zoom;
}

function clampMagnitude(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

export function convertToGridPoint({lat, lon}: Position): GridPoint {
  const latitudeRadians = (clampMagnitude(lat, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: Math.floor((0.5 + clampMagnitude(lon, 180) / 360) * WORLD_SIZE),
    y: Math.floor((0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)) * WORLD_SIZE),
  };
}

export function convertToPosition({x, y}: GridPoint): Position {
  const lat = (Math.atan(Math.sinh((0.5 - y / WORLD_SIZE) * 2 * Math.PI)) * 180) / Math.PI;
  const lon = (x / WORLD_SIZE - 0.5) * 360;
  return {lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6};
}

/** The cells that cover `range`, which is in grid units. */
export function getCellRange(range: GridRange, zoom: number): GridRange {
  const cellSize = getCellSize(zoom);
  return {
    minX: Math.floor(range.minX / cellSize),
    maxX: Math.floor(range.maxX / cellSize),
    minY: Math.floor(range.minY / cellSize),
    maxY: Math.floor(range.maxY / cellSize),
  };
}

/** The grid units that `cellRange` covers. */
export function convertCellsToGridRange(cellRange: GridRange, zoom: number): GridRange {
  const cellSize = getCellSize(zoom);
  return {
    minX: cellRange.minX * cellSize,
    maxX: (cellRange.maxX + 1) * cellSize - 1,
    minY: cellRange.minY * cellSize,
    maxY: (cellRange.maxY + 1) * cellSize - 1,
  };
}

export function expandRange(range: GridRange, margin: GridPoint): GridRange {
  return {
    minX: range.minX - margin.x,
    maxX: range.maxX + margin.x,
    minY: range.minY - margin.y,
    maxY: range.maxY + margin.y,
  };
}

export function isInRange({x, y}: GridPoint, range: GridRange): boolean {
  return x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY;
}
