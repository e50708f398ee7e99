import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, renderApp } from '../support/render-app';
import {
  createPhoneWithQueue,
  getResultCard,
  openScanScreen,
} from '../support/scan-helpers';
import { AMARA } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { createPhone } from '../support/test-phone';
import { SCAN_ROUTES, withholdResponse } from '../support/test-server';

function openScanScreenWithQueue(itemCount) {
  const phone = createPhoneWithQueue(itemCount);
  phone.server.overrideRoute(SCAN_ROUTES, withholdResponse);
  return openScanScreen({ phone });
}

test('the screen stays awake while Scan is open', async () => {
  const phone = await openScanScreen();

  expect(phone.device.wakeLock.isHeld).toBe(true);
});

test('leaving Scan releases the reader, the wake lock and the sounds', async () => {
  const { device } = await openScanScreen();

  await pressTab('Dashboard');

  expect(device.nfcReader.isReading).toBe(false);
  expect(device.wakeLock.isHeld).toBe(false);
  expect(device.feedbackPlayer.areSoundsLoaded).toBe(false);
});

test('with NFC off, a banner opens the system settings', async () => {
  const phone = await openScanScreen();
  await phone.setNfcStatus('disabled');

  await pressButton('Open settings');

  expect(screen.getByText('Turn on NFC')).toBeOnTheScreen();
  expect(phone.device.nfcReader.openSettingsCount).toBe(1);
});

test('a device without NFC says that it cannot read cards', async () => {
  const phone = await openScanScreen();

  await phone.setNfcStatus('unsupported');

  expect(
    screen.getByText('This device cannot read NFC cards'),
  ).toBeOnTheScreen();
});

test('"Start scanning" resumes a paused reader', async () => {
  const phone = await openScanScreen();
  await phone.setNfcStatus('paused');

  await pressButton('Start scanning');

  expect(phone.device.nfcReader.isReading).toBe(true);
});

test('a paused reader keeps the last result and its Undo visible', async () => {
  const phone = await openScanScreen();
  await phone.tapCard(AMARA.cardUid);

  await phone.setNfcStatus('paused');

  expect(getResultCard().getByRole('button', { name: 'Undo' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Start scanning' })).toBeEnabled();
});

test('the Scan tab is disabled without a bus', async () => {
  await renderApp({ login: 'unassignedAttendant' });

  expect(screen.getByRole('tab', { name: 'Scan' })).toBeDisabled();
});

test('the reader stops when the assignment ends', async () => {
  const phone = await openScanScreen();
  phone.server.overrideFields('GET /me', { bus: null, assignments: [] });

  await phone.emitEvent('cache:invalidated');
  await advanceTime(1000);

  expect(phone.device.nfcReader.isReading).toBe(false);
});

test('a clock offset over 5 minutes shows a warning', async () => {
  const phone = createPhone();
  const serverTime = new Date(Date.now() + 301_000).toISOString();
  phone.server.overrideFields('GET /me', { serverTime });

  await openScanScreen({ phone });

  expect(screen.getByText(/clock is wrong/)).toBeOnTheScreen();
});

test('a queue of 1,800 items shows a warning', async () => {
  await openScanScreenWithQueue(1800);

  expect(screen.getByText(/scanning stops at 2,000/)).toBeOnTheScreen();
});

test('a queue of 2,000 items blocks a scan', async () => {
  const phone = await openScanScreenWithQueue(2000);

  await phone.tapCard(AMARA.cardUid);

  expect(
    getResultCard().getByText('Not saved: too many unsent scans'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '2,000 unsent' }),
  ).toBeOnTheScreen();
});

test('a failed write offline shows "Could not save this scan"', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  phone.device.storage.shouldFailWrites = true;

  await phone.tapCard(AMARA.cardUid);

  expect(
    getResultCard().getByText('Could not save this scan'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/saved offline/i)).toBeNull();
});
