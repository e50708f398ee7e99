import { screen } from '@testing-library/react-native';
import { openMoreEntry, pressButton } from '../support/render-app';
import { advanceTime, TODAY } from '../support/test-clock';
import {
  respondWithBody,
  respondWithError,
  withholdResponse,
} from '../support/test-server';
import { createStudent, openStudent, selectStudent } from './student-support';

const AMARA = createStudent();
const DETAIL_ROUTE = `GET /students/${AMARA.id}`;
const BOARD_TIME = new Date(2027, 0, 11, 7, 12).toISOString();
const ON_BUS = {
  isOnBus: true,
  busNumber: '7',
  serviceDate: TODAY,
  since: BOARD_TIME,
};
const BOARD_SCAN = {
  id: 'scan-1',
  action: 'board',
  busNumber: '7',
  serviceDate: TODAY,
  occurredAt: BOARD_TIME,
  staffName: 'Dana Reyes',
  source: 'card',
  status: 'accepted',
  voidedAt: null,
};

test('the linked card is shown with its label and date', async () => {
  await openStudent(AMARA);

  expect(screen.getByText(AMARA.cardUid)).toBeOnTheScreen();
  expect(screen.getByText('Blue 0142 · linked 2 Sep 2026')).toBeOnTheScreen();
});

test.each([
  ['On bus 7 since 07:12', {}],
  ['Got off bus 7 · 07:12', { isOnBus: false }],
  [
    'Boarded bus 7 Fri 8 Jan 15:20, no drop recorded',
    {
      serviceDate: '2027-01-08',
      since: new Date(2027, 0, 8, 15, 20).toISOString(),
    },
  ],
])('the location reads "%s"', async (expectedText, fields) => {
  await openStudent({ ...AMARA, location: { ...ON_BUS, ...fields } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the location is refreshed while the screen is open', async () => {
  const phone = await openStudent(AMARA);
  phone.server.overrideRoute(
    DETAIL_ROUTE,
    respondWithBody({ ...AMARA, location: ON_BUS }),
  );
  await advanceTime(16_000);

  expect(screen.getByText('On bus 7 since 07:12')).toBeOnTheScreen();
});

test.each([
  ['Today · Dana Reyes', {}],
  ['Fri 8 Jan · Dana Reyes', { serviceDate: '2027-01-08' }],
  ['Today · Dana Reyes · no card', { source: 'manual' }],
  ['Undone · Today · Dana Reyes', { voidedAt: BOARD_TIME }],
  ['Rejected · Today · Dana Reyes', { status: 'rejected' }],
])('a recent scan is described as "%s"', async (expectedText, fields) => {
  await openStudent({ ...AMARA, recentScans: [{ ...BOARD_SCAN, ...fields }] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a student without scans has no trips', async () => {
  await openStudent(AMARA);

  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

test('a skeleton is shown until the student arrives', async () => {
  const phone = await openMoreEntry('Cards & Students');
  phone.server.overrideRoute(DETAIL_ROUTE, withholdResponse);
  await selectStudent(AMARA);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const phone = await openMoreEntry('Cards & Students');
  phone.server.overrideRoute(
    DETAIL_ROUTE,
    respondWithError(500, 'internal_error'),
  );
  await selectStudent(AMARA);
  phone.server.overrideRoute(DETAIL_ROUTE, respondWithBody(AMARA));
  await pressButton('Try again');

  expect(screen.getByText(AMARA.cardUid)).toBeOnTheScreen();
});

test('a student who is opened offline shows the cached card', async () => {
  const phone = await openMoreEntry('Cards & Students');
  await phone.setOnline(false);
  await selectStudent(AMARA);

  expect(screen.getByText(AMARA.cardUid)).toBeOnTheScreen();
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

test('offline, the loaded student is marked as possibly out of date', async () => {
  const phone = await openStudent(AMARA);
  await phone.setOnline(false);

  expect(screen.getByText(AMARA.cardUid)).toBeOnTheScreen();
  expect(screen.getByText(/out of date/)).toBeOnTheScreen();
});

test('an inactive student is reactivated after a confirmation', async () => {
  const phone = await openStudent({ ...AMARA, active: false });
  phone.server.overrideRoute(/^PATCH/, respondWithBody(AMARA));
  await pressButton('Reactivate');
  await pressButton('Reactivate student');

  expect(phone.server.getRequestBodies(/^PATCH/)).toEqual([{ active: true }]);
});

test('reactivation first needs a bus that is in service', async () => {
  await openStudent({
    ...AMARA,
    active: false,
    bus: { ...AMARA.bus, active: false },
  });
  await pressButton('Choose a bus');

  expect(screen.getByLabelText('Bus: Bus 12')).toBeOnTheScreen();
});
