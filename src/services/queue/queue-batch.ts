import type { QueuedScan, QueueItem } from './queue-item';

const MAX_BATCH_SIZE = 200;

/** The items of one request: any single item, or consecutive scans. */
export type QueueBatch = [QueueItem] | [QueuedScan, ...QueuedScan[]];

export function getNextBatch(queue: readonly QueueItem[]): QueueBatch | null {
  const [firstItem, ...laterItems] = queue
    .filter(item => item.syncState === 'pending')
    .slice(0, MAX_BATCH_SIZE);
  if (!firstItem) {
    return null;
  }
  if (firstItem.kind !== 'scan') {
    return [firstItem];
  }
  const laterScans: QueuedScan[] = [];
  for (const item of laterItems) {
    if (item.kind !== 'scan') {
      break;
    }
    laterScans.push(item);
  }
  return [firstItem, ...laterScans];
}
