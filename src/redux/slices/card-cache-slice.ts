import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bus } from '../../services/api/api-types';
import type { StudentRow } from '../../services/scans/student-directory';
import { signedOut } from './session-slice';

interface CardCacheState {
  studentRows: StudentRow[];
  retiredUids: string[];
  buses: Bus[];
  etag: string | null;
  isLoaded: boolean;
}

const initialState: CardCacheState = {
  studentRows: [],
  retiredUids: [],
  buses: [],
  etag: null,
  isLoaded: false,
};

export const cardCacheSlice = createSlice({
  name: 'cardCache',
  initialState,
  reducers: {
    cardCacheReceived: (
      _state,
      { payload }: PayloadAction<Omit<CardCacheState, 'isLoaded'>>,
    ) => ({ ...payload, isLoaded: true }),
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { cardCacheReceived } = cardCacheSlice.actions;
