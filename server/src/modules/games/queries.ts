import {and, desc, eq, gt, inArray, type SQL, sql} from 'drizzle-orm';
import type {Executor} from '../../db/database.ts';
import type {Cursor} from '../../http/pagination.ts';
import {courts, locations} from '../locations/tables.ts';
import {calculateLobbyExpiry} from './lobbyRules.ts';
import type {End, Game, GamePlayer} from './schemas.ts';
import {gamePlayers, type GameRow, games} from './tables.ts';

// Subqueries keep the game, its players and its ends in one snapshot.
const gameColumns = {
  row: games,
  courtLabel: courts.label,
  locationName: locations.name,
  players: sql<GamePlayer[]>`(
    SELECT coalesce(json_agg(json_build_object(
      'id', player.id,
      'userId', player.user_id,
      'displayName', (SELECT display_name FROM users WHERE id = player.user_id),
      'team', player.team,
      'ratingBefore', player.rating_before,
      'ratingAfter', player.rating_after
    ) ORDER BY player.join_revision, player.id), '[]')
    FROM game_players player WHERE player.game_id = ${games.id}
  )`,
  ends: sql<End[]>`(
    SELECT coalesce(json_agg(json_build_object(
      'clientId', client_id,
      'index', index,
      'team', team,
      'points', points,
      'enteredBy', entered_by,
      'at', to_char(at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) ORDER BY index), '[]')
    FROM ends WHERE game_id = ${games.id}
  )`,
};

type GameSelection = {row: GameRow} & Pick<
  Game,
  'courtLabel' | 'locationName' | 'players' | 'ends'
>;

function serializeGame({row, courtLabel, locationName, players, ends}: GameSelection): Game {
  const {isOpenLobby, isFormatChosen, createdAt, startedAt, endedAt, ...columns} = row;
  return {
    ...columns,
    courtLabel,
    locationName,
    createdAt: createdAt.toISOString(),
    lobbyExpiresAt: calculateLobbyExpiry(createdAt).toISOString(),
    startedAt: startedAt?.toISOString() ?? null,
    endedAt: endedAt?.toISOString() ?? null,
    players,
    ends,
  };
}

function selectGames(executor: Executor) {
  return executor
    .select(gameColumns)
    .from(games)
    .innerJoin(courts, eq(courts.id, games.courtId))
    .innerJoin(locations, eq(locations.id, games.locationId));
}

export async function findGame(executor: Executor, gameId: string): Promise<Game | undefined> {
  const [selection] = await selectGames(executor)
    .where(eq(games.id, gameId))
    .prepare('find_game')
    .execute();
  return selection && serializeGame(selection);
}

export function selectActiveGameId(executor: Executor, userId: string) {
  return executor
    .select({id: gamePlayers.gameId})
    .from(gamePlayers)
    .where(and(eq(gamePlayers.userId, userId), sql`${gamePlayers.isActive}`));
}

/** The player's live game or lobby. The lobby may have expired. */
export async function findActiveGame(
  executor: Executor,
  userId: string,
): Promise<Game | undefined> {
  const [selection] = await selectGames(executor).where(
    eq(games.id, selectActiveGameId(executor, userId)),
  );
  return selection && serializeGame(selection);
}

export async function listOpenLobbies(
  executor: Executor,
  locationId: string,
  createdAfter: Date,
): Promise<Game[]> {
  const selections = await selectGames(executor)
    .where(
      and(
        eq(games.locationId, locationId),
        eq(games.status, 'lobby'),
        eq(games.isOpenLobby, true),
        gt(games.createdAt, createdAfter),
      ),
    )
    .orderBy(courts.number);
  return selections.map(serializeGame);
}

/** A player is in one game at a time, so the order of joining is also the order of ending. */
function selectPastGameKeys(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({id: gamePlayers.gameId, time: gamePlayers.joinedAt})
    .from(gamePlayers)
    .innerJoin(games, eq(games.id, gamePlayers.gameId))
    .where(and(inArray(games.status, ['finished', 'abandoned']), condition))
    .orderBy(desc(gamePlayers.joinedAt), desc(gamePlayers.gameId));
}

export function listPastGameKeys(
  executor: Executor,
  {
    userId,
    locationId,
    cursor,
    limit,
  }: {userId: string; locationId?: string; cursor?: Cursor; limit: number},
): Promise<Cursor[]> {
  return selectPastGameKeys(
    executor,
    and(
      eq(gamePlayers.userId, userId),
      locationId === undefined ? undefined : eq(games.locationId, locationId),
      cursor &&
        sql`(${gamePlayers.joinedAt}, ${gamePlayers.gameId}) < (${cursor.time}, ${cursor.id})`,
    ),
  ).limit(limit);
}

export function listAllPastGameKeys(executor: Executor, userId: string): Promise<Cursor[]> {
  return selectPastGameKeys(executor, eq(gamePlayers.userId, userId));
}

/** In the order of `gameIds`. */
export async function listGames(executor: Executor, gameIds: string[]): Promise<Game[]> {
  const selections = await selectGames(executor)
    .where(sql`${games.id} = ANY(${sql.placeholder('gameIds')})`)
    .orderBy(sql`array_position(${sql.placeholder('gameIds')}, ${games.id})`)
    .prepare('list_games')
    .execute({gameIds});
  return selections.map(serializeGame);
}
