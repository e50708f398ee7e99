import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/render-app';
import {
  createPhoneWithQueue,
  getResultCard,
  openScanScreen,
} from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';
import { SCAN_ROUTES, withholdResponse } from '../support/test-server';

const ERROR_TITLE = 'Could not open your saved scans';

test.each([
  ['a failed read', storage => (storage.shouldFailReads = true)],
  ['invalid JSON', storage => storage.values.set('session', '{"client')],
  [
    'a newer format version',
    storage => storage.values.set('session', '{"_persist":{"version":2}}'),
  ],
])(
  '%s at start-up shows an error and writes nothing',
  async (_description, breakStorage) => {
    const phone = createPhoneWithQueue(1);
    const { storage } = phone.device;
    breakStorage(storage);
    const expectedValues = new Map(storage.values);

    await renderApp({ login: null, phone });
    await advanceTime(10_000);

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    expect(storage.values).toEqual(expectedValues);
  },
);

test('"Try again" after a failed read uploads the stored queue', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  await phone.tapCard(AMARA.cardUid);
  await advanceTime(100);
  screen.unmount();
  await phone.setOnline(true);
  phone.device.storage.shouldFailReads = true;
  await renderApp({ login: null, phone });
  phone.device.storage.shouldFailReads = false;

  await pressButton('Try again');
  await advanceTime();

  expect(phone.server.scans).toHaveLength(1);
});

test('a scan that the server accepts succeeds despite a failed write', async () => {
  const phone = await openScanScreen();
  phone.device.storage.shouldFailWrites = true;

  await phone.tapCard(AMARA.cardUid);

  expect(getResultCard().getByText('Boarded')).toBeOnTheScreen();
});

test('a card can be read again immediately after a failed write', async () => {
  const phone = await openScanScreen();
  await phone.setOnline(false);
  phone.device.storage.shouldFailWrites = true;
  await phone.tapCard(AMARA.cardUid);
  phone.device.storage.shouldFailWrites = false;

  await phone.tapCard(AMARA.cardUid);

  expect(getResultCard().getByText('Saved offline')).toBeOnTheScreen();
});

test('an unmounted app does not overwrite the queue of its successor', async () => {
  const phone = await openScanScreen();
  phone.server.overrideRoute(SCAN_ROUTES, withholdResponse);
  await phone.tapCard(AMARA.cardUid);
  await advanceTime(4000);
  screen.unmount();
  await openScanScreen({ login: null, phone });
  await phone.tapCard(MATEO.cardUid);

  // The first app's request times out, and the second app's does not yet.
  await advanceTime(5000);

  const { queue } = JSON.parse(phone.device.storage.values.get('scans'));
  expect(queue.items).toHaveLength(2);
});
