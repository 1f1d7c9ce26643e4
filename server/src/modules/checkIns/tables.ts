import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createCubeColumn, createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {locations, MAP_LAYERS} from '../locations/tables.ts';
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
    // Triggers copy the remaining columns from `locations`. The player's own position is never stored.
    unitVector: createCubeColumn(),
    gridX: integer(),
    gridY: integer(),
    /** The narrowest map layer that shows the location; null while it is hidden. */
    layer: text({enum: MAP_LAYERS}),
  },
  table => [
    index().on(table.locationId, table.expiresAt),
    index().using('gist', table.unitVector),
    index('check_ins_viewport_index').on(
      table.gridX,
      table.gridY,
      table.locationId,
      table.expiresAt,
      table.layer,
    ),
  ],
);
