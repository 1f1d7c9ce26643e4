import {boolean, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';

export const users = pgTable('users', {
  id: createIdColumn(),
  /** Trimmed and lower-case. */
  email: text().notNull().unique(),
  displayName: text(),
  language: text({enum: ['en', 'nl', 'fr']})
    .notNull()
    .default('en'),
  rating: integer().notNull().default(1000),
  pushEnabled: boolean().notNull().default(true),
  buzzEmailEnabled: boolean().notNull().default(true),
  checkInsFriendsOnly: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;
