import {type AxiosAdapter, AxiosError} from 'axios';
import type {Method, PathWith, ResponseBody} from 'data/api/types';
import openApiDocument from '../server/openapi.json';

export interface RecordedRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
}

/** Throw it from a handler to answer with problem details. */
export class Problem {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extensions: object = {},
  ) {}
}

type Handler<Body> = (request: RecordedRequest) => Body | Promise<Body>;

/** A literal path of the API, such as `/games/current`, never matches a template such as `/games/{id}`. */
function matchesPath(url: string, path: string): boolean {
  return url in openApiDocument.paths
    ? url === path
    : new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(url);
}

/** Answers requests with typed fixtures. A route without one answers 404. */
export class InMemoryApi {
  readonly requests: RecordedRequest[] = [];
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;
  private readonly routes: {method: string; path: string; handle: Handler<unknown>}[] = [];

  /** A later fixture for the same route replaces the earlier one. */
  respond<M extends Method, Path extends PathWith<M>>(
    method: M,
    path: Path,
    response: ResponseBody<M, Path> | Handler<ResponseBody<M, Path>>,
  ) {
    this.routes.unshift({
      method,
      path,
      handle: typeof response === 'function' ? (response as Handler<unknown>) : () => response,
    });
  }

  refuse<M extends Method>(
    method: M,
    path: PathWith<M>,
    status: number,
    code: string,
    extensions?: object,
  ) {
    this.routes.unshift({
      method,
      path,
      handle: () => Promise.reject(new Problem(status, code, extensions)),
    });
  }

  listRequests(method: Method, url: string): RecordedRequest[] {
    return this.requests.filter(request => request.method === method && request.url === url);
  }

  adapter: AxiosAdapter = async config => {
    const request = {
      method: config.method,
      url: config.url,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    };
    this.requests.push(request);
    const route = this.routes.find(
      ({method, path}) => method === request.method && matchesPath(request.url, path),
    );
    try {
      if (!route) {
        throw new Problem(404, 'not_found');
      }
      return {
        status: 200,
        statusText: 'OK',
        headers: {date: new Date(Date.now() + this.clockOffsetMs).toUTCString()},
        config,
        data: await route.handle(request),
      };
    } catch (error) {
      const response = error instanceof Problem && {
        status: error.status,
        statusText: '',
        headers: {},
        config,
        data: {code: error.code, ...error.extensions},
      };
      throw new AxiosError('Request failed', undefined, config, undefined, response || undefined);
    }
  };
}
