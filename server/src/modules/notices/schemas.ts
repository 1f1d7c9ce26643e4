import {z} from 'zod';
import {idSchema, timestampSchema} from '../../http/schemas.ts';

export const noticeSchema = z
  .object({
    type: z.literal('reservation_cancelled'),
    id: idSchema,
    location: z.object({id: idSchema, name: z.string()}),
    courtLabel: z.string(),
    localStart: z.string().meta({description: "The club's wall-clock time: 2027-05-12T19:00."}),
    reason: z.string().nullable(),
    isUnread: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({id: 'Notice'});

export type Notice = z.infer<typeof noticeSchema>;
