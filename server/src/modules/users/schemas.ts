import {z} from 'zod';
import {createTextSchema, idSchema, languageSchema, timestampSchema} from '../../http/schemas.ts';

const settingsSchema = z.object({
  language: languageSchema,
  pushEnabled: z.boolean(),
  buzzEmailEnabled: z.boolean(),
  checkInsFriendsOnly: z.boolean(),
});

export const userSchema = settingsSchema
  .extend({
    id: idSchema,
    email: z.string(),
    displayName: z.string().nullable(),
    rating: z.int(),
    createdAt: timestampSchema,
  })
  .meta({id: 'User'});

export const playerReferenceSchema = z
  .object({id: idSchema, displayName: z.string()})
  .meta({id: 'PlayerReference'});

const displayNameSchema = createTextSchema(2, 30).refine(
  name => /[\p{L}\p{N}\p{S}]/u.test(name.replace(/\p{Default_Ignorable_Code_Point}/gu, '')),
  'Must contain a visible letter, digit or symbol',
);

export const userUpdateSchema = settingsSchema
  .extend({displayName: displayNameSchema})
  .partial()
  .meta({id: 'UserUpdate'});

export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
