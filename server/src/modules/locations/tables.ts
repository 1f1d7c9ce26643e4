import {type SQL, sql} from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {createCubeColumn, createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {users} from '../users/tables.ts';

/** Compared byte by byte, so that a prefix is one range of a B-tree index. */
const binaryText = customType<{data: string}>({dataType: () => 'binary_text'});

/** Removes case, accents and spaces from `value`. A change here needs a migration of `locations.searchText`. */
export function normalizeSearchText(value: SQL): SQL {
  return sql`lower(regexp_replace(normalize(${value}, NFKD), '[\\u0300-\\u036f ]', '', 'g'))`;
}

/** Each layer contains the ones after it. */
export const MAP_LAYERS = ['all', 'club', 'reservations'] as const;

export const locations = pgTable(
  'locations',
  {
    id: createIdColumn(),
    name: text().notNull(),
    address: text().notNull(),
    postcode: text().notNull(),
    city: text().notNull(),
    countryCode: text({enum: ['NL', 'BE']}).notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** The number of courts that are not archived. */
    courtCount: integer().notNull(),
    surface: text({enum: ['gravel', 'sand', 'other']}).notNull(),
    isClub: boolean().notNull(),
    status: text({enum: ['active', 'hidden']})
      .notNull()
      .default('active'),
    /** The attribution of an imported location. */
    sourceCredit: text(),
    createdBy: uuid().references(() => users.id, {onDelete: 'set null'}),
    createdAt: createTimestampColumn().notNull(),
    /** Copied from `clubs` by a trigger; null without a club. */
    clubName: text(),
    /** Copied from `clubs` by a trigger. */
    usesReservations: boolean().notNull().default(false),
    /** The position on the unit sphere, where straight-line order equals great-circle order. */
    unitVector: createCubeColumn().generatedAlwaysAs(
      sql`cube(ARRAY[cos(radians(lat)) * cos(radians(lon)), cos(radians(lat)) * sin(radians(lon)), sin(radians(lat))])`,
    ),
    /** Web Mercator coordinates; see grid.ts. */
    gridX: integer().generatedAlwaysAs(sql`floor((0.5 + lon / 360) * 2 ^ 24)`),
    gridY: integer().generatedAlwaysAs(
      sql`floor((0.5 - asinh(tan(radians(lat))) / (2 * pi())) * 2 ^ 24)`,
    ),
    /** For the back office's substring search. It is stored because normalizing each row costs ten times the scan. */
    searchText: text().generatedAlwaysAs(
      normalizeSearchText(
        sql`name || chr(10) || address || chr(10) || postcode || chr(10) || city`,
      ),
    ),
  },
  table => [
    index().on(table.createdBy, table.createdAt),
    index().on(table.gridX, table.gridY),
    index('locations_nearby_index')
      .using('gist', table.unitVector)
      .where(sql`status = 'active'`),
    index('locations_nearby_club_index')
      .using('gist', table.unitVector)
      .where(sql`status = 'active' AND is_club`),
    index('locations_nearby_reservations_index')
      .using('gist', table.unitVector)
      .where(sql`status = 'active' AND uses_reservations`),
  ],
);

export const courts = pgTable(
  'courts',
  {
    id: createIdColumn(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    /** The sort position within the location, from 1. */
    number: integer().notNull(),
    /** The court's number as text until a board renames it. The app shows a numeric label as "Court 2". */
    label: text().notNull(),
    reservable: boolean().notNull().default(true),
    archivedAt: createTimestampColumn(),
  },
  table => [index().on(table.locationId, table.number)],
);

/** The active locations, aggregated per map cell at every zoom that has clusters. Triggers on `locations` write it. */
export const locationCells = pgTable(
  'location_cells',
  {
    layer: text({enum: MAP_LAYERS}).notNull(),
    zoom: smallint().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    locationCount: integer().notNull(),
    /** Sums over the locations' grid coordinates, which give their centroid and variance. */
    sumX: doublePrecision().notNull(),
    sumY: doublePrecision().notNull(),
    sumSquares: doublePrecision().notNull(),
  },
  table => [primaryKey({columns: [table.layer, table.zoom, table.x, table.y]})],
);

/** One row per word of an active location's name and club name. Triggers on `locations` write it. */
export const locationSearchTerms = pgTable(
  'location_search_terms',
  {
    /** The words from `wordIndex` to the end of the name, joined without spaces. */
    term: binaryText().notNull(),
    wordIndex: smallint().notNull(),
    locationId: uuid().notNull(),
    /** The name, club name and city, joined likewise. It is in the key so that a search reads the index alone. */
    searchText: binaryText().notNull(),
  },
  table => [
    primaryKey({
      name: 'location_search_terms_pkey',
      columns: [table.term, table.wordIndex, table.locationId, table.searchText],
    }),
  ],
);

export type LocationRow = typeof locations.$inferSelect;
export type CourtRow = typeof courts.$inferSelect;
