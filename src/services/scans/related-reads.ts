import { affectsOnBusList } from './known-scans';
import {
  getRiderKey,
  type DuplicateRead,
  type RiderEvent,
} from './scan-records';
import type { TripContext } from './scan-result';

/**
 * Returns the duplicate reads that are withdrawn together with `event`. A read
 * after the rider's next opposite scan is a separate boarding and stays, unless
 * its rider is on no roster and so could never be dropped.
 */
export function findRelatedReads(
  { activity, directory }: TripContext,
  event: RiderEvent,
): DuplicateRead[] {
  const knownEvent = activity.scans.find(scan => scan.id === event.id) ?? event;
  const riderKey = getRiderKey(knownEvent);
  const nextOppositeScan = activity.scans.find(
    scan =>
      getRiderKey(scan) === riderKey &&
      scan.action !== event.action &&
      scan.occurredAt > event.occurredAt &&
      affectsOnBusList(scan),
  );
  const endTime =
    nextOppositeScan && directory.studentsById.has(riderKey)
      ? nextOppositeScan.occurredAt
      : Infinity;
  return activity.duplicateReads.filter(
    read =>
      getRiderKey(read) === riderKey &&
      read.action === event.action &&
      read.occurredAt < endTime,
  );
}
