import Papa from 'papaparse';
import { i18n } from '../../i18n/i18n';
import type { SharedTextFile } from '../device/device-services';
import { IMPORT_COLUMNS, type ImportKind } from './import-file';
import type { ImportReport, ImportRow } from './import-report';

// Without it, Excel decodes the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's default pattern does not match a value that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;

function listColumnValues(row: ImportRow): (string | null)[] {
  return 'uid' in row
    ? [row.uid, row.label, row.studentRef]
    : [row.rosterRef, row.fullName, row.bus, row.routeName];
}

/** The file keeps the import's columns, so it can be corrected and imported. */
export function createSkippedRowsFile(
  report: ImportReport,
  kind: ImportKind,
): SharedTextFile {
  const data = report.rows.flatMap(row =>
    row.reasonCode
      ? [
          [
            ...listColumnValues(row),
            row.rowNumber,
            i18n.t(`imports.reasons.${row.reasonCode}`),
          ],
        ]
      : [],
  );
  const csvText = Papa.unparse(
    { fields: [...IMPORT_COLUMNS[kind], 'row', 'reason'], data },
    { escapeFormulae: FORMULA_PREFIX, quotes: true },
  );
  return {
    fileName: `skipped-${kind}.csv`,
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + csvText,
  };
}
