import {z} from 'zod';
import {createListSchema, createTextSchema} from '../../http/schemas.ts';
import {playerReferenceSchema} from '../users/schemas.ts';

export const playerSchema = z
  .object({
    ...playerReferenceSchema.shape,
    rating: z.int(),
    mostPlayedLocationName: z.string().nullable(),
    relation: z.enum(['none', 'self', 'friend', 'request_sent', 'request_received', 'blocked']),
  })
  .meta({id: 'Player'});

export const playerListSchema = createListSchema(playerSchema);
export const friendListSchema = playerListSchema.extend({
  invitationUrl: z.string().meta({description: "Opens the signed-in player's page in the app."}),
});
export const playerSearchQuerySchema = z.object({query: createTextSchema(2, 30)});

export type Player = z.infer<typeof playerSchema>;
