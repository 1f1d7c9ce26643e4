import type {Rulebook} from 'data/rules/types';
import {getSearchIndex, type SearchEntry, type SearchIndex} from './searchIndex';
import {createSnippet, highlightWords, type TextSegment} from './snippet';
import {isWithinOneEdit, listNormalizedWords, stemWord} from './words';

const MAX_RESULT_COUNT = 10;
const MIN_SYNONYM_PREFIX_LENGTH = 4;
const MIN_TYPO_WORD_LENGTH = 5;
const RULING_BOOST = 1.3;

export interface SearchResult extends Pick<SearchEntry, 'chapter' | 'section'> {
  title: TextSegment[];
  /** The whole ruling of a dispute; otherwise the passage that matches best. */
  snippet: TextSegment[];
  isRuling: boolean;
}

/** The words of the text that `queryWord` finds: synonyms, else completions, else near misses. */
function expandWord(queryWord: string, {vocabulary, synonyms}: SearchIndex): string[] {
  const exactSynonyms = synonyms.get(queryWord);
  if (exactSynonyms) {
    return exactSynonyms;
  }
  if (/^\d+$/.test(queryWord)) {
    return [queryWord];
  }
  const findWords = (isMatch: (word: string) => boolean, includesSynonyms: boolean) => [
    ...vocabulary.filter(isMatch),
    ...(includesSynonyms
      ? [...synonyms].flatMap(([word, terms]) => (isMatch(word) ? terms : []))
      : []),
  ];
  const stem = stemWord(queryWord);
  const completions = findWords(
    word => word.startsWith(stem),
    stem.length >= MIN_SYNONYM_PREFIX_LENGTH,
  );
  return completions.length === 0 && queryWord.length >= MIN_TYPO_WORD_LENGTH
    ? findWords(word => isWithinOneEdit(word, queryWord), true)
    : completions;
}

/** Scores every entry for one query word. A word that few sections hold counts for more. */
function scoreEntries(entries: SearchEntry[], words: string[]): number[] {
  const weights = entries.map(entry =>
    words.reduce((weight, word) => Math.max(weight, entry.wordWeights.get(word) ?? 0), 0),
  );
  const matchCount = weights.filter(weight => weight > 0).length;
  const rarity = Math.log(1 + entries.length / Math.max(matchCount, 1));
  return weights.map(weight => weight * rarity);
}

function rankEntries(entries: SearchEntry[], expansions: string[][], matchedWords: Set<string>) {
  const scoresByWord = expansions.map(words => scoreEntries(entries, words));
  return entries
    .map((entry, entryIndex) => {
      const scores = scoresByWord.map(entryScores => entryScores[entryIndex] ?? 0);
      const queryCoverage = scores.filter(score => score > 0).length / scores.length;
      const titleCoverage =
        entry.titleWords.filter(word => matchedWords.has(word)).length /
        Math.max(entry.titleWords.length, 1);
      const score =
        scores.reduce((sum, wordScore) => sum + wordScore, 0) *
        queryCoverage *
        (1 + titleCoverage / 4) *
        (entry.ruling ? RULING_BOOST : 1);
      return {entry, score};
    })
    .filter(({score}) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({entry}) => entry);
}

/** The best sections for `query`, best first. A section need not hold every word. */
export function searchRules(rulebook: Rulebook, query: string): SearchResult[] {
  const index = getSearchIndex(rulebook);
  const queryWords = [...new Set(listNormalizedWords(query))];
  const contentWords = queryWords.filter(word => !index.stopWords.has(word));
  // A lone stop word may be the start of another word: "do" in "doublette".
  const expansions = (contentWords.length > 0 ? contentWords : queryWords).map(word =>
    expandWord(word, index),
  );
  const matchedWords = new Set(expansions.flat());
  return rankEntries(index.entries, expansions, matchedWords)
    .slice(0, MAX_RESULT_COUNT)
    .map(({chapter, section, ruling, passages}) => ({
      chapter,
      section,
      title: highlightWords(section.title, matchedWords),
      snippet: highlightWords(ruling ?? createSnippet(passages, matchedWords), matchedWords),
      isRuling: ruling !== undefined,
    }));
}
