import axios, {type AxiosAdapter} from 'axios';
import {convertToApiError} from './apiError';
import {calculateClockOffsetMs} from './clockOffset';
import type {Method, PathWith, RequestOptions, ResponseBody} from './types';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  token?: string;
  onUnauthorized?(): void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

type RequestFunction<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  ...options: object extends RequestOptions<M, Path>
    ? [RequestOptions<M, Path>?]
    : [RequestOptions<M, Path>]
) => Promise<ResponseBody<M, Path>>;

export type ApiClient = ReturnType<typeof createApiClient>;

/** A client typed by the OpenAPI document: `api.get('/locations/{id}', {path: {id}})`. It rejects with `ApiError`. */
export function createApiClient({baseUrl, adapter, token, onUnauthorized}: ApiClientOptions) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: {Authorization: token && `Bearer ${token}`},
  });
  let clockOffsetMs = 0;

  function createRequestFunction<M extends Method>(method: M) {
    async function sendRequest(
      pathTemplate: string,
      {path, query, body, idempotencyKey, signal}: UntypedOptions = {},
    ) {
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(path?.[name] ?? ''),
      );
      try {
        const headers = {'Idempotency-Key': idempotencyKey};
        const requestTime = Date.now();
        const response = await http.request({
          method,
          url,
          params: query,
          data: body,
          headers,
          signal,
        });
        clockOffsetMs =
          calculateClockOffsetMs(response.headers.date, requestTime, Date.now()) ?? clockOffsetMs;
        return response.data;
      } catch (error) {
        const apiError = convertToApiError(error);
        if (apiError.status === 401) {
          onUnauthorized?.();
        }
        throw apiError;
      }
    }
    return sendRequest as RequestFunction<M>;
  }

  return {
    /** The underlying axios instance, for a request that needs response headers. */
    http,
    /** The server's time minus the phone's, as of the last response. */
    getClockOffsetMs: () => clockOffsetMs,
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
  };
}
