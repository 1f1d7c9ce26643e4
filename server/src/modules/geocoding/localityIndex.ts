import {distance as calculateEditDistance} from 'fastest-levenshtein';
import type {CountryCode} from '../../http/schemas.ts';
import type {Locality} from './gazetteer.ts';
import {createTypoVariants, splitSearchWords} from './searchTerms.ts';

const MIN_ONE_TYPO_LENGTH = 4;
const MIN_TWO_TYPOS_LENGTH = 8;
const SAINT_ABBREVIATIONS = new Map([
  ['sint', 'st'],
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
]);

/** A lower rank is a better match. */
const RANKS = {
  name: {exact: 0, prefix: 2},
  alternateName: {exact: 1, prefix: 3},
  laterWords: {exact: 3, prefix: 3},
};

interface Entry {
  term: string;
  ranks: {exact: number; prefix: number};
  locality: Locality;
}

function createEntries(locality: Locality): Entry[] {
  const ranksByTerm = new Map<string, Entry['ranks']>();
  const addTerm = (words: string[], ranks: Entry['ranks']) => {
    const abbreviatedWords = words.map(word => SAINT_ABBREVIATIONS.get(word) ?? word);
    ranksByTerm.set(words.join(''), ranks).set(abbreviatedWords.join(''), ranks);
  };
  const wordsByName = Object.values(locality.names).map(splitSearchWords);
  // From the worst rank to the best, since a later call overwrites the same term.
  for (const words of wordsByName) {
    words.forEach((_, index) => addTerm(words.slice(index), RANKS.laterWords));
  }
  locality.alternateNames.forEach(name => addTerm(splitSearchWords(name), RANKS.alternateName));
  wordsByName.forEach(words => addTerm(words, RANKS.name));
  return [...ranksByTerm].map(([term, ranks]) => ({term, ranks, locality}));
}

/** Finds localities by the start of a name in any language. */
export class LocalityIndex {
  private readonly sortedEntries: Entry[];

  constructor(localities: Locality[]) {
    this.sortedEntries = localities
      .flatMap(createEntries)
      .sort((left, right) => Number(left.term > right.term) - Number(left.term < right.term));
  }

  /** Ordered by match and then by population. Allows typos only when nothing matches `text` itself. */
  search(text: string, countryCode?: CountryCode): Locality[] {
    const term = splitSearchWords(text).join('');
    if (term === '') {
      return [];
    }
    let localities = this.rankMatches([term], countryCode);
    if (localities.length === 0 && term.length >= MIN_ONE_TYPO_LENGTH) {
      localities = this.rankMatches(createTypoVariants(term), countryCode);
    }
    if (localities.length === 0 && term.length >= MIN_TWO_TYPOS_LENGTH) {
      localities = this.rankMatches(this.findTermsWithTwoTypos(term), countryCode);
    }
    return localities;
  }

  /** The localities that have `name` as a whole name. */
  findByName(name: string): Locality[] {
    const term = splitSearchWords(name).join('');
    return this.findEntries(term, entryTerm => entryTerm === term).map(entry => entry.locality);
  }

  /** Whole terms with the same first letter. */
  private findTermsWithTwoTypos(term: string): string[] {
    return this.findEntries(term.charAt(0))
      .map(entry => entry.term)
      .filter(candidate => calculateEditDistance(candidate, term) <= 2);
  }

  private rankMatches(prefixes: string[], countryCode?: CountryCode): Locality[] {
    const matches = prefixes
      .flatMap(prefix =>
        this.findEntries(prefix).map(({term, ranks, locality}) => ({
          locality,
          rank: term === prefix ? ranks.exact : ranks.prefix,
        })),
      )
      .filter(({locality}) => !countryCode || locality.countryCode === countryCode)
      .sort(
        (left, right) =>
          left.rank - right.rank || right.locality.population - left.locality.population,
      );
    return [...new Set(matches.map(match => match.locality))];
  }

  private findEntries(
    prefix: string,
    isMatch = (term: string) => term.startsWith(prefix),
  ): Entry[] {
    const startIndex = this.findLowerBound(prefix);
    const entries: Entry[] = [];
    let entry = this.sortedEntries[startIndex];
    while (entry && isMatch(entry.term)) {
      entries.push(entry);
      entry = this.sortedEntries[startIndex + entries.length];
    }
    return entries;
  }

  private findLowerBound(term: string): number {
    let low = 0;
    let high = this.sortedEntries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.sortedEntries[middle]?.term ?? term) < term) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
