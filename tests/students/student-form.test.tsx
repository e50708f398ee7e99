import { screen } from '@testing-library/react-native';
import { deriveId } from '../../dev/fake-server/fake-school';
import {
  openMoreEntry,
  pressButton,
  pressControl,
} from '../support/render-app';
import { TODAY } from '../support/test-clock';
import { createPhone } from '../support/test-phone';
import { respondWithBody, respondWithError } from '../support/test-server';
import { createStudent, enterText, openStudent } from './student-support';

const DANIEL = createStudent('Daniel Kim');

async function selectBus(busNumber) {
  await pressButton(/^Bus:/);
  await pressControl('radio', new RegExp(`Bus ${busNumber}`));
}

describe('adding', () => {
  async function openForm(existingPhone?) {
    const phone = await openMoreEntry('Cards & Students', {
      phone: existingPhone,
    });
    phone.server.overrideRoute(
      /^(POST|GET) \/students/,
      respondWithBody(DANIEL),
    );
    await pressButton('Add student');
    return phone;
  }

  async function submitStudent() {
    await enterText('Full name', 'Daniel Kim');
    await enterText('Roster number', 'R-1063');
    await selectBus('12');
    await pressButton('Save');
  }

  test('Save sends the three fields', async () => {
    const phone = await openForm();
    await submitStudent();

    expect(phone.server.getRequestBodies('POST /students')).toEqual([
      { fullName: 'Daniel Kim', rosterRef: 'R-1063', busId: DANIEL.busId },
    ]);
  });

  test('the new student opens, ready for a card', async () => {
    await openForm();
    await submitStudent();

    expect(screen.getByRole('button', { name: 'Link card' })).toBeEnabled();
  });

  test('each empty field names what it needs', async () => {
    await openForm();
    await enterText('Full name', '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter the student’s name')).toBeOnTheScreen();
    expect(screen.getByText('Enter the roster number')).toBeOnTheScreen();
    expect(screen.getByText(/^Choose the bus/)).toBeOnTheScreen();
  });

  test('a roster number that is in use is refused', async () => {
    const phone = await openForm();
    phone.server.overrideRoute(
      'POST /students',
      respondWithError(409, 'roster_ref_taken'),
    );
    await submitStudent();

    expect(
      screen.getByText('Another student has this roster number'),
    ).toBeOnTheScreen();
  });

  test('saving offline keeps the input', async () => {
    const phone = await openForm();
    await phone.setOnline(false);
    await submitStudent();

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Daniel Kim');
  });

  test('a school without buses is asked to add one', async () => {
    const phone = createPhone();
    Object.assign(phone.server.store.cardsCache, { buses: [], students: [] });
    await openForm(phone);

    expect(screen.getByRole('button', { name: 'Add bus' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const UPDATE_ROUTE = `PATCH /students/${DANIEL.id}`;

  async function openForm(student = DANIEL) {
    const phone = await openStudent(student);
    phone.server.overrideRoute(UPDATE_ROUTE, respondWithBody(student));
    await pressButton('Edit student');
    return phone;
  }

  test('a rename sends only the name', async () => {
    const phone = await openForm();
    await enterText('Full name', 'Daniel Kim-Lee');
    await pressButton('Save');

    expect(phone.server.getRequestBodies(UPDATE_ROUTE)).toEqual([
      { fullName: 'Daniel Kim-Lee' },
    ]);
  });

  test('a move sends only the bus', async () => {
    const phone = await openForm();
    await selectBus('7');
    await pressButton('Save');

    expect(phone.server.getRequestBodies(UPDATE_ROUTE)).toEqual([
      { busId: deriveId('7') },
    ]);
  });

  test('leaving with unsaved input asks first', async () => {
    await openForm();
    await enterText('Full name', 'Daniel Kim-Lee');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deactivation is sent after a confirmation', async () => {
    const phone = await openForm();
    await pressButton(/Deactivate student/);
    await pressButton('Deactivate');

    expect(phone.server.getRequestBodies(UPDATE_ROUTE)).toEqual([
      { active: false },
    ]);
  });

  test('the confirmation warns about a student who is on a bus', async () => {
    const location = {
      isOnBus: true,
      busNumber: '7',
      serviceDate: TODAY,
      since: new Date().toISOString(),
    };
    await openForm({ ...DANIEL, location });
    await pressButton(/Deactivate student/);

    expect(screen.getByText(/still recorded as on bus 7/)).toBeOnTheScreen();
  });
});
