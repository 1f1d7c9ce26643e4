import {z} from 'zod';
import {idSchema, timestampSchema} from '../../http/schemas.ts';

const pushPayloadSchema = z
  .object({
    buzzId: idSchema,
    senderName: z.string(),
    message: z.string(),
    location: z.object({id: idSchema, name: z.string()}).nullable(),
    proposedAt: timestampSchema.nullable(),
  })
  .meta({id: 'PushPayload'});

export const pushMessageSchema = z.object({type: z.literal('push'), payload: pushPayloadSchema});
export const pushTokenSchema = z.object({token: z.string().regex(/^[!-~]{1,1024}$/)});

export type PushPayload = z.infer<typeof pushPayloadSchema>;
