import {z} from 'zod';
import {
  countryCodeSchema,
  createTextSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.ts';

export const searchTextSchema = createTextSchema(0, 100);

export const placeSchema = z
  .object({
    name: z.string(),
    postcode: z.string().optional().meta({description: 'Four digits, in both countries.'}),
    countryCode: countryCodeSchema,
    region: z.string().optional().meta({description: 'The province.'}),
    lat: z.number(),
    lon: z.number(),
  })
  .meta({id: 'Place'});

export const optionalPlaceSchema = z.object({place: z.union([placeSchema, z.null()])});

export const placeSearchSchema = z.object({
  query: searchTextSchema,
  language: languageSchema.optional(),
  countryCode: countryCodeSchema.optional(),
});

export const addressQuerySchema = z.object({
  postcode: searchTextSchema.default(''),
  city: searchTextSchema.default(''),
  countryCode: countryCodeSchema,
  language: languageSchema.optional(),
});

export const reverseQuerySchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  language: languageSchema.optional(),
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceSearch = z.infer<typeof placeSearchSchema>;
export type AddressQuery = z.infer<typeof addressQuerySchema>;
export type ReverseQuery = z.infer<typeof reverseQuerySchema>;
