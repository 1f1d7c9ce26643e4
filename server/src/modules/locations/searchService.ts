import type {Context} from '../../context.ts';
import {
  countCommonPrefixLength,
  createTypoVariants,
  splitSearchWords,
} from '../geocoding/searchTerms.ts';
import type {LocationSearch, LocationSummary} from './schemas.ts';
import {findLocationsByPhrases, findLocationsByWords} from './searchQueries.ts';

const MIN_TYPO_TERM_LENGTH = 5;

/** Tries the query as a phrase, then as separate words, then as a phrase with one typo. */
export async function searchLocations(
  {database, clock}: Context,
  {query, limit}: LocationSearch,
): Promise<LocationSummary[]> {
  const options = {limit, now: clock.now()};
  const words = splitSearchWords(query);
  const term = words.join('');
  if (term === '') {
    return [];
  }
  const {matches, neighboringTerms} = await findLocationsByWords(database, words, options);
  if (matches.length > 0 || term.length < MIN_TYPO_TERM_LENGTH) {
    return matches;
  }
  // The text before the typo is correct, so the typo is no later than the longest stored prefix.
  const maxIndex = Math.max(
    0,
    ...neighboringTerms.map(other => countCommonPrefixLength(term, other)),
  );
  return findLocationsByPhrases(database, createTypoVariants(term, maxIndex), options);
}
