import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { CARD_UIDS, listLinkedStudents } from '../../dev/school';
import { pressButton, pressTab } from '../support/render-app';
import {
  getRecentScans,
  getResultCard,
  openScanScreen,
  scanCard,
} from '../support/scan-helpers';
import { AMARA, HANA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { SCAN_ROUTES, withholdResponse } from '../support/test-server';

test('an accepted Board shows the name, action, trip, time and UID', async () => {
  const phone = await openScanScreen();

  await phone.tapCard(AMARA.cardUid);

  for (const text of [
    'Boarded',
    'Amara Okafor',
    'BOARD',
    'MORNING',
    '07:30:00',
    AMARA.cardUid,
  ]) {
    expect(getResultCard().getByText(text)).toBeOnTheScreen();
  }
});

test('a scan uses the selected trip and mode', async () => {
  const phone = await openScanScreen();
  await pressTab('Evening');
  await pressTab('Drop');

  await phone.tapCard(AMARA.cardUid);

  expect(phone.server.scans).toMatchObject([
    { trip: 'evening', action: 'drop' },
  ]);
});

test('the name appears in the first frame, before the scan is queued', async () => {
  const phone = await openScanScreen();

  act(() => phone.device.nfcReader.tapCard(AMARA.cardUid));

  expect(
    screen.getByTestId('result-placeholder', { includeHiddenElements: true }),
  ).toHaveTextContent('Amara Okafor');
});

test('the name appears before the server responds', async () => {
  const phone = await openScanScreen();
  phone.server.overrideRoute(SCAN_ROUTES, withholdResponse);

  await phone.tapCard(AMARA.cardUid);

  expect(getResultCard().getByText('Amara Okafor')).toBeOnTheScreen();
  expect(getResultCard().getByText('Sending…')).toBeOnTheScreen();
});

test('a scan becomes "Saved offline" after 700 ms without a response', async () => {
  const phone = await openScanScreen();
  phone.server.overrideRoute(SCAN_ROUTES, withholdResponse);
  await phone.tapCard(AMARA.cardUid);

  await advanceTime(700);

  expect(getResultCard().getByText('Saved offline')).toBeOnTheScreen();
});

test('an offline scan is "Saved offline" without a delay', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);

  await phone.tapCard(AMARA.cardUid);

  expect(getResultCard().getByText('Saved offline')).toBeOnTheScreen();
});

test('an uncached card read offline is "Card not recognised yet"', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);

  await phone.tapCard(CARD_UIDS.unknown);

  expect(
    getResultCard().getByText('Card not recognised yet'),
  ).toBeOnTheScreen();
});

test('an unknown card read online is "Card not linked to a student"', async () => {
  const phone = await openScanScreen();

  await phone.tapCard(CARD_UIDS.unknown);

  expect(
    getResultCard().getByText('Card not linked to a student'),
  ).toBeOnTheScreen();
});

test('a card that the cache lists as retired is refused offline', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);

  await phone.tapCard(CARD_UIDS.retired);

  expect(
    getResultCard().getByText('This card was reported lost'),
  ).toBeOnTheScreen();
});

test('a 4xx response shows its reason', async () => {
  const phone = await openScanScreen();
  phone.server.overrideRoute(SCAN_ROUTES, () =>
    createErrorResponse(403, 'bus_not_assigned'),
  );

  await phone.tapCard(AMARA.cardUid);

  expect(
    getResultCard().getByText(/You are not assigned to this bus/),
  ).toBeOnTheScreen();
});

test.each([
  ['Board', 'Already boarded at 07:30'],
  ['Drop', 'Already dropped at 07:30'],
])('a second %s shows "%s"', async (mode, expectedText) => {
  const phone = await openScanScreen();
  await pressTab(mode);
  await phone.tapCard(AMARA.cardUid);
  await advanceTime(120_000);

  await phone.tapCard(AMARA.cardUid);

  expect(getResultCard().getByText(expectedText)).toBeOnTheScreen();
});

test.each([true, false])(
  'a student of another bus is flagged when isOnline is %s',
  async isOnline => {
    const phone = await openScanScreen();
    await phone.setOnline(isOnline);

    await phone.tapCard(HANA.cardUid);

    expect(getResultCard().getByText('Rides bus 7')).toBeOnTheScreen();
  },
);

test.each([
  ['Undo', AMARA],
  ['Not riding', HANA],
])('"%s" voids the scan', async (buttonName, student) => {
  const phone = await openScanScreen();
  await phone.tapCard(student.cardUid);

  await pressButton(buttonName);

  expect(getResultCard().getByText('Board undone')).toBeOnTheScreen();
  expect(phone.server.scans).toMatchObject([{ voidedAt: expect.any(String) }]);
});

test('an earlier scan can be undone from the last scans', async () => {
  const phone = await openScanScreen();
  await scanCard(phone, AMARA.cardUid);
  await scanCard(phone, MATEO.cardUid);

  await pressButton(/Amara Okafor/);
  await pressButton('Undo scan');

  expect(phone.server.scans).toMatchObject([
    { voidedAt: expect.any(String) },
    { voidedAt: null },
  ]);
});

test('"Back on the bus" sends a second Board for a dropped student', async () => {
  const phone = await openScanScreen();
  await scanCard(phone, AMARA.cardUid);
  await pressTab('Drop');
  await scanCard(phone, AMARA.cardUid);
  await pressTab('Board');
  await scanCard(phone, AMARA.cardUid);

  await pressButton('Back on the bus');

  expect(phone.server.scans.at(2)).toMatchObject({
    action: 'board',
    status: 'duplicate',
  });
});

test('the last scans list holds the newest 10', async () => {
  const phone = await openScanScreen();
  const students = listLinkedStudents().slice(0, 11);

  for (const student of students) {
    await scanCard(phone, student.cardUid);
  }

  expect(getRecentScans().getAllByText('Boarded')).toHaveLength(10);
  expect(getRecentScans().queryByText(students[0].fullName)).toBeNull();
});

test('unsent Boards appear beside the server count', async () => {
  const phone = await openScanScreen();
  await phone.tapCard(AMARA.cardUid);
  await phone.setOnline(false);

  await phone.tapCard(MATEO.cardUid);

  expect(screen.getByText('1 of 42 boarded +1')).toBeOnTheScreen();
});

test('a result is announced to screen readers', async () => {
  const phone = await openScanScreen();

  await phone.tapCard(MATEO.cardUid);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Boarded: Mateo Alvarez',
  );
});

test('a result replaces the text of the iOS reader sheet', async () => {
  const phone = await openScanScreen();

  await phone.tapCard(MATEO.cardUid);

  expect(phone.device.nfcReader.shownMessages).toEqual([
    'Boarded: Mateo Alvarez',
  ]);
});
