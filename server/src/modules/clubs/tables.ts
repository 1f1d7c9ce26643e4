import {boolean, index, integer, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

export const clubs = pgTable('clubs', {
  id: createIdColumn(),
  name: text().notNull(),
  locationId: uuid()
    .notNull()
    .unique()
    .references(() => locations.id),
  usesReservations: boolean().notNull().default(false),
  slotMinutes: integer().notNull().default(60),
  timeZone: text().notNull().default('Europe/Amsterdam'),
});

export const clubAdmins = pgTable(
  'club_admins',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    grantedAt: createTimestampColumn().notNull(),
  },
  table => [primaryKey({columns: [table.clubId, table.userId]}), index().on(table.userId)],
);
