import {defineRoute} from '../../http/route.ts';
import {rulesSchema} from './schemas.ts';
import {getRules} from './service.ts';

export const getRulesRoute = defineRoute({
  method: 'get',
  path: '/rules',
  operationId: 'getRules',
  summary:
    'The rules in every language. The ETag is the quoted revision; a matching If-None-Match gives 304',
  access: 'anonymous',
  response: rulesSchema,
  handle({response}) {
    const rules = getRules();
    response.set({ETag: `"${rules.revision}"`, 'Cache-Control': 'public, no-cache'});
    return rules;
  },
});
