import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { Profile } from '../../services/api/api-types';

export type SignOutReason =
  'requested' | 'session_expired' | 'account_disabled';

interface SessionState {
  /** Identifies this installation across sessions. */
  clientId: string;
  profile: Profile | null;
  /** Device time in epoch milliseconds. The token itself is in the keychain. */
  tokenIssuedAt: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  signOutReason: SignOutReason | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    clientId: createUuid(),
    profile: null,
    tokenIssuedAt: 0,
    clockOffsetMs: 0,
    signOutReason: null,
  }),
  reducers: {
    tokenIssued(state, { payload }: PayloadAction<{ issuedAt: number }>) {
      state.tokenIssuedAt = payload.issuedAt;
    },
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      state.profile = payload;
      state.signOutReason = null;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    signedOut(state, { payload }: PayloadAction<SignOutReason>) {
      state.profile = null;
      state.signOutReason = payload;
    },
  },
});

export const { tokenIssued, profileReceived, clockOffsetMeasured, signedOut } =
  sessionSlice.actions;
