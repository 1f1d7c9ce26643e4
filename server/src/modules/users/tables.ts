import {type SQL, sql} from 'drizzle-orm';
import {boolean, index, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {createIdColumn, createTimestampColumn} from '../../db/columns.ts';

/** `name` in lower case, without accents, with a space for each hyphen and with straight apostrophes. */
export function createSearchName(name: SQL): SQL {
  return sql`translate(lower(regexp_replace(normalize(${name}, NFD), '[\\u0300-\\u036f]', '', 'g')), '-‘’', ' ''''')`;
}

/** The last word of `search_name`, as `users_surname_index` holds it. */
export const searchSurname = sql`split_part(search_name, ' ', -1) COLLATE "C"`;

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    /** Trimmed and lower-case. */
    email: text().notNull().unique(),
    displayName: text(),
    searchName: text().generatedAlwaysAs(createSearchName(sql`display_name`)),
    language: text({enum: ['en', 'nl', 'fr']})
      .notNull()
      .default('en'),
    rating: integer().notNull().default(1000),
    pushEnabled: boolean().notNull().default(true),
    buzzEmailEnabled: boolean().notNull().default(true),
    checkInsFriendsOnly: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
  },
  () => [
    index('users_search_name_prefix_index').on(sql`search_name COLLATE "C"`),
    index('users_surname_index').on(searchSurname),
    index('users_search_name_trigram_index').using('gin', sql`search_name gin_trgm_ops`),
  ],
);

export type UserRow = typeof users.$inferSelect;
