import { AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { LogMessage } from '../logs/log-event';
import {
  isServerUnavailable,
  type ApiError,
  type ApiErrorCode,
  type ApiResult,
} from './api-error';
import { parseResponse } from './parse-response';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'data' | 'params' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** The path alone, because it is logged. Query values belong in `params`. */
  url: string;
  headers?: Record<string, string>;
}

export interface ServerClient {
  /** Never rejects: every failure is returned as `error`. */
  sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>>;
  getToken(): string | null;
  startSession(token: string): void;
  /** Replaces the token without invalidating the requests in flight. */
  renewSession(token: string): void;
  endSession(): void;
}

interface ServerClientListeners {
  onLog(message: LogMessage): void;
  onAvailabilityChange(isAvailable: boolean): void;
  onTokenRefused(code: ApiErrorCode): void;
}

const TIMEOUT_ERROR_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

function describeTransportError(error: unknown): string {
  const isTimeout =
    error instanceof AxiosError &&
    TIMEOUT_ERROR_CODES.some(code => code === error.code);
  return isTimeout ? 'timeout' : 'network error';
}

function getLogLevel(error: ApiError | undefined): LogMessage['level'] {
  if (!error) {
    return 'info';
  }
  return isServerUnavailable(error) ? 'error' : 'warn';
}

export function createServerClient(
  httpClient: AxiosInstance,
  listeners: ServerClientListeners,
): ServerClient {
  let session: { token: string } | null = null;

  async function executeRequest<Data>(
    request: ApiRequest,
  ): Promise<{ result: ApiResult<Data>; summary: string }> {
    try {
      const response = await httpClient.request<Data>({
        ...request,
        headers: {
          ...request.headers,
          ...(session && { Authorization: `Bearer ${session.token}` }),
        },
        validateStatus: null,
      });
      const result = parseResponse(response);
      const summary = `${response.status} ${result.error?.code ?? ''}`.trim();
      return { result, summary };
    } catch (error) {
      return {
        result: { error: { code: 'no_response' } },
        summary: describeTransportError(error),
      };
    }
  }

  async function sendRequest<Data>(
    request: ApiRequest,
  ): Promise<ApiResult<Data>> {
    const requestSession = session;
    const startTime = performance.now();
    const { result, summary } = await executeRequest<Data>(request);
    const { error } = result;
    const durationMs = Math.round(performance.now() - startTime);

    listeners.onLog({
      kind: 'api',
      level: getLogLevel(error),
      message: `${request.method} ${request.url} ${summary} in ${durationMs} ms`,
    });
    listeners.onAvailabilityChange(!error || !isServerUnavailable(error));

    // A late response must neither restore names nor sign out the next user.
    if (session !== requestSession) {
      return { error: { code: 'session_ended' } };
    }
    if (session && error?.status === 401) {
      listeners.onTokenRefused(error.code);
    }
    return result;
  }

  return {
    sendRequest,
    getToken: () => session?.token ?? null,
    startSession(token) {
      session = { token };
    },
    renewSession(token) {
      if (session) {
        session.token = token;
      }
    },
    endSession() {
      session = null;
    },
  };
}
