import { getErrorMessage } from '../../i18n/error-text';
import { i18n } from '../../i18n/i18n';
import type { ApiError } from '../../services/api/api-error';
import type { ApiSchemas } from '../../services/api/api-types';
import {
  IMPORT_COLUMNS,
  type ImportKind,
} from '../../services/imports/import-file';

/** Like `getErrorMessage`, with the columns or the row that the server names. */
export function describeUploadError(error: ApiError, kind: ImportKind): string {
  const details: Partial<ApiSchemas['ImportFileErrorResponse']> =
    error.body ?? {};
  const { columns = [], rowNumber } = details;

  switch (error.code) {
    case 'payload_too_large':
    case 'sample_not_in_file':
      return i18n.t(`imports.fileErrors.${error.code}`);
    case 'column_missing':
    case 'column_repeated':
      return i18n.t(`imports.fileErrors.${error.code}`, {
        columns: columns.join(', '),
        header: IMPORT_COLUMNS[kind].join(', '),
      });
    case 'quote_unbalanced':
    case 'row_student_unidentified':
      return rowNumber
        ? i18n.t(`imports.fileErrors.${error.code}`, { rowNumber })
        : getErrorMessage(error);
    default:
      return getErrorMessage(error);
  }
}
