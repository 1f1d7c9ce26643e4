import {normalizeCourtLabel, suggestCourtLabel} from './courtLabel';

test.each([
  ['Baan 5', '5'],
  ['terrain12', '12'],
  ['05', '5'],
  ['Baan 5a', 'Baan 5a'],
  ['Hal 2', 'Hal 2'],
])('the label %s is stored as %s', (label, expected) => {
  expect(normalizeCourtLabel(label)).toBe(expected);
});

test('the suggested label follows the highest number', () => {
  expect(suggestCourtLabel([{label: '1'}, {label: 'Indoor'}, {label: '4'}])).toBe('5');
});
