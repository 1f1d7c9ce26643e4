import {z} from 'zod';
import {createTextSchema, idParamsSchema, idSchema} from '../../http/schemas.ts';
import {playerReferenceSchema} from '../users/schemas.ts';

/** The owner included. */
export const MAX_MEMBER_COUNT = 50;

export const groupSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    members: z.array(playerReferenceSchema).max(MAX_MEMBER_COUNT),
  })
  .meta({id: 'Group'});

export const groupNameSchema = z.object({name: createTextSchema(2, 40)});
export const memberIdsSchema = z.object({memberIds: z.array(idSchema)});
export const newGroupSchema = groupNameSchema.extend(memberIdsSchema.shape).meta({id: 'NewGroup'});
export const memberParamsSchema = idParamsSchema.extend({userId: idSchema});

export type Group = z.infer<typeof groupSchema>;
export type NewGroup = z.infer<typeof newGroupSchema>;
