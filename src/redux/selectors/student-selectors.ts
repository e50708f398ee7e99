import { createSelector } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../services/api/api-types';
import { sortByName } from '../../utils/sort-by-name';
import {
  selectCachedBuses,
  selectCachedStudents,
} from './card-cache-selectors';

export type Student = ApiSchemas['Student'];

/** Every active student, by name. */
export const selectSortedStudents = createSelector(
  [selectCachedStudents, selectCachedBuses],
  (students, buses): Student[] => {
    const busNumbers = new Map(buses.map(bus => [bus.id, bus.number]));
    return sortByName(students, student => student.fullName).map(student => ({
      ...student,
      busNumber: busNumbers.get(student.busId) ?? '',
      active: true,
    }));
  },
);
