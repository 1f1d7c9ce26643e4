import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {courts, locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

export const games = pgTable(
  'games',
  {
    id: createIdColumn(),
    courtId: uuid()
      .notNull()
      .references(() => courts.id),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    format: text({enum: ['1v1', '2v2', '3v3']}).notNull(),
    status: text({enum: ['lobby', 'live', 'finished', 'abandoned']}).notNull(),
    revision: integer().notNull().default(1),
    scoreA: integer().notNull().default(0),
    scoreB: integer().notNull().default(0),
    createdBy: uuid().references(() => users.id, {onDelete: 'set null'}),
    createdAt: createTimestampColumn().notNull(),
    startedAt: createTimestampColumn(),
    endedAt: createTimestampColumn(),
    /** False once the lobby starts, loses its last player, or is replaced after it expired. */
    isOpenLobby: boolean().notNull().default(false),
    /** Until the creator's first `update_lobby`, the format and teams follow the player count. */
    isFormatChosen: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('games_one_lobby_per_court')
      .on(table.courtId)
      .where(sql`${table.isOpenLobby}`),
    index()
      .on(table.locationId)
      .where(sql`${table.status} = 'lobby'`),
    index().on(table.createdBy),
    check(
      'games_score_range',
      sql`${table.scoreA} BETWEEN 0 AND 13 AND ${table.scoreB} BETWEEN 0 AND 13`,
    ),
  ],
);

export const gamePlayers = pgTable(
  'game_players',
  {
    id: createIdColumn(),
    gameId: uuid()
      .notNull()
      .references(() => games.id, {onDelete: 'cascade'}),
    /** Null after the account is deleted. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    /** A copy of the game's, so that one index serves history by location. */
    locationId: uuid(),
    team: text({enum: ['A', 'B']}),
    ratingBefore: integer().notNull(),
    ratingAfter: integer(),
    /** When the game finished and `ratingAfter` was set. */
    ratedAt: createTimestampColumn(),
    joinedAt: createTimestampColumn().notNull(),
    /** The game's revision when the player joined. Unlike `joinedAt`, it has no ties. */
    joinRevision: integer().notNull().default(0),
    /** True while the game is a lobby or live. */
    isActive: boolean().notNull().default(false),
  },
  table => [
    index().on(table.gameId),
    index().on(table.userId, table.joinedAt, table.gameId),
    index('game_players_history_by_location').on(
      table.userId,
      table.locationId,
      table.joinedAt,
      table.gameId,
    ),
    index().on(table.userId, table.ratedAt, table.ratingAfter),
    uniqueIndex('game_players_one_active_game')
      .on(table.userId)
      .where(sql`${table.isActive}`),
  ],
);

export const ends = pgTable(
  'ends',
  {
    gameId: uuid()
      .notNull()
      .references(() => games.id, {onDelete: 'cascade'}),
    index: integer().notNull(),
    /** The `clientId` of the command that entered the end. */
    clientId: text().notNull(),
    team: text({enum: ['A', 'B']}).notNull(),
    points: integer().notNull(),
    enteredBy: uuid().references(() => users.id, {onDelete: 'set null'}),
    at: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.gameId, table.index]}),
    index().on(table.enteredBy),
    check('ends_points_range', sql`${table.points} BETWEEN 1 AND 6`),
  ],
);

/** The `clientId` of every accepted command, and of every end that was undone before it arrived. */
export const gameCommands = pgTable(
  'game_commands',
  {
    gameId: uuid()
      .notNull()
      .references(() => games.id, {onDelete: 'cascade'}),
    clientId: text().notNull(),
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
  },
  table => [
    primaryKey({columns: [table.gameId, table.clientId]}),
    index().on(table.userId, table.clientId),
  ],
);

export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    points: integer().notNull(),
    wins: integer().notNull(),
    games: integer().notNull(),
    /** When the entry reached its current `points`. */
    reachedAt: createTimestampColumn().notNull(),
    /** The score of the player's team and the number of ends, summed over these games. */
    scoreTotal: integer().notNull().default(0),
    endCount: integer().notNull().default(0),
  },
  table => [
    primaryKey({columns: [table.locationId, table.userId]}),
    index().on(table.userId),
    index('leaderboard_entries_ranking').on(
      table.locationId,
      table.points.desc().nullsFirst(),
      table.wins.desc().nullsFirst(),
      table.reachedAt,
      table.userId,
    ),
  ],
);

export type GameRow = typeof games.$inferSelect;
