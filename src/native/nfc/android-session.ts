import NfcManager, {
  NfcAdapter,
  NfcEvents,
  type TagEvent,
} from 'react-native-nfc-manager';
import type { NfcReaderStatus } from '../../services/device/nfc-reader';
import type { NfcSession, NfcSessionDelegate } from './nfc-session';

const ISO_15693_TECH_TYPE = 'android.nfc.tech.NfcV';

// Android reports the next card only after a presence check misses the last.
const PRESENCE_CHECK_INTERVAL_MS = 125;

// Without reader mode, a card that is still on the phone opens the system's
// tag screen.
const STOP_DELAY_MS = 5000;

// Each flag is a distinct bit, so their sum is the bit mask.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A +
  NfcAdapter.FLAG_READER_NFC_B +
  NfcAdapter.FLAG_READER_NFC_F +
  NfcAdapter.FLAG_READER_NFC_V +
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK +
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;

function reverseHexBytes(hex: string): string {
  return (hex.match(/../g) ?? []).reverse().join('');
}

export function createAndroidSession(delegate: NfcSessionDelegate): NfcSession {
  function handleTag({ id, techTypes }: TagEvent): void {
    if (id) {
      // Android reports ISO 15693 UIDs in the opposite byte order to iOS.
      const isReversed = techTypes?.includes(ISO_15693_TECH_TYPE);
      delegate.onCardRead(isReversed ? reverseHexBytes(id) : id);
    }
  }

  function handleAdapterState({ state }: { state: string }): void {
    // Turning NFC off discards the reader mode registration.
    if (state === 'on' || state === 'off') {
      delegate.restartSession();
    }
  }

  async function enableReaderMode(): Promise<NfcReaderStatus> {
    if (!(await NfcManager.isSupported())) {
      return 'unsupported';
    }
    NfcManager.setEventListener(NfcEvents.StateChanged, handleAdapterState);
    await NfcManager.start();
    // registerTagEvent also resolves while NFC is off.
    if (!(await NfcManager.isEnabled())) {
      return 'disabled';
    }
    NfcManager.setEventListener(NfcEvents.DiscoverTag, handleTag);
    await NfcManager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags: READER_MODE_FLAGS,
      readerModeDelay: PRESENCE_CHECK_INTERVAL_MS,
    });
    return 'reading';
  }

  return {
    stopDelayMs: STOP_DELAY_MS,

    async start() {
      delegate.onStatusChange(await enableReaderMode());
    },

    async stop() {
      NfcManager.setEventListener(NfcEvents.StateChanged, null);
      NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
      await NfcManager.unregisterTagEvent();
    },

    showMessage() {
      // Android has no reader sheet.
    },

    async openSystemSettings() {
      if (!(await NfcManager.goToNfcSetting())) {
        throw new Error('Failed to start the ACTION_NFC_SETTINGS activity');
      }
    },
  };
}
