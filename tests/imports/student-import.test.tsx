import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, pressTab } from '../support/render-app';
import {
  loseResponse,
  respondWithBody,
  respondWithError,
} from '../support/test-server';
import { getImportQueries, IMPORT_ROUTES, openPreview } from './import-support';

const ROW = { status: 'valid', reasonCode: null, bus: '15' };
const REPORT = {
  rowsTotal: 2,
  created: 1,
  skipped: 0,
  updatedCount: 1,
  deactivatedCount: 0,
  deactivatedStudents: [],
  newBuses: ['15'],
  rows: [
    {
      ...ROW,
      rowNumber: 2,
      rosterRef: '00731',
      fullName: 'Zoë Muñoz',
      change: 'created',
    },
    {
      ...ROW,
      rowNumber: 3,
      rosterRef: 'R-1063',
      fullName: 'Daniel Kim-Lee',
      change: 'updated',
      previousBus: '12',
      previousFullName: 'Daniel Kim',
    },
  ],
};
const DEACTIVATING_REPORT = {
  ...REPORT,
  deactivatedCount: 1,
  deactivatedStudents: [
    { id: 'student-1', rosterRef: 'R-1100', fullName: 'Willow Hart' },
  ],
};

function pressSwitch() {
  return pressControl('switch', /Deactivate missing students/);
}

async function enableDeactivation() {
  const phone = await openPreview(REPORT, 'Students');
  phone.server.overrideRoute(
    IMPORT_ROUTES,
    respondWithBody(DEACTIVATING_REPORT),
  );
  await pressSwitch();
  return phone;
}

test('the preview lists the new buses and students', async () => {
  await openPreview(REPORT, 'Students');

  expect(screen.getByText('1 new bus: 15')).toBeOnTheScreen();
  expect(screen.getByText('00731 · Bus 15')).toBeOnTheScreen();
});

test('a changed student is shown with the previous values', async () => {
  await openPreview(REPORT, 'Students');
  await pressTab('Changed: 1');

  expect(
    screen.getByText('Moves from bus 12 · Was Daniel Kim'),
  ).toBeOnTheScreen();
});

test('missing students are kept by default', async () => {
  const phone = await openPreview(REPORT, 'Students');
  await pressButton('Import 2 changes');

  expect(
    phone.server.getRequests('POST /students/import').at(-1).query,
  ).toEqual({ dryRun: false });
});

test('the switch counts and lists the missing students', async () => {
  await enableDeactivation();
  await pressTab('Leaving: 1');

  expect(screen.getByText('1 student is not in this file')).toBeOnTheScreen();
  expect(screen.getByText('Willow Hart')).toBeOnTheScreen();
});

test('an import that deactivates is sent after a confirmation', async () => {
  const phone = await enableDeactivation();
  await pressButton('Import 3 changes');
  expect(getImportQueries(phone).at(-1).dryRun).toBe(true);
  await pressButton('Import and deactivate');

  expect(getImportQueries(phone).at(-1)).toEqual({
    dryRun: false,
    deactivateMissing: true,
  });
});

test('a row without a roster number keeps the switch off', async () => {
  const phone = await openPreview(REPORT, 'Students');
  phone.server.overrideRoute(
    IMPORT_ROUTES,
    respondWithError(422, 'row_student_unidentified', {
      rowNumber: 9,
    }),
  );
  await pressSwitch();

  expect(
    screen.getByText(/^Row 9 has no usable roster number/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('after a lost response, unchanged rows show that the import finished', async () => {
  const phone = await enableDeactivation();
  phone.server.overrideRoute(IMPORT_ROUTES, loseResponse);
  await pressButton('Import 3 changes');
  await pressButton('Import and deactivate');
  const rows = REPORT.rows.map(row => ({ ...row, change: 'unchanged' }));
  phone.server.overrideRoute(
    IMPORT_ROUTES,
    respondWithBody({
      ...REPORT,
      created: 0,
      updatedCount: 0,
      rows,
    }),
  );
  await pressButton('Check the import');

  expect(screen.getByText('1 student deactivated')).toBeOnTheScreen();
});
