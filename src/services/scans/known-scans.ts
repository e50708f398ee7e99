import type { QueuedScan, QueueItem } from '../queue/queue-item';
import {
  compareEvents,
  type FailureCode,
  type LedgerScan,
  type RiderEvent,
} from './scan-records';
import type { StudentDirectory } from './student-directory';

/** A scan from the ledger, the queue or both. */
export interface KnownScan
  extends
    RiderEvent,
    Pick<
      LedgerScan,
      'staffId' | 'isVoided' | 'studentName' | 'studentBusId' | 'firstBoardedAt'
    > {
  syncState: 'sent' | QueuedScan['syncState'];
  /** Null until the result is known. */
  status: LedgerScan['status'] | null;
  /** Why the scan does not count as attendance. */
  failureCode: FailureCode | null;
}

function fromLedgerScan(scan: LedgerScan): KnownScan {
  return { ...scan, syncState: 'sent', failureCode: scan.refusalCode };
}

function getFailureCode(scan: QueuedScan): FailureCode | null {
  if (scan.isCardRetired) {
    return 'card_retired';
  }
  return scan.syncState === 'failed' ? scan.lastError : null;
}

function fromQueuedScan(
  scan: QueuedScan,
  refusedScan: LedgerScan | undefined,
  { studentsByUid }: StudentDirectory,
): KnownScan {
  // The card may have entered the cache since it was read.
  const studentId =
    scan.studentId ?? studentsByUid.get(scan.cardUid ?? '')?.id ?? null;
  return {
    id: scan.id,
    busId: scan.busId,
    serviceDate: scan.serviceDate,
    trip: scan.trip,
    action: scan.action,
    occurredAt: scan.occurredAt,
    cardUid: scan.cardUid,
    studentId,
    staffId: scan.staffId,
    syncState: scan.syncState,
    status: scan.isCardRetired ? 'rejected' : null,
    failureCode: getFailureCode(scan),
    isVoided: false,
    // A deactivated student is no longer in the cache.
    studentName:
      refusedScan?.studentId === studentId ? refusedScan.studentName : null,
    studentBusId: null,
    firstBoardedAt: null,
  };
}

/** Returns every scan that the phone knows, oldest first, with queued voids applied. */
export function combineScans(
  ledgerScans: Record<string, LedgerScan>,
  queue: QueueItem[],
  directory: StudentDirectory,
): KnownScan[] {
  const scansById = new Map<string, KnownScan>();
  for (const scan of Object.values(ledgerScans)) {
    scansById.set(scan.id, fromLedgerScan(scan));
  }
  for (const item of queue) {
    if (item.kind === 'scan') {
      const storedScan = ledgerScans[item.id];
      // A refusal must not hide a queued scan: its rider is on the bus.
      if (!storedScan || storedScan.refusalCode) {
        scansById.set(item.id, fromQueuedScan(item, storedScan, directory));
      }
    } else if (item.kind === 'void') {
      const voidedScan = scansById.get(item.scanId);
      if (voidedScan) {
        voidedScan.isVoided = true;
      }
    }
  }
  return [...scansById.values()].sort(compareEvents);
}

/** Whether the scan moved its rider on or off the bus. Failed scans did. */
export function affectsOnBusList(scan: KnownScan): boolean {
  return (
    !scan.isVoided &&
    scan.status !== 'unknown_card' &&
    scan.status !== 'rejected'
  );
}

/** Whether the scan is recorded, or is expected to be. */
export function isValidScan(scan: KnownScan): boolean {
  return !scan.isVoided && scan.failureCode === null;
}
