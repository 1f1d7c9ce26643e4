import type {Context} from '../../context.ts';
import {SerializedJson} from '../../http/serializedJson.ts';
import {formatCluster, MERGE_MARGIN_CELLS, mergeCells} from './clustering.ts';
import {
  convertToGridPoint,
  expandRange,
  getCellRange,
  getCellSize,
  type GridRange,
  isInRange,
  PIN_ZOOM,
} from './grid.ts';
import {findCells, findLocationsAtPoints, findLocationsInRange} from './mapQueries.ts';
import {findNearestLocationsJson} from './nearbyQueries.ts';
import type {NearbyQuery, Viewport, ViewportQuery} from './schemas.ts';

/** Enough for a large tablet. It bounds the number of markers. */
const MAX_CELL_COUNT = 600;

export async function listNearbyLocations(
  {database, clock}: Context,
  query: NearbyQuery,
): Promise<SerializedJson> {
  return new SerializedJson(await findNearestLocationsJson(database, query, clock.now()));
}

function getGridRange({north, south, east, west}: ViewportQuery): GridRange {
  // Bounds that cross the antimeridian get the whole width of the world.
  const isWrapped = west > east || west < -180 || east > 180;
  const northWest = convertToGridPoint({lat: north, lon: isWrapped ? -180 : west});
  const southEast = convertToGridPoint({lat: south, lon: isWrapped ? 180 : east});
  return {minX: northWest.x, maxX: southEast.x, minY: northWest.y, maxY: southEast.y};
}

function countCells({minX, maxX, minY, maxY}: GridRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

/** The whole part of `requestedZoom`, lowered while `range` has too many cells. */
function selectZoom(range: GridRange, requestedZoom: number): number {
  let zoom = Math.max(0, Math.min(PIN_ZOOM, Math.floor(requestedZoom)));
  while (countCells(getCellRange(range, zoom)) > MAX_CELL_COUNT) {
    zoom--;
  }
  return zoom;
}

export async function getViewport(
  {database, clock}: Context,
  query: ViewportQuery,
): Promise<Viewport> {
  const now = clock.now();
  const range = getGridRange(query);
  const zoom = selectZoom(range, query.zoom);
  // A marker just outside the bounds is still partly on screen, or stands for a location that is.
  const cellSize = getCellSize(zoom);
  const markerRange = expandRange(range, {x: cellSize / 2, y: cellSize / 2});
  if (zoom === PIN_ZOOM) {
    return {locations: await findLocationsInRange(database, markerRange, query, now), clusters: []};
  }

  const cellRange = expandRange(getCellRange(markerRange, zoom), MERGE_MARGIN_CELLS);
  const cells = await findCells(database, {zoom, cellRange}, query, now);
  const markers = mergeCells(cells, zoom).filter(({anchor}) => isInRange(anchor, markerRange));
  // The anchor of a single location is its exact grid point.
  const pinPoints = markers.filter(marker => marker.locationCount === 1).map(({anchor}) => anchor);
  return {
    locations: await findLocationsAtPoints(database, pinPoints, query, now),
    clusters: markers
      .filter(marker => marker.locationCount > 1)
      .map(marker => formatCluster(marker, zoom)),
  };
}
