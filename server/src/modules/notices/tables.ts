import {index, pgTable, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {reservations} from '../reservations/tables.ts';
import {users} from '../users/tables.ts';

/** Tells a player, in the inbox, that a board or the operator cancelled their reservation. */
export const notices = pgTable(
  'notices',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    reservationId: uuid()
      .notNull()
      .unique()
      .references(() => reservations.id, {onDelete: 'cascade'}),
    readAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.userId, table.createdAt)],
);
