import {type CountryCode, countryCodeSchema} from '../../http/schemas.ts';
import {calculateDistanceMeters} from '../locations/distance.ts';
import {
  type GazetteerPoint,
  getGazetteer,
  getLocalityPoint,
  type Locality,
  type PostcodePoint,
} from './gazetteer.ts';
import {splitSearchWords} from './searchTerms.ts';

/** An optional country prefix, four digits, and the two letters of a Dutch code when they form a word. */
const POSTCODE_PATTERN = /\b(?:(nl|be?) ?)?([1-9]\d{3})(?!\d)(?: ?([a-z]{2})\b)?/;
const MAX_CITY_COUNT = 3;

/** An address lies at most this far from the centre of its city. */
export const MAX_CITY_DISTANCE_METERS = 15_000;

export function isInCountry(point: GazetteerPoint, countryCode: CountryCode | undefined): boolean {
  return !countryCode || point.locality.countryCode === countryCode;
}

function findNearestCode(postcode: string, countryCode: CountryCode): PostcodePoint {
  const getDifference = (point: PostcodePoint) =>
    Math.abs(Number(point.postcode) - Number(postcode));
  return getGazetteer()
    .postcodePoints.filter(point => isInCountry(point, countryCode))
    .reduce((nearest, point) => (getDifference(point) < getDifference(nearest) ? point : nearest));
}

function findExactCodes(postcode: string, countryCode: CountryCode | undefined): PostcodePoint[] {
  return getGazetteer()
    .postcodePoints.filter(point => point.postcode === postcode && isInCountry(point, countryCode))
    .sort((left, right) => right.locality.population - left.locality.population);
}

/**
 * The points of a four-digit `postcode`, narrowed to those near one of `cities`.
 * For a code that the gazetteer lacks: the cities, else the numerically nearest code. Never empty.
 */
export function resolvePostcode(
  postcode: string,
  cities: Locality[],
  countryCode: CountryCode | undefined,
): GazetteerPoint[] {
  const likelyCities = cities.slice(0, MAX_CITY_COUNT);
  const points = findExactCodes(postcode, countryCode);
  const pointsNearCity = points.filter(point =>
    likelyCities.some(city => calculateDistanceMeters(point, city) <= MAX_CITY_DISTANCE_METERS),
  );
  if (pointsNearCity.length > 0) {
    return pointsNearCity;
  }
  // The code may exist in both countries, while the gazetteer has it in only the other one.
  const [city] = likelyCities;
  if (city && !points.some(point => isInCountry(point, city.countryCode))) {
    return likelyCities.map(likelyCity => ({...getLocalityPoint(likelyCity), postcode}));
  }
  if (points.length > 0) {
    return points;
  }
  const countryCodes = countryCode ? [countryCode] : countryCodeSchema.options;
  return countryCodes.map(code => ({...findNearestCode(postcode, code), postcode}));
}

/** Resolves a query such as `2741jv`, `B-9000` or `9000 Gent`. Returns undefined when it holds no postcode. */
export function searchByPostcode(
  query: string,
  defaultCountryCode: CountryCode | undefined,
): GazetteerPoint[] | undefined {
  const text = splitSearchWords(query).join(' ');
  const [match, countryPrefix, postcode, letters] = POSTCODE_PATTERN.exec(text) ?? [];
  if (!match || !postcode) {
    return undefined;
  }
  const {localityIndex} = getGazetteer();
  const prefixCountryCode = countryPrefix === 'nl' ? 'NL' : 'BE';
  const countryCode = countryPrefix ? prefixCountryCode : defaultCountryCode;
  const cityText = text.replace(match, '').trim();
  if (!letters) {
    return resolvePostcode(postcode, localityIndex.search(cityText, countryCode), countryCode);
  }

  // The letters may instead start the name of a Belgian city: "7100 La Louvière", or "9000 Ge" while typing.
  const belgianPoints = countryCode === 'NL' ? [] : findExactCodes(postcode, 'BE');
  const belgianCities = localityIndex.search(letters + cityText, 'BE');
  const cityPoints = belgianPoints.filter(point => belgianCities.includes(point.locality));
  if (countryCode === 'BE' || (cityPoints.length > 0 && cityText !== '')) {
    return resolvePostcode(postcode, belgianCities, 'BE');
  }
  const dutchCities = cityText === '' ? [] : searchDutchCities(letters, cityText);
  return [...resolvePostcode(postcode, dutchCities, 'NL'), ...cityPoints];
}

/** Tells "3731 De Bilt" from "3731 AB De Bilt". */
function searchDutchCities(letters: string, cityText: string): Locality[] {
  const {localityIndex} = getGazetteer();
  const cities = localityIndex.search(cityText, 'NL');
  return cities.length > 0 ? cities : localityIndex.search(letters + cityText, 'NL');
}
