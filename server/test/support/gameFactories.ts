import {subHours} from 'date-fns/subHours';
import {insertStartedGame, type StartedGameValues} from '../../dev/insertStartedGame.ts';
import type {TestServer} from './testServer.ts';

export type GameValues = Pick<StartedGameValues, 'court' | 'teamA' | 'teamB'> &
  Partial<StartedGameValues>;

/** Started an hour ago and at 0–0, unless `values` says otherwise. */
export function createLiveGame(server: TestServer, values: GameValues) {
  const startedAt = subHours(server.clock.now(), 1);
  return insertStartedGame(server.database, {score: [0, 0], startedAt, ...values});
}

/** Won 13–8 by team A unless `values` has a score. Updates ratings and the leaderboard. */
export function createFinishedGame(server: TestServer, values: GameValues) {
  return createLiveGame(server, {score: [13, 8], ...values});
}

export function createAbandonedGame(server: TestServer, values: GameValues) {
  return createLiveGame(server, {score: [4, 2], isAbandoned: true, ...values});
}
