import { NativeModules } from 'react-native';

const METHOD_NAMES = [
  'cancelTechnologyRequest',
  'getTag',
  'goToNfcSetting',
  'isEnabled',
  'isSupported',
  'registerTagEvent',
  'requestTechnology',
  'restartTechnologyRequestIOS',
  'setAlertMessageIOS',
  'start',
  'unregisterTagEvent',
];

const listeners = new Map();

/** Mocks the library's methods, and keeps its real enums and error classes. */
export function createNfcModuleMock() {
  // The library throws on import without its native module.
  NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
  return {
    ...jest.requireActual('react-native-nfc-manager'),
    __esModule: true,
    default: {
      ...Object.fromEntries(METHOD_NAMES.map(name => [name, jest.fn()])),
      setEventListener: (eventName: string, listener: unknown) =>
        listeners.set(eventName, listener),
    },
  };
}

export function emitNfcEvent(eventName: string, payload: unknown): void {
  listeners.get(eventName)?.(payload);
}
