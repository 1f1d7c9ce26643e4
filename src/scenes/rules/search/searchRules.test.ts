import fastCheck from 'fast-check';
import {bundledRules} from 'data/rules/bundledRules';
import {searchRules} from './searchRules';
import {createSnippet, highlightWords} from './snippet';

const {rulebooks} = bundledRules;

function listSectionIds(language: keyof typeof rulebooks, query: string) {
  return searchRules(rulebooks[language], query).map(result => result.section.id);
}

test.each([
  ['en', 'jack out', 'jack-out'],
  ['en', 'what happens if the cochonnet goes outside', 'jack-out'],
  ['en', 'tie', 'tie-with-boules'],
  ['en', 'same distance', 'tie-with-boules'],
  ['en', 'whose turn', 'whose-turn'],
  ['en', 'out of turn', 'out-of-turn'],
  ['en', 'on the line', 'on-the-line'],
  ['en', 'wrong boule', 'wrong-boule'],
  ['en', 'ball bounced back', 'boule-returns'],
  ['en', 'jack too short', 'invalid-jack'],
  ['en', 'picked up', 'picked-up-early'],
  ['en', 'moved while measuring', 'moved-while-measuring'],
  ['en', 'foot outside circle', 'foot-fault'],
  ['en', 'time limit', 'slow-play'],
  ['en', 'who starts', 'first-team'],
  ['en', 'how many boules', 'formats'],
  ['en', 'fanny', 'term-fanny'],
  ['en', 'article 23', 'wrong-boule'],
  ['nl', 'but uit', 'jack-out'],
  ['nl', 'butje buiten de baan', 'jack-out'],
  ['nl', 'gelijk', 'tie-with-boules'],
  ['nl', 'wie is aan de beurt', 'whose-turn'],
  ['nl', 'op de lijn', 'on-the-line'],
  ['nl', 'verkeerde boule', 'wrong-boule'],
  ['nl', 'bal rolt terug', 'boule-returns'],
  ['nl', 'te vroeg opgeraapt', 'picked-up-early'],
  ['nl', 'but kwijt', 'jack-lost'],
  ['fr', 'but sorti', 'jack-out'],
  ['fr', 'bouchon hors du terrain', 'jack-out'],
  ['fr', 'égalité', 'tie-with-boules'],
  ['fr', 'à qui de jouer', 'whose-turn'],
  ['fr', 'sur la ligne', 'on-the-line'],
  ['fr', 'mauvaise boule', 'wrong-boule'],
  ['fr', 'cochonnet trop loin', 'invalid-jack'],
  ['fr', 'boule ramassée', 'picked-up-early'],
] as const)('in %s, "%s" ranks %s first', (language, query, expectedId) => {
  expect(listSectionIds(language, query)[0]).toBe(expectedId);
});

test.each(['en', 'nl', 'fr'] as const)('in %s, cochonnet, but and jack are one word', language => {
  const expectedIds = listSectionIds(language, 'jack');
  expect(expectedIds).not.toEqual([]);
  expect(listSectionIds(language, 'cochonnet')).toEqual(expectedIds);
  expect(listSectionIds(language, 'but')).toEqual(expectedIds);
});

test('case and accents are ignored', () => {
  expect(listSectionIds('fr', 'MELEE')[0]).toBe('term-melee');
});

test('an unfinished word matches', () => {
  expect(listSectionIds('en', 'bibe')[0]).toBe('term-biberon');
});

test.each(['biberno', 'bibron', 'bibberon', 'bideron'])('the typo "%s" is forgiven', query => {
  expect(listSectionIds('en', query)[0]).toBe('term-biberon');
});

test('an unknown word does not hide the matches of the others', () => {
  expect(listSectionIds('en', 'grandpa jack lost')[0]).toBe('jack-lost');
});

test.each(['offside', '(*', 'constructor'])('"%s" has no results', query => {
  expect(listSectionIds('en', query)).toEqual([]);
});

test("a dispute's snippet is its whole ruling", () => {
  const [{snippet}] = searchRules(rulebooks.en, 'leaf');
  expect(snippet.map(segment => segment.text).join('')).toBe('Remove the leaf and play on.');
});

test('a synonym is highlighted as the text spells it', () => {
  const [{title}] = searchRules(rulebooks.en, 'cochonnet lost');
  expect(title.filter(segment => segment.isMatch)).toEqual([{text: 'jack', isMatch: true}]);
});

test('a long passage is cut around its first match', () => {
  const passage = `${'gravel '.repeat(40)}jack ${'gravel '.repeat(40)}`;
  expect(createSnippet([passage], new Set(['jack']))).toMatch(/^…(gravel ){6}jack.* gravel…$/);
});

test('highlighting never changes the text', () => {
  fastCheck.assert(
    fastCheck.property(fastCheck.string({unit: 'binary'}), text => {
      const fullText = `${text} Mène ${text}`;
      const segments = highlightWords(fullText, new Set(['mene']));
      expect(segments.map(segment => segment.text).join('')).toBe(fullText);
    }),
  );
});
