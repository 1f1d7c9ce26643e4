import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {publishChange} from '../../realtime/changeEvents.ts';
import * as queries from './queries.ts';
import type {Notice} from './schemas.ts';

export {countUnreadNotices, markNoticesRead} from './queries.ts';

/** Adds the cancelled reservation to the player's inbox, once per `reservationId`. It sends no mail. */
export async function createReservationNotice(
  {clock}: Context,
  transaction: Transaction,
  {userId, reservationId}: {userId: string; reservationId: string},
): Promise<void> {
  await queries.insertNotice(transaction, {userId, reservationId, createdAt: clock.now()});
  await publishChange(transaction, 'inbox_changed', [userId]);
}

export async function listNotices(executor: Executor, noticeIds: string[]): Promise<Notice[]> {
  const rows = noticeIds.length === 0 ? [] : await queries.listNoticeRows(executor, noticeIds);
  return rows.map(row => ({
    ...row,
    type: 'reservation_cancelled',
    createdAt: row.createdAt.toISOString(),
  }));
}
