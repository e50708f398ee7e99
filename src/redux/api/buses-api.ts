import type { ApiSchemas, Bus, Counts } from '../../services/api/api-types';
import type { KnownScan } from '../../services/scans/known-scans';
import type { TripRef } from '../../services/scans/trip-ref';
import { findOnBusScans } from '../../services/school/on-bus-scans';
import type { TripStatus } from '../../services/school/trip-status';
import { SCHOOL_DATA_TAG, serverApi } from './server-api';

/** The counts are only part of the cache key, so that a new scan causes a refetch. */
type OnBusScansArgument = TripRef & Pick<Counts, 'onBusCount' | 'lastScanAt'>;

export const {
  useGetBusesQuery,
  useGetBusStatusesQuery,
  useGetOnBusScansQuery,
  useCreateBusMutation,
  useUpdateBusMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getBuses: builder.query<Bus[], void>({
      query: () => ({ method: 'GET', url: '/buses' }),
      transformResponse: ({ items }: ApiSchemas['BusList']) => items,
      providesTags: [SCHOOL_DATA_TAG],
    }),
    getBusStatuses: builder.query<TripStatus[], string>({
      query: date => ({
        method: 'GET',
        url: '/buses/status',
        params: { date },
      }),
      transformResponse: ({ items }: ApiSchemas['BusTripStatusList']) => items,
      providesTags: [SCHOOL_DATA_TAG],
    }),
    getOnBusScans: builder.query<KnownScan[], OnBusScansArgument>({
      query: ({ busId, serviceDate, trip }) => ({
        method: 'GET',
        url: '/dashboard',
        params: { busId, date: serviceDate, trip },
      }),
      transformResponse: ({ scans }: ApiSchemas['Dashboard'], _meta, tripRef) =>
        findOnBusScans(scans, tripRef),
      providesTags: [SCHOOL_DATA_TAG],
    }),
    createBus: builder.mutation<Bus, ApiSchemas['BusCreate']>({
      query: data => ({ method: 'POST', url: '/buses', data }),
    }),
    updateBus: builder.mutation<Bus, ApiSchemas['BusUpdate'] & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/buses/${id}`,
        data,
      }),
    }),
  }),
});
