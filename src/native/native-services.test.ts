import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import NfcManager from 'react-native-nfc-manager';
import { AndroidDatePicker } from './date-picker/android-date-picker';
import { IosDatePicker } from './date-picker/ios-date-picker';
import { createNativeServices } from './native-services';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({
  API_URL: 'https://bus.example.org',
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-nfc-manager', () =>
  require('../../tests/native/nfc-manager-mock').createNfcModuleMock(),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));

async function startReading() {
  NfcManager.isSupported.mockResolvedValue(true);
  NfcManager.isEnabled.mockResolvedValue(true);
  NfcManager.requestTechnology.mockReturnValue(new Promise(() => {}));
  const { nfcReader } = createNativeServices();
  const unsubscribe = nfcReader.subscribe({ onStatusChange() {} });
  await jest.runAllTimersAsync();
  return unsubscribe;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('sends requests to API_URL', () => {
  const httpClient = createNativeServices().serverTransport.createHttpClient();

  expect(httpClient.getUri({ url: '/me' })).toBe('https://bus.example.org/me');
});

it('opens the database that installed apps keep their queue in', () => {
  createNativeServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('tapaboard');
});

it('hides the splash screen on request', () => {
  createNativeServices().hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

describe.each([
  ['android', AndroidDatePicker, 'registerTagEvent'],
  ['ios', IosDatePicker, 'requestTechnology'],
])('on %s', (platform, expectedDatePicker, nfcMethodName) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it("uses the platform's date picker", () => {
    expect(createNativeServices().DatePicker).toBe(expectedDatePicker);
  });

  it(`reads cards with ${nfcMethodName}`, async () => {
    await startReading();

    expect(NfcManager[nfcMethodName]).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['android', 'unregisterTagEvent', 5000],
  ['ios', 'cancelTechnologyRequest', 250],
])(
  'on %s calls %s %i ms after the last subscriber leaves',
  async (platform, nfcMethodName, expectedDelayMs) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const unsubscribe = await startReading();

    unsubscribe();

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(NfcManager[nfcMethodName]).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(NfcManager[nfcMethodName]).toHaveBeenCalledTimes(1);
  },
);
