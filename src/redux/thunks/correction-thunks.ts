import {
  isRefusedScan,
  type QueuedScan,
  type QueueItem,
} from '../../services/queue/queue-item';
import {
  getRiderKey,
  type RiderEvent,
} from '../../services/scans/scan-records';
import { isSameTrip } from '../../services/scans/trip-ref';
import {
  selectFailedItems,
  selectQueueItem,
} from '../selectors/queue-selectors';
import { selectTripActivity } from '../selectors/trip-selectors';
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

/** Returns the ids of the reads that repeated the same action of the event's rider. */
function findDuplicateReadIds(state: RootState, event: RiderEvent): string[] {
  return selectTripActivity(state, event)
    .duplicateReads.filter(
      read =>
        read.originalScanId === event.id ||
        (read.action === event.action &&
          getRiderKey(read) === getRiderKey(event)),
    )
    .map(read => read.id);
}

export function dismissFailedItem(item: QueueItem): Thunk {
  return (dispatch, getState) => {
    if (item.kind === 'scan') {
      dispatch(duplicateReadsRemoved(findDuplicateReadIds(getState(), item)));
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
    const readIds = findDuplicateReadIds(state, event);
    const isDuplicateRead = readIds.includes(event.id);
    const saveErrorCode = isDuplicateRead
      ? null
      : await dispatch(submitVoid(event));
    if (!saveErrorCode) {
      dispatch(duplicateReadsRemoved(readIds));
    }
    return saveErrorCode;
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
          scan.cardUid === refusedScan.cardUid && isSameTrip(scan, refusedScan),
      );
    for (const scan of cardScans) {
      const { action, occurredAt, scannedAt } = scan;
      const manualScan = createQueuedScan(getState(), {
        tripRef: scan,
        action,
        rider: { studentId, cardUid: null },
      });
      const saveErrorCode = await dispatch(
        submitScan({ ...manualScan, occurredAt, scannedAt }),
      );
      if (saveErrorCode) {
        return saveErrorCode;
      }
      const readIds = findDuplicateReadIds(getState(), scan);
      dispatch(duplicateReadsIdentified({ readIds, studentId }));
      dispatch(itemsRemoved([scan.id]));
    }
    return null;
  };
}
