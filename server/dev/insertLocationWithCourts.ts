import {type Executor, getFirstRow} from '../src/db/database.ts';
import {
  type CourtRow,
  courts,
  type LocationRow,
  locations,
} from '../src/modules/locations/tables.ts';

export type LocationWithCourts = LocationRow & {courts: CourtRow[]};

/** Writes the rows directly, for demo data and tests. */
export async function insertLocationWithCourts(
  executor: Executor,
  values: typeof locations.$inferInsert,
): Promise<LocationWithCourts> {
  const location = getFirstRow(await executor.insert(locations).values(values).returning());
  const courtValues = Array.from({length: location.courtCount}, (_, index) => ({
    locationId: location.id,
    number: index + 1,
    label: String(index + 1),
  }));
  return {...location, courts: await executor.insert(courts).values(courtValues).returning()};
}
