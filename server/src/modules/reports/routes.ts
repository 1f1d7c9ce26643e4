import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idParamsSchema, idSchema} from '../../http/schemas.ts';
import {reportInputSchema} from './schemas.ts';
import {createReport} from './service.ts';

export const reportRoutes = [
  defineRoute({
    method: 'post',
    path: '/locations/{id}/reports',
    operationId: 'createReport',
    summary: 'Report a problem with a location to the operator',
    access: 'player',
    params: idParamsSchema,
    body: reportInputSchema,
    response: z.object({id: idSchema}),
    status: 201,
    isIdempotent: true,
    problems: {404: ['not_found'], 422: ['location_hidden'], 429: ['report_limit_exceeded']},
    handle: async ({context, session, params, body, idempotencyKey}) => ({
      id: await createReport(
        context,
        {...body, userId: session.userId, locationId: params.id},
        idempotencyKey,
      ),
    }),
  }),
];
