import type {Context} from '../../context.ts';
import type {Executor, Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import type {LocationInput} from '../locations/schemas.ts';
import {
  assertLocationFound,
  lockLocation,
  setLocationStatus,
  updateLocationDetails,
} from '../locations/service.ts';
import {cancelFutureReservationsAtLocation} from '../reservations/service.ts';
import * as queries from './moderationQueries.ts';

export {countWaitingWork, searchLocations, searchReports} from './moderationQueries.ts';

/** Returns hidden locations too. */
export async function getAnyLocation(executor: Executor, id: string) {
  const location = await queries.findLocation(executor, id);
  assertLocationFound(location);
  return location;
}

/** Returns the names of the fields that changed. */
export async function editLocation(
  {clock}: Context,
  transaction: Transaction,
  id: string,
  values: LocationInput,
): Promise<string[]> {
  const before = await lockLocation(transaction, id);
  const after = await updateLocationDetails(transaction, id, values, clock.now());
  return (Object.keys(values) as (keyof LocationInput)[]).filter(
    name => before[name] !== after[name],
  );
}

export async function hideLocation(
  context: Context,
  transaction: Transaction,
  id: string,
): Promise<void> {
  await setLocationStatus(transaction, id, 'hidden');
  await cancelFutureReservationsAtLocation(context, transaction, id);
}

export async function resolveReport(
  {clock}: Context,
  transaction: Transaction,
  id: string,
): Promise<void> {
  if (!(await queries.markReportResolved(transaction, id, clock.now()))) {
    throw new ProblemError(409, 'report_not_open', 'This report is no longer open');
  }
}
