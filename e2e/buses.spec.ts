import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { getLinkedStudent, OTHER_BUS_STUDENT } from '../dev/school';
import { expect, test } from './support/fixtures';
import { getServiceDate } from './support/school-time';

const AMARA = getLinkedStudent('Amara Okafor');
const POLLING_INTERVAL_MS = 15_000;

async function openBuses(phone) {
  await phone.signIn('unassignedAdmin');
  await phone.openMoreEntry('Buses');
}

function getScanResult(phone) {
  return phone.page.getByRole('region', { name: 'Scan result' });
}

test('a substitute assigned for today scans without signing in again', async ({
  phone,
  createPhone,
}) => {
  const substitutePhone = await createPhone();
  await substitutePhone.signIn('unassignedAttendant');
  await expect(substitutePhone.getText(/^No bus assigned today/)).toBeVisible();

  await openBuses(phone);
  await phone.pressButton(/^Bus 12/);
  await phone.pressButton('Assign');
  await phone.getTab('Substitute').click();
  await phone.pressButton(/^Attendant:/);
  await phone.selectOption(/Jamie Novak/);
  await phone.pressButton('Assign');
  await expect(phone.getText('Substitute today')).toBeVisible();

  await expect(substitutePhone.getText('Still waiting')).toBeVisible();
  await substitutePhone.openTab('Scan');
  await substitutePhone.tapCard(AMARA.cardUid);
  await expect(getScanResult(substitutePhone)).toContainText('Boarded');
  await expect(getScanResult(substitutePhone)).toContainText(AMARA.fullName);
});

test('the queued scans of a replaced attendant still upload', async ({
  phone,
  createPhone,
  api,
}) => {
  const attendantPhone = await createPhone();
  await attendantPhone.signIn('attendant');
  await expect(attendantPhone.getText('Still waiting')).toBeVisible();
  await attendantPhone.openTab('Scan');
  await attendantPhone.setAirplaneMode(true);
  await attendantPhone.tapCard(AMARA.cardUid);
  await expect(getScanResult(attendantPhone)).toContainText('Saved offline');

  await openBuses(phone);
  await phone.pressButton(/^Bus 12/);
  await phone.pressButton('End assignment: Dana Reyes');
  await phone.pressButton('End assignment');
  await expect(phone.getText('Assignment ended')).toBeVisible();
  await attendantPhone.setAirplaneMode(false);

  await expect(attendantPhone.getText(/^No bus assigned today/)).toBeVisible();
  const busId = (await api.findBus()).id;
  await expect
    .poll(() => api.get(`/history/${getServiceDate()}/scans`, { busId }))
    .toMatchObject({
      items: [{ studentName: AMARA.fullName, status: 'accepted' }],
    });
});

test('the attention alert names the child who was not dropped', async ({
  phone,
  api,
}) => {
  const { cardUid, fullName } = OTHER_BUS_STUDENT;
  const boardedAt = subMinutes(new Date(), 60);
  await api.recordScans([
    { cardUid, scannedAt: boardedAt },
    { cardUid: AMARA.cardUid, scannedAt: boardedAt },
    {
      cardUid: AMARA.cardUid,
      action: 'drop',
      scannedAt: subMinutes(new Date(), 41),
    },
  ]);

  await phone.signIn('unassignedAdmin');

  const alert = phone.getButton(/^Bus 12.*1 still on bus/).getByRole('alert');
  await expect(alert).toHaveText(fullName);
});

test('ending yesterday’s unfinished trip clears the alert', async ({
  phone,
  api,
}) => {
  await api.recordScans([
    {
      cardUid: AMARA.cardUid,
      serviceDate: getServiceDate(-1),
      trip: 'evening',
      scannedAt: subHours(new Date(), 15),
    },
  ]);
  await phone.signIn('unassignedAdmin');

  await phone.pressButton(/^Bus 12.*Yesterday evening/);
  await phone.pressButton('End trip: Yesterday evening');
  await phone.pressButton(`Got off: ${AMARA.fullName}`);
  await phone.pressButton('I saw them get off');
  await phone.page.getByRole('checkbox').click();
  await phone.pressButton('End trip');
  await expect(phone.getButton('Edit bus')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getText(/^Hello/)).toBeVisible();
  await expect(phone.getText('Needs attention')).toBeHidden();
});

test('Buses shows another bus’s scan while it is open', async ({
  phone,
  api,
}) => {
  await openBuses(phone);
  await expect(phone.getButton(/^Bus 7/)).toContainText('No scans yet');

  await api.recordScans([{ cardUid: OTHER_BUS_STUDENT.cardUid }], '7');
  await phone.advanceClock(POLLING_INTERVAL_MS);

  await expect(phone.getButton(/^Bus 7/)).toContainText('1 on bus');
});
