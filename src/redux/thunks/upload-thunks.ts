import { isPermanentError, type ApiError } from '../../services/api/api-error';
import type { QueueBatch } from '../../services/queue/queue-batch';
import type { QueuedScan, QueueItem } from '../../services/queue/queue-item';
import {
  uploadBatch,
  type ServerReport,
} from '../../services/queue/upload-batch';
import {
  getRefusalCode,
  type RefusalCode,
} from '../../services/scans/scan-records';
import {
  selectQueueItem,
  selectQueueItems,
} from '../selectors/queue-selectors';
import { uploadStarted } from '../slices/connection-slice';
import { uploadFailed, uploadSucceeded } from '../slices/queue-slice';
import type { RootState, Thunk } from '../store/store-types';
import { announceResult } from './feedback-thunks';

/** Whether the attendant was told that `item` is saved and has not undone it. */
function isShownAsSaved(state: RootState, item: QueueItem): item is QueuedScan {
  return (
    item.kind === 'scan' &&
    !item.isCardRetired &&
    !state.scanResults.awaitedScanIds.includes(item.id) &&
    !selectQueueItems(state).some(
      otherItem => otherItem.kind === 'void' && otherItem.scanId === item.id,
    )
  );
}

/** A refused scan that was shown as saved stays as failed: its rider is on the bus. */
function applyUploadReport(batch: QueueBatch, report: ServerReport): Thunk {
  return (dispatch, getState) => {
    const itemsById = new Map(batch.map(item => [item.id, item]));
    const refusalCodes: Record<string, RefusalCode> = {};
    let lastRefusedScan: QueuedScan | undefined;
    for (const scan of report.scans) {
      const refusalCode = getRefusalCode(scan);
      const item = itemsById.get(scan.id);
      if (refusalCode && item && isShownAsSaved(getState(), item)) {
        refusalCodes[scan.id] = refusalCode;
        lastRefusedScan = item;
      }
    }
    const itemIds = [...itemsById.keys()];
    dispatch(uploadSucceeded({ itemIds, report, refusalCodes }));
    if (lastRefusedScan) {
      dispatch(announceResult(lastRefusedScan));
    }
  };
}

function sendItemsSingly(batch: QueueBatch): Thunk<Promise<ApiError | null>> {
  return async (dispatch, getState) => {
    for (const item of batch) {
      const isQueued = selectQueueItem(getState(), item.id) !== undefined;
      const error = isQueued ? await dispatch(sendQueueBatch([item])) : null;
      if (error) {
        return error;
      }
    }
    return null;
  };
}

/** Resolves with the error that left `batch` pending, or with null. */
export function sendQueueBatch(
  batch: QueueBatch,
): Thunk<Promise<ApiError | null>> {
  return async (dispatch, getState, { serverClient }) => {
    const itemIds = batch.map(item => item.id);
    dispatch(uploadStarted(itemIds));
    const { clientId } = getState().session;
    const { data, error } = await uploadBatch(serverClient, batch, clientId);
    if (!error) {
      dispatch(applyUploadReport(batch, data));
      return null;
    }
    const failure = { itemIds, errorCode: error.code };
    if (!isPermanentError(error)) {
      dispatch(uploadFailed({ ...failure, syncState: 'pending' }));
      return error;
    }
    if (batch.length > 1) {
      // One invalid scan makes the server refuse the whole batch.
      return dispatch(sendItemsSingly(batch));
    }
    dispatch(uploadFailed({ ...failure, syncState: 'failed' }));
    const [item] = batch;
    if (isShownAsSaved(getState(), item)) {
      dispatch(announceResult(item));
    }
    return null;
  };
}
