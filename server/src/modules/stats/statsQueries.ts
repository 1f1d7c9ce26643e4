import {eq, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery} from '../../db/database.ts';
import {formatTimestamp} from '../../db/json.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import {users} from '../users/tables.ts';
import {rank} from './leaderboardQueries.ts';
import {MAX_RATING_POINTS, type Stats} from './schemas.ts';

type RatingPoint = Stats['ratingHistory'][number];
type LocationTotals = Stats['locations'][number] &
  Record<'wins' | 'scoreTotal' | 'endCount', number>;

const ratedGames = sql`game_players WHERE user_id = users.id AND rated_at IS NOT NULL`;

const ratingChange = sql<number>`(
  SELECT coalesce(sum(rating_after - rating_before), 0)::int
  FROM ${ratedGames} AND rated_at >= ${createOpaqueParameter('since', 'timestamptz')})`;

/** The rating before the first game. */
const initialPoint = sql<RatingPoint | null>`(
  SELECT row_to_json(point) FROM (
    SELECT ${formatTimestamp(sql`joined_at`)} AS at, rating_before AS rating
    FROM ${ratedGames} ORDER BY rated_at LIMIT 1
  ) point)`;

/** The rating after evenly spaced games up to the latest, oldest first. */
const sampledPoints = sql<RatingPoint[]>`to_json(ARRAY(
  SELECT point FROM (
    SELECT ${formatTimestamp(sql`times[index]`)} AS at, ratings[index] AS rating
    FROM (
      SELECT array_agg(rated_at) AS times, array_agg(rating_after) AS ratings, count(*)::int AS game_count
      FROM (SELECT rated_at, rating_after FROM ${ratedGames} ORDER BY rated_at) ordered
    ) history,
      generate_series(game_count, 1, -1 - (game_count - 1) / ${sql.raw(String(MAX_RATING_POINTS - 1))}) AS index
    ORDER BY index
  ) point))`;

const locationTotals = sql<LocationTotals[]>`to_json(ARRAY(
  SELECT entry FROM (
    SELECT location_id AS "locationId", (SELECT name FROM locations WHERE id = location_id) AS "locationName",
      ${rank} AS rank, games, wins, score_total AS "scoreTotal", end_count AS "endCount"
    FROM leaderboard_entries WHERE user_id = users.id
    ORDER BY rank, games DESC, "locationName"
  ) entry))`;

const getStatsQuery = definePreparedQuery(database =>
  database
    .select({rating: users.rating, ratingChange, initialPoint, sampledPoints, locationTotals})
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_stats'),
);

/** `ratingChange` covers the games that finished from `since`. */
export async function findStats(database: Database, userId: string, since: Date) {
  const [row] = await getStatsQuery(database).execute({userId, since});
  return row;
}
