import {startOfMonth} from 'date-fns/startOfMonth';
import {inLocalTime} from '../../clock.ts';
import type {Context} from '../../context.ts';
import {ProblemError} from '../../http/problem.ts';
import {findRankedEntry, hasLocation, listTopEntries} from './leaderboardQueries.ts';
import type {Leaderboard, Stats} from './schemas.ts';
import {findStats} from './statsQueries.ts';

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
  const row = await findStats(database, userId, monthStart);
  if (!row) {
    throw new ProblemError(401, 'unauthorized', 'The account no longer exists');
  }
  const entries = row.locationTotals;
  const sumEntries = (key: 'games' | 'wins' | 'scoreTotal' | 'endCount') =>
    entries.reduce((sum, entry) => sum + entry[key], 0);
  const games = sumEntries('games');
  const wins = sumEntries('wins');
  const endCount = sumEntries('endCount');
  return {
    rating: row.rating,
    ratingChangeThisMonth: row.ratingChange,
    games,
    wins,
    winPercentage: games === 0 ? 0 : (100 * wins) / games,
    averagePointsPerEnd: endCount === 0 ? 0 : sumEntries('scoreTotal') / endCount,
    ratingHistory: row.initialPoint ? [row.initialPoint, ...row.sampledPoints] : [],
    locations: entries.map(({locationId, locationName, rank, games}) => ({
      locationId,
      locationName,
      rank,
      games,
    })),
  };
}
