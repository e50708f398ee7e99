import { createSelector } from '@reduxjs/toolkit';
import type { CachedTripSummary } from '../../services/history/history-days';
import {
  isSameDayScope,
  type DayScope,
  type RawScan,
} from '../../services/history/raw-scans';
import type { RootState } from '../store/store-types';
import { selectStudentDirectory } from './card-cache-selectors';
import { selectQueueItems } from './queue-selectors';
import { selectKnownScans } from './trip-selectors';

export function selectTripSummaries(state: RootState): CachedTripSummary[] {
  return state.history.tripSummaries;
}

export function selectCachedRawScans(
  state: RootState,
  scope: DayScope,
): RawScan[] | undefined {
  return state.history.scanDays.find(day => isSameDayScope(day, scope))?.scans;
}

const selectVoidStatesByScanId = createSelector(
  [selectQueueItems],
  items =>
    new Map(
      items
        .filter(item => item.kind === 'void')
        .map(item => [item.scanId, item.syncState]),
    ),
);

/** The ledger's and the queue's scans. An undone scan has its void's sync state. */
export const selectLocalRawScans = createSelector(
  [
    selectKnownScans,
    selectStudentDirectory,
    selectVoidStatesByScanId,
    (_state: RootState, scope: DayScope) => scope,
  ],
  (scans, { studentsById }, voidStates, { date, busId }): RawScan[] =>
    scans
      .filter(scan => scan.serviceDate === date)
      .filter(scan =>
        busId === null ? scan.syncState !== 'sent' : scan.busId === busId,
      )
      .map(scan => ({
        ...scan,
        studentName:
          scan.studentName ??
          studentsById.get(scan.studentId ?? '')?.fullName ??
          null,
        syncState: voidStates.get(scan.id) ?? scan.syncState,
        noBoardRecorded: false,
      })),
);
