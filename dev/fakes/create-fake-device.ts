import type { DeviceServices } from '../../src/services/device/device-services';
import { FakeFeedbackPlayer } from './fake-feedback-player';
import { FakeFilePicker } from './fake-file-picker';
import { FakeNetworkMonitor } from './fake-network-monitor';
import { FakeNfcReader } from './fake-nfc-reader';
import { FakeShareSheet } from './fake-share-sheet';
import { FakeStorage } from './fake-storage';
import { FakeTokenStore } from './fake-token-store';
import { FakeWakeLock } from './fake-wake-lock';
import { FakeDatePicker } from './FakeDatePicker';

export interface FakeDevice extends Omit<DeviceServices, 'serverTransport'> {
  nfcReader: FakeNfcReader;
  storage: FakeStorage;
  tokenStore: FakeTokenStore;
  networkMonitor: FakeNetworkMonitor;
  feedbackPlayer: FakeFeedbackPlayer;
  wakeLock: FakeWakeLock;
  filePicker: FakeFilePicker;
  shareSheet: FakeShareSheet;
  isSplashScreenVisible(): boolean;
}

/** Creates a device that is online, has NFC turned on and has stored nothing. */
export function createFakeDevice(): FakeDevice {
  let isSplashScreenVisible = true;
  return {
    nfcReader: new FakeNfcReader(),
    storage: new FakeStorage(new Map<string, string>()),
    tokenStore: new FakeTokenStore(),
    networkMonitor: new FakeNetworkMonitor(),
    feedbackPlayer: new FakeFeedbackPlayer(),
    wakeLock: new FakeWakeLock(),
    filePicker: new FakeFilePicker(),
    shareSheet: new FakeShareSheet(),
    // The fakes write no files.
    deleteTemporaryFiles: async () => {},
    DatePicker: FakeDatePicker,
    hideSplashScreen: () => {
      isSplashScreenVisible = false;
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
