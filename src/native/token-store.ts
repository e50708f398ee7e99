import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../services/device/device-services';

const KEYCHAIN_SERVICE = 'org.tapaboard.app.session';
const KEYCHAIN_ACCOUNT = 'token';

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for service ${KEYCHAIN_SERVICE}`);
    }
  },

  async deleteToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
