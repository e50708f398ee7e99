import { screen } from '@testing-library/react-native';
import { COMPLETE_SETUP } from '../../dev/fake-server/fixed-responses';
import { pressButton, renderApp } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import {
  respondWithBody,
  respondWithError,
  withholdResponse,
} from '../support/test-server';
import { createSchoolPhone } from './school-fixtures';

const SETUP_ROUTE = 'GET /setup-status';
const NO_BUS_TEXT = /^No bus assigned today/;
const EMPTY_SETUP = Object.fromEntries(
  Object.keys(COMPLETE_SETUP).map(name => [name, 0]),
);

function renderEmptySchool({
  login = 'unassignedAdmin',
  handler = respondWithBody(EMPTY_SETUP),
} = {}) {
  const phone = createSchoolPhone({ [SETUP_ROUTE]: handler });
  Object.assign(phone.server.store.cardsCache, { buses: [], students: [] });
  return renderApp({ login, phone });
}

test('replaces "No bus assigned today" in an empty school', async () => {
  await renderEmptySchool();

  expect(screen.getByText('Set up your school')).toBeOnTheScreen();
  expect(screen.queryByText(NO_BUS_TEXT)).toBeNull();
});

test('counts the steps that are done', async () => {
  await renderEmptySchool({
    handler: respondWithBody({ ...EMPTY_SETUP, busCount: 2, studentCount: 30 }),
  });

  expect(screen.getByText('2 of 6 done')).toBeOnTheScreen();
});

test.each([
  ['Add a bus', 'New bus'],
  ['Add students', /student$/],
  ['Register cards', 'Register Card'],
  ['Link cards to students', 'Cards & Students'],
  ['Add an attendant', 'New account'],
  ['Assign a bus', 'Assign a bus'],
  ['Import from a CSV file', 'CSV Import'],
])('"%s" opens its screen', async (stepTitle, expectedHeading) => {
  await renderEmptySchool({ login: 'superadmin' });

  await pressButton(new RegExp(`^${stepTitle}`));

  expect(
    screen.getByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});

test('leaves card registration to a superadmin', async () => {
  await renderEmptySchool();

  expect(screen.getByText('Ask a superadmin to do this')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Register cards/ })).toBeNull();
});

test('disappears when another phone completes the setup', async () => {
  const phone = await renderEmptySchool();
  phone.server.overrideRoute(SETUP_ROUTE, respondWithBody(COMPLETE_SETUP));

  await phone.emitEvent('cache:invalidated');
  await advanceTime(1000);

  expect(screen.queryByText('Set up your school')).toBeNull();
  expect(screen.getByText(NO_BUS_TEXT)).toBeOnTheScreen();
});

test('needs no attendant account when an admin is assigned', async () => {
  await renderEmptySchool({
    handler: respondWithBody({ ...COMPLETE_SETUP, attendantCount: 0 }),
  });

  expect(screen.getByText(NO_BUS_TEXT)).toBeOnTheScreen();
});

test('shows a skeleton while it loads', async () => {
  await renderEmptySchool({ handler: withholdResponse });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('loads on "Try again" after a failure', async () => {
  const phone = await renderEmptySchool({
    handler: respondWithError(500, 'internal_error'),
  });
  phone.server.overrideRoute(SETUP_ROUTE, respondWithBody(EMPTY_SETUP));

  await pressButton('Try again');

  expect(screen.getByText('Set up your school')).toBeOnTheScreen();
});

test('still lets an admin choose a cached bus after a failure', async () => {
  const phone = createSchoolPhone({
    [SETUP_ROUTE]: respondWithError(500, 'internal_error'),
  });

  await renderApp({ login: 'unassignedAdmin', phone });

  expect(
    screen.getByRole('button', { name: 'Choose a bus' }),
  ).toBeOnTheScreen();
});
