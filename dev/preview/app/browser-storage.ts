import type { TokenStore } from '../../../src/services/device/device-services';
import type { StoredValues } from '../../fakes/fake-storage';

const TOKEN_KEY = 'keychain:token';

export const localStorageValues: StoredValues = {
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
};

export const localTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
