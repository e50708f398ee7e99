import type { ApiSchemas } from '../../services/api/api-types';
import type { StaffMember } from '../../services/school/staff-members';
import { SCHOOL_DATA_TAG, serverApi } from './server-api';

type StaffUpdate = ApiSchemas['StaffUpdate'] & { id: string };

export const {
  useGetStaffQuery,
  useCreateStaffMutation,
  useUpdateStaffMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getStaff: builder.query<StaffMember[], void>({
      query: () => ({ method: 'GET', url: '/staff' }),
      transformResponse: ({ items }: ApiSchemas['StaffList']) => items,
      providesTags: [SCHOOL_DATA_TAG],
    }),
    createStaff: builder.mutation<StaffMember, ApiSchemas['StaffCreate']>({
      query: data => ({ method: 'POST', url: '/staff', data }),
    }),
    updateStaff: builder.mutation<StaffMember, StaffUpdate>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/staff/${id}`,
        data,
      }),
    }),
  }),
});
