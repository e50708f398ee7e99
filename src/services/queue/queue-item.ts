import type { FailureCode, RiderEvent } from '../scans/scan-records';
import type { TripRef } from '../scans/trip-ref';

export const QUEUE_WARNING_SIZE = 1800;
export const QUEUE_CAPACITY = 2000;

export interface QueueItemBase extends TripRef {
  id: string;
  /** Who made the item. It is uploaded under this id after any sign-in. */
  staffId: string;
  /** Epoch milliseconds on the server's clock. */
  occurredAt: number;
  /** `sending` is not stored, so a restart leaves such an item pending. */
  syncState: 'pending' | 'failed';
  attempts: number;
  lastError: FailureCode | null;
}

export interface QueuedScan extends QueueItemBase, RiderEvent {
  kind: 'scan';
  /** Epoch milliseconds on the device's clock. */
  scannedAt: number;
  /** The card cache listed the card as retired, so the result was red. */
  isCardRetired: boolean;
}

interface QueuedVoid extends QueueItemBase {
  kind: 'void';
  scanId: string;
}

interface QueuedCompletion extends QueueItemBase {
  kind: 'completion';
}

export type QueueItem = QueuedScan | QueuedVoid | QueuedCompletion;

const REFUSAL_CODES: (FailureCode | null)[] = [
  'unknown_card',
  'card_retired',
  'student_inactive',
];

/** Whether the server stored the scan without counting it for a student. */
export function isRefusedScan(item: QueueItem): item is QueuedScan {
  return item.kind === 'scan' && REFUSAL_CODES.includes(item.lastError);
}
