import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { UnsavedScan } from '../../services/scans/scan-result';
import { duplicateReadRecorded } from './ledger-slice';
import { itemQueued } from './queue-slice';
import { scanActionSelected, tripSelected } from './scan-mode-slice';
import { signedOut } from './session-slice';

export const RECENT_RESULT_COUNT = 10;

interface ResolvedRead {
  id: string;
  studentName: string;
}

interface ScanResultsState {
  /** The scan or duplicate read on the result card. */
  shownResultId: string | null;
  /** A read whose student is known, during the frame before it is recorded. */
  resolvedRead: ResolvedRead | null;
  /** New scans whose first result has not been shown yet. */
  awaitedScanIds: string[];
  unsavedScans: UnsavedScan[];
}

const initialState: ScanResultsState = {
  shownResultId: null,
  resolvedRead: null,
  awaitedScanIds: [],
  unsavedScans: [],
};

function showRecordedResult(state: ScanResultsState, resultId: string): void {
  state.shownResultId = resultId;
  if (state.resolvedRead?.id === resultId) {
    state.resolvedRead = null;
  }
}

export const scanResultsSlice = createSlice({
  name: 'scanResults',
  initialState,
  reducers: {
    cardResolved(state, { payload }: PayloadAction<ResolvedRead>) {
      state.resolvedRead = payload;
    },
    firstResultShown(state, { payload: scanId }: PayloadAction<string>) {
      state.awaitedScanIds = state.awaitedScanIds.filter(id => id !== scanId);
    },
    /** Replaces any newer result, because the NFC card must be read again. */
    scanSaveFailed(state, { payload }: PayloadAction<UnsavedScan>) {
      showRecordedResult(state, payload.id);
      state.unsavedScans = [...state.unsavedScans, payload].slice(
        -RECENT_RESULT_COUNT,
      );
    },
    resultCardCleared(state) {
      state.shownResultId = null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(itemQueued, (state, { payload }) => {
        if (payload.kind === 'scan') {
          showRecordedResult(state, payload.id);
          state.awaitedScanIds.push(payload.id);
        } else if (payload.kind === 'completion') {
          state.shownResultId = null;
        }
      })
      .addCase(duplicateReadRecorded, (state, { payload }) => {
        showRecordedResult(state, payload.id);
      })
      .addCase(signedOut, () => initialState)
      .addMatcher(isAnyOf(tripSelected, scanActionSelected), state => {
        state.shownResultId = null;
      });
  },
});

export const {
  cardResolved,
  firstResultShown,
  scanSaveFailed,
  resultCardCleared,
} = scanResultsSlice.actions;
