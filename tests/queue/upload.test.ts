import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { completeTrip } from '../../src/redux/thunks/trip-thunks';
import { startHeadlessApp } from '../support/headless-app';
import { createPhoneWithQueue } from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import {
  loseResponse,
  SCAN_ROUTES,
  withholdResponse,
} from '../support/test-server';

const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';

function respondUnavailable() {
  return createErrorResponse(503, 'service_unavailable');
}

async function measureRetryDelays(handler) {
  const { app, server } = await startHeadlessApp();
  const requestTimes = [];
  server.overrideRoute(SCAN_ROUTES, (...parameters) => {
    requestTimes.push(Date.now());
    return handler(...parameters);
  });
  await app.scanCard(AMARA.cardUid);
  await advanceTime(20 * 60_000);
  return requestTimes
    .slice(1)
    .map((time, index) => (time - requestTimes[index]) / 1000);
}

test.each([
  ['a 503', respondUnavailable],
  ['a 408', () => createErrorResponse(408, 'service_unavailable')],
  ['a 429', () => createErrorResponse(429, 'too_many_attempts')],
  ['a timeout', withholdResponse],
  ['a 200 with an HTML body', () => ({ status: 200, body: PORTAL_PAGE })],
  ['a 403 with an HTML body', () => ({ status: 403, body: PORTAL_PAGE })],
  ['a 401 with an HTML body', () => ({ status: 401, body: PORTAL_PAGE })],
  ['a 204 without a body', () => ({ status: 204, body: '' })],
  [
    'JSON without the scan id',
    () => ({ status: 200, body: { scan: { id: 'other' } } }),
  ],
])('%s leaves the scan pending', async (_description, handler) => {
  const { app, server } = await startHeadlessApp();
  server.overrideRoute(SCAN_ROUTES, handler);

  await app.scanCard(AMARA.cardUid);
  await advanceTime(10_000);

  expect(app.shownResult.outcome).toBe('queued');
  expect(app.queue).toMatchObject([{ syncState: 'pending' }]);
});

test('a lost response is resent with the same id', async () => {
  const { app, server } = await startHeadlessApp();
  const restoreRoute = server.overrideRoute(SCAN_ROUTES, loseResponse);
  await app.scanCard(AMARA.cardUid);

  restoreRoute();
  await advanceTime(30_000);

  expect(app.queue).toEqual([]);
  expect(server.scans).toHaveLength(1);
});

test('a restart during a send uploads the scan once', async () => {
  const { app, server } = await startHeadlessApp();
  const restoreRoute = server.overrideRoute(SCAN_ROUTES, withholdResponse);
  const { id } = await app.scanCard(AMARA.cardUid);
  restoreRoute();

  await app.restartProcess();

  expect(server.scans).toMatchObject([{ id }]);
});

test('only one request is in flight', async () => {
  const { app, server } = await startHeadlessApp();
  server.overrideRoute(SCAN_ROUTES, withholdResponse);

  await app.scanCard(AMARA.cardUid);
  await app.scanCard(MATEO.cardUid);

  expect(server.getRequests(SCAN_ROUTES)).toHaveLength(1);
});

test('a backlog is sent in batches of at most 200', async () => {
  const { server } = await startHeadlessApp(createPhoneWithQueue(450));

  const batchSizes = server
    .getRequests(SCAN_ROUTES)
    .map(({ body }) => body.scans.length);

  expect(batchSizes).toEqual([200, 200, 50]);
});

test('scans, voids and trip completions are sent in the order they were made', async () => {
  const { app, phone, server } = await startHeadlessApp();
  await phone.setOnline(false);
  const undoneScan = await app.scanCard(AMARA.cardUid);
  await app.undoScan(undoneScan);
  await app.scanCard(MATEO.cardUid);
  await app.scanCard(MATEO.cardUid, 'drop');
  await app.runAction(completeTrip(app.tripRef));

  await phone.setOnline(true);

  expect(
    server.getRequests(/^POST \/(scans|trip)/).map(({ route }) => route),
  ).toEqual([
    'POST /scans',
    `POST /scans/${undoneScan.id}/void`,
    'POST /scans/batch',
    'POST /trip-completions',
  ]);
});

test('one invalid scan of a batch fails alone', async () => {
  const { app, phone, server } = await startHeadlessApp();
  await phone.setOnline(false);
  await app.scanCard(AMARA.cardUid);
  await app.scanCard(MATEO.cardUid);
  server.overrideRoute(SCAN_ROUTES, ({ body }, getDefaultResponse) =>
    JSON.stringify(body).includes(AMARA.cardUid)
      ? createErrorResponse(422, 'validation_error')
      : getDefaultResponse(),
  );

  await phone.setOnline(true);

  expect(app.queue).toMatchObject([
    { cardUid: AMARA.cardUid, syncState: 'failed' },
  ]);
  expect(server.scans).toMatchObject([{ cardUid: MATEO.cardUid }]);
});

test('the retry delay doubles up to 30 s when there is no response', async () => {
  const delays = await measureRetryDelays(loseResponse);

  expect(delays.slice(0, 6)).toEqual([2, 4, 8, 16, 30, 30]);
});

test('the retry delay doubles up to 5 minutes after a 5xx', async () => {
  const delays = await measureRetryDelays(respondUnavailable);

  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test.each([
  ['a new scan', ({ app }) => app.scanCard(MATEO.cardUid)],
  ['a socket connection', ({ phone }) => phone.emitEvent('connect')],
  [
    'foreground',
    ({ phone }) =>
      phone.setAppState('background').then(() => phone.setAppState('active')),
  ],
  [
    'network return',
    ({ phone }) => phone.setOnline(false).then(() => phone.setOnline(true)),
  ],
])('%s skips the retry delay', async (_description, triggerRetry) => {
  const { app, phone, server } = await startHeadlessApp();
  const restoreRoute = server.overrideRoute(SCAN_ROUTES, respondUnavailable);
  await app.scanCard(AMARA.cardUid);
  await advanceTime(130_000);
  restoreRoute();

  await triggerRetry({ app, phone });

  expect(app.queue).toEqual([]);
});

test('a scan is sent within 30 s when the device wrongly reports no network', async () => {
  const { app, phone, server } = await startHeadlessApp();
  phone.device.networkMonitor.setConnected(false);
  await app.scanCard(AMARA.cardUid);

  await advanceTime(30_000);

  expect(server.scans).toHaveLength(1);
});
