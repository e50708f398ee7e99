import { sortByName } from '../../utils/sort-by-name';
import { isValidScan, type KnownScan } from './known-scans';
import { getRiderKey, type Rider, type RiderEvent } from './scan-records';
import {
  getRiderDetails,
  type RiderDetails,
  type TripContext,
} from './scan-result';
import type { CachedStudent } from './student-directory';

export const ROSTER_GROUPS = [
  'waiting',
  'onBus',
  'dropped',
  'onAnotherBus',
] as const;

export type RosterGroup = (typeof ROSTER_GROUPS)[number];

export interface RosterEntry extends Rider, RiderDetails {
  riderKey: string;
  rosterRef: string | null;
  group: RosterGroup;
  /** The event that decides `group`. Null while waiting. */
  event: RiderEvent | null;
}

/** Returns each student's Board on another bus in the same date and trip. */
export function findOtherBusBoards(
  { activity: { tripRef } }: TripContext,
  knownScans: KnownScan[],
): Map<string, RiderEvent> {
  const boards = knownScans.filter(
    scan =>
      scan.busId !== tripRef.busId &&
      scan.serviceDate === tripRef.serviceDate &&
      scan.trip === tripRef.trip &&
      scan.action === 'board' &&
      isValidScan(scan),
  );
  return new Map(boards.map(scan => [getRiderKey(scan), scan]));
}

function getGroup(event: RiderEvent | null, busId: string): RosterGroup {
  if (!event) {
    return 'waiting';
  }
  if (event.busId !== busId) {
    return 'onAnotherBus';
  }
  return event.action === 'board' ? 'onBus' : 'dropped';
}

export function buildRosterEntry(
  context: TripContext,
  rider: Rider,
  otherBusBoard?: RiderEvent,
): RosterEntry {
  const { activity, directory } = context;
  const riderKey = getRiderKey(rider);
  const event = activity.latestEvents.get(riderKey) ?? otherBusBoard ?? null;
  return {
    ...getRiderDetails(context, rider),
    riderKey,
    studentId: rider.studentId,
    // A scan made from this entry is manual whenever the student is known.
    cardUid: rider.studentId ? null : rider.cardUid,
    rosterRef: directory.studentsById.get(riderKey)?.rosterRef ?? null,
    group: getGroup(event, activity.tripRef.busId),
    event,
  };
}

export function getNextAction({ group }: RosterEntry): RiderEvent['action'] {
  return group === 'onBus' ? 'drop' : 'board';
}

/** The bus's own students and every other rider of the trip, ordered by name. */
export function buildRoster(
  context: TripContext,
  busStudents: CachedStudent[],
  otherBusBoards: Map<string, RiderEvent>,
): RosterEntry[] {
  const riders = new Map<string, Rider>(context.activity.latestEvents);
  for (const { id } of busStudents) {
    riders.set(id, { studentId: id, cardUid: null });
  }
  const entries = [...riders].map(([riderKey, rider]) =>
    buildRosterEntry(context, rider, otherBusBoards.get(riderKey)),
  );
  return sortByName(entries, entry => entry.studentName ?? '');
}
