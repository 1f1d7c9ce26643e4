import {defineRoute} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {leaderboardSchema, statsSchema} from './schemas.ts';
import {getLeaderboard, getStats} from './service.ts';

export const statsRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/stats',
    operationId: 'getStats',
    summary: "The player's totals, rating history and ranks, over finished games",
    access: 'player',
    response: statsSchema,
    handle: ({context, session}) => getStats(context, session.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/locations/{id}/leaderboard',
    operationId: 'getLeaderboard',
    summary: "A location's top 20 and the player's own entry",
    access: 'player',
    params: idParamsSchema,
    response: leaderboardSchema,
    problems: {404: ['not_found']},
    handle: ({context, session, params}) => getLeaderboard(context, session.userId, params.id),
  }),
];
