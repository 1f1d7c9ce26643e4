import {randomUUID} from 'node:crypto';
import {addHours} from 'date-fns/addHours';
import type {Context} from '../../context.ts';
import type {Executor} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {createAndReadIdempotently} from '../idempotency/service.ts';
import {calculateDistanceMeters, type Position} from '../locations/distance.ts';
import {getActiveLocation} from '../locations/service.ts';
import {
  deleteCheckIn,
  deleteCheckInsExpiredAt,
  findCurrentCheckIn,
  upsertCheckIn,
} from './queries.ts';
import type {CheckIn, CheckInInput, PositionFix} from './schemas.ts';

const MAX_DISTANCE_METERS = 200;
const MAX_ACCURACY_METERS = 100;
const DURATION_HOURS = 3;

export function assertWithinRange(location: Position, fix: PositionFix): void {
  if (fix.accuracyMeters > MAX_ACCURACY_METERS) {
    throw new ProblemError(
      422,
      'position_inaccurate',
      `accuracyMeters must be at most ${MAX_ACCURACY_METERS}`,
    );
  }
  // Rounded to millimeters first, so that floating-point error cannot refuse exactly 200 m.
  const distanceMeters = Math.ceil(
    Math.round(calculateDistanceMeters(location, fix) * 1000) / 1000,
  );
  if (distanceMeters > MAX_DISTANCE_METERS) {
    throw new ProblemError(
      422,
      'distance_exceeded',
      `The position is ${distanceMeters} m from the location; the maximum is ${MAX_DISTANCE_METERS} m`,
      {distanceMeters},
    );
  }
}

async function readCheckIn(executor: Executor, userId: string, now: Date): Promise<CheckIn | null> {
  const checkIn = await findCurrentCheckIn(executor, userId, now);
  return checkIn
    ? {...checkIn, at: checkIn.at.toISOString(), expiresAt: checkIn.expiresAt.toISOString()}
    : null;
}

export function getCurrentCheckIn(
  {database, clock}: Context,
  userId: string,
): Promise<CheckIn | null> {
  return readCheckIn(database, userId, clock.now());
}

/** Replaces the player's previous check-in. The fix is measured and then discarded. */
export async function createCheckIn(
  context: Context,
  userId: string,
  {locationId, ...fix}: CheckInInput,
  idempotencyKey: string | undefined,
): Promise<CheckIn> {
  const request = {userId, idempotencyKey, resourceType: 'check-in'};
  const checkIn = await createAndReadIdempotently(context, request, {
    async create(transaction) {
      assertWithinRange(await getActiveLocation(transaction, locationId), fix);
      const id = randomUUID();
      const at = context.clock.now();
      await upsertCheckIn(transaction, {
        id,
        userId,
        locationId,
        at,
        expiresAt: addHours(at, DURATION_HOURS),
      });
      return id;
    },
    async read(transaction) {
      const currentCheckIn = await readCheckIn(transaction, userId, context.clock.now());
      if (!currentCheckIn) {
        // Throws, and so keeps the previous check-in, if the location was hidden during the upsert.
        await getActiveLocation(transaction, locationId);
      }
      return currentCheckIn;
    },
  });
  if (!checkIn) {
    throw new ProblemError(404, 'not_found', 'The check-in of this request has already ended');
  }
  return checkIn;
}

export function deleteCurrentCheckIn({database}: Context, userId: string): Promise<void> {
  return deleteCheckIn(database, userId);
}

export function deleteExpiredCheckIns({database, clock}: Context): Promise<void> {
  return deleteCheckInsExpiredAt(database, clock.now());
}
