import type { ScanAction } from '../api/api-types';
import { isValidScan, type KnownScan } from './known-scans';
import type { TripActivity } from './on-bus';
import { getRiderKey, type Rider } from './scan-records';

export function getValidRiderScans(
  { scans }: TripActivity,
  rider: Rider,
): KnownScan[] {
  const riderKey = getRiderKey(rider);
  return scans.filter(
    scan => getRiderKey(scan) === riderKey && isValidScan(scan),
  );
}

/** Returns the earlier scan that a new read of `rider` would repeat. */
export function findOriginalScan(
  activity: TripActivity,
  rider: Rider,
  action: ScanAction,
): KnownScan | undefined {
  const riderScans = getValidRiderScans(activity, rider);
  if (action === 'board') {
    return riderScans.find(scan => scan.action === 'board');
  }
  // A rider whom the phone lists as on the bus can always be dropped.
  const isOnBus =
    activity.latestEvents.get(getRiderKey(rider))?.action === 'board';
  const latestScan = riderScans.at(-1);
  return !isOnBus && latestScan?.action === 'drop' ? latestScan : undefined;
}
