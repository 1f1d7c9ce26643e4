import {type Executor, getFirstRow, type Transaction} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import type {CountryCode} from '../../http/schemas.ts';
import {normalizePostcode} from '../geocoding/postcode.ts';
import {isInRegion} from '../geocoding/service.ts';
import type {Position} from './distance.ts';
import {
  findAndLockLocation,
  findCourtWithLocation,
  findLocation,
  insertCourts,
  insertLocation,
  isLocationEditor,
  listCourts,
  recountCourts,
  updateCourtRows,
  updateLocationRow,
} from './queries.ts';
import type {LocationInput, LocationUpdate} from './schemas.ts';
import type {CourtRow, LocationRow} from './tables.ts';

export function assertLocationFound<Row>(location: Row | undefined): asserts location is Row {
  if (!location) {
    throw new ProblemError(404, 'not_found', 'The location does not exist');
  }
}

export function assertLocationActive(location: LocationRow): void {
  if (location.status === 'hidden') {
    throw new ProblemError(422, 'location_hidden', 'The location is hidden');
  }
}

function assertInRegion(position: Position): void {
  if (!isInRegion(position)) {
    throw new ProblemError(
      422,
      'position_outside_region',
      'lat and lon must lie in or near the Netherlands or Belgium',
    );
  }
}

function parsePostcode(countryCode: CountryCode, text: string): string {
  const postcode = normalizePostcode(countryCode, text);
  if (!postcode) {
    const message = `Must be a postcode such as ${countryCode === 'NL' ? '1234 AB' : '1000'}`;
    throw new ProblemError(400, 'invalid_request', `postcode: ${message}`, {
      errors: [{field: 'postcode', message}],
    });
  }
  return postcode;
}

export async function getActiveLocation(executor: Executor, id: string): Promise<LocationRow> {
  const location = await findLocation(executor, id);
  assertLocationFound(location);
  assertLocationActive(location);
  return location;
}

/** Serializes the changes to a location and its courts. */
export async function lockLocation(transaction: Transaction, id: string): Promise<LocationRow> {
  const location = await findAndLockLocation(transaction, id);
  assertLocationFound(location);
  return location;
}

export async function getCourtWithLocation(
  executor: Executor,
  courtId: string,
): Promise<{court: CourtRow; location: LocationRow}> {
  const row = await findCourtWithLocation(executor, courtId);
  if (!row || row.court.archivedAt) {
    throw new ProblemError(404, 'not_found', 'The court does not exist or is archived');
  }
  assertLocationActive(row.location);
  return row;
}

/** True for a member of the location's board or, while it has no board, for its registrar. */
export function canEditLocation(
  executor: Executor,
  userId: string,
  locationId: string,
): Promise<boolean> {
  return isLocationEditor(executor, userId, locationId);
}

/** Archives the last courts, or restores archived ones, whose stickers then work again, before it adds new ones. */
async function resizeCourts(
  transaction: Transaction,
  locationId: string,
  courtCount: number,
  now: Date,
): Promise<void> {
  const courts = await listCourts(transaction, locationId);
  const courtIds = courts
    .toSorted((left, right) => Number(!!left.archivedAt) - Number(!!right.archivedAt))
    .map(court => court.id);
  const currentCount = courts.filter(court => !court.archivedAt).length;
  if (courtCount < currentCount) {
    await updateCourtRows(transaction, courtIds.slice(courtCount, currentCount), {archivedAt: now});
    return;
  }
  if (currentCount < courts.length) {
    await updateCourtRows(transaction, courtIds.slice(currentCount, courtCount), {
      archivedAt: null,
    });
  }
  if (courtCount > courts.length) {
    const newCourts = Array.from({length: courtCount - courts.length}, (_, index) => {
      const number = courts.length + index + 1;
      return {locationId, number, label: String(number)};
    });
    await insertCourts(transaction, newCourts);
  }
}

export async function createLocationWithCourts(
  transaction: Transaction,
  values: LocationInput & {createdBy: string; createdAt: Date},
): Promise<string> {
  const postcode = parsePostcode(values.countryCode, values.postcode);
  assertInRegion(values);
  const id = await insertLocation(transaction, {...values, postcode});
  await resizeCourts(transaction, id, values.courtCount, values.createdAt);
  return id;
}

/** Checks the values but not the caller's access. `now` is the time at which surplus courts are archived. */
export async function updateLocationDetails(
  transaction: Transaction,
  id: string,
  values: LocationUpdate,
  now: Date,
): Promise<LocationRow> {
  const location = await lockLocation(transaction, id);
  const {
    lat = location.lat,
    lon = location.lon,
    countryCode = location.countryCode,
    postcode = location.postcode,
    courtCount = location.courtCount,
    isClub = location.isClub,
  } = values;
  const hasClub = location.clubName !== null;
  // An imported Dutch postcode may lack its letters, which must not block other corrections.
  const isSamePostcode = postcode === location.postcode && countryCode === location.countryCode;
  const normalizedPostcode = isSamePostcode ? postcode : parsePostcode(countryCode, postcode);
  assertInRegion({lat, lon});
  if (courtCount !== location.courtCount) {
    if (hasClub) {
      throw new ProblemError(
        422,
        'courts_managed_by_club',
        "courtCount cannot be changed, because the club's dashboard manages the courts",
      );
    }
    await resizeCourts(transaction, id, courtCount, now);
  }
  return updateLocationRow(transaction, id, {
    ...values,
    postcode: normalizedPostcode,
    isClub: isClub || hasClub,
  });
}

/** Does not check the caller's access. */
export async function setLocationStatus(
  transaction: Transaction,
  id: string,
  status: LocationRow['status'],
): Promise<LocationRow> {
  await lockLocation(transaction, id);
  return updateLocationRow(transaction, id, {status});
}

/** Adds a court after the last one. Its label defaults to its number. */
export async function createCourt(
  transaction: Transaction,
  locationId: string,
  values: Partial<Pick<CourtRow, 'label' | 'reservable'>>,
): Promise<CourtRow> {
  await lockLocation(transaction, locationId);
  const number = (await listCourts(transaction, locationId)).length + 1;
  const label = values.label ?? String(number);
  const court = getFirstRow(
    await insertCourts(transaction, [{...values, locationId, number, label}]),
  );
  await recountCourts(transaction, locationId);
  return court;
}

export async function updateCourt(
  transaction: Transaction,
  courtId: string,
  values: Partial<Pick<CourtRow, 'label' | 'reservable' | 'archivedAt'>>,
): Promise<CourtRow> {
  const row = await findCourtWithLocation(transaction, courtId);
  if (!row) {
    throw new ProblemError(404, 'not_found', 'The court does not exist');
  }
  if (Object.values(values).every(value => value === undefined)) {
    return row.court;
  }
  await lockLocation(transaction, row.location.id);
  const court = getFirstRow(await updateCourtRows(transaction, [courtId], values));
  await recountCourts(transaction, row.location.id);
  return court;
}
