import type {Context} from '../../context.ts';
import {
  countCommonPrefixLength,
  createTypoVariants,
  splitSearchWords,
} from '../geocoding/searchTerms.ts';
import type {LocationSearch, LocationSummary} from './schemas.ts';
import {
  findLocationsByPrefixes,
  findLocationsByWords,
  findNeighboringTerms,
} from './searchQueries.ts';

const MIN_TYPO_TERM_LENGTH = 5;

/** Tries the query as a phrase, then as separate words, then as a phrase with one typo. */
export async function searchLocations(
  {database, clock}: Context,
  {query, limit}: LocationSearch,
): Promise<LocationSummary[]> {
  const now = clock.now();
  const words = splitSearchWords(query);
  const term = words.join('');
  if (term === '') {
    return [];
  }
  let matches = await findLocationsByPrefixes(database, [term], limit, now);
  if (matches.length === 0 && words.length > 1) {
    matches = await findLocationsByWords(database, words, limit, now);
  }
  if (matches.length === 0 && term.length >= MIN_TYPO_TERM_LENGTH) {
    // The text before the typo is correct, so the typo is no later than the longest stored prefix.
    const neighbors = await findNeighboringTerms(database, term);
    const maxIndex = Math.max(0, ...neighbors.map(other => countCommonPrefixLength(term, other)));
    matches = await findLocationsByPrefixes(
      database,
      createTypoVariants(term, maxIndex),
      limit,
      now,
    );
  }
  return matches;
}
