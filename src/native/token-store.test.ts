import { setGenericPassword } from 'react-native-keychain';
import { tokenStore } from './token-store';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'NoAuth' },
    getGenericPassword: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: async ({ service }) =>
      credentialsByService.delete(service),
  };
});

it('reads the token that was written', async () => {
  await tokenStore.writeToken('token-1');

  expect(await tokenStore.readToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await tokenStore.writeToken('token-1');

  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('stores the token on this device only, without a biometric prompt', async () => {
  await tokenStore.writeToken('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'ThisDeviceOnly',
    storage: 'NoAuth',
  });
});

it('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.writeToken('token-1')).rejects.toThrow(
    'Keychain write failed',
  );
});
