import { v4 as createUuid } from 'uuid';
import {
  QUEUE_CAPACITY,
  type QueueItem,
  type QueueItemBase,
} from '../../services/queue/queue-item';
import type { FailureCode } from '../../services/scans/scan-records';
import type { SaveErrorCode } from '../../services/scans/scan-result';
import { toTripRef, type TripRef } from '../../services/scans/trip-ref';
import {
  selectFailureCode,
  selectPendingItems,
  selectQueueItem,
  selectQueueSize,
} from '../selectors/queue-selectors';
import { selectIsOffline } from '../selectors/session-selectors';
import { itemQueued, itemRetried, itemsRemoved } from '../slices/queue-slice';
import type { RootState, Thunk } from '../store/store-types';

const RESPONSE_WAIT_MS = 700;

/** Resolves with why the item was not saved or not counted, or with null. */
export type SaveThunk = Thunk<Promise<SaveErrorCode | FailureCode | null>>;

function getStaffId({ session }: RootState): string {
  if (!session.profile) {
    throw new Error('A queue item needs a signed-in user; profile is null');
  }
  return session.profile.id;
}

/**
 * Returns the server's time, but always later than `previousTime`. A clock
 * change could otherwise order an action before the event that prompted it,
 * and a Drop would leave its rider on the bus.
 */
export function getEventTime(state: RootState, previousTime = 0): number {
  return Math.max(Date.now() + state.session.clockOffsetMs, previousTime + 1);
}

export function createItemBase(
  state: RootState,
  tripRef: TripRef,
  occurredAt: number,
): QueueItemBase {
  return {
    ...toTripRef(tripRef),
    id: createUuid(),
    staffId: getStaffId(state),
    occurredAt,
    syncState: 'pending',
    attempts: 0,
    lastError: null,
  };
}

/** The one send path: persist, send, then wait briefly for the response. */
export function submitItem(item: QueueItem): SaveThunk {
  return async (dispatch, getState, context) => {
    if (selectQueueSize(getState()) >= QUEUE_CAPACITY) {
      return 'queue_full';
    }
    dispatch(itemQueued(item));
    const isPersisted = await context.persistState('scans');
    if (!getState().connection.isNetworkLost) {
      void context.queueProcessor.sendNow();
    }
    await context.waitUntil(
      () =>
        selectIsOffline(getState()) ||
        selectQueueItem(getState(), item.id)?.syncState !== 'pending',
      RESPONSE_WAIT_MS,
    );
    if (!isPersisted && selectQueueItem(getState(), item.id)) {
      dispatch(itemsRemoved([item.id]));
      return 'storage_failed';
    }
    return selectFailureCode(getState(), item.id);
  };
}

/** Resolves with whether no item is left pending. */
export function sendQueueNow(): Thunk<Promise<boolean>> {
  return async (_dispatch, getState, { queueProcessor }) => {
    await queueProcessor.sendNow();
    return selectPendingItems(getState()).length === 0;
  };
}

/** An item that cannot be uploaded for its author is retried as the user's own. */
export function retryItem(item: QueueItem): Thunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const staffId =
      item.lastError === 'staff_id_not_allowed'
        ? getStaffId(getState())
        : item.staffId;
    dispatch(itemRetried({ id: item.id, staffId }));
    return dispatch(sendQueueNow());
  };
}
