import type { ApiError, ApiResult } from '../../services/api/api-error';
import type { ApiSchemas } from '../../services/api/api-types';
import { toStudentRows } from '../../services/scans/student-directory';
import { getTripKey, type TripRef } from '../../services/scans/trip-ref';
import { SCHOOL_DATA_TAG, serverApi } from '../api/server-api';
import { selectIsSignedIn } from '../selectors/session-selectors';
import {
  selectCurrentTrip,
  selectUnfinishedTrips,
} from '../selectors/trip-selectors';
import { cardCacheReceived } from '../slices/card-cache-slice';
import { dashboardRequestSettled } from '../slices/connection-slice';
import { reportReceived } from '../slices/ledger-slice';
import type { Thunk } from '../store/store-types';
import { refreshProfile } from './session-thunks';

type Dashboard = ApiSchemas['Dashboard'];
type RefreshThunk = Thunk<Promise<ApiError | null>>;

// A large school's cache does not download within the usual timeout on 2G.
const CARD_CACHE_TIMEOUT_MS = 30_000;

function refreshCardCache(): RefreshThunk {
  return (dispatch, getState, { serverClient, runCardCacheRefresh }) =>
    runCardCacheRefresh(async () => {
      const cachedEtag = getState().cardCache.etag;
      const { data, etag, error } = await serverClient.sendRequest<
        ApiSchemas['CardsCache'] | ''
      >({
        method: 'GET',
        url: '/cards-cache',
        headers: cachedEtag ? { 'If-None-Match': cachedEtag } : {},
        timeout: CARD_CACHE_TIMEOUT_MS,
      });
      // The body is empty with status 304.
      if (data) {
        dispatch(
          cardCacheReceived({
            studentRows: toStudentRows(data.students, data.buses),
            retiredUids: data.retiredUids,
            buses: data.buses,
            etag: etag ?? null,
          }),
        );
      }
      return error ?? null;
    });
}

export function refreshTrip(
  tripRef: TripRef,
): Thunk<Promise<ApiResult<Dashboard>>> {
  return async (dispatch, _getState, { serverClient }) => {
    const { busId, serviceDate, trip } = tripRef;
    const result = await serverClient.sendRequest<Dashboard>({
      method: 'GET',
      url: '/dashboard',
      params: { busId, date: serviceDate, trip },
    });
    if (result.data?.counts) {
      const { scans, counts } = result.data;
      dispatch(reportReceived({ scans, counts: [counts] }));
    }
    return result;
  };
}

/** Loads the current trip, and each trip that the server or the phone finds unfinished. */
export function refreshDashboard(): RefreshThunk {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return null;
    }
    const otherTrips = selectUnfinishedTrips(getState()).map(
      ({ tripRef }) => tripRef,
    );
    const currentTrip = selectCurrentTrip(getState());
    if (currentTrip) {
      const { data, error } = await dispatch(refreshTrip(currentTrip));
      dispatch(dashboardRequestSettled(error?.code ?? null));
      if (error) {
        return error;
      }
      const { busId } = currentTrip;
      otherTrips.push(
        ...data.unfinishedTrips.map(trip => ({ ...trip, busId })),
      );
    }
    const tripsByKey = new Map(
      otherTrips.map(trip => [getTripKey(trip), trip]),
    );
    await Promise.all(
      [...tripsByKey.values()].map(trip => dispatch(refreshTrip(trip))),
    );
    return null;
  };
}

/** Reloads the profile first, because it decides whose dashboard to load. */
export function refreshAllData(): RefreshThunk {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return null;
    }
    dispatch(serverApi.util.invalidateTags([SCHOOL_DATA_TAG]));
    const profileError = await dispatch(refreshProfile());
    if (profileError) {
      return profileError;
    }
    const [dashboardError, cardCacheError] = await Promise.all([
      dispatch(refreshDashboard()),
      dispatch(refreshCardCache()),
    ]);
    return dashboardError ?? cardCacheError;
  };
}

/** Reloads what a change to a card or a student affects. */
export function refreshCardData(): RefreshThunk {
  return dispatch => {
    dispatch(serverApi.util.invalidateTags([SCHOOL_DATA_TAG]));
    return dispatch(refreshCardCache());
  };
}
