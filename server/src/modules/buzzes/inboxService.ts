import type {Context} from '../../context.ts';
import {createPage, type PageQuery, parseCursor} from '../../http/pagination.ts';
import {countUnreadNotices, listNotices, markNoticesRead} from '../notices/service.ts';
import {listBuzzes} from './buzzService.ts';
import * as queries from './inboxQueries.ts';
import type {InboxPage} from './schemas.ts';

export async function listInbox(
  {database}: Context,
  userId: string,
  {limit, cursor}: PageQuery,
): Promise<InboxPage> {
  const rows = await queries.listInboxEntries(database, userId, limit + 1, parseCursor(cursor));
  const {items: entries, nextCursor} = createPage(rows, limit, entry => entry);
  const getIds = (type: string) =>
    entries.filter(entry => entry.type === type).map(entry => entry.id);
  const items = [
    ...(await listBuzzes(database, userId, getIds('buzz'))),
    ...(await listNotices(database, getIds('notice'))),
  ];
  return {items: entries.flatMap(({id}) => items.find(item => item.id === id) ?? []), nextCursor};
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
