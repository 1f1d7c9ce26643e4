import {eq, sql} from 'drizzle-orm';
import {createPlaceholders, definePreparedQuery, type Executor} from '../../db/database.ts';
import {users} from '../users/tables.ts';
import type {Team} from './schemas.ts';
import {gamePlayers, leaderboardEntries} from './tables.ts';

const {placeholder} = sql;

const getRatingsQuery = definePreparedQuery(executor => {
  const sign = sql`CASE WHEN ${gamePlayers.team} = ${placeholder('winningTeam')} THEN 1 ELSE -1 END`;
  const ratedPlayers = executor.$with('rated_players').as(
    executor
      .update(gamePlayers)
      .set({
        ratingAfter: sql`${gamePlayers.ratingBefore} + ${placeholder('ratingChange')} * ${sign}`,
        ratedAt: sql`${placeholder('ratedAt')}`,
      })
      .where(eq(gamePlayers.gameId, placeholder('gameId')))
      .returning({userId: gamePlayers.userId, ratingAfter: gamePlayers.ratingAfter}),
  );
  return executor
    .with(ratedPlayers)
    .update(users)
    .set({rating: sql`${ratedPlayers.ratingAfter}`})
    .from(ratedPlayers)
    .where(eq(ratedPlayers.userId, users.id))
    .prepare('update_ratings');
});

/** Adds `ratingChange` to each winner's rating and subtracts it from each loser's. */
export async function updateRatings(
  executor: Executor,
  result: {gameId: string; winningTeam: Team; ratingChange: number; ratedAt: Date},
): Promise<void> {
  await getRatingsQuery(executor).execute(result);
}

const getIncrementQuery = definePreparedQuery(executor =>
  executor
    .insert(leaderboardEntries)
    .values(
      createPlaceholders(
        'locationId',
        'userId',
        'points',
        'wins',
        'games',
        'scoreTotal',
        'endCount',
        'reachedAt',
      ),
    )
    .onConflictDoUpdate({
      target: [leaderboardEntries.locationId, leaderboardEntries.userId],
      set: {
        points: sql`${leaderboardEntries.points} + excluded.points`,
        wins: sql`${leaderboardEntries.wins} + excluded.wins`,
        games: sql`${leaderboardEntries.games} + excluded.games`,
        scoreTotal: sql`${leaderboardEntries.scoreTotal} + excluded.score_total`,
        endCount: sql`${leaderboardEntries.endCount} + excluded.end_count`,
        reachedAt: sql`excluded.reached_at`,
      },
    })
    .prepare('increment_leaderboard_entry'),
);

/** Adds the counts in `increment` to the player's entry. */
export async function incrementLeaderboardEntry(
  executor: Executor,
  increment: typeof leaderboardEntries.$inferSelect,
): Promise<void> {
  await getIncrementQuery(executor).execute(increment);
}
