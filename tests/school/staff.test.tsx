import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/render-app';
import {
  respondWithError,
  respondWithItems,
  withholdResponse,
} from '../support/test-server';
import {
  createAssignment,
  createSchoolPhone,
  echoRequestBody,
  fillFields,
  getStaffId,
  openStaff,
} from './school-fixtures';

const ACCOUNT_ACTIONS = ['Edit account', 'Reset password', 'Disable account'];

function getRow(name) {
  return screen.getByRole('button', { name });
}

test('lists each account with its role and today’s bus', async () => {
  const assignments = [createAssignment('attendant', '12')];

  await openStaff(
    createSchoolPhone({ 'GET /assignments': respondWithItems(assignments) }),
  );

  expect(getRow(/Dana Reyes/)).toHaveTextContent(/Attendant · Bus 12/);
  expect(getRow(/Jamie Novak/)).toHaveTextContent(/Attendant · No bus/);
});

test('lists a disabled account last, with a badge', async () => {
  await openStaff();

  expect(screen.getAllByRole('button').at(-1)).toHaveTextContent(
    /Victor Hale.*Disabled/,
  );
});

test('finds a name that is typed without its accent', async () => {
  await openStaff();

  fillFields({ 'Name or email': 'tomas ferr' });

  expect(screen.getByText('Tomás Ferreira')).toBeOnTheScreen();
  expect(screen.queryByText('Dana Reyes')).toBeNull();
});

test('says that nothing matches a search', async () => {
  await openStaff();

  fillFields({ 'Name or email': 'zzz' });

  expect(screen.getByText('No account matches')).toBeOnTheScreen();
});

test('shows a skeleton while it loads', async () => {
  await openStaff(createSchoolPhone({ 'GET /staff': withholdResponse }));

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('shows why the list could not load', async () => {
  await openStaff(
    createSchoolPhone({
      'GET /staff': respondWithError(503, 'service_unavailable'),
    }),
  );

  expect(screen.getByText(/^The server is busy/)).toBeOnTheScreen();
});

test('opens a listed account while offline', async () => {
  const phone = await openStaff();
  await phone.setOnline(false);

  await pressButton(/Dana Reyes/);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
  expect(screen.getByRole('heading', { name: 'Dana Reyes' })).toBeOnTheScreen();
});

test.each([
  ['admin', 'an attendant', /Dana Reyes/, ACCOUNT_ACTIONS],
  ['admin', 'another admin', /Helen Cho/, []],
  ['admin', 'a superadmin', /Morgan Ellis/, []],
  ['admin', 'their own account', /Ruth Adler/, []],
  ['superadmin', 'an admin', /Ruth Adler/, ACCOUNT_ACTIONS],
  ['superadmin', 'their own account', /Morgan Ellis/, ['Edit account']],
])(
  'offers role %s only the permitted actions for %s',
  async (login, _account, rowName, expectedActions) => {
    await openStaff(createSchoolPhone(), login);

    await pressButton(rowName);

    const offeredActions = ACCOUNT_ACTIONS.filter(action =>
      screen.queryByRole('button', { name: new RegExp(`^${action}`) }),
    );
    expect(offeredActions).toEqual(expectedActions);
  },
);

test.each([
  ['Disable', 'attendant', /Dana Reyes/, false],
  ['Enable', 'disabledAttendant', /Victor Hale/, true],
])(
  'sends "%s account" after a confirmation',
  async (action, loginName, rowName, active) => {
    const route = `PATCH /staff/${getStaffId(loginName)}`;
    const phone = await openStaff(
      createSchoolPhone({ [route]: echoRequestBody }),
    );
    await pressButton(rowName);

    await pressButton(new RegExp(`^${action} account`));
    await pressButton(action);

    expect(phone.server.getRequestBodies(route)).toEqual([{ active }]);
  },
);

test('opens the assignment form with the account selected', async () => {
  await openStaff();
  await pressButton(/Jamie Novak/);

  await pressButton('Assign');

  expect(
    screen.getByRole('button', { name: 'Attendant: Jamie Novak' }),
  ).toBeOnTheScreen();
});
