import { screen } from '@testing-library/react-native';
import { deriveId } from '../../dev/fake-server/fake-school';
import { listLinkedStudents } from '../../dev/school';
import { pressButton } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import { respondWithError, respondWithItems } from '../support/test-server';
import {
  createAttentionStatus,
  createPhoneWithStatuses,
  createStatus,
  getBus,
  getTimestamp,
  openBusDetail,
  POLLING_INTERVAL_MS,
  recordScan,
  YESTERDAY,
} from './school-fixtures';

const STUDENTS = listLinkedStudents('4');
const [STUDENT, OTHER_STUDENT] = STUDENTS;
const YESTERDAY_EVENING = { serviceDate: YESTERDAY, trip: 'evening' };

/** `STUDENT` is still on bus 4 in the given trip. */
function createPhoneWithRider(tripFields = {}) {
  const phone = createPhoneWithStatuses([
    createAttentionStatus('4', tripFields),
  ]);
  recordScan(phone, STUDENT, tripFields);
  return phone;
}

function queryStudentRow({ fullName }) {
  return screen.queryByRole('button', { name: new RegExp(fullName) });
}

test('names a student on the bus with their boarding time', async () => {
  await openBusDetail(createPhoneWithRider());

  expect(queryStudentRow(STUDENT)).toHaveTextContent(/Boarded 06:49/);
});

test('names a student of yesterday’s unfinished trip', async () => {
  await openBusDetail(createPhoneWithRider(YESTERDAY_EVENING));

  expect(queryStudentRow(STUDENT)).toBeOnTheScreen();
});

test('omits a student who was dropped', async () => {
  const phone = createPhoneWithRider();
  recordScan(phone, OTHER_STUDENT, { scannedAt: getTimestamp(60) });
  recordScan(phone, OTHER_STUDENT, { action: 'drop' });

  await openBusDetail(phone);

  expect(queryStudentRow(STUDENT)).toBeOnTheScreen();
  expect(queryStudentRow(OTHER_STUDENT)).toBeNull();
});

test('omits a roster student who boarded another bus', async () => {
  const phone = createPhoneWithRider();
  recordScan(phone, OTHER_STUDENT, { busId: getBus('7').id });

  await openBusDetail(phone);

  expect(queryStudentRow(STUDENT)).toBeOnTheScreen();
  expect(queryStudentRow(OTHER_STUDENT)).toBeNull();
});

test('adds a student who boards while it is open', async () => {
  const phone = await openBusDetail(createPhoneWithRider());
  recordScan(phone, OTHER_STUDENT);
  phone.server.overrideRoute(
    'GET /buses/status',
    respondWithItems([createAttentionStatus('4', { onBusCount: 2 })]),
  );

  await advanceTime(POLLING_INTERVAL_MS + 100);
  await advanceTime(100);

  expect(queryStudentRow(OTHER_STUDENT)).toBeOnTheScreen();
});

test('names every student of a trip that needs attention', async () => {
  const phone = createPhoneWithRider();
  STUDENTS.slice(1, 6).forEach(student => recordScan(phone, student));

  await openBusDetail(phone);

  expect(screen.getAllByText(/^Boarded 06:49/)).toHaveLength(6);
});

test('expands the students of a trip in progress', async () => {
  const phone = createPhoneWithStatuses([createStatus('4', { onBusCount: 6 })]);
  STUDENTS.slice(0, 6).forEach(student => recordScan(phone, student));
  await openBusDetail(phone);

  await pressButton('Show all 6');

  expect(screen.getAllByText(/^Boarded 06:49/)).toHaveLength(6);
});

test('opens a student', async () => {
  const phone = await openBusDetail(createPhoneWithRider());

  await pressButton(new RegExp(STUDENT.fullName));

  const route = `GET /students/${deriveId(STUDENT.rosterRef)}`;
  expect(phone.server.getRequests(route)).toHaveLength(1);
});

test('opens End trip for yesterday’s trip', async () => {
  await openBusDetail(createPhoneWithRider(YESTERDAY_EVENING));

  await pressButton('End trip: Yesterday evening');

  expect(
    screen.getByRole('button', { name: `Got off: ${STUDENT.fullName}` }),
  ).toBeOnTheScreen();
});

test('does not open End trip when the trip’s scans cannot be loaded', async () => {
  const phone = await openBusDetail(createPhoneWithRider());
  await phone.setOnline(false);

  await pressButton('End trip: Morning');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Everyone is off the bus')).toBeNull();
});

test('does not offer End trip before the first scan', async () => {
  await openBusDetail();

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^End trip/ })).toBeNull();
});

test('loads the names on "Try again" after a failure', async () => {
  const phone = createPhoneWithRider();
  const restoreRoute = phone.server.overrideRoute(
    'GET /dashboard',
    respondWithError(500, 'internal_error'),
  );
  await openBusDetail(phone);
  restoreRoute();

  await pressButton('Try again');

  expect(queryStudentRow(STUDENT)).toBeOnTheScreen();
});

test('keeps the names while offline', async () => {
  const phone = await openBusDetail(createPhoneWithRider());

  await phone.setOnline(false);
  await advanceTime(POLLING_INTERVAL_MS + 100);

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(queryStudentRow(STUDENT)).toBeOnTheScreen();
});
