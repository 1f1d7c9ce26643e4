import {DrizzleQueryError} from 'drizzle-orm';
import {type DestinationStream, type Logger, pino} from 'pino';

export type {Logger};

/** One write per 4 KiB or 250 ms instead of one per request. pino flushes the rest on exit. */
const BUFFER_OPTIONS = {sync: false, minLength: 4096, periodicFlush: 250};
const EMAIL_ADDRESS_PATTERN = /[^\s<>"']+@[^\s<>"']+/g;

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits personal data: Drizzle puts query parameters in its messages, and SMTP servers echo addresses. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message:
      error instanceof DrizzleQueryError
        ? `Failed query: ${error.query}`
        : error.message.replace(EMAIL_ADDRESS_PATTERN, '[address]'),
    frames: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors under the key `error`, so that `serializeError` applies. */
export function createLogger(
  destination: DestinationStream = pino.destination(BUFFER_OPTIONS),
): Logger {
  return pino({serializers: {error: serializeError}}, destination);
}
