import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { BUSES, deriveId } from '../../dev/fake-server/fake-school';
import { getLogin } from '../../dev/school';
import { openMoreEntry, pressButton } from '../support/render-app';
import { START_TIME, TODAY } from '../support/test-clock';
import { createPhone } from '../support/test-phone';
import { respondWithItems } from '../support/test-server';

export const YESTERDAY = '2027-01-10';
export const POLLING_INTERVAL_MS = 15_000;

export function getBus(number) {
  return BUSES.find(bus => bus.number === number);
}

export function getStaffId(loginName) {
  return deriveId(getLogin(loginName).email);
}

export function getTimestamp(minutesAgo) {
  return subMinutes(START_TIME, minutesAgo).toISOString();
}

export function echoRequestBody({ body }) {
  return { status: 200, body };
}

/** By default, today's morning trip before its first scan. */
export function createStatus(
  busNumber,
  {
    needsAttention = false,
    attendantNames = ['Omar Siddiqui'],
    ...counts
  } = {},
) {
  const bus = getBus(busNumber);
  return {
    bus,
    needsAttention,
    attendants: attendantNames.map(name => ({
      id: deriveId(name),
      displayName: name,
    })),
    counts: {
      busId: bus.id,
      serviceDate: TODAY,
      trip: 'morning',
      rosterSize: 38,
      boarded: 0,
      onBusCount: 0,
      lastScanAt: null,
      completedAt: null,
      countedAt: getTimestamp(0),
      ...counts,
    },
  };
}

export function createAttentionStatus(busNumber, counts = {}) {
  return createStatus(busNumber, {
    needsAttention: true,
    boarded: 35,
    onBusCount: 1,
    lastScanAt: getTimestamp(41),
    ...counts,
  });
}

export function createAssignment(loginName, busNumber, dates = {}) {
  return {
    id: deriveId(loginName + busNumber),
    busId: getBus(busNumber).id,
    busNumber,
    staffId: getStaffId(loginName),
    staffName: getLogin(loginName).displayName,
    startDate: '2026-09-01',
    endDate: null,
    ...dates,
  };
}

/** Stores a scan on `student`'s own bus. By default it is a Board of this morning at 06:49. */
export function recordScan(phone, student, fields = {}) {
  const { store } = phone.server;
  const request = {
    id: deriveId(`scan ${store.scansById.size}`),
    cardUid: student.cardUid,
    busId: getBus(student.busNumber).id,
    serviceDate: TODAY,
    trip: 'morning',
    action: 'board',
    scannedAt: getTimestamp(41),
    ...fields,
  };
  store.recordScan(request, getStaffId('bus4Attendant'));
}

/** A phone whose server has a school that is set up, and answers `handlersByRoute`. */
export function createSchoolPhone(handlersByRoute = {}) {
  const phone = createPhone();
  const handlers = {
    'GET /buses/status': respondWithItems([createStatus('4')]),
    ...handlersByRoute,
  };
  for (const [route, handler] of Object.entries(handlers)) {
    phone.server.overrideRoute(route, handler);
  }
  return phone;
}

export function createPhoneWithStatuses(statuses) {
  return createSchoolPhone({ 'GET /buses/status': respondWithItems(statuses) });
}

export function openBuses(phone = createSchoolPhone()) {
  return openMoreEntry('Buses', { phone, login: 'unassignedAdmin' });
}

/** Opens bus 4. */
export async function openBusDetail(phone = createSchoolPhone()) {
  await openBuses(phone);
  await pressButton(/^Bus 4/);
  return phone;
}

export function openStaff(
  phone = createSchoolPhone(),
  login = 'unassignedAdmin',
) {
  return openMoreEntry('Staff', { phone, login });
}

export function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}
