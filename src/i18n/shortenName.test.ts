import {shortenName} from './shortenName';

test('a unique first name stands alone', () => {
  expect(shortenName('Jan Smit', ['Jan Smit', 'Els Maes', null])).toBe('Jan');
});

test('a shared first name keeps its surname', () => {
  expect(shortenName('Jan Smit', ['Jan Smit', 'Jan Maes'])).toBe('Jan Smit');
});
