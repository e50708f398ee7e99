import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Counts } from '../../services/api/api-types';
import type { ServerReport } from '../../services/queue/upload-batch';
import {
  mergeLedgerScan,
  toLedgerScan,
  type DuplicateRead,
  type LedgerScan,
} from '../../services/scans/scan-records';
import { getTripKey, type TripRef } from '../../services/scans/trip-ref';
import { toEpochMs } from '../../utils/format-time';
import { queueDiscarded, uploadSucceeded } from './queue-slice';
import { signedOut } from './session-slice';

interface LedgerState {
  scansById: Record<string, LedgerScan>;
  countsByTrip: Record<string, Counts>;
  duplicateReadsById: Record<string, DuplicateRead>;
}

const initialState: LedgerState = {
  scansById: {},
  countsByTrip: {},
  duplicateReadsById: {},
};

function mergeReport(state: LedgerState, report: ServerReport): void {
  for (const scan of report.scans) {
    state.scansById[scan.id] = mergeLedgerScan(
      state.scansById[scan.id],
      toLedgerScan(scan),
    );
  }
  for (const counts of report.counts) {
    const tripKey = getTripKey(counts);
    const storedAt = state.countsByTrip[tripKey]?.countedAt ?? 0;
    if (toEpochMs(counts.countedAt) >= toEpochMs(storedAt)) {
      state.countsByTrip[tripKey] = counts;
    }
  }
}

function deleteBeforeDate(
  records: Record<string, TripRef>,
  firstDate: string,
): void {
  for (const [key, { serviceDate }] of Object.entries(records)) {
    if (serviceDate < firstDate) {
      delete records[key];
    }
  }
}

export const ledgerSlice = createSlice({
  name: 'ledger',
  initialState,
  reducers: {
    reportReceived(state, { payload }: PayloadAction<ServerReport>) {
      mergeReport(state, payload);
    },
    duplicateReadRecorded(state, { payload }: PayloadAction<DuplicateRead>) {
      state.duplicateReadsById[payload.id] = payload;
    },
    duplicateReadsRemoved(state, { payload }: PayloadAction<string[]>) {
      for (const readId of payload) {
        delete state.duplicateReadsById[readId];
      }
    },
    duplicateReadsIdentified(
      state,
      { payload }: PayloadAction<{ readIds: string[]; studentId: string }>,
    ) {
      for (const read of Object.values(state.duplicateReadsById)) {
        if (payload.readIds.includes(read.id)) {
          read.studentId = payload.studentId;
        }
      }
    },
    ledgerPruned(state, { payload }: PayloadAction<{ firstDate: string }>) {
      deleteBeforeDate(state.scansById, payload.firstDate);
      deleteBeforeDate(state.countsByTrip, payload.firstDate);
      deleteBeforeDate(state.duplicateReadsById, payload.firstDate);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(uploadSucceeded, (state, { payload }) => {
        mergeReport(state, payload.report);
      })
      .addCase(queueDiscarded, state => {
        for (const read of Object.values(state.duplicateReadsById)) {
          if (!state.scansById[read.originalScanId]) {
            delete state.duplicateReadsById[read.id];
          }
        }
      })
      .addCase(signedOut, state => {
        for (const scan of Object.values(state.scansById)) {
          scan.studentName = null;
        }
      });
  },
});

export const {
  reportReceived,
  duplicateReadRecorded,
  duplicateReadsRemoved,
  duplicateReadsIdentified,
  ledgerPruned,
} = ledgerSlice.actions;
