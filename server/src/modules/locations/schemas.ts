import {z} from 'zod';
import {limitSchema} from '../../http/pagination.ts';
import {
  countryCodeSchema,
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  queryBooleanSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import {searchTextSchema} from '../geocoding/schemas.ts';

export const MAX_COURT_COUNT = 50;

const surfaceSchema = z.enum(['gravel', 'sand', 'other']).meta({id: 'Surface'});

export const locationSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    city: z.string(),
    lat: z.number(),
    lon: z.number(),
    courtCount: z.int(),
    surface: surfaceSchema,
    isClub: z.boolean(),
    usesReservations: z.boolean(),
    checkInCount: z.int(),
  })
  .meta({id: 'LocationSummary'});

export const nearbyLocationSchema = z
  .object({...locationSummarySchema.shape, distanceMeters: z.int()})
  .meta({id: 'NearbyLocation'});

const locationClusterSchema = z
  .object({
    id: z.string(),
    lat: z.number(),
    lon: z.number(),
    locationCount: z.int(),
    expansionZoom: z.int().meta({description: 'The zoom at which the cluster splits.'}),
  })
  .meta({id: 'LocationCluster'});

export const viewportSchema = z
  .object({locations: z.array(locationSummarySchema), clusters: z.array(locationClusterSchema)})
  .meta({id: 'Viewport'});

export const courtSchema = z
  .object({id: idSchema, label: z.string(), reservable: z.boolean()})
  .meta({id: 'Court'});

export const locationSchema = z
  .object({
    ...locationSummarySchema.shape,
    address: z.string(),
    postcode: z.string(),
    countryCode: countryCodeSchema,
    status: z.enum(['active', 'hidden']),
    clubId: idSchema.nullable(),
    clubName: z.string().nullable(),
    sourceCredit: z.string().nullable(),
    canEdit: z.boolean(),
    courts: z.array(courtSchema),
    checkIns: z
      .array(z.object({userId: idSchema, displayName: z.string(), at: timestampSchema}))
      .meta({description: 'Those that the viewer may see; `checkInCount` counts all.'}),
    directionsUrls: z.object({apple: z.string(), google: z.string()}),
    shareUrl: z.string(),
  })
  .meta({id: 'Location'});

export const locationInputSchema = z
  .object({
    name: createTextSchema(2, 80),
    address: createTextSchema(2, 120),
    postcode: createTextSchema(1, 20),
    city: createTextSchema(2, 80),
    countryCode: countryCodeSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    courtCount: z.int().min(1).max(MAX_COURT_COUNT),
    surface: surfaceSchema,
    isClub: z.boolean(),
  })
  .meta({id: 'LocationInput'});

export const locationUpdateSchema = locationInputSchema.partial().meta({id: 'LocationUpdate'});

/** A filter that is false or absent has no effect. */
const filtersSchema = z.object({
  isPlayingNow: queryBooleanSchema.optional(),
  isClub: queryBooleanSchema.optional(),
  usesReservations: queryBooleanSchema.optional(),
});

export const nearbyQuerySchema = filtersSchema.extend({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
  limit: limitSchema,
});

const boundSchema = createQueryNumberSchema(z.number());

export const viewportQuerySchema = filtersSchema
  .extend({
    north: boundSchema,
    south: boundSchema,
    east: boundSchema,
    west: boundSchema,
    zoom: createQueryNumberSchema(z.number()).meta({description: 'For tiles of 512 points.'}),
  })
  .refine(({north, south}) => north >= south, {path: ['north'], error: 'Must be at least south'});

export const locationSearchSchema = z.object({query: searchTextSchema, limit: limitSchema});

export type LocationSummary = z.infer<typeof locationSummarySchema>;
export type NearbyLocation = z.infer<typeof nearbyLocationSchema>;
export type LocationCluster = z.infer<typeof locationClusterSchema>;
export type Viewport = z.infer<typeof viewportSchema>;
export type Court = z.infer<typeof courtSchema>;
export type Location = z.infer<typeof locationSchema>;
export type LocationInput = z.infer<typeof locationInputSchema>;
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;
export type LocationFilters = z.infer<typeof filtersSchema>;
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
export type ViewportQuery = z.infer<typeof viewportQuerySchema>;
export type LocationSearch = z.infer<typeof locationSearchSchema>;
