import {sql} from 'drizzle-orm';
import {index, pgTable, primaryKey, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {users} from '../users/tables.ts';

export const friendships = pgTable(
  'friendships',
  {
    id: createIdColumn(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    addresseeId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    status: text({enum: ['pending', 'accepted', 'declined']}).notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.requesterId),
    index().on(table.addresseeId),
    uniqueIndex('friendships_pair_index').on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [primaryKey({columns: [table.blockerId, table.blockedId]}), index().on(table.blockedId)],
);
