import { fireEvent, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/server-transport';
import { pressButton, pressControl } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import {
  respondWithError,
  respondWithItems,
  withholdResponse,
} from '../support/test-server';
import {
  createSchoolPhone,
  createStatus,
  echoRequestBody,
  fillFields,
  getBus,
  openBusDetail,
  openBuses,
} from './school-fixtures';

const CREATE_ROUTE = 'POST /buses';
const UPDATE_ROUTE = `PATCH /buses/${getBus('4').id}`;

async function fillNewBus(handler = echoRequestBody) {
  const phone = await openBuses(createSchoolPhone({ [CREATE_ROUTE]: handler }));
  await pressButton('Add bus');
  fillFields({ 'Bus number': '9', 'Route name (optional)': 'Lakeside' });
  return phone;
}

async function openEditForm(handlersByRoute) {
  const phone = await openBusDetail(createSchoolPhone(handlersByRoute));
  await pressButton('Edit bus');
  return phone;
}

test('sends a new bus', async () => {
  const phone = await fillNewBus();

  await pressButton('Save');

  expect(phone.server.getRequestBodies(CREATE_ROUTE)).toEqual([
    { number: '9', routeName: 'Lakeside', active: true },
  ]);
});

test('returns to a list that shows the new bus', async () => {
  const phone = await fillNewBus();
  phone.server.overrideRoute(
    'GET /buses/status',
    respondWithItems([createStatus('9')]),
  );

  await pressButton('Save');

  expect(screen.getByText('Bus 9 added')).toBeOnTheScreen();
  expect(screen.getByText('Bus 9 · Lakeside')).toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter the bus number'],
  ['1'.repeat(21), 'Use 20 characters or fewer'],
])(
  'refuses the number "%s" without a request',
  async (number, expectedMessage) => {
    const phone = await fillNewBus();
    fillFields({ 'Bus number': number });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(phone.server.getRequests(CREATE_ROUTE)).toEqual([]);
  },
);

test('reports a number that is taken', async () => {
  await fillNewBus(respondWithError(409, 'bus_number_taken'));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Another bus has this number',
  );
});

test('keeps the input when a save fails offline', async () => {
  const phone = await fillNewBus();
  await phone.setOnline(false);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
  expect(screen.getByLabelText('Bus number')).toHaveDisplayValue('9');
});

test('saves on a second attempt after a failure', async () => {
  const phone = await fillNewBus();
  await phone.setOnline(false);
  await pressButton('Save');
  await phone.setOnline(true);

  await pressButton('Save');

  expect(screen.getByText('Bus 9 added')).toBeOnTheScreen();
});

test('ignores the return key while a save is pending', async () => {
  const phone = await fillNewBus(withholdResponse);
  await pressButton('Save');

  fireEvent(screen.getByLabelText('Route name (optional)'), 'submitEditing');
  await advanceTime();

  expect(phone.server.getRequests(CREATE_ROUTE)).toHaveLength(1);
});

test('asks before it discards input', async () => {
  await fillNewBus();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('reports a save that fails after the form was closed', async () => {
  await fillNewBus(withholdResponse);
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Leave');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

test('warns before a save that the phone is offline', async () => {
  const phone = await fillNewBus();

  await phone.setOnline(false);

  expect(screen.getByText('Offline · saving needs internet')).toBeOnTheScreen();
});

test('takes a bus out of service', async () => {
  const phone = await openEditForm({ [UPDATE_ROUTE]: echoRequestBody });

  await pressControl('switch', /^In service/);
  await pressButton('Save');

  expect(phone.server.getRequestBodies(UPDATE_ROUTE)).toEqual([
    { active: false },
  ]);
});

test('explains why a bus with students stays in service', async () => {
  await openEditForm({
    [UPDATE_ROUTE]: respondWithError(409, 'bus_has_students'),
  });

  await pressControl('switch', /^In service/);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Move this bus’s students/,
  );
});

test('shows an error in place of an edit form that cannot load', async () => {
  await openEditForm({ 'GET /buses': respondWithError(500, 'internal_error') });

  expect(screen.getByText('Could not load this')).toBeOnTheScreen();
});
