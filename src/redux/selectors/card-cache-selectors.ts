import { createSelector } from '@reduxjs/toolkit';
import type { Bus } from '../../services/api/api-types';
import {
  buildStudentDirectory,
  type CachedStudent,
} from '../../services/scans/student-directory';
import { sortByName } from '../../utils/sort-by-name';
import type { RootState } from '../store/store-types';

export function selectCachedBuses(state: RootState): Bus[] {
  return state.cardCache.buses;
}

export function selectCachedBus(state: RootState, busId: string): Bus | null {
  return selectCachedBuses(state).find(bus => bus.id === busId) ?? null;
}

export function selectIsCardCacheLoaded(state: RootState): boolean {
  return state.cardCache.isLoaded;
}

export const selectStudentDirectory = createSelector(
  [(state: RootState) => state.cardCache.studentRows, selectCachedBuses],
  buildStudentDirectory,
);

export function selectCachedStudents(state: RootState): CachedStudent[] {
  return selectStudentDirectory(state).students;
}

export const selectBusStudents = createSelector(
  [selectCachedStudents, (_state: RootState, busId: string) => busId],
  (students, busId) =>
    sortByName(
      students.filter(student => student.busId === busId),
      student => student.fullName,
    ),
);
