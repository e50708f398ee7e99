import { getBackoffDelayMs } from '../../utils/backoff';
import type { ApiErrorCode } from '../api/api-error';
import type { ApiSchemas } from '../api/api-types';
import { isErrorResponse } from '../api/parse-response';
import {
  MAX_RECONNECTION_DELAY_MS,
  type ServerSocket,
} from '../api/server-transport';
import type { LogMessage } from '../logs/log-event';

interface RealtimeListeners {
  onConnect(): void;
  onCountsUpdate(event: ApiSchemas['CountsUpdateEvent']): void;
  onCardChanged(): void;
  onCacheInvalidated(): void;
  onTokenRefused(code: ApiErrorCode): void;
  onLog(message: LogMessage): void;
}

export interface RealtimeClient {
  /** Replaces any open connection with one that has current credentials. */
  reconnect(): void;
  disconnect(): void;
}

const TOKEN_ERROR_CODES: ApiErrorCode[] = ['invalid_token', 'account_disabled'];

function getRefusalCode(error: Error): ApiErrorCode {
  return 'data' in error && isErrorResponse(error.data)
    ? error.data.code
    : 'invalid_response';
}

/**
 * socket.io-client retries after a network failure by itself, but never after
 * the server has refused or closed the connection. This client does.
 */
export function createRealtimeClient(
  socket: ServerSocket,
  listeners: RealtimeListeners,
): RealtimeClient {
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function logEvent(level: LogMessage['level'], message: string): void {
    listeners.onLog({ kind: 'api', level, message: `socket ${message}` });
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  function reconnect(): void {
    disconnect();
    socket.connect();
  }

  function scheduleRetry(): void {
    const delayMs = getBackoffDelayMs(refusalCount, MAX_RECONNECTION_DELAY_MS);
    refusalCount += 1;
    retryTimer = setTimeout(reconnect, delayMs);
  }

  socket.on('connect', () => {
    refusalCount = 0;
    logEvent('info', 'connected');
    listeners.onConnect();
  });
  socket.on('disconnect', reason => {
    logEvent('warn', `disconnected: ${reason}`);
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  });
  socket.on('connect_error', error => {
    if (socket.active) {
      return;
    }
    const code = getRefusalCode(error);
    logEvent('error', `refused: ${code}`);
    if (TOKEN_ERROR_CODES.includes(code)) {
      listeners.onTokenRefused(code);
    } else {
      scheduleRetry();
    }
  });
  socket.on('counts:update', listeners.onCountsUpdate);
  socket.on('card:changed', listeners.onCardChanged);
  socket.on('cache:invalidated', listeners.onCacheInvalidated);

  return { reconnect, disconnect };
}
