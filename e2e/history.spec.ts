import { expect, test } from './support/fixtures';
import { getServiceDate } from './support/school-time';

test.describe('with an empty database', () => {
  test.use({ databaseTemplate: 'empty' });

  test('the last 7 days have no attendance', async ({ phone, runCli }) => {
    const login = { email: 'head@example.org', password: 'a-first-password' };
    runCli(
      [
        'create-superadmin',
        `--email=${login.email}`,
        '--name=Head Teacher',
        '--password-stdin',
      ],
      login.password,
    );
    await phone.signIn(login);

    await phone.openTab('History');

    await expect(phone.getText('No attendance in this range')).toBeVisible();
  });
});

test('4 Boards on a roster of 10 show 4 present, 6 absent and 4 raw scans', async ({
  phone,
  page,
  api,
}) => {
  const serviceDate = getServiceDate(-2);
  const bus = await api.post('/buses', { number: '30', routeName: 'Harbour' });
  const students = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      api.post('/students', {
        rosterRef: `H-${index}`,
        fullName: `Student ${index}`,
        busId: bus.id,
        startDate: serviceDate,
      }),
    ),
  );
  const scannedAt = new Date(`${serviceDate}T07:30`);
  await api.recordScans(
    students
      .slice(0, 4)
      .map(({ id }) => ({ studentId: id, serviceDate, scannedAt })),
    bus.number,
  );
  await phone.signIn('unassignedAdmin');

  await phone.openTab('History');
  await phone.pressButton(/change bus/);
  await page.getByRole('radio', { name: 'Bus 30' }).click();
  await expect(phone.getText('4 present')).toBeVisible();
  await expect(phone.getText('6 absent')).toBeVisible();

  await phone.pressButton(/Morning: 4 present, 6 absent/);
  await expect(page.getByRole('listitem')).toHaveCount(4);
});

test('an attendant sees the five school days of the last week', async ({
  phone,
}) => {
  await phone.signIn('attendant');
  await phone.openTab('History');

  await phone.pressButton(/^From/);
  await phone.pickDate(getServiceDate(-7));

  await expect(phone.getButton(/Morning: \d+ present/)).toHaveCount(5);
});

test('an exported CSV is UTF-8 with one BOM', async ({ phone }) => {
  await phone.signIn('admin');
  await phone.openTab('History');

  const { content } = await phone.readSharedFile(
    phone.getButton('Share as CSV'),
  );

  expect(content).toMatch(/^\uFEFFdate,bus,trip/);
  expect(content).toContain('Chloé Dubois');
});
