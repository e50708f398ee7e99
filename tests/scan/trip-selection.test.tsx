import { screen } from '@testing-library/react-native';
import { pressTab, restartApp } from '../support/render-app';
import { openScanScreen } from '../support/scan-helpers';
import { AMARA } from '../support/students';
import { advanceTime } from '../support/test-clock';

const AFTER_NOON = new Date(2027, 0, 11, 12, 5);
const NEXT_MORNING = new Date(2027, 0, 12, 6, 30);

function getSelectedMode() {
  return ['Morning', 'Evening', 'Board', 'Drop'].filter(name =>
    screen.queryByRole('tab', { name, selected: true }),
  );
}

async function waitUntilTime(time) {
  jest.setSystemTime(time);
  await advanceTime(60_000);
}

async function refocusScanScreen() {
  await pressTab('Logs');
  await pressTab('Scan');
}

test.each([
  [new Date(2027, 0, 11, 11, 59), 'Morning'],
  [new Date(2027, 0, 11, 12, 0), 'Evening'],
])('the default trip at %s is %s', async (time, expectedTrip) => {
  jest.setSystemTime(time);

  await openScanScreen();

  expect(getSelectedMode()).toEqual([expectedTrip, 'Board']);
});

test('a change of trip resets the mode to Board', async () => {
  await openScanScreen();
  await pressTab('Drop');

  await pressTab('Evening');

  expect(getSelectedMode()).toEqual(['Evening', 'Board']);
});

test('noon does not switch an open Scan screen', async () => {
  await openScanScreen();

  await waitUntilTime(AFTER_NOON);

  expect(getSelectedMode()).toEqual(['Morning', 'Board']);
});

test('focus after noon applies the Evening default', async () => {
  await openScanScreen();
  await waitUntilTime(AFTER_NOON);

  await refocusScanScreen();

  expect(getSelectedMode()).toEqual(['Evening', 'Board']);
});

test.each([
  ['background', 'Evening'],
  ['inactive', 'Morning'],
])('a return from %s after noon selects %s', async (appState, expectedTrip) => {
  const phone = await openScanScreen();
  await phone.setAppState(appState);
  await waitUntilTime(AFTER_NOON);

  await phone.setAppState('active');

  expect(getSelectedMode()).toEqual([expectedTrip, 'Board']);
});

test('a manual choice survives a change of focus', async () => {
  await openScanScreen();
  await pressTab('Evening');

  await refocusScanScreen();

  expect(getSelectedMode()).toEqual(['Evening', 'Board']);
});

test('the mode survives a restart', async () => {
  const phone = await openScanScreen();
  await pressTab('Drop');
  await advanceTime(100);

  await restartApp(phone);
  await pressTab('Scan');

  expect(getSelectedMode()).toEqual(['Morning', 'Drop']);
});

test('an app left open overnight without a connection starts on Morning and Board', async () => {
  const phone = await openScanScreen();
  await pressTab('Evening');
  await pressTab('Drop');
  await phone.setOnline(false);

  await waitUntilTime(NEXT_MORNING);

  expect(getSelectedMode()).toEqual(['Morning', 'Board']);
});

test('a read before the next timer tick already has the new date', async () => {
  const phone = await openScanScreen();
  jest.setSystemTime(NEXT_MORNING);

  await phone.tapCard(AMARA.cardUid);

  expect(phone.server.scans).toMatchObject([{ serviceDate: '2027-01-12' }]);
});
