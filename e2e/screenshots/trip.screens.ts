import {
  listLinkedStudents,
  LONG_NAME_STUDENT,
  OTHER_BUS_STUDENT,
} from '../../dev/school';
import { AMARA, openScanScreen } from '../scan-helpers';
import { expect, test } from './fixtures';

const STUDENTS = listLinkedStudents();

function boardStudents(api, students) {
  return api.recordScans(students.map(({ cardUid }) => ({ cardUid })));
}

test('roster', async ({ phone, api, captureScreen }) => {
  await boardStudents(api, [...STUDENTS.slice(1), OTHER_BUS_STUDENT]);
  await openScanScreen(phone);
  await phone.pressButton('No card?');
  await captureScreen('roster');
  const searchField = phone.page.getByRole('searchbox');
  await searchField.fill('zzzz');
  await expect(phone.getText('No student matches')).toBeVisible();
  await captureScreen('roster-no-matches');
  await searchField.fill('hana');
  await expect(phone.getButton('Drop: Hana Kobayashi')).toBeVisible();
  await captureScreen('roster-search');
  await phone.pressButton('Drop: Hana Kobayashi');
  await captureScreen('roster-confirmation');
});

test('end trip', async ({ phone, api, captureScreen }) => {
  const students = [AMARA, LONG_NAME_STUDENT];
  await boardStudents(api, students);
  await phone.signIn();
  await phone.pressButton('End trip');
  await captureScreen('end-trip');
  for (const { cardUid } of students) {
    await phone.tapCard(cardUid);
  }
  await phone.page.getByRole('checkbox').click();
  await captureScreen('end-trip-ready');
  await phone.pressButton('End trip');
  await expect(phone.getText(/Trip ended at/)).toBeVisible();
  await captureScreen('dashboard-trip-ended');
  await phone.openTab('Scan');
  await captureScreen('scan-morning-ended');
});
