import {z} from 'zod';
import {
  assertRowCount,
  createFileError,
  findFieldIndexes,
  readFieldValues,
  type SourceRecord,
} from './sourceRecord.ts';

const pointSchema = z.tuple([z.number(), z.number()], z.number());
const lineSchema = z.array(pointSchema).min(1);
const polygonSchema = z.array(lineSchema).min(1);

/** Parses a geometry to a flat list of its points. */
const geometryPointsSchema = z.union([
  z
    .object({type: z.literal('Point'), coordinates: pointSchema})
    .transform(({coordinates}) => [coordinates]),
  z
    .object({type: z.enum(['MultiPoint', 'LineString']), coordinates: lineSchema})
    .transform(({coordinates}) => coordinates),
  z
    .object({type: z.enum(['Polygon', 'MultiLineString']), coordinates: polygonSchema})
    .transform(({coordinates}) => coordinates.flat()),
  z
    .object({type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1)})
    .transform(({coordinates}) => coordinates.flat(2)),
]);

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  geometry: geometryPointsSchema,
  properties: z.record(z.string(), z.unknown()).nullish(),
});

const collectionSchema = z.object({features: z.array(z.unknown())});

function calculateMidrange(values: number[]): number {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const maximum = values.reduce((left, right) => Math.max(left, right));
  return (minimum + maximum) / 2;
}

function readFeature(input: unknown, rowNumber: number): SourceRecord {
  const {data: feature} = featureSchema.safeParse(input);
  if (!feature) {
    return {rowNumber, values: {}, error: 'It is not a feature with a point, line or polygon.'};
  }
  const properties = Object.entries({id: feature.id, ...feature.properties}).filter(
    ([, value]) => typeof value !== 'object' && value !== undefined,
  );
  const values = readFieldValues(
    properties.map(([, value]) => String(value)),
    findFieldIndexes(properties.map(([name]) => name)),
  );
  // The centre of the bounding box, which is the centre of a rectangular pitch at any angle.
  values.lon = String(calculateMidrange(feature.geometry.map(([lon]) => lon)));
  values.lat = String(calculateMidrange(feature.geometry.map(([, lat]) => lat)));
  return {rowNumber, values};
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFileError(`The file is not valid JSON: ${(error as SyntaxError).message}.`);
  }
}

export function readGeoJson(text: string): SourceRecord[] {
  const {data: collection} = collectionSchema.safeParse(parseJson(text));
  if (!collection) {
    throw createFileError('The file is JSON, but not a GeoJSON FeatureCollection.');
  }
  assertRowCount(collection.features.length);
  return collection.features.map((feature, index) => readFeature(feature, index + 1));
}
