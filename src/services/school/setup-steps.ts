import type { ApiSchemas } from '../api/api-types';

export interface SetupStep {
  name: 'bus' | 'students' | 'cards' | 'links' | 'attendant' | 'assignment';
  isDone: boolean;
}

/** Returns what the first scan requires, in the order in which it can be done. */
export function listSetupSteps(status: ApiSchemas['SetupStatus']): SetupStep[] {
  const hasAssignment = status.assignmentCount > 0;
  return [
    { name: 'bus', isDone: status.busCount > 0 },
    { name: 'students', isDone: status.studentCount > 0 },
    { name: 'cards', isDone: status.cardCount > 0 },
    { name: 'links', isDone: status.linkedCardCount > 0 },
    // In a small school an admin rides the bus, and no attendant account exists.
    { name: 'attendant', isDone: status.attendantCount > 0 || hasAssignment },
    { name: 'assignment', isDone: hasAssignment },
  ];
}
