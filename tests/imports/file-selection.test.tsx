import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import {
  respondWithBody,
  respondWithError,
  withholdResponse,
} from '../support/test-server';
import {
  createCardReport,
  getImportQueries,
  IMPORT_ROUTES,
  openImport,
  openPreview,
  pickFile,
} from './import-support';

test.each([
  ['Cards', 'uid,label,student_ref'],
  ['Students', 'roster_ref,full_name,bus,route_name'],
])('the %s tab shows the expected header', async (kind, expectedHeader) => {
  await openImport(kind);

  expect(screen.getByText(expectedHeader)).toBeOnTheScreen();
});

test('cancelling the picker keeps the preview', async () => {
  await openPreview(createCardReport([{}]));
  await pressButton('Change file');

  expect(screen.getByText('Import 1 card')).toBeOnTheScreen();
});

test('a corrected file with the same name gets a new preview', async () => {
  const phone = await openPreview(createCardReport([{}]));
  phone.server.overrideRoute(
    IMPORT_ROUTES,
    respondWithBody(createCardReport([{}, {}])),
  );
  await pickFile(phone);

  expect(screen.getByText('Import 2 cards')).toBeOnTheScreen();
});

test('a picker failure is reported', async () => {
  const phone = await openImport();
  phone.device.filePicker.failNextPick();
  await pressButton('Choose a CSV file');

  expect(screen.getByText(/^Could not open that file/)).toBeOnTheScreen();
});

test('the row count is shown before the server answers', async () => {
  const phone = await openImport();
  phone.server.overrideRoute(IMPORT_ROUTES, withholdResponse);
  await pickFile(phone, 'uid\n04AA0000\n04AA0001\n');

  expect(screen.getByText('2 rows · 1 KB')).toBeOnTheScreen();
});

test('an upload is still in progress after a minute', async () => {
  const phone = await openImport();
  phone.server.overrideRoute(IMPORT_ROUTES, withholdResponse);
  await pickFile(phone);
  await advanceTime(60_000);

  expect(screen.getByRole('progressbar', { name: 'Upload' })).toBeOnTheScreen();
});

test.each([
  ['over 1 MB', 'x'.repeat(1024 * 1024 + 1), /larger than 1 MB/],
  [
    'of 5,001 rows',
    `uid\n${'04AA0000\n'.repeat(5001)}`,
    /more than 5,000 rows/,
  ],
  ['of 0 bytes', '', /has no rows/],
])(
  'a file %s is refused without an upload',
  async (_description, content, expectedText) => {
    const phone = await openImport();
    await pickFile(phone, content);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getImportQueries(phone)).toEqual([]);
  },
);

test.each([
  ['file_is_workbook', {}, /workbook.*pick CSV/],
  ['file_unreadable', {}, /not CSV text. Save it again/],
  [
    'column_missing',
    { columns: ['uid'] },
    /lacks: uid. Name the columns uid, label/,
  ],
  ['column_repeated', { columns: ['label'] }, /repeats: label. Keep one/],
  [
    'quote_unbalanced',
    { rowNumber: 14 },
    /in row 14 is never closed. Remove it/,
  ],
])('%s names the cause and the fix', async (code, details, expectedText) => {
  const phone = await openImport();
  phone.server.overrideRoute(
    IMPORT_ROUTES,
    respondWithError(422, code, details),
  );
  await pickFile(phone);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a file that was picked offline can be checked later', async () => {
  const phone = await openImport();
  phone.server.overrideRoute(
    IMPORT_ROUTES,
    respondWithBody(createCardReport([{}])),
  );
  await phone.setOnline(false);
  await pickFile(phone);
  await phone.setOnline(true);
  await pressButton('Try again');

  expect(screen.getByText('Import 1 card')).toBeOnTheScreen();
});
