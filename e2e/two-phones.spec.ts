import { OTHER_BUS_STUDENT } from '../dev/school';
import {
  AMARA,
  getRecentScans,
  openScanScreen,
  reconnectPhone,
  scanCard,
  skipCooldown,
} from './scan-helpers';
import { expect, test } from './support/fixtures';
import { getServiceDate } from './support/school-time';

async function fetchCounts(api, busNumber) {
  const bus = await api.findBus(busNumber);
  const query = { busId: bus.id, date: getServiceDate(), trip: 'morning' };
  return (await api.get('/dashboard', query)).counts;
}

async function expectDashboardText(phone, expectedText) {
  await phone.openTab('Dashboard');
  await expect(phone.getText(expectedText)).toBeVisible();
  await phone.openTab('Scan');
}

test('a Board on one phone is named on the other, where that card is a duplicate', async ({
  phone,
  createPhone,
}) => {
  const otherPhone = await createPhone();
  await openScanScreen(otherPhone, 'secondAttendant');
  await openScanScreen(phone);

  await phone.tapCard(AMARA.cardUid);

  await expect(getRecentScans(otherPhone)).toContainText('Amara Okafor');
  await scanCard(otherPhone, AMARA.cardUid, 'Already boarded');
  expect(otherPhone.requests).not.toContain('POST /scans');
});

test('a late "Not riding" leaves the student present once, on their own bus', async ({
  phone,
  createPhone,
  api,
}) => {
  const bus7Phone = await createPhone();
  await openScanScreen(bus7Phone, 'bus7Attendant');
  await openScanScreen(phone);
  await scanCard(phone, OTHER_BUS_STUDENT.cardUid, 'Rides bus 7');
  await expect(bus7Phone.getText('1 of 40 boarded')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.pressButton('Not riding');
  await scanCard(bus7Phone, OTHER_BUS_STUDENT.cardUid, 'Already boarded');

  await reconnectPhone(phone);

  expect(await fetchCounts(api, '7')).toMatchObject({
    boarded: 1,
    onBusCount: 1,
  });
  expect(await fetchCounts(api, '12')).toMatchObject({
    boarded: 0,
    onBusCount: 0,
  });
  await expectDashboardText(bus7Phone, '1 on the bus now');
  await expectDashboardText(phone, 'Nobody on the bus');
});

test('phones with clocks 100 s apart agree with the server after every step', async ({
  phone,
  createPhone,
  api,
}) => {
  const otherPhone = await createPhone();
  await phone.setClockOffset(50_000);
  await otherPhone.setClockOffset(-50_000);
  await openScanScreen(phone);
  await openScanScreen(otherPhone, 'secondAttendant');

  async function expectOnBusCount(onBusCount, expectedText) {
    await expectDashboardText(phone, expectedText);
    await expectDashboardText(otherPhone, expectedText);
    expect(await fetchCounts(api, '12')).toMatchObject({
      boarded: 1,
      onBusCount,
    });
  }

  await scanCard(phone, AMARA.cardUid, 'Boarded');
  await expectOnBusCount(1, '1 on the bus now');

  await otherPhone.openTab('Drop');
  await scanCard(otherPhone, AMARA.cardUid, 'Dropped');
  await expectOnBusCount(0, 'Nobody on the bus');

  await skipCooldown(phone);
  await scanCard(phone, AMARA.cardUid, 'Already boarded');
  await phone.pressButton('Back on the bus');
  await expectOnBusCount(1, '1 on the bus now');
});

test('a duplicate Board offline outlasts an earlier Drop on the other phone', async ({
  phone,
  createPhone,
}) => {
  const otherPhone = await createPhone();
  await openScanScreen(otherPhone, 'secondAttendant');
  await otherPhone.openTab('Drop');
  await openScanScreen(phone);
  await scanCard(phone, AMARA.cardUid, 'Boarded');
  await phone.setAirplaneMode(true);
  await scanCard(otherPhone, AMARA.cardUid, 'Dropped');
  await phone.advanceClock(5000);
  await scanCard(phone, AMARA.cardUid, 'Already boarded');

  await reconnectPhone(phone);
  await expect(getRecentScans(phone)).toContainText('Dropped');
  await phone.openTab('Drop');
  await phone.pressButton('End trip');

  await expect(phone.getButton('Got off: Amara Okafor')).toBeVisible();
});
