import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '../../services/api/api-error';
import type { ApiRequest } from '../../services/api/server-client';
import type { ThunkContext } from '../store/thunk-context';

/**
 * Every query provides this tag and every change invalidates it. The records
 * all refer to each other, and only open screens refetch.
 */
export const SCHOOL_DATA_TAG = 'SchoolData';

const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra },
) => {
  const { serverClient } = extra as ThunkContext;
  const { data, error } = await serverClient.sendRequest(request);
  return error ? { error } : { data };
};

/** Serves the online-only screens, which inject their endpoints. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendQuery,
  tagTypes: [SCHOOL_DATA_TAG],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
