import {getInitials} from './initials';

test.each([
  ['Sanne de Vries', 'SV'],
  ['Élise', 'ÉL'],
  ['Joris 🎯', 'JO'],
  ["Ans 't Hof", 'AH'],
  ['🎯🎯', '🎯'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
