import {z} from 'zod';
import {type CountryCode, createTextSchema} from '../../http/schemas.ts';
import {normalizePostcode} from '../geocoding/postcode.ts';
import {isInRegion} from '../geocoding/service.ts';
import {type LocationInput, MAX_COURT_COUNT} from '../locations/schemas.ts';
import {type Field, type FieldValues, normalizeKeyword, type SourceRecord} from './sourceRecord.ts';

const MAX_QUOTED_LENGTH = 40;
const PRIVATE_ACCESS_KEYWORDS = ['private', 'no'];
const PETANQUE_PATTERN = /boule|petanque/;

const SURFACE_KEYWORDS: Record<string, LocationInput['surface']> = {
  gravel: 'gravel',
  finegravel: 'gravel',
  compacted: 'gravel',
  pebblestone: 'gravel',
  grind: 'gravel',
  split: 'gravel',
  gravier: 'gravel',
  dolomiet: 'gravel',
  dolomie: 'gravel',
  sand: 'sand',
  zand: 'sand',
  sable: 'sand',
};

const COUNTRY_KEYWORDS: Record<string, CountryCode> = {
  nl: 'NL',
  netherlands: 'NL',
  thenetherlands: 'NL',
  nederland: 'NL',
  paysbas: 'NL',
  be: 'BE',
  belgium: 'BE',
  belgie: 'BE',
  belgique: 'BE',
};

const BOOLEAN_KEYWORDS: Record<string, boolean> = {
  true: true,
  yes: true,
  ja: true,
  oui: true,
  waar: true,
  vrai: true,
  1: true,
  false: false,
  no: false,
  nee: false,
  non: false,
  onwaar: false,
  faux: false,
  0: false,
};

/** `parse` returns undefined for a value that it refuses. */
function createParsedSchema<Value>(parse: (text: string) => Value | undefined, message: string) {
  return z.string('Is missing').transform((text, context) => {
    const value = parse(text);
    if (value === undefined) {
      context.addIssue(message);
      return z.NEVER;
    }
    return value;
  });
}

function findKeyword<Value>(values: Record<string, Value>, text: string): Value | undefined {
  const keyword = normalizeKeyword(text);
  return Object.hasOwn(values, keyword) ? values[keyword] : undefined;
}

/** No valid value reaches 1,000, so a comma is always a decimal comma. */
function parseDecimal(text: string): number | undefined {
  return /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(text)
    ? Number(text.replace(',', '.'))
    : undefined;
}

function parseCourtCount(text: string): number | undefined {
  const count = parseDecimal(text) ?? 0;
  return Number.isInteger(count) && count >= 1 && count <= MAX_COURT_COUNT ? count : undefined;
}

const degreesSchema = createParsedSchema(parseDecimal, 'Must be decimal degrees, such as 51.0472');

const pitchSchema = z.object({
  lat: degreesSchema,
  lon: degreesSchema,
  name: createTextSchema(1, 80).optional(),
  street: createTextSchema(1, 100).optional(),
  houseNumber: createTextSchema(1, 19).optional(),
  city: createTextSchema(1, 80).optional(),
  postcode: createParsedSchema(
    text => normalizePostcode('NL', text) ?? normalizePostcode('BE', text),
    'Must be a postcode such as 1234 AB or 9000',
  ).optional(),
  country: createParsedSchema(
    text => findKeyword(COUNTRY_KEYWORDS, text),
    'Must be NL or BE',
  ).optional(),
  courtCount: createParsedSchema(
    parseCourtCount,
    `Must be a whole number from 1 to ${MAX_COURT_COUNT}`,
  ).default(1),
  surface: z
    .string()
    .transform(text => findKeyword(SURFACE_KEYWORDS, text) ?? 'other')
    .optional(),
  isClub: createParsedSchema(
    text => findKeyword(BOOLEAN_KEYWORDS, text),
    'Must be yes or no',
  ).default(false),
});

/** A valid record: one or more courts at one position. */
export type Pitch = z.infer<typeof pitchSchema> & {rowNumber: number};

export interface Rejection {
  outcome: 'skipped' | 'invalid';
  reason: string;
}

function describeField(values: FieldValues, field: Field): string {
  const value = values[field];
  if (value === undefined) {
    return field;
  }
  const ellipsis = value.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `${field} ${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH) + ellipsis)}`;
}

function findSkipReason(values: FieldValues): string | undefined {
  if (values.access && PRIVATE_ACCESS_KEYWORDS.includes(normalizeKeyword(values.access))) {
    return `${describeField(values, 'access')}: Not open to the public.`;
  }
  if (values.sport && !PETANQUE_PATTERN.test(normalizeKeyword(values.sport))) {
    return `${describeField(values, 'sport')}: Not a pétanque pitch.`;
  }
  return undefined;
}

export function parsePitch({rowNumber, values, error}: SourceRecord): Pitch | Rejection {
  if (error) {
    return {outcome: 'invalid', reason: error};
  }
  const skipReason = findSkipReason(values);
  if (skipReason) {
    return {outcome: 'skipped', reason: skipReason};
  }
  const result = pitchSchema.safeParse(values);
  if (!result.success) {
    const reasons = result.error.issues.map(
      issue => `${describeField(values, issue.path[0] as Field)}: ${issue.message}.`,
    );
    return {outcome: 'invalid', reason: reasons.join(' ')};
  }
  const {lat, lon} = result.data;
  if (!isInRegion({lat, lon})) {
    const hint = isInRegion({lat: lon, lon: lat}) ? ' They appear to be swapped.' : '';
    return {
      outcome: 'invalid',
      reason: `lat ${lat} and lon ${lon} are not WGS84 degrees in or near the Netherlands or Belgium.${hint}`,
    };
  }
  return {...result.data, rowNumber};
}
