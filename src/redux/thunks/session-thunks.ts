import type { ApiError, ApiErrorCode } from '../../services/api/api-error';
import type { ApiSchemas, Profile } from '../../services/api/api-types';
import { REQUEST_TIMEOUT_MS } from '../../services/api/server-transport';
import { toEpochMs } from '../../utils/format-time';
import { serverApi } from '../api/server-api';
import { selectIsSignedIn } from '../selectors/session-selectors';
import { eventLogged } from '../slices/logs-slice';
import { queueDiscarded } from '../slices/queue-slice';
import {
  clockOffsetMeasured,
  profileReceived,
  signedOut,
  tokenIssued,
  type SignOutReason,
} from '../slices/session-slice';
import type { Thunk } from '../store/store-types';

const TOKEN_REFRESH_AGE_MS = 24 * 60 * 60_000;

/** A device failure must not block a sign-in or a sign-out, so it is only logged. */
function logDeviceError(operation: string): Thunk<null> {
  return dispatch => {
    const message = `${operation} failed`;
    dispatch(eventLogged({ kind: 'api', level: 'error', message }));
    return null;
  };
}

function saveToken(token: string): Thunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    try {
      await device.tokenStore.writeToken(token);
      dispatch(tokenIssued({ issuedAt: Date.now() }));
    } catch {
      dispatch(logDeviceError('keychain write'));
    }
  };
}

function deleteToken(): Thunk<Promise<unknown>> {
  return (dispatch, _getState, { device }) =>
    device.tokenStore
      .deleteToken()
      .catch(() => dispatch(logDeviceError('keychain delete')));
}

function deleteTemporaryFiles(): Thunk<Promise<unknown>> {
  return (dispatch, _getState, { device }) =>
    device
      .deleteTemporaryFiles()
      .catch(() => dispatch(logDeviceError('temporary file deletion')));
}

function measureClockOffset(profile: Profile, requestedAt: number): Thunk {
  return dispatch => {
    const roundTripMs = Date.now() - requestedAt;
    // Outside this range the app was suspended or the clock was changed.
    if (roundTripMs >= 0 && roundTripMs <= REQUEST_TIMEOUT_MS) {
      const deviceTime = requestedAt + Math.round(roundTripMs / 2);
      dispatch(clockOffsetMeasured(toEpochMs(profile.serverTime) - deviceTime));
    }
  };
}

export function signIn(credentials: {
  email: string;
  password: string;
}): Thunk<Promise<ApiError | null>> {
  return async (dispatch, getState, { serverClient }) => {
    const requestedAt = Date.now();
    const { data, error } = await serverClient.sendRequest<
      ApiSchemas['SignInResponse']
    >({
      method: 'POST',
      url: '/auth/sign-in',
      data: { ...credentials, clientId: getState().session.clientId },
    });
    if (error) {
      return error;
    }
    dispatch(measureClockOffset(data.profile, requestedAt));
    await dispatch(saveToken(data.token));
    serverClient.startSession(data.token);
    dispatch(profileReceived(data.profile));
    return null;
  };
}

function refreshOldToken(): Thunk<Promise<void>> {
  return async (dispatch, getState, { serverClient }) => {
    const tokenAgeMs = Math.abs(Date.now() - getState().session.tokenIssuedAt);
    if (tokenAgeMs < TOKEN_REFRESH_AGE_MS) {
      return;
    }
    const { data } = await serverClient.sendRequest<
      ApiSchemas['TokenResponse']
    >({ method: 'POST', url: '/auth/refresh' });
    if (data) {
      serverClient.renewSession(data.token);
      await dispatch(saveToken(data.token));
    }
  };
}

/** Reloads the profile, and renews the token once it is a day old. */
export function refreshProfile(): Thunk<Promise<ApiError | null>> {
  return (dispatch, _getState, { serverClient, runProfileRefresh }) =>
    runProfileRefresh(async () => {
      const requestedAt = Date.now();
      const { data, error } = await serverClient.sendRequest<Profile>({
        method: 'GET',
        url: '/me',
      });
      if (error) {
        return error;
      }
      dispatch(measureClockOffset(data, requestedAt));
      dispatch(profileReceived(data));
      await dispatch(refreshOldToken());
      return null;
    });
}

/** Removes the token, and every name in storage or in a file. The queue stays. */
function clearSession(reason: SignOutReason): Thunk<Promise<void>> {
  return async (dispatch, _getState, { serverClient, persistState }) => {
    serverClient.endSession();
    dispatch(signedOut(reason));
    dispatch(serverApi.util.resetApiState());
    await Promise.all([
      dispatch(deleteToken()),
      dispatch(deleteTemporaryFiles()),
      persistState('cardCache'),
    ]);
  };
}

export function expireSession(errorCode: ApiErrorCode): Thunk<Promise<void>> {
  return clearSession(
    errorCode === 'account_disabled' ? 'account_disabled' : 'session_expired',
  );
}

/** Discards the queue, so the caller confirms first when it is not empty. */
export function signOut(): Thunk<Promise<void>> {
  return (dispatch, _getState, { serverClient }) => {
    void serverClient.sendRequest({ method: 'POST', url: '/auth/sign-out' });
    dispatch(queueDiscarded());
    return dispatch(clearSession('requested'));
  };
}

/** Resumes the stored session, which needs both the profile and the token. */
export function restoreSession(): Thunk<Promise<void>> {
  return async (dispatch, getState, { device, serverClient }) => {
    if (!selectIsSignedIn(getState())) {
      // The iOS keychain keeps a token after the app is uninstalled.
      await dispatch(deleteToken());
      return;
    }
    const token = await device.tokenStore
      .readToken()
      .catch(() => dispatch(logDeviceError('keychain read')));
    if (token) {
      serverClient.startSession(token);
    } else {
      await dispatch(clearSession('session_expired'));
    }
  };
}
