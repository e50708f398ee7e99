import { CARD_UIDS } from '../dev/school';
import { openImport, pickImportFile, WORKBOOK_BYTES } from './card-helpers';
import { expect, test } from './support/fixtures';

const MIXED_FILE = `uid,label,student_ref
04AA0000000001,Batch 1,
04AA0000000002,Batch 2,
04AA0000000003,Batch 3,R-1063
04G7112B,Batch 4,
${CARD_UIDS.unlinked},Batch 5,
`;
const SELECT_BATCH_UIDS =
  "SELECT uid FROM cards WHERE label LIKE 'Batch %' ORDER BY label";

test('check 9: 3 valid rows are created and 2 invalid rows are skipped', async ({
  phone,
  runSql,
}) => {
  await openImport(phone, 'Cards');
  await pickImportFile(phone, MIXED_FILE);

  await expect(phone.getTab('Valid: 3')).toBeVisible();
  await expect(phone.getTab('Invalid: 2')).toBeVisible();
  await expect(phone.getText('Use only 0–9 and A–F')).toBeVisible();
  await expect(phone.getText('Card already registered')).toBeVisible();

  await phone.pressButton('Import 3 cards');

  await expect(phone.getField('Created: 3')).toBeVisible();
  await expect(phone.getField('Skipped: 2')).toBeVisible();
  expect(await runSql(SELECT_BATCH_UIDS)).toHaveLength(3);
});

test('Check with a card converts a decimal file', async ({ phone, runSql }) => {
  await openImport(phone, 'Cards');
  await pickImportFile(
    phone,
    'uid,label\n0439041101,Batch 1\n2712847316,Batch 2\n',
  );
  await expect(phone.getTab('Invalid: 2')).toBeVisible();

  await phone.pressButton(/^Check with a card/);
  await phone.tapCard('1A2B3C4D');
  await phone.pressButton('Import 2 cards');

  await expect(phone.getField('Created: 2')).toBeVisible();
  expect(await runSql(SELECT_BATCH_UIDS)).toEqual([
    { uid: '1A2B3C4D' },
    { uid: 'A1B2C3D4' },
  ]);
});

test('a Windows-1252 student file keeps its accents and zeros', async ({
  phone,
  api,
}) => {
  const text = 'Roster Ref;Full Name;Bus\r\n00731;Zoë Muñoz;12\r\n';
  await openImport(phone, 'Students');
  await pickImportFile(phone, Buffer.from(text, 'latin1'));
  await phone.pressButton('Import 1 change');

  await expect(phone.getField('Created: 1')).toBeVisible();
  const { items } = await api.get('/students', { q: '00731' });
  expect(items).toMatchObject([
    { rosterRef: '00731', fullName: 'Zoë Muñoz', busNumber: '12' },
  ]);
});

test('a workbook is refused with the way to save it as CSV', async ({
  phone,
}) => {
  await openImport(phone, 'Cards');
  await pickImportFile(phone, WORKBOOK_BYTES, 'cards.xlsx');

  await expect(phone.getText(/spreadsheet workbook.*pick CSV/)).toBeVisible();
});

test('the shared skipped rows import once they are corrected', async ({
  phone,
}) => {
  await openImport(phone, 'Cards');
  await pickImportFile(phone, MIXED_FILE);
  const { content } = await phone.readSharedFile(
    phone.getButton(/^Share skipped rows/),
  );

  await pickImportFile(phone, content.replace('04G7112B', '04C7112B'));

  await expect(phone.getButton('Import 1 card')).toBeVisible();
});
