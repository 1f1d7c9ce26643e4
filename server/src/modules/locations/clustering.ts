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

const NEIGHBOR_OFFSETS = [-1, 0, 1];

function getCellKey(x: number, y: number): number {
  return x * 2 ** 24 + y;
}

function getMergePass({x, y}: GridPoint): number {
  return (y % 2) * 2 + (x % 2);
}

/**
 * Merges each cell into the nearest marker within one cell size, so that markers do not overlap.
 * The cells are visited in four passes by the parity of y and x. Cells of one pass are never adjacent,
 * so a marker depends on nearby cells only and stays the same while the map pans.
 */
export function mergeCells(cells: Cell[], zoom: number): Marker[] {
  const markers = new Map<number, Marker>();
  for (const cell of cells.toSorted((left, right) => getMergePass(left) - getMergePass(right))) {
    const anchor = {x: cell.sumX / cell.locationCount, y: cell.sumY / cell.locationCount};
    let nearestMarker: Marker | undefined;
    let nearestDistance = getCellSize(zoom);
    for (const offsetX of NEIGHBOR_OFFSETS) {
      for (const offsetY of NEIGHBOR_OFFSETS) {
        const marker = markers.get(getCellKey(cell.x + offsetX, cell.y + offsetY));
        const distance = marker
          ? Math.hypot(marker.anchor.x - anchor.x, marker.anchor.y - anchor.y)
          : Infinity;
        if (distance < nearestDistance) {
          nearestMarker = marker;
          nearestDistance = distance;
        }
      }
    }
    if (nearestMarker) {
      nearestMarker.locationCount += cell.locationCount;
      nearestMarker.sumX += cell.sumX;
      nearestMarker.sumY += cell.sumY;
      nearestMarker.sumSquares += cell.sumSquares;
    } else {
      const {x, y, locationCount, sumX, sumY, sumSquares} = cell;
      markers.set(getCellKey(x, y), {x, y, locationCount, sumX, sumY, sumSquares, anchor});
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
