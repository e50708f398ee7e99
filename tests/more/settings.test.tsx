import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, pressTab } from '../support/render-app';
import { createPhoneWithQueue } from '../support/scan-helpers';
import { AMARA } from '../support/students';
import { SCAN_ROUTES, withholdResponse } from '../support/test-server';
import { openSettings } from './open-settings';

async function returnToScan() {
  await pressButton('Back');
  await pressTab('Scan');
}

async function chooseOverride(optionName) {
  await pressButton(/^Bus override/);
  await pressControl('radio', optionName);
}

async function openAdminSettings() {
  const phone = await openSettings({ login: 'admin' });
  phone.server.overrideRoute('PATCH /settings', ({ body }) => ({
    status: 200,
    body,
  }));
  return phone;
}

async function requestSignOutWithQueue() {
  const phone = createPhoneWithQueue(2);
  phone.server.overrideRoute(SCAN_ROUTES, withholdResponse);
  await openSettings({ phone });
  await pressButton('Sign out');
}

test('an attendant sees the cool-down but no admin control', async () => {
  await openSettings();

  expect(screen.getByText('3 s')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Cool-down|Bus override/ }),
  ).toBeNull();
});

test('an admin changes the cool-down on the server', async () => {
  const phone = await openAdminSettings();

  await pressButton('Increase Cool-down');

  expect(phone.server.getRequests('PATCH /settings')).toMatchObject([
    { body: { cooldownSeconds: 4 } },
  ]);
  expect(screen.getByText('4 s')).toBeOnTheScreen();
});

test('the cool-down stops at 1 s', async () => {
  await openAdminSettings();

  await pressButton('Decrease Cool-down');
  await pressButton('Decrease Cool-down');

  expect(
    screen.getByRole('button', { name: 'Decrease Cool-down' }),
  ).toBeDisabled();
});

test('a failed cool-down change is reported and keeps the value', async () => {
  const phone = await openAdminSettings();
  await phone.setOnline(false);

  await pressButton('Increase Cool-down');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText('3 s')).toBeOnTheScreen();
});

test('the bus override changes the bus on Scan', async () => {
  await openAdminSettings();

  await chooseOverride(/^Bus 7/);

  await returnToScan();
  expect(screen.getByRole('heading', { name: 'Bus 7' })).toBeOnTheScreen();
});

test('removing the override restores the assigned bus', async () => {
  await openAdminSettings();
  await chooseOverride(/^Bus 7/);

  await chooseOverride(/^No override/);

  await returnToScan();
  expect(screen.getByRole('heading', { name: 'Bus 12' })).toBeOnTheScreen();
});

test('with sound off, a scan gives only a haptic', async () => {
  const phone = await openSettings();
  await pressControl('switch', 'Sound');
  await returnToScan();

  await phone.tapCard(AMARA.cardUid);

  expect(phone.device.feedbackPlayer).toMatchObject({
    playedSounds: [],
    triggeredHaptics: ['success'],
  });
});

test('staying signed in keeps the unsent scans', async () => {
  await requestSignOutWithQueue();

  await pressButton('Stay signed in');

  await returnToScan();
  expect(screen.getByRole('button', { name: '2 unsent' })).toBeOnTheScreen();
});

test('discarding the unsent scans signs out with an empty queue', async () => {
  await requestSignOutWithQueue();

  await pressButton('Discard 2 unsent scans');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/waiting on this phone/)).toBeNull();
});
