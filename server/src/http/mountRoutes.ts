import express, {type Express, type RequestHandler, type Response} from 'express';
import type {Context} from '../context.ts';
import {authenticate} from '../modules/auth/sessionService.ts';
import {parseInput} from './problem.ts';
import {getSuccessStatus, type Route} from './route.ts';
import {idempotencyHeadersSchema} from './schemas.ts';
import {SerializedJson} from './serializedJson.ts';

const parseJsonBody = express.json({limit: 64 * 1024});

/** Unlike `response.json`, it neither parses the content type again nor copies the text into a buffer. */
function sendResult(response: Response, result: unknown): void {
  if (response.req.fresh) {
    response.status(304).end();
  } else if (result === undefined) {
    response.end();
  } else {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(result instanceof SerializedJson ? result.text : JSON.stringify(result));
  }
}

function createHandler(context: Context, route: Route): RequestHandler {
  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    const result = await route.handle({
      context,
      session:
        route.access === 'anonymous'
          ? undefined
          : await authenticate(context, request.headers.authorization),
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      idempotencyKey: route.isIdempotent
        ? parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key']
        : undefined,
      request,
      response,
    });
    sendResult(response.status(getSuccessStatus(route)), result);
  };
}

function countPathParameters(route: Route): number {
  return route.path.split('{').length - 1;
}

export function mountRoutes(app: Express, context: Context, routes: Route[]): void {
  // Express takes the first match, so /locations/nearby must precede /locations/{id}.
  for (const route of routes.toSorted(
    (left, right) => countPathParameters(left) - countPathParameters(right),
  )) {
    const path = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](path, route.body ? [parseJsonBody] : [], createHandler(context, route));
  }
}
