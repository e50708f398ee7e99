import {
  CARD_UIDS,
  listLinkedStudents,
  LONG_NAME_STUDENT,
  OTHER_BUS_STUDENT,
} from '../../dev/school';
import {
  AMARA,
  getResultCard,
  MATEO,
  openScanScreen,
  scanCard,
  skipCooldown,
} from '../scan-helpers';
import { expect, test } from './fixtures';

const STUDENTS = listLinkedStudents();

test.beforeEach(async ({ api }) => {
  await api.recordScans(
    STUDENTS.slice(10, 33).map(({ cardUid }) => ({ cardUid })),
  );
});

test('scan results', async ({ phone, captureScreen }) => {
  await openScanScreen(phone);
  await captureScreen('scan-ready');
  for (const [name, uid, expectedText] of [
    ['success', AMARA.cardUid, 'Boarded'],
    ['duplicate', AMARA.cardUid, 'Already boarded'],
    ['long-name', LONG_NAME_STUDENT.cardUid, 'Boarded'],
    ['unknown-card', CARD_UIDS.unknown, 'Card not linked'],
    ['retired-card', CARD_UIDS.retired, 'reported lost'],
    ['other-bus', OTHER_BUS_STUDENT.cardUid, 'Rides bus 7'],
  ]) {
    await skipCooldown(phone);
    await scanCard(phone, uid, expectedText);
    await captureScreen(`scan-${name}`);
  }
  await phone.pressButton('Not riding');
  await expect(getResultCard(phone)).toContainText('Board undone');
  await captureScreen('scan-undone');

  await phone.openTab('Drop');
  await scanCard(phone, AMARA.cardUid, 'Dropped');
  await captureScreen('scan-drop');
  await phone.openTab('Board');
  await skipCooldown(phone);
  await scanCard(phone, AMARA.cardUid, 'Back on the bus');
  await captureScreen('scan-reboard');
  await phone.pressButton(/Maximiliana/);
  await captureScreen('scan-undo-sheet');
});

test('scan states', async ({ phone, page, captureScreen }) => {
  await openScanScreen(phone);
  for (const status of ['disabled', 'unsupported', 'paused']) {
    await phone.setNfcStatus(status);
    await captureScreen(`scan-nfc-${status}`);
  }
  await phone.setNfcStatus('reading');
  await phone.setAirplaneMode(true);
  await scanCard(phone, AMARA.cardUid, 'Saved offline');
  await captureScreen('scan-queued');
  await page.evaluate(() => {
    window.simulator.storage.shouldFailWrites = true;
  });
  await scanCard(phone, MATEO.cardUid, 'Could not save');
  await captureScreen('scan-unsaved');
});

test('scan warnings', async ({ phone, captureScreen }) => {
  await phone.setClockOffset(600_000);
  await openScanScreen(phone);
  await phone.openTab('Evening');
  await expect(phone.getButton('Review')).toBeVisible();
  await captureScreen('scan-warnings');
});

test('full queue', async ({ phone, page, captureScreen }) => {
  await openScanScreen(phone);
  await phone.setAirplaneMode(true);
  await scanCard(phone, AMARA.cardUid, 'Saved offline');
  await page.addInitScript(() => {
    const state = JSON.parse(localStorage.getItem('scans'));
    const [item] = state.queue.items;
    state.queue.items = Array.from({ length: 2000 }, () => ({
      ...item,
      id: crypto.randomUUID(),
    }));
    localStorage.setItem('scans', JSON.stringify(state));
  });
  await phone.restartApp();
  await phone.openTab('Scan');
  await scanCard(phone, MATEO.cardUid, 'Not saved');
  await captureScreen('scan-queue-full');
});

test('unsent scans', async ({ phone, page, captureScreen }) => {
  await openScanScreen(phone);
  await phone.pressButton('Synced');
  await captureScreen('unsent-empty');
  await phone.pressButton('Back');
  await phone.setAirplaneMode(true);
  await scanCard(phone, CARD_UIDS.unknown, 'Saved offline');
  await captureScreen('scan-uncached-card');
  await phone.setAirplaneMode(false);
  await expect(phone.getButton('View')).toBeVisible();
  await phone.setAirplaneMode(true);
  await scanCard(phone, AMARA.cardUid, 'Saved offline');
  await scanCard(phone, LONG_NAME_STUDENT.cardUid, 'Saved offline');
  await phone.pressButton('3 unsent');
  await captureScreen('unsent-items');
  await phone.pressButton('Pick student');
  await captureScreen('unsent-pick-student');

  await page.addInitScript(() => localStorage.setItem('scans', '{'));
  await phone.restartApp();
  await captureScreen('storage-error');
});

test('dashboard', async ({ phone, captureScreen }) => {
  await openScanScreen(phone);
  await scanCard(phone, AMARA.cardUid, 'Boarded');
  await phone.openTab('Dashboard');
  await captureScreen('dashboard');
  await phone.setAirplaneMode(true);
  await phone.openTab('Scan');
  await scanCard(phone, MATEO.cardUid, 'Saved offline');
  await scanCard(phone, LONG_NAME_STUDENT.cardUid, 'Saved offline');
  await phone.openTab('Dashboard');
  await captureScreen('dashboard-offline');
});

test('dashboard without data', async ({ phone, page, captureScreen }) => {
  await page.route(/\/(me|dashboard)\b/, () => {});
  await phone.signIn();
  await captureScreen('dashboard-loading');
  await phone.setAirplaneMode(true);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen('dashboard-error');
});

test('dashboard without a bus', async ({ phone, captureScreen }) => {
  await phone.signIn('unassignedAttendant');
  await captureScreen('dashboard-no-bus');
});
