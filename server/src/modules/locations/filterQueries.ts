import {and, gt, inArray, type SQL, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import {checkIns} from '../checkIns/tables.ts';
import type {LocationFilters} from './schemas.ts';
import {isActive} from './summaryQueries.ts';
import {MAP_LAYERS} from './tables.ts';

type Layer = (typeof MAP_LAYERS)[number];

const LAYER_CONDITIONS: Record<Layer, SQL | undefined> = {
  all: undefined,
  club: sql`locations.is_club`,
  reservations: sql`locations.uses_reservations`,
};

/** A location that uses reservations is always a club. */
export function getLayer({isClub, usesReservations}: LocationFilters): Layer {
  if (usesReservations) {
    return 'reservations';
  }
  return isClub ? 'club' : 'all';
}

/** The filters other than `isPlayingNow`, on `locations`. */
export function buildLayerCondition(filters: LocationFilters): SQL | undefined {
  return and(isActive, LAYER_CONDITIONS[getLayer(filters)]);
}

/** The filters with `isPlayingNow`, on `check_ins`. The statement takes the placeholder `now`. */
export function buildCheckInCondition(filters: LocationFilters): SQL | undefined {
  const layers = MAP_LAYERS.slice(MAP_LAYERS.indexOf(getLayer(filters)));
  return and(
    gt(checkIns.expiresAt, createOpaqueParameter('now', 'timestamptz')),
    inArray(checkIns.layer, layers).inlineParams(),
  );
}

/** Prepares one statement per combination of filters, so that each gets the plan and index that suit it. */
export function defineFilteredQuery<Query>(
  name: string,
  build: (executor: Executor, filters: LocationFilters) => {prepare(name: string): Query},
) {
  const getQueries = definePreparedQuery(() => new Map<string, Query>());
  return (database: Database, filters: LocationFilters): Query => {
    const statementName = `${name}_${getLayer(filters)}${filters.isPlayingNow ? '_playing' : ''}`;
    const queries = getQueries(database);
    const query = queries.get(statementName) ?? build(database, filters).prepare(statementName);
    queries.set(statementName, query);
    return query;
  };
}
