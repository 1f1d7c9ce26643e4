import {and, asc, desc, eq, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery} from '../../db/database.ts';
import {appendLimit} from '../../db/planning.ts';
import {leaderboardEntries as entries} from '../games/tables.ts';
import {locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';
import {LEADERBOARD_SIZE} from './schemas.ts';

/** The rows, aliased `other`, that rank above the enclosing query's entry. */
const higherEntries = sql`
  leaderboard_entries other
  WHERE other.location_id = ${entries.locationId}
    AND (other.points, other.wins) >= (${entries.points}, ${entries.wins})
    AND ((other.points, other.wins) <> (${entries.points}, ${entries.wins})
      OR (other.reached_at, other.user_id) < (${entries.reachedAt}, ${entries.userId}))`;

export const rank = sql<number>`(SELECT count(*)::int + 1 FROM ${higherEntries})`;

const entryColumns = {
  userId: entries.userId,
  displayName: users.displayName,
  points: entries.points,
  wins: entries.wins,
  games: entries.games,
};

const getTopEntriesQuery = definePreparedQuery(database =>
  database
    .select(entryColumns)
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .where(eq(entries.locationId, sql.placeholder('locationId')))
    .orderBy(
      desc(entries.points),
      desc(entries.wins),
      entries.reachedAt,
      appendLimit(asc(entries.userId), LEADERBOARD_SIZE),
    )
    .prepare('list_top_leaderboard_entries'),
);

export function listTopEntries(database: Database, locationId: string) {
  return getTopEntriesQuery(database).execute({locationId});
}

const getRankedEntryQuery = definePreparedQuery(database =>
  database
    .select({
      entry: {rank, ...entryColumns},
      nextEntry: sql<{displayName: string | null; points: number} | null>`(
        SELECT json_build_object(
          'displayName', (SELECT display_name FROM users WHERE id = other.user_id),
          'points', other.points
        )
        FROM ${higherEntries}
        ORDER BY other.points, other.wins, other.reached_at DESC, other.user_id DESC
        LIMIT 1
      )`,
    })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .where(
      and(
        eq(entries.locationId, sql.placeholder('locationId')),
        eq(entries.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('find_ranked_leaderboard_entry'),
);

/** The player's entry and the one that ranks directly above it. */
export async function findRankedEntry(database: Database, locationId: string, userId: string) {
  return (await getRankedEntryQuery(database).execute({locationId, userId})).at(0);
}

export async function hasLocation(database: Database, locationId: string): Promise<boolean> {
  return (await database.$count(locations, eq(locations.id, locationId))) > 0;
}
