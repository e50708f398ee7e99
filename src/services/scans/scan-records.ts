import { toEpochMs } from '../../utils/format-time';
import type { ApiErrorCode } from '../api/api-error';
import type { Scan, ScanAction } from '../api/api-types';
import { toTripRef, type TripRef } from './trip-ref';

/** A student, or only a UID while the card's holder is not known. */
export interface Rider {
  studentId: string | null;
  /** Null in a manual scan. */
  cardUid: string | null;
}

/** A rider getting on or off a bus. */
export interface RiderEvent extends TripRef, Rider {
  id: string;
  action: ScanAction;
  /** Epoch milliseconds on the server's clock. */
  occurredAt: number;
}

/** A card read that repeated a scan. It stays on this phone. */
export interface DuplicateRead extends RiderEvent {
  originalScanId: string;
}

/** Why the server stored a scan without counting it. */
export type RefusalCode = 'unknown_card' | NonNullable<Scan['reasonCode']>;

export type FailureCode = ApiErrorCode | RefusalCode;

/** A scan that the server has stored. */
export interface LedgerScan extends RiderEvent {
  staffId: string;
  status: Scan['status'];
  refusalCode: RefusalCode | null;
  isVoided: boolean;
  studentName: string | null;
  studentBusId: string | null;
  firstBoardedAt: number | null;
}

export function getRiderKey({ studentId, cardUid }: Rider): string {
  return studentId ?? `uid:${cardUid}`;
}

export function getRefusalCode(scan: Scan): RefusalCode | null {
  return scan.status === 'unknown_card' ? 'unknown_card' : scan.reasonCode;
}

export function toLedgerScan(scan: Scan): LedgerScan {
  return {
    ...toTripRef(scan),
    id: scan.id,
    studentId: scan.studentId,
    cardUid: scan.cardUid,
    action: scan.action,
    occurredAt: toEpochMs(scan.occurredAt),
    staffId: scan.staffId,
    status: scan.status,
    refusalCode: getRefusalCode(scan),
    isVoided: scan.voidedAt !== null,
    studentName: scan.studentName,
    studentBusId: scan.studentBusId,
    firstBoardedAt: scan.firstBoardedAt ? toEpochMs(scan.firstBoardedAt) : null,
  };
}

/**
 * Reports arrive in any order. A void and a promotion to `accepted` are both
 * final on the server, so the merge never reverts either.
 */
export function mergeLedgerScan(
  stored: LedgerScan | undefined,
  reported: LedgerScan,
): LedgerScan {
  return {
    ...reported,
    status: stored?.status === 'accepted' ? 'accepted' : reported.status,
    isVoided: reported.isVoided || (stored?.isVoided ?? false),
  };
}

/** Oldest first. A Board follows a simultaneous Drop, so the rider stays listed. */
export function compareEvents(first: RiderEvent, second: RiderEvent): number {
  return (
    first.occurredAt - second.occurredAt ||
    Number(first.action === 'board') - Number(second.action === 'board')
  );
}
