import {createRevisedRules} from '../../../test/fixtures/rules';
import {bundledRules} from './bundledRules';
import {CHAPTER_ICONS, FIGURE_NAMES, parseRules} from './rulesSchema';

const {schemas} = require('../../../server/openapi.json').components;

function parseWithBlock(block: object) {
  const rules = createRevisedRules();
  rules.rulebooks.nl.chapters[1].sections[0].blocks.push(block);
  return parseRules(rules);
}

test('the bundled rules are valid', () => {
  expect(parseRules(bundledRules)).toEqual(bundledRules);
});

test("the figure names are the server's", () => {
  expect(FIGURE_NAMES).toEqual(schemas.RulesFigureName.enum);
});

test("the chapter icons are the server's", () => {
  expect(CHAPTER_ICONS).toEqual(schemas.RulesChapter.properties.icon.enum);
});

test.each([undefined, null, '', '<html>Sign in to this Wi-Fi</html>', [], {revision: 9}])(
  '%j is refused',
  data => {
    expect(parseRules(data)).toBeUndefined();
  },
);

test('a figure that this version cannot draw is refused', () => {
  const figure = {type: 'figure', name: 'hologram', caption: 'A', description: 'B', legend: []};
  expect(parseWithBlock(figure)).toBeUndefined();
});

test('an unknown block type is refused', () => {
  expect(parseWithBlock({type: 'video', text: 'A'})).toBeUndefined();
});

test('a block without its text is refused', () => {
  expect(parseWithBlock({type: 'paragraph'})).toBeUndefined();
});

test('an unknown field is allowed, so that the server can add one', () => {
  expect(parseWithBlock({type: 'paragraph', text: 'A', emphasis: true})).toBeDefined();
});

test('a missing language is refused', () => {
  const rules = createRevisedRules();
  delete rules.rulebooks.fr;
  expect(parseRules(rules)).toBeUndefined();
});
