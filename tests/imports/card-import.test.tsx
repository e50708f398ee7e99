import { screen } from '@testing-library/react-native';
import { pressButton, pressTab } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import {
  loseResponse,
  respondWithBody,
  respondWithError,
  withholdResponse,
} from '../support/test-server';
import {
  createCardReport,
  getImportQueries,
  IMPORT_ROUTES,
  openPreview,
  pickFile,
} from './import-support';

const SAMPLE_UID = '1A2B3C4D';
const MIXED_REPORT = createCardReport([
  { label: 'Blue 1', studentRef: 'R-1063', studentName: 'Daniel Kim' },
  { uid: '04G7112B', reasonCode: 'uid_not_hex' },
  { status: 'duplicate', reasonCode: 'repeated_in_file' },
]);

test('the preview opens on the invalid rows', async () => {
  await openPreview(MIXED_REPORT);

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('Use only 0–9 and A–F')).toBeOnTheScreen();
});

test.each([
  ['Valid: 1', 'Blue 1 · For Daniel Kim'],
  ['Duplicates: 1', /^Repeats an earlier row/],
])('the tab "%s" lists its rows', async (tabName, expectedText) => {
  await openPreview(MIXED_REPORT);
  await pressTab(tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('04G7112B')).toBeNull();
});

test('a preview of 5,000 rows mounts only its first rows', async () => {
  await openPreview(createCardReport(Array(5000).fill({})));

  expect(screen.getByText('Import 5,000 cards')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Row /).length).toBeLessThan(50);
});

test('a file without valid rows cannot be imported', async () => {
  await openPreview(createCardReport([{ reasonCode: 'uid_decimal' }]));

  expect(
    screen.getByRole('button', { name: 'Nothing to import' }),
  ).toBeDisabled();
});

test('the result shows the counts of the import, not of the preview', async () => {
  const phone = await openPreview(createCardReport([{}, {}, {}]));
  phone.server.overrideRoute(IMPORT_ROUTES, respondWithBody(MIXED_REPORT));
  await pressButton('Import 3 cards');

  expect(screen.getByLabelText('Created: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: 2')).toBeOnTheScreen();
});

test('an import refreshes the card cache', async () => {
  const phone = await openPreview(MIXED_REPORT);
  const requestCount = phone.server.getRequests('GET /cards-cache').length;
  await pressButton('Import 1 card');

  expect(phone.server.getRequests('GET /cards-cache')).toHaveLength(
    requestCount + 1,
  );
});

test('the result shares the skipped rows', async () => {
  const phone = await openPreview(MIXED_REPORT);
  await pressButton('Import 1 card');
  await pressButton(/Share skipped rows/);

  expect(phone.device.shareSheet.sharedFiles).toMatchObject([
    {
      fileName: 'skipped-cards.csv',
      content: expect.stringContaining('04G7112B'),
    },
  ]);
});

describe('Check with a card', () => {
  async function startCheck() {
    const phone = await openPreview(MIXED_REPORT);
    phone.server.overrideRoute(
      IMPORT_ROUTES,
      respondWithBody(createCardReport([{}], { uidFormat: 'decimal' })),
    );
    await pressButton(/Check with a card/);
    return phone;
  }

  test('the detected format is stated', async () => {
    const phone = await startCheck();
    await phone.tapCard(SAMPLE_UID);

    expect(screen.getByText(/converted from decimal/)).toBeOnTheScreen();
  });

  test('the reader stops after a match', async () => {
    const phone = await startCheck();
    await phone.tapCard(SAMPLE_UID);

    expect(phone.device.nfcReader.isReading).toBe(false);
  });

  test('the import repeats the sample of the preview', async () => {
    const phone = await startCheck();
    await phone.tapCard(SAMPLE_UID);
    await pressButton('Import 1 card');

    expect(getImportQueries(phone)).toEqual([
      { dryRun: true },
      { dryRun: true, sampleUid: SAMPLE_UID },
      { dryRun: false, sampleUid: SAMPLE_UID },
    ]);
  });

  test('a card that is not in the file is not used as the sample', async () => {
    const phone = await startCheck();
    phone.server.overrideRoute(
      IMPORT_ROUTES,
      respondWithError(422, 'sample_not_in_file'),
    );
    await phone.tapCard(SAMPLE_UID);
    await pressButton('Cancel');
    expect(
      screen.getByText(/^That card is not in this file/),
    ).toBeOnTheScreen();
    await pressButton('Import 1 card');

    expect(getImportQueries(phone).at(-1)).toEqual({ dryRun: false });
  });

  test('another file does not inherit the sample', async () => {
    const phone = await startCheck();
    await phone.tapCard(SAMPLE_UID);
    await pickFile(phone);

    expect(getImportQueries(phone).at(-1)).toEqual({ dryRun: true });
  });
});

describe('a lost response to Import', () => {
  async function loseImportResponse() {
    const phone = await openPreview(createCardReport([{}]));
    phone.server.overrideRoute(IMPORT_ROUTES, loseResponse);
    await pressButton('Import 1 card');
    return phone;
  }

  test('it is reported as an unknown outcome', async () => {
    await loseImportResponse();

    expect(screen.getByText(/The import may have finished/)).toBeOnTheScreen();
  });

  test('a check that finds the cards stored shows the result', async () => {
    const phone = await loseImportResponse();
    phone.server.overrideRoute(
      IMPORT_ROUTES,
      respondWithBody(
        createCardReport([{ reasonCode: 'card_already_registered' }]),
      ),
    );
    await pressButton('Check the import');

    expect(screen.getByLabelText('Created: 1')).toBeOnTheScreen();
  });

  test('a check that does not find them offers Import again', async () => {
    const phone = await loseImportResponse();
    phone.server.overrideRoute(
      IMPORT_ROUTES,
      respondWithBody(createCardReport([{}])),
    );
    await pressButton('Check the import');

    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
    expect(screen.getByText('Import 1 card')).toBeOnTheScreen();
  });

  test('a failed check leaves the outcome unknown', async () => {
    await loseImportResponse();
    await pressButton('Check the import');

    expect(screen.getByText(/The import may have finished/)).toBeOnTheScreen();
  });

  test('it is reported after the user has left the screen', async () => {
    const phone = await openPreview(createCardReport([{}]));
    phone.server.overrideRoute(IMPORT_ROUTES, withholdResponse);
    await pressButton('Import 1 card');
    await pressButton('Back');
    await advanceTime(120_000);

    expect(screen.getByText(/The import may have finished/)).toBeOnTheScreen();
  });
});
