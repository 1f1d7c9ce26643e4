import {z} from 'zod';
import {createPageSchema} from '../../http/pagination.ts';
import {createTextSchema, idSchema, timestampSchema} from '../../http/schemas.ts';
import {noticeSchema} from '../notices/schemas.ts';
import {playerReferenceSchema} from '../users/schemas.ts';

export const MAX_RECIPIENT_COUNT = 50;
export const MAX_DAILY_BUZZ_COUNT = 20;
export const MAX_DAYS_AHEAD = 60;

const replySchema = z.enum(['join', 'cant']);
const namedReferenceSchema = z.object({id: idSchema, name: z.string()});

export const buzzSchema = z
  .object({
    type: z.literal('buzz'),
    id: idSchema,
    sender: playerReferenceSchema,
    group: namedReferenceSchema.nullable(),
    location: namedReferenceSchema.nullable(),
    proposedAt: timestampSchema.nullable(),
    message: z.string(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema.meta({description: 'From this time, the proposal is past.'}),
    isOwn: z.boolean(),
    isUnread: z.boolean(),
    ownReply: replySchema.nullable(),
    recipients: z
      .array(z.object({...playerReferenceSchema.shape, reply: replySchema.nullable()}))
      .meta({description: 'All for the sender; for a recipient, the others who join.'}),
  })
  .meta({id: 'Buzz'});

export const newBuzzSchema = z
  .object({
    // The service applies the limit, after it removes duplicates and adds the group's members.
    recipientIds: z.array(idSchema).meta({maxItems: MAX_RECIPIENT_COUNT}).optional(),
    groupId: idSchema.optional(),
    locationId: idSchema.optional(),
    proposedAt: timestampSchema.meta({'x-max-days-ahead': MAX_DAYS_AHEAD}).optional(),
    message: createTextSchema(0, 140).optional(),
  })
  .meta({id: 'NewBuzz'});

export const buzzReplySchema = z.object({reply: replySchema});
export const allowanceSchema = z
  .object({remainingCount: z.int().max(MAX_DAILY_BUZZ_COUNT)})
  .meta({id: 'BuzzAllowance'});
export const inboxPageSchema = createPageSchema(
  z.union([buzzSchema, noticeSchema]).meta({id: 'InboxItem'}),
);
export const unreadCountSchema = z.object({count: z.int()});
export const inboxReadSchema = z.object({
  until: timestampSchema.refine(time => time >= '1970', 'Must not precede 1970'),
});
export const acknowledgementSchema = z.object({
  type: z.literal('acknowledge_push'),
  buzzId: idSchema,
});

export type Buzz = z.infer<typeof buzzSchema>;
export type NewBuzz = z.infer<typeof newBuzzSchema>;
export type Reply = z.infer<typeof replySchema>;
