import type { ApiSchemas } from './api-types';

/**
 * The server's codes, and three that the client produces:
 * - `no_response`: a network error or timeout. The request may have arrived.
 * - `invalid_response`: the body is not the API's, such as a Wi-Fi login page.
 * - `session_ended`: the user signed out while the request was in flight.
 */
export type ApiErrorCode =
  | ApiSchemas['ErrorCode']
  | 'no_response'
  | 'invalid_response'
  | 'session_ended';

export interface ApiError {
  code: ApiErrorCode;
  /** `status` and `body` are present only when the API itself answered. */
  status?: number;
  body?: ApiSchemas['ErrorResponse'];
}

export type ApiResult<Data> =
  | { data: Data; etag?: string; error?: undefined }
  | { error: ApiError; data?: undefined; etag?: undefined };

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Whether the API refused the request, so that resending it cannot succeed. */
export function isPermanentError({ status }: ApiError): boolean {
  return (
    status !== undefined &&
    status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(status)
  );
}

export function isServerUnavailable({ status }: ApiError): boolean {
  return status === undefined || status >= 500;
}
