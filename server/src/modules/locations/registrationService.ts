import {secondsInDay} from 'date-fns/constants';
import type {Context} from '../../context.ts';
import {createRateLimitError, ProblemError} from '../../http/problem.ts';
import {createIdempotently} from '../idempotency/service.ts';
import {getLocationDetail} from './detailService.ts';
import {findNextRegistrationTime} from './queries.ts';
import type {Location, LocationInput, LocationUpdate} from './schemas.ts';
import {
  assertLocationActive,
  canEditLocation,
  createLocationWithCourts,
  lockLocation,
  updateLocationDetails,
} from './service.ts';

const REGISTRATION_LIMIT = {maxCount: 20, windowSeconds: secondsInDay};

export async function registerLocation(
  context: Context,
  userId: string,
  input: LocationInput,
  idempotencyKey: string | undefined,
): Promise<Location> {
  const request = {userId, idempotencyKey, resourceType: 'location'};
  const id = await createIdempotently(context, request, async transaction => {
    const now = context.clock.now();
    const retryAt = await findNextRegistrationTime(transaction, userId, REGISTRATION_LIMIT, now);
    if (retryAt) {
      throw createRateLimitError(
        'location_limit_exceeded',
        `A player may register ${REGISTRATION_LIMIT.maxCount} locations in 24 hours`,
        now,
        retryAt,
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
