import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pressTab,
  restartApp,
} from '../support/render-app';
import { openScanScreen } from '../support/scan-helpers';
import { AMARA } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { respondWithItems } from '../support/test-server';
import { buildServerScan, FRIDAY, openHistory } from './history-fixtures';

async function openFriday(scans) {
  const phone = await openHistory();
  phone.server.overrideRoute(
    `GET /history/${FRIDAY}/scans`,
    respondWithItems(scans),
  );
  await pressButton(/^Friday 8 January/);
  await advanceTime(100);
  return phone;
}

async function openToday() {
  await pressTab('History');
  await pressButton(/^Monday 11 January/);
}

test('a row shows the time, student, trip, action, UID and sync state', async () => {
  await openFriday([buildServerScan()]);

  expect(screen.getByRole('listitem')).toHaveTextContent(
    ['07:42:08', AMARA.fullName, 'Morning · Board', AMARA.cardUid, 'Sent'].join(
      '',
    ),
  );
});

test.each([
  ['no board recorded', { action: 'drop', noBoardRecorded: true }],
  ['No card', { cardUid: null }],
  ['Undone', { voidedAt: `${FRIDAY}T07:43:00` }],
  ['Already boarded', { status: 'duplicate' }],
  ['Card not linked', { status: 'unknown_card', studentName: null }],
  [
    'This card was reported lost',
    { status: 'rejected', reasonCode: 'card_retired' },
  ],
])('shows "%s" for a scan with %j', async (expectedText, overrides) => {
  await openFriday([buildServerScan(overrides)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Evening', { trip: 'evening' }],
  ['Flagged 1', { noBoardRecorded: true }],
])('the "%s" filter hides other scans', async (filterName, overrides) => {
  await openFriday([
    buildServerScan(),
    buildServerScan({ studentName: 'Ben Whitaker', ...overrides }),
  ]);

  await pressControl('radio', filterName);

  expect(screen.getByRole('listitem')).toHaveTextContent(/Ben Whitaker/);
});

test('lists a queued scan by name as pending', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  await phone.tapCard(AMARA.cardUid);

  await openToday();

  expect(screen.getByRole('listitem')).toHaveTextContent(
    /Amara Okafor.*Pending/,
  );
});

test('lists a scan once when both the phone and the server have it', async () => {
  const phone = await openScanScreen();
  await phone.tapCard(AMARA.cardUid);

  await openToday();

  expect(screen.getAllByRole('listitem')).toHaveLength(1);
});

test('a queued undo marks the cached row', async () => {
  const phone = await openScanScreen();
  await phone.tapCard(AMARA.cardUid);
  await openToday();
  await pressButton('Back');
  await pressTab('Scan');
  await phone.setOnline(false);
  await pressButton('Undo');

  await openToday();

  expect(screen.getByRole('listitem')).toHaveTextContent(/Undone.*Pending/);
});

test('shows cached scans after a restart offline', async () => {
  const phone = await openFriday([buildServerScan()]);
  await phone.setOnline(false);
  await restartApp(phone);
  await pressTab('History');

  await pressButton(/^Friday 8 January/);

  expect(screen.getByText(AMARA.fullName)).toBeOnTheScreen();
});

test('sign-out clears the stored history', async () => {
  const phone = await openFriday([buildServerScan()]);
  phone.server.overrideRoute('GET /me', () => ({
    status: 401,
    body: { code: 'invalid_token', message: 'Session revoked' },
  }));

  await phone.emitEvent('cache:invalidated');
  await advanceTime(2000);

  expect(JSON.parse(phone.device.storage.values.get('history'))).toMatchObject({
    tripSummaries: [],
    scanDays: [],
  });
});
