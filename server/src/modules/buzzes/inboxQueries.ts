import {and, desc, eq, isNull, lte, sql} from 'drizzle-orm';
import {type AnyPgColumn, type PgTable, unionAll} from 'drizzle-orm/pg-core';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import type {Cursor} from '../../http/pagination.ts';
import {notices} from '../notices/tables.ts';
import {buzzes, buzzRecipients} from './tables.ts';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const getEntriesQuery = definePreparedQuery(database => {
  const limit = sql.placeholder('limit');
  const selectPage = (
    type: 'buzz' | 'notice',
    table: PgTable & {createdAt: AnyPgColumn},
    userIdColumn: AnyPgColumn,
    idColumn: AnyPgColumn,
  ) =>
    database
      .select({
        type: sql<typeof type>`${type}::text`,
        id: sql<string>`${idColumn}`.as('id'),
        time: sql`${table.createdAt}`.mapWith(buzzes.createdAt).as('time'),
      })
      .from(table)
      .where(
        and(
          eq(userIdColumn, sql.placeholder('userId')),
          sql`(${table.createdAt}, ${idColumn}) < (${sql.placeholder('time')}, ${sql.placeholder('id')})`,
        ),
      )
      .orderBy(desc(table.createdAt), desc(idColumn))
      .limit(limit);
  const entries = unionAll(
    selectPage('buzz', buzzes, buzzes.senderId, buzzes.id),
    selectPage('buzz', buzzRecipients, buzzRecipients.userId, buzzRecipients.buzzId),
    selectPage('notice', notices, notices.userId, notices.id),
  );
  return entries
    .orderBy(sql`time DESC, id DESC`)
    .limit(limit)
    .prepare('list_inbox_entries');
});

/** The ids of the sent Buzzes, received Buzzes and notices that follow `cursor`, newest first. */
export function listInboxEntries(
  database: Database,
  userId: string,
  limit: number,
  cursor: Cursor | undefined,
) {
  return getEntriesQuery(database).execute({
    userId,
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
