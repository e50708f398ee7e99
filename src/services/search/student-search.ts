import Fuse, { type FuseResult, type IFuseOptions } from 'fuse.js';

export interface SearchableStudent {
  fullName: string;
  rosterRef: string;
}

export type StudentSearch<Student> = (
  query: string,
  signal: AbortSignal,
) => Promise<Student[]>;

const CHUNK_SIZE = 250;
const MAX_BLOCKING_MS = 16;
const MAX_QUERY_LENGTH = 64;

const FUSE_OPTIONS: IFuseOptions<SearchableStudent> = {
  keys: [
    'fullName',
    'rosterRef',
    // Lets "okafor amara" find Amara Okafor.
    {
      name: 'reversedName',
      getFn: student => student.fullName.split(' ').reverse().join(' '),
    },
  ],
  threshold: 0.34,
  ignoreDiacritics: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
  shouldSort: false,
};

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns a fuzzy search by name or roster number, best match first. It works
 * in chunks and yields between them, so a large school never blocks typing.
 */
export function createStudentSearch<Student extends SearchableStudent>(
  students: Student[],
): StudentSearch<Student> {
  const chunkIndexes = new Map<number, Fuse<Student>>();

  function getChunkIndex(offset: number): Fuse<Student> {
    const index =
      chunkIndexes.get(offset) ??
      new Fuse<Student>(
        students.slice(offset, offset + CHUNK_SIZE),
        FUSE_OPTIONS,
      );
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
