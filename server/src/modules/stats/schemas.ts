import {z} from 'zod';
import {idSchema, timestampSchema} from '../../http/schemas.ts';

export const LEADERBOARD_SIZE = 20;
export const MAX_RATING_POINTS = 40;

const leaderboardEntrySchema = z
  .object({
    rank: z.int(),
    userId: idSchema,
    displayName: z.string().nullable(),
    points: z.int(),
    wins: z.int(),
    games: z.int(),
  })
  .meta({id: 'LeaderboardEntry'});

export const leaderboardSchema = z
  .object({
    items: z.array(leaderboardEntrySchema).max(LEADERBOARD_SIZE),
    ownEntry: z.union([leaderboardEntrySchema, z.null()]),
    nextPlayer: z
      .object({displayName: z.string().nullable(), pointsToPass: z.int()})
      .nullable()
      .meta({description: 'The player one rank above `ownEntry`.'}),
  })
  .meta({id: 'Leaderboard'});

const ratingPointSchema = z
  .object({at: timestampSchema, rating: z.int()})
  .meta({id: 'RatingPoint'});

const locationRankSchema = z
  .object({locationId: idSchema, locationName: z.string(), rank: z.int(), games: z.int()})
  .meta({id: 'LocationRank'});

export const statsSchema = z
  .object({
    rating: z.int(),
    ratingChangeThisMonth: z.int(),
    games: z.int(),
    wins: z.int(),
    winPercentage: z.number(),
    averagePointsPerEnd: z.number(),
    ratingHistory: z.array(ratingPointSchema).max(MAX_RATING_POINTS).meta({
      description:
        'Oldest first, from before the first game to after the latest; a long history is sampled.',
    }),
    locations: z.array(locationRankSchema).meta({description: 'Best rank first.'}),
  })
  .meta({id: 'Stats'});

export type Leaderboard = z.infer<typeof leaderboardSchema>;
export type Stats = z.infer<typeof statsSchema>;
