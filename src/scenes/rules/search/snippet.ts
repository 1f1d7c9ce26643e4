import {listNormalizedWords, locateWords} from './words';

const MAX_SNIPPET_LENGTH = 150;
const LEADING_WORD_COUNT = 6;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export function highlightWords(text: string, matchedWords: Set<string>): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const {start, end} of locateWords(text).filter(word => matchedWords.has(word.value))) {
    segments.push(
      {text: text.slice(offset, start), isMatch: false},
      {text: text.slice(start, end), isMatch: true},
    );
    offset = end;
  }
  return [...segments, {text: text.slice(offset), isMatch: false}].filter(segment => segment.text);
}

/** The passage with the most matched words, cut at word boundaries around its first match. */
export function createSnippet(passages: string[], matchedWords: Set<string>): string {
  const matchCounts = passages.map(
    passage => new Set(listNormalizedWords(passage).filter(word => matchedWords.has(word))).size,
  );
  const passage = passages[matchCounts.indexOf(Math.max(...matchCounts))] ?? '';
  if (passage.length <= MAX_SNIPPET_LENGTH) {
    return passage;
  }
  const words = locateWords(passage);
  const firstIndex = words.findIndex(word => matchedWords.has(word.value)) - LEADING_WORD_COUNT;
  const start = words[firstIndex]?.start ?? 0;
  const prefix = start > 0 ? '…' : '';
  if (passage.length - start <= MAX_SNIPPET_LENGTH) {
    return prefix + passage.slice(start);
  }
  return `${prefix}${passage.slice(start, passage.lastIndexOf(' ', start + MAX_SNIPPET_LENGTH))}…`;
}
