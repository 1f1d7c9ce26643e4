import type {Context} from '../../context.ts';
import {createPage, type PageQuery, parseCursor, serializePage} from '../../http/pagination.ts';
import {countUnreadNotices, listNotices, markNoticesRead} from '../notices/service.ts';
import * as queries from './inboxQueries.ts';

export async function listInbox({database}: Context, userId: string, {limit, cursor}: PageQuery) {
  const rows = await queries.listInboxEntries(database, userId, limit + 1, parseCursor(cursor));
  const {items: entries, nextCursor} = createPage(rows, limit, entry => entry);
  const noticeIds = entries.filter(entry => entry.buzzJson === null).map(entry => entry.id);
  const notices = await listNotices(database, noticeIds);
  const noticeJsonById = new Map(notices.map(notice => [notice.id, JSON.stringify(notice)]));
  const items = entries.flatMap(({id, buzzJson}) => buzzJson ?? noticeJsonById.get(id) ?? []);
  return serializePage(items, nextCursor);
}

export async function countUnreadItems({database}: Context, userId: string): Promise<number> {
  return (
    (await queries.countUnreadBuzzes(database, userId)) +
    (await countUnreadNotices(database, userId))
  );
}

/** Items created after `until` stay unread. */
export async function markInboxRead(
  {database, clock}: Context,
  userId: string,
  until: Date,
): Promise<void> {
  await queries.markBuzzesRead(database, userId, until, clock.now());
  await markNoticesRead(database, userId, until, clock.now());
}
