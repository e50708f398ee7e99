import { BUSES } from '../../dev/fake-server/fake-school';
import { selectTripCounts } from '../../src/redux/selectors/count-selectors';
import { signOut } from '../../src/redux/thunks/session-thunks';
import { startHeadlessApp } from '../support/headless-app';
import { buildCountsEvent, recordRemoteScan } from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';
import { advanceTime, TODAY } from '../support/test-clock';

describe('events', () => {
  test('counts:update puts the student on the bus list', async () => {
    const { app, phone } = await startHeadlessApp();

    await recordRemoteScan(phone, { cardUid: AMARA.cardUid });

    expect(app.onBusNames).toEqual(['Amara Okafor']);
  });

  test('older counts do not replace newer ones', async () => {
    const { app, phone, server } = await startHeadlessApp();
    await app.scanCard(AMARA.cardUid);
    const olderEvent = buildCountsEvent(server, server.scans[0]);
    await advanceTime(1000);
    await app.scanCard(MATEO.cardUid);

    await phone.emitEvent('counts:update', olderEvent);

    expect(selectTripCounts(app.state, app.tripRef).boarded).toBe(2);
  });

  test.each([true, false])(
    'a late event does not clear a void when isReachable is %s',
    async isReachable => {
      const { app, phone, server } = await startHeadlessApp();
      const result = await app.scanCard(AMARA.cardUid);
      const olderEvent = buildCountsEvent(server, server.scans[0]);
      server.isReachable = isReachable;
      await app.undoScan(result);

      await phone.emitEvent('counts:update', olderEvent);

      expect(app.onBusNames).toEqual([]);
    },
  );

  test('a late event does not turn an accepted scan into a duplicate', async () => {
    const { app, phone, server } = await startHeadlessApp();
    await app.scanCard(AMARA.cardUid);
    const olderScan = { ...server.scans[0], status: 'duplicate' };

    await phone.emitEvent('counts:update', buildCountsEvent(server, olderScan));

    expect(app.shownResult.outcome).toBe('success');
  });

  test('a burst of card:changed events refetches the card cache once', async () => {
    const { phone, server } = await startHeadlessApp();
    server.requests = [];

    await phone.emitEvent('card:changed');
    await phone.emitEvent('card:changed');
    await advanceTime(1000);

    expect(server.requests).toMatchObject([{ route: 'GET /cards-cache' }]);
  });

  test.each(['connect', 'cache:invalidated'])(
    '%s refetches the profile, the dashboard and the card cache',
    async eventName => {
      const { phone, server } = await startHeadlessApp();
      server.requests = [];

      await phone.emitEvent(eventName);
      await advanceTime(1000);

      expect(server.requests.map(({ route }) => route)).toEqual([
        'GET /me',
        'GET /dashboard',
        'GET /cards-cache',
      ]);
    },
  );

  test('a 304 response keeps the card cache', async () => {
    const { app, phone, server } = await startHeadlessApp();
    const expectedRows = app.state.cardCache.studentRows;
    server.overrideRoute('GET /cards-cache', () => ({ status: 304, body: '' }));

    await phone.emitEvent('connect');

    expect(app.state.cardCache.studentRows).toBe(expectedRows);
  });
});

describe('connection', () => {
  test('the socket reconnects with the new bus after a reassignment', async () => {
    const { phone, server } = await startHeadlessApp();
    const [, bus] = BUSES;
    server.overrideFields('GET /me', {
      assignments: [
        { id: 'new', bus, busId: bus.id, startDate: TODAY, endDate: TODAY },
      ],
    });

    await phone.emitEvent('cache:invalidated');
    await advanceTime(1000);

    expect(server.sockets[0].sentCredentials.at(-1).busId).toBe(bus.id);
  });

  test('the socket retries after a temporary refusal', async () => {
    const { server } = await startHeadlessApp();
    server.socketRefusalCode = 'service_unavailable';
    server.sockets[0].disconnect('io server disconnect');
    await advanceTime(5000);

    server.socketRefusalCode = null;
    await advanceTime(30_000);

    expect(server.sockets[0].isConnected).toBe(true);
  });

  test('a socket refused for a disabled account signs the user out', async () => {
    const { app, server } = await startHeadlessApp();
    server.socketRefusalCode = 'account_disabled';

    server.sockets[0].disconnect('io server disconnect');
    await advanceTime(1000);

    expect(app.state.session.signOutReason).toBe('account_disabled');
  });

  test('sign-out closes the socket', async () => {
    const { app, server } = await startHeadlessApp();

    await app.runAction(signOut());

    expect(server.sockets[0].active).toBe(false);
  });
});
