import { createSelector } from '@reduxjs/toolkit';
import type { Counts } from '../../services/api/api-types';
import {
  affectsOnBusList,
  combineScans,
  isValidScan,
} from '../../services/scans/known-scans';
import { getOnBusEvents, groupByTrip } from '../../services/scans/on-bus';
import { getRiderKey } from '../../services/scans/scan-records';
import {
  getTripKey,
  isSameTrip,
  type TripRef,
} from '../../services/scans/trip-ref';
import { toEpochMs } from '../../utils/format-time';
import type { RootState } from '../store/store-types';
import { selectPendingItems } from './queue-selectors';
import {
  selectOnBusCount,
  selectTripActivity,
  selectTripContext,
  selectTripStudents,
} from './trip-selectors';

export interface TripCounts extends Pick<
  Counts,
  'rosterSize' | 'boarded' | 'remaining' | 'absent'
> {
  /** Queued Boards that are expected to raise `boarded`. */
  unsentBoardCount: number;
}

export function selectServerCounts(
  state: RootState,
  tripRef: TripRef,
): Counts | undefined {
  return state.scans.ledger.countsByTrip[getTripKey(tripRef)];
}

const selectUnsentBoardCount = createSelector(
  [selectTripContext, (state: RootState) => state.scanResults.awaitedScanIds],
  ({ activity, directory }, awaitedScanIds) => {
    const boards = activity.scans.filter(
      scan => scan.action === 'board' && isValidScan(scan),
    );
    const countedRiderKeys = new Set(
      boards.filter(scan => scan.syncState === 'sent').map(getRiderKey),
    );
    const unsentRiderKeys = boards
      .filter(scan => !awaitedScanIds.includes(scan.id))
      .map(getRiderKey)
      .filter(riderKey => {
        const student = directory.studentsById.get(riderKey);
        const isOtherBus = student && student.busId !== activity.tripRef.busId;
        return !isOtherBus && !countedRiderKeys.has(riderKey);
      });
    return new Set(unsentRiderKeys).size;
  },
);

/** The server's counts, or the cached roster with nobody boarded. */
export const selectTripCounts = createSelector(
  [
    selectServerCounts,
    (state: RootState, tripRef: TripRef) =>
      selectTripStudents(state, tripRef).length,
    selectUnsentBoardCount,
  ],
  (counts, cachedRosterSize, unsentBoardCount): TripCounts => ({
    rosterSize: counts?.rosterSize ?? cachedRosterSize,
    boarded: counts?.boarded ?? 0,
    remaining: counts?.remaining ?? cachedRosterSize,
    absent: counts?.absent ?? 0,
    unsentBoardCount,
  }),
);

/** Null unless the bus is empty and no Board is later than the completion. */
export const selectTripEndedAt = createSelector(
  [
    selectTripActivity,
    selectOnBusCount,
    selectServerCounts,
    selectPendingItems,
  ],
  ({ tripRef, scans }, onBusCount, counts, pendingItems): number | null => {
    const queuedTimes = pendingItems
      .filter(item => item.kind === 'completion' && isSameTrip(item, tripRef))
      .map(item => item.occurredAt);
    const completedAt = Math.max(
      toEpochMs(counts?.completedAt ?? 0),
      ...queuedTimes,
    );
    if (completedAt === 0 || onBusCount > 0) {
      return null;
    }
    const hasLaterBoard = scans.some(
      scan =>
        scan.action === 'board' &&
        scan.occurredAt > completedAt &&
        affectsOnBusList(scan),
    );
    return hasLaterBoard ? null : completedAt;
  },
);

/** Riders whom the server counts as on the bus, but whose scans never reached this phone. */
export const selectUnlistedRiderCount = createSelector(
  [
    selectTripContext,
    selectServerCounts,
    (state: RootState) => state.scans.ledger.scansById,
  ],
  ({ activity: { tripRef }, directory }, counts, ledgerScans) => {
    const sentScans = combineScans(ledgerScans, [], directory);
    const sentActivity = groupByTrip(sentScans, []).get(getTripKey(tripRef));
    const listedCount = sentActivity ? getOnBusEvents(sentActivity).length : 0;
    return Math.max((counts?.onBusCount ?? 0) - listedCount, 0);
  },
);

/** When the server last reported any counts, in epoch milliseconds. */
export const selectLastCountedAt = createSelector(
  [(state: RootState) => state.scans.ledger.countsByTrip],
  (countsByTrip): number | null => {
    const times = Object.values(countsByTrip).map(counts =>
      toEpochMs(counts.countedAt),
    );
    return times.length > 0 ? Math.max(...times) : null;
  },
);
