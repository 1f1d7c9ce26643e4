import type {CountryCode, Language} from '../../http/schemas.ts';
import {calculateDistanceMeters, type Position} from '../locations/distance.ts';
import {
  findNearestPoint,
  type GazetteerPoint,
  getGazetteer,
  getLocalityPoint,
  type Locality,
} from './gazetteer.ts';
import {
  isInCountry,
  MAX_CITY_DISTANCE_METERS,
  resolvePostcode,
  searchByPostcode,
} from './postcodeSearch.ts';
import {PROVINCE_NAMES} from './provinces.ts';
import type {AddressQuery, Place, PlaceSearch, ReverseQuery} from './schemas.ts';

const MAX_PLACE_COUNT = 8;
const CITY_AFTER_STREET_PATTERN = /^.*(?:,|\d[^ ,]* )(.+)$/;

/** Without a `language`, the names are the local ones. */
function formatPlace({lat, lon, postcode, locality}: GazetteerPoint, language?: Language): Place {
  const nameLanguage = language ?? locality.localLanguage;
  return {
    name: locality.names[nameLanguage],
    postcode,
    countryCode: locality.countryCode,
    region: PROVINCE_NAMES[locality.provinceCode]?.[nameLanguage],
    lat,
    lon,
  };
}

/** The gazetteer has no streets, so an address finds the city after its house number or last comma. */
function searchLocalities(query: string, countryCode: CountryCode | undefined): Locality[] {
  const {localityIndex} = getGazetteer();
  const localities = localityIndex.search(query, countryCode);
  const cityText = CITY_AFTER_STREET_PATTERN.exec(query)?.[1] ?? '';
  return localities.length > 0 ? localities : localityIndex.search(cityText, countryCode);
}

export function searchPlaces({query, language, countryCode}: PlaceSearch): Place[] {
  const points =
    searchByPostcode(query, countryCode) ??
    searchLocalities(query, countryCode).slice(0, MAX_PLACE_COUNT).map(getLocalityPoint);
  return points.map(point => formatPlace(point, language));
}

export function geocodeAddress({
  postcode,
  city,
  countryCode,
  language,
}: AddressQuery): Place | null {
  const cities = getGazetteer().localityIndex.search(city, countryCode);
  const digits = /(?<!\d)[1-9]\d{3}(?!\d)/.exec(postcode)?.[0];
  const [point] = digits
    ? resolvePostcode(digits, cities, countryCode)
    : cities.map(getLocalityPoint);
  return point ? formatPlace(point, language) : null;
}

/**
 * The nearest locality with its nearest postcode, or null outside the region.
 * Near the border, a known `countryCode` or `city` decides on which side the position lies.
 */
export function reverseGeocode(
  {language, ...position}: ReverseQuery,
  knownAddress: {countryCode?: CountryCode; city?: string} = {},
): Place | null {
  const {localityIndex} = getGazetteer();
  const cities = knownAddress.city ? localityIndex.findByName(knownAddress.city) : [];
  const countryCode =
    knownAddress.countryCode ??
    cities.find(city => calculateDistanceMeters(city, position) <= MAX_CITY_DISTANCE_METERS)
      ?.countryCode;
  const nearestPoint = findNearestPoint(position, point => isInCountry(point, countryCode));
  if (!nearestPoint) {
    return null;
  }
  const {locality} = nearestPoint;
  const findPostcodePoint = (isEligible: (point: GazetteerPoint) => boolean) =>
    findNearestPoint(position, point => point.postcode !== undefined && isEligible(point));
  const postcodePoint = nearestPoint.postcode
    ? nearestPoint
    : (findPostcodePoint(point => point.locality === locality) ??
      findPostcodePoint(point => isInCountry(point, locality.countryCode)));
  return formatPlace({...nearestPoint, postcode: postcodePoint?.postcode}, language);
}

/** True in or near the Netherlands and Belgium. */
export function isInRegion(position: Position): boolean {
  return findNearestPoint(position) !== undefined;
}
