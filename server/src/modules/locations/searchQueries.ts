import {sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, type Executor} from '../../db/database.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import type {LocationSummary} from './schemas.ts';
import {readSummaries, summaryJson} from './summaryQueries.ts';
import {locations} from './tables.ts';

const CANDIDATES_PER_WORD = 200;

const {placeholder} = sql;

/**
 * Reads the first `candidateCount` terms of each prefix, which bounds the work whatever the number of locations.
 * A whole term ranks above a partial one, and the start of a name above a later word.
 */
function buildSearchQuery(executor: Executor, condition = sql`true`) {
  const matches = sql`(
    SELECT location_id, min((term <> prefix)::int * 2 + (word_index > 1)::int) AS rank
    FROM unnest(${createOpaqueParameter('prefixes', 'text[]')}) AS prefix, LATERAL (
      SELECT * FROM location_search_terms
      WHERE term >= prefix AND term < prefix || '~'
      ORDER BY term, word_index
      LIMIT ${createOpaqueParameter('candidateCount', 'int')}
    ) AS candidate
    WHERE ${condition}
    GROUP BY location_id
  ) AS matches`;
  return executor
    .select(summaryJson)
    .from(matches)
    .innerJoin(locations, sql`${locations.id} = matches.location_id`)
    .orderBy(sql`matches.rank, ${locations.courtCount} DESC, ${locations.name}, ${locations.id}`)
    .limit(placeholder('limit'));
}

const getPrefixQuery = definePreparedQuery(database =>
  buildSearchQuery(database).prepare('locations_by_prefix'),
);

export function findLocationsByPrefixes(
  database: Database,
  prefixes: string[],
  limit: number,
  now: Date,
): Promise<LocationSummary[]> {
  // A location can match with both its name and its club's name.
  return readSummaries(
    getPrefixQuery(database).execute({prefixes, candidateCount: 2 * limit, limit, now}),
  );
}

const getNeighborsQuery = definePreparedQuery(database => {
  const term = createOpaqueParameter('term', 'text');
  return database
    .select({term: sql<string>`term`})
    .from(
      sql`(
        (SELECT term FROM location_search_terms WHERE term < ${term} ORDER BY term DESC LIMIT 1)
        UNION ALL
        (SELECT term FROM location_search_terms WHERE term >= ${term} ORDER BY term LIMIT 1)
      ) AS neighbors`,
    )
    .prepare('neighboring_search_terms');
});

/** The stored terms just before and after `term`; one of them shares the longest prefix with it. */
export async function findNeighboringTerms(database: Database, term: string): Promise<string[]> {
  return (await getNeighborsQuery(database).execute({term})).map(row => row.term);
}

const getWordsQuery = definePreparedQuery(database =>
  buildSearchQuery(
    database,
    sql`candidate.search_text LIKE ALL (${createOpaqueParameter('patterns', 'text[]')}::text[])`,
  ).prepare('locations_by_words'),
);

/** Finds the locations that have all `words`, in any order, in their name, club name and city. */
export function findLocationsByWords(
  database: Database,
  words: string[],
  limit: number,
  now: Date,
): Promise<LocationSummary[]> {
  return readSummaries(
    getWordsQuery(database).execute({
      // The longest words are the likeliest to be rare.
      prefixes: words.toSorted((left, right) => right.length - left.length).slice(0, 3),
      patterns: words.map(word => `%${word}%`),
      candidateCount: CANDIDATES_PER_WORD,
      limit,
      now,
    }),
  );
}
