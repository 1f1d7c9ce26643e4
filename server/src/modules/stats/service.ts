import {startOfMonth} from 'date-fns/startOfMonth';
import {inLocalTime} from '../../clock.ts';
import type {Context} from '../../context.ts';
import {ProblemError} from '../../http/problem.ts';
import {
  findRankedEntry,
  hasLocation,
  listTopEntries,
  listUserEntries,
} from './leaderboardQueries.ts';
import {findRatingSummary} from './ratingQueries.ts';
import type {Leaderboard, Stats} from './schemas.ts';

export async function getLeaderboard(
  {database}: Context,
  userId: string,
  locationId: string,
): Promise<Leaderboard> {
  const [topEntries, ranked] = await Promise.all([
    listTopEntries(database, locationId),
    findRankedEntry(database, locationId, userId),
  ]);
  if (topEntries.length === 0 && !(await hasLocation(database, locationId))) {
    throw new ProblemError(404, 'not_found', `No location has id ${locationId}`);
  }
  return {
    items: topEntries.map((entry, index) => ({rank: index + 1, ...entry})),
    ownEntry: ranked?.entry ?? null,
    nextPlayer: ranked?.nextEntry
      ? {
          displayName: ranked.nextEntry.displayName,
          pointsToPass: ranked.nextEntry.points - ranked.entry.points + 1,
        }
      : null,
  };
}

export async function getStats({database, clock}: Context, userId: string): Promise<Stats> {
  const monthStart = new Date(startOfMonth(clock.now(), {in: inLocalTime}));
  const entries = await listUserEntries(database, userId);
  const sumEntries = (key: 'games' | 'wins' | 'scoreTotal' | 'endCount') =>
    entries.reduce((sum, entry) => sum + entry[key], 0);
  const games = sumEntries('games');
  const wins = sumEntries('wins');
  const endCount = sumEntries('endCount');
  const summary = await findRatingSummary(database, userId, games, monthStart);
  if (!summary) {
    throw new ProblemError(401, 'unauthorized', 'The account no longer exists');
  }
  return {
    rating: summary.rating,
    ratingChangeThisMonth: summary.ratingChange,
    games,
    wins,
    winPercentage: games === 0 ? 0 : (100 * wins) / games,
    averagePointsPerEnd: endCount === 0 ? 0 : sumEntries('scoreTotal') / endCount,
    ratingHistory: summary.samples.map(([time, rating]) => ({
      at: new Date(time).toISOString(),
      rating,
    })),
    locations: entries.map(({wins, scoreTotal, endCount, ...locationRank}) => locationRank),
  };
}
