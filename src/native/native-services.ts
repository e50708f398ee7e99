import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createServerTransport } from '../services/api/server-transport';
import type { DeviceServices } from '../services/device/device-services';
import { getApiUrl } from './api-url';
import { AndroidDatePicker } from './date-picker/android-date-picker';
import { IosDatePicker } from './date-picker/ios-date-picker';
import { triggerHaptic } from './feedback/haptics';
import { createSoundPlayer } from './feedback/sound-player';
import { filePicker } from './file-picker';
import { createNetworkMonitor } from './network-monitor';
import { createAndroidSession } from './nfc/android-session';
import { createIosSession } from './nfc/ios-session';
import { createNfcReader } from './nfc/nfc-reader';
import { shareSheet } from './share-sheet';
import { deleteTemporaryFiles } from './temporary-files';
import { tokenStore } from './token-store';
import { createWakeLock } from './wake-lock';

// Renaming the database would orphan the queued scans of installed apps.
const STORAGE_DATABASE_NAME = 'tapaboard';

/** Call once: the NFC library holds a single listener per event. */
export function createNativeServices(): DeviceServices {
  const isIos = Platform.OS === 'ios';
  return {
    serverTransport: createServerTransport(getApiUrl()),
    nfcReader: createNfcReader(isIos ? createIosSession : createAndroidSession),
    storage: createAsyncStorage(STORAGE_DATABASE_NAME),
    tokenStore,
    networkMonitor: createNetworkMonitor(),
    feedbackPlayer: { ...createSoundPlayer(), triggerHaptic },
    wakeLock: createWakeLock(),
    filePicker,
    shareSheet,
    deleteTemporaryFiles,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
