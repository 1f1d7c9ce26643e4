import {isAxiosError} from 'axios';
import type {Schemas} from './types';

/** A failed request. Without a response, `status` is 0 and `code` is `network_error`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    /** The problem's members, such as `distanceMeters`. */
    readonly problem: Partial<Schemas['Problem']> = {},
  ) {
    super(`Request failed with status ${status} and code ${code}`);
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<Schemas['Problem']> | undefined>(error)
    ? error.response
    : undefined;
  if (!response) {
    return new ApiError(0, 'network_error');
  }
  // A proxy's error page has no problem details.
  return response.data?.code
    ? new ApiError(response.status, response.data.code, response.data)
    : new ApiError(response.status, 'service_unavailable');
}

const UNAVAILABLE_STATUSES = [400, 403, 404];
const UNAVAILABLE_CODES = ['not_found', 'location_hidden', 'invalid_request'];

/** True when the requested resource is malformed, forbidden or gone, so that a retry cannot succeed. */
export function isUnavailableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    // A proxy's error page can have any status.
    error.code !== 'service_unavailable' &&
    (UNAVAILABLE_STATUSES.includes(error.status) || UNAVAILABLE_CODES.includes(error.code))
  );
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
