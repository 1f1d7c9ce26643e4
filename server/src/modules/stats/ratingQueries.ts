import {and, eq, gte, isNotNull, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, getFirstRow} from '../../db/database.ts';
import {gamePlayers} from '../games/tables.ts';

const isRatedGameOfUser = and(
  eq(gamePlayers.userId, sql.placeholder('userId')),
  isNotNull(gamePlayers.ratedAt),
);

const getRatingChangeQuery = definePreparedQuery(database =>
  database
    .select({
      change: sql<number>`coalesce(sum(${gamePlayers.ratingAfter} - ${gamePlayers.ratingBefore}), 0)::int`,
    })
    .from(gamePlayers)
    .where(and(isRatedGameOfUser, gte(gamePlayers.ratedAt, sql.placeholder('since'))))
    .prepare('sum_rating_changes'),
);

export async function sumRatingChanges(
  database: Database,
  userId: string,
  since: Date,
): Promise<number> {
  return getFirstRow(
    await getRatingChangeQuery(database).execute({userId, since: since.toISOString()}),
  ).change;
}

const getInitialRatingQuery = definePreparedQuery(database =>
  database
    .select({at: gamePlayers.joinedAt, rating: gamePlayers.ratingBefore})
    .from(gamePlayers)
    .where(isRatedGameOfUser)
    .orderBy(gamePlayers.ratedAt)
    .limit(1)
    .prepare('find_initial_rating'),
);

/** The rating before the player's first finished game. */
export async function findInitialRating(database: Database, userId: string) {
  return (await getInitialRatingQuery(database).execute({userId})).at(0);
}

const getRatingSamplesQuery = definePreparedQuery(database => {
  const ratings = database
    .select({
      at: sql`${gamePlayers.ratedAt}`.mapWith(gamePlayers.ratedAt).as('at'),
      rating: sql<number>`${gamePlayers.ratingAfter}`.as('rating'),
      offsetFromLatest: sql`row_number() OVER (ORDER BY ${gamePlayers.ratedAt} DESC) - 1`.as(
        'offset_from_latest',
      ),
    })
    .from(gamePlayers)
    .where(isRatedGameOfUser)
    .as('ratings');
  return database
    .select({at: ratings.at, rating: ratings.rating})
    .from(ratings)
    .where(sql`${ratings.offsetFromLatest} % ${sql.placeholder('step')} = 0`)
    .orderBy(ratings.at)
    .prepare('list_rating_samples');
});

/** The rating after the latest game and after every `step`th game before it, oldest first. */
export function listRatingSamples(database: Database, userId: string, step: number) {
  return getRatingSamplesQuery(database).execute({userId, step});
}
