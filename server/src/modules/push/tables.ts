import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {sessions} from '../auth/tables.ts';

/** A token ends with its session, so a phone receives nothing after sign-out or account deletion. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    value: text().notNull(),
  },
  table => [index().on(table.value)],
);

export type PushToken = typeof pushTokens.$inferSelect;
