import {and, eq, isNull, sql} from 'drizzle-orm';
import {
  type Database,
  definePreparedQuery,
  type Executor,
  type Transaction,
} from '../../db/database.ts';
import {type ListingQuery, matchWords, selectListing} from '../../db/listing.ts';
import {courts, locations} from '../locations/tables.ts';
import {type StickerRow, stickers} from './tables.ts';

/** `court` and `location` are null when the sticker is unlinked or its court is archived. */
function selectStickers(executor: Executor) {
  return executor
    .select({
      id: stickers.id,
      code: stickers.code,
      status: stickers.status,
      requestId: stickers.requestId,
      court: {id: courts.id, label: courts.label},
      location: {id: locations.id, name: locations.name},
    })
    .from(stickers)
    .leftJoin(courts, and(eq(courts.id, stickers.courtId), isNull(courts.archivedAt)))
    .leftJoin(locations, eq(locations.id, courts.locationId))
    .$dynamic();
}

export type StickerWithCourt = Awaited<ReturnType<typeof selectStickers>>[number];

const getLookupQuery = definePreparedQuery(database =>
  selectStickers(database)
    .where(eq(stickers.code, sql.placeholder('code')))
    .prepare('find_sticker'),
);

export async function findStickerWithCourt(database: Database, code: string) {
  const [row] = await getLookupQuery(database).execute({code});
  return row;
}

export async function findAndLockSticker(transaction: Transaction, code: string) {
  // A statement that waits for a row lock keeps its old view of the joined tables, so the read is a second one.
  await transaction
    .select({id: stickers.id})
    .from(stickers)
    .where(eq(stickers.code, code))
    .for('update');
  const [row] = await selectStickers(transaction).where(eq(stickers.code, code));
  return row;
}

export function listRequestStickers(executor: Executor, requestId: string) {
  return selectStickers(executor).where(eq(stickers.requestId, requestId)).orderBy(stickers.code);
}

export function searchStickers(executor: Executor, {search, page}: ListingQuery) {
  const printedCode = sql`regexp_replace(${stickers.code}, '(....)(?=.)', '\\1-', 'g')`;
  return selectListing(
    selectStickers(executor)
      .where(matchWords(search, [stickers.code, printedCode, locations.name, locations.city]))
      .orderBy(stickers.code),
    page,
  );
}

export async function insertStickers(
  executor: Executor,
  requestId: string,
  codes: string[],
): Promise<void> {
  await executor.insert(stickers).values(codes.map(code => ({code, requestId})));
}

export async function updateSticker(
  executor: Executor,
  id: string,
  values: Pick<StickerRow, 'status' | 'courtId'>,
): Promise<void> {
  await executor.update(stickers).set(values).where(eq(stickers.id, id));
}

export async function markUnassignedStickersShipped(
  executor: Executor,
  requestId: string,
): Promise<void> {
  await executor
    .update(stickers)
    .set({status: 'shipped'})
    .where(and(eq(stickers.requestId, requestId), eq(stickers.status, 'unassigned')));
}
