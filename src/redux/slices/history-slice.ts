import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session-slice';

const initialState = {};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});
