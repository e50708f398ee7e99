import { createSelector } from '@reduxjs/toolkit';
import type { KnownScan } from '../../services/scans/known-scans';
import {
  compareEvents,
  type DuplicateRead,
} from '../../services/scans/scan-records';
import {
  describeDuplicateRead,
  describeScan,
  describeUnsavedScan,
  type ScanResult,
  type TripContext,
  type UnsavedScan,
} from '../../services/scans/scan-result';
import { isSameTrip, type TripRef } from '../../services/scans/trip-ref';
import { RECENT_RESULT_COUNT } from '../slices/scan-results-slice';
import type { RootState } from '../store/store-types';
import { selectTripActivity, selectTripContext } from './trip-selectors';

type ResultEvent = KnownScan | DuplicateRead | UnsavedScan;

function selectAwaitedScanIds(state: RootState): string[] {
  return state.scanResults.awaitedScanIds;
}

function describeEvent(
  context: TripContext,
  event: ResultEvent,
  awaitedScanIds: string[],
): ScanResult {
  if ('originalScanId' in event) {
    return describeDuplicateRead(context, event);
  }
  if ('saveErrorCode' in event) {
    return describeUnsavedScan(context, event);
  }
  return describeScan(context, event, awaitedScanIds);
}

/** Everything in the trip that has a result, newest first. */
const selectResultEvents = createSelector(
  [selectTripActivity, (state: RootState) => state.scanResults.unsavedScans],
  ({ tripRef, scans, duplicateReads }, unsavedScans): ResultEvent[] => {
    // A scan that could not be saved may still have reached the server.
    const unrecordedScans = unsavedScans.filter(
      unsavedScan =>
        isSameTrip(unsavedScan, tripRef) &&
        !scans.some(scan => scan.id === unsavedScan.id),
    );
    return [...scans, ...duplicateReads, ...unrecordedScans]
      .sort(compareEvents)
      .reverse();
  },
);

export const selectRecentResults = createSelector(
  [selectTripContext, selectResultEvents, selectAwaitedScanIds],
  (context, events, awaitedScanIds) =>
    events
      .slice(0, RECENT_RESULT_COUNT)
      .map(event => describeEvent(context, event, awaitedScanIds)),
);

export const selectScanResult = createSelector(
  [
    (state: RootState, tripRef: TripRef) => selectTripContext(state, tripRef),
    (state: RootState, tripRef: TripRef) => selectResultEvents(state, tripRef),
    selectAwaitedScanIds,
    (_state: RootState, _tripRef: TripRef, resultId: string | null) => resultId,
  ],
  (context, events, awaitedScanIds, resultId): ScanResult | null => {
    const event = events.find(({ id }) => id === resultId);
    return event ? describeEvent(context, event, awaitedScanIds) : null;
  },
);

export function selectShownResult(
  state: RootState,
  tripRef: TripRef,
): ScanResult | null {
  return selectScanResult(state, tripRef, state.scanResults.shownResultId);
}
