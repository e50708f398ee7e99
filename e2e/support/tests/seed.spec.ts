import { seedDatabase } from '../../../dev/scripts/server-commands';
import { expect, test } from '../fixtures';
import { getLastSchoolDate, getServiceDate } from '../school-time';

const SELECT_SCAN_DIGEST =
  'SELECT md5(array_agg(scans ORDER BY id)::text) FROM scans';

test('bus 12 starts today with 42 students and no scans', async ({
  createApiClient,
}) => {
  const attendant = await createApiClient('attendant');

  const dashboard = await attendant.get('/dashboard', {
    date: getServiceDate(),
    trip: 'morning',
  });

  expect(dashboard).toMatchObject({
    bus: { number: '12' },
    counts: { rosterSize: 42, boarded: 0, absent: 0 },
    scans: [],
  });
});

test('a trip of the history is ended with nobody on the bus', async ({
  api,
}) => {
  const { counts } = await api.get('/dashboard', {
    date: getLastSchoolDate(),
    trip: 'evening',
  });

  expect(counts).toMatchObject({
    onBusCount: 0,
    completedAt: expect.any(String),
  });
});

test('seeding again adds the school days since the latest scan', async ({
  databaseUrl,
  runSql,
}) => {
  const expectedDigest = await runSql(SELECT_SCAN_DIGEST);
  for (const table of ['scans', 'trip_completions']) {
    await runSql(`DELETE FROM ${table} WHERE service_date > $1`, [
      getServiceDate(-7),
    ]);
  }

  seedDatabase(databaseUrl);

  expect(await runSql(SELECT_SCAN_DIGEST)).toEqual(expectedDigest);
});

test.describe('on a database that was never seeded', () => {
  test.use({ databaseTemplate: 'empty' });

  test('an existing account prevents seeding', async ({
    databaseUrl,
    runCli,
    runSql,
  }) => {
    const email = 'head@example.org';
    runCli(
      [
        'create-superadmin',
        '--email',
        email,
        '--name',
        'Head',
        '--password-stdin',
      ],
      'a-long-password',
    );

    seedDatabase(databaseUrl);

    expect(await runSql('SELECT email FROM staff')).toEqual([{ email }]);
  });

  test("another application's rows prevent seeding", async ({
    databaseUrl,
    runSql,
  }) => {
    await runSql('CREATE TABLE invoices AS SELECT 1 AS id');

    seedDatabase(databaseUrl);

    expect(await runSql('SELECT email FROM staff')).toEqual([]);
  });
});
