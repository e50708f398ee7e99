import { createSlice } from '@reduxjs/toolkit';
import {
  cacheRawScans,
  cacheTripSummaries,
  type CachedScanDay,
} from '../../services/history/history-cache';
import type { CachedTripSummary } from '../../services/history/history-days';
import { historyApi } from '../api/history-api';
import { signedOut } from './session-slice';

/** What History shows offline. Both lists start with the latest response. */
interface HistoryState {
  tripSummaries: CachedTripSummary[];
  scanDays: CachedScanDay[];
}

const initialState: HistoryState = { tripSummaries: [], scanDays: [] };
const { getTripSummaries, getRawScans } = historyApi.endpoints;

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(
        getTripSummaries.matchFulfilled,
        (state, { meta, payload }) => {
          const { scope } = meta.arg.originalArgs;
          state.tripSummaries = cacheTripSummaries(
            state.tripSummaries,
            scope,
            payload.items,
          );
        },
      )
      .addMatcher(getRawScans.matchFulfilled, (state, { meta, payload }) => {
        const { scope } = meta.arg.originalArgs;
        state.scanDays = cacheRawScans(state.scanDays, {
          ...scope,
          scans: payload,
        });
      });
  },
});
