import type { ApiSchemas } from '../../services/api/api-types';
import { SCHOOL_DATA_TAG, serverApi } from './server-api';

export type StudentDetail = ApiSchemas['StudentDetail'];

const studentsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getStudent: build.query<StudentDetail, string>({
      query: studentId => ({ method: 'GET', url: `/students/${studentId}` }),
      providesTags: [SCHOOL_DATA_TAG],
    }),
    searchInactiveStudents: build.query<ApiSchemas['StudentList'], string>({
      query: searchText => ({
        method: 'GET',
        url: '/students',
        params: { q: searchText, active: false },
      }),
      providesTags: [SCHOOL_DATA_TAG],
    }),
    createStudent: build.mutation<StudentDetail, ApiSchemas['StudentCreate']>({
      query: data => ({ method: 'POST', url: '/students', data }),
    }),
    updateStudent: build.mutation<
      StudentDetail,
      { studentId: string } & ApiSchemas['StudentUpdate']
    >({
      query: ({ studentId, ...data }) => ({
        method: 'PATCH',
        url: `/students/${studentId}`,
        data,
      }),
    }),
  }),
});

export const {
  useGetStudentQuery,
  useSearchInactiveStudentsQuery,
  useCreateStudentMutation,
  useUpdateStudentMutation,
} = studentsApi;
