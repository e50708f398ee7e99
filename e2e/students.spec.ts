import { openStudent } from './card-helpers';
import { AMARA } from './scan-helpers';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.signIn('admin'));

test('an added student is ready for a card', async ({ phone }) => {
  await phone.openMoreEntry('Cards & Students');
  await phone.pressButton('Add student');
  await phone.getField('Full name').fill('Zoë Abara');
  await phone.getField('Roster number').fill(' R-9001 ');
  await phone.pressButton(/^Bus:/);
  await phone.selectOption(/Bus 7/);
  await phone.pressButton('Save');

  await expect(phone.getText('R-9001 · Bus 7, Old Town')).toBeVisible();
  await expect(phone.getButton('Link card')).toBeEnabled();
});

test('a student moves to another bus', async ({ phone }) => {
  await openStudent(phone, AMARA.fullName);
  await phone.pressButton('Edit student');
  await phone.pressButton(/^Bus:/);
  await phone.selectOption(/Bus 4/);
  await phone.pressButton('Save');

  await expect(phone.getText('R-1015 · Bus 4, Hillcrest')).toBeVisible();
});

test('a deactivated student can be found and reactivated', async ({
  phone,
  api,
}) => {
  await openStudent(phone, AMARA.fullName);
  await phone.pressButton('Edit student');
  await phone.pressButton(/^Deactivate student/);
  await phone.pressButton('Deactivate');
  await expect(phone.getText('Not on any roster')).toBeVisible();

  await phone.pressButton('Back');
  await phone.selectOption('Inactive');
  await phone.pressButton(/Amara Okafor.*Inactive/);
  await phone.pressButton('Reactivate');
  await phone.pressButton('Reactivate student');

  await expect(phone.getText('Student reactivated')).toBeVisible();
  const { items } = await api.get('/students', { q: AMARA.rosterRef });
  expect(items).toMatchObject([{ active: true, cardUid: AMARA.cardUid }]);
});

test('the open detail shows a Board as it happens', async ({ phone, api }) => {
  await openStudent(phone, AMARA.fullName);
  await expect(phone.getText(/^Got off bus 12/)).toBeVisible();

  await api.recordScans([{ cardUid: AMARA.cardUid }]);
  await phone.advanceClock(15_000);

  await expect(phone.getText(/^On bus 12 since \d\d:\d\d$/)).toBeVisible();
});
