import { screen } from '@testing-library/react-native';
import {
  openMoreEntry,
  pressButton,
  pressControl,
} from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import { createPhone } from '../support/test-phone';
import {
  respondWithBody,
  respondWithError,
  withholdResponse,
} from '../support/test-server';
import { createStudent, searchStudents } from './student-support';

function openStudents(phone?) {
  return openMoreEntry('Cards & Students', { phone });
}

function createPhoneWithStudents(fullNames) {
  const phone = createPhone();
  const { cardsCache } = phone.server.store;
  cardsCache.students = fullNames.map((fullName, index) => ({
    id: `student-${index}`,
    rosterRef: `S-${index}`,
    fullName,
    busId: cardsCache.buses[1].id,
    cardUid: null,
  }));
  return phone;
}

test('students are listed by name, ignoring case and accents', async () => {
  await openStudents(
    createPhoneWithStudents([
      'Zoe Test',
      'Émile Test',
      'de Vries Test',
      'Finn Test',
    ]),
  );

  expect(
    screen.getAllByText(/ Test$/).map(text => text.props.children),
  ).toEqual(['de Vries Test', 'Émile Test', 'Finn Test', 'Zoe Test']);
});

test.each([
  ['a name without its accent', 'chloe', 'Chloé Dubois'],
  ['a misspelled name', 'wilow hart', 'Willow Hart'],
  ['a roster number', 'R-1061', 'Samuel Osei'],
])('search finds %s', async (_description, text, expectedName) => {
  await openStudents();
  await searchStudents(text);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('search works offline, under a banner', async () => {
  const phone = await openStudents();
  await phone.setOnline(false);
  await searchStudents('willow');

  expect(screen.getByText('Willow Hart')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('the "No card" filter lists only students without a card', async () => {
  await openStudents();
  await pressControl('radio', 'No card 5');

  expect(screen.getAllByText('No card')).toHaveLength(5);
  expect(screen.queryByText('Linked')).toBeNull();
});

test('card:changed updates the open list', async () => {
  const phone = await openStudents();
  phone.server.store.cardsCache.students[0].cardUid = null;
  await phone.emitEvent('card:changed');
  await advanceTime(2000);

  expect(screen.getByText('No card 6')).toBeOnTheScreen();
});

test('a list of 12,000 students mounts only its first rows', async () => {
  const fullNames = Array.from(
    { length: 12_000 },
    (_, index) => `Pupil ${index}`,
  );
  await openStudents(createPhoneWithStudents(fullNames));

  expect(screen.getByText('All 12,000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Pupil/).length).toBeLessThan(50);
});

test('a school without students offers to add one', async () => {
  await openStudents(createPhoneWithStudents([]));
  await pressButton('Add the first student');

  expect(screen.getByLabelText('Full name')).toBeOnTheScreen();
});

test('a skeleton is shown until the card cache arrives', async () => {
  const phone = createPhone();
  phone.server.overrideRoute('GET /cards-cache', withholdResponse);
  await openStudents(phone);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed download of the card cache can be retried', async () => {
  const phone = createPhone();
  const removeStub = phone.server.overrideRoute(
    'GET /cards-cache',
    respondWithError(500, 'internal_error'),
  );
  await openStudents(phone);
  removeStub();
  await pressButton('Try again');

  expect(screen.getByText('All 167')).toBeOnTheScreen();
});

describe('inactive students', () => {
  const student = createStudent('Amara Okafor', {
    fullName: 'Quentin Zuzu',
    active: false,
  });

  test('a search without matches continues among them', async () => {
    const phone = await openStudents();
    phone.server.overrideRoute(
      'GET /students',
      respondWithBody({ items: [student], totalCount: 1 }),
    );
    await searchStudents('quentin zuzu');
    await pressButton('Search inactive students');

    expect(screen.getByText('Quentin Zuzu')).toBeOnTheScreen();
    expect(phone.server.getRequests('GET /students')).toMatchObject([
      { query: { q: 'quentin zuzu', active: false } },
    ]);
  });

  test('a truncated list states the total', async () => {
    const phone = await openStudents();
    phone.server.overrideRoute(
      'GET /students',
      respondWithBody({
        items: [student],
        totalCount: 1200,
      }),
    );
    await pressControl('radio', 'Inactive');

    expect(screen.getByText(/^Showing 1 of 1,200/)).toBeOnTheScreen();
  });

  test('they need a connection', async () => {
    const phone = await openStudents();
    await phone.setOnline(false);
    await pressControl('radio', 'Inactive');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });
});
