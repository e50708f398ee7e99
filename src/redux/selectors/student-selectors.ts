import { createSelector } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../services/api/api-types';
import {
  selectCachedBuses,
  selectCachedStudents,
} from './card-cache-selectors';

export type Student = ApiSchemas['Student'];

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function toSortKey(fullName: string): string {
  return fullName.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/**
 * Every active student, by name. It compares precomputed keys, because each
 * Intl.Collator comparison in Hermes is a call into the platform.
 */
export const selectSortedStudents = createSelector(
  [selectCachedStudents, selectCachedBuses],
  (students, buses): Student[] => {
    const busNumbers = new Map(buses.map(bus => [bus.id, bus.number]));
    return students
      .map(student => ({ student, key: toSortKey(student.fullName) }))
      .sort(
        (first, second) =>
          Number(first.key > second.key) - Number(first.key < second.key),
      )
      .map(({ student }) => ({
        ...student,
        busNumber: busNumbers.get(student.busId) ?? '',
        active: true,
      }));
  },
);
