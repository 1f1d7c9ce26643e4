import {sql} from 'drizzle-orm';
import {acquireAdvisoryLock, type Executor, type Transaction} from '../../db/database.ts';
import type {LocationInput} from '../locations/schemas.ts';
import {locations} from '../locations/tables.ts';

/** Serializes imports until the transaction ends, so that each sees the locations of the one before. */
export function lockImports(transaction: Transaction): Promise<void> {
  return acquireAdvisoryLock(transaction, 'location_import');
}

/** Hidden locations included, so that an import does not bring them back. */
export function listLocationPositions(executor: Executor) {
  const {name, lat, lon} = locations;
  return executor.select({name, lat, lon}).from(locations);
}

export async function insertLocationsWithCourts(
  transaction: Transaction,
  inputs: LocationInput[],
  sourceCredit: string | null,
  createdAt: Date,
): Promise<void> {
  await transaction.execute(sql`
    WITH inserted AS (
      INSERT INTO locations
        (name, address, postcode, city, country_code, lat, lon, court_count, surface, is_club, source_credit, created_at)
      SELECT input.*, ${sourceCredit}::text, ${createdAt}::timestamptz
      FROM json_to_recordset(${JSON.stringify(inputs)}) AS input (
        name text, address text, postcode text, city text, "countryCode" text,
        lat float8, lon float8, "courtCount" int, surface text, "isClub" boolean
      )
      RETURNING id, court_count
    )
    INSERT INTO courts (location_id, number, label)
    SELECT id, number, number::text FROM inserted, generate_series(1, court_count) AS number`);
}
