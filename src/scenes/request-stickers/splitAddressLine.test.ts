import {splitAddressLine} from './splitAddressLine';

test.each([
  ['Ceintuurbaan 12-A', 'Ceintuurbaan', '12-A'],
  ['Rue de la Boverie, 7 bte 3', 'Rue de la Boverie', '7 bte 3'],
  ['2e Jan Steenstraat 40 hs', '2e Jan Steenstraat', '40 hs'],
  ['Plein 1944 12', 'Plein 1944', '12'],
])('%s is split before its house number', (line, street, houseNumber) => {
  expect(splitAddressLine(line)).toEqual({street, houseNumber});
});

test.each(['Ceintuurbaan', 'Rue du 11 Novembre'])('%s has no house number', line => {
  expect(splitAddressLine(line)).toBeUndefined();
});
