import type {Context} from '../../context.ts';
import type {Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import type {StoredClub} from './clubJson.ts';
import {addLocalDays, convertToLocal} from './localTime.ts';
import * as queries from './scheduleQueries.ts';
import type {Club} from './schemas.ts';

/** Adds the club's local date and drops the blocks that are past. */
export function completeClub(row: StoredClub | undefined, now: Date): Club {
  if (!row) {
    throw new ProblemError(422, 'reservations_disabled', 'The location has no club');
  }
  const today = convertToLocal(now, row.timeZone).date;
  return {...row, today, blockedDates: row.blockedDates.filter(({lastDate}) => lastDate >= today)};
}

export async function getClubAtLocation(
  {database, clock}: Context,
  locationId: string,
): Promise<Club> {
  return completeClub(await queries.findClub(database, locationId), clock.now());
}

/**
 * The location's row guards its schedule. Bookings share that lock; a schedule change, or hiding the
 * location, holds it alone, and so sees every booking that was validated against the old schedule.
 */
export async function lockCourtSchedule(transaction: Transaction, courtId: string): Promise<void> {
  const locationId = await queries.shareCourtLocation(transaction, courtId);
  if (!locationId) {
    throw new ProblemError(404, 'not_found', 'The court does not exist or is archived');
  }
}

/** Call it after `lockLocation`. */
export async function getLockedClub(
  {clock}: Context,
  transaction: Transaction,
  locationId: string,
): Promise<Club> {
  return completeClub(await queries.findClub(transaction, locationId), clock.now());
}

export function deleteExpiredBlockedDates({database, clock}: Context): Promise<void> {
  const yesterday = addLocalDays(convertToLocal(clock.now(), 'UTC').date, -1);
  return queries.deleteBlockedDatesBefore(database, yesterday);
}
