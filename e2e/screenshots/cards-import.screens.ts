import { getLinkedStudent, LONG_NAME_STUDENT } from '../../dev/school';
import { openImport, pickImportFile, WORKBOOK_BYTES } from '../card-helpers';
import { expect, test } from './fixtures';

const CARD_FILE = [
  'uid,label,student_ref',
  '04G7112B,,',
  '04BB0000000000,Blue 0200,R-1063',
  ...Array.from(
    { length: 242 },
    (_, index) => `04BB0000000${201 + index},Blue 0${201 + index},`,
  ),
  '4.12E+13,,',
  `${getLinkedStudent('Amara Okafor').cardUid},,`,
  '04BB0000000201,,',
  '04BB0000000202,,',
].join('\n');
const STUDENT_FILE = `roster_ref,full_name,bus,route_name
R-2001,Zoë Muñoz,15,Harbour Road
R-2002,Theo Abara,12,
${LONG_NAME_STUDENT.rosterRef},${LONG_NAME_STUDENT.fullName},7,
R-1015,Amara Okafor-Bell,12,
R-1063,Daniel Kim,12,
R-2003,,12,
`;

test('card import', async ({ phone, captureScreen }) => {
  await openImport(phone, 'Cards');
  await captureScreen('import-cards');
  await pickImportFile(phone, CARD_FILE, 'spring-cards.csv');
  await expect(phone.getTab('Invalid: 3')).toBeVisible();
  await captureScreen('import-cards-preview');
  await phone.pressButton(/^Check with a card/);
  await phone.tapCard('04CC0000000001');
  await expect(phone.getText(/^That card is not in/).last()).toBeVisible();
  await captureScreen('import-cards-check');
  await phone.tapCard('04BB0000000201');
  await phone.getTab('Valid: 243').click();
  await captureScreen('import-cards-checked');
  await phone.pressButton('Import 243 cards');
  await expect(phone.getField('Created: 243')).toBeVisible();
  await captureScreen('import-cards-result');
});

test('student import', async ({ phone, captureScreen }) => {
  await openImport(phone, 'Students');
  await captureScreen('import-students');
  await pickImportFile(phone, STUDENT_FILE, 'Roster export 2027 (final).csv');
  await phone.getTab('Changed: 2').click();
  await captureScreen('import-students-preview');
  await phone.page.getByRole('switch').click();
  await phone.getTab('Leaving: 164').click();
  await captureScreen('import-students-leaving');
  await phone.pressButton('Import 168 changes');
  await captureScreen('import-students-confirm');
  await phone.pressButton('Import and deactivate');
  await expect(phone.getField('Created: 2')).toBeVisible();
  await captureScreen('import-students-result');
});

test('import failures', async ({ phone, captureScreen }) => {
  await openImport(phone, 'Cards');
  await pickImportFile(phone, WORKBOOK_BYTES, 'spring-cards.xlsx');
  await expect(phone.getText(/spreadsheet workbook/)).toBeVisible();
  await captureScreen('import-refused');

  await phone.setAirplaneMode(true);
  await pickImportFile(phone, CARD_FILE, 'spring-cards.csv');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen('import-offline');

  await phone.setAirplaneMode(false);
  await phone.pressButton('Try again');
  const pendingRoutes = [];
  await phone.page.route(/dryRun=false/, route => pendingRoutes.push(route));
  await phone.pressButton('Import 243 cards');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await captureScreen('import-uploading');
  await pendingRoutes[0].abort();
  await expect(phone.getButton('Check the import')).toBeVisible();
  await captureScreen('import-unconfirmed');
});
