import {subDays} from 'date-fns/subDays';
import type {Context} from '../../src/context.ts';
import {getFirstRow} from '../../src/db/database.ts';
import {WINNING_SCORE} from '../../src/modules/games/schemas.ts';
import {insertStartedGame} from '../insertStartedGame.ts';
import type {DemoData} from './demoData.ts';
import type {DemoLocations} from './locations.ts';
import type {DemoPlayers} from './players.ts';

type TeamKeys = (keyof DemoPlayers)[];

const DAYS_BETWEEN_GAMES = 2;

// Oldest first. A game in which no team reached 13 was abandoned.
const GAMES: [keyof DemoLocations, TeamKeys, TeamKeys, [number, number]][] = [
  ['sarphatipark', ['joris'], ['luc'], [13, 6]],
  ['sarphatipark', ['joris', 'anouk'], ['sanne', 'maud'], [13, 9]],
  ['amstel', ['henk', 'piet'], ['luc', 'fatima'], [13, 7]],
  ['museumplein', ['sanne'], ['luc'], [13, 10]],
  ['sarphatipark', ['joris', 'maud', 'piet'], ['anouk', 'luc', 'fatima'], [13, 11]],
  ['museumplein', ['sanne', 'anouk'], ['maud', 'fatima'], [13, 4]],
  ['sarphatipark', ['anouk'], ['piet'], [13, 5]],
  ['amstel', ['henk'], ['sanne'], [13, 12]],
  ['sarphatipark', ['joris', 'anouk'], ['henk', 'piet'], [13, 8]],
  ['sarphatipark', ['sanne', 'fatima'], ['luc', 'maud'], [13, 7]],
  ['oosterpark', ['sanne'], ['maud'], [5, 3]],
  ['museumplein', ['joris'], ['sanne'], [11, 13]],
  ['sarphatipark', ['maud', 'anouk', 'joris'], ['sanne', 'luc', 'piet'], [13, 10]],
  ['oosterpark', ['fatima'], ['maud'], [13, 2]],
  ['museumplein', ['sanne', 'piet'], ['anouk', 'henk'], [13, 9]],
  ['sarphatipark', ['sanne', 'maud'], ['joris', 'anouk'], [13, 8]],
];

export async function insertDemoGames(
  {database, clock}: Context,
  {players, locations}: DemoData,
): Promise<void> {
  for (const [index, [locationKey, teamA, teamB, score]] of GAMES.entries()) {
    await insertStartedGame(database, {
      court: getFirstRow(locations[locationKey].courts),
      teamA: teamA.map(key => players[key]),
      teamB: teamB.map(key => players[key]),
      score,
      startedAt: subDays(clock.now(), (GAMES.length - index) * DAYS_BETWEEN_GAMES - 1),
      isAbandoned: !score.includes(WINNING_SCORE),
    });
  }
}
