import { createServerTransport } from '../../../src/services/api/server-transport';
import type { DeviceServices } from '../../../src/services/device/device-services';
import type { FakeFeedbackPlayer } from '../../fakes/fake-feedback-player';
import { FakeNetworkMonitor } from '../../fakes/fake-network-monitor';
import { FakeStorage, type StoredValues } from '../../fakes/fake-storage';
import { FakeWakeLock } from '../../fakes/fake-wake-lock';
import { addAirplaneMode } from './airplane-mode-transport';
import { AudioFeedbackPlayer } from './audio-feedback-player';
import { downloadFile, pickFile } from './browser-files';
import { BrowserNfcReader } from './browser-nfc-reader';
import { localStorageValues, localTokenStore } from './browser-storage';
import { DateDialog } from './DateDialog';

export interface BrowserDevice extends DeviceServices {
  nfcReader: BrowserNfcReader;
  storage: FakeStorage<StoredValues>;
  networkMonitor: FakeNetworkMonitor;
  feedbackPlayer: FakeFeedbackPlayer;
}

export function createBrowserDevice(apiUrl: string): BrowserDevice {
  const networkMonitor = new FakeNetworkMonitor();
  return {
    serverTransport: addAirplaneMode(
      createServerTransport(apiUrl),
      networkMonitor,
    ),
    nfcReader: new BrowserNfcReader(),
    storage: new FakeStorage(localStorageValues),
    tokenStore: localTokenStore,
    networkMonitor,
    feedbackPlayer: new AudioFeedbackPlayer(),
    wakeLock: new FakeWakeLock(),
    filePicker: { pickFile },
    shareSheet: { shareFile: downloadFile },
    // The preview keeps no copies of files.
    deleteTemporaryFiles: async () => {},
    DatePicker: DateDialog,
    // The preview has no splash screen. The attribute signals the end of start-up.
    hideSplashScreen: () => document.body.setAttribute('data-ready', ''),
  };
}
