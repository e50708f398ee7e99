import { v5 as deriveUuid } from 'uuid';
import type {
  ApiSchemas,
  Bus,
  Profile,
  Role,
} from '../../src/services/api/api-types';
import type { TestLogin } from '../school';
import school from '../school.json';

/** Returns the same id for the same `name` in every run. */
export function deriveId(name: string): string {
  return deriveUuid(name, deriveUuid.URL);
}

export const BUSES: Bus[] = school.buses.map(({ number, routeName }) => ({
  id: deriveId(number),
  number,
  routeName,
  active: true,
}));

export function createCardsCache(): ApiSchemas['CardsCache'] {
  return {
    buses: BUSES,
    retiredUids: school.retiredCards.map(card => card.uid),
    students: school.students.map(({ busNumber, ...student }) => ({
      ...student,
      id: deriveId(student.rosterRef),
      busId: deriveId(busNumber),
    })),
  };
}

export function createProfile(login: TestLogin): Profile {
  const id = deriveId(login.email);
  const bus = BUSES.find(({ number }) => number === login.busNumber) ?? null;
  return {
    id,
    email: login.email,
    displayName: login.displayName,
    role: login.role as Role,
    bus,
    assignments: bus
      ? [{ id, bus, busId: bus.id, startDate: '2000-01-01', endDate: null }]
      : [],
    cooldownSeconds: 3,
    serverTime: new Date().toISOString(),
  };
}
