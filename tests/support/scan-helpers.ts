import { randomUUID } from 'node:crypto';
import { screen, within } from '@testing-library/react-native';
import { deriveId } from '../../dev/fake-server/fake-school';
import { getLogin } from '../../dev/school';
import { pressTab, renderApp } from './render-app';
import { MATEO } from './students';
import { advanceTime, TODAY } from './test-clock';
import { createPhone } from './test-phone';

export const COOLDOWN_MS = 3000;

export const MORNING_TRIP = {
  busId: deriveId('12'),
  serviceDate: TODAY,
  trip: 'morning',
};

export async function openScanScreen(options?) {
  const phone = await renderApp(options);
  await pressTab('Scan');
  return phone;
}

export function getResultCard() {
  return within(screen.getByLabelText('Scan result'));
}

export function getRecentScans() {
  return within(screen.getByLabelText('Last scans'));
}

/** Taps a card and lets its cool-down pass. */
export async function scanCard(phone, uid) {
  await phone.tapCard(uid);
  await advanceTime(COOLDOWN_MS);
}

export function buildCountsEvent(server, scan) {
  return { ...server.store.countTrip(scan), scans: [{ ...scan }] };
}

/** Stores another phone's scan on the server and sends its event to `phone`. */
export async function recordRemoteScan(phone, overrides) {
  const scan = phone.server.store.recordScan(
    {
      ...MORNING_TRIP,
      id: randomUUID(),
      action: 'board',
      scannedAt: new Date().toISOString(),
      ...overrides,
    },
    randomUUID(),
  );
  await phone.emitEvent('counts:update', buildCountsEvent(phone.server, scan));
  return scan;
}

export function findServerStudent(phone, { rosterRef }) {
  return phone.server.store.cardsCache.students.find(
    student => student.rosterRef === rosterRef,
  );
}

/** Returns a phone whose storage holds `itemCount` pending Drops. */
export function createPhoneWithQueue(itemCount) {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    ...MORNING_TRIP,
    kind: 'scan',
    id: randomUUID(),
    staffId: deriveId(getLogin('attendant').email),
    action: 'drop',
    studentId: deriveId(MATEO.rosterRef),
    cardUid: MATEO.cardUid,
    scannedAt: Date.now() - itemCount + index,
    occurredAt: Date.now() - itemCount + index,
    isCardRetired: false,
    syncState: 'pending',
    attempts: 0,
    lastError: null,
  }));
  const phone = createPhone();
  phone.device.storage.values.set(
    'scans',
    JSON.stringify({ queue: { items }, _persist: { version: 1 } }),
  );
  return phone;
}
