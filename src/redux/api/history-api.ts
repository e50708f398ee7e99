import type { ApiSchemas } from '../../services/api/api-types';
import type { HistoryScope } from '../../services/history/history-days';
import {
  toRawScan,
  type DayScope,
  type RawScan,
} from '../../services/history/raw-scans';
import { SCHOOL_DATA_TAG, serverApi } from './server-api';

interface HistoryQuery<Scope> {
  scope: Scope;
  /** Part of the cache key only, so that an upload triggers a refetch. */
  pendingCount: number;
}

export const historyApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getTripSummaries: build.query<
      ApiSchemas['DaySummaryList'],
      HistoryQuery<HistoryScope>
    >({
      query: ({ scope }) => ({ method: 'GET', url: '/history', params: scope }),
      providesTags: [SCHOOL_DATA_TAG],
    }),
    getRawScans: build.query<RawScan[], HistoryQuery<DayScope>>({
      query: ({ scope: { date, busId } }) => ({
        method: 'GET',
        url: `/history/${date}/scans`,
        params: { busId },
      }),
      transformResponse: ({ items }: ApiSchemas['RawScanList']) =>
        items.map(toRawScan),
      providesTags: [SCHOOL_DATA_TAG],
    }),
  }),
});

export const { useGetTripSummariesQuery, useGetRawScansQuery } = historyApi;
