import Fuse, { type FuseResult, type IFuseOptions } from 'fuse.js';

export interface SearchableStudent {
  fullName: string;
  rosterRef: string;
}

export type StudentSearch<Student> = (
  query: string,
  signal: AbortSignal,
) => Promise<Student[]>;

const CHUNK_SIZE = 100;
const MAX_BLOCKING_MS = 8;
const MAX_QUERY_LENGTH = 64;
// Allows one wrong character in three.
const TYPO_THRESHOLD = 0.34;

/** Repeats the first name, so that "okafor amara" finds Amara Okafor. */
function getSearchText({ fullName, rosterRef }: SearchableStudent): string {
  const [firstName] = fullName.split(' ');
  return `${fullName} ${firstName} ${rosterRef}`;
}

const FUSE_OPTIONS: IFuseOptions<SearchableStudent> = {
  keys: [{ name: 'searchText', getFn: getSearchText }],
  ignoreDiacritics: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
  shouldSort: false,
};

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Works in chunks and yields between them, so a large school never blocks typing. */
function createChunkedSearch<Student extends SearchableStudent>(
  students: Student[],
  threshold: number,
): StudentSearch<Student> {
  const chunkIndexes = new Map<number, Fuse<Student>>();

  function getChunkIndex(offset: number): Fuse<Student> {
    const index =
      chunkIndexes.get(offset) ??
      new Fuse<Student>(students.slice(offset, offset + CHUNK_SIZE), {
        ...FUSE_OPTIONS,
        threshold,
      });
    chunkIndexes.set(offset, index);
    return index;
  }

  return async (query, signal) => {
    const pattern = query.slice(0, MAX_QUERY_LENGTH);
    const matches: FuseResult<Student>[] = [];
    let deadline = 0;
    for (let offset = 0; offset < students.length; offset += CHUNK_SIZE) {
      if (performance.now() >= deadline) {
        await yieldToEventLoop();
        deadline = performance.now() + MAX_BLOCKING_MS;
      }
      if (signal.aborted) {
        return [];
      }
      matches.push(...getChunkIndex(offset).search(pattern));
    }
    return matches
      .sort((first, second) => (first.score ?? 0) - (second.score ?? 0))
      .map(match => match.item);
  };
}

/**
 * Returns a search by name or roster number, best match first. It ignores
 * accents, and allows typos only when no student matches exactly.
 */
export function createStudentSearch<Student extends SearchableStudent>(
  students: Student[],
): StudentSearch<Student> {
  const searchExactly = createChunkedSearch(students, 0);
  const searchWithTypos = createChunkedSearch(students, TYPO_THRESHOLD);
  return async (query, signal) => {
    const exactMatches = await searchExactly(query, signal);
    return exactMatches.length > 0
      ? exactMatches
      : searchWithTypos(query, signal);
  };
}
