import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {users} from '../users/tables.ts';

export const groups = pgTable(
  'groups',
  {
    id: createIdColumn(),
    /** Always a member. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.ownerId)],
);

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    joinedAt: createTimestampColumn().notNull(),
  },
  table => [primaryKey({columns: [table.groupId, table.userId]}), index().on(table.userId)],
);
