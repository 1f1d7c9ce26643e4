import {addHours} from 'date-fns/addHours';
import {subHours} from 'date-fns/subHours';
import type {Context} from '../../context.ts';
import {createRateLimitError, ProblemError} from '../../http/problem.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {getLocationDetail} from './detailService.ts';
import {listRegistrationTimes} from './queries.ts';
import type {Location, LocationInput, LocationUpdate} from './schemas.ts';
import {
  assertLocationActive,
  canEditLocation,
  createLocationWithCourts,
  lockLocation,
  updateLocationDetails,
} from './service.ts';

const MAX_LOCATION_COUNT = 20;
const LIMIT_WINDOW_HOURS = 24;

export async function registerLocation(
  context: Context,
  userId: string,
  input: LocationInput,
  idempotencyKey: string | undefined,
): Promise<Location> {
  const request = {userId, idempotencyKey, resourceType: 'location'};
  const id = await createIdempotently(context, request, async transaction => {
    const now = context.clock.now();
    const times = await listRegistrationTimes(
      transaction,
      userId,
      subHours(now, LIMIT_WINDOW_HOURS),
    );
    const limitingTime = times[MAX_LOCATION_COUNT - 1];
    if (limitingTime) {
      throw createRateLimitError(
        'location_limit_exceeded',
        `A player may register ${MAX_LOCATION_COUNT} locations in ${LIMIT_WINDOW_HOURS} hours`,
        now,
        addHours(limitingTime, LIMIT_WINDOW_HOURS),
      );
    }
    return createLocationWithCourts(transaction, {...input, createdBy: userId, createdAt: now});
  });
  return getLocationDetail(context, userId, id);
}

export async function correctLocation(
  context: Context,
  userId: string,
  locationId: string,
  update: LocationUpdate,
): Promise<Location> {
  await context.database.transaction(async transaction => {
    const location = await lockLocation(transaction, locationId);
    if (!(await canEditLocation(transaction, userId, locationId))) {
      throw new ProblemError(
        403,
        'forbidden',
        'Only the board or, without a board, the registrar may edit the location',
      );
    }
    assertLocationActive(location);
    await updateLocationDetails(transaction, locationId, update, context.clock.now());
  });
  return getLocationDetail(context, userId, locationId);
}
