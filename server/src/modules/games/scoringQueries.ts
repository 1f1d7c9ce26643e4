import {and, eq, sql} from 'drizzle-orm';
import {createPlaceholders, definePreparedQuery, type Executor} from '../../db/database.ts';
import {nextRevision} from './commandQueries.ts';
import {ends, gamePlayers, type GameRow, games} from './tables.ts';

export type Scores = Pick<GameRow, 'scoreA' | 'scoreB'>;

const {placeholder} = sql;

const scoreUpdate = {
  scoreA: sql`${placeholder('scoreA')}`,
  scoreB: sql`${placeholder('scoreB')}`,
  revision: nextRevision,
};

const getInsertEndQuery = definePreparedQuery(executor =>
  executor
    .insert(ends)
    .values(createPlaceholders('gameId', 'index', 'clientId', 'team', 'points', 'enteredBy', 'at'))
    .prepare('insert_end'),
);

export async function insertEnd(executor: Executor, end: typeof ends.$inferSelect): Promise<void> {
  await getInsertEndQuery(executor).execute(end);
}

export async function deleteEnd(executor: Executor, gameId: string, index: number): Promise<void> {
  await executor.delete(ends).where(and(eq(ends.gameId, gameId), eq(ends.index, index)));
}

const getScoresQuery = definePreparedQuery(executor =>
  executor
    .update(games)
    .set(scoreUpdate)
    .where(eq(games.id, placeholder('gameId')))
    .prepare('update_game_scores'),
);

/** Also increments the revision. */
export async function updateScores(
  executor: Executor,
  gameId: string,
  scores: Scores,
): Promise<void> {
  await getScoresQuery(executor).execute({gameId, ...scores});
}

const getEndGameQuery = definePreparedQuery(executor => {
  const gameId = placeholder('gameId');
  const deactivation = executor
    .$with('deactivation')
    .as(executor.update(gamePlayers).set({isActive: false}).where(eq(gamePlayers.gameId, gameId)));
  return executor
    .with(deactivation)
    .update(games)
    .set({
      ...scoreUpdate,
      status: sql`${placeholder('status')}`,
      endedAt: sql`${placeholder('endedAt')}`,
    })
    .where(eq(games.id, gameId))
    .prepare('end_game');
});

/** Stores the final state, increments the revision and frees the players for another game. */
export async function endGame(
  executor: Executor,
  result: Scores & {gameId: string; status: 'finished' | 'abandoned'; endedAt: Date},
): Promise<void> {
  await getEndGameQuery(executor).execute(result);
}
