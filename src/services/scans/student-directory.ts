import type { ApiSchemas, Bus } from '../api/api-types';

export type CachedStudent = ApiSchemas['CachedStudent'];

/** The stored form of a student, which keeps 12,000 of them under 1.5 MB. */
export type StudentRow = [
  id: string,
  rosterRef: string,
  fullName: string,
  busIndex: number,
  cardUid: string | null,
];

export interface StudentDirectory {
  students: CachedStudent[];
  studentsById: Map<string, CachedStudent>;
  studentsByUid: Map<string, CachedStudent>;
}

export function toStudentRows(
  students: CachedStudent[],
  buses: Bus[],
): StudentRow[] {
  const busIndexes = new Map(buses.map((bus, index) => [bus.id, index]));
  return students.map(({ id, rosterRef, fullName, busId, cardUid }) => [
    id,
    rosterRef,
    fullName,
    busIndexes.get(busId) ?? -1,
    cardUid,
  ]);
}

export function buildStudentDirectory(
  rows: StudentRow[],
  buses: Bus[],
): StudentDirectory {
  const students = rows.map(([id, rosterRef, fullName, busIndex, cardUid]) => ({
    id,
    rosterRef,
    fullName,
    busId: buses[busIndex]?.id ?? '',
    cardUid,
  }));
  const studentsById = new Map<string, CachedStudent>();
  const studentsByUid = new Map<string, CachedStudent>();
  for (const student of students) {
    studentsById.set(student.id, student);
    if (student.cardUid) {
      studentsByUid.set(student.cardUid, student);
    }
  }
  return { students, studentsById, studentsByUid };
}
