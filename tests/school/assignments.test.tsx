import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/render-app';
import { TODAY } from '../support/test-clock';
import {
  respondWithBody,
  respondWithError,
  respondWithItems,
} from '../support/test-server';
import {
  createAssignment,
  createSchoolPhone,
  getBus,
  getStaffId,
  openBusDetail,
} from './school-fixtures';

const CREATE_ROUTE = 'POST /assignments';
const REGULAR_ASSIGNMENT = createAssignment('bus4Attendant', '4');
const END_ROUTE = `DELETE /assignments/${REGULAR_ASSIGNMENT.id}`;
const NEW_ASSIGNMENT_IDS = {
  busId: getBus('4').id,
  staffId: getStaffId('unassignedAttendant'),
};
const FRIDAY = '2027-01-15';

function openAssignments(assignments = []) {
  return openBusDetail(
    createSchoolPhone({
      'GET /assignments': respondWithItems(assignments),
      [CREATE_ROUTE]: respondWithBody(
        createAssignment('unassignedAttendant', '4'),
      ),
    }),
  );
}

async function selectAttendant(name) {
  await pressButton('Assign');
  await pressButton(/^Attendant:/);
  await pressControl('radio', name);
}

test('says that a bus has no attendant', async () => {
  await openAssignments([createAssignment('attendant', '12')]);

  expect(screen.getByText('No attendant assigned')).toBeOnTheScreen();
});

test.each([
  ['Since 1 Sep 2026', {}],
  ['From Fri 15 Jan', { startDate: FRIDAY }],
  ['Substitute today', { startDate: TODAY, endDate: TODAY }],
  ['Substitute on Fri 15 Jan', { startDate: FRIDAY, endDate: FRIDAY }],
  ['Mon 11 Jan to Fri 15 Jan', { startDate: TODAY, endDate: FRIDAY }],
])('describes an assignment as "%s"', async (expectedText, dates) => {
  await openAssignments([createAssignment('bus4Attendant', '4', dates)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that the regular attendant is on another bus today', async () => {
  await openAssignments([
    REGULAR_ASSIGNMENT,
    createAssignment('bus4Attendant', '7', {
      startDate: TODAY,
      endDate: TODAY,
    }),
  ]);

  expect(screen.getByText(/on bus 7 today/)).toBeOnTheScreen();
});

test('assigns an attendant from a date on', async () => {
  const phone = await openAssignments();
  await selectAttendant(/Jamie Novak/);

  await pressButton(/^First day/);
  fireEvent.changeText(screen.getByLabelText(/^Date picker/), FRIDAY);
  await pressButton('Assign');

  expect(phone.server.getRequestBodies(CREATE_ROUTE)).toEqual([
    { ...NEW_ASSIGNMENT_IDS, startDate: FRIDAY, endDate: null },
  ]);
});

test('assigns a substitute for one day', async () => {
  const phone = await openAssignments();
  await selectAttendant(/Jamie Novak/);

  await pressControl('tab', 'Substitute');
  await pressButton('Assign');

  expect(phone.server.getRequestBodies(CREATE_ROUTE)).toEqual([
    { ...NEW_ASSIGNMENT_IDS, startDate: TODAY, endDate: TODAY },
  ]);
});

test('requires an attendant', async () => {
  await openAssignments();
  await pressButton('Assign');

  await pressButton('Assign');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose who scans on this bus',
  );
});

test('does not offer a disabled account', async () => {
  await openAssignments();
  await pressButton('Assign');

  await pressButton(/^Attendant:/);

  expect(screen.getByRole('radio', { name: /Jamie Novak/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Victor Hale/ })).toBeNull();
});

test('warns that an assignment moves someone from their bus', async () => {
  await openAssignments([createAssignment('attendant', '12')]);

  await selectAttendant(/Dana Reyes/);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This moves Dana Reyes from bus 12.',
  );
});

test('ends an assignment after a confirmation', async () => {
  const assignments = [REGULAR_ASSIGNMENT];
  const phone = await openAssignments(assignments);
  phone.server.overrideRoute(END_ROUTE, () => {
    assignments.pop();
    return { status: 204, body: '' };
  });

  await pressButton('End assignment: Omar Siddiqui');
  await pressButton('End assignment');

  expect(screen.getByText('No attendant assigned')).toBeOnTheScreen();
});

test('shows in the confirmation that an assignment could not be ended', async () => {
  const phone = await openAssignments([REGULAR_ASSIGNMENT]);
  phone.server.overrideRoute(
    END_ROUTE,
    respondWithError(503, 'service_unavailable'),
  );

  await pressButton('End assignment: Omar Siddiqui');
  await pressButton('End assignment');

  expect(screen.getByText(/^The server is busy/)).toBeOnTheScreen();
});
