import { affectsOnBusList, type KnownScan } from './known-scans';
import {
  compareEvents,
  getRiderKey,
  type DuplicateRead,
  type RiderEvent,
} from './scan-records';
import { getTripKey, toTripRef, type TripRef } from './trip-ref';

/** Everything that the phone knows about one trip. */
export interface TripActivity {
  tripRef: TripRef;
  /** Oldest first. */
  scans: KnownScan[];
  duplicateReads: DuplicateRead[];
  /** Each rider's latest scan or duplicate Board read, by rider key. */
  latestEvents: Map<string, RiderEvent>;
}

export function createTripActivity(tripRef: TripRef): TripActivity {
  return {
    tripRef: toTripRef(tripRef),
    scans: [],
    duplicateReads: [],
    latestEvents: new Map(),
  };
}

function applyEvent({ latestEvents }: TripActivity, event: RiderEvent): void {
  const riderKey = getRiderKey(event);
  const latestEvent = latestEvents.get(riderKey);
  if (!latestEvent || compareEvents(event, latestEvent) >= 0) {
    latestEvents.set(riderKey, event);
  }
}

function applyDuplicateRead(activity: TripActivity, read: DuplicateRead): void {
  // The server may have resolved the same card to another student since.
  const originalScan = activity.scans.find(
    scan => scan.id === read.originalScanId && scan.cardUid === read.cardUid,
  );
  const studentId = originalScan?.studentId ?? read.studentId;
  const resolvedRead = { ...read, studentId };
  activity.duplicateReads.push(resolvedRead);
  // The rider was at the door, whatever another phone recorded before.
  if (read.action === 'board') {
    applyEvent(activity, resolvedRead);
  }
}

/** Returns the activity by trip key. */
export function groupByTrip(
  scans: KnownScan[],
  duplicateReads: DuplicateRead[],
): Map<string, TripActivity> {
  const activities = new Map<string, TripActivity>();

  function getActivity(tripRef: TripRef): TripActivity {
    const tripKey = getTripKey(tripRef);
    const activity = activities.get(tripKey) ?? createTripActivity(tripRef);
    activities.set(tripKey, activity);
    return activity;
  }

  for (const scan of scans) {
    const activity = getActivity(scan);
    activity.scans.push(scan);
    if (affectsOnBusList(scan)) {
      applyEvent(activity, scan);
    }
  }
  for (const read of duplicateReads) {
    applyDuplicateRead(getActivity(read), read);
  }
  return activities;
}

/** Returns the latest Board of every rider who is on the bus. */
export function getOnBusEvents({ latestEvents }: TripActivity): RiderEvent[] {
  return [...latestEvents.values()].filter(event => event.action === 'board');
}
