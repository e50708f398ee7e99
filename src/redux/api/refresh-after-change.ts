import { isFulfilled, type Middleware } from '@reduxjs/toolkit';
import type { RootState, StoreDispatch } from '../store/store-types';
import { refreshAllData } from '../thunks/refresh-thunks';
import { serverApi } from './server-api';

const MUTATION_TYPE_PREFIX = `${serverApi.reducerPath}/executeMutation`;

/** Applies this phone's own changes to its caches even while the socket is down. */
export const refreshAfterChange: Middleware<object, RootState, StoreDispatch> =
  ({ dispatch }) =>
  next =>
  action => {
    const result = next(action);
    if (isFulfilled(action) && action.type.startsWith(MUTATION_TYPE_PREFIX)) {
      void dispatch(refreshAllData());
    }
    return result;
  };
