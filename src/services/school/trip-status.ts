import type { ApiSchemas, Bus, Trip } from '../api/api-types';
import { getTripKey } from '../scans/trip-ref';

export type TripStatus = ApiSchemas['BusTripStatus'];

const TRIP_PHASES = [
  'needsAttention',
  'inProgress',
  'notStarted',
  'ended',
] as const;

type TripPhase = (typeof TRIP_PHASES)[number];

export interface BusListItem {
  key: string;
  bus: Bus;
  /** Null in the `inactive` section. */
  status: TripStatus | null;
}

export interface BusSection {
  key: TripPhase | 'inactive';
  data: BusListItem[];
}

function getTripPhase({ needsAttention, counts }: TripStatus): TripPhase {
  if (needsAttention) {
    return 'needsAttention';
  }
  if (counts.completedAt !== null) {
    return 'ended';
  }
  return counts.lastScanAt === null ? 'notStarted' : 'inProgress';
}

/**
 * Groups the statuses of `selectedTrip` by phase, and omits empty sections.
 * A status that needs attention is listed whichever trip is selected.
 */
export function buildBusSections(
  statuses: TripStatus[],
  buses: Bus[],
  selectedTrip: Trip,
): BusSection[] {
  const listedStatuses = statuses.filter(
    status => status.needsAttention || status.counts.trip === selectedTrip,
  );
  const phaseSections = TRIP_PHASES.map(phase => ({
    key: phase,
    data: listedStatuses
      .filter(status => getTripPhase(status) === phase)
      .map(status => ({
        key: getTripKey(status.counts),
        bus: status.bus,
        status,
      })),
  }));
  const inactiveSection: BusSection = {
    key: 'inactive',
    data: buses
      .filter(bus => !bus.active)
      .map(bus => ({ key: bus.id, bus, status: null })),
  };
  return [...phaseSections, inactiveSection].filter(
    section => section.data.length > 0,
  );
}
