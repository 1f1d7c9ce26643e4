import {index, integer, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';
import {courts, locations} from '../locations/tables.ts';
import {users} from '../users/tables.ts';

export const games = pgTable('games', {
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
});

export const gamePlayers = pgTable(
  'game_players',
  {
    id: createIdColumn(),
    gameId: uuid()
      .notNull()
      .references(() => games.id, {onDelete: 'cascade'}),
    /** Null after the account is deleted. */
    userId: uuid().references(() => users.id, {onDelete: 'set null'}),
    team: text({enum: ['A', 'B']}),
    ratingBefore: integer().notNull(),
    ratingAfter: integer(),
    joinedAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.gameId), index().on(table.userId, table.joinedAt)],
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
    reachedAt: createTimestampColumn().notNull(),
  },
  table => [primaryKey({columns: [table.locationId, table.userId]}), index().on(table.userId)],
);
