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

/** Matches rows in which each word of `search` occurs in one of `columns`, in any case. */
export function matchWords(search: string, columns: SQLWrapper[]): SQL | undefined {
  if (search === '') {
    return undefined;
  }
  const patterns = search.split(' ').map(word => `%${escapeLikePattern(word)}%`);
  return sql`concat_ws(' ', ${sql.join(columns, sql`, `)}) ILIKE ALL (${sql.param(patterns)}::text[])`;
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
  const words = search.toLowerCase().split(' ');
  const matches = rows.filter(row => {
    const text = getTexts(row).join(' ').toLowerCase();
    return words.every(word => text.includes(word));
  });
  const endIndex = page * LISTING_PAGE_SIZE;
  return {
    rows: matches.slice(endIndex - LISTING_PAGE_SIZE, endIndex),
    hasNextPage: matches.length > endIndex,
  };
}
