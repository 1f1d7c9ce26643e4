/** Digits and Latin letters, with precomposed or combining accents. */
const WORD_PATTERN = /[0-9a-zà-öø-ÿœ\u0300-\u036f]+/gi;
const INFLECTION_PATTERN = /(ing|ed|en|er|ez|ee?s?|s)$/;
const MIN_STEM_LENGTH = 4;

export interface Word {
  /** In lower case and without accents. */
  value: string;
  start: number;
  end: number;
}

export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe');
}

export function listNormalizedWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}

/** The words of `text` with their offsets in it. */
export function locateWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map(match => ({
    value: normalizeText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Removes one English, Dutch or French inflection, unless too little would remain. */
export function stemWord(word: string): string {
  const stem = word.replace(INFLECTION_PATTERN, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
}

/** True when at most one insertion, deletion, substitution or transposition separates the words. */
export function isWithinOneEdit(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) {
    index += 1;
  }
  const hasEqualRest = (leftOffset: number, rightOffset: number) =>
    left.slice(index + leftOffset) === right.slice(index + rightOffset);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    hasEqualRest(1, 1) ||
    hasEqualRest(1, 0) ||
    hasEqualRest(0, 1) ||
    (isTransposed && hasEqualRest(2, 2))
  );
}
