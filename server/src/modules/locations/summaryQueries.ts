import {type SQL, sql} from 'drizzle-orm';
import {buildJsonObject} from '../../db/json.ts';
import type {LocationSummary} from './schemas.ts';
import {locations} from './tables.ts';

/** A literal, since PostgreSQL cannot match a parameter to the predicate of a partial index. */
export const isActive = sql`locations.status = 'active'`;

/** The fields of a `LocationSummary`. The statement takes the placeholder `now`. */
export const summaryColumns = {
  id: locations.id,
  name: locations.name,
  city: locations.city,
  lat: locations.lat,
  lon: locations.lon,
  courtCount: locations.courtCount,
  surface: locations.surface,
  isClub: locations.isClub,
  usesReservations: locations.usesReservations,
  checkInCount: sql<number>`(
    SELECT count(*)::int FROM check_ins
    WHERE check_ins.location_id = locations.id AND check_ins.expires_at > ${sql.placeholder('now')}
  )`,
};

/** The same fields as one JSON value. */
export const summaryJson = {
  summary: buildJsonObject<LocationSummary>(summaryColumns).as('summary'),
};

export async function readSummaries(
  rows: Promise<{summary: LocationSummary}[]>,
): Promise<LocationSummary[]> {
  return (await rows).map(row => row.summary);
}

/** True for a member of the location's board or, while it has no board, for its registrar. */
export function buildCanEditCondition(userId: unknown): SQL<boolean> {
  return sql<boolean>`coalesce(
    (SELECT bool_or(club_admins.user_id = ${userId}) FROM clubs
      JOIN club_admins ON club_admins.club_id = clubs.id WHERE clubs.location_id = locations.id),
    locations.created_by = ${userId},
    false
  )`;
}
