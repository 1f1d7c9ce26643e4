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

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
