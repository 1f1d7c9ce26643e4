import {parseScannedCode} from './scannedCode';

const courtId = '3f2b8c1e-7a4d-4e9b-8c55-0a1b2c3d4e5f';

test.each([
  ['https://carreau.example/c/ACDEFHJKMNPR', {code: 'ACDEFHJKMNPR'}],
  ['http://127.0.0.1:3000/api/c/acdefhjkmnpr', {code: 'ACDEFHJKMNPR'}],
  ['carreau://c/ACDEFHJKMNPR', {code: 'ACDEFHJKMNPR'}],
  [`carreau://courts/${courtId}`, {courtId}],
])('%s is a court code', (value, expected) => {
  expect(parseScannedCode(value)).toEqual(expected);
});

test.each([
  'https://example.com/menu',
  'https://example.com/c/ACDE',
  'https://example.com/?next=/c/ACDEFHJKMNPR',
  `carreau://games/${courtId}`,
  'carreau://courts/2',
  'WIFI:S:club;;',
])('%s is foreign', value => {
  expect(parseScannedCode(value)).toBeUndefined();
});
