import {sql} from 'drizzle-orm';
import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {groups} from '../groups/tables.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

export const buzzes = pgTable(
  'buzzes',
  {
    id: createIdColumn(),
    senderId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    /** Set when the Buzz went to this group and nobody else. */
    groupId: uuid().references(() => groups.id, {onDelete: 'set null'}),
    locationId: uuid().references(() => locations.id),
    proposedAt: createTimestampColumn(),
    message: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.senderId, table.createdAt, table.id), index().on(table.groupId)],
);

export const buzzRecipients = pgTable(
  'buzz_recipients',
  {
    buzzId: uuid()
      .notNull()
      .references(() => buzzes.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    reply: text({enum: ['join', 'cant']}),
    /** When a device acknowledged the push, or the fallback mail was sent. */
    deliveredAt: createTimestampColumn(),
    readAt: createTimestampColumn(),
    /** A copy of the Buzz's creation time, so that one index orders the inbox. */
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.buzzId, table.userId]}),
    index().on(table.userId, table.createdAt, table.buzzId),
    index('buzz_recipients_unread_index')
      .on(table.userId)
      .where(sql`read_at IS NULL`),
  ],
);
