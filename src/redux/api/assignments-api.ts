import type { ApiSchemas } from '../../services/api/api-types';
import type { StaffAssignment } from '../../services/school/assignments';
import { SCHOOL_DATA_TAG, serverApi } from './server-api';

export const {
  useGetAssignmentsQuery,
  useCreateAssignmentMutation,
  useEndAssignmentMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getAssignments: builder.query<StaffAssignment[], void>({
      query: () => ({ method: 'GET', url: '/assignments' }),
      transformResponse: ({ items }: ApiSchemas['StaffAssignmentList']) =>
        items,
      providesTags: [SCHOOL_DATA_TAG],
    }),
    createAssignment: builder.mutation<
      StaffAssignment,
      ApiSchemas['AssignmentCreate']
    >({
      query: data => ({ method: 'POST', url: '/assignments', data }),
    }),
    endAssignment: builder.mutation<unknown, string>({
      query: id => ({ method: 'DELETE', url: `/assignments/${id}` }),
    }),
  }),
});
