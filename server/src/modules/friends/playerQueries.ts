import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  not,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import {alias, unionAll} from 'drizzle-orm/pg-core';
import {
  type Database,
  definePreparedQuery,
  escapeLikePattern,
  type Executor,
} from '../../db/database.ts';
import {appendLimit} from '../../db/planning.ts';
import {gamePlayers, leaderboardEntries} from '../games/tables.ts';
import {locations} from '../locations/tables.ts';
import {createSearchName, searchSurname, users} from '../users/tables.ts';
import {matchPair} from './queries.ts';
import type {Player} from './schemas.ts';
import {blocks, friendships} from './tables.ts';

export const MAX_SEARCH_RESULT_COUNT = 20;

const RECENT_GAME_COUNT = 20;
const MAX_SUGGESTION_COUNT = 10;
const TRIGRAM_LENGTH = 3;

type ViewerId = string | Placeholder;

const sortableSearchName = sql`${users.searchName} COLLATE "C"`;

function selectPlayers(executor: Executor, viewerId: ViewerId) {
  return executor
    .select({
      id: users.id,
      displayName: sql<string>`${users.displayName}`,
      rating: users.rating,
      mostPlayedLocationName: sql<string | null>`(
        SELECT ${locations.name} FROM ${leaderboardEntries}
        JOIN ${locations} ON ${locations.id} = ${leaderboardEntries.locationId}
        WHERE ${leaderboardEntries.userId} = ${users.id} AND ${locations.status} = 'active'
        ORDER BY ${leaderboardEntries.games} DESC, ${leaderboardEntries.reachedAt} DESC LIMIT 1)`,
      // The requester is never told of a refusal, so a declined request stays 'request_sent'.
      relation: sql<Player['relation']>`CASE
        WHEN ${users.id} = ${viewerId} THEN 'self'
        WHEN ${blocks.blockedId} IS NOT NULL THEN 'blocked'
        WHEN ${friendships.status} = 'accepted' THEN 'friend'
        WHEN ${friendships.requesterId} = ${viewerId} THEN 'request_sent'
        WHEN ${friendships.status} = 'pending' THEN 'request_received'
        ELSE 'none' END`,
    })
    .from(users)
    .leftJoin(friendships, matchPair(viewerId, users.id))
    .leftJoin(blocks, and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, users.id)));
}

/** A player is hidden until they have a name, and from the players whom they blocked. */
function isVisibleTo(viewerId: ViewerId) {
  return and(
    isNotNull(users.displayName),
    sql`NOT EXISTS (SELECT FROM ${blocks} WHERE blocker_id = ${users.id} AND blocked_id = ${viewerId})`,
  );
}

function isSearchableBy(viewerId: ViewerId) {
  return and(isVisibleTo(viewerId), ne(users.id, viewerId), isNull(blocks.blockedId));
}

/** A range, because a prepared statement cannot use the index for a LIKE pattern. */
function startsWithQuery(text: SQL) {
  const prefix = createSearchName(sql`${sql.placeholder('query')}::text`);
  return sql`(${text} BETWEEN (SELECT ${prefix}) AND (SELECT ${prefix} || chr(1114111)))`;
}

const isNameMatch = startsWithQuery(sortableSearchName);
const isSurnameMatch = startsWithQuery(searchSurname);

const getPrefixQuery = definePreparedQuery(database => {
  const viewerId = sql.placeholder('viewerId');
  const selectMatches = (sortKey: SQL, ...conditions: SQL[]) =>
    selectPlayers(database, viewerId)
      .where(and(...conditions, isSearchableBy(viewerId)))
      .orderBy(appendLimit(sortKey, MAX_SEARCH_RESULT_COUNT));
  return unionAll(
    selectMatches(sortableSearchName, isNameMatch),
    selectMatches(searchSurname, isSurnameMatch, not(isNameMatch)),
  )
    .limit(MAX_SEARCH_RESULT_COUNT)
    .prepare('list_players_by_prefix');
});

/** The players whose name starts with `query`, then those whose last word does. */
export function listPlayersByPrefix(database: Database, viewerId: string, query: string) {
  return getPrefixQuery(database).execute({viewerId, query});
}

const getSubstringQuery = definePreparedQuery(database => {
  const viewerId = sql.placeholder('viewerId');
  const pattern = createSearchName(sql`${sql.placeholder('pattern')}::text`);
  return (
    selectPlayers(database, viewerId)
      .where(
        and(
          sql`${users.searchName} LIKE ${pattern}`,
          not(isNameMatch),
          not(isSurnameMatch),
          isSearchableBy(viewerId),
        ),
      )
      .limit(sql.placeholder('limit'))
      // Unnamed, so that PostgreSQL chooses between the trigram index and a scan for each pattern.
      .prepare('')
  );
});

/** Excludes the results of `listPlayersByPrefix`. A query too short for the trigram index matches the start of a word. */
export function listPlayersBySubstring(
  database: Database,
  viewerId: string,
  query: string,
  limit: number,
) {
  const pattern = `%${query.length < TRIGRAM_LENGTH ? ' ' : ''}${escapeLikePattern(query)}%`;
  return getSubstringQuery(database).execute({viewerId, query, pattern, limit});
}

export async function findPlayer(executor: Executor, viewerId: string, playerId: string) {
  const [player] = await selectPlayers(executor, viewerId).where(
    and(eq(users.id, playerId), isVisibleTo(viewerId)),
  );
  return player;
}

/** Friends, and players with an open request in either direction. */
export function listRelatedPlayers(executor: Executor, viewerId: string) {
  const relatedIds = sql`(
    SELECT addressee_id FROM ${friendships} WHERE requester_id = ${viewerId}
    UNION ALL
    SELECT requester_id FROM ${friendships} WHERE addressee_id = ${viewerId} AND status <> 'declined')`;
  return selectPlayers(executor, viewerId)
    .where(and(inArray(users.id, relatedIds), isVisibleTo(viewerId)))
    .orderBy(sortableSearchName);
}

export function listBlockedPlayers(executor: Executor, viewerId: string) {
  return selectPlayers(executor, viewerId)
    .where(isNotNull(blocks.blockedId))
    .orderBy(sortableSearchName);
}

/** Players from the viewer's latest games who have no relation with the viewer, most recent first. */
export function listSuggestedPlayers(executor: Executor, viewerId: string) {
  const ownGamePlayers = alias(gamePlayers, 'own_game_players');
  const recentGameIds = executor
    .select({gameId: ownGamePlayers.gameId})
    .from(ownGamePlayers)
    .where(eq(ownGamePlayers.userId, viewerId))
    .orderBy(desc(ownGamePlayers.joinedAt))
    .limit(RECENT_GAME_COUNT);
  const recentPlayers = executor
    .select({
      userId: gamePlayers.userId,
      lastPlayedAt: sql`max(${gamePlayers.joinedAt})`.as('last_played_at'),
    })
    .from(gamePlayers)
    .where(inArray(gamePlayers.gameId, recentGameIds))
    .groupBy(gamePlayers.userId)
    .as('recent_players');
  return selectPlayers(executor, viewerId)
    .innerJoin(recentPlayers, eq(recentPlayers.userId, users.id))
    .where(and(isSearchableBy(viewerId), isNull(friendships.id)))
    .orderBy(desc(recentPlayers.lastPlayedAt))
    .limit(MAX_SUGGESTION_COUNT);
}
