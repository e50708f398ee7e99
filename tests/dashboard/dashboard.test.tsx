import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createErrorResponse } from '../../dev/fake-server/fake-api';
import {
  pressButton,
  pressTab,
  renderApp,
  restartApp,
} from '../support/render-app';
import {
  findServerStudent,
  openScanScreen,
  recordRemoteScan,
  scanCard,
} from '../support/scan-helpers';
import { AMARA, HANA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { createPhone } from '../support/test-phone';
import { withholdResponse } from '../support/test-server';

test('the dashboard shows the date, bus, route and roster size', async () => {
  await renderApp();

  for (const text of [
    'Monday 11 January',
    'Bus 12',
    'Riverside Loop',
    '42 on the roster',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the counts follow a scan on another phone', async () => {
  const phone = await renderApp();

  await recordRemoteScan(phone, { cardUid: AMARA.cardUid });

  for (const label of ['Boarded: 1', 'Remaining: 41', 'Absent: 0']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('unsent Boards count only the roster, and the badge counts every item', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  for (const student of [AMARA, MATEO, HANA]) {
    await scanCard(phone, student.cardUid);
  }

  await pressTab('Dashboard');

  expect(screen.getByText('+2 unsent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '3 unsent' })).toBeOnTheScreen();
});

test('an offline start shows the cached counts and the last sync time', async () => {
  const phone = await openScanScreen();
  await scanCard(phone, AMARA.cardUid);
  await phone.setOnline(false);
  await advanceTime(600_000);

  await restartApp(phone);

  expect(screen.getByLabelText('Boarded: 1')).toBeOnTheScreen();
  expect(screen.getByText('Offline · last synced 07:30')).toBeOnTheScreen();
});

test('a new date offline starts from the cached roster with nobody boarded', async () => {
  const phone = await renderApp();
  await recordRemoteScan(phone, { cardUid: AMARA.cardUid });
  await phone.setOnline(false);

  jest.setSystemTime(new Date(2027, 0, 12, 7, 0));
  await advanceTime(60_000);

  expect(screen.getByLabelText('Remaining: 42')).toBeOnTheScreen();
});

test('pull-to-refresh reloads the card cache', async () => {
  const phone = await renderApp();
  findServerStudent(phone, AMARA).fullName = 'Aaliyah Okafor';

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(screen.getByText('Aaliyah Okafor')).toBeOnTheScreen();
});

test('an attendant without a bus is told to contact an admin', async () => {
  await renderApp({ login: 'unassignedAttendant' });

  expect(
    screen.getByText('No bus assigned today — contact your admin'),
  ).toBeOnTheScreen();
});

test('a skeleton shows until the counts arrive', async () => {
  const phone = createPhone();
  phone.server.overrideRoute('GET /dashboard', withholdResponse);

  await renderApp({ phone });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('"Try again" recovers from a refused request', async () => {
  const phone = createPhone();
  const restoreRoute = phone.server.overrideRoute('GET /dashboard', () =>
    createErrorResponse(403, 'bus_not_assigned'),
  );
  await renderApp({ phone });
  restoreRoute();

  await pressButton('Try again');

  expect(screen.getByLabelText('Boarded: 0')).toBeOnTheScreen();
});
