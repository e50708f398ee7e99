import type { Trip } from '../api/api-types';

/** Identifies one trip of one bus. */
export interface TripRef {
  busId: string;
  serviceDate: string;
  trip: Trip;
}

const EVENING_START_HOUR = 12;

export function getDefaultTrip(time: Date): Trip {
  return time.getHours() < EVENING_START_HOUR ? 'morning' : 'evening';
}

export function toTripRef({ busId, serviceDate, trip }: TripRef): TripRef {
  return { busId, serviceDate, trip };
}

export function getTripKey({ busId, serviceDate, trip }: TripRef): string {
  return `${serviceDate}/${trip}/${busId}`;
}

export function isSameTrip(first: TripRef, second: TripRef): boolean {
  return (
    first.trip === second.trip &&
    first.serviceDate === second.serviceDate &&
    first.busId === second.busId
  );
}
