import type {Context} from '../../context.ts';
import {createTypoVariants, splitSearchWords} from '../geocoding/searchTerms.ts';
import type {LocationSearch, LocationSummary} from './schemas.ts';
import {findLocationsByPrefixes, findLocationsByWords} from './searchQueries.ts';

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
    matches = await findLocationsByPrefixes(database, createTypoVariants(term), limit, now);
  }
  return matches;
}
