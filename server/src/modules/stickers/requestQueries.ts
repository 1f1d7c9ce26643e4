import {and, asc, desc, eq, getTableColumns} from 'drizzle-orm';
import {type Executor, getFirstRow} from '../../db/database.ts';
import {type ListingQuery, matchWords, selectListing} from '../../db/listing.ts';
import {findRetryTime, type RateLimit} from '../../db/rateLimit.ts';
import {users} from '../users/tables.ts';
import {type StickerRequestRow, stickerRequests, stickers} from './tables.ts';

export type RequestStatus = StickerRequestRow['status'];

function selectRequests(executor: Executor) {
  return executor
    .select({
      ...getTableColumns(stickerRequests),
      linkedCount: executor.$count(
        stickers,
        and(eq(stickers.requestId, stickerRequests.id), eq(stickers.status, 'linked')),
      ),
      player: {email: users.email, displayName: users.displayName, language: users.language},
    })
    .from(stickerRequests)
    .innerJoin(users, eq(users.id, stickerRequests.userId))
    .$dynamic();
}

export type RequestWithPlayer = Awaited<ReturnType<typeof selectRequests>>[number];

export async function findRequest(
  executor: Executor,
  id: string,
): Promise<RequestWithPlayer | undefined> {
  const [request] = await selectRequests(executor).where(eq(stickerRequests.id, id));
  return request;
}

export function listUserRequests(executor: Executor, userId: string, limit: number) {
  return selectRequests(executor)
    .where(eq(stickerRequests.userId, userId))
    .orderBy(desc(stickerRequests.createdAt))
    .limit(limit);
}

export function findNextRequestTime(
  executor: Executor,
  userId: string,
  limit: RateLimit,
  now: Date,
) {
  return findRetryTime(
    executor,
    {table: stickerRequests, column: stickerRequests.userId, value: userId},
    limit,
    now,
  );
}

/** Requests in progress are ordered by due date, and delivered ones newest first. */
export function searchRequests(
  executor: Executor,
  status: RequestStatus,
  {search, page}: ListingQuery,
) {
  const {id, recipientName, street, postcode, city, createdAt} = stickerRequests;
  return selectListing(
    selectRequests(executor)
      .where(
        and(
          eq(stickerRequests.status, status),
          matchWords(search, [id, recipientName, street, postcode, city, users.email]),
        ),
      )
      .orderBy(status === 'delivered' ? desc(createdAt) : asc(createdAt), id),
    page,
  );
}

export async function insertRequest(
  executor: Executor,
  values: typeof stickerRequests.$inferInsert,
): Promise<string> {
  return getFirstRow(
    await executor.insert(stickerRequests).values(values).returning({id: stickerRequests.id}),
  ).id;
}

/** Returns false when no request has both `id` and `expectedStatus`. */
export async function updateRequestInStatus(
  executor: Executor,
  id: string,
  expectedStatus: RequestStatus,
  values: {status: RequestStatus; shippedAt?: Date},
): Promise<boolean> {
  const {rowCount} = await executor
    .update(stickerRequests)
    .set(values)
    .where(and(eq(stickerRequests.id, id), eq(stickerRequests.status, expectedStatus)));
  return rowCount === 1;
}
