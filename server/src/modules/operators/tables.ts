import {bigint, customType, pgTable, text} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

export const operatorSessions = pgTable('operator_sessions', {
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** Holds no player's name or address, so that it can outlive their account. */
export const auditEntries = pgTable('audit_entries', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  operatorEmail: text().notNull(),
  action: text().notNull(),
  /** The id of the changed row, or a sticker's code. */
  subjectId: text().notNull(),
  detail: text().notNull().default(''),
  createdAt: createTimestampColumn().notNull(),
});

/** A file between its preview and its confirmation, which may reach different instances. */
export const importUploads = pgTable('import_uploads', {
  id: createIdColumn(),
  fileName: text().notNull(),
  sourceCredit: text().notNull(),
  bytes: bytea().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
