import type { QueryResult } from '../../../components/query/QueryContent';
import { useGetOnBusScansQuery } from '../../../redux/api/buses-api';
import type { Counts } from '../../../services/api/api-types';
import type { KnownScan } from '../../../services/scans/known-scans';
import { toTripRef } from '../../../services/scans/trip-ref';

/** Loads who is on the bus, and reloads when `counts` shows a new scan. */
export function useOnBusScans(counts: Counts): QueryResult<KnownScan[]> {
  const { onBusCount, lastScanAt } = counts;
  return useGetOnBusScansQuery({
    ...toTripRef(counts),
    onBusCount,
    lastScanAt,
  });
}
