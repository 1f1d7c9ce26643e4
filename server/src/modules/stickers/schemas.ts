import {z} from 'zod';
import {idSchema} from '../../http/schemas.ts';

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

export type Sticker = z.infer<typeof stickerSchema>;
