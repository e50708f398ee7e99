import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { getLogin, listLinkedStudents } from '../../dev/school';
import { getServiceDate } from '../support/school-time';
import { expect, test } from './fixtures';

const LONG_STAFF_NAME =
  'Wilhelmina Bartholomea Featherstonehaugh-Cholmondeley Okonjo';
const LONG_ROUTE_NAME =
  'Northumberland Heights via Old Observatory Road and Eastgate';
const MINUTES_SINCE_YESTERDAY_EVENING = 15 * 60;

function createScans(students, minutesAgo, fields = {}) {
  const scannedAt = subMinutes(new Date(), minutesAgo);
  return students.map(({ cardUid }) => ({ cardUid, scannedAt, ...fields }));
}

/** Bus 4 needs attention, 12 is in progress, 7 has ended and 9 has not started. */
async function recordMorning(api) {
  const bus4Students = listLinkedStudents('4').slice(0, 35);
  const bus7Students = listLinkedStudents('7');
  const drop = { action: 'drop' };
  await api.recordScans(createScans(bus4Students, 60), '4');
  await api.recordScans(createScans(bus4Students.slice(1), 41, drop), '4');
  await api.recordScans(createScans(listLinkedStudents().slice(0, 24), 0));
  await api.recordScans(createScans(bus7Students, 40), '7');
  await api.recordScans(createScans(bus7Students, 12, drop), '7');
  await api.post('/trip-completions', {
    id: randomUUID(),
    busId: (await api.findBus('7')).id,
    serviceDate: getServiceDate(),
    trip: 'morning',
    completedAt: subMinutes(new Date(), 10),
  });
}

async function createLongRecords(api) {
  const bus = await api.findBus();
  await api.patch(`/buses/${bus.id}`, { routeName: LONG_ROUTE_NAME });
  await api.post('/buses', { number: '15', routeName: '' });
  await api.post('/buses', {
    number: '3',
    routeName: 'Mill Lane',
    active: false,
  });
  const member = await api.post('/staff', {
    displayName: LONG_STAFF_NAME,
    email: 'wilhelmina.featherstonehaugh.cholmondeley@example.org',
    role: 'attendant',
    password: randomUUID(),
  });
  await api.post('/assignments', {
    busId: bus.id,
    staffId: member.id,
    startDate: getServiceDate(-1),
  });
  await api.post('/assignments', {
    busId: (await api.findBus('7')).id,
    staffId: member.id,
    startDate: getServiceDate(),
    endDate: getServiceDate(),
  });
  const students = listLinkedStudents().slice(8, 13);
  const trip = { serviceDate: getServiceDate(-1), trip: 'evening' };
  await api.recordScans(
    students.flatMap((student, index) =>
      createScans([student], MINUTES_SINCE_YESTERDAY_EVENING - index, trip),
    ),
  );
}

const schoolTest = test.extend<{
  /** Captures the screen once it shows `text`. */
  captureWithText: (name: string, text: string | RegExp) => Promise<void>;
}>({
  captureWithText: async ({ phone, captureScreen }, provide) => {
    await provide(async (name, text) => {
      const locator = phone.getText(text).first();
      await expect(locator).toBeVisible();
      await captureScreen(name);
    });
  },
});

schoolTest('buses', async ({ phone, api, captureWithText }) => {
  await recordMorning(api);
  const { fullName } = listLinkedStudents('4')[0];
  await phone.signIn('admin');
  await captureWithText('dashboard-attention', fullName);
  await phone.openMoreEntry('Buses');
  await captureWithText('buses', fullName);
  await phone.pressButton(/^Bus 4/);
  await captureWithText('bus-attention', /^Since/);
  await phone.pressButton('Back');
  await phone.pressButton(/^Bus 12/);
  await captureWithText('bus-detail', 'Show all 24');
  await phone.pressButton('End assignment: Dana Reyes');
  await captureWithText('bus-end-assignment', 'End assignment');
  await phone.pressButton('Keep assignment');
  await phone.pressButton('Edit bus');
  await phone.page.getByRole('switch').click();
  await phone.pressButton('Save');
  await captureWithText('bus-form-refused', /students to another bus/);
});

schoolTest('assignment form', async ({ phone, captureWithText }) => {
  await phone.signIn('admin');
  await phone.openMoreEntry('Buses');
  await phone.pressButton(/^Bus 4/);
  await phone.pressButton('Assign');
  await phone.getTab('Substitute').click();
  await phone.pressButton(/^Attendant:/);
  await captureWithText('assignment-picker', 'Jamie Novak');
  await phone.selectOption(/Leo Marsh/);
  await captureWithText('assignment-form', /^This moves/);
});

schoolTest('staff', async ({ phone, captureWithText }) => {
  await phone.signIn('superadmin');
  await phone.openMoreEntry('Staff');
  await captureWithText('staff', 'Attendant · Bus 7');
  await phone.pressButton('Add account');
  await captureWithText('staff-form', 'New account');
  await phone.pressButton('Save');
  await captureWithText('staff-form-errors', 'Enter their name');
  await phone.pressButton('Back');
  await phone.pressButton(/Dana Reyes/);
  await captureWithText('staff-detail', 'Bus 12');
  await phone.pressButton(/^Disable account/);
  await captureWithText('staff-disable', 'Disable this account?');
  await phone.pressButton('Keep enabled');
  await phone.pressButton(/^Reset password/);
  await captureWithText('staff-password-reset', 'Set new password');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton(/Victor Hale/);
  await captureWithText('staff-disabled', 'Enable account');
  await phone.pressButton('Back');
  await phone.getField('Name or email').fill('zzz');
  await captureWithText('staff-no-matches', 'No account matches');
});

schoolTest('long names', async ({ phone, api, captureWithText }) => {
  await createLongRecords(api);
  await phone.signIn('unassignedAdmin');
  await captureWithText('dashboard-attention-long', /and 2 more$/);
  await phone.openMoreEntry('Buses');
  await captureWithText('buses-long', /and 2 more$/);
  await phone.getButton(/^Bus 3/).scrollIntoViewIfNeeded();
  await captureWithText('buses-inactive', 'Out of service');
  await phone.pressButton(/^Bus 3/);
  await captureWithText('bus-inactive', 'No attendant assigned');
  await phone.pressButton('Back');
  await phone.pressButton(/still on bus/);
  await captureWithText('bus-attention-long', /^Since/);
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton(/^Staff/);
  await phone.getButton(/Victor Hale/).scrollIntoViewIfNeeded();
  await captureWithText('staff-long', LONG_STAFF_NAME);
  await phone.pressButton(/Wilhelmina/);
  await captureWithText('staff-detail-long', 'Substitute today');
  await phone.pressButton('Edit account');
  await captureWithText('staff-edit-long', /^This account is for/);
  await phone.pressButton('Back');
  await phone.pressButton('End assignment: Bus 7');
  await captureWithText('staff-end-assignment-long', 'End assignment');
  await phone.pressButton('Keep assignment');
  await phone.pressButton('Back');
  await phone.pressButton(/Morgan Ellis/);
  await captureWithText('staff-read-only', /^Only a superadmin/);
});

schoolTest('bus detail offline', async ({ phone, api, captureWithText }) => {
  await recordMorning(api);
  await phone.signIn('admin');
  await phone.openMoreEntry('Buses');
  await expect(phone.getText('24 on bus')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.pressButton(/^Bus 12/);
  await captureWithText('bus-detail-offline', /^Could not load who/);
});

for (const [name, entry, path, loadedText] of [
  ['buses', 'Buses', '/buses/status*', 'Not started'],
  ['staff', 'Staff', '/staff', 'Dana Reyes'],
]) {
  schoolTest(
    `${name} request states`,
    async ({ phone, server, captureWithText }) => {
      await phone.signIn('admin');
      await phone.openMoreEntry(entry);
      await expect(phone.getText(loadedText)).toBeVisible();
      await phone.setAirplaneMode(true);
      await captureWithText(`${name}-offline`, /^Offline/);
      await phone.setAirplaneMode(false);

      // A handler that does nothing leaves the request pending.
      await phone.page.route(server.url + path, () => {});
      await phone.restartApp();
      await phone.openMoreEntry(entry);
      await captureWithText(`${name}-loading`, entry);

      await phone.page.route(server.url + path, route => route.abort());
      await phone.restartApp();
      await phone.openMoreEntry(entry);
      await captureWithText(`${name}-error`, 'Could not load this');
    },
  );
}

schoolTest.describe('first run', () => {
  schoolTest.use({ databaseTemplate: 'empty' });

  schoolTest('checklist', async ({ phone, runCli, captureWithText }) => {
    const { email, displayName, password } = getLogin('superadmin');
    const options = [
      '--email',
      email,
      '--name',
      displayName,
      '--password-stdin',
    ];
    runCli(['create-superadmin', ...options], password);
    await phone.signIn('superadmin');
    await captureWithText('setup', '0 of 6 done');
    await phone.openMoreEntry('Buses');
    await captureWithText('buses-empty', 'No buses yet');
    await phone.pressButton('Add bus');
    await phone.getField('Bus number').fill('12');
    await captureWithText('bus-form', 'New bus');
    await phone.pressButton('Save');
    await captureWithText('buses-added', 'No attendant');
    await phone.pressButton('Back');
    await phone.openTab('Dashboard');
    await expect(phone.getText('Bus 12 added')).toBeHidden();
    await captureWithText('setup-started', '1 of 6 done');
  });
});
