import type { Bus, Profile } from '../../services/api/api-types';
import type { RootState } from '../store/store-types';

const MAX_CLOCK_OFFSET_MS = 5 * 60_000;

export function selectProfile(state: RootState): Profile | null {
  return state.session.profile;
}

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.profile !== null;
}

export function selectIsSuperadmin(state: RootState): boolean {
  return state.session.profile?.role === 'superadmin';
}

/** True for admins and superadmins. */
export function selectIsAdmin(state: RootState): boolean {
  return state.session.profile?.role === 'admin' || selectIsSuperadmin(state);
}

export function selectIsOffline(state: RootState): boolean {
  return state.connection.isOffline;
}

export function selectIsClockWrong(state: RootState): boolean {
  return Math.abs(state.session.clockOffsetMs) > MAX_CLOCK_OFFSET_MS;
}

/** Today's local date as `YYYY-MM-DD`. */
export function selectServiceDate(state: RootState): string {
  return state.scanMode.serviceDate;
}

/** Derived from cached assignments, so that a new day offline still has a bus. */
export function selectAssignedBus(state: RootState): Bus | null {
  const serviceDate = selectServiceDate(state);
  const newestAssignment = state.session.profile?.assignments.find(
    ({ startDate, endDate }) =>
      startDate <= serviceDate && (endDate === null || serviceDate <= endDate),
  );
  return newestAssignment?.bus ?? null;
}

export function selectOverrideBus(state: RootState): Bus | null {
  const { busOverride } = state.settings;
  if (
    !selectIsAdmin(state) ||
    busOverride?.serviceDate !== selectServiceDate(state)
  ) {
    return null;
  }
  return (
    state.cardCache.buses.find(bus => bus.id === busOverride.busId) ?? null
  );
}

export function selectCurrentBus(state: RootState): Bus | null {
  return selectOverrideBus(state) ?? selectAssignedBus(state);
}
