import {type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import type {PgSelect} from 'drizzle-orm/pg-core';
import {escapeLikePattern} from './database.ts';

export const LISTING_PAGE_SIZE = 25;

/** The search text and page number, from 1, of a back office list. */
export interface ListingQuery {
  search: string;
  page: number;
}

export interface Listing<Row> {
  rows: Row[];
  hasNextPage: boolean;
}

/** Spaces, and the accents that NFKD separates from their letters. PostgreSQL reads the same pattern. */
const IGNORED_CHARACTERS = /[\u0300-\u036f ]/g;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_CHARACTERS, '').toLowerCase();
}

/** Matches rows in which each word of `search` occurs in one of `columns`, ignoring case, accents and spaces. */
export function matchWords(search: string, columns: SQLWrapper[]): SQL | undefined {
  if (search === '') {
    return undefined;
  }
  const patterns = search.split(' ').map(word => `%${escapeLikePattern(normalizeText(word))}%`);
  const text = sql`normalize(concat_ws(chr(10), ${sql.join(columns, sql`, `)}), NFKD)`;
  return sql`regexp_replace(${text}, ${IGNORED_CHARACTERS.source}, '', 'g') ILIKE ALL (${sql.param(patterns)}::text[])`;
}

export async function selectListing<Query extends PgSelect>(
  query: Query,
  page: number,
): Promise<Listing<Awaited<Query>[number]>> {
  const rows = await query.limit(LISTING_PAGE_SIZE + 1).offset((page - 1) * LISTING_PAGE_SIZE);
  return {rows: rows.slice(0, LISTING_PAGE_SIZE), hasNextPage: rows.length > LISTING_PAGE_SIZE};
}

/** The same search and paging, for a list that is small enough to read whole. */
export function filterListing<Row>(
  rows: Row[],
  {search, page}: ListingQuery,
  getTexts: (row: Row) => (string | null | undefined)[],
): Listing<Row> {
  const words = search.split(' ').map(normalizeText);
  const matches = rows.filter(row => {
    const text = normalizeText(getTexts(row).join('\n'));
    return words.every(word => text.includes(word));
  });
  const endIndex = page * LISTING_PAGE_SIZE;
  return {
    rows: matches.slice(endIndex - LISTING_PAGE_SIZE, endIndex),
    hasNextPage: matches.length > endIndex,
  };
}
