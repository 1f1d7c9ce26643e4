import {and, between, eq, gt, type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import {checkIns} from '../checkIns/tables.ts';
import type {Cell} from './clustering.ts';
import {
  buildCheckInCondition,
  buildLayerCondition,
  defineFilteredQuery,
  getLayer,
} from './filterQueries.ts';
import {convertCellsToGridRange, getCellSize, type GridPoint, type GridRange} from './grid.ts';
import type {LocationFilters, LocationSummary} from './schemas.ts';
import {readSummaries, summaryColumns, summaryJson} from './summaryQueries.ts';
import {locationCells, locations} from './tables.ts';

const MAX_PIN_COUNT = 200;

const {placeholder} = sql;

function buildRangeCondition({gridX, gridY}: typeof locations | typeof checkIns): SQL | undefined {
  return and(
    between(gridX, createOpaqueParameter('minX', 'int'), createOpaqueParameter('maxX', 'int')),
    between(gridY, createOpaqueParameter('minY', 'int'), createOpaqueParameter('maxY', 'int')),
  );
}

/** One row per location in the range that has a check-in, from the index on `check_ins` alone. */
function selectPlayingLocations(executor: Executor, filters: LocationFilters) {
  const {gridX, gridY, locationId} = checkIns;
  return executor
    .selectDistinct({gridX, gridY, locationId})
    .from(checkIns)
    .where(and(buildRangeCondition(checkIns), buildCheckInCondition(filters)))
    .as('playing');
}

const getRangeQuery = defineFilteredQuery('locations_in_range', (database, filters) => {
  // As an array, so that the plan starts from the few check-ins instead of testing every location.
  const isPlaying = sql`locations.id = ANY(ARRAY(SELECT location_id FROM ${selectPlayingLocations(database, filters)}))`;
  return database
    .select(summaryJson)
    .from(locations)
    .where(
      filters.isPlayingNow
        ? isPlaying
        : and(buildLayerCondition(filters), buildRangeCondition(locations)),
    )
    .limit(MAX_PIN_COUNT);
});

export function findLocationsInRange(
  database: Database,
  range: GridRange,
  filters: LocationFilters,
  now: Date,
): Promise<LocationSummary[]> {
  return readSummaries(getRangeQuery(database, filters).execute({...range, now}));
}

const getPointsQuery = defineFilteredQuery('locations_at_points', (database, filters) =>
  database
    .select(summaryJson)
    .from(
      sql`unnest(${createOpaqueParameter('xs', 'int[]')}, ${createOpaqueParameter('ys', 'int[]')}) AS point (x, y)`,
    )
    .innerJoin(locations, sql`${locations.gridX} = point.x AND ${locations.gridY} = point.y`)
    .where(
      and(
        buildLayerCondition(filters),
        filters.isPlayingNow ? gt(summaryColumns.checkInCount, sql`0`) : undefined,
      ),
    ),
);

export async function findLocationsAtPoints(
  database: Database,
  points: GridPoint[],
  filters: LocationFilters,
  now: Date,
): Promise<LocationSummary[]> {
  if (points.length === 0) {
    return [];
  }
  return readSummaries(
    getPointsQuery(database, filters).execute({
      xs: points.map(point => point.x),
      ys: points.map(point => point.y),
      now,
    }),
  );
}

type CellTuple = [
  x: number,
  y: number,
  locationCount: number,
  sumX: number,
  sumY: number,
  sumSquares: number,
];

/** One JSON value is much cheaper to read than several hundred rows. */
function aggregateCells({
  x,
  y,
  locationCount,
  sumX,
  sumY,
  sumSquares,
}: Record<keyof Cell, SQLWrapper>) {
  return sql<
    CellTuple[] | null
  >`json_agg(ARRAY[${x}, ${y}, ${locationCount}, ${sumX}, ${sumY}, ${sumSquares}])`;
}

const getStoredCellsQuery = definePreparedQuery(database => {
  const {layer, zoom, x, y, locationCount} = locationCells;
  return database
    .select({tuples: aggregateCells(locationCells)})
    .from(locationCells)
    .where(
      and(
        eq(layer, createOpaqueParameter('layer', 'text')),
        eq(zoom, createOpaqueParameter('zoom', 'int')),
        // With a range for x, the scan would read those columns over the whole height of the map.
        sql`${x} = ANY(ARRAY(SELECT generate_series(${placeholder('minX')}::int, ${placeholder('maxX')}::int)))`,
        between(y, createOpaqueParameter('minY', 'int'), createOpaqueParameter('maxY', 'int')),
        sql`${locationCount} > 0`,
      ),
    )
    .prepare('stored_cells');
});

const getComputedCellsQuery = defineFilteredQuery('computed_cells', (database, filters) => {
  const playing = selectPlayingLocations(database, filters);
  const {gridX, gridY} = playing;
  const cellSize = createOpaqueParameter('cellSize', 'int');
  const cells = database
    .select({
      x: sql`${gridX} / ${cellSize}`.as('x'),
      y: sql`${gridY} / ${cellSize}`.as('y'),
      locationCount: sql`count(*)`.as('location_count'),
      sumX: sql`sum(${gridX})`.as('sum_x'),
      sumY: sql`sum(${gridY})`.as('sum_y'),
      sumSquares: sql`sum(${gridX} ^ 2 + ${gridY} ^ 2)`.as('sum_squares'),
    })
    .from(playing)
    .groupBy(sql`1, 2`)
    .as('cells');
  return database.select({tuples: aggregateCells(cells)}).from(cells);
});

/** Check-ins expire without a write, so their cells cannot be stored. */
export async function findCells(
  database: Database,
  {zoom, cellRange}: {zoom: number; cellRange: GridRange},
  filters: LocationFilters,
  now: Date,
): Promise<Cell[]> {
  const [row] = filters.isPlayingNow
    ? await getComputedCellsQuery(database, filters).execute({
        ...convertCellsToGridRange(cellRange, zoom),
        cellSize: getCellSize(zoom),
        now,
      })
    : await getStoredCellsQuery(database).execute({...cellRange, zoom, layer: getLayer(filters)});
  return (row?.tuples ?? []).map(([x, y, locationCount, sumX, sumY, sumSquares]) => ({
    x,
    y,
    locationCount,
    sumX,
    sumY,
    sumSquares,
  }));
}
