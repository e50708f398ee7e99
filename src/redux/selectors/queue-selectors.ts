import { createSelector } from '@reduxjs/toolkit';
import type { QueueItem } from '../../services/queue/queue-item';
import type { FailureCode } from '../../services/scans/scan-records';
import type { RootState } from '../store/store-types';

export function selectQueueItems(state: RootState): QueueItem[] {
  return state.scans.queue.items;
}

export function selectQueueSize(state: RootState): number {
  return selectQueueItems(state).length;
}

export function selectQueueItem(
  state: RootState,
  itemId: string,
): QueueItem | undefined {
  return selectQueueItems(state).find(item => item.id === itemId);
}

/** Why the server refused the item, or null if it is pending or counted. */
export function selectFailureCode(
  state: RootState,
  itemId: string,
): FailureCode | null {
  const item = selectQueueItem(state, itemId);
  if (item) {
    return item.syncState === 'failed' ? item.lastError : null;
  }
  return state.scans.ledger.scansById[itemId]?.refusalCode ?? null;
}

export const selectFailedItems = createSelector([selectQueueItems], items =>
  items.filter(item => item.syncState === 'failed'),
);

export const selectPendingItems = createSelector([selectQueueItems], items =>
  items.filter(item => item.syncState === 'pending'),
);

/** Leaves out awaited scans, so that the badge does not flash on every read. */
export const selectUnsentCount = createSelector(
  [selectQueueItems, (state: RootState) => state.scanResults.awaitedScanIds],
  (items, awaitedScanIds) =>
    items.filter(item => !awaitedScanIds.includes(item.id)).length,
);
