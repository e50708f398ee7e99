import type { ApiSchemas } from '../api/api-types';

export type StaffAssignment = ApiSchemas['StaffAssignment'];

/** Returns the newest assignment that covers `serviceDate`. `assignments` is oldest first. */
export function findEffectiveAssignment(
  assignments: StaffAssignment[],
  staffId: string,
  serviceDate: string,
): StaffAssignment | undefined {
  return assignments
    .filter(
      assignment =>
        assignment.staffId === staffId &&
        assignment.startDate <= serviceDate &&
        serviceDate <= (assignment.endDate ?? serviceDate),
    )
    .at(-1);
}
