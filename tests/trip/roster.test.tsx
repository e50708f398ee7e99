import { fireEvent, screen } from '@testing-library/react-native';
import { deriveId } from '../../dev/fake-server/fake-school';
import { pressButton, pressControl, pressTab } from '../support/render-app';
import {
  getRecentScans,
  openScanScreen,
  recordRemoteScan,
  scanCard,
} from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';
import { advanceTime } from '../support/test-clock';

async function searchRoster(query) {
  await pressButton('No card?');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(100);
}

test('the roster counts each group', async () => {
  const phone = await openScanScreen();
  await scanCard(phone, AMARA.cardUid);
  await pressTab('Drop');
  await scanCard(phone, MATEO.cardUid);

  await pressButton('No card?');

  for (const name of ['Waiting 40', 'On bus 1', 'Dropped 1']) {
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  }
});

test('a student who boarded another bus is listed with that bus', async () => {
  const phone = await openScanScreen();
  await recordRemoteScan(phone, {
    cardUid: AMARA.cardUid,
    busId: deriveId('7'),
  });
  await pressButton('No card?');

  await pressControl('radio', 'On another bus 1');

  expect(screen.getByText('Boarded bus 7 at 07:30')).toBeOnTheScreen();
});

test('a manual Board is recorded offline on a phone without NFC', async () => {
  const phone = await openScanScreen();
  await phone.setNfcStatus('unsupported');
  await phone.setOnline(false);
  await pressButton('No card?');

  await pressButton('Board: Amara Okafor');
  await pressButton('Board without card');
  await pressButton('Back');

  expect(
    getRecentScans().getByText('Boarded · no card · saved offline'),
  ).toBeOnTheScreen();
});

test('a manual Drop is sent with the student id and no UID', async () => {
  const phone = await openScanScreen();
  await scanCard(phone, AMARA.cardUid);
  await searchRoster('amara');

  await pressButton('Drop: Amara Okafor');
  await pressButton('I saw them get off');

  expect(phone.server.scans[1]).toMatchObject({
    action: 'drop',
    studentName: 'Amara Okafor',
    cardUid: null,
  });
});

test('a cancelled confirmation records nothing', async () => {
  const phone = await openScanScreen();
  await pressButton('No card?');
  await pressButton('Board: Amara Okafor');

  await pressButton('Cancel');

  expect(phone.server.scans).toEqual([]);
});

test('search finds a student of another bus', async () => {
  await openScanScreen();

  await searchRoster('kobayashi');

  expect(
    screen.getByRole('button', { name: 'Board: Hana Kobayashi' }),
  ).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await openScanScreen();

  await searchRoster('zzzzzz');

  expect(screen.getByText('No student matches')).toBeOnTheScreen();
});
