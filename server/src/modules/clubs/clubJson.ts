import {sql} from 'drizzle-orm';
import {buildJsonObject} from '../../db/json.ts';
import type {Club} from './schemas.ts';
import {clubs} from './tables.ts';

export type StoredClub = Omit<Club, 'today'>;

/** A row of `clubs` with its courts, hours and blocks, all from one snapshot. */
export const clubJson = buildJsonObject<StoredClub>({
  id: clubs.id,
  name: clubs.name,
  locationId: clubs.locationId,
  usesReservations: clubs.usesReservations,
  needsSetup: clubs.needsSetup,
  slotMinutes: clubs.slotMinutes,
  timeZone: clubs.timeZone,
  isLocationHidden: sql`(SELECT status = 'hidden' FROM locations WHERE id = clubs.location_id)`,
  courts: sql`ARRAY(
    SELECT court FROM (
      SELECT id, label, reservable, archived_at IS NOT NULL AS "isArchived"
      FROM courts WHERE location_id = clubs.location_id ORDER BY number
    ) court)`,
  openingSlots: sql`ARRAY(
    SELECT slot FROM (
      SELECT weekday, left(start::text, 5) AS start, left("end"::text, 5) AS "end"
      FROM opening_slots WHERE club_id = clubs.id ORDER BY weekday, start
    ) slot)`,
  blockedDates: sql`ARRAY(
    SELECT block FROM (
      SELECT id, first_date AS "firstDate", last_date AS "lastDate", court_ids AS "courtIds", reason
      FROM blocked_dates WHERE club_id = clubs.id ORDER BY first_date, id
    ) block)`,
});
