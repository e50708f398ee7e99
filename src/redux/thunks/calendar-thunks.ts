import { addServiceDays, toServiceDate } from '../../utils/service-date';
import { selectServiceDate } from '../selectors/session-selectors';
import { ledgerPruned } from '../slices/ledger-slice';
import { defaultTripApplied } from '../slices/scan-mode-slice';
import type { Thunk } from '../store/store-types';

/** Starts a new day on its default trip. Noon alone changes nothing. */
export function applyDateChange(): Thunk {
  return (dispatch, getState) => {
    if (selectServiceDate(getState()) !== toServiceDate(Date.now())) {
      dispatch(defaultTripApplied());
    }
  };
}

export function pruneLedger(): Thunk {
  return (dispatch, getState) => {
    const firstDate = addServiceDays(selectServiceDate(getState()), -1);
    dispatch(ledgerPruned({ firstDate }));
  };
}
