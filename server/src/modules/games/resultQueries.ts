import {and, eq, sql} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import {users} from '../users/tables.ts';
import type {Team} from './schemas.ts';
import {gamePlayers, leaderboardEntries} from './tables.ts';

/** Adds `ratingChange` to each winner's rating and subtracts it from each loser's. */
export async function updateRatings(
  executor: Executor,
  gameId: string,
  winningTeam: Team,
  ratingChange: number,
  ratedAt: Date,
): Promise<void> {
  const sign = sql`CASE WHEN ${gamePlayers.team} = ${winningTeam} THEN 1 ELSE -1 END`;
  await executor
    .update(gamePlayers)
    .set({ratingAfter: sql`${gamePlayers.ratingBefore} + ${ratingChange} * ${sign}`, ratedAt})
    .where(eq(gamePlayers.gameId, gameId));
  await executor
    .update(users)
    .set({rating: sql`${gamePlayers.ratingAfter}`})
    .from(gamePlayers)
    .where(and(eq(gamePlayers.gameId, gameId), eq(gamePlayers.userId, users.id)));
}

/** Adds the counts in `increments` to the players' entries. */
export async function incrementLeaderboardEntries(
  executor: Executor,
  increments: (typeof leaderboardEntries.$inferInsert)[],
): Promise<void> {
  await executor
    .insert(leaderboardEntries)
    .values(increments)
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
    });
}
