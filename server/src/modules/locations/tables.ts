import {boolean, doublePrecision, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {users} from '../users/tables.ts';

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
  },
  table => [index().on(table.createdBy, table.createdAt)],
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

export type LocationRow = typeof locations.$inferSelect;
export type CourtRow = typeof courts.$inferSelect;
