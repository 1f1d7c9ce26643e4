import {and, between, eq, type SQL, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor, getFirstRow} from '../../db/database.ts';
import {appendLimit, createOpaqueParameter} from '../../db/planning.ts';
import {MAX_PAGE_SIZE} from '../../http/schemas.ts';
import type {Cell} from './clustering.ts';
import {convertToUnitVector} from './distance.ts';
import {getCellSize, type GridPoint, type GridRange} from './grid.ts';
import type {LocationFilters, LocationSummary, NearbyQuery} from './schemas.ts';
import {isActive, readSummaries, summaryJson} from './summaryQueries.ts';
import {locationCells, locations} from './tables.ts';

const MAX_PIN_COUNT = 200;

type Layer = (typeof locationCells.$inferSelect)['layer'];

const LAYER_CONDITIONS: Record<Layer, SQL | undefined> = {
  all: undefined,
  club: sql`locations.is_club`,
  reservations: sql`locations.uses_reservations`,
};

const {placeholder} = sql;

/** As an array, so that the plan starts from the few check-ins instead of testing every location. */
const hasCheckIn = sql`locations.id = ANY(ARRAY(
  SELECT DISTINCT location_id FROM check_ins WHERE expires_at > ${placeholder('now')} ORDER BY 1
))`;

/** A location that uses reservations is always a club. */
function getLayer({isClub, usesReservations}: LocationFilters): Layer {
  if (usesReservations) {
    return 'reservations';
  }
  return isClub ? 'club' : 'all';
}

/** Prepares one statement per combination of filters, so that each gets the plan and index that suit it. */
function defineFilteredQuery<Query>(
  name: string,
  build: (
    executor: Executor,
    condition: SQL | undefined,
    filters: LocationFilters,
  ) => {prepare(name: string): Query},
) {
  const getQueries = definePreparedQuery(() => new Map<string, Query>());
  return (database: Database, filters: LocationFilters): Query => {
    const layer = getLayer(filters);
    const statementName = `${name}_${layer}${filters.isPlayingNow ? '_playing' : ''}`;
    const queries = getQueries(database);
    const query =
      queries.get(statementName) ??
      build(
        database,
        and(isActive, LAYER_CONDITIONS[layer], filters.isPlayingNow ? hasCheckIn : undefined),
        filters,
      ).prepare(statementName);
    queries.set(statementName, query);
    return query;
  };
}

const getNearestQuery = defineFilteredQuery('nearest_locations', (database, condition, filters) => {
  const distance = sql`${locations.unitVector} <-> cube(${placeholder('unitVector')}::float8[])`;
  // "+ 0" keeps the distance index out of the plan, which would otherwise scan it to the end for rare check-ins.
  const sortKey = filters.isPlayingNow ? sql`(${distance}) + 0` : distance;
  const nearest = database
    .select(summaryJson)
    .from(locations)
    .where(condition)
    .orderBy(appendLimit(sortKey, MAX_PAGE_SIZE))
    .as('nearest');
  const page = database.select().from(nearest).limit(placeholder('limit')).as('page');
  return database
    .select({summaries: sql<LocationSummary[]>`coalesce(json_agg(${page.summary}), '[]')`})
    .from(page);
});

export async function findNearestLocations(
  database: Database,
  query: NearbyQuery,
  now: Date,
): Promise<LocationSummary[]> {
  const rows = await getNearestQuery(database, query).execute({
    unitVector: convertToUnitVector(query),
    limit: query.limit,
    now,
  });
  return getFirstRow(rows).summaries;
}

const getRangeQuery = defineFilteredQuery('locations_in_range', (database, condition) =>
  database
    .select(summaryJson)
    .from(locations)
    .where(
      and(
        condition,
        between(locations.gridX, placeholder('minX'), placeholder('maxX')),
        between(locations.gridY, placeholder('minY'), placeholder('maxY')),
      ),
    )
    .limit(MAX_PIN_COUNT),
);

export function findLocationsInRange(
  database: Database,
  range: GridRange,
  filters: LocationFilters,
  now: Date,
): Promise<LocationSummary[]> {
  return readSummaries(getRangeQuery(database, filters).execute({...range, now}));
}

const getPointsQuery = defineFilteredQuery('locations_at_points', (database, condition) =>
  database
    .select(summaryJson)
    .from(
      sql`unnest(${createOpaqueParameter('xs', 'int[]')}, ${createOpaqueParameter('ys', 'int[]')}) AS point (x, y)`,
    )
    .innerJoin(locations, sql`${locations.gridX} = point.x AND ${locations.gridY} = point.y`)
    .where(condition),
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

const getStoredCellsQuery = definePreparedQuery(database => {
  const {layer, zoom, x, y, locationCount, sumX, sumY, sumSquares} = locationCells;
  // One JSON value is much cheaper to read than several hundred rows.
  const tuples = sql<
    CellTuple[] | null
  >`json_agg(ARRAY[${x}, ${y}, ${locationCount}, ${sumX}, ${sumY}, ${sumSquares}])`;
  return database
    .select({tuples})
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

const getComputedCellsQuery = defineFilteredQuery('computed_cells', (database, condition) => {
  const x = sql<number>`${locations.gridX} / ${placeholder('cellSize')}::int`;
  const y = sql<number>`${locations.gridY} / ${placeholder('cellSize')}::int`;
  return database
    .select({
      x,
      y,
      locationCount: sql<number>`count(*)::int`,
      sumX: sql<number>`sum(${locations.gridX})::float8`,
      sumY: sql<number>`sum(${locations.gridY})::float8`,
      sumSquares: sql<number>`sum(${locations.gridX} ^ 2 + ${locations.gridY} ^ 2)`,
    })
    .from(locations)
    .where(
      and(
        condition,
        between(x, placeholder('minX'), placeholder('maxX')),
        between(y, placeholder('minY'), placeholder('maxY')),
      ),
    )
    .groupBy(sql`1, 2`);
});

/** Check-ins expire without a write, so their cells cannot be stored. */
export async function findCells(
  database: Database,
  {zoom, cellRange}: {zoom: number; cellRange: GridRange},
  filters: LocationFilters,
  now: Date,
): Promise<Cell[]> {
  if (filters.isPlayingNow) {
    return getComputedCellsQuery(database, filters).execute({
      ...cellRange,
      cellSize: getCellSize(zoom),
      now,
    });
  }
  const [row] = await getStoredCellsQuery(database).execute({
    ...cellRange,
    zoom,
    layer: getLayer(filters),
  });
  return (row?.tuples ?? []).map(([x, y, locationCount, sumX, sumY, sumSquares]) => ({
    x,
    y,
    locationCount,
    sumX,
    sumY,
    sumSquares,
  }));
}
