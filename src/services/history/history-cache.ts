import {
  isInScope,
  type CachedTripSummary,
  type HistoryScope,
  type TripSummary,
} from './history-days';
import { isSameDayScope, type DayScope, type RawScan } from './raw-scans';

// 92 days of five buses and a week of one bus's scans, about 0.6 MB in all.
const MAX_SUMMARY_COUNT = 1000;
const MAX_SCAN_COUNT = 1400;
const MAX_SCAN_DAY_COUNT = 31;

export interface CachedScanDay extends DayScope {
  scans: RawScan[];
}

/** Replaces the summaries in `scope`, and evicts the least recently loaded. */
export function cacheTripSummaries(
  cachedSummaries: CachedTripSummary[],
  scope: HistoryScope,
  summaries: TripSummary[],
): CachedTripSummary[] {
  return [
    ...summaries.map(summary => ({ ...summary, busId: scope.busId })),
    ...cachedSummaries.filter(summary => !isInScope(summary, scope)),
  ].slice(0, MAX_SUMMARY_COUNT);
}

/** Keeps the most recently loaded days that fit. A day is never kept in part. */
export function cacheRawScans(
  cachedDays: CachedScanDay[],
  loadedDay: CachedScanDay,
): CachedScanDay[] {
  const otherDays = cachedDays.filter(day => !isSameDayScope(day, loadedDay));
  const retainedDays: CachedScanDay[] = [];
  let scanCount = 0;
  for (const day of [loadedDay, ...otherDays]) {
    if (scanCount + day.scans.length <= MAX_SCAN_COUNT) {
      retainedDays.push(day);
      scanCount += day.scans.length;
    }
  }
  return retainedDays.slice(0, MAX_SCAN_DAY_COUNT);
}
