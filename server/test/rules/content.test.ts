import {createHash} from 'node:crypto';
import {expect, test} from 'vitest';
import {type Rules, rulesSchema} from '../../src/modules/rules/schemas.ts';
import {getRules} from '../../src/modules/rules/service.ts';

type Rulebook = Rules['rulebooks']['en'];

/** The content's SHA-256 at revision 1, 2 and so on. Append only: phones keep what they downloaded. */
const REVISION_DIGESTS = ['027f51c061da45b9829f72b19ccba3676f61e75ff20d3cfd4c49c8f2006ee786'];

const {revision, rulebooks} = getRules();

function listSections(chapterId: string) {
  return rulebooks.en.chapters.find(chapter => chapter.id === chapterId).sections;
}

function listBlocks({chapters}: Rulebook) {
  return chapters.flatMap(chapter => chapter.sections).flatMap(section => section.blocks);
}

/** Everything but the wording. Each language sorts the glossary in its own alphabetical order. */
function extractStructure({chapters}: Rulebook) {
  return chapters.map(({id, icon, layout, sections}) => ({
    id,
    icon,
    layout,
    sections: (id === 'glossary'
      ? sections.toSorted((left, right) => left.id.localeCompare(right.id))
      : sections
    ).map(section => ({
      id: section.id,
      articles: section.articles,
      blocks: section.blocks.map(block => ({
        type: block.type,
        itemCount: 'items' in block && block.items.length,
        figure: block.type === 'figure' && [block.name, block.legend.length],
      })),
    })),
  }));
}

test('changed content has a higher revision', () => {
  const digest = createHash('sha256').update(JSON.stringify(rulebooks)).digest('hex');
  expect(
    {revision, digest},
    'Raise the revision in content/rules/manifest.json and append the digest to REVISION_DIGESTS',
  ).toEqual({revision: REVISION_DIGESTS.length, digest: REVISION_DIGESTS.at(-1)});
});

test.each(['nl', 'fr'] as const)('%s has the same sections and figures as en', language => {
  expect(extractStructure(rulebooks[language])).toEqual(extractStructure(rulebooks.en));
});

test.each(['nl', 'fr'] as const)('no block of %s is left in English', language => {
  const englishBlocks = new Set(listBlocks(rulebooks.en).map(block => JSON.stringify(block)));
  const untranslatedBlocks = listBlocks(rulebooks[language]).filter(
    block => block.type !== 'exercise' && englishBlocks.has(JSON.stringify(block)),
  );
  expect(untranslatedBlocks).toEqual([]);
});

test.each(Object.entries(rulebooks))('%s names the edition', (_language, {edition}) => {
  expect(edition).toMatch(/FIPJP.*2020/);
});

test('there are at least 15 disputes', () => {
  expect(listSections('what-if').length).toBeGreaterThanOrEqual(15);
});

test.each(listSections('what-if'))('$id gives the ruling, the reason and an article', section => {
  expect(section.blocks.map(block => block.type)).toEqual(['ruling', 'paragraph']);
  expect(section.articles).not.toEqual([]);
});

test.each([
  ['drill', 8],
  ['figure', 8],
  ['appNote', 2],
])('there are enough blocks of type %s', (type, minCount) => {
  const blocks = listBlocks(rulebooks.en).filter(block => block.type === type);
  expect(blocks.length).toBeGreaterThanOrEqual(minCount);
});

test('the schema refuses a figure without a text alternative', () => {
  const rules = structuredClone(getRules());
  listBlocks(rules.rulebooks.fr).find(block => block.type === 'figure').description = '';
  expect(rulesSchema.safeParse(rules).success).toBe(false);
});

test('the schema refuses a repeated section id', () => {
  const rules = structuredClone(getRules());
  const {sections} = rules.rulebooks.nl.chapters[0];
  sections.push(sections[0]);
  expect(rulesSchema.safeParse(rules).success).toBe(false);
});
