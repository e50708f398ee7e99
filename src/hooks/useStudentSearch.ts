import { startTransition, useEffect, useMemo, useState } from 'react';
import {
  createStudentSearch,
  type SearchableStudent,
} from '../services/search/student-search';

/**
 * Returns the matches of `query`, best first, or null while there is nothing
 * to filter by. The previous matches stay until the next ones are ready.
 * `students` must keep its identity between renders.
 */
export function useStudentSearch<Student extends SearchableStudent>(
  students: Student[],
  query: string,
): Student[] | null {
  const searchStudents = useMemo(
    () => createStudentSearch(students),
    [students],
  );
  const [matches, setMatches] = useState<Student[] | null>(null);
  const pattern = query.trim();

  useEffect(() => {
    if (!pattern) {
      startTransition(() => setMatches(null));
      return undefined;
    }
    const controller = new AbortController();
    void searchStudents(pattern, controller.signal).then(foundStudents => {
      if (!controller.signal.aborted) {
        // A transition lets a keystroke interrupt the rendering of the rows.
        startTransition(() => setMatches(foundStudents));
      }
    });
    return () => controller.abort();
  }, [pattern, searchStudents]);

  return matches;
}
