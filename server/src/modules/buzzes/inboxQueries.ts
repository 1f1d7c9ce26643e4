import {and, desc, eq, isNull, lte, sql} from 'drizzle-orm';
import {type AnyPgColumn, type PgTable, unionAll} from 'drizzle-orm/pg-core';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import type {Cursor} from '../../http/pagination.ts';
import {notices} from '../notices/tables.ts';
import {buzzJson, isViewerRecipient} from './detailQueries.ts';
import {buzzes, buzzRecipients} from './tables.ts';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const newestFirst = sql`entry_time DESC, entry_id DESC`;

const getEntriesQuery = definePreparedQuery(database => {
  const limit = sql.placeholder('limit');
  const selectPage = (
    table: PgTable & {createdAt: AnyPgColumn},
    userIdColumn: AnyPgColumn,
    idColumn: AnyPgColumn,
  ) =>
    database
      .select({
        id: sql<string>`${idColumn}`.as('entry_id'),
        time: sql`${table.createdAt}`.mapWith(buzzes.createdAt).as('entry_time'),
      })
      .from(table)
      .where(
        and(
          eq(userIdColumn, sql.placeholder('viewerId')),
          sql`(${table.createdAt}, ${idColumn}) < (${sql.placeholder('time')}, ${sql.placeholder('id')})`,
        ),
      )
      .orderBy(desc(table.createdAt), desc(idColumn))
      .limit(limit);
  const entries = unionAll(
    selectPage(buzzes, buzzes.senderId, buzzes.id),
    selectPage(buzzRecipients, buzzRecipients.userId, buzzRecipients.buzzId),
    selectPage(notices, notices.userId, notices.id),
  )
    .orderBy(newestFirst)
    .limit(limit)
    .as('entries');
  return database
    .select({
      id: entries.id,
      time: entries.time,
      buzzJson: sql<string | null>`CASE WHEN ${buzzes.id} IS NOT NULL THEN ${buzzJson}::text END`,
    })
    .from(entries)
    .leftJoin(buzzes, eq(buzzes.id, entries.id))
    .leftJoin(buzzRecipients, isViewerRecipient)
    .orderBy(newestFirst)
    .prepare('list_inbox_entries');
});

/** The sent Buzzes, received Buzzes and notices that follow `cursor`, newest first. A notice has no `buzzJson`. */
export function listInboxEntries(
  database: Database,
  userId: string,
  limit: number,
  cursor: Cursor | undefined,
) {
  return getEntriesQuery(database).execute({
    viewerId: userId,
    limit,
    ...(cursor ?? {time: 'infinity', id: MAX_UUID}),
  });
}

function matchUnreadBuzzes(userId: string) {
  return and(eq(buzzRecipients.userId, userId), isNull(buzzRecipients.readAt));
}

export function countUnreadBuzzes(executor: Executor, userId: string): Promise<number> {
  return executor.$count(buzzRecipients, matchUnreadBuzzes(userId));
}

export async function markBuzzesRead(
  executor: Executor,
  userId: string,
  until: Date,
  readAt: Date,
): Promise<void> {
  await executor
    .update(buzzRecipients)
    .set({readAt})
    .where(and(matchUnreadBuzzes(userId), lte(buzzRecipients.createdAt, until)));
}
