import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/render-app';
import { respondWithError } from '../support/test-server';
import {
  createSchoolPhone,
  echoRequestBody,
  fillFields,
  getStaffId,
  openStaff,
} from './school-fixtures';

const CREATE_ROUTE = 'POST /staff';
const UPDATE_ROUTE = `PATCH /staff/${getStaffId('attendant')}`;
const NEW_ACCOUNT = {
  displayName: 'Ines Duarte',
  email: 'ines@example.org',
  password: 'lantern orchard',
};

async function fillNewAccount({
  login = 'admin',
  handler = echoRequestBody,
} = {}) {
  const phone = await openStaff(
    createSchoolPhone({ [CREATE_ROUTE]: handler }),
    login,
  );
  await pressButton('Add account');
  fillFields({
    'Full name': NEW_ACCOUNT.displayName,
    Email: NEW_ACCOUNT.email,
    Password: NEW_ACCOUNT.password,
  });
  return phone;
}

async function openAttendant() {
  const phone = await openStaff(
    createSchoolPhone({ [UPDATE_ROUTE]: echoRequestBody }),
  );
  await pressButton(/Dana Reyes/);
  return phone;
}

test('an admin adds an attendant', async () => {
  const phone = await fillNewAccount();

  await pressButton('Save');

  expect(phone.server.getRequestBodies(CREATE_ROUTE)).toEqual([
    { ...NEW_ACCOUNT, role: 'attendant' },
  ]);
});

test('an admin cannot choose a role', async () => {
  await fillNewAccount();

  expect(
    screen.getByText(/Only a superadmin can add admins/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Role:/ })).toBeNull();
});

test('a superadmin adds an admin', async () => {
  const phone = await fillNewAccount({ login: 'superadmin' });

  await pressButton('Role: Attendant');
  await pressControl('radio', /^Admin/);
  await pressButton('Save');

  expect(phone.server.getRequestBodies(CREATE_ROUTE)).toEqual([
    { ...NEW_ACCOUNT, role: 'admin' },
  ]);
});

test('the last superadmin cannot change their role', async () => {
  await openStaff(createSchoolPhone(), 'superadmin');
  await pressButton(/Morgan Ellis/);

  await pressButton('Edit account');

  expect(screen.getByText(/^You are the only superadmin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Role:/ })).toBeNull();
});

test.each([
  ['a blank name', { 'Full name': ' ' }, /^Enter their name/],
  ['an email without @', { Email: 'ines' }, /^Enter an email/],
  [
    'a password of 9 characters',
    { Password: 'x'.repeat(9) },
    /^Use at least 10/,
  ],
  ['a password of 74 bytes', { Password: 'é'.repeat(37) }, /too long/],
])(
  'refuses %s without a request',
  async (_description, values, expectedMessage) => {
    const phone = await fillNewAccount();
    fillFields(values);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.server.getRequests(CREATE_ROUTE)).toEqual([]);
  },
);

test('reports an email that is taken', async () => {
  await fillNewAccount({ handler: respondWithError(409, 'email_taken') });

  await pressButton('Save');

  expect(screen.getByText('Another account uses this email')).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const phone = await openAttendant();
  await pressButton('Edit account');
  fillFields({ 'Full name': 'Dana Reyes-Holt' });

  await pressButton('Save');

  expect(phone.server.getRequestBodies(UPDATE_ROUTE)).toEqual([
    { displayName: 'Dana Reyes-Holt' },
  ]);
});

test('a password reset sends only the password', async () => {
  const phone = await openAttendant();
  await pressButton(/^Reset password/);
  fillFields({ 'New password': NEW_ACCOUNT.password });

  await pressButton('Set new password');

  expect(phone.server.getRequestBodies(UPDATE_ROUTE)).toEqual([
    { password: NEW_ACCOUNT.password },
  ]);
});
