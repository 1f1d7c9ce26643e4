import {insertCommand} from './commandQueries.ts';
import {type CommandScope, createRefusal} from './commandService.ts';
import {calculateRatingChange} from './rating.ts';
import {incrementLeaderboardEntry, updateRatings} from './resultQueries.ts';
import {
  type EndEnteredCommand,
  type EndUndoneCommand,
  type Game,
  type Team,
  WINNING_SCORE,
} from './schemas.ts';
import * as queries from './scoringQueries.ts';

const LEADERBOARD_POINTS_PER_GAME = 1;
const LEADERBOARD_POINTS_PER_WIN = 3;

const SCORE_KEYS = {A: 'scoreA', B: 'scoreB'} as const;

function addPoints({scoreA, scoreB}: Game, team: Team, points: number): queries.Scores {
  return team === 'A' ? {scoreA: scoreA + points, scoreB} : {scoreA, scoreB: scoreB + points};
}

function assertLive(game: Game): void {
  if (game.status !== 'live') {
    throw createRefusal('game_not_live', `Expected status live, received ${game.status}`, game);
  }
}

/** `game` is the state before the winning end. */
async function finishGame(
  {transaction, game, now}: CommandScope,
  winningTeam: Team,
  scores: queries.Scores,
): Promise<void> {
  const ratingChange = calculateRatingChange(game.players, winningTeam);
  const leaderboardIncrements = game.players.flatMap(({userId, team}) => {
    if (!userId || !team) {
      return [];
    }
    const wins = team === winningTeam ? 1 : 0;
    return {
      locationId: game.locationId,
      userId,
      points: LEADERBOARD_POINTS_PER_GAME + wins * LEADERBOARD_POINTS_PER_WIN,
      wins,
      games: 1,
      scoreTotal: scores[SCORE_KEYS[team]],
      endCount: game.ends.length + 1,
      reachedAt: now,
    };
  });
  await Promise.all([
    queries.endGame(transaction, {gameId: game.id, status: 'finished', endedAt: now, ...scores}),
    updateRatings(transaction, {gameId: game.id, winningTeam, ratingChange, ratedAt: now}),
    ...leaderboardIncrements.map(increment => incrementLeaderboardEntry(transaction, increment)),
  ]);
}

export async function enterEnd(scope: CommandScope, command: EndEnteredCommand): Promise<void> {
  const {transaction, game, userId, now} = scope;
  const {clientId, index, previousEndClientId, team, points} = command;
  // Before the status, so that the second entry of a winning end is recognized as a duplicate.
  if (index <= game.ends.length) {
    throw createRefusal('already_entered', `The game has an end with index ${index}`, game);
  }
  assertLive(game);
  if (
    index !== game.ends.length + 1 ||
    previousEndClientId !== (game.ends.at(-1)?.clientId ?? null)
  ) {
    throw createRefusal(
      'index_mismatch',
      'index and previousEndClientId do not follow the last end',
      game,
    );
  }
  const scores = addPoints(game, team, points);
  const score = scores[SCORE_KEYS[team]];
  if (score > WINNING_SCORE) {
    throw createRefusal('score_limit_exceeded', `Score ${score} exceeds ${WINNING_SCORE}`, game);
  }

  const end = {gameId: game.id, clientId, index, team, points, enteredBy: userId, at: now};
  await Promise.all([
    queries.insertEnd(transaction, end),
    score === WINNING_SCORE
      ? finishGame(scope, team, scores)
      : queries.updateScores(transaction, game.id, scores),
  ]);
}

export async function undoEnd(
  {transaction, game, userId}: CommandScope,
  {endClientId}: EndUndoneCommand,
): Promise<void> {
  const end = game.ends.find(({clientId}) => clientId === endClientId);
  if (!end) {
    // The end may still be in transit. With its clientId recorded, it arrives as a repeat and changes nothing.
    await insertCommand(transaction, {gameId: game.id, clientId: endClientId, userId});
    return;
  }
  assertLive(game);
  if (end.index !== game.ends.length) {
    throw createRefusal(
      'not_last_end',
      `End ${end.index} is not the last of ${game.ends.length}`,
      game,
    );
  }
  if (userId !== end.enteredBy && userId !== game.createdBy) {
    throw createRefusal(
      'undo_not_allowed',
      'The sender neither entered the end nor created the game',
      game,
    );
  }
  await queries.deleteEnd(transaction, game.id, end.index);
  await queries.updateScores(transaction, game.id, addPoints(game, end.team, -end.points));
}

export async function abandonGame({transaction, game, now}: CommandScope): Promise<void> {
  if (game.status === 'abandoned') {
    return;
  }
  assertLive(game);
  const {id: gameId, scoreA, scoreB} = game;
  await queries.endGame(transaction, {gameId, status: 'abandoned', endedAt: now, scoreA, scoreB});
}
