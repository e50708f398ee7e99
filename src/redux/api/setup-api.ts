import type { ApiSchemas } from '../../services/api/api-types';
import {
  listSetupSteps,
  type SetupStep,
} from '../../services/school/setup-steps';
import { SCHOOL_DATA_TAG, serverApi } from './server-api';

export const { useGetSetupStepsQuery } = serverApi.injectEndpoints({
  endpoints: builder => ({
    getSetupSteps: builder.query<SetupStep[], void>({
      query: () => ({ method: 'GET', url: '/setup-status' }),
      transformResponse: (status: ApiSchemas['SetupStatus']) =>
        listSetupSteps(status),
      providesTags: [SCHOOL_DATA_TAG],
    }),
  }),
});
