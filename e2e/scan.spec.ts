import { CARD_UIDS, listLinkedStudents } from '../dev/school';
import {
  AMARA,
  getResultCard,
  MATEO,
  openScanScreen,
  reconnectPhone,
  scanCard,
  skipCooldown,
} from './scan-helpers';
import { expect, test } from './support/fixtures';
import { getServiceDate } from './support/school-time';

const GREEN = 'rgb(98, 194, 104)';
const AMBER = 'rgb(255, 181, 46)';
const GREY = 'rgb(75, 80, 76)';
const RED = 'rgb(201, 38, 38)';
const SCAN_URLS = /\/scans(\/batch)?$/;

function listStoredScans(runSql) {
  return runSql(
    'SELECT id, card_uid, status FROM scans WHERE service_date = $1 ORDER BY occurred_at',
    [getServiceDate()],
  );
}

function getScanRequests(phone) {
  return phone.requests.filter(request => request.startsWith('POST /scans'));
}

function expectCardColor(phone, color) {
  return expect(getResultCard(phone)).toHaveCSS('background-color', color);
}

test.beforeEach(({ phone }) => openScanScreen(phone));

test('a linked card gives a green result and raises the boarded count', async ({
  phone,
}) => {
  await scanCard(
    phone,
    AMARA.cardUid,
    /Amara Okafor.*BOARD.*MORNING.*\d\d:\d\d:\d\d/,
  );

  await expectCardColor(phone, GREEN);
  await expect(phone.getText('1 of 42 boarded')).toBeVisible();
});

test('a card left on the reader is only logged as "cooldown ignored"', async ({
  phone,
}) => {
  await phone.holdCard(AMARA.cardUid, 2000);

  await phone.openTab('Logs');

  await expect(phone.getText(/cooldown ignored/).first()).toBeVisible();
  expect(getScanRequests(phone)).toHaveLength(1);
});

test('a second Board is grey, sends nothing and leaves the counts', async ({
  phone,
}) => {
  await scanCard(phone, AMARA.cardUid, 'Boarded');
  await skipCooldown(phone);

  await scanCard(phone, AMARA.cardUid, /Already boarded at \d\d:\d\d/);

  await expectCardColor(phone, GREY);
  await expect(phone.getText('1 of 42 boarded')).toBeVisible();
  expect(getScanRequests(phone)).toHaveLength(1);
});

test('two scans in airplane mode are amber and count once the network returns', async ({
  phone,
}) => {
  await phone.setAirplaneMode(true);
  for (const student of [AMARA, MATEO]) {
    await scanCard(phone, student.cardUid, 'Saved offline');
    await expectCardColor(phone, AMBER);
  }
  await phone.openTab('Dashboard');
  await expect(phone.getButton('2 unsent')).toBeVisible();

  await reconnectPhone(phone);

  await expect(phone.getField('Boarded: 2')).toBeVisible();
});

test('a queued scan survives a force-close and is stored once', async ({
  phone,
  page,
  runSql,
}) => {
  await page.route(SCAN_URLS, route => route.abort());
  const firstRequest = page.waitForRequest(SCAN_URLS);
  await scanCard(phone, AMARA.cardUid, 'Saved offline');
  const { id } = (await firstRequest).postDataJSON();
  await page.goto('about:blank');
  await page.unroute(SCAN_URLS);

  await phone.openApp();

  await expect(phone.getButton('Synced')).toBeVisible();
  expect(await listStoredScans(runSql)).toMatchObject([{ id }]);
});

test('an unregistered card is red and appears in the raw scans', async ({
  phone,
}) => {
  await scanCard(phone, CARD_UIDS.unknown, 'Card not linked to a student');
  await expectCardColor(phone, RED);

  await phone.openTab('History');
  await phone.getText('Today').click();

  await expect(phone.getText('Unknown card')).toBeVisible();
  await expect(phone.getText(CARD_UIDS.unknown)).toBeVisible();
});

test('20 taps show their names while the server is silent, and all arrive later', async ({
  phone,
  page,
  runSql,
}) => {
  const students = listLinkedStudents().slice(0, 20);
  let isServerSilent = true;
  await page.route(SCAN_URLS, route =>
    isServerSilent ? undefined : route.continue(),
  );

  for (const { cardUid, fullName } of students) {
    await phone.tapCard(cardUid);
    // One read of the common parent, because the name moves to the card after a frame.
    const resultArea = page.getByTestId('result-placeholder').locator('..');
    expect(await resultArea.textContent()).toContain(fullName);
  }
  isServerSilent = false;

  await expect
    .poll(() => listStoredScans(runSql), { timeout: 30_000 })
    .toMatchObject(
      students.map(({ cardUid }) => ({
        card_uid: cardUid,
        status: 'accepted',
      })),
    );
});

test('a lost response leaves one accepted row', async ({
  phone,
  page,
  runSql,
}) => {
  await page.route(
    SCAN_URLS,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await scanCard(phone, AMARA.cardUid, 'Boarded');

  await expect.poll(() => getScanRequests(phone)).toHaveLength(2);
  await expect(phone.getButton('Synced')).toBeVisible();
  expect(await listStoredScans(runSql)).toMatchObject([{ status: 'accepted' }]);
});

test('a scan made while the server is down arrives after its restart', async ({
  phone,
  server,
  runSql,
}) => {
  await server.stop();
  await scanCard(phone, AMARA.cardUid, 'Saved offline');

  await server.start();

  await expect
    .poll(() => listStoredScans(runSql), { timeout: 40_000 })
    .toHaveLength(1);
});

test('after a 401, the next user uploads the scan under the first user', async ({
  phone,
  runSql,
}) => {
  await phone.setAirplaneMode(true);
  await scanCard(phone, AMARA.cardUid, 'Saved offline');
  await runSql('UPDATE staff_sessions SET revoked_at = now()');
  await phone.setAirplaneMode(false);

  await phone.signIn('bus7Attendant');

  await expect(phone.getButton('Synced')).toBeVisible();
  const authors = await runSql(
    'SELECT display_name FROM scans JOIN staff ON staff.id = staff_id WHERE service_date = $1',
    [getServiceDate()],
  );
  expect(authors).toEqual([{ display_name: 'Dana Reyes' }]);
});
