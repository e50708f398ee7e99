import { createErrorResponse } from '../../dev/fake-server/fake-api';
import { deriveId } from '../../dev/fake-server/fake-school';
import { CARD_UIDS } from '../../dev/school';
import {
  assignRefusedScan,
  dismissFailedItem,
} from '../../src/redux/thunks/correction-thunks';
import { signOut } from '../../src/redux/thunks/session-thunks';
import { startHeadlessApp } from '../support/headless-app';
import {
  buildCountsEvent,
  findServerStudent,
  recordRemoteScan,
} from '../support/scan-helpers';
import { AMARA, HANA, MATEO } from '../support/students';
import { SCAN_ROUTES } from '../support/test-server';

const UNKNOWN_CARD_LABEL = `Card ${CARD_UIDS.unknown}`;

async function scanOffline(uid, actions = ['board']) {
  const session = await startHeadlessApp();
  await session.phone.setOnline(false);
  for (const action of actions) {
    await session.app.scanCard(uid, action);
  }
  return session;
}

test('a student of another bus is listed', async () => {
  const { app } = await scanOffline(HANA.cardUid);

  expect(app.onBusNames).toEqual(['Hana Kobayashi']);
});

test('a queued uncached card is listed by its UID', async () => {
  const { app } = await scanOffline(CARD_UIDS.unknown);

  expect(app.onBusNames).toEqual([UNKNOWN_CARD_LABEL]);
});

test('a card that was shown as unknown is not listed', async () => {
  const { app } = await startHeadlessApp();

  await app.scanCard(CARD_UIDS.unknown);

  expect(app.onBusNames).toEqual([]);
});

test('a failed Board is listed', async () => {
  const { app, server } = await startHeadlessApp();
  server.overrideRoute(SCAN_ROUTES, () =>
    createErrorResponse(403, 'bus_not_assigned'),
  );

  await app.scanCard(AMARA.cardUid);

  expect(app.onBusNames).toEqual(['Amara Okafor']);
});

test('a Drop clears a Board that another phone dated in the future', async () => {
  const { app, phone } = await startHeadlessApp();
  await recordRemoteScan(phone, {
    cardUid: AMARA.cardUid,
    clockOffsetMs: 100_000,
  });

  await app.scanCard(AMARA.cardUid, 'drop');

  expect(app.onBusNames).toEqual([]);
});

describe('a scan that was shown as saved and is then refused', () => {
  test('keeps the holder of a retired card on the list', async () => {
    const { app, phone, server } = await scanOffline(AMARA.cardUid);
    findServerStudent(phone, AMARA).cardUid = null;
    server.store.cardsCache.retiredUids.push(AMARA.cardUid);

    await phone.setOnline(true);

    expect(app.queue).toMatchObject([{ lastError: 'card_retired' }]);
    expect(app.onBusNames).toEqual(['Amara Okafor']);
  });

  test('keeps the name of a student who was deactivated', async () => {
    const { app, phone, server } = await scanOffline(AMARA.cardUid);
    server.overrideRoute(SCAN_ROUTES, (_request, getDefaultResponse) => {
      const response = getDefaultResponse();
      Object.assign(response.body.scan, {
        status: 'rejected',
        reasonCode: 'student_inactive',
      });
      server.store.cardsCache.students = [];
      return response;
    });

    await phone.setOnline(true);

    expect(app.onBusNames).toEqual(['Amara Okafor']);
  });

  test('keeps an unknown card on the list', async () => {
    const { app, phone } = await scanOffline(CARD_UIDS.unknown);

    await phone.setOnline(true);

    expect(app.onBusNames).toEqual([UNKNOWN_CARD_LABEL]);
  });

  test('leaves the list, with its duplicate reads, when dismissed', async () => {
    const { app, phone } = await scanOffline(CARD_UIDS.unknown, [
      'board',
      'board',
    ]);
    await phone.setOnline(true);

    await app.runAction(dismissFailedItem(app.queue[0]));

    expect(app.onBusNames).toEqual([]);
  });

  test('leaves the queue if it was undone', async () => {
    const { app, phone } = await scanOffline(CARD_UIDS.unknown);
    await app.undoScan(app.shownResult);

    await phone.setOnline(true);

    expect(app.queue).toEqual([]);
  });

  test.each([
    [['board'], ['Amara Okafor']],
    [['board', 'drop'], []],
    [['board', 'drop', 'board'], ['Amara Okafor']],
  ])(
    'transfers the reads %j to the picked student',
    async (actions, expectedNames) => {
      const { app, phone } = await scanOffline(CARD_UIDS.unknown, actions);
      await phone.setOnline(true);

      await app.runAction(
        assignRefusedScan(app.queue[0], deriveId(AMARA.rosterRef)),
      );

      expect(app.queue).toEqual([]);
      expect(app.onBusNames).toEqual(expectedNames);
    },
  );
});

describe('a duplicate Board read', () => {
  test('outlasts an earlier Drop on another phone', async () => {
    const { app, phone } = await scanOffline(AMARA.cardUid);
    await recordRemoteScan(phone, {
      cardUid: AMARA.cardUid,
      action: 'drop',
      clockOffsetMs: -1000,
    });
    await app.scanCard(AMARA.cardUid);

    await phone.setOnline(true);

    expect(app.onBusNames).toEqual(['Amara Okafor']);
  });

  test('outlasts an Undo on another phone', async () => {
    const { app, phone, server } = await startHeadlessApp();
    const scan = await recordRemoteScan(phone, { cardUid: AMARA.cardUid });
    await app.scanCard(AMARA.cardUid);

    scan.voidedAt = new Date().toISOString();
    await phone.emitEvent('counts:update', buildCountsEvent(server, scan));

    expect(app.onBusNames).toEqual(['Amara Okafor']);
  });

  test('is cleared by a later Drop', async () => {
    const { app } = await scanOffline(AMARA.cardUid, [
      'board',
      'drop',
      'board',
      'drop',
    ]);

    expect(app.onBusNames).toEqual([]);
  });

  test('is cleared by an Undo of the Board on this phone', async () => {
    const { app } = await startHeadlessApp();
    const board = await app.scanCard(AMARA.cardUid);
    await app.scanCard(AMARA.cardUid);

    await app.undoScan(board);

    expect(app.onBusNames).toEqual([]);
  });

  test('after a Drop outlasts an Undo of an earlier read', async () => {
    const { app } = await scanOffline(AMARA.cardUid, ['board', 'board']);
    const earlierRead = app.shownResult;
    await app.scanCard(AMARA.cardUid, 'drop');
    await app.scanCard(AMARA.cardUid);

    await app.undoScan(earlierRead);

    expect(app.onBusNames).toEqual(['Amara Okafor']);
  });

  test('is discarded with its queued Board at sign-out', async () => {
    const { app, phone } = await scanOffline(AMARA.cardUid, ['board', 'board']);
    await app.runAction(signOut());
    await phone.setOnline(true);

    await app.signIn();

    expect(app.onBusNames).toEqual([]);
  });

  test('of a card that was relinked follows its new holder', async () => {
    const { app, phone } = await scanOffline(AMARA.cardUid, [
      'board',
      'drop',
      'board',
    ]);
    findServerStudent(phone, AMARA).cardUid = null;
    findServerStudent(phone, MATEO).cardUid = AMARA.cardUid;

    await phone.setOnline(true);

    expect(app.onBusNames).toEqual(['Mateo Alvarez']);
  });

  test('of an uncached card follows the student whom the server finds', async () => {
    const { app, phone } = await scanOffline(CARD_UIDS.unlinked, [
      'board',
      'board',
    ]);
    findServerStudent(phone, AMARA).cardUid = CARD_UIDS.unlinked;

    await phone.setOnline(true);

    expect(app.onBusNames).toEqual(['Amara Okafor']);
  });
});
