import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { CARD_UIDS } from '../../dev/school';
import { pressButton } from '../support/render-app';
import { openScanScreen } from '../support/scan-helpers';
import { AMARA } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { SCAN_ROUTES } from '../support/test-server';

/** Scans Amara while the server answers with the error, and opens the queue. */
async function openQueueAfterError(status, code) {
  const phone = await openScanScreen();
  const restoreRoute = phone.server.overrideRoute(SCAN_ROUTES, () =>
    createErrorResponse(status, code),
  );
  await phone.tapCard(AMARA.cardUid);
  restoreRoute();
  await pressButton('1 unsent');
  return phone;
}

test('an empty queue says that everything is sent', async () => {
  await openScanScreen();

  await pressButton('Synced');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('a pending scan is listed with the reason for the delay', async () => {
  await openQueueAfterError(503, 'service_unavailable');

  expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
  expect(screen.getByText(/The server is busy/)).toBeOnTheScreen();
});

test('without a network, the queue says when its scans will be sent', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  await phone.tapCard(AMARA.cardUid);

  await pressButton('1 unsent');

  expect(screen.getByText(/sent as soon as it returns/)).toBeOnTheScreen();
});

test('a failed scan is listed with its reason', async () => {
  await openQueueAfterError(403, 'bus_not_assigned');

  expect(
    screen.getByText(/You are not assigned to this bus/),
  ).toBeOnTheScreen();
});

test('"Send now" uploads pending scans', async () => {
  const phone = await openQueueAfterError(503, 'service_unavailable');

  await pressButton('Send now');

  expect(phone.server.scans).toHaveLength(1);
});

test('"Retry" uploads a failed scan', async () => {
  const phone = await openQueueAfterError(403, 'bus_not_assigned');

  await pressButton('Retry');

  expect(phone.server.scans).toHaveLength(1);
});

test('"Dismiss" removes a failed scan after a confirmation', async () => {
  await openQueueAfterError(403, 'bus_not_assigned');

  await pressButton('Dismiss');
  await pressButton('Dismiss it');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('"Pick student" replaces a refused scan with a manual one at the same time', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  await phone.tapCard(CARD_UIDS.unknown);
  await advanceTime(60_000);
  await phone.setOnline(true);
  await pressButton('1 unsent');

  await pressButton('Pick student');
  await pressButton('Choose: Amara Okafor');
  await pressButton('Record for this student');

  const [refusedScan, manualScan] = phone.server.scans;
  expect(manualScan).toMatchObject({
    studentName: 'Amara Okafor',
    source: 'manual',
    occurredAt: refusedScan.occurredAt,
  });
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});
