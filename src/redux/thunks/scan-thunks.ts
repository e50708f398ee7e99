import { v4 as createUuid } from 'uuid';
import type { ScanAction } from '../../services/api/api-types';
import type { LogMessage } from '../../services/logs/log-event';
import type { QueuedScan } from '../../services/queue/queue-item';
import { findOriginalScan } from '../../services/scans/duplicate-check';
import {
  getRiderKey,
  type DuplicateRead,
  type Rider,
} from '../../services/scans/scan-records';
import { isSaveError } from '../../services/scans/scan-result';
import { toTripRef, type TripRef } from '../../services/scans/trip-ref';
import { waitForPaint } from '../../utils/wait-for-paint';
import { selectTripEndedAt } from '../selectors/count-selectors';
import { selectProfile } from '../selectors/session-selectors';
import {
  selectCurrentTrip,
  selectTripActivity,
  selectTripContext,
} from '../selectors/trip-selectors';
import { duplicateReadRecorded } from '../slices/ledger-slice';
import { eventLogged } from '../slices/logs-slice';
import {
  cardResolved,
  firstResultShown,
  scanSaveFailed,
} from '../slices/scan-results-slice';
import type { RootState, Thunk } from '../store/store-types';
import { applyDateChange } from './calendar-thunks';
import { announceResult } from './feedback-thunks';
import {
  createItemBase,
  getEventTime,
  submitItem,
  type SaveThunk,
} from './queue-thunks';

interface ScanTarget {
  tripRef: TripRef;
  action: ScanAction;
}

interface ScanInput extends ScanTarget {
  rider: Rider;
}

function logReaderEvent(level: LogMessage['level'], message: string): Thunk {
  return dispatch => dispatch(eventLogged({ kind: 'nfc', level, message }));
}

function getRiderEventTime(state: RootState, input: ScanInput): number {
  const { latestEvents } = selectTripActivity(state, input.tripRef);
  const previousEvent = latestEvents.get(getRiderKey(input.rider));
  const tripEndedAt = selectTripEndedAt(state, input.tripRef);
  return getEventTime(
    state,
    Math.max(previousEvent?.occurredAt ?? 0, tripEndedAt ?? 0),
  );
}

export function createQueuedScan(
  state: RootState,
  input: ScanInput,
): QueuedScan {
  const { studentId, cardUid } = input.rider;
  return {
    ...createItemBase(state, input.tripRef, getRiderEventTime(state, input)),
    kind: 'scan',
    action: input.action,
    studentId,
    cardUid,
    scannedAt: Date.now(),
    isCardRetired:
      cardUid !== null && state.cardCache.retiredUids.includes(cardUid),
  };
}

export function submitScan(scan: QueuedScan): SaveThunk {
  return async dispatch => {
    const errorCode = await dispatch(submitItem(scan));
    if (isSaveError(errorCode)) {
      dispatch(scanSaveFailed({ ...scan, saveErrorCode: errorCode }));
      dispatch(logReaderEvent('error', `scan not saved: ${errorCode}`));
    }
    dispatch(firstResultShown(scan.id));
    dispatch(announceResult(scan));
    return errorCode;
  };
}

/** Records a scan without the duplicate check. It is manual if `cardUid` is null. */
export function recordScan(input: ScanInput): SaveThunk {
  return (dispatch, getState) =>
    dispatch(submitScan(createQueuedScan(getState(), input)));
}

function createDuplicateRead(
  state: RootState,
  input: ScanInput,
  originalScanId: string,
): DuplicateRead {
  return {
    ...toTripRef(input.tripRef),
    ...input.rider,
    id: createUuid(),
    action: input.action,
    occurredAt: getRiderEventTime(state, input),
    originalScanId,
  };
}

export function processCardRead(
  uid: string,
  target: ScanTarget,
): Thunk<Promise<void>> {
  return async (dispatch, getState, { cooldownTracker }) => {
    const state = getState();
    const profile = selectProfile(state);
    if (!profile) {
      return;
    }
    if (cooldownTracker.registerRead(uid, profile.cooldownSeconds).isIgnored) {
      dispatch(logReaderEvent('info', `cooldown ignored uid=${uid}`));
      return;
    }

    const { activity, directory } = selectTripContext(state, target.tripRef);
    const student = directory.studentsByUid.get(uid);
    const input = {
      ...target,
      rider: { studentId: student?.id ?? null, cardUid: uid },
    };
    const originalScan = findOriginalScan(activity, input.rider, input.action);
    const event = originalScan
      ? createDuplicateRead(state, input, originalScan.id)
      : createQueuedScan(state, input);

    if (student) {
      // The name is painted first, because the cost of recording grows with the queue.
      dispatch(cardResolved({ id: event.id, studentName: student.fullName }));
      await waitForPaint();
      dispatch(logReaderEvent('info', `read uid=${uid}`));
    } else {
      dispatch(logReaderEvent('warn', `read uid=${uid} not in card cache`));
    }

    if ('originalScanId' in event) {
      dispatch(duplicateReadRecorded(event));
      dispatch(announceResult(event));
    } else if (isSaveError(await dispatch(submitScan(event)))) {
      cooldownTracker.clearRead(uid);
    }
  };
}

/** Processes a read in the selected trip and mode, as of the current date. */
export function processCurrentTripRead(uid: string): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(applyDateChange());
    const tripRef = selectCurrentTrip(getState());
    if (tripRef) {
      const { action } = getState().scanMode;
      await dispatch(processCardRead(uid, { tripRef, action }));
    }
  };
}
