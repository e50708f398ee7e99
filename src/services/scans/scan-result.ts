import type { Bus } from '../api/api-types';
import { getValidRiderScans } from './duplicate-check';
import type { KnownScan } from './known-scans';
import type { TripActivity } from './on-bus';
import type {
  DuplicateRead,
  FailureCode,
  Rider,
  RiderEvent,
} from './scan-records';
import type { StudentDirectory } from './student-directory';
import { toTripRef } from './trip-ref';

/** Why an item never entered the persisted queue. */
export type SaveErrorCode = 'storage_failed' | 'queue_full';

export function isSaveError(code: string | null): code is SaveErrorCode {
  return code === 'storage_failed' || code === 'queue_full';
}

export interface UnsavedScan extends RiderEvent {
  saveErrorCode: SaveErrorCode;
}

export type ScanOutcome =
  | 'sending'
  | 'success'
  | 'queued'
  | 'otherBus'
  | 'duplicate'
  | 'unknownCard'
  | 'rejected'
  | 'unsaved'
  | 'undone';

export interface RiderDetails {
  studentName: string | null;
  /** The number of the student's own bus, when that is not this trip's bus. */
  otherBusNumber: string | null;
}

/** What the result card and a row of the last scans show. */
export interface ScanResult extends RiderEvent, RiderDetails {
  outcome: ScanOutcome;
  failureCode: FailureCode | SaveErrorCode | null;
  /** For a duplicate, the time of the scan that it repeats. */
  originalOccurredAt: number | null;
  isPending: boolean;
  /** A Board that follows the rider's Drop. */
  isReboard: boolean;
  canUndo: boolean;
  canReboard: boolean;
}

export interface TripContext {
  activity: TripActivity;
  directory: StudentDirectory;
  buses: Bus[];
}

/** Prefers the card cache, and falls back to what the server reported in a scan. */
export function getRiderDetails(
  { activity, directory, buses }: TripContext,
  { studentId }: Rider,
): RiderDetails {
  if (!studentId) {
    return { studentName: null, otherBusNumber: null };
  }
  const student = directory.studentsById.get(studentId);
  const reportedScan = student
    ? undefined
    : activity.scans.find(
        scan => scan.studentId === studentId && scan.studentName,
      );
  const ownBusId = student?.busId ?? reportedScan?.studentBusId;
  const otherBus =
    ownBusId === activity.tripRef.busId
      ? undefined
      : buses.find(bus => bus.id === ownBusId);
  return {
    studentName: student?.fullName ?? reportedScan?.studentName ?? null,
    otherBusNumber: otherBus?.number ?? null,
  };
}

function createResult(
  context: TripContext,
  event: RiderEvent,
): Omit<ScanResult, 'outcome'> {
  return {
    ...toTripRef(event),
    ...getRiderDetails(context, event),
    id: event.id,
    action: event.action,
    occurredAt: event.occurredAt,
    studentId: event.studentId,
    cardUid: event.cardUid,
    failureCode: null,
    originalOccurredAt: null,
    isPending: false,
    isReboard: false,
    canUndo: false,
    canReboard: false,
  };
}

function getOutcome(
  scan: KnownScan,
  flags: { isAwaited: boolean; isOtherBus: boolean; isReboard: boolean },
): ScanOutcome {
  if (scan.isVoided) {
    return 'undone';
  }
  if (scan.failureCode) {
    return scan.failureCode === 'unknown_card' ? 'unknownCard' : 'rejected';
  }
  if (scan.syncState === 'pending' && flags.isAwaited) {
    return 'sending';
  }
  if (flags.isOtherBus && scan.action === 'board') {
    return 'otherBus';
  }
  if (scan.syncState === 'pending') {
    return 'queued';
  }
  return scan.status === 'duplicate' && !flags.isReboard
    ? 'duplicate'
    : 'success';
}

/** `awaitedScanIds` are the scans whose first result has not been shown yet. */
export function describeScan(
  context: TripContext,
  scan: KnownScan,
  awaitedScanIds: string[],
): ScanResult {
  const result = createResult(context, scan);
  const riderScans = getValidRiderScans(context.activity, scan);
  const previousScan = riderScans[riderScans.indexOf(scan) - 1];
  const isReboard = scan.action === 'board' && previousScan?.action === 'drop';
  const isRefusalFinal = scan.status !== null && scan.failureCode !== null;
  const outcome = getOutcome(scan, {
    isAwaited: awaitedScanIds.includes(scan.id),
    isOtherBus: result.otherBusNumber !== null,
    isReboard,
  });
  return {
    ...result,
    outcome,
    failureCode: scan.failureCode,
    originalOccurredAt: scan.firstBoardedAt,
    isPending: scan.syncState === 'pending',
    isReboard,
    canUndo: outcome !== 'sending' && !scan.isVoided && !isRefusalFinal,
  };
}

export function describeDuplicateRead(
  context: TripContext,
  read: DuplicateRead,
): ScanResult {
  const { activity } = context;
  const originalScan = activity.scans.find(
    scan => scan.id === read.originalScanId,
  );
  const latestAction = getValidRiderScans(activity, read).at(-1)?.action;
  const isBoard = read.action === 'board';
  return {
    ...createResult(context, read),
    outcome: 'duplicate',
    originalOccurredAt: originalScan?.occurredAt ?? null,
    // Undo matters only when this read alone lists the rider as on the bus.
    canUndo: isBoard && latestAction !== 'board',
    canReboard: isBoard && latestAction === 'drop',
  };
}

export function describeUnsavedScan(
  context: TripContext,
  scan: UnsavedScan,
): ScanResult {
  return {
    ...createResult(context, scan),
    outcome: 'unsaved',
    failureCode: scan.saveErrorCode,
  };
}
