import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session-slice';

interface BusOverride {
  busId: string;
  serviceDate: string;
}

interface SettingsState {
  themeName: 'dark' | 'light';
  isSoundEnabled: boolean;
  busOverride: BusOverride | null;
}

const initialState: SettingsState = {
  themeName: 'dark',
  isSoundEnabled: true,
  busOverride: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<SettingsState>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => {
      state.busOverride = null;
    });
  },
});

export const { settingsChanged } = settingsSlice.actions;
