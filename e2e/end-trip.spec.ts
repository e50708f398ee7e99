import { listLinkedStudents } from '../dev/school';
import {
  AMARA,
  openScanScreen,
  reconnectPhone,
  scanCard,
  skipCooldown,
} from './scan-helpers';
import { expect, test } from './support/fixtures';
import { getServiceDate } from './support/school-time';

async function tapCards(phone, students) {
  for (const { cardUid } of students) {
    await phone.tapCard(cardUid);
  }
}

test.beforeEach(({ phone }) => openScanScreen(phone));

test('after 48 Boards and 47 Drops offline, the trip ends only with the last student', async ({
  phone,
  api,
}) => {
  const students = [
    ...listLinkedStudents('12'),
    ...listLinkedStudents('7'),
  ].slice(0, 48);
  const [lastStudent, ...droppedStudents] = students;
  await phone.setAirplaneMode(true);
  await tapCards(phone, students);
  await phone.openTab('Drop');
  await skipCooldown(phone);
  await tapCards(phone, droppedStudents);

  await phone.pressButton('End trip');
  await phone.page.getByRole('checkbox').click();
  await expect(phone.getText('1 student still on bus')).toBeVisible();
  await expect(phone.getButton('End trip')).toBeDisabled();

  await phone.pressButton(`Got off: ${lastStudent.fullName}`);
  await phone.pressButton('I saw them get off');
  await phone.pressButton('End trip');
  await expect(phone.getText('The morning trip has ended')).toBeVisible();

  await reconnectPhone(phone);
  const { counts } = await api.get('/dashboard', {
    date: getServiceDate(),
    trip: 'morning',
  });
  expect(counts).toMatchObject({
    boarded: 40,
    onBusCount: 0,
    completedAt: expect.any(String),
  });
});

test('the holder of a card that was retired while offline stays on the bus list', async ({
  phone,
  api,
}) => {
  await phone.setAirplaneMode(true);
  const { items } = await api.get('/cards', { uid: AMARA.cardUid });
  await api.post(`/cards/${items[0].id}/retire`);
  await phone.advanceClock(5000);
  await scanCard(phone, AMARA.cardUid, 'Saved offline');

  await phone.setAirplaneMode(false);
  await expect(phone.getText('1 scan needs your attention')).toBeVisible();
  await phone.openTab('Drop');
  await phone.pressButton('End trip');

  await expect(phone.getButton('Got off: Amara Okafor')).toBeVisible();
});
