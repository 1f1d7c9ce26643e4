import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {createListSchema, idParamsSchema} from '../../http/schemas.ts';
import {currentGameSchema, gameSchema, historyQuerySchema, openLobbySchema} from './schemas.ts';
import {findCurrentGame, getOwnGame, listOpenLobbies, listPastGames} from './service.ts';

export const gameRoutes = [
  defineRoute({
    method: 'get',
    path: '/games',
    operationId: 'listPastGames',
    summary: "The player's finished and abandoned games, newest first",
    access: 'player',
    query: historyQuerySchema,
    response: createPageSchema(gameSchema).meta({id: 'GamePage'}),
    handle: ({context, session, query}) => listPastGames(context, session.userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/games/current',
    operationId: 'getCurrentGame',
    summary: "The player's live game or open lobby",
    access: 'player',
    response: currentGameSchema,
    handle: async ({context, session}) => ({game: await findCurrentGame(context, session.userId)}),
  }),
  defineRoute({
    method: 'get',
    path: '/games/{id}',
    operationId: 'getGame',
    summary: 'A game in which the player takes part',
    access: 'owner',
    params: idParamsSchema,
    response: gameSchema,
    problems: {404: ['not_found']},
    handle: ({context, session, params}) => getOwnGame(context, session.userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/locations/{id}/lobbies',
    operationId: 'listOpenLobbies',
    summary: 'The open lobbies at a location, in court order',
    access: 'player',
    params: idParamsSchema,
    response: createListSchema(openLobbySchema),
    handle: async ({context, params}) => ({items: await listOpenLobbies(context, params.id)}),
  }),
];
