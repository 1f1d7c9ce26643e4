import {type Column, eq, type SQL, sql} from 'drizzle-orm';
import {type Database, type Executor, getFirstRow} from '../../db/database.ts';
import {buildJsonObject} from '../../db/json.ts';
import {appendLimit, preferStreaming} from '../../db/planning.ts';
import {MAX_PAGE_SIZE} from '../../http/schemas.ts';
import {checkIns} from '../checkIns/tables.ts';
import {convertToUnitVector, EARTH_RADIUS_METERS} from './distance.ts';
import {buildCheckInCondition, buildLayerCondition, defineFilteredQuery} from './filterQueries.ts';
import type {LocationFilters, NearbyLocation, NearbyQuery} from './schemas.ts';
import {summaryColumns} from './summaryQueries.ts';
import {locations} from './tables.ts';

/** The length of the chord to the query's position, on the unit sphere. */
function buildChordLength(unitVector: Column): SQL {
  return sql`${unitVector} <-> cube(${sql.placeholder('unitVector')}::float8[])`;
}

const centralAngle = sql`2 * asin(least(1, (${buildChordLength(locations.unitVector)}) / 2))`;

const itemJson = {
  item: buildJsonObject<NearbyLocation>({
    ...summaryColumns,
    distanceMeters: sql`round(${centralAngle} * ${sql.raw(String(EARTH_RADIUS_METERS))})::int`,
  }).as('item'),
};

function selectNearest(executor: Executor, filters: LocationFilters) {
  return executor
    .select(itemJson)
    .from(locations)
    .where(buildLayerCondition(filters))
    .orderBy(appendLimit(buildChordLength(locations.unitVector), MAX_PAGE_SIZE))
    .as('nearest');
}

/** Each step streams in order of distance, so that only the check-ins of the returned page are read. */
function selectNearestWithCheckIn(executor: Executor, filters: LocationFilters) {
  const byDistance = executor
    .select({
      locationId: checkIns.locationId,
      distance: buildChordLength(checkIns.unitVector).as('distance'),
    })
    .from(checkIns)
    .where(buildCheckInCondition(filters))
    .orderBy(preferStreaming(sql`distance`))
    .as('by_distance');
  // Makes the check-ins of one location adjacent, so that DISTINCT streams too.
  const sortKey = sql`distance, location_id`;
  const byLocation = executor
    .select()
    .from(byDistance)
    .orderBy(preferStreaming(sortKey))
    .as('by_location');
  const playing = executor
    .selectDistinct()
    .from(byLocation)
    .orderBy(appendLimit(sortKey, MAX_PAGE_SIZE))
    .as('playing');
  const item = executor
    .select(itemJson)
    .from(locations)
    .where(eq(locations.id, playing.locationId));
  return executor
    .select({item: sql`(${item})`.as('item')})
    .from(playing)
    .as('nearest');
}

const getNearestQuery = defineFilteredQuery('nearest_locations', (executor, filters) => {
  const nearest = (filters.isPlayingNow ? selectNearestWithCheckIn : selectNearest)(
    executor,
    filters,
  );
  const page = executor.select().from(nearest).limit(sql.placeholder('limit')).as('page');
  return executor
    .select({
      json: sql<string>`json_build_object('items', coalesce(json_agg(${page.item}), '[]'))::text`,
    })
    .from(page);
});

export async function findNearestLocationsJson(
  database: Database,
  query: NearbyQuery,
  now: Date,
): Promise<string> {
  const rows = await getNearestQuery(database, query).execute({
    unitVector: convertToUnitVector(query),
    limit: query.limit,
    now,
  });
  return getFirstRow(rows).json;
}
