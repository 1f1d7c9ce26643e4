import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {courts} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

/** The exclusion constraint reservations_no_overlap is in a custom migration, since Drizzle cannot declare one. */
export const reservations = pgTable(
  'reservations',
  {
    id: createIdColumn(),
    courtId: uuid()
      .notNull()
      .references(() => courts.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    start: createTimestampColumn().notNull(),
    end: createTimestampColumn().notNull(),
    status: text({enum: ['booked', 'cancelled']})
      .notNull()
      .default('booked'),
    cancelledBy: text({enum: ['player', 'board', 'operator']}),
    cancellationReason: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.userId, table.start), index().on(table.courtId, table.start)],
);
