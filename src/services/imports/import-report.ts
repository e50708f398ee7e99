import type { ApiSchemas } from '../api/api-types';

export type CardReport = ApiSchemas['CardImportResult'];
export type StudentReport = ApiSchemas['StudentImportResult'];

/** The response to an import or to its dry run. */
export type ImportReport = CardReport | StudentReport;
export type ImportRow = ImportReport['rows'][number];
export type ReportEntry = ImportRow | ApiSchemas['DeactivatedStudent'];

export type GroupName =
  ApiSchemas['ImportRowStatus' | 'StudentImportChange'] | 'deactivated';

export interface ReportGroup {
  name: GroupName;
  entries: ReportEntry[];
}

const CARD_GROUP_NAMES: GroupName[] = ['valid', 'invalid', 'duplicate'];
const STUDENT_GROUP_NAMES: GroupName[] = [
  'created',
  'updated',
  'unchanged',
  'deactivated',
  'invalid',
  'duplicate',
];

export function isStudentReport(report: ImportReport): report is StudentReport {
  return 'newBuses' in report;
}

function getGroupName(row: ImportRow): GroupName {
  return 'change' in row && row.change ? row.change : row.status;
}

export function groupReportEntries(report: ImportReport): ReportGroup[] {
  const hasStudents = isStudentReport(report);
  return (hasStudents ? STUDENT_GROUP_NAMES : CARD_GROUP_NAMES).map(name => ({
    name,
    entries:
      hasStudents && name === 'deactivated'
        ? report.deactivatedStudents
        : report.rows.filter(row => getGroupName(row) === name),
  }));
}

/** Counts the cards or students that the import creates or changes. */
export function countChanges(report: ImportReport): number {
  return isStudentReport(report)
    ? report.created + report.updatedCount + report.deactivatedCount
    : report.created;
}

/** Whether a later dry run of the same file finds every change of `preview` stored. */
export function isPreviewApplied(
  preview: ImportReport,
  laterPreview: ImportReport,
): boolean {
  const storedRowNumbers = new Set(
    laterPreview.rows
      .filter(
        row =>
          row.reasonCode === 'card_already_registered' ||
          getGroupName(row) === 'unchanged',
      )
      .map(row => row.rowNumber),
  );
  return (
    countChanges(laterPreview) === 0 &&
    preview.rows.every(
      row => row.status !== 'valid' || storedRowNumbers.has(row.rowNumber),
    )
  );
}
