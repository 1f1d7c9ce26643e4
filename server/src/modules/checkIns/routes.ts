import {defineRoute} from '../../http/route.ts';
import {checkInInputSchema, checkInSchema, currentCheckInSchema} from './schemas.ts';
import {createCheckIn, deleteCurrentCheckIn, getCurrentCheckIn} from './service.ts';

export const checkInRoutes = [
  defineRoute({
    method: 'post',
    path: '/check-ins',
    operationId: 'createCheckIn',
    summary: 'Check in within 200 m of a location, for three hours',
    access: 'player',
    body: checkInInputSchema,
    response: checkInSchema,
    status: 201,
    isIdempotent: true,
    problems: {
      404: ['not_found'],
      422: ['distance_exceeded', 'position_inaccurate', 'location_hidden'],
    },
    handle: ({context, session, body, idempotencyKey}) =>
      createCheckIn(context, session.userId, body, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/check-ins/current',
    operationId: 'getCurrentCheckIn',
    summary: "The player's active check-in",
    access: 'player',
    response: currentCheckInSchema,
    handle: async ({context, session}) => ({
      checkIn: await getCurrentCheckIn(context, session.userId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/check-ins/current',
    operationId: 'deleteCurrentCheckIn',
    summary: 'Check out',
    access: 'player',
    handle: ({context, session}) => deleteCurrentCheckIn(context, session.userId),
  }),
];
