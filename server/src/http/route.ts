import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Context} from '../context.ts';
import type {Session} from '../modules/auth/sessionCache.ts';
import type {SerializedJson} from './serializedJson.ts';

/**
 * Every level but `anonymous` requires a session. The service checks the narrower ones:
 * `owner` (the resource belongs to the player, or they take part in it) and `board` (of that club).
 */
export type Access = 'anonymous' | 'player' | 'owner' | 'board';

type InputSchema = z.ZodObject | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteDefinition<
  RouteAccess extends Access,
  Params extends InputSchema,
  Query extends InputSchema,
  Body extends z.ZodType | undefined,
  Result extends z.ZodType | undefined,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/locations/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Omit it for a 204 response. */
  response?: Result;
  status?: 200 | 201;
  /** Accepts an `Idempotency-Key` header. */
  isIdempotent?: boolean;
  /** Problem codes by status, beyond those that every route can return. */
  problems?: Record<number, string[]>;
  handle(input: {
    context: Context;
    session: RouteAccess extends 'anonymous' ? undefined : Session;
    params: Parsed<Params>;
    query: Parsed<Query>;
    body: Parsed<Body>;
    idempotencyKey: string | undefined;
    request: Request;
    response: Response;
  }): Result extends z.ZodType
    ? z.output<Result> | Promise<z.output<Result> | SerializedJson>
    : Promise<void>;
}

export type Route = RouteDefinition<
  Access,
  InputSchema,
  InputSchema,
  z.ZodType | undefined,
  z.ZodType | undefined
>;

/** Declares a route once for validation, the handler's types and the OpenAPI document. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends InputSchema = undefined,
  Query extends InputSchema = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  return definition as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.response ? (route.status ?? 200) : 204;
}
