import { createSelector } from '@reduxjs/toolkit';
import { combineScans } from '../../services/scans/known-scans';
import {
  createTripActivity,
  getOnBusEvents,
  groupByTrip,
} from '../../services/scans/on-bus';
import { buildRoster, findOtherBusBoards } from '../../services/scans/roster';
import type { TripContext } from '../../services/scans/scan-result';
import type { CachedStudent } from '../../services/scans/student-directory';
import {
  getTripKey,
  isSameTrip,
  type TripRef,
} from '../../services/scans/trip-ref';
import { addServiceDays } from '../../utils/service-date';
import type { RootState } from '../store/store-types';
import {
  selectBusStudents,
  selectCachedBuses,
  selectStudentDirectory,
} from './card-cache-selectors';
import { selectQueueItems } from './queue-selectors';
import { selectCurrentBus, selectServiceDate } from './session-selectors';

/** Passes a selector's `tripRef` argument to its result function. */
function getTripArgument(_state: RootState, tripRef: TripRef): TripRef {
  return tripRef;
}

/** The trip of the Scan and Dashboard tabs, or null without a bus. */
export const selectCurrentTrip = createSelector(
  [
    (state: RootState) => selectCurrentBus(state)?.id,
    selectServiceDate,
    (state: RootState) => state.scanMode.trip,
  ],
  (busId, serviceDate, trip): TripRef | null =>
    busId ? { busId, serviceDate, trip } : null,
);

export const selectKnownScans = createSelector(
  [
    (state: RootState) => state.scans.ledger.scansById,
    selectQueueItems,
    selectStudentDirectory,
  ],
  combineScans,
);

const selectActivitiesByTrip = createSelector(
  [
    selectKnownScans,
    (state: RootState) => state.scans.ledger.duplicateReadsById,
  ],
  (scans, duplicateReadsById) =>
    groupByTrip(scans, Object.values(duplicateReadsById)),
);

export const selectTripActivity = createSelector(
  [selectActivitiesByTrip, getTripArgument],
  (activities, tripRef) =>
    activities.get(getTripKey(tripRef)) ?? createTripActivity(tripRef),
);

export const selectTripContext = createSelector(
  [selectTripActivity, selectStudentDirectory, selectCachedBuses],
  (activity, directory, buses): TripContext => ({ activity, directory, buses }),
);

export const selectOnBusCount = createSelector(
  [selectTripActivity],
  activity => getOnBusEvents(activity).length,
);

const selectOtherBusBoards = createSelector(
  [selectTripContext, selectKnownScans],
  findOtherBusBoards,
);

export function selectTripStudents(
  state: RootState,
  { busId }: TripRef,
): CachedStudent[] {
  return selectBusStudents(state, busId);
}

export const selectRoster = createSelector(
  [selectTripContext, selectTripStudents, selectOtherBusBoards],
  buildRoster,
);

export const selectWaitingStudents = createSelector(
  [selectTripActivity, selectTripStudents, selectOtherBusBoards],
  ({ latestEvents }, students, otherBusBoards) =>
    students.filter(
      ({ id }) => !latestEvents.has(id) && !otherBusBoards.has(id),
    ),
);

export interface UnfinishedTrip {
  tripRef: TripRef;
  onBusCount: number;
}

/**
 * Other trips of today and yesterday with riders on the bus. Trips of another
 * bus count only if this user scanned in them, because the ledger holds just a
 * part of the rest.
 */
export const selectUnfinishedTrips = createSelector(
  [
    selectActivitiesByTrip,
    selectCurrentTrip,
    selectServiceDate,
    (state: RootState) => state.session.profile?.id,
  ],
  (activities, currentTrip, serviceDate, staffId): UnfinishedTrip[] => {
    const previousDate = addServiceDays(serviceDate, -1);
    return [...activities.values()]
      .filter(({ tripRef }) => tripRef.serviceDate >= previousDate)
      .filter(
        ({ tripRef }) => !currentTrip || !isSameTrip(tripRef, currentTrip),
      )
      .filter(
        ({ tripRef, scans, duplicateReads }) =>
          tripRef.busId === currentTrip?.busId ||
          duplicateReads.length > 0 ||
          scans.some(scan => scan.staffId === staffId),
      )
      .map(activity => ({
        tripRef: activity.tripRef,
        onBusCount: getOnBusEvents(activity).length,
      }))
      .filter(({ onBusCount }) => onBusCount > 0);
  },
);
