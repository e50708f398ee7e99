import {
  CARD_UIDS,
  getLinkedStudent,
  LONG_NAME_STUDENT,
} from '../../dev/school';
import { openStudent } from '../card-helpers';
import { expect, test } from './fixtures';

const AMARA = getLinkedStudent('Amara Okafor');
const LONG_NAME = LONG_NAME_STUDENT.fullName;

test.beforeEach(({ phone }) => phone.signIn('superadmin'));

test('student list', async ({ phone, captureScreen }) => {
  await phone.openMoreEntry('Cards & Students');
  await expect(phone.getText('All 167')).toBeVisible();
  await captureScreen('students');
  await phone.selectOption(/No card/);
  await captureScreen('students-no-card');
  await phone.selectOption('Inactive');
  await expect(phone.getText('No inactive students')).toBeVisible();
  await captureScreen('students-no-inactive');

  await phone.selectOption(/All/);
  await phone.getField('Name or roster number').fill('qqqq');
  await expect(phone.getText('No student matches')).toBeVisible();
  await captureScreen('students-no-match');
  await phone.setAirplaneMode(true);
  await phone.getField('Name or roster number').fill('maxim');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await captureScreen('students-offline-long-name');
  await phone.pressButton(new RegExp(LONG_NAME));
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen('student-offline');
});

test('student detail', async ({ phone, api, captureScreen }) => {
  await api.recordScans([{ cardUid: AMARA.cardUid }]);
  await openStudent(phone, AMARA.fullName);
  await expect(phone.getText(/^On bus 12/)).toBeVisible();
  await captureScreen('student');
  await phone.pressButton('Edit student');
  await phone.pressButton(/^Deactivate student/);
  await captureScreen('student-deactivate');
  await phone.pressButton('Deactivate');
  await expect(phone.getText('Not on any roster')).toBeVisible();
  await captureScreen('student-inactive');
});

test('student loading', async ({ phone, captureScreen }) => {
  await phone.page.route('**/students/*', () => {});
  await openStudent(phone, AMARA.fullName);
  await expect(phone.getField('Loading')).toBeVisible();
  await captureScreen('student-loading');
});

test('long name', async ({ phone, captureScreen }) => {
  await openStudent(phone, LONG_NAME);
  await expect(phone.getButton('Unlink')).toBeVisible();
  await captureScreen('student-long-name');
  await phone.pressButton('Unlink');
  await captureScreen('card-unlink');
  await phone.pressButton('Keep card');
  await phone.pressButton('Replace lost card');
  await captureScreen('card-replace');
  await phone.tapCard(CARD_UIDS.unlinked);
  await expect(phone.getButton('Replace card')).toBeVisible();
  await captureScreen('card-replace-confirm');
  await phone.pressButton('Cancel');
  await phone.pressButton('I have no spare card');
  await captureScreen('card-retire');
  await phone.pressButton('Keep card');
  await phone.pressButton('Back');
  await phone.pressButton('Edit student');
  await phone.pressButton(/^Bus:/);
  await phone.selectOption(/Bus 7/);
  await captureScreen('student-form-move');
});

test('new student', async ({ phone, captureScreen }) => {
  await phone.openMoreEntry('Cards & Students');
  await phone.pressButton('Add student');
  await captureScreen('student-form');
  await phone.pressButton('Save');
  await expect(phone.getText('Enter the roster number')).toBeVisible();
  await captureScreen('student-form-errors');
});

test('link', async ({ phone, captureScreen }) => {
  await openStudent(phone, 'Daniel Kim');
  await expect(phone.getText('No card linked')).toBeVisible();
  await captureScreen('student-no-card');
  await phone.pressButton('Link card');
  for (const status of ['disabled', 'paused', 'unsupported', 'reading']) {
    await phone.setNfcStatus(status);
    await captureScreen(`card-link-${status}`);
  }
  await phone.tapCard(AMARA.cardUid);
  await expect(phone.getText(/already linked/)).toBeVisible();
  await captureScreen('card-link-refused');
  await phone.tapCard(CARD_UIDS.unlinked);
  await expect(phone.getButton('Link this card')).toBeVisible();
  await captureScreen('card-link-confirm');
});

test('register', async ({ phone, captureScreen }) => {
  await phone.openMoreEntry('Register Card');
  await captureScreen('register');
  for (const number of ['0141', '0142']) {
    await phone.tapCard(`04E5772B${number}80`);
    await phone.getField('Label (optional)').fill(`Blue ${number}`);
    await phone.pressButton('Save');
    await expect(phone.getText(`Blue ${number}`)).toBeVisible();
  }
  await captureScreen('register-saved');
  await expect(phone.getText('Card registered')).toBeHidden();
  await phone.tapCard(CARD_UIDS.unlinked);
  await phone.getField('Label (optional)').fill('Blue 0143');
  await captureScreen('register-read');
  await phone.pressButton('Save');
  await expect(phone.getText('Card already registered')).toBeVisible();
  await captureScreen('register-refused');
  await phone.setAirplaneMode(true);
  await phone.tapCard('04E5772B106A80C1D2E3');
  await captureScreen('register-offline');
});
