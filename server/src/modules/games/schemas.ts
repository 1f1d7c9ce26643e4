import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idSchema, timestampSchema} from '../../http/schemas.ts';
import {clientIdSchema} from '../../realtime/schemas.ts';

export const WINNING_SCORE = 13;
export const MAX_POINTS_PER_END = 6;
export const MAX_LOBBY_PLAYERS = 6;

const teamSchema = z.enum(['A', 'B']).meta({id: 'Team'});
const formatSchema = z.enum(['1v1', '2v2', '3v3']).meta({id: 'GameFormat'});
const pointsSchema = z.int().min(1).max(MAX_POINTS_PER_END);
const scoreSchema = z.int().min(0).max(WINNING_SCORE);

const gamePlayerSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable().meta({description: 'Null after the account is deleted.'}),
    displayName: z.string().nullable(),
    team: z.union([teamSchema, z.null()]),
    ratingBefore: z.int(),
    ratingAfter: z.int().nullable(),
  })
  .meta({id: 'GamePlayer'});

const endSchema = z
  .object({
    clientId: clientIdSchema,
    index: z.int().min(1),
    team: teamSchema,
    points: pointsSchema,
    enteredBy: idSchema.nullable(),
    at: timestampSchema,
  })
  .meta({id: 'End'});

export const gameSchema = z
  .object({
    id: idSchema,
    revision: z.int().meta({description: 'Increases with every change; keep the highest.'}),
    status: z.enum(['lobby', 'live', 'finished', 'abandoned']),
    format: formatSchema,
    courtId: idSchema,
    courtLabel: z.string(),
    locationId: idSchema,
    locationName: z.string(),
    createdBy: idSchema.nullable(),
    createdAt: timestampSchema,
    lobbyExpiresAt: timestampSchema,
    startedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
    scoreA: scoreSchema,
    scoreB: scoreSchema,
    players: z.array(gamePlayerSchema).max(MAX_LOBBY_PLAYERS),
    ends: z.array(endSchema),
  })
  .meta({id: 'Game'});

export const currentGameSchema = z.object({game: z.union([gameSchema, z.null()])});

export const openLobbySchema = z
  .object({
    gameId: idSchema,
    courtId: idSchema,
    courtLabel: z.string(),
    lobbyExpiresAt: timestampSchema,
    playerNames: z.array(z.string()),
  })
  .meta({id: 'OpenLobby'});

export const historyQuerySchema = pageQuerySchema.extend({locationId: idSchema.optional()});

function createGameCommandSchema<Type extends string>(type: Type) {
  return z.object({type: z.literal(type), clientId: clientIdSchema, gameId: idSchema});
}

const teamMembersSchema = z.array(idSchema).max(MAX_LOBBY_PLAYERS);

export const joinLobbySchema = z
  .object({type: z.literal('join_lobby'), clientId: clientIdSchema, courtId: idSchema})
  .meta({id: 'JoinLobbyCommand'});

export const updateLobbySchema = createGameCommandSchema('update_lobby')
  .extend({
    format: formatSchema,
    teams: z
      .object({A: teamMembersSchema, B: teamMembersSchema})
      .refine(
        ({A, B}) => !A.some(userId => B.includes(userId)),
        'A userId must not be in both teams',
      ),
  })
  .meta({id: 'UpdateLobbyCommand'});

export const removePlayerSchema = createGameCommandSchema('remove_player')
  .extend({userId: idSchema})
  .meta({id: 'RemovePlayerCommand'});

export const startSchema = createGameCommandSchema('start').meta({id: 'StartCommand'});

export const endEnteredSchema = createGameCommandSchema('end_entered')
  .extend({
    index: z.int().min(1),
    previousEndClientId: clientIdSchema.nullable(),
    team: teamSchema,
    points: pointsSchema,
  })
  .meta({id: 'EndEnteredCommand'});

export const endUndoneSchema = createGameCommandSchema('end_undone')
  .extend({endClientId: clientIdSchema})
  .meta({id: 'EndUndoneCommand'});

export const abandonGameSchema = createGameCommandSchema('abandon_game').meta({
  id: 'AbandonGameCommand',
});

export const gameMessageSchema = z
  .object({
    type: z.enum([
      'join_lobby',
      'update_lobby',
      'remove_player',
      'start',
      'end_entered',
      'end_undone',
      'abandon_game',
      'game_finished',
    ]),
    clientId: clientIdSchema,
    game: gameSchema,
  })
  .meta({id: 'GameMessage'});

export const gameRefusalSchema = z
  .object({
    type: z.literal('refused'),
    clientId: clientIdSchema,
    reason: z.enum([
      'already_entered',
      'index_mismatch',
      'score_limit_exceeded',
      'game_not_live',
      'not_last_end',
      'undo_not_allowed',
      'not_in_game',
      'not_creator',
      'already_in_game',
      'lobby_full',
      'lobby_expired',
      'teams_incomplete',
      'location_hidden',
      'not_found',
    ]),
    game: gameSchema.optional(),
  })
  .meta({id: 'GameRefusal'});

export type Team = z.infer<typeof teamSchema>;
export type GameFormat = z.infer<typeof formatSchema>;
export type GamePlayer = z.infer<typeof gamePlayerSchema>;
export type End = z.infer<typeof endSchema>;
export type Game = z.infer<typeof gameSchema>;
export type OpenLobby = z.infer<typeof openLobbySchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type GameMessage = z.infer<typeof gameMessageSchema>;
export type RefusalReason = z.infer<typeof gameRefusalSchema>['reason'];
export type JoinLobbyCommand = z.infer<typeof joinLobbySchema>;
export type UpdateLobbyCommand = z.infer<typeof updateLobbySchema>;
export type RemovePlayerCommand = z.infer<typeof removePlayerSchema>;
export type EndEnteredCommand = z.infer<typeof endEnteredSchema>;
export type EndUndoneCommand = z.infer<typeof endUndoneSchema>;
