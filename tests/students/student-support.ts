import { fireEvent, screen } from '@testing-library/react-native';
import { BUSES, createCardsCache } from '../../dev/fake-server/fake-school';
import { openMoreEntry, pressButton } from '../support/render-app';
import { advanceTime } from '../support/test-clock';
import { createPhone } from '../support/test-phone';
import { respondWithBody } from '../support/test-server';

export function createCard(uid, fields = {}) {
  return {
    id: `card-${uid}`,
    uid,
    label: null,
    status: 'unlinked',
    studentId: null,
    studentName: null,
    linkedAt: null,
    ...fields,
  };
}

/** Returns the API's detail of the student of dev/school.json with `fullName`. */
export function createStudent(fullName = 'Amara Okafor', fields = {}) {
  const student = createCardsCache().students.find(
    candidate => candidate.fullName === fullName,
  );
  const bus = BUSES.find(({ id }) => id === student.busId);
  return {
    ...student,
    bus,
    busNumber: bus.number,
    active: true,
    card:
      student.cardUid &&
      createCard(student.cardUid, {
        label: 'Blue 0142',
        status: 'linked',
        studentId: student.id,
        linkedAt: new Date(2026, 8, 2, 9).toISOString(),
      }),
    location: null,
    recentScans: [],
    ...fields,
  };
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function searchStudents(text) {
  await enterText('Name or roster number', text);
  await advanceTime(300);
  await advanceTime();
}

export async function openStudent(student, phone = createPhone()) {
  phone.server.overrideRoute(
    `GET /students/${student.id}`,
    respondWithBody(student),
  );
  await openMoreEntry('Cards & Students', { phone });
  await selectStudent(student);
  return phone;
}

export async function selectStudent({ fullName }) {
  await searchStudents(fullName);
  await pressButton(new RegExp(fullName));
}
