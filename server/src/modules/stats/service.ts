import {startOfMonth} from 'date-fns/startOfMonth';
import {inLocalTime} from '../../clock.ts';
import type {Context} from '../../context.ts';
import type {Database} from '../../db/database.ts';
import {ProblemError} from '../../http/problem.ts';
import {getUser} from '../users/service.ts';
import {
  findRankedEntry,
  hasLocation,
  listTopEntries,
  listUserEntries,
} from './leaderboardQueries.ts';
import {findInitialRating, listRatingSamples, sumRatingChanges} from './ratingQueries.ts';
import {type Leaderboard, MAX_RATING_POINTS, type Stats} from './schemas.ts';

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

async function listRatingHistory(
  database: Database,
  userId: string,
  gameCount: number,
): Promise<Stats['ratingHistory']> {
  const initialRating = await findInitialRating(database, userId);
  if (!initialRating) {
    return [];
  }
  const step = Math.max(1, Math.ceil(gameCount / (MAX_RATING_POINTS - 1)));
  const samples = await listRatingSamples(database, userId, step);
  return [initialRating, ...samples].map(({at, rating}) => ({at: at.toISOString(), rating}));
}

export async function getStats({database, clock}: Context, userId: string): Promise<Stats> {
  const monthStart = new Date(startOfMonth(clock.now(), {in: inLocalTime}));
  const [{rating}, ratingChangeThisMonth, entries] = await Promise.all([
    getUser(database, userId),
    sumRatingChanges(database, userId, monthStart),
    listUserEntries(database, userId),
  ]);
  const sumEntries = (key: 'games' | 'wins' | 'scoreTotal' | 'endCount') =>
    entries.reduce((sum, entry) => sum + entry[key], 0);
  const games = sumEntries('games');
  const wins = sumEntries('wins');
  const endCount = sumEntries('endCount');
  return {
    rating,
    ratingChangeThisMonth,
    games,
    wins,
    winPercentage: games === 0 ? 0 : (100 * wins) / games,
    averagePointsPerEnd: endCount === 0 ? 0 : sumEntries('scoreTotal') / endCount,
    ratingHistory: await listRatingHistory(database, userId, games),
    locations: entries.map(({wins, scoreTotal, endCount, ...locationRank}) => locationRank),
  };
}
