import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  time,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
  /** True from the grant until the board completes the guided set-up. */
  needsSetup: boolean().notNull().default(false),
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

/** A weekly opening range in the club's wall-clock time. */
export const openingSlots = pgTable(
  'opening_slots',
  {
    id: createIdColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    /** 0 is Sunday. */
    weekday: integer().notNull(),
    start: time().notNull(),
    /** 24:00 for a range that ends at midnight. */
    end: time().notNull(),
  },
  table => [index().on(table.clubId)],
);

export const blockedDates = pgTable(
  'blocked_dates',
  {
    id: createIdColumn(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    /** Null blocks every court, those added later included. */
    courtIds: uuid().array(),
    reason: text(),
  },
  table => [index().on(table.clubId, table.lastDate)],
);

export const accessRequests = pgTable(
  'access_requests',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    clubName: text().notNull(),
    role: text().notNull(),
    status: text({enum: ['open', 'granted', 'refused', 'revoked']})
      .notNull()
      .default('open'),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.userId),
    index().on(table.status, table.createdAt),
    uniqueIndex()
      .on(table.userId, table.locationId)
      .where(sql`${table.status} = 'open'`),
  ],
);

export type ClubRow = typeof clubs.$inferSelect;
export type AccessRequestRow = typeof accessRequests.$inferSelect;
