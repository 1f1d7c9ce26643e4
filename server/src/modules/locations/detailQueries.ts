import {and, eq, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery} from '../../db/database.ts';
import {MAX_PAGE_SIZE} from '../../http/schemas.ts';
import type {Court, Location, LocationSummary} from './schemas.ts';
import {
  buildCanEditCondition,
  isActive,
  readSummaries,
  summaryColumns,
  summaryJson,
} from './summaryQueries.ts';
import {locations} from './tables.ts';

const userId = sql.placeholder('userId');

const courtList = sql<Court[]>`(
  SELECT coalesce(json_agg(
    json_build_object('id', courts.id, 'label', courts.label, 'reservable', courts.reservable)
    ORDER BY courts.number
  ), '[]')
  FROM courts WHERE courts.location_id = locations.id AND courts.archived_at IS NULL
)`;

const isVisiblePlayer = sql`users.id = ${userId} OR (
  NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id, blocked_id) IN ((users.id, ${userId}), (${userId}, users.id))
  ) AND (NOT users.check_ins_friends_only OR EXISTS (
    SELECT FROM friendships
    WHERE friendships.status = 'accepted'
      AND (requester_id, addressee_id) IN ((users.id, ${userId}), (${userId}, users.id))
  ))
)`;

const checkInList = sql<Location['checkIns']>`(
  SELECT coalesce(json_agg(
    json_build_object('userId', users.id, 'displayName', users.display_name, 'at', check_ins.at)
    ORDER BY check_ins.at, users.id
  ), '[]')
  FROM check_ins JOIN users ON users.id = check_ins.user_id
  WHERE check_ins.location_id = locations.id
    AND check_ins.expires_at > ${sql.placeholder('now')}
    AND users.display_name IS NOT NULL
    AND (${isVisiblePlayer})
)`;

const getDetailQuery = definePreparedQuery(database =>
  database
    .select({
      ...summaryColumns,
      address: locations.address,
      postcode: locations.postcode,
      countryCode: locations.countryCode,
      status: locations.status,
      clubId: sql<
        string | null
      >`(SELECT clubs.id FROM clubs WHERE clubs.location_id = locations.id)`,
      clubName: locations.clubName,
      sourceCredit: locations.sourceCredit,
      canEdit: sql<boolean>`${isActive} AND ${buildCanEditCondition(userId)}`,
      courts: courtList,
      checkIns: checkInList,
    })
    .from(locations)
    .where(eq(locations.id, sql.placeholder('locationId')))
    .prepare('location_detail'),
);

export async function findLocationDetail(
  database: Database,
  parameters: {locationId: string; userId: string; now: Date},
) {
  const [detail] = await getDetailQuery(database).execute(parameters);
  return detail;
}

const getEditableQuery = definePreparedQuery(database =>
  database
    .select(summaryJson)
    .from(locations)
    .where(
      and(
        sql`locations.id IN (
          SELECT id FROM locations WHERE created_by = ${userId}
          UNION SELECT location_id FROM clubs JOIN club_admins ON club_id = clubs.id WHERE user_id = ${userId}
        )`,
        isActive,
        buildCanEditCondition(userId),
      ),
    )
    .orderBy(sql`${locations.clubName} IS NULL, ${locations.createdAt} DESC, ${locations.id}`)
    .limit(MAX_PAGE_SIZE)
    .prepare('editable_locations'),
);

export function findEditableLocations(
  database: Database,
  parameters: {userId: string; now: Date},
): Promise<LocationSummary[]> {
  return readSummaries(getEditableQuery(database).execute(parameters));
}
