import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {assertLocationActive, getActiveLocation, lockLocation} from '../locations/service.ts';
import {accessMailJob} from './accessMail.ts';
import * as queries from './accessQueries.ts';
import type {AccessRequest, NewAccessRequest} from './schemas.ts';

export {listAccessRequests, listBoardMembers, listManagedClubs} from './accessQueries.ts';

const MAX_OPEN_REQUEST_COUNT = 3;
const TIME_ZONES = {NL: 'Europe/Amsterdam', BE: 'Europe/Brussels'};

export interface BoardRequest {
  userId: string;
  clubId: string;
}

async function getAccessRequest(executor: Executor, requestId: string) {
  const request = await queries.findAccessRequest(executor, requestId);
  if (!request) {
    throw new ProblemError(404, 'not_found', `No access request has the id ${requestId}`);
  }
  return request;
}

function serializeAccessRequest(row: Awaited<ReturnType<typeof getAccessRequest>>): AccessRequest {
  const {id, locationId, locationName, clubName, role, status, createdAt} = row;
  return {id, locationId, locationName, clubName, role, status, createdAt: createdAt.toISOString()};
}

export async function listOwnAccessRequests(
  executor: Executor,
  userId: string,
): Promise<AccessRequest[]> {
  return (await queries.listAccessRequests(executor, {userId})).map(serializeAccessRequest);
}

export async function createAccessRequest(
  context: Context,
  userId: string,
  values: NewAccessRequest,
  idempotencyKey: string | undefined,
): Promise<AccessRequest> {
  const request = {userId, idempotencyKey, resourceType: 'access_request'};
  const requestId = await createIdempotently(context, request, async transaction => {
    await getActiveLocation(transaction, values.locationId);
    const isAtLocation = ({locationId}: {locationId: string}) => locationId === values.locationId;
    if ((await queries.listManagedClubs(transaction, userId)).some(isAtLocation)) {
      throw new ProblemError(
        409,
        'already_board_member',
        'The player already manages the club at locationId',
      );
    }
    const openRequests = await queries.listAccessRequests(transaction, {userId, status: 'open'});
    if (openRequests.some(isAtLocation)) {
      throw new ProblemError(
        409,
        'access_already_requested',
        'The player has an open request for locationId',
      );
    }
    if (openRequests.length >= MAX_OPEN_REQUEST_COUNT) {
      throw new ProblemError(
        422,
        'access_request_limit_reached',
        `A player may have ${MAX_OPEN_REQUEST_COUNT} open access requests`,
      );
    }
    const {id} = await queries.insertAccessRequest(transaction, {
      ...values,
      userId,
      createdAt: context.clock.now(),
    });
    return id;
  });
  return serializeAccessRequest(await getAccessRequest(context.database, requestId));
}

async function closeAccessRequest(
  {jobQueue}: Context,
  transaction: Transaction,
  requestId: string,
  outcome: 'granted' | 'refused',
) {
  const request = await getAccessRequest(transaction, requestId);
  if (!(await queries.closeAccessRequest(transaction, requestId, outcome))) {
    throw new ProblemError(
      409,
      'access_request_closed',
      `Access request ${requestId} is no longer open`,
    );
  }
  await jobQueue.enqueue(transaction, accessMailJob, {
    userId: request.userId,
    locationId: request.locationId,
    outcome,
  });
  return {...request, status: outcome};
}

/** Adds the player to the board of the location's club, which it creates when there is none. */
export async function grantAccessRequest(
  context: Context,
  transaction: Transaction,
  requestId: string,
) {
  const request = await closeAccessRequest(context, transaction, requestId, 'granted');
  const {userId, locationId} = request;
  assertLocationActive(await lockLocation(transaction, locationId));
  const club = await queries.upsertClub(transaction, {
    locationId,
    name: request.clubName,
    timeZone: TIME_ZONES[request.countryCode],
    needsSetup: true,
  });
  await queries.insertBoardMember(transaction, {
    clubId: club.id,
    userId,
    grantedAt: context.clock.now(),
  });
  return {...request, clubId: club.id};
}

export function refuseAccessRequest(context: Context, transaction: Transaction, requestId: string) {
  return closeAccessRequest(context, transaction, requestId, 'refused');
}

export async function revokeBoardAccess(
  {jobQueue}: Context,
  transaction: Transaction,
  {clubId, userId}: BoardRequest,
): Promise<void> {
  const club = await queries.findClubWithMembership(transaction, clubId, userId);
  if (!club || !(await queries.deleteBoardMember(transaction, clubId, userId))) {
    throw new ProblemError(
      404,
      'not_found',
      `User ${userId} is not on the board of club ${clubId}`,
    );
  }
  await queries.markAccessRequestsRevoked(transaction, userId, club.locationId);
  await jobQueue.enqueue(transaction, accessMailJob, {
    userId,
    locationId: club.locationId,
    outcome: 'revoked',
  });
}

/** Returns the club's `locationId`, or throws unless `userId` is on its board. It caches nothing, so a revocation applies at once. */
export async function authorizeBoardMember(
  executor: Executor,
  {userId, clubId}: BoardRequest,
): Promise<string> {
  const club = await queries.findClubWithMembership(executor, clubId, userId);
  if (!club) {
    throw new ProblemError(404, 'not_found', `No club has the id ${clubId}`);
  }
  if (!club.grantedAt) {
    throw new ProblemError(403, 'forbidden', `The player is not on the board of club ${clubId}`);
  }
  return club.locationId;
}
