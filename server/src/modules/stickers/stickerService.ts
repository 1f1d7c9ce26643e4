import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import type {ListingQuery} from '../../db/listing.ts';
import {ProblemError} from '../../http/problem.ts';
import {assertWithinRange} from '../checkIns/service.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {canEditLocation, getCourtWithLocation} from '../locations/service.ts';
import {isWellFormedCode, normalizeCode} from './code.ts';
import {findRequest} from './requestQueries.ts';
import type {Sticker, StickerLink} from './schemas.ts';
import * as queries from './stickerQueries.ts';

function createUnknownCodeError(): ProblemError {
  return new ProblemError(404, 'unknown_code', 'No sticker has this code');
}

/** A sticker on an archived court reads as `shipped`, so that it can be linked again. */
function serializeSticker({code, status, court, location}: queries.StickerWithCourt): Sticker {
  return court && location
    ? {code, status, court: {...court, locationId: location.id, locationName: location.name}}
    : {code, status: status === 'linked' ? 'shipped' : status, court: null};
}

export async function findSticker(
  {database}: Context,
  typedCode: string,
): Promise<Sticker | undefined> {
  const code = normalizeCode(typedCode);
  const row = isWellFormedCode(code)
    ? await queries.findStickerWithCourt(database, code)
    : undefined;
  return row && serializeSticker(row);
}

export async function getSticker(context: Context, typedCode: string): Promise<Sticker> {
  const sticker = await findSticker(context, typedCode);
  if (!sticker) {
    throw createUnknownCodeError();
  }
  return sticker;
}

async function lockSticker(transaction: Transaction, typedCode: string) {
  const code = normalizeCode(typedCode);
  const row = isWellFormedCode(code)
    ? await queries.findAndLockSticker(transaction, code)
    : undefined;
  if (!row) {
    throw createUnknownCodeError();
  }
  return row;
}

async function assertMayLink(
  transaction: Transaction,
  userId: string,
  {courtId, position}: StickerLink,
): Promise<void> {
  const {location} = await getCourtWithLocation(transaction, courtId);
  if (location.createdBy === userId || (await canEditLocation(transaction, userId, location.id))) {
    return;
  }
  if (!position) {
    throw new ProblemError(
      422,
      'position_required',
      "position is required unless the player is the location's registrar or on its board",
    );
  }
  assertWithinRange(location, position);
}

export async function linkSticker(
  context: Context,
  caller: {userId: string; idempotencyKey: string | undefined},
  typedCode: string,
  link: StickerLink,
): Promise<Sticker> {
  await createIdempotently(
    context,
    {...caller, resourceType: 'sticker link'},
    async transaction => {
      const sticker = await lockSticker(transaction, typedCode);
      if (sticker.court) {
        throw new ProblemError(409, 'sticker_already_linked', 'The sticker is linked to a court');
      }
      await assertMayLink(transaction, caller.userId, link);
      await queries.updateSticker(transaction, sticker.id, {
        status: 'linked',
        courtId: link.courtId,
      });
      return sticker.id;
    },
  );
  return getSticker(context, typedCode);
}

/** Returns the id of the court to which the sticker was linked. */
export async function unlinkSticker(transaction: Transaction, typedCode: string): Promise<string> {
  const {id, court, requestId} = await lockSticker(transaction, typedCode);
  if (!court) {
    throw new ProblemError(409, 'sticker_not_linked', 'The sticker is not linked to a court');
  }
  const request = requestId === null ? undefined : await findRequest(transaction, requestId);
  const status = request?.status === 'requested' ? 'unassigned' : 'shipped';
  await queries.updateSticker(transaction, id, {status, courtId: null});
  return court.id;
}

export async function listRequestStickers(
  executor: Executor,
  requestId: string,
): Promise<Sticker[]> {
  return (await queries.listRequestStickers(executor, requestId)).map(serializeSticker);
}

export async function searchStickers(executor: Executor, query: ListingQuery) {
  const {rows, hasNextPage} = await queries.searchStickers(executor, query);
  return {
    rows: rows.map(row => ({...serializeSticker(row), requestId: row.requestId})),
    hasNextPage,
  };
}
