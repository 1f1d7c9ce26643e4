import {STATUS_CODES} from 'node:http';
import type {ErrorRequestHandler} from 'express';
import {isConnectionError} from '../db/errors.ts';
import type {Logger} from '../logger.ts';
import {ProblemError} from './problem.ts';

/** Errors from Express and body-parser carry an HTTP status. */
function isClientError(error: unknown): error is Error & {status: number; limit?: number} {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

/** Maps any thrown value to the problem that the client receives, and logs the unexpected ones. */
export function convertToProblem(error: unknown, logger: Logger): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (isClientError(error)) {
    return error.limit === undefined
      ? new ProblemError(400, 'invalid_request', error.message)
      : new ProblemError(
          413,
          'body_too_large',
          `The request body exceeds ${error.limit / 1024} KiB`,
        );
  }
  logger.error({error}, 'Request failed');
  return isConnectionError(error)
    ? new ProblemError(503, 'service_unavailable', 'The database is unreachable', {
        retryAfterSeconds: 2,
      })
    : new ProblemError(500, 'internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, code, message, extensions} = convertToProblem(error, logger);
    if (extensions.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(extensions.retryAfterSeconds));
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({...extensions, title: STATUS_CODES[status], status, code, detail: message});
  };
}
