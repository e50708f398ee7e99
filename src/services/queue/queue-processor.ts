import { getBackoffDelayMs } from '../../utils/backoff';
import type { ApiError } from '../api/api-error';
import type { QueueBatch } from './queue-batch';

const MAX_DELAY_WITHOUT_RESPONSE_MS = 30_000;
const MAX_DELAY_AFTER_RESPONSE_MS = 300_000;

interface QueueSource {
  getNextBatch(): QueueBatch | null;
  /** Resolves with the error that left `batch` pending, or with null. */
  sendBatch(batch: QueueBatch): Promise<ApiError | null>;
}

export interface QueueProcessor {
  /** Skips any backoff. Resolves when the queue is sent or a request fails. */
  sendNow(): Promise<void>;
  stop(): void;
}

function getRetryDelayMs(error: ApiError, failureCount: number): number {
  return getBackoffDelayMs(
    failureCount,
    error.code === 'no_response'
      ? MAX_DELAY_WITHOUT_RESPONSE_MS
      : MAX_DELAY_AFTER_RESPONSE_MS,
  );
}

/** Sends batches in order, with one request in flight, and retries with backoff. */
export function createQueueProcessor(source: QueueSource): QueueProcessor {
  let activeRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSendRequested = false;
  let isStopped = false;

  async function sendPendingBatches(firstBatch: QueueBatch): Promise<void> {
    let batch: QueueBatch | null = firstBatch;
    try {
      while (batch) {
        isSendRequested = false;
        const error = await source.sendBatch(batch);
        failureCount = error ? failureCount + 1 : 0;
        if (isStopped) {
          return;
        }
        if (error && !isSendRequested) {
          retryTimer = setTimeout(
            sendNow,
            getRetryDelayMs(error, failureCount),
          );
          return;
        }
        batch = source.getNextBatch();
      }
    } finally {
      activeRun = null;
    }
  }

  async function sendNow(): Promise<void> {
    clearTimeout(retryTimer);
    isSendRequested = true;
    if (!activeRun && !isStopped) {
      const batch = source.getNextBatch();
      activeRun = batch && sendPendingBatches(batch);
    }
    await activeRun;
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { sendNow, stop };
}
