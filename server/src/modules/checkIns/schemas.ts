import {z} from 'zod';
import {idSchema, latitudeSchema, longitudeSchema, timestampSchema} from '../../http/schemas.ts';

export const positionFixSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyMeters: z.number().min(0),
});

export const checkInInputSchema = positionFixSchema
  .extend({locationId: idSchema})
  .meta({id: 'CheckInInput'});

export const checkInSchema = z
  .object({
    id: idSchema,
    at: timestampSchema,
    expiresAt: timestampSchema,
    location: z.object({id: idSchema, name: z.string(), lat: z.number(), lon: z.number()}),
  })
  .meta({id: 'CheckIn'});

export const currentCheckInSchema = z.object({checkIn: z.union([checkInSchema, z.null()])});

export type PositionFix = z.infer<typeof positionFixSchema>;
export type CheckInInput = z.infer<typeof checkInInputSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
