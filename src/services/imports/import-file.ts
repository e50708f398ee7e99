import Papa from 'papaparse';
import type { ApiError } from '../api/api-error';
import type { PickedFile } from '../device/device-services';

export type ImportKind = 'cards' | 'students';

export const IMPORT_COLUMNS = {
  cards: ['uid', 'label', 'student_ref'],
  students: ['roster_ref', 'full_name', 'bus', 'route_name'],
} as const;

const MAX_FILE_SIZE_BYTES = 1024 * 1024;
const MAX_ROW_COUNT = 5000;
// Word separators, quotes, and the UTF-8 BOM as Latin-1 characters.
const IGNORED_HEADING_TEXT = /[\s_."-]|\u00ef\u00bb\u00bf/g;
const ALPHANUMERIC_CHARACTER = /[a-z\d]/i;

export interface ImportFile {
  kind: ImportKind;
  source: PickedFile;
  /** Advisory, since the server's count is final. Null if it is unknown. */
  rowCount: number | null;
}

function normalizeHeading(heading: string): string {
  return heading.replace(IGNORED_HEADING_TEXT, '').toLowerCase();
}

/**
 * Counts the data rows below the header. Returns null if `latin1Text` has no
 * header, as in a workbook or in UTF-16, which only the server can identify.
 */
function countDataRows(latin1Text: string, kind: ImportKind): number | null {
  const keyHeading = normalizeHeading(IMPORT_COLUMNS[kind][0]);
  const { data: rows } = Papa.parse<string[]>(latin1Text, {
    skipEmptyLines: true,
  });

  function isHeader(row: string[]): boolean {
    return row.some(cell => normalizeHeading(cell) === keyHeading);
  }

  const headerIndex = rows.findIndex(isHeader);
  if (headerIndex === -1) {
    return null;
  }
  return rows
    .slice(headerIndex)
    .filter(row => ALPHANUMERIC_CHARACTER.test(row.join('')) && !isHeader(row))
    .length;
}

/** Does not read a file that is over the size limit. */
export async function readImportFile(
  source: PickedFile,
  kind: ImportKind,
): Promise<ImportFile> {
  const rowCount =
    source.sizeBytes > MAX_FILE_SIZE_BYTES
      ? null
      : countDataRows(await source.readLatin1Text(), kind);
  return { kind, source, rowCount };
}

/** Returns the server's refusal of `file` if it is known without an upload. */
export function checkFileLimits(file: ImportFile): ApiError | null {
  if (file.source.sizeBytes === 0) {
    return { code: 'file_empty' };
  }
  if (file.source.sizeBytes > MAX_FILE_SIZE_BYTES) {
    return { code: 'payload_too_large' };
  }
  return (file.rowCount ?? 0) > MAX_ROW_COUNT
    ? { code: 'too_many_rows' }
    : null;
}
