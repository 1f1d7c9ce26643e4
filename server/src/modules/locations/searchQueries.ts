import {type SQL, sql} from 'drizzle-orm';
import {type Database, definePreparedQuery, getFirstRow, singleRow} from '../../db/database.ts';
import {createOpaqueParameter} from '../../db/planning.ts';
import type {LocationSummary} from './schemas.ts';
import {summaryJson} from './summaryQueries.ts';

const CANDIDATES_PER_WORD = sql`200`;
const MAX_PREFIX_WORD_COUNT = 3;

const limit = createOpaqueParameter('limit', 'int');

/**
 * A JSON array, or null without a match. It reads the first `candidateCount` terms of each prefix,
 * which bounds the work whatever the number of locations. A whole term ranks above a partial one,
 * and the start of a name above a later word.
 */
function buildMatches(prefixes: SQL, candidateCount: SQL, condition = sql`true`) {
  return sql<LocationSummary[] | null>`(
    SELECT json_agg(summary) FROM (
      SELECT ${summaryJson.summary.sql} AS summary
      FROM (
        SELECT location_id, min((term <> prefix)::int * 2 + (word_index > 1)::int) AS rank
        FROM unnest(${prefixes}) AS prefix, LATERAL (
          SELECT * FROM location_search_terms
          WHERE term >= prefix AND term < prefix || '~'
          ORDER BY term, word_index
          LIMIT ${candidateCount}
        ) AS candidate
        WHERE ${condition}
        GROUP BY location_id
      ) AS matches
      JOIN locations ON locations.id = matches.location_id
      ORDER BY matches.rank, locations.court_count DESC, locations.name, locations.id
      LIMIT ${limit}
    ) AS ranked)`;
}

// A location can match with both its name and its club's name.
const phraseMatches = buildMatches(createOpaqueParameter('phrases', 'text[]'), sql`2 * ${limit}`);

const wordMatches = buildMatches(
  createOpaqueParameter('words', 'text[]'),
  CANDIDATES_PER_WORD,
  sql`candidate.search_text LIKE ALL (${createOpaqueParameter('patterns', 'text[]')}::text[])`,
);

const phrase = createOpaqueParameter('phrase', 'text');

const neighboringTerms = sql<string[]>`to_json(ARRAY(
  (SELECT term FROM location_search_terms WHERE term < ${phrase} ORDER BY term DESC LIMIT 1)
  UNION ALL
  (SELECT term FROM location_search_terms WHERE term >= ${phrase} ORDER BY term LIMIT 1)))`;

const getWordsQuery = definePreparedQuery(database =>
  database
    .select({
      matches: sql<LocationSummary[]>`coalesce(${phraseMatches}, ${wordMatches}, '[]')`,
      neighboringTerms,
    })
    .from(singleRow)
    .prepare('locations_by_words'),
);

/**
 * `matches` have `words` as a phrase or, if none has, in any order in their name, club name and city.
 * `neighboringTerms` are the stored terms around the phrase; one shares the longest prefix with it.
 */
export async function findLocationsByWords(
  database: Database,
  words: string[],
  options: {limit: number; now: Date},
) {
  // The longest words are the likeliest to be rare.
  const longestWords = words.toSorted((left, right) => right.length - left.length);
  const rows = await getWordsQuery(database).execute({
    ...options,
    phrase: words.join(''),
    phrases: [words.join('')],
    words: longestWords.slice(0, MAX_PREFIX_WORD_COUNT),
    patterns: words.map(word => `%${word}%`),
  });
  return getFirstRow(rows);
}

const getPhrasesQuery = definePreparedQuery(database =>
  database.select({matches: phraseMatches}).from(singleRow).prepare('locations_by_phrases'),
);

export async function findLocationsByPhrases(
  database: Database,
  phrases: string[],
  options: {limit: number; now: Date},
): Promise<LocationSummary[]> {
  return getFirstRow(await getPhrasesQuery(database).execute({...options, phrases})).matches ?? [];
}
