import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import type {CountryCode, Language} from '../../http/schemas.ts';
import type {Position} from '../locations/distance.ts';
import {LocalityIndex} from './localityIndex.ts';
import {PositionIndex} from './positionIndex.ts';

/** A position that is further from every point of the gazetteer is outside the region. */
const REGION_MARGIN_METERS = 15_000;
/** Most positions have a point within this distance, where there are far fewer candidates to compare. */
const SHORT_RANGE_METERS = 3000;

export interface Locality extends Position {
  countryCode: CountryCode;
  names: Record<Language, string>;
  alternateNames: string[];
  provinceCode: string;
  /** The language of the street signs. */
  localLanguage: Language;
  population: number;
  /** A part of a city, which does not appear in addresses. */
  isDistrict: boolean;
}

/** The centre of a locality or, with `postcode`, of a four-digit code. */
export interface GazetteerPoint extends Position {
  locality: Locality;
  postcode?: string;
}

export type PostcodePoint = Required<GazetteerPoint>;

interface Gazetteer {
  localityIndex: LocalityIndex;
  shortRangeIndex: PositionIndex<GazetteerPoint>;
  longRangeIndex: PositionIndex<GazetteerPoint>;
  postcodePoints: PostcodePoint[];
}

type CsvRecord<Column extends string> = Record<Column | 'geoname_id' | 'lat' | 'lon', string> & {
  country: CountryCode;
};
type PostcodeRecord = CsvRecord<'postcode' | 'locality_name'>;
type LocalityRecord = CsvRecord<
  | 'name'
  | 'name_nl'
  | 'name_fr'
  | 'population'
  | 'feature_code'
  | 'admin1'
  | 'admin2'
  | 'alternate_names'
>;

function readRecords<Row>(fileName: string): Row[] {
  const url = new URL(`../../../content/gazetteer/${fileName}`, import.meta.url);
  return parse<Row>(readFileSync(url), {columns: true});
}

/** GeoNames writes some names as "Brussel (Elsene)". */
function removeMunicipality(name: string): string {
  return /\((.+)\)/.exec(name)?.[1] ?? name;
}

function parsePosition({lat, lon}: {lat: string; lon: string}): Position {
  return {lat: Number(lat), lon: Number(lon)};
}

function parseLocality(record: LocalityRecord): Locality {
  return {
    ...parsePosition(record),
    countryCode: record.country,
    names: {
      en: record.name,
      nl: removeMunicipality(record.name_nl || record.name),
      fr: removeMunicipality(record.name_fr || record.name),
    },
    alternateNames: record.alternate_names.split('|').map(removeMunicipality),
    provinceCode: record.country === 'NL' ? record.admin1 : record.admin2,
    localLanguage: ['WAL', 'BRU'].includes(record.admin1) ? 'fr' : 'nl',
    population: Number(record.population),
    isDistrict: record.feature_code === 'PPLX',
  };
}

/** For a locality that only postcodes.csv names. Its province and language are those of the nearest known one. */
function inferLocality(record: PostcodeRecord, knownLocalities: PositionIndex<Locality>): Locality {
  const position = parsePosition(record);
  const neighbor = knownLocalities.findNearest(
    position,
    locality => locality.countryCode === record.country,
  );
  return {
    ...position,
    countryCode: record.country,
    names: {en: record.locality_name, nl: record.locality_name, fr: record.locality_name},
    alternateNames: [],
    provinceCode: neighbor?.provinceCode ?? '',
    localLanguage: neighbor?.localLanguage ?? 'nl',
    population: 0,
    isDistrict: false,
  };
}

function loadGazetteer(): Gazetteer {
  const localitiesById = new Map(
    readRecords<LocalityRecord>('localities.csv').map(record => [
      record.geoname_id,
      parseLocality(record),
    ]),
  );
  const knownLocalities = new PositionIndex(REGION_MARGIN_METERS, [...localitiesById.values()]);
  const postcodePoints = readRecords<PostcodeRecord>('postcodes.csv').map(record => {
    const id = record.geoname_id || `${record.country} ${record.locality_name}`;
    const locality = localitiesById.get(id) ?? inferLocality(record, knownLocalities);
    localitiesById.set(id, locality);
    if (!locality.alternateNames.includes(record.locality_name)) {
      locality.alternateNames.push(record.locality_name);
    }
    return {lat: Number(record.lat), lon: Number(record.lon), locality, postcode: record.postcode};
  });
  const localities = [...localitiesById.values()];
  const localityPoints = localities.filter(({isDistrict}) => !isDistrict).map(getLocalityPoint);
  const points = [...postcodePoints, ...localityPoints];
  return {
    localityIndex: new LocalityIndex(localities),
    shortRangeIndex: new PositionIndex(SHORT_RANGE_METERS, points),
    longRangeIndex: new PositionIndex(REGION_MARGIN_METERS, points),
    postcodePoints,
  };
}

export function getLocalityPoint(locality: Locality): GazetteerPoint {
  return {lat: locality.lat, lon: locality.lon, locality};
}

let gazetteer: Gazetteer | undefined;

/** Reads the files on first use. */
export function getGazetteer(): Gazetteer {
  gazetteer ??= loadGazetteer();
  return gazetteer;
}

/** Returns undefined when no eligible point is within `REGION_MARGIN_METERS`. */
export function findNearestPoint(
  position: Position,
  isEligible?: (point: GazetteerPoint) => boolean,
): GazetteerPoint | undefined {
  const {shortRangeIndex, longRangeIndex} = getGazetteer();
  return (
    shortRangeIndex.findNearest(position, isEligible) ??
    longRangeIndex.findNearest(position, isEligible)
  );
}
