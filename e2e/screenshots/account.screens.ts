import {
  CARD_UIDS,
  getLinkedStudent,
  getLogin,
  listLinkedStudents,
  LONG_NAME_STUDENT,
} from '../../dev/school';
import type { Phone } from '../support/phone';
import { getServiceDate } from '../support/school-time';
import { expect, test } from './fixtures';

const LONG_NAME =
  'Alexandrina Wilhelmina Featherstonehaugh-Montgomery de Souza';
const HISTORY_URL = /\/history/;

async function queueScan(phone: Phone) {
  await phone.openTab('Scan');
  await expect(phone.getText(/of 42 boarded/)).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.tapCard(getLinkedStudent('Amara Okafor').cardUid);
  await expect(phone.getButton('1 unsent')).toBeVisible();
}

test('sign-in', async ({ phone, captureScreen }) => {
  await phone.openApp();
  await captureScreen('sign-in');

  await phone.pressButton('Sign in');
  await expect(phone.getText('Enter your password')).toBeVisible();
  await captureScreen('sign-in-invalid');

  await phone.submitSignIn({
    ...getLogin('attendant'),
    password: 'wrong-password',
  });
  await expect(phone.getText('Email or password is incorrect')).toBeVisible();
  await captureScreen('sign-in-error');
});

test('sign-in with a waiting scan', async ({
  phone,
  api,
  createApiClient,
  captureScreen,
}) => {
  const { id } = await (await createApiClient('attendant')).get('/me');
  await phone.signIn('attendant');
  await queueScan(phone);
  await api.patch(`/staff/${id}`, { active: false });
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Account disabled')).toBeVisible();
  await captureScreen('sign-in-disabled');

  await phone.setAirplaneMode(true);
  await phone.submitSignIn('secondAttendant');
  await expect(phone.getText(/^No connection/)).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('history and raw scans', async ({ phone, api, captureScreen }) => {
  await api.recordScans(
    listLinkedStudents()
      .slice(12, 34)
      .map(({ cardUid }) => ({ cardUid })),
  );
  const { scans } = await api.recordScans([
    { cardUid: getLinkedStudent('Chloé Dubois').cardUid },
    { cardUid: LONG_NAME_STUDENT.cardUid },
    { cardUid: CARD_UIDS.unknown },
    { cardUid: getLinkedStudent('Ben Whitaker').cardUid, action: 'drop' },
  ]);
  await api.post(`/scans/${scans[0].id}/void`, {});
  await phone.signIn('admin');
  await phone.openTab('History');
  await expect(phone.getText('Today')).toBeVisible();
  await captureScreen('history');

  await phone.pressButton(/change bus/);
  await captureScreen('history-bus-picker');
  await phone.pressButton('Close');

  await phone.pressButton(/remaining/);
  await expect(phone.getText('no board recorded')).toBeVisible();
  await captureScreen('raw-scans');

  await phone.pressButton('Back');
  await queueScan(phone);
  await phone.openTab('History');
  await expect(phone.getText(/^Offline/)).toBeVisible();
  await captureScreen('history-offline');

  await phone.pressButton(/remaining/);
  await expect(phone.getText('Pending')).toBeVisible();
  await captureScreen('raw-scans-offline');

  await phone.pressButton('Back');
  await phone
    .getButton(/absent/)
    .first()
    .click();
  await expect(phone.getText('Not saved on this phone')).toBeVisible();
  await captureScreen('raw-scans-not-saved');
});

test('history without data', async ({ phone, page, captureScreen }) => {
  await phone.signIn('attendant');
  await page.route(HISTORY_URL, () => {});
  await phone.openTab('History');
  await expect(phone.getField('Loading')).toBeVisible();
  await captureScreen('history-loading');

  await page.route(HISTORY_URL, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'Simulated failure' },
    }),
  );
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(phone.getText('Could not load History')).toBeVisible();
  await captureScreen('history-error');

  await page.unroute(HISTORY_URL);
  await phone.pressButton(/^To:/);
  await phone.pickDate(getServiceDate(-60));
  await expect(phone.getText('No attendance in this range')).toBeVisible();
  await captureScreen('history-empty');
});

test('debug logs', async ({ phone, captureScreen }) => {
  await phone.signIn('attendant');
  await queueScan(phone);
  await phone.tapCard(CARD_UIDS.unknown);
  await phone.tapCard(CARD_UIDS.unknown);
  await phone.openTab('Logs');
  await expect(phone.getText(/^cooldown ignored/)).toBeVisible();
  await captureScreen('logs');

  await phone.pressButton('Clear');
  await captureScreen('logs-clear');

  await phone.pressButton('Clear log');
  await expect(phone.getText('No events yet')).toBeVisible();
  await captureScreen('logs-empty');
});

test("a superadmin's More and Settings", async ({ phone, captureScreen }) => {
  await phone.signIn('superadmin');
  await phone.openTab('More');
  await captureScreen('more');

  await phone.pressButton('Settings');
  await captureScreen('settings');

  await phone.pressButton(/^Bus override/);
  await captureScreen('settings-bus-override');
  await phone.pressButton('Close');

  await phone.pressButton('Change password');
  await captureScreen('password');

  await phone.getField('New password').fill('short');
  await phone.pressButton('Save password');
  await expect(phone.getText('Enter your password')).toBeVisible();
  await captureScreen('password-invalid');
});

test("an attendant's More and Settings with a long name", async ({
  phone,
  api,
  createApiClient,
  captureScreen,
}) => {
  const { id } = await (await createApiClient('attendant')).get('/me');
  await api.patch(`/staff/${id}`, { displayName: LONG_NAME });
  await phone.signIn('attendant');
  await queueScan(phone);
  await phone.openTab('More');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await captureScreen('more-long-name');

  await phone.pressButton('Settings');
  await captureScreen('settings-offline');

  await phone.pressButton('Sign out');
  await expect(phone.getButton('Discard 1 unsent scan')).toBeVisible();
  await captureScreen('settings-sign-out');
});
