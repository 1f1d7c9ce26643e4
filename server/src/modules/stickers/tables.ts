import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {courts} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

export const stickerRequests = pgTable(
  'sticker_requests',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    quantity: integer().notNull(),
    recipientName: text().notNull(),
    street: text().notNull(),
    houseNumber: text().notNull(),
    postcode: text().notNull(),
    city: text().notNull(),
    countryCode: text({enum: ['NL', 'BE']}).notNull(),
    status: text({enum: ['requested', 'shipped', 'delivered']})
      .notNull()
      .default('requested'),
    createdAt: createTimestampColumn().notNull(),
    shippedAt: createTimestampColumn(),
  },
  table => [index().on(table.userId, table.createdAt), index().on(table.status, table.createdAt)],
);

export const stickers = pgTable(
  'stickers',
  {
    id: createIdColumn(),
    code: text().notNull().unique(),
    /** Null after the requester's account is deleted; the sticker keeps working. */
    requestId: uuid().references(() => stickerRequests.id, {onDelete: 'set null'}),
    courtId: uuid().references(() => courts.id),
    status: text({enum: ['unassigned', 'shipped', 'linked']})
      .notNull()
      .default('unassigned'),
  },
  table => [index().on(table.requestId), index().on(table.courtId)],
);

export type StickerRequestRow = typeof stickerRequests.$inferSelect;
export type StickerRow = typeof stickers.$inferSelect;
