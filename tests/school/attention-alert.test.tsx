import { screen } from '@testing-library/react-native';
import { listLinkedStudents } from '../../dev/school';
import { pressButton, pressTab, renderApp } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import { respondWithError, respondWithItems } from '../support/test-server';
import {
  createAttentionStatus,
  createPhoneWithStatuses,
  createSchoolPhone,
  POLLING_INTERVAL_MS,
  recordScan,
} from './school-fixtures';

const STATUS_ROUTE = 'GET /buses/status';
const STUDENTS = listLinkedStudents('4');

async function renderAlert({ login = 'admin', students = [STUDENTS[0]] } = {}) {
  const phone = createPhoneWithStatuses([
    createAttentionStatus('4', { onBusCount: students.length }),
  ]);
  students.forEach(student => recordScan(phone, student));
  await renderApp({ login, phone });
  await advanceTime();
  return phone;
}

function renderDashboard(login = 'admin') {
  return renderApp({ login, phone: createSchoolPhone() });
}

function reportAttention(phone) {
  phone.server.overrideRoute(
    STATUS_ROUTE,
    respondWithItems([createAttentionStatus('4')]),
  );
}

test.each(['admin', 'unassignedAdmin'])(
  'names the student on the Dashboard of %s',
  async login => {
    await renderAlert({ login });

    expect(screen.getByRole('alert')).toHaveTextContent(STUDENTS[0].fullName);
  },
);

test('counts the students after the third name', async () => {
  await renderAlert({ students: STUDENTS.slice(0, 5) });

  expect(screen.getByRole('alert')).toHaveTextContent(/ and 2 more$/);
});

test('opens the bus', async () => {
  await renderAlert();

  await pressButton(/^Bus 4/);

  expect(screen.getByRole('heading', { name: 'Bus 4' })).toBeOnTheScreen();
});

test('links to Buses when more than three trips need attention', async () => {
  const statuses = ['4', '7', '9', '12'].map(number =>
    createAttentionStatus(number),
  );
  await renderApp({
    login: 'unassignedAdmin',
    phone: createPhoneWithStatuses(statuses),
  });

  await pressButton('See all 4');

  expect(screen.getAllByText('1 still on bus')).toHaveLength(4);
});

test('is absent while no trip needs attention', async () => {
  await renderDashboard();

  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('appears while the Dashboard stays open', async () => {
  reportAttention(await renderDashboard());

  await advanceTime(POLLING_INTERVAL_MS + 100);

  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
});

test('is not polled while another tab has focus', async () => {
  const phone = await renderDashboard();
  await pressTab('Scan');
  const requestCount = phone.server.getRequests(STATUS_ROUTE).length;

  await advanceTime(4 * POLLING_INTERVAL_MS);

  expect(phone.server.getRequests(STATUS_ROUTE)).toHaveLength(requestCount);
});

test('is refreshed as soon as the Dashboard regains focus', async () => {
  const phone = await renderDashboard();
  await pressTab('More');
  reportAttention(phone);

  await pressTab('Dashboard');

  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
});

test('stays when the phone goes offline', async () => {
  const phone = await renderAlert();

  await phone.setOnline(false);
  await advanceTime(POLLING_INTERVAL_MS + 100);

  expect(screen.getByText(STUDENTS[0].fullName)).toBeOnTheScreen();
});

test('says that the buses could not be checked', async () => {
  const phone = createSchoolPhone({
    [STATUS_ROUTE]: respondWithError(500, 'internal_error'),
  });

  await renderApp({ login: 'admin', phone });

  expect(screen.getByText(/^Could not check for students/)).toBeOnTheScreen();
});

test('is never requested for an attendant', async () => {
  const phone = await renderDashboard('attendant');

  expect(phone.server.getRequests(STATUS_ROUTE)).toEqual([]);
});
