import type { ApiSchemas } from '../api/api-types';
import { isRefusedScan, type QueueItem } from '../queue/queue-item';
import type { DateRange } from './date-range';

export type TripSummary = ApiSchemas['DaySummary'];

export interface HistoryScope extends DateRange {
  /** Null selects the bus that the user was assigned to on each date. */
  busId: string | null;
}

export interface CachedTripSummary extends TripSummary {
  /** The `busId` of the scope that loaded this summary. */
  busId: string | null;
}

export interface HistoryDay {
  date: string;
  /** Empty while all of the day's scans are still in the queue. */
  trips: TripSummary[];
  unsentCount: number;
}

export interface HistoryMonth {
  /** `YYYY-MM` */
  key: string;
  data: HistoryDay[];
}

export function isInScope(
  summary: Pick<CachedTripSummary, 'busId' | 'date'>,
  { busId, from, to }: HistoryScope,
): boolean {
  return summary.busId === busId && from <= summary.date && summary.date <= to;
}

/** Lists the dates in `scope` that have stored or queued scans, newest first. */
export function buildHistoryDays(
  summaries: CachedTripSummary[],
  queue: QueueItem[],
  scope: HistoryScope,
): HistoryDay[] {
  const daysByDate = new Map<string, HistoryDay>();

  function ensureDay(date: string): HistoryDay {
    const day = daysByDate.get(date) ?? { date, trips: [], unsentCount: 0 };
    daysByDate.set(date, day);
    return day;
  }

  for (const summary of summaries) {
    if (isInScope(summary, scope)) {
      ensureDay(summary.date).trips.push(summary);
    }
  }
  const unsentScans = queue.filter(
    item => item.kind === 'scan' && !isRefusedScan(item),
  );
  for (const { busId, serviceDate: date } of unsentScans) {
    if (
      isInScope({ busId: scope.busId === null ? null : busId, date }, scope)
    ) {
      ensureDay(date).unsentCount += 1;
    }
  }
  return [...daysByDate.values()].sort((first, second) =>
    first.date < second.date ? 1 : -1,
  );
}

/** `days` must be sorted by date. */
export function groupByMonth(days: HistoryDay[]): HistoryMonth[] {
  const months: HistoryMonth[] = [];
  for (const day of days) {
    const key = day.date.slice(0, 'YYYY-MM'.length);
    const lastMonth = months[months.length - 1];
    if (lastMonth?.key === key) {
      lastMonth.data.push(day);
    } else {
      months.push({ key, data: [day] });
    }
  }
  return months;
}

/** Covers closed trips only, and rounds down so that 100 means no absence. */
export function calculatePresentPercentage(days: HistoryDay[]): number | null {
  const closedTrips = days
    .flatMap(day => day.trips)
    .filter(trip => trip.isClosed);
  const presentCount = closedTrips.reduce((sum, trip) => sum + trip.present, 0);
  const rosterCount = closedTrips.reduce(
    (sum, trip) => sum + trip.rosterSize,
    0,
  );
  return rosterCount > 0
    ? Math.floor((100 * presentCount) / rosterCount)
    : null;
}

export function getTripPhase({
  isClosed,
  present,
}: TripSummary): 'notStarted' | 'open' | 'closed' {
  if (isClosed) {
    return 'closed';
  }
  return present > 0 ? 'open' : 'notStarted';
}
