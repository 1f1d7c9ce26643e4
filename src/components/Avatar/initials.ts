function isLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** The first letters of the first and last word. A name without cased letters gives its first character. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name
    .split(' ')
    .map(word => [...word].filter(isLetter))
    .filter(letters => letters.length > 0);
  if (!firstWord) {
    return [...name][0] ?? '';
  }
  return [firstWord[0], otherWords.at(-1)?.[0] ?? firstWord[1]].join('').toUpperCase();
}
