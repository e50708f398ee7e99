import { randomUUID } from 'node:crypto';
import { processCurrentTripRead } from '../../src/redux/thunks/scan-thunks';
import { startHeadlessApp } from '../support/headless-app';
import { createPhoneWithQueue, MORNING_TRIP } from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { SCAN_ROUTES, withholdResponse } from '../support/test-server';

const MAX_VALUE_BYTES = 1_500_000;

test('no stored value exceeds 1.5 MB with a full queue and 12,000 students', async () => {
  const phone = createPhoneWithQueue(2000);
  phone.server.overrideRoute(SCAN_ROUTES, withholdResponse);
  phone.server.store.cardsCache.students = Array.from(
    { length: 12_000 },
    (_, index) => ({
      id: randomUUID(),
      rosterRef: `R-${100_000 + index}`,
      fullName: 'Alexandra Montgomery',
      busId: MORNING_TRIP.busId,
      cardUid: index.toString(16).padStart(14, '0'),
    }),
  );

  const { app } = await startHeadlessApp(phone);

  const valueSizes = [...phone.device.storage.values.values()].map(
    value => value.length,
  );
  expect(app.state.cardCache.studentRows).toHaveLength(12_000);
  expect(Math.max(...valueSizes)).toBeLessThan(MAX_VALUE_BYTES);
});

test('a date change prunes the ledger but not the queue', async () => {
  const { app, phone } = await startHeadlessApp();
  await app.scanCard(AMARA.cardUid);
  await phone.setOnline(false);
  await app.scanCard(MATEO.cardUid);

  jest.setSystemTime(new Date(2027, 0, 13, 7, 0));
  await advanceTime(60_000);

  expect(app.state.scans.ledger.scansById).toEqual({});
  expect(app.queue).toHaveLength(1);
});

test('a read is stored when the app enters the background before the next frame', async () => {
  const { app, phone } = await startHeadlessApp();
  await phone.setOnline(false);
  const frameRequest = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockReturnValue(0);
  void app.store.dispatch(processCurrentTripRead(AMARA.cardUid));
  frameRequest.mockRestore();

  await phone.setAppState('background');

  const { queue } = JSON.parse(phone.device.storage.values.get('scans'));
  expect(queue.items).toMatchObject([{ cardUid: AMARA.cardUid }]);
});
