import {ProblemError} from '../../http/problem.ts';
import {splitSearchWords} from '../geocoding/searchTerms.ts';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

/** The accepted column and property names, without case, accents or punctuation. An earlier name takes precedence. */
const FIELD_ALIASES = {
  lat: ['lat', 'latitude', 'breedtegraad', 'y'],
  lon: ['lon', 'lng', 'long', 'longitude', 'lengtegraad', 'x'],
  name: ['name', 'naam', 'nom'],
  street: ['address', 'adres', 'adresse', 'street', 'straat', 'rue', 'addrstreet', 'neareststreet'],
  houseNumber: ['housenumber', 'huisnummer', 'addrhousenumber'],
  postcode: ['postcode', 'postalcode', 'codepostal', 'zip', 'addrpostcode'],
  city: [
    'city',
    'locality',
    'town',
    'plaats',
    'woonplaats',
    'ville',
    'localite',
    'addrcity',
    'gemeente',
    'commune',
  ],
  country: ['countrycode', 'country', 'land', 'pays', 'addrcountry'],
  courtCount: ['courtcount', 'courts', 'banen', 'aantalbanen', 'terrains'],
  surface: ['surface', 'ondergrond'],
  isClub: ['isclub'],
  access: ['access'],
  sport: ['sport'],
  sourceId: ['osmid', 'id'],
};

export type Field = keyof typeof FIELD_ALIASES;
export type FieldValues = Partial<Record<Field, string>>;

/** A CSV row or a GeoJSON feature. `values` holds the fields that are not empty. */
export interface SourceRecord {
  /** The row as a spreadsheet numbers it, or the feature's position, from 1. */
  rowNumber: number;
  values: FieldValues;
  /** Set when the record's structure is unusable. */
  error?: string;
}

export function normalizeKeyword(text: string): string {
  return splitSearchWords(text).join('');
}

/** Returns the indexes in `names` that hold each field, in order of precedence. */
export function findFieldIndexes(names: string[]): Map<Field, number[]> {
  const keywords = names.map(normalizeKeyword);
  const indexesByField = new Map<Field, number[]>();
  for (const [field, aliases] of Object.entries(FIELD_ALIASES)) {
    const indexes = aliases.map(alias => keywords.indexOf(alias)).filter(index => index >= 0);
    if (indexes.length > 0) {
      indexesByField.set(field as Field, indexes);
    }
  }
  return indexesByField;
}

export function readFieldValues(
  cells: string[],
  indexesByField: Map<Field, number[]>,
): FieldValues {
  const values: FieldValues = {};
  for (const [field, indexes] of indexesByField) {
    values[field] = indexes.map(index => cells[index]?.trim()).find(Boolean);
  }
  return values;
}

export function createFileError(detail: string): ProblemError {
  return new ProblemError(422, 'import_file_invalid', detail);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ProblemError(
      413,
      'import_too_large',
      'The file has more than 50,000 rows. Split it into smaller files.',
    );
  }
}
