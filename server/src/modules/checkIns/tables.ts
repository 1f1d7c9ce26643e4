import {index, pgTable, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

/** At most one row per player: a new check-in replaces the old one. */
export const checkIns = pgTable(
  'check_ins',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id, {onDelete: 'cascade'}),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    at: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.locationId, table.expiresAt)],
);
