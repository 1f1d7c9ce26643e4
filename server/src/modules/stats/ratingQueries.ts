import {eq, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery} from '../../db/database.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import {users} from '../users/tables.ts';
import {MAX_RATING_POINTS} from './schemas.ts';

type RatingSample = [epochMilliseconds: number, rating: number];

const ratedGames = sql`game_players WHERE user_id = users.id AND rated_at IS NOT NULL`;

const getSummaryQuery = definePreparedQuery(database =>
  database
    .select({
      rating: users.rating,
      ratingChange: sql<number>`(
        SELECT coalesce(sum(rating_after - rating_before), 0)::int
        FROM ${ratedGames} AND rated_at >= ${createOpaqueParameter('since', 'timestamptz')})`,
      initialSample: sql<RatingSample | null>`(
        SELECT json_build_array(extract(epoch FROM joined_at) * 1000, rating_before)
        FROM ${ratedGames} ORDER BY rated_at LIMIT 1)`,
      samples: sql<RatingSample[]>`(
        SELECT coalesce(json_agg(json_build_array(extract(epoch FROM rated_at) * 1000, rating_after) ORDER BY rated_at), '[]')
        FROM (
          SELECT rated_at, rating_after, row_number() OVER (ORDER BY rated_at DESC ROWS UNBOUNDED PRECEDING) - 1 AS offset_from_latest
          FROM ${ratedGames}
        ) AS ratings
        WHERE offset_from_latest % ${sql.placeholder('step')} = 0)`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_rating_summary'),
);

/**
 * The current rating, its change from `since`, and at most `MAX_RATING_POINTS` samples, oldest first:
 * the rating before the first game, and after evenly spaced games up to the latest.
 */
export async function findRatingSummary(
  database: Database,
  userId: string,
  gameCount: number,
  since: Date,
) {
  const step = Math.max(1, Math.ceil(gameCount / (MAX_RATING_POINTS - 1)));
  const [row] = await getSummaryQuery(database).execute({userId, step, since});
  return (
    row && {
      rating: row.rating,
      ratingChange: row.ratingChange,
      samples: row.initialSample ? [row.initialSample, ...row.samples] : [],
    }
  );
}
