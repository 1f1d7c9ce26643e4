import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {createTimestampColumn} from '../../db/columns.ts';
import {users} from '../users/tables.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    key: text().notNull(),
    resourceType: text().notNull(),
    resourceId: uuid().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.key]}), index().on(table.createdAt)],
);
