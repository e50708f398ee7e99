import {
  isRefusedScan,
  type QueuedScan,
  type QueueItem,
} from '../../services/queue/queue-item';
import { type RiderEvent } from '../../services/scans/scan-records';
import { findRelatedReads } from '../../services/scans/related-reads';
import { isSameTrip } from '../../services/scans/trip-ref';
import {
  selectFailedItems,
  selectQueueItem,
} from '../selectors/queue-selectors';
import {
  selectTripActivity,
  selectTripContext,
} from '../selectors/trip-selectors';
import {
  duplicateReadsIdentified,
  duplicateReadsRemoved,
} from '../slices/ledger-slice';
import { itemsRemoved } from '../slices/queue-slice';
import type { RootState, Thunk } from '../store/store-types';
import {
  createItemBase,
  getEventTime,
  submitItem,
  type SaveThunk,
} from './queue-thunks';
import { createQueuedScan, submitScan } from './scan-thunks';

function findRelatedReadIds(state: RootState, event: RiderEvent): string[] {
  return findRelatedReads(selectTripContext(state, event), event).map(
    read => read.id,
  );
}

export function dismissFailedItem(item: QueueItem): Thunk {
  return (dispatch, getState) => {
    if (item.kind === 'scan') {
      dispatch(duplicateReadsRemoved(findRelatedReadIds(getState(), item)));
    }
    dispatch(itemsRemoved([item.id]));
  };
}

function submitVoid(scan: RiderEvent): SaveThunk {
  return (dispatch, getState) =>
    dispatch(
      submitItem({
        ...createItemBase(getState(), scan, getEventTime(getState())),
        kind: 'void',
        scanId: scan.id,
      }),
    );
}

/** Queues a void, unless `event` is a failed scan or a read that was never sent. */
export function undoScan(event: RiderEvent): SaveThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const queueItem = selectQueueItem(state, event.id);
    if (queueItem?.syncState === 'failed') {
      dispatch(dismissFailedItem(queueItem));
      return null;
    }
    const readIds = findRelatedReadIds(state, event);
    const isDuplicateRead = readIds.includes(event.id);
    const errorCode = isDuplicateRead
      ? null
      : await dispatch(submitVoid(event));
    if (!errorCode) {
      dispatch(duplicateReadsRemoved(readIds));
    }
    return errorCode;
  };
}

/**
 * Replaces every refused scan of the card in that trip with a manual scan of
 * `studentId` at the same time, so the student ends up on or off the bus just
 * as the card did.
 */
export function assignRefusedScan(
  refusedScan: QueuedScan,
  studentId: string,
): SaveThunk {
  return async (dispatch, getState) => {
    const cardScans = selectFailedItems(getState())
      .filter(isRefusedScan)
      .filter(
        scan =>
          scan.cardUid === refusedScan.cardUid &&
          scan.studentId === refusedScan.studentId &&
          isSameTrip(scan, refusedScan),
      );
    for (const scan of cardScans) {
      const { action, occurredAt, scannedAt } = scan;
      const manualScan = createQueuedScan(getState(), {
        tripRef: scan,
        action,
        rider: { studentId, cardUid: null },
      });
      const errorCode = await dispatch(
        submitScan({ ...manualScan, occurredAt, scannedAt }),
      );
      if (errorCode) {
        return errorCode;
      }
      const readIds = selectTripActivity(getState(), scan)
        .duplicateReads.filter(read => read.originalScanId === scan.id)
        .map(read => read.id);
      dispatch(duplicateReadsIdentified({ readIds, studentId }));
      dispatch(itemsRemoved([scan.id]));
    }
    return null;
  };
}
