import {secondsInDay} from 'date-fns/constants';
import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import type {ListingQuery} from '../../db/listing.ts';
import {createRateLimitError, ProblemError} from '../../http/problem.ts';
import {MAX_PAGE_SIZE} from '../../http/schemas.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {generateCode} from './code.ts';
import {calculateDeliveryDate} from './deliveryDate.ts';
import * as queries from './requestQueries.ts';
import type {NewStickerRequest, StickerRequest, StickerRequestList} from './schemas.ts';
import {shippedMailJob} from './shippedMail.ts';
import {insertStickers, markUnassignedStickersShipped} from './stickerQueries.ts';

const REQUEST_LIMIT = {maxCount: 3, windowSeconds: 30 * secondsInDay};

export type RequestDetails = StickerRequest & Pick<queries.RequestWithPlayer, 'player'>;

function serializeRequest({
  userId,
  player,
  createdAt,
  shippedAt,
  ...fields
}: queries.RequestWithPlayer): StickerRequest {
  return {
    ...fields,
    expectedDeliveryDate: calculateDeliveryDate(createdAt),
    createdAt: createdAt.toISOString(),
    shippedAt: shippedAt?.toISOString() ?? null,
  };
}

function serializeRequestDetails(row: queries.RequestWithPlayer): RequestDetails {
  return {...serializeRequest(row), player: row.player};
}

async function getRequestRow(executor: Executor, id: string): Promise<queries.RequestWithPlayer> {
  const row = await queries.findRequest(executor, id);
  if (!row) {
    throw new ProblemError(404, 'not_found', 'No sticker request has this id');
  }
  return row;
}

export async function createRequest(
  context: Context,
  caller: {userId: string; idempotencyKey: string | undefined},
  values: NewStickerRequest,
): Promise<StickerRequest> {
  const {userId} = caller;
  const id = await createIdempotently(
    context,
    {...caller, resourceType: 'sticker request'},
    async transaction => {
      const now = context.clock.now();
      const nextRequestTime = await queries.findNextRequestTime(
        transaction,
        userId,
        REQUEST_LIMIT,
        now,
      );
      if (nextRequestTime) {
        throw createRateLimitError(
          'too_many_sticker_requests',
          `The limit is ${REQUEST_LIMIT.maxCount} sticker requests per 30 days`,
          now,
          nextRequestTime,
        );
      }
      const requestId = await queries.insertRequest(transaction, {
        ...values,
        userId,
        createdAt: now,
      });
      await insertStickers(
        transaction,
        requestId,
        Array.from({length: values.quantity}, generateCode),
      );
      return requestId;
    },
  );
  return serializeRequest(await getRequestRow(context.database, id));
}

export async function listOwnRequests(
  {database, clock}: Context,
  userId: string,
): Promise<StickerRequestList> {
  const rows = await queries.listUserRequests(database, userId, MAX_PAGE_SIZE);
  const nextRequestTime = await queries.findNextRequestTime(
    database,
    userId,
    REQUEST_LIMIT,
    clock.now(),
  );
  return {items: rows.map(serializeRequest), nextRequestAt: nextRequestTime?.toISOString() ?? null};
}

export async function getRequestDetails(executor: Executor, id: string): Promise<RequestDetails> {
  return serializeRequestDetails(await getRequestRow(executor, id));
}

export async function searchRequests(
  executor: Executor,
  status: queries.RequestStatus,
  query: ListingQuery,
) {
  const {rows, hasNextPage} = await queries.searchRequests(executor, status, query);
  return {rows: rows.map(serializeRequestDetails), hasNextPage};
}

async function changeStatus(
  transaction: Transaction,
  id: string,
  expectedStatus: queries.RequestStatus,
  values: {status: queries.RequestStatus; shippedAt?: Date},
): Promise<void> {
  if (!(await queries.updateRequestInStatus(transaction, id, expectedStatus, values))) {
    const {status} = await getRequestRow(transaction, id);
    throw new ProblemError(
      409,
      'request_status_changed',
      `The request's status is "${status}", not "${expectedStatus}"`,
    );
  }
}

export async function markRequestShipped(
  {clock, jobQueue}: Context,
  transaction: Transaction,
  id: string,
): Promise<void> {
  await changeStatus(transaction, id, 'requested', {status: 'shipped', shippedAt: clock.now()});
  await markUnassignedStickersShipped(transaction, id);
  await jobQueue.enqueue(transaction, shippedMailJob, {requestId: id});
}

export function markRequestDelivered(transaction: Transaction, id: string): Promise<void> {
  return changeStatus(transaction, id, 'shipped', {status: 'delivered'});
}
