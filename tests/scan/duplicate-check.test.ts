import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { deriveId } from '../../dev/fake-server/fake-school';
import { CARD_UIDS } from '../../dev/school';
import {
  processCardRead,
  recordScan,
} from '../../src/redux/thunks/scan-thunks';
import { startHeadlessApp } from '../support/headless-app';
import { findServerStudent, recordRemoteScan } from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { SCAN_ROUTES } from '../support/test-server';

function reportRead(app, uid, action = 'board') {
  return app.store.dispatch(
    processCardRead(uid, { tripRef: app.tripRef, action }),
  );
}

describe('cool-down', () => {
  test('a card reported every 500 ms for 10 s makes one Drop and one sound', async () => {
    const { app, phone, server } = await startHeadlessApp();

    for (let readCount = 0; readCount <= 20; readCount += 1) {
      void reportRead(app, AMARA.cardUid, 'drop');
      await advanceTime(500);
    }

    expect(server.scans).toHaveLength(1);
    expect(phone.device.feedbackPlayer.playedSounds).toEqual(['success']);
  });

  test('a second read in the same tick is logged as "cooldown ignored"', async () => {
    const { app } = await startHeadlessApp();

    void reportRead(app, AMARA.cardUid);
    void reportRead(app, AMARA.cardUid);

    expect(app.state.logs.events[0].message).toBe(
      `cooldown ignored uid=${AMARA.cardUid}`,
    );
  });

  test('another card is read during the cool-down', async () => {
    const { app, server } = await startHeadlessApp();

    await Promise.all([
      reportRead(app, AMARA.cardUid),
      reportRead(app, MATEO.cardUid),
      advanceTime(),
    ]);

    expect(server.scans).toHaveLength(2);
  });

  test('a change of the device clock does not end the cool-down', async () => {
    const { app } = await startHeadlessApp();
    void reportRead(app, AMARA.cardUid);
    jest.setSystemTime(Date.now() + 60_000);

    void reportRead(app, AMARA.cardUid);

    expect(app.state.logs.events[0].message).toMatch('cooldown ignored');
  });
});

describe('a read is a duplicate and is not sent', () => {
  test.each(['board', 'drop'])('after an accepted %s', async action => {
    const { app, server } = await startHeadlessApp();
    await app.scanCard(AMARA.cardUid, action);

    const result = await app.scanCard(AMARA.cardUid, action);

    expect(result.outcome).toBe('duplicate');
    expect(server.getRequests(SCAN_ROUTES)).toHaveLength(1);
  });

  test.each([
    ['cached', AMARA.cardUid],
    ['uncached', CARD_UIDS.unknown],
  ])('after a queued Board of the same %s card', async (_kind, uid) => {
    const { app, phone } = await startHeadlessApp();
    await phone.setOnline(false);
    await app.scanCard(uid);

    const result = await app.scanCard(uid);

    expect(result.outcome).toBe('duplicate');
    expect(app.queue).toHaveLength(1);
  });

  test('after a restart without a connection', async () => {
    const { app, phone } = await startHeadlessApp();
    await app.scanCard(AMARA.cardUid);
    await phone.setOnline(false);
    await app.restartProcess();

    const result = await app.scanCard(AMARA.cardUid);

    expect(result.outcome).toBe('duplicate');
  });

  test('after a manual Board of the same student', async () => {
    const { app, server } = await startHeadlessApp();
    const rider = { studentId: deriveId(AMARA.rosterRef), cardUid: null };
    await app.runAction(
      recordScan({ tripRef: app.tripRef, action: 'board', rider }),
    );

    const result = await app.scanCard(AMARA.cardUid);

    expect(result.outcome).toBe('duplicate');
    expect(server.scans).toMatchObject([{ source: 'manual' }]);
  });

  test('after a Board on another phone', async () => {
    const { app, phone, server } = await startHeadlessApp();
    await recordRemoteScan(phone, { cardUid: AMARA.cardUid });

    const result = await app.scanCard(AMARA.cardUid);

    expect(result.outcome).toBe('duplicate');
    expect(server.getRequests(SCAN_ROUTES)).toEqual([]);
  });
});

describe('a read is sent', () => {
  test('after the first Board was undone', async () => {
    const { app } = await startHeadlessApp();
    await app.undoScan(await app.scanCard(AMARA.cardUid));

    const result = await app.scanCard(AMARA.cardUid);

    expect(result.outcome).toBe('success');
  });

  test('after the first Board failed', async () => {
    const { app, server } = await startHeadlessApp();
    const restoreRoute = server.overrideRoute(SCAN_ROUTES, () =>
      createErrorResponse(403, 'bus_not_assigned'),
    );
    await app.scanCard(AMARA.cardUid);
    restoreRoute();

    const result = await app.scanCard(AMARA.cardUid);

    expect(result.outcome).toBe('success');
  });

  test('after the card was reported unknown', async () => {
    const { app, server } = await startHeadlessApp();
    await app.scanCard(CARD_UIDS.unknown);

    await app.scanCard(CARD_UIDS.unknown);

    expect(server.scans).toHaveLength(2);
  });

  test('after the card of a boarded student was unlinked', async () => {
    const { app, phone } = await startHeadlessApp();
    await app.scanCard(AMARA.cardUid);
    findServerStudent(phone, AMARA).cardUid = null;
    await phone.emitEvent('card:changed');
    await advanceTime(1000);

    const result = await app.scanCard(AMARA.cardUid);

    expect(result.outcome).toBe('unknownCard');
  });

  test.each([
    ['another bus', { busId: deriveId('7') }],
    ['the other trip', { trip: 'evening' }],
  ])('after a Board in %s', async (_description, tripFields) => {
    const { app, phone, server } = await startHeadlessApp();
    await recordRemoteScan(phone, { cardUid: AMARA.cardUid, ...tripFields });

    await app.scanCard(AMARA.cardUid);

    expect(server.getRequests(SCAN_ROUTES)).toHaveLength(1);
  });
});
