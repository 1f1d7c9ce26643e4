import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {
  friendListSchema,
  playerListSchema,
  playerSchema,
  playerSearchQuerySchema,
} from './schemas.ts';
import * as service from './service.ts';

const RELATION_PROBLEMS = {404: ['not_found'], 422: ['own_account']};

export const friendRoutes = [
  defineRoute({
    method: 'get',
    path: '/players',
    operationId: 'searchPlayers',
    summary: 'Up to 20 players whose display name contains the query',
    access: 'player',
    query: playerSearchQuerySchema,
    response: playerListSchema,
    handle: async ({context, session, query}) => ({
      items: await service.searchPlayers(context, session.userId, query.query),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/players/suggestions',
    operationId: 'listSuggestedPlayers',
    summary: 'Players from recent games who are not friends yet',
    access: 'player',
    response: playerListSchema,
    handle: async ({context, session}) => ({
      items: await service.listSuggestedPlayers(context.database, session.userId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/players/{id}',
    operationId: 'getPlayer',
    summary: "A player's public profile",
    access: 'player',
    params: idParamsSchema,
    response: playerSchema,
    problems: {404: ['not_found']},
    handle: ({context, session, params}) =>
      service.getPlayer(context.database, session.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/friends',
    operationId: 'listFriends',
    summary: 'Friends and open requests',
    access: 'player',
    response: friendListSchema,
    handle: async ({context, session}) => ({
      items: await service.listRelatedPlayers(context.database, session.userId),
      invitationUrl: `${context.config.publicUrl}/open/players/${session.userId}`,
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/friends/{id}',
    operationId: 'addFriend',
    summary: 'Send a friend request to the player, or accept theirs',
    access: 'player',
    params: idParamsSchema,
    response: playerSchema,
    problems: {404: ['not_found'], 422: ['own_account', 'player_blocked', 'friend_limit_reached']},
    handle: ({context, session, params}) => service.addFriend(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/friends/{id}',
    operationId: 'removeFriend',
    summary: 'Remove a friend, or withdraw or decline a request',
    access: 'player',
    params: idParamsSchema,
    problems: RELATION_PROBLEMS,
    handle: ({context, session, params}) =>
      service.removeFriend(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlockedPlayers',
    summary: 'Blocked players',
    access: 'player',
    response: playerListSchema,
    handle: async ({context, session}) => ({
      items: await service.listBlockedPlayers(context.database, session.userId),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/{id}',
    operationId: 'blockPlayer',
    summary: 'Block a player, which ends a friendship',
    access: 'player',
    params: idParamsSchema,
    problems: RELATION_PROBLEMS,
    handle: ({context, session, params}) => service.blockPlayer(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/{id}',
    operationId: 'unblockPlayer',
    summary: 'Unblock a player',
    access: 'player',
    params: idParamsSchema,
    problems: RELATION_PROBLEMS,
    handle: ({context, session, params}) =>
      service.unblockPlayer(context, session.userId, params.id),
  }),
];
