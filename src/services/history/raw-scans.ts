import { toEpochMs } from '../../utils/format-time';
import type { ApiSchemas } from '../api/api-types';
import type { KnownScan } from '../scans/known-scans';
import { getRefusalCode } from '../scans/scan-records';
import type { HistoryScope } from './history-days';

export interface DayScope extends Pick<HistoryScope, 'busId'> {
  date: string;
}

export interface RawScan extends Pick<
  KnownScan,
  | 'id'
  | 'occurredAt'
  | 'studentName'
  | 'cardUid'
  | 'trip'
  | 'action'
  | 'status'
  | 'failureCode'
  | 'isVoided'
  | 'syncState'
> {
  noBoardRecorded: boolean;
}

export function isSameDayScope(first: DayScope, second: DayScope): boolean {
  return first.date === second.date && first.busId === second.busId;
}

export function toRawScan(scan: ApiSchemas['RawScan']): RawScan {
  const { id, studentName, cardUid, trip, action, status, noBoardRecorded } =
    scan;
  return {
    id,
    studentName,
    cardUid,
    trip,
    action,
    status,
    noBoardRecorded,
    occurredAt: toEpochMs(scan.occurredAt),
    failureCode: getRefusalCode(scan),
    isVoided: scan.voidedAt !== null,
    syncState: 'sent',
  };
}

/** Newest first. For the same id the server's row wins, except over a local void. */
export function mergeRawScans(
  serverScans: RawScan[],
  localScans: RawScan[],
): RawScan[] {
  const scansById = new Map(localScans.map(scan => [scan.id, scan]));
  for (const scan of serverScans) {
    if (!scansById.get(scan.id)?.isVoided) {
      scansById.set(scan.id, scan);
    }
  }
  return [...scansById.values()].sort(
    (first, second) => second.occurredAt - first.occurredAt,
  );
}

/** Whether the scan shows a problem that has not been undone. */
export function isFlaggedScan(scan: RawScan): boolean {
  return !scan.isVoided && (scan.noBoardRecorded || scan.failureCode !== null);
}
