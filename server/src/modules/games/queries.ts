import {and, desc, eq, gt, inArray, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import {formatTimestamp} from '../../db/json.ts';
import type {Cursor} from '../../http/pagination.ts';
import {courts} from '../locations/tables.ts';
import {LOBBY_DURATION_MINUTES} from './lobbyRules.ts';
import type {Game} from './schemas.ts';
import {ends, gamePlayers, games} from './tables.ts';

const FIRST_PAGE_CURSOR: Cursor = {
  time: new Date('9999-12-31'),
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

/** One expression reads the game, its players and its ends from the same snapshot. */
const gameJson = sql`(
  SELECT row_to_json(game) FROM (
    SELECT games.id, games.revision, games.status, games.format,
      games.court_id AS "courtId",
      (SELECT label FROM courts WHERE id = games.court_id) AS "courtLabel",
      games.location_id AS "locationId",
      (SELECT name FROM locations WHERE id = games.location_id) AS "locationName",
      games.created_by AS "createdBy",
      ${formatTimestamp(games.createdAt)} AS "createdAt",
      ${formatTimestamp(sql.raw(`games.created_at + interval '${LOBBY_DURATION_MINUTES} minutes'`))} AS "lobbyExpiresAt",
      ${formatTimestamp(games.startedAt)} AS "startedAt",
      ${formatTimestamp(games.endedAt)} AS "endedAt",
      games.score_a AS "scoreA",
      games.score_b AS "scoreB",
      ARRAY(
        SELECT game_player FROM (
          SELECT id, user_id AS "userId",
            (SELECT display_name FROM users WHERE id = user_id) AS "displayName",
            team, rating_before AS "ratingBefore", rating_after AS "ratingAfter"
          FROM game_players WHERE game_id = games.id ORDER BY join_revision, id
        ) game_player
      ) AS players,
      ARRAY(
        SELECT game_end FROM (
          SELECT client_id AS "clientId", index, team, points, entered_by AS "enteredBy",
            ${formatTimestamp(ends.at)} AS at
          FROM ends WHERE game_id = games.id ORDER BY index
        ) game_end
      ) AS ends
  ) game
)`;

function selectGames(executor: Executor) {
  return executor.select({game: sql<Game>`${gameJson}`}).from(games);
}

const getGameQuery = definePreparedQuery(executor =>
  selectGames(executor)
    .where(eq(games.id, sql.placeholder('gameId')))
    .prepare('find_game'),
);

export async function findGame(executor: Executor, gameId: string): Promise<Game | undefined> {
  const [row] = await getGameQuery(executor).execute({gameId});
  return row?.game;
}

export function selectActiveGameId(executor: Executor, userId: string | Placeholder) {
  return executor
    .select({id: gamePlayers.gameId})
    .from(gamePlayers)
    .where(and(eq(gamePlayers.userId, userId), sql`${gamePlayers.isActive}`));
}

const getActiveGameQuery = definePreparedQuery(executor =>
  selectGames(executor)
    .where(eq(games.id, selectActiveGameId(executor, sql.placeholder('userId'))))
    .prepare('find_active_game'),
);

/** The player's live game or lobby. The lobby may have expired. */
export async function findActiveGame(
  executor: Executor,
  userId: string,
): Promise<Game | undefined> {
  const [row] = await getActiveGameQuery(executor).execute({userId});
  return row?.game;
}

export async function listOpenLobbies(
  executor: Executor,
  locationId: string,
  createdAfter: Date,
): Promise<Game[]> {
  const rows = await selectGames(executor)
    .innerJoin(courts, eq(courts.id, games.courtId))
    .where(
      and(
        eq(games.locationId, locationId),
        eq(games.status, 'lobby'),
        eq(games.isOpenLobby, true),
        gt(games.createdAt, createdAfter),
      ),
    )
    .orderBy(courts.number);
  return rows.map(row => row.game);
}

/** A player is in one game at a time, so the order of joining is also the order of ending. */
function selectPastGames(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({json: sql<string>`${gameJson}::text`, time: gamePlayers.joinedAt, id: games.id})
    .from(gamePlayers)
    .innerJoin(games, eq(games.id, gamePlayers.gameId))
    .where(and(inArray(games.status, ['finished', 'abandoned']), condition))
    .orderBy(desc(gamePlayers.joinedAt), desc(gamePlayers.gameId));
}

export function listAllPastGames(executor: Executor, userId: string) {
  return selectPastGames(executor, eq(gamePlayers.userId, userId));
}

function definePageQuery(name: string, condition?: SQL) {
  const isAfterCursor = sql`(${gamePlayers.joinedAt}, ${gamePlayers.gameId}) < (${sql.placeholder('time')}, ${sql.placeholder('id')})`;
  return definePreparedQuery(database =>
    selectPastGames(
      database,
      and(eq(gamePlayers.userId, sql.placeholder('userId')), isAfterCursor, condition),
    )
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );
}

const getPageQuery = definePageQuery('list_past_games');
const getLocationPageQuery = definePageQuery(
  'list_past_games_at_location',
  eq(gamePlayers.locationId, sql.placeholder('locationId')),
);

export function listPastGames(
  database: Database,
  filter: {userId: string; locationId?: string; limit: number},
  cursor = FIRST_PAGE_CURSOR,
) {
  const getQuery = filter.locationId === undefined ? getPageQuery : getLocationPageQuery;
  return getQuery(database).execute({...filter, ...cursor});
}
