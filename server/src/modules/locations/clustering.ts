import {convertToPosition, getCellSize, type GridPoint, PIN_ZOOM} from './grid.ts';
import type {LocationCluster} from './schemas.ts';

/** The locations in one cell; see `locationCells`. */
export interface Cell extends GridPoint {
  locationCount: number;
  sumX: number;
  sumY: number;
  sumSquares: number;
}

/** A cell with the neighbors that it absorbed. `anchor` is the centroid of its own locations. */
export interface Marker extends Cell {
  anchor: GridPoint;
}

/** A marker depends only on the cells within this distance; see `mergeCells`. */
export const MERGE_MARGIN_CELLS: GridPoint = {x: 4, y: 2};

const MERGE_PASSES = [0, 1, 2, 3];

/** Unique within a viewport, and small enough for V8's fast integer keys. */
function getCellKey(x: number, y: number): number {
  return (x % 2 ** 15) * 2 ** 15 + (y % 2 ** 15);
}

function getMergePass({x, y}: GridPoint): number {
  return (y % 2) * 2 + (x % 2);
}

/** The marker of a cell adjacent to `cell` that is nearest to `anchor`, if less than `maxDistance` from it. */
function findNearestMarker(
  markers: Map<number, Marker>,
  cell: Cell,
  anchor: GridPoint,
  maxDistance: number,
): Marker | undefined {
  let nearestMarker: Marker | undefined;
  let minSquaredDistance = maxDistance ** 2;
  for (let x = cell.x - 1; x <= cell.x + 1; x++) {
    for (let y = cell.y - 1; y <= cell.y + 1; y++) {
      const marker = markers.get(getCellKey(x, y));
      const squaredDistance = marker
        ? (marker.anchor.x - anchor.x) ** 2 + (marker.anchor.y - anchor.y) ** 2
        : Infinity;
      if (squaredDistance < minSquaredDistance) {
        nearestMarker = marker;
        minSquaredDistance = squaredDistance;
      }
    }
  }
  return nearestMarker;
}

function addCell(markers: Map<number, Marker>, cell: Cell, cellSize: number): void {
  const {x, y, locationCount, sumX, sumY, sumSquares} = cell;
  const anchor = {x: sumX / locationCount, y: sumY / locationCount};
  const nearestMarker = findNearestMarker(markers, cell, anchor, cellSize);
  if (nearestMarker) {
    nearestMarker.locationCount += locationCount;
    nearestMarker.sumX += sumX;
    nearestMarker.sumY += sumY;
    nearestMarker.sumSquares += sumSquares;
  } else {
    markers.set(getCellKey(x, y), {x, y, locationCount, sumX, sumY, sumSquares, anchor});
  }
}

/**
 * Merges each cell into the nearest marker within one cell size, so that markers do not overlap.
 * The cells are visited in four passes by the parity of y and x. Cells of one pass are never adjacent,
 * so a marker depends on nearby cells only and stays the same while the map pans.
 */
export function mergeCells(cells: Cell[], zoom: number): Marker[] {
  const markers = new Map<number, Marker>();
  const cellSize = getCellSize(zoom);
  for (const pass of MERGE_PASSES) {
    for (const cell of cells) {
      if (getMergePass(cell) === pass) {
        addCell(markers, cell, cellSize);
      }
    }
  }
  return [...markers.values()];
}

/** The first zoom at which the locations are spread too widely for one cell. */
function calculateExpansionZoom({locationCount, sumX, sumY, sumSquares}: Cell, zoom: number) {
  const variance =
    sumSquares / locationCount - (sumX / locationCount) ** 2 - (sumY / locationCount) ** 2;
  let expansionZoom = zoom + 1;
  // Points in a square have at most half its area as their variance.
  while (expansionZoom < PIN_ZOOM && variance < getCellSize(expansionZoom) ** 2 / 2) {
    expansionZoom++;
  }
  return expansionZoom;
}

export function formatCluster(marker: Marker, zoom: number): LocationCluster {
  const {lat, lon} = convertToPosition(marker.anchor);
  return {
    id: `${zoom}/${marker.x}/${marker.y}`,
    lat,
    lon,
    locationCount: marker.locationCount,
    expansionZoom: calculateExpansionZoom(marker, zoom),
  };
}
