import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pressTab,
  restartApp,
} from '../support/render-app';
import { openScanScreen, scanCard } from '../support/scan-helpers';
import { AMARA, MATEO } from '../support/students';

async function openLogsAfterScan({ isOnline = true } = {}) {
  const phone = await openScanScreen();
  phone.server.isReachable = isOnline;
  await scanCard(phone, AMARA.cardUid);
  await pressTab('Logs');
  return phone;
}

test.each([
  ['API', /^API/],
  ['NFC', /^NFC/],
  ['Errors', /Error/],
])(
  'the %s filter shows only matching events',
  async (filterName, expectedText) => {
    await openLogsAfterScan({ isOnline: false });

    await pressControl('radio', filterName);

    for (const row of screen.getAllByRole('listitem')) {
      expect(row).toHaveTextContent(expectedText);
    }
  },
);

test('the shared log has the UID but no name and no token', async () => {
  const { device } = await openLogsAfterScan();

  await pressButton('Share');

  const [{ content }] = device.shareSheet.sharedFiles;
  expect(content).toContain(AMARA.cardUid);
  expect(content).not.toMatch(/Amara|Okafor|Dana|Reyes/i);
  expect(content).not.toContain(device.tokenStore.token);
});

test('a failed share is reported', async () => {
  const { device } = await openLogsAfterScan();
  device.shareSheet.shouldFail = true;

  await pressButton('Share');

  expect(screen.getByText(/^Could not share/)).toBeOnTheScreen();
});

test('Clear empties the log after a confirmation', async () => {
  await openLogsAfterScan();
  await pressButton('Clear');

  await pressButton('Clear log');

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});

test('a double press on Clear leaves its confirmation open', async () => {
  await openLogsAfterScan();
  await pressButton('Clear');

  await pressButton('Close');

  expect(screen.getByText('Clear the debug log?')).toBeOnTheScreen();
});

test('cancelling Clear keeps the log', async () => {
  await openLogsAfterScan();
  await pressButton('Clear');

  await pressButton('Keep log');

  expect(screen.getByText(new RegExp(AMARA.cardUid))).toBeOnTheScreen();
});

test('the log survives a restart', async () => {
  await restartApp(await openLogsAfterScan());
  await pressTab('Logs');

  await pressControl('radio', 'NFC');

  expect(screen.getByText(new RegExp(AMARA.cardUid))).toBeOnTheScreen();
});

test('a new event is rendered only once Logs is focused again', async () => {
  const phone = await openLogsAfterScan();
  const message = `read uid=${MATEO.cardUid}`;
  await pressTab('Scan');

  await scanCard(phone, MATEO.cardUid);
  expect(
    screen.queryByText(message, { includeHiddenElements: true }),
  ).toBeNull();

  await pressTab('Logs');
  expect(screen.getByText(message)).toBeOnTheScreen();
});
