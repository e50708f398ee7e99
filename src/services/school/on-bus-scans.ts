import type { Scan } from '../api/api-types';
import { combineScans, type KnownScan } from '../scans/known-scans';
import { getOnBusEvents, groupByTrip } from '../scans/on-bus';
import { toLedgerScan } from '../scans/scan-records';
import { buildStudentDirectory } from '../scans/student-directory';
import { getTripKey, type TripRef } from '../scans/trip-ref';

/** Returns the Board of each student who is on the bus in `tripRef`, ordered by name. */
export function findOnBusScans(scans: Scan[], tripRef: TripRef): KnownScan[] {
  const scansById = Object.fromEntries(
    scans.map(scan => [scan.id, toLedgerScan(scan)]),
  );
  // The server has resolved every card, so no queue or directory is needed.
  const knownScans = combineScans(scansById, [], buildStudentDirectory([], []));
  const activity = groupByTrip(knownScans, []).get(getTripKey(tripRef));
  const onBusEvents = activity ? getOnBusEvents(activity) : [];
  return knownScans
    .filter(scan => onBusEvents.includes(scan))
    .sort((first, second) =>
      (first.studentName ?? '').localeCompare(second.studentName ?? ''),
    );
}
