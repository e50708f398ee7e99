import { randomUUID } from 'node:crypto';
import { pressTab, renderApp } from '../support/render-app';
import { AMARA } from '../support/students';
import { respondWithItems } from '../support/test-server';

export const FRIDAY = '2027-01-08';

export const SERVER_ERROR = {
  status: 500,
  body: { code: 'internal_error', message: 'Simulated failure' },
};

export function buildSummary(overrides = {}) {
  return {
    date: FRIDAY,
    trip: 'morning',
    rosterSize: 10,
    present: 4,
    absent: 6,
    isClosed: true,
    ...overrides,
  };
}

export function buildServerScan(overrides = {}) {
  return {
    id: randomUUID(),
    occurredAt: `${FRIDAY}T07:42:08`,
    studentName: AMARA.fullName,
    cardUid: AMARA.cardUid,
    trip: 'morning',
    action: 'board',
    status: 'accepted',
    reasonCode: null,
    voidedAt: null,
    noBoardRecorded: false,
    ...overrides,
  };
}

export async function openHistory({
  summaries = [buildSummary()],
  login = 'attendant',
} = {}) {
  const phone = await renderApp({ login });
  phone.server.overrideRoute('GET /history', respondWithItems(summaries));
  await pressTab('History');
  return phone;
}
