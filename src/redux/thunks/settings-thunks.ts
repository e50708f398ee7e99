import type { ApiError, ApiResult } from '../../services/api/api-error';
import { selectProfile } from '../selectors/session-selectors';
import { profileReceived } from '../slices/session-slice';
import type { Thunk } from '../store/store-types';

export function updateCooldown(
  cooldownSeconds: number,
): Thunk<Promise<ApiError | null>> {
  return async (dispatch, getState, { serverClient }) => {
    const { error } = await serverClient.sendRequest({
      method: 'PATCH',
      url: '/settings',
      data: { cooldownSeconds },
    });
    const profile = selectProfile(getState());
    if (profile && !error) {
      dispatch(profileReceived({ ...profile, cooldownSeconds }));
    }
    return error ?? null;
  };
}

/** Not an RTK Query mutation, whose actions would carry the passwords. */
export function updatePassword(passwords: {
  currentPassword: string;
  newPassword: string;
}): Thunk<Promise<ApiResult<unknown>>> {
  return (_dispatch, _getState, { serverClient }) =>
    serverClient.sendRequest({
      method: 'POST',
      url: '/me/password',
      data: passwords,
    });
}
