import {randomUUID} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import {sql} from 'drizzle-orm';
import {type Database, getFirstRow} from '../src/db/database.ts';
import {insertGame} from '../src/modules/games/commandQueries.ts';
import {loadGame} from '../src/modules/games/commandService.ts';
import {selectFormat} from '../src/modules/games/lobbyRules.ts';
import {type Game, type Team, WINNING_SCORE} from '../src/modules/games/schemas.ts';
import {abandonGame, enterEnd} from '../src/modules/games/scoringService.ts';
import {ends, gamePlayers} from '../src/modules/games/tables.ts';

const MINUTES_PER_END = 4;

const MAX_GENERATED_POINTS = 4;

export interface StartedGameValues {
  court: {id: string; locationId: string};
  /** The first player of team A is the creator and has entered every end. */
  teamA: {id: string}[];
  teamB: {id: string}[];
  /** Team A's score, then team B's. A score of 13 finishes the game. */
  score: [number, number];
  startedAt: Date;
  isAbandoned?: boolean;
}

/** Ends that add up to `score`. The teams alternate, and the leading team takes the last end. */
function splitScore([scoreA, scoreB]: [number, number]) {
  const remainingPoints = {A: scoreA, B: scoreB};
  const results: {team: Team; points: number}[] = [];
  let team: Team = scoreA >= scoreB ? 'A' : 'B';
  while (remainingPoints.A + remainingPoints.B > 0) {
    const variedPoints =
      1 + ((remainingPoints.A + remainingPoints.B + results.length * 3) % MAX_GENERATED_POINTS);
    const points = Math.min(remainingPoints[team], variedPoints);
    if (points > 0) {
      remainingPoints[team] -= points;
      results.unshift({team, points});
    }
    team = team === 'A' ? 'B' : 'A';
  }
  return results;
}

/** Ends the game through the scoring service, so that ratings and leaderboards agree with it. */
export function insertStartedGame(
  database: Database,
  {court, teamA, teamB, score, startedAt, isAbandoned}: StartedGameValues,
): Promise<Game> {
  const userId = getFirstRow(teamA).id;
  const allEnds = splitScore(score).map((end, index) => ({
    ...end,
    clientId: randomUUID(),
    index: index + 1,
    enteredBy: userId,
    at: addMinutes(startedAt, (index + 1) * MINUTES_PER_END),
  }));
  const winningEnd = score.includes(WINNING_SCORE) ? allEnds.at(-1) : undefined;
  const storedEnds = allEnds.filter(end => end !== winningEnd);
  const sumPoints = (team: Team) =>
    storedEnds.reduce((sum, end) => sum + (end.team === team ? end.points : 0), 0);

  return database.transaction(async transaction => {
    const {id: gameId} = await insertGame(transaction, {
      courtId: court.id,
      locationId: court.locationId,
      format: selectFormat(teamA.length + teamB.length),
      status: 'live',
      scoreA: sumPoints('A'),
      scoreB: sumPoints('B'),
      createdBy: userId,
      createdAt: startedAt,
      startedAt,
    });
    await transaction.insert(gamePlayers).values(
      [...teamA, ...teamB].map((player, index) => ({
        gameId,
        userId: player.id,
        locationId: court.locationId,
        team: index < teamA.length ? ('A' as const) : ('B' as const),
        ratingBefore: sql`(SELECT rating FROM users WHERE id = ${player.id})`,
        joinedAt: startedAt,
        joinRevision: index,
        isActive: true,
      })),
    );
    if (storedEnds.length > 0) {
      await transaction.insert(ends).values(storedEnds.map(end => ({...end, gameId})));
    }
    const game = await loadGame(transaction, gameId);
    const scope = {transaction, game, userId, now: allEnds.at(-1)?.at ?? startedAt};
    if (winningEnd) {
      const previousEndClientId = storedEnds.at(-1)?.clientId ?? null;
      await enterEnd(scope, {...winningEnd, type: 'end_entered', gameId, previousEndClientId});
    } else if (isAbandoned) {
      await abandonGame(scope);
    }
    return loadGame(transaction, gameId);
  });
}
