const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_TYPO_TERM_LENGTH = 30;

/** Lower-case words without accents or punctuation. Must agree with the SQL function `split_search_words`. */
export function splitSearchWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[Œœ]/g, 'oe')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function countCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length++;
  }
  return length;
}

/** Every prefix that is one deletion, transposition, substitution or insertion, at `maxIndex` or before, away from `term`. */
export function createTypoVariants(term: string, maxIndex = term.length): string[] {
  if (term.length > MAX_TYPO_TERM_LENGTH) {
    return [];
  }
  const variants = new Set<string>();
  for (let index = 0; index < term.length && index <= maxIndex; index++) {
    const head = term.slice(0, index);
    const tail = term.slice(index + 1);
    variants.add(head + tail);
    variants.add(head + tail.charAt(0) + term.charAt(index) + tail.slice(1));
    for (const letter of ALPHABET) {
      variants.add(head + letter + tail);
      variants.add(head + letter + term.slice(index));
    }
  }
  return [...variants];
}
