import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScanAction, Trip } from '../../services/api/api-types';
import { getDefaultTrip } from '../../services/scans/trip-ref';
import { toServiceDate } from '../../utils/service-date';

interface DefaultPeriod {
  serviceDate: string;
  defaultTrip: Trip;
}

/** `defaultTrip` is the default that applied when `trip` was set. */
interface ScanModeState extends DefaultPeriod {
  trip: Trip;
  action: ScanAction;
}

function getCurrentPeriod(): DefaultPeriod {
  const now = new Date();
  return { serviceDate: toServiceDate(now), defaultTrip: getDefaultTrip(now) };
}

function changeTrip(
  state: ScanModeState,
  selection: DefaultPeriod & { trip: Trip },
): void {
  if (
    selection.trip !== state.trip ||
    selection.serviceDate !== state.serviceDate
  ) {
    state.action = 'board';
  }
  Object.assign(state, selection);
}

export const scanModeSlice = createSlice({
  name: 'scanMode',
  initialState: (): ScanModeState => {
    const period = getCurrentPeriod();
    return { ...period, trip: period.defaultTrip, action: 'board' };
  },
  reducers: {
    /** Replaces the selected trip only when the default has changed since. */
    defaultTripApplied: {
      prepare: () => ({ payload: getCurrentPeriod() }),
      reducer(state, { payload }: PayloadAction<DefaultPeriod>) {
        if (
          payload.serviceDate !== state.serviceDate ||
          payload.defaultTrip !== state.defaultTrip
        ) {
          changeTrip(state, { ...payload, trip: payload.defaultTrip });
        }
      },
    },
    tripSelected: {
      prepare: (trip: Trip) => ({ payload: { ...getCurrentPeriod(), trip } }),
      reducer(
        state,
        { payload }: PayloadAction<DefaultPeriod & { trip: Trip }>,
      ) {
        changeTrip(state, payload);
      },
    },
    scanActionSelected(state, { payload }: PayloadAction<ScanAction>) {
      state.action = payload;
    },
  },
});

export const { defaultTripApplied, tripSelected, scanActionSelected } =
  scanModeSlice.actions;
