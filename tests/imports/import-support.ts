import { openMoreEntry, pressButton, pressTab } from '../support/render-app';
import { respondWithBody } from '../support/test-server';

export const IMPORT_ROUTES = /^POST \/(cards|students)\/import$/;

export function createCardReport(rowFields, fields = {}) {
  const rows = rowFields.map((row, index) => ({
    rowNumber: index + 2,
    uid: `04AA000${index}`,
    label: null,
    studentRef: null,
    studentName: null,
    reasonCode: null,
    status: row.reasonCode ? 'invalid' : 'valid',
    ...row,
  }));
  const skipped = rows.filter(row => row.reasonCode).length;
  const created = rows.length - skipped;
  return {
    rowsTotal: rows.length,
    created,
    skipped,
    rows,
    uidFormat: null,
    ...fields,
  };
}

export async function openImport(kind = 'Cards') {
  const phone = await openMoreEntry('CSV Import');
  await pressTab(kind);
  return phone;
}

export async function pickFile(phone, content = 'uid\n04AA0000\n') {
  phone.device.filePicker.chooseNextFile('batch.csv', content);
  await pressButton(/^(Choose a CSV file|Change file)$/);
}

export async function openPreview(report, kind = 'Cards') {
  const phone = await openImport(kind);
  phone.server.overrideRoute(IMPORT_ROUTES, respondWithBody(report));
  await pickFile(phone);
  return phone;
}

export function getImportQueries(phone) {
  return phone.server.getRequests(IMPORT_ROUTES).map(({ query }) => query);
}
