import type { AxiosResponse } from 'axios';
import type { ApiResult } from './api-error';
import type { ApiSchemas } from './api-types';

const BODILESS_STATUSES = [204, 304];

export function isErrorResponse(
  body: unknown,
): body is ApiSchemas['ErrorResponse'] {
  return (
    isJsonObject(body) &&
    typeof body.code === 'string' &&
    typeof body.message === 'string'
  );
}

function isJsonObject(body: unknown): body is Record<string, unknown> {
  return typeof body === 'object' && body !== null;
}

function isApiSuccess({ status, data, headers }: AxiosResponse): boolean {
  const isCsv = String(headers['content-type']).startsWith('text/csv');
  return (
    BODILESS_STATUSES.includes(status) ||
    (status >= 200 && status < 300 && (isJsonObject(data) || isCsv))
  );
}

/** Separates the API's responses from those of proxies and captive portals. */
export function parseResponse<Data>(
  response: AxiosResponse<Data>,
): ApiResult<Data> {
  const { status, data, headers } = response;
  if (isApiSuccess(response)) {
    return { data, etag: headers.etag };
  }
  if (status >= 400 && isErrorResponse(data)) {
    return { error: { code: data.code, status, body: data } };
  }
  return { error: { code: 'invalid_response' } };
}
