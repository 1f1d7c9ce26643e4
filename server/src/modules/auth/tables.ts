import {bigint, boolean, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {users} from '../users/tables.ts';

/** One row per code request, so the table is also the rate limit's log. An address's newest sent row is its current code. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    emailHash: text().notNull(),
    ipHash: text().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    isSent: boolean().notNull().default(false),
    isUsed: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.emailHash, table.createdAt),
    index().on(table.ipHash, table.createdAt),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    tokenHash: text().notNull().unique(),
    lastUsedAt: createTimestampColumn().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.userId), index().on(table.lastUsedAt)],
);
