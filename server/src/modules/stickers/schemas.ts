import {z} from 'zod';
import {
  countryCodeSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import {positionFixSchema} from '../checkIns/schemas.ts';
import {normalizePostcode} from '../geocoding/postcode.ts';

export const stickerParamsSchema = z.object({
  code: z.string().meta({description: 'Case, spaces and hyphens are ignored.'}),
});

export const stickerSchema = z
  .object({
    code: z.string(),
    status: z.enum(['unassigned', 'shipped', 'linked']),
    court: z
      .object({id: idSchema, label: z.string(), locationId: idSchema, locationName: z.string()})
      .nullable(),
  })
  .meta({id: 'Sticker'});

export const stickerLinkSchema = z
  .object({
    courtId: idSchema,
    position: positionFixSchema.optional().meta({
      description: "Required unless the player is the location's registrar or on its board.",
    }),
  })
  .meta({id: 'StickerLink'});

const requestFieldsSchema = z.object({
  quantity: z.int().min(1).max(10),
  recipientName: createTextSchema(2, 60),
  street: createTextSchema(2, 80),
  houseNumber: createTextSchema(1, 20).regex(/^\d/, 'Must start with a digit'),
  postcode: createTextSchema(1, 12),
  city: createTextSchema(2, 60),
  countryCode: countryCodeSchema,
});

export const newStickerRequestSchema = requestFieldsSchema
  .overwrite(request => ({
    ...request,
    postcode: normalizePostcode(request.countryCode, request.postcode) ?? request.postcode,
  }))
  .refine(({countryCode, postcode}) => normalizePostcode(countryCode, postcode) !== undefined, {
    path: ['postcode'],
    message: 'Must have 4 digits and 2 letters in NL, or 4 digits in BE',
  })
  .meta({id: 'NewStickerRequest'});

export const stickerRequestSchema = requestFieldsSchema
  .extend({
    id: idSchema,
    status: z.enum(['requested', 'shipped', 'delivered']),
    linkedCount: z.int(),
    expectedDeliveryDate: z.iso.date(),
    createdAt: timestampSchema,
    shippedAt: timestampSchema.nullable(),
  })
  .meta({id: 'StickerRequest'});

export const stickerRequestListSchema = createListSchema(stickerRequestSchema)
  .extend({
    nextRequestAt: timestampSchema.nullable().meta({
      description: 'While the limit is reached, the time from which a request is possible again.',
    }),
  })
  .meta({id: 'StickerRequestList'});

export type StickerLink = z.infer<typeof stickerLinkSchema>;
export type NewStickerRequest = z.infer<typeof newStickerRequestSchema>;
export type StickerRequest = z.infer<typeof stickerRequestSchema>;
export type StickerRequestList = z.infer<typeof stickerRequestListSchema>;
export type Sticker = z.infer<typeof stickerSchema>;
