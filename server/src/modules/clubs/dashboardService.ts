import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {MAX_COURT_COUNT} from '../locations/schemas.ts';
import {createCourt, updateCourt, lockLocation} from '../locations/service.ts';
import {resolveAffectedReservations} from '../reservations/boardService.ts';
import * as queries from './scheduleQueries.ts';
import {getClubAtLocation, getLockedClub} from './scheduleService.ts';
import type {
  Club,
  ClubCourtUpdate,
  ClubUpdate,
  NewBlockedDates,
  NewClubCourt,
  OpeningSlot,
  ReservationDecision,
} from './schemas.ts';
import {authorizeBoardMember, type BoardRequest} from './service.ts';

const MAX_BLOCK_COUNT = 100;

export async function getClub(context: Context, request: BoardRequest): Promise<Club> {
  return getClubAtLocation(context, await authorizeBoardMember(context.database, request));
}

/** Runs `change` under the schedule lock, then applies `decision` to the reservations that it affects. */
async function changeSchedule<Result>(
  context: Context,
  transaction: Transaction,
  request: BoardRequest & {decision?: ReservationDecision},
  change: (club: Club) => Promise<Result>,
): Promise<Result> {
  const locationId = await authorizeBoardMember(transaction, request);
  await lockLocation(transaction, locationId);
  const before = await getLockedClub(context, transaction, locationId);
  const result = await change(before);
  const after = await getLockedClub(context, transaction, locationId);
  await resolveAffectedReservations(context, transaction, {before, after}, request.decision);
  return result;
}

function assertNoOverlap(ranges: OpeningSlot[]): void {
  const overlappingRange = ranges.find((range, index) =>
    ranges
      .slice(0, index)
      .some(
        other =>
          other.weekday === range.weekday && other.start < range.end && range.start < other.end,
      ),
  );
  if (overlappingRange) {
    throw new ProblemError(
      422,
      'opening_hours_overlap',
      `openingSlots overlap on weekday ${overlappingRange.weekday}`,
    );
  }
}

export async function updateClub(
  context: Context,
  request: BoardRequest,
  {decision, openingSlots, ...values}: ClubUpdate,
): Promise<Club> {
  await context.database.transaction(transaction =>
    changeSchedule(context, transaction, {...request, decision}, async club => {
      await queries.updateClubRow(transaction, club.id, {name: club.name, ...values});
      if (openingSlots) {
        assertNoOverlap(openingSlots);
        await queries.replaceOpeningSlots(transaction, club.id, openingSlots);
      }
    }),
  );
  return getClub(context, request);
}

function assertValidActiveCourts(labels: string[]): void {
  if (labels.length < 1 || labels.length > MAX_COURT_COUNT) {
    throw new ProblemError(
      422,
      'court_count_out_of_range',
      `A club must have 1 to ${MAX_COURT_COUNT} courts that are not archived`,
    );
  }
  if (new Set(labels.map(label => label.toLowerCase())).size < labels.length) {
    throw new ProblemError(409, 'court_label_taken', 'Another court of the club has this label');
  }
}

function listActiveLabels(club: Club, excludedCourtId?: string): string[] {
  return club.courts
    .filter(({id, isArchived}) => !isArchived && id !== excludedCourtId)
    .map(({label}) => label);
}

function getCourt(club: Club, courtId: string) {
  const court = club.courts.find(({id}) => id === courtId);
  if (!court) {
    throw new ProblemError(404, 'not_found', `The club has no court with the id ${courtId}`);
  }
  return court;
}

export async function createClubCourt(
  context: Context,
  request: BoardRequest,
  values: NewClubCourt,
  idempotencyKey: string | undefined,
): Promise<Club> {
  await createIdempotently(
    context,
    {userId: request.userId, idempotencyKey, resourceType: 'court'},
    transaction =>
      changeSchedule(context, transaction, request, async club => {
        assertValidActiveCourts([...listActiveLabels(club), values.label]);
        return (await createCourt(transaction, club.locationId, values)).id;
      }),
  );
  return getClub(context, request);
}

export async function updateClubCourt(
  context: Context,
  request: BoardRequest,
  courtId: string,
  {decision, ...update}: ClubCourtUpdate,
): Promise<Club> {
  await context.database.transaction(transaction =>
    changeSchedule(context, transaction, {...request, decision}, async club => {
      const {label, reservable, isArchived} = {...getCourt(club, courtId), ...update};
      assertValidActiveCourts([...listActiveLabels(club, courtId), ...(isArchived ? [] : [label])]);
      await updateCourt(transaction, courtId, {
        label,
        reservable,
        archivedAt: isArchived ? context.clock.now() : null,
      });
    }),
  );
  return getClub(context, request);
}

export async function createBlockedDates(
  context: Context,
  request: BoardRequest,
  {decision, reason, ...values}: NewBlockedDates,
  idempotencyKey: string | undefined,
): Promise<Club> {
  await createIdempotently(
    context,
    {userId: request.userId, idempotencyKey, resourceType: 'blocked_dates'},
    transaction =>
      changeSchedule(context, transaction, {...request, decision}, async club => {
        values.courtIds?.forEach(courtId => getCourt(club, courtId));
        if (values.lastDate < club.today) {
          throw new ProblemError(422, 'date_in_past', `lastDate must not be before ${club.today}`);
        }
        if (club.blockedDates.length >= MAX_BLOCK_COUNT) {
          throw new ProblemError(
            422,
            'block_limit_reached',
            `A club may have ${MAX_BLOCK_COUNT} current and future blocks`,
          );
        }
        const {id} = await queries.insertBlockedDates(transaction, {
          ...values,
          clubId: club.id,
          reason: reason || null,
        });
        return id;
      }),
  );
  return getClub(context, request);
}

export async function deleteBlockedDates(
  context: Context,
  request: BoardRequest,
  blockId: string,
): Promise<Club> {
  const locationId = await authorizeBoardMember(context.database, request);
  await queries.deleteBlockedDates(context.database, request.clubId, blockId);
  return getClubAtLocation(context, locationId);
}
