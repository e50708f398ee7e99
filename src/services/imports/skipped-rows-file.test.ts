import Papa from 'papaparse';
import { createSkippedRowsFile } from './skipped-rows-file';

const SKIPPED_ROW = {
  rowNumber: 3,
  uid: '04G7112B',
  label: 'Blue, "spare"',
  studentRef: null,
  reasonCode: 'uid_not_hex',
};

function exportRows(rows, kind = 'cards') {
  return Papa.parse(createSkippedRowsFile({ rows }, kind).content).data;
}

test('only skipped rows are exported, each with its number and reason', () => {
  expect(
    exportRows([{ uid: '5A3C9E21', reasonCode: null }, SKIPPED_ROW]),
  ).toEqual([
    ['uid', 'label', 'student_ref', 'row', 'reason'],
    ['04G7112B', 'Blue, "spare"', '', '3', 'Use only 0–9 and A–F'],
  ]);
});

test('a student row keeps the columns of the student import', () => {
  const row = {
    rowNumber: 2,
    rosterRef: '00417',
    fullName: 'Zoë Muñoz',
    bus: '',
    routeName: 'Old Town',
    reasonCode: 'bus_missing',
  };

  expect(exportRows([row], 'students')).toEqual([
    ['roster_ref', 'full_name', 'bus', 'route_name', 'row', 'reason'],
    ['00417', 'Zoë Muñoz', '', 'Old Town', '2', 'Fill in the bus number'],
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])(
  'the label %j is exported as text',
  label => {
    const [, [, exportedLabel]] = exportRows([{ ...SKIPPED_ROW, label }]);

    expect(exportedLabel).toBe(`'${label}`);
  },
);
