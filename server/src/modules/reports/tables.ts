import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    reason: text({
      enum: [
        'wrong_position',
        'wrong_details',
        'does_not_exist',
        'duplicate',
        'inappropriate',
        'other',
      ],
    }).notNull(),
    comment: text().notNull().default(''),
    resolvedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.userId), index().on(table.resolvedAt, table.createdAt)],
);
