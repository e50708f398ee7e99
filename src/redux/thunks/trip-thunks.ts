import type { TripRef } from '../../services/scans/trip-ref';
import { selectTripActivity } from '../selectors/trip-selectors';
import {
  createItemBase,
  getEventTime,
  submitItem,
  type SaveThunk,
} from './queue-thunks';

export function completeTrip(tripRef: TripRef): SaveThunk {
  return (dispatch, getState) => {
    const state = getState();
    const lastScan = selectTripActivity(state, tripRef).scans.at(-1);
    const completedAt = getEventTime(state, lastScan?.occurredAt);
    return dispatch(
      submitItem({
        ...createItemBase(state, tripRef, completedAt),
        kind: 'completion',
      }),
    );
  };
}
