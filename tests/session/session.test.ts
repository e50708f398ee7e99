import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { deriveId } from '../../dev/fake-server/fake-school';
import { getLogin } from '../../dev/school';
import { refreshCardData } from '../../src/redux/thunks/refresh-thunks';
import { signOut } from '../../src/redux/thunks/session-thunks';
import { startHeadlessApp } from '../support/headless-app';
import { AMARA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { createPhone } from '../support/test-phone';
import { SCAN_ROUTES } from '../support/test-server';

const DAY_MS = 24 * 60 * 60_000;

function getStoredText(phone) {
  return [...phone.device.storage.values.values()].join();
}

async function scanWithRevokedToken({ app, server }, uid) {
  const restoreRoute = server.overrideRoute(SCAN_ROUTES, () =>
    createErrorResponse(401, 'invalid_token'),
  );
  await app.scanCard(uid);
  restoreRoute();
}

/** Requests the card cache, and has `getResponse` answer it 7 s later. */
async function startSlowRequest({ app, server }, getResponse) {
  const restoreRoute = server.overrideRoute(
    'GET /cards-cache',
    async (_request, getDefaultResponse) => {
      await new Promise(resolve => setTimeout(resolve, 7000));
      return getResponse(getDefaultResponse);
    },
  );
  void app.store.dispatch(refreshCardData());
  await advanceTime();
  restoreRoute();
}

test('a 401 signs the user out and keeps the queue', async () => {
  const session = await startHeadlessApp();

  await scanWithRevokedToken(session, AMARA.cardUid);

  expect(session.app.state.session.signOutReason).toBe('session_expired');
  expect(session.app.queue).toMatchObject([{ syncState: 'pending' }]);
});

test('the next user uploads a kept scan under its original staffId', async () => {
  const session = await startHeadlessApp();
  await scanWithRevokedToken(session, AMARA.cardUid);

  await session.app.signIn('secondAttendant');

  expect(session.server.scans).toMatchObject([
    { staffId: deriveId(getLogin('attendant').email) },
  ]);
});

test('a 401 removes the token and every stored name', async () => {
  const session = await startHeadlessApp();
  await session.app.scanCard(AMARA.cardUid);

  await scanWithRevokedToken(session, MATEO.cardUid);

  expect(session.phone.device.tokenStore.token).toBeNull();
  expect(getStoredText(session.phone)).not.toMatch(/Amara|Mateo|Dana/);
});

test.each([
  ['a sign-out', session => session.app.runAction(signOut())],
  ['a 401', session => scanWithRevokedToken(session, AMARA.cardUid)],
])('%s deletes the picked and shared files', async (_cause, endSession) => {
  const phone = createPhone();
  const deleteFiles = jest.spyOn(phone.services, 'deleteTemporaryFiles');
  const session = await startHeadlessApp(phone);

  await endSession(session);

  expect(deleteFiles).toHaveBeenCalledTimes(1);
});

test('a failed file deletion at sign-out is logged', async () => {
  const phone = createPhone();
  jest
    .spyOn(phone.services, 'deleteTemporaryFiles')
    .mockRejectedValue(new Error('EIO'));
  const { app } = await startHeadlessApp(phone);

  await app.runAction(signOut());

  expect(app.state.logs.events).toContainEqual(
    expect.objectContaining({ message: 'temporary file deletion failed' }),
  );
});

test('the token is stored only in the keychain', async () => {
  const { phone } = await startHeadlessApp();

  expect(getStoredText(phone)).not.toContain(phone.device.tokenStore.token);
});

test('a keychain read error requires a sign-in and keeps the queue', async () => {
  const { app, phone } = await startHeadlessApp();
  await phone.setOnline(false);
  await app.scanCard(AMARA.cardUid);
  phone.device.tokenStore.shouldFailReads = true;

  await app.restartProcess();

  expect(app.state.session.profile).toBeNull();
  expect(app.queue).toHaveLength(1);
});

test('a response that arrives after sign-out restores no name', async () => {
  const session = await startHeadlessApp();
  await startSlowRequest(session, getDefaultResponse => getDefaultResponse());

  await session.app.runAction(signOut());
  await advanceTime(5000);

  expect(getStoredText(session.phone)).not.toContain('Amara');
});

test('a late 401 for the previous token does not sign out the next user', async () => {
  const session = await startHeadlessApp();
  await startSlowRequest(session, () =>
    createErrorResponse(401, 'invalid_token'),
  );
  await session.app.runAction(signOut());

  await session.app.signIn('secondAttendant');
  await advanceTime(5000);

  expect(session.app.state.session.profile).not.toBeNull();
});

test.each([
  [DAY_MS - 60_000, 0],
  [DAY_MS, 1],
])(
  'foreground after %i ms makes %i token refreshes',
  async (elapsedMs, expectedCount) => {
    const { phone, server } = await startHeadlessApp();
    await phone.setAppState('background');
    jest.setSystemTime(Date.now() + elapsedMs);

    await phone.setAppState('active');

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(
      expectedCount,
    );
  },
);

test('a scan carries the clock offset from serverTime', async () => {
  const { app, phone, server } = await startHeadlessApp();
  const serverTime = new Date(Date.now() + 100_000).toISOString();
  server.overrideFields('GET /me', { serverTime });
  await phone.emitEvent('connect');

  await app.scanCard(AMARA.cardUid);

  expect(server.getRequests(SCAN_ROUTES)[0].body.clockOffsetMs).toBe(100_000);
});
