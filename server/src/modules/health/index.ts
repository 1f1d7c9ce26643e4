import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../serverModule.ts';

const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Succeeds when the database answers',
  access: 'anonymous',
  response: z.object({status: z.literal('ok')}),
  async handle({context}) {
    await context.database.execute(sql`SELECT 1`);
    return {status: 'ok' as const};
  },
});

export const healthModule: ServerModule = {routes: [healthRoute]};
