import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import {
  respondWithError,
  respondWithItems,
  withholdResponse,
} from '../support/test-server';
import {
  createAttentionStatus,
  createPhoneWithStatuses,
  createSchoolPhone,
  createStatus,
  getBus,
  getTimestamp,
  openBuses,
  POLLING_INTERVAL_MS,
  YESTERDAY,
} from './school-fixtures';

const STATUS_ROUTE = 'GET /buses/status';
const IN_PROGRESS = {
  boarded: 24,
  onBusCount: 24,
  lastScanAt: getTimestamp(1),
};
const ENDED = {
  boarded: 38,
  lastScanAt: getTimestamp(9),
  completedAt: getTimestamp(5),
};

function getHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

test('groups the buses by the phase of their trip', async () => {
  await openBuses(
    createPhoneWithStatuses([
      createStatus('7', ENDED),
      createStatus('9'),
      createStatus('12', IN_PROGRESS),
      createAttentionStatus('4'),
    ]),
  );

  expect(getHeadings()).toEqual([
    'Buses',
    'Needs attention',
    'On the road',
    'Not started',
    'Finished',
  ]);
});

test.each([
  ['24 on bus', IN_PROGRESS],
  ['Ended 07:25', ENDED],
  ['Empty, not ended', { ...ENDED, completedAt: null }],
  ['No attendant', { attendantNames: [] }],
])('labels a trip "%s"', async (expectedLabel, fields) => {
  await openBuses(createPhoneWithStatuses([createStatus('4', fields)]));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('lists only the selected trip', async () => {
  await openBuses(
    createPhoneWithStatuses([
      createStatus('4', ENDED),
      createStatus('4', { trip: 'evening' }),
    ]),
  );

  await pressControl('radio', 'Evening');

  expect(getHeadings()).toEqual(['Buses', 'Not started']);
});

test('keeps a morning trip that needs attention first when Evening is selected', async () => {
  await openBuses(
    createPhoneWithStatuses([
      createAttentionStatus('4'),
      createStatus('4', { trip: 'evening' }),
    ]),
  );

  await pressControl('radio', 'Evening');

  expect(getHeadings()).toEqual(['Buses', 'Needs attention', 'Not started']);
});

test('states the time of the last scan of a trip that needs attention', async () => {
  await openBuses(createPhoneWithStatuses([createAttentionStatus('4')]));

  expect(screen.getByText('Last scan 06:49, 41 min ago')).toBeOnTheScreen();
});

test('dates an unfinished trip of yesterday', async () => {
  const counts = {
    serviceDate: YESTERDAY,
    trip: 'evening',
    lastScanAt: getTimestamp(15 * 60),
  };

  await openBuses(
    createPhoneWithStatuses([createAttentionStatus('4', counts)]),
  );

  expect(screen.getByRole('button', { name: /^Bus 4/ })).toHaveTextContent(
    /Yesterday evening.*Last scan Sun 10 Jan 16:30$/,
  );
});

test('lists a bus that is out of service last', async () => {
  const phone = createSchoolPhone();
  phone.server.store.cardsCache.buses = [
    getBus('4'),
    { ...getBus('9'), active: false },
  ];

  await openBuses(phone);

  expect(getHeadings()).toEqual(['Buses', 'Not started', 'Out of service']);
});

test('refreshes while it is open', async () => {
  const phone = await openBuses();
  phone.server.overrideRoute(
    STATUS_ROUTE,
    respondWithItems([createStatus('4', IN_PROGRESS)]),
  );

  await advanceTime(POLLING_INTERVAL_MS + 100);

  expect(screen.getByText('24 on bus')).toBeOnTheScreen();
});

test('offers to add the first bus', async () => {
  await openBuses(createPhoneWithStatuses([]));

  await pressButton('Add a bus');

  expect(screen.getByRole('heading', { name: 'New bus' })).toBeOnTheScreen();
});

test('shows a skeleton while it loads', async () => {
  await openBuses(createSchoolPhone({ [STATUS_ROUTE]: withholdResponse }));

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('loads on "Try again" after a failure', async () => {
  const phone = createSchoolPhone();
  const restoreRoute = phone.server.overrideRoute(
    STATUS_ROUTE,
    respondWithError(500, 'internal_error'),
  );
  await openBuses(phone);
  restoreRoute();

  await pressButton('Try again');

  expect(screen.getByText('Bus 4 · Hillcrest')).toBeOnTheScreen();
});

test('keeps the list under a banner after a failed refresh', async () => {
  const phone = await openBuses();
  phone.server.overrideRoute(
    STATUS_ROUTE,
    respondWithError(500, 'internal_error'),
  );

  await advanceTime(POLLING_INTERVAL_MS + 100);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not refresh/);
  expect(screen.getByText('Bus 4 · Hillcrest')).toBeOnTheScreen();
});

test('keeps the list under a banner while offline', async () => {
  const phone = await openBuses();

  await phone.setOnline(false);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
  expect(screen.getByText('Bus 4 · Hillcrest')).toBeOnTheScreen();
});
