import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorCode } from '../../services/api/api-error';
import type { QueueItem } from '../../services/queue/queue-item';
import type { ServerReport } from '../../services/queue/upload-batch';
import type { RefusalCode } from '../../services/scans/scan-records';

interface QueueState {
  /** Oldest first. A sign-out that the user did not request keeps them. */
  items: QueueItem[];
}

interface UploadSuccess {
  itemIds: string[];
  report: ServerReport;
  /** Uploaded scans that stay in the queue as failed, by id. */
  refusalCodes: Record<string, RefusalCode>;
}

interface UploadFailure {
  itemIds: string[];
  errorCode: ApiErrorCode;
  syncState: QueueItem['syncState'];
}

const initialState: QueueState = { items: [] };

/** Reads the original array, since a draft would create a proxy per item. */
function replaceItems(
  state: QueueState,
  itemIds: string[],
  getReplacement: (item: QueueItem) => QueueItem | null,
): void {
  const replacedIds = new Set(itemIds);
  state.items = (original(state) ?? state).items
    .map(item => (replacedIds.has(item.id) ? getReplacement(item) : item))
    .filter(item => item !== null);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    itemQueued(state, { payload }: PayloadAction<QueueItem>) {
      state.items.push(payload);
    },
    itemsRemoved(state, { payload }: PayloadAction<string[]>) {
      replaceItems(state, payload, () => null);
    },
    itemRetried(
      state,
      { payload }: PayloadAction<Pick<QueueItem, 'id' | 'staffId'>>,
    ) {
      replaceItems(state, [payload.id], item => ({
        ...item,
        staffId: payload.staffId,
        syncState: 'pending',
        lastError: null,
      }));
    },
    uploadSucceeded(state, { payload }: PayloadAction<UploadSuccess>) {
      replaceItems(state, payload.itemIds, item => {
        const lastError = payload.refusalCodes[item.id];
        return lastError ? { ...item, syncState: 'failed', lastError } : null;
      });
    },
    uploadFailed(state, { payload }: PayloadAction<UploadFailure>) {
      replaceItems(state, payload.itemIds, item => ({
        ...item,
        syncState: payload.syncState,
        attempts: item.attempts + 1,
        lastError: payload.errorCode,
      }));
    },
    queueDiscarded: () => initialState,
  },
});

export const {
  itemQueued,
  itemsRemoved,
  itemRetried,
  uploadSucceeded,
  uploadFailed,
  queueDiscarded,
} = queueSlice.actions;
