import {OpenApiGeneratorV31, type RouteConfig} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {coreMessageSchemas, pingSchema} from '../realtime/schemas.ts';
import type {ServerModule} from '../serverModule.ts';
import {problemSchema} from './problem.ts';
import {getSuccessStatus, type Route} from './route.ts';
import {idempotencyHeadersSchema} from './schemas.ts';

function describeProblems(description: string) {
  return {description, content: {'application/problem+json': {schema: problemSchema}}};
}

function describeRoute(route: Route): RouteConfig {
  const problemResponses = Object.entries(route.problems ?? {}).map(([status, codes]) => [
    status,
    describeProblems(codes.join(', ')),
  ]);
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'anonymous' ? [] : [{bearerToken: []}],
    request: {
      params: route.params,
      query: route.query,
      headers: route.isIdempotent ? idempotencyHeadersSchema : undefined,
      body: route.body && {required: true, content: {'application/json': {schema: route.body}}},
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: route.response && {'application/json': {schema: route.response}},
      },
      ...Object.fromEntries(problemResponses),
      default: describeProblems(
        'invalid_request, unauthorized, body_too_large, service_unavailable',
      ),
    },
  };
}

export function createOpenApiDocument(serverModules: ServerModule[]) {
  const routes = serverModules.flatMap(serverModule => serverModule.routes ?? []);
  const commandSchemas = serverModules
    .flatMap(serverModule => serverModule.socketCommands ?? [])
    .map(command => command.schema);
  const messageSchemas = serverModules.flatMap(
    serverModule => serverModule.socketMessageSchemas ?? [],
  );
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: {type: 'http', scheme: 'bearer'},
    },
    {type: 'schema', schema: z.union([pingSchema, ...commandSchemas]).meta({id: 'SocketCommand'})},
    {
      type: 'schema',
      schema: z.union([...coreMessageSchemas, ...messageSchemas]).meta({id: 'SocketMessage'}),
    },
    ...routes.map(route => ({type: 'route' as const, route: describeRoute(route)})),
  ]).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Carreau API',
      version: '1.0.0',
      description: 'The WebSocket at /ws receives SocketCommand and sends SocketMessage.',
    },
  });
}
