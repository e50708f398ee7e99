import { i18n } from '../../i18n/i18n';
import type { ApiSchemas } from '../../services/api/api-types';
import type { ImportRow } from '../../services/imports/import-report';

interface RowText {
  title: string;
  /** The row's other values. Empty if it has none. */
  details: string;
  /** Why the row is skipped, or what it changes. Empty otherwise. */
  note: string;
}

function joinParts(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeCardRow(row: ApiSchemas['CardImportRow']): RowText {
  const student = row.studentName ?? row.studentRef;
  return {
    title: row.uid,
    details: joinParts([
      row.label,
      student && i18n.t('imports.rows.linksTo', { student }),
    ]),
    note: '',
  };
}

function describeStudentRow(row: ApiSchemas['StudentImportRow']): RowText {
  const { previousBus, previousFullName } = row;
  return {
    title: row.fullName,
    details: joinParts([
      row.rosterRef,
      row.bus && i18n.t('common.busName', { number: row.bus }),
    ]),
    note: joinParts([
      row.isReactivated && i18n.t('imports.rows.reactivated'),
      previousBus && i18n.t('imports.rows.moves', { previousBus }),
      previousFullName && i18n.t('imports.rows.renamed', { previousFullName }),
    ]),
  };
}

export function describeImportRow(row: ImportRow): RowText {
  const { title, details, note } =
    'uid' in row ? describeCardRow(row) : describeStudentRow(row);
  return {
    title: title || i18n.t('imports.rows.emptyValue'),
    details,
    note: row.reasonCode ? i18n.t(`imports.reasons.${row.reasonCode}`) : note,
  };
}
