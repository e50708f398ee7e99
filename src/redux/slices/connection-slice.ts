import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorCode } from '../../services/api/api-error';
import { uploadFailed, uploadSucceeded } from './queue-slice';

interface ConnectionState {
  /** The network was lost or the last request failed. A response clears it. */
  isOffline: boolean;
  /** The device reports no network, and no response has contradicted it. */
  isNetworkLost: boolean;
  sendingItemIds: string[];
  /** Why the last request for the current trip failed. */
  dashboardErrorCode: ApiErrorCode | null;
}

const initialState: ConnectionState = {
  isOffline: false,
  isNetworkLost: false,
  sendingItemIds: [],
  dashboardErrorCode: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    availabilityChanged(
      state,
      { payload }: PayloadAction<{ isAvailable: boolean }>,
    ) {
      state.isOffline = !payload.isAvailable;
      state.isNetworkLost &&= state.isOffline;
    },
    networkChanged(
      state,
      { payload }: PayloadAction<{ isConnected: boolean }>,
    ) {
      state.isNetworkLost = !payload.isConnected;
      state.isOffline ||= state.isNetworkLost;
    },
    dashboardRequestSettled(
      state,
      { payload: errorCode }: PayloadAction<ApiErrorCode | null>,
    ) {
      state.dashboardErrorCode = errorCode;
    },
    uploadStarted(state, { payload: itemIds }: PayloadAction<string[]>) {
      state.sendingItemIds = itemIds;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(uploadSucceeded, uploadFailed), state => {
      state.sendingItemIds = [];
    });
  },
});

export const {
  availabilityChanged,
  networkChanged,
  dashboardRequestSettled,
  uploadStarted,
} = connectionSlice.actions;
