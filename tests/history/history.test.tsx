import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { deriveId } from '../../dev/fake-server/fake-school';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
} from '../support/render-app';
import { openScanScreen } from '../support/scan-helpers';
import { AMARA } from '../support/students';
import { advanceTime, TODAY } from '../support/test-clock';
import { respondWithItems, withholdResponse } from '../support/test-server';
import { buildSummary, openHistory, SERVER_ERROR } from './history-fixtures';

function getLastQuery(phone) {
  return phone.server.getRequests('GET /history').at(-1).query;
}

async function openHistoryWithUnsentScan() {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  await phone.tapCard(AMARA.cardUid);
  await pressTab('History');
  return phone;
}

test("requests the last 7 days of today's bus by default", async () => {
  const phone = await openHistory();

  expect(getLastQuery(phone)).toEqual({
    from: '2027-01-05',
    to: TODAY,
    busId: deriveId('12'),
  });
});

test('a preset changes the range', async () => {
  const phone = await openHistory();

  await pressControl('radio', '92 days');

  expect(getLastQuery(phone)).toMatchObject({ from: '2026-10-12', to: TODAY });
});

test('an early start date limits the range to 92 days', async () => {
  const phone = await openHistory();
  await pressButton('From: 5 Jan 2027');

  fireEvent.changeText(
    screen.getByLabelText('Date picker: From'),
    '2026-09-01',
  );
  await advanceTime();

  expect(getLastQuery(phone)).toMatchObject({
    from: '2026-09-01',
    to: '2026-12-01',
  });
  expect(
    screen.getByText('History shows up to 92 days at a time'),
  ).toBeOnTheScreen();
});

test.each([
  ['6 absent', { isClosed: true }],
  ['6 remaining', { isClosed: false }],
  ['Not started', { isClosed: false, present: 0 }],
])('shows "%s" for a trip with %j', async (expectedText, overrides) => {
  await openHistory({ summaries: [buildSummary(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('groups days by month, newest first', async () => {
  await openHistory({
    summaries: [buildSummary({ date: '2026-12-18' }), buildSummary()],
  });

  await pressControl('radio', '30 days');

  const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });
  expect(headings.map(heading => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

test("a month's percentage excludes open trips", async () => {
  await openHistory({
    summaries: [
      buildSummary({ date: TODAY, present: 1, isClosed: false }),
      buildSummary(),
    ],
  });

  expect(screen.getByText('40% present')).toBeOnTheScreen();
});

test('shows a skeleton until the first response', async () => {
  const phone = await renderApp();
  phone.server.overrideRoute('GET /history', withholdResponse);

  await pressTab('History');

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const phone = await renderApp();
  phone.server.overrideRoute('GET /history', () => SERVER_ERROR);
  await pressTab('History');
  phone.server.overrideRoute(
    'GET /history',
    respondWithItems([buildSummary()]),
  );

  await pressButton('Try again');

  expect(screen.getByText('4 present')).toBeOnTheScreen();
});

test('pull-to-refresh reloads the counts', async () => {
  const phone = await openHistory();
  phone.server.overrideRoute(
    'GET /history',
    respondWithItems([buildSummary({ present: 5 })]),
  );

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime();

  expect(screen.getByText('5 present')).toBeOnTheScreen();
});

test('shows cached days after a restart offline', async () => {
  const phone = await openHistory();
  await phone.setOnline(false);
  await advanceTime(100);
  await restartApp(phone);

  await pressTab('History');

  expect(screen.getByText('4 present')).toBeOnTheScreen();
  expect(screen.getByText('Offline · saved days only')).toBeOnTheScreen();
});

test('an uncached range offline is not reported as empty', async () => {
  const phone = await renderApp();
  await phone.setOnline(false);

  await pressTab('History');

  expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
});

test('lists a day whose only scan is still queued', async () => {
  await openHistoryWithUnsentScan();

  expect(
    screen.getByText('1 unsent scan is not counted yet'),
  ).toBeOnTheScreen();
});

test('counts a queued scan once it is uploaded', async () => {
  const phone = await openHistoryWithUnsentScan();

  await phone.setOnline(true);

  expect(await screen.findByText('1 present')).toBeOnTheScreen();
});

test('a card read sends no history request while History is hidden', async () => {
  const phone = await openHistory();
  await pressTab('Scan');

  await phone.tapCard(AMARA.cardUid);

  expect(phone.server.getRequests('GET /history')).toHaveLength(1);
});

test('an admin without a bus can choose one', async () => {
  const phone = await openHistory({ login: 'unassignedAdmin' });

  await pressButton(/change bus/);
  await pressControl('radio', /^Bus 7/);

  expect(getLastQuery(phone).busId).toBe(deriveId('7'));
});

test('an attendant without a bus today sees their earlier days', async () => {
  await openHistory({ login: 'unassignedAttendant' });

  expect(screen.getByText('4 present')).toBeOnTheScreen();
});

test('an attendant can neither export nor change the bus', async () => {
  await openHistory();

  expect(screen.queryByRole('button', { name: /CSV|change bus/ })).toBeNull();
});

test.each([
  ['kept', '\uFEFFdate,student'],
  ['dropped', 'date,student'],
])('the export has one BOM when decoding %s it', async (_, body) => {
  const phone = await openHistory({ login: 'admin' });
  phone.server.overrideRoute('GET /history/export', () => ({
    status: 200,
    body,
    headers: { 'content-type': 'text/csv' },
  }));

  await pressButton('Share as CSV');

  expect(phone.device.shareSheet.sharedFiles).toMatchObject([
    { mimeType: 'text/csv', content: '\uFEFFdate,student' },
  ]);
});

test('a failed export shows its reason', async () => {
  const phone = await openHistory({ login: 'admin' });
  await phone.setOnline(false);

  await pressButton('Share as CSV');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});
