import {selectLanguage, translators} from 'i18n';
import {messages} from './translate';

function listPlaceholders(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key}: ${[...new Set(value.match(/\{\{(?!count)\w+\}\}/g))].sort()}`
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test.each(['nl', 'fr'])('%s has the same messages and placeholders as English', language => {
  expect(listPlaceholders(messages[language]).sort()).toEqual(listPlaceholders(messages.en).sort());
});

test("the first of the phone's languages that the app speaks is selected", () => {
  expect(selectLanguage(['de-BE', 'fr-BE', 'nl-BE'])).toBe('fr');
});

test('French uses the singular for zero', () => {
  expect(translators.fr.t('common.courtCount', {count: 0})).toBe('0 terrain');
});

test("a player's text is inserted as it is", () => {
  expect(translators.en.t('common.list', {first: '$& {{last}}', last: '<b>'})).toBe(
    '$& {{last}} and <b>',
  );
});

test.each([
  ['en', 124, '120 m'],
  ['en', 996, '1.0 km'],
  ['nl', 1340, '1,3 km'],
  ['fr', 23_400, '23 km'],
])('in %s, %d metres is shown as %s', (language, meters, expectedText) => {
  expect(translators[language].formatDistance(meters).replace('\u00A0', ' ')).toBe(expectedText);
});

test('Dutch abbreviates a weekday to two letters', () => {
  expect(translators.nl.formatDay(new Date(2027, 4, 14), new Date(2027, 4, 1))).toBe('vr 14 mei');
});
