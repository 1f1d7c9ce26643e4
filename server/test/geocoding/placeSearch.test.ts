import {describe, expect, test} from 'vitest';
import {normalizePostcode} from '../../src/modules/geocoding/postcode.ts';
import {geocodeAddress, reverseGeocode, searchPlaces} from '../../src/modules/geocoding/service.ts';

const searchNames = (query: string) =>
  searchPlaces({query, language: 'nl'}).map(place => place.name);
const searchCountries = (query: string) => searchPlaces({query}).map(place => place.countryCode);

describe('search by name', () => {
  test.each([
    ['liege', 'Luik'],
    ['Luik', 'Luik'],
    ['LIÈGE', 'Luik'],
    ['den bosch', "'s-Hertogenbosch"],
    ['s-Gravenhage', 'Den Haag'],
    ['’s Gravenhage', 'Den Haag'],
    ['denhaag', 'Den Haag'],
    ['St-Niklaas', 'Sint-Niklaas'],
    ['st. truiden', 'Sint-Truiden'],
    ['Ixelles', 'Elsene'],
    ['rotter', 'Rotterdam'],
    ['Kaatsheuvel', 'Kaatsheuvel'],
  ])('%s finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ['amstredam', 'Amsterdam'],
    ['utrect', 'Utrecht'],
    ['eindhooven', 'Eindhoven'],
    ['maastrigt', 'Maastricht'],
    ['charlerio', 'Charleroi'],
  ])('the typo %s finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ['Kerkstraat 12 Haarlem', 'Haarlem'],
    ['Kerkstraat 12-A, Haarlem', 'Haarlem'],
    ['Kerkstraat 12, 2011 AB Haarlem', 'Haarlem'],
    ['Veldstraat 7 bus 3 Gent', 'Gent'],
    ['Rue Haute, Liège', 'Luik'],
  ])('the address %s finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test('a street without a city finds nothing', () => {
    expect(searchNames('Kerkstraat 12')).toEqual([]);
  });

  test('a whole name ranks above a larger city that starts with it', () => {
    const names = searchNames('veen').filter(name => ['Veenendaal', 'Veen'].includes(name));
    expect(names).toEqual(['Veen', 'Veenendaal']);
  });

  test('namesakes rank by population and differ in region', () => {
    const places = searchPlaces({query: 'Hasselt', language: 'en'}).slice(0, 2);
    expect(places.map(place => place.region)).toEqual(['Limburg', 'Overijssel']);
  });

  test.each([
    ['en', 'The Hague', 'South Holland'],
    ['nl', 'Den Haag', 'Zuid-Holland'],
    ['fr', 'La Haye', 'Hollande-Méridionale'],
  ] as const)('names are in the language %s', (language, name, region) => {
    expect(searchPlaces({query: 'den haag', language})[0]).toMatchObject({name, region});
  });

  test('countryCode restricts the results', () => {
    expect(searchPlaces({query: 'Hasselt', countryCode: 'NL'})[0]?.region).toBe('Overijssel');
  });

  test.each(['', '%', '🎯', 'qqqqqq'])('%j finds nothing', query => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('search by postcode', () => {
  test.each([
    ['2741jv', 'Waddinxveen'],
    ['2741 JV', 'Waddinxveen'],
    ['NL-2741 JV Waddinxveen', 'Waddinxveen'],
    ['B-9000', 'Gent'],
    ['9000 Gent', 'Gent'],
    ['Gent 9000', 'Gent'],
    ['7100 La Louvière', 'La Louvière'],
    ['3731 De Bilt', 'De Bilt'],
  ])('%s finds only %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  test('a Belgian city that is still being typed is offered', () => {
    expect(searchNames('9000 Ge')).toContain('Gent');
  });

  test('a code that exists in both countries offers both', () => {
    expect(searchCountries('1012').toSorted()).toEqual(['BE', 'NL']);
  });

  test.each([
    ['1012 AB', 'NL'],
    ['1012 Amsterdam', 'NL'],
    ['B-1012', 'BE'],
    ['1012 Bruxelles', 'BE'],
  ])('%s selects the country %s', (query, expectedCountry) => {
    expect(searchCountries(query)).toEqual([expectedCountry]);
  });

  test('an unknown code uses the city', () => {
    expect(searchPlaces({query: '3599 Utrecht'})[0]).toMatchObject({
      name: 'Utrecht',
      postcode: '3599',
    });
  });

  test('an unknown code without a city uses the nearest code', () => {
    expect(searchNames('1001 AB')).toEqual(['Amsterdam']);
  });
});

describe('geocodeAddress', () => {
  test.each([
    ['a known postcode', '2741 JV', 'Gouda', 'Waddinxveen'],
    ['the city for an unknown postcode', '3599 ZZ', 'Utrecht', 'Utrecht'],
    ['the nearest code when both are unknown', '1001 AB', 'Qqqqq', 'Amsterdam'],
    ['the city without a postcode', '', 'Gouda', 'Gouda'],
  ])('uses %s', (_, postcode, city, expectedName) => {
    expect(geocodeAddress({postcode, city, countryCode: 'NL'})?.name).toBe(expectedName);
  });

  test('returns null without a postcode or a known city', () => {
    expect(geocodeAddress({postcode: '12', city: 'Qqqqq', countryCode: 'NL'})).toBeNull();
  });
});

describe('reverseGeocode', () => {
  test('returns the city and not its district', () => {
    expect(reverseGeocode({lat: 52.3543, lon: 4.8965})).toMatchObject({
      name: 'Amsterdam',
      postcode: expect.stringMatching(/^107\d$/),
      countryCode: 'NL',
    });
  });

  test('uses the local name without a language', () => {
    expect(reverseGeocode({lat: 50.6337, lon: 5.5675})?.name).toBe('Liège');
  });

  test('returns null outside the region', () => {
    expect(reverseGeocode({lat: 48.8566, lon: 2.3522})).toBeNull();
  });
});

test.each([
  ['NL', ' 1234ab ', '1234 AB'],
  ['NL', 'NL-1234 AB', '1234 AB'],
  ['NL', '12AB', undefined],
  ['NL', '1234', undefined],
  ['BE', 'B-9000', '9000'],
  ['BE', '0900', undefined],
] as const)('normalizePostcode(%s, %j) is %j', (countryCode, text, expected) => {
  expect(normalizePostcode(countryCode, text)).toBe(expected);
});
