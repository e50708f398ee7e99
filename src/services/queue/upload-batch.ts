import type { ApiResult } from '../api/api-error';
import type { ApiSchemas, Counts, Scan } from '../api/api-types';
import type { ApiRequest, ServerClient } from '../api/server-client';
import { toTripRef } from '../scans/trip-ref';
import type { QueueBatch } from './queue-batch';
import type { QueuedScan, QueueItem } from './queue-item';

/** What the server knows about some scans and trips. */
export interface ServerReport {
  scans: Scan[];
  counts: Counts[];
}

/** The union of the four queue endpoints' response fields. */
interface UploadResponse {
  id?: string;
  scan?: Scan;
  scans?: Scan[];
  counts?: Counts | Counts[];
}

function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function toScanRequest(
  scan: QueuedScan,
  clientId: string,
): ApiSchemas['ScanRequest'] {
  return {
    ...toTripRef(scan),
    // The server decides who held a card; `studentId` is only the cache's view.
    ...(scan.cardUid
      ? { cardUid: scan.cardUid }
      : { studentId: scan.studentId }),
    id: scan.id,
    clientId,
    action: scan.action,
    scannedAt: toTimestamp(scan.scannedAt),
    clockOffsetMs: scan.occurredAt - scan.scannedAt,
    staffId: scan.staffId,
  };
}

function buildRequest(
  batch: QueueBatch,
  clientId: string,
): Pick<ApiRequest, 'url' | 'data'> {
  const [item] = batch;
  if (item.kind === 'void') {
    const data: ApiSchemas['VoidRequest'] = {
      staffId: item.staffId,
      voidedAt: toTimestamp(item.occurredAt),
    };
    return { url: `/scans/${item.scanId}/void`, data };
  }
  if (item.kind === 'completion') {
    const data: ApiSchemas['TripCompletionRequest'] = {
      ...toTripRef(item),
      id: item.id,
      staffId: item.staffId,
      completedAt: toTimestamp(item.occurredAt),
    };
    return { url: '/trip-completions', data };
  }
  const scans = batch.flatMap(batchItem =>
    batchItem.kind === 'scan' ? [toScanRequest(batchItem, clientId)] : [],
  );
  return scans.length === 1
    ? { url: '/scans', data: scans[0] }
    : { url: '/scans/batch', data: { scans } };
}

function getAcknowledgementId(item: QueueItem): string {
  return item.kind === 'void' ? item.scanId : item.id;
}

/** Succeeds only when the response carries the id of every item in `batch`. */
export async function uploadBatch(
  serverClient: ServerClient,
  batch: QueueBatch,
  clientId: string,
): Promise<ApiResult<ServerReport>> {
  const { data, error } = await serverClient.sendRequest<UploadResponse>({
    method: 'POST',
    ...buildRequest(batch, clientId),
  });
  if (error) {
    return { error };
  }
  const scans = [data.scan ?? data.scans ?? []].flat();
  const responseIds = new Set([data.id, ...scans.map(scan => scan.id)]);
  return batch.every(item => responseIds.has(getAcknowledgementId(item)))
    ? { data: { scans, counts: [data.counts ?? []].flat() } }
    : { error: { code: 'invalid_response' } };
}
