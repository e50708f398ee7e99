import { Linking } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { readUntilSheetCloses } from './ios-reader-sheet';
import type { NfcSession, NfcSessionDelegate } from './nfc-session';

// Core NFC can hang if a sheet opens while the previous one is still closing.
const REOPEN_DELAY_MS = 3000;
// Consecutive reopenings without a card. iOS closes a sheet after about 60 s.
const MAX_REOPEN_COUNT = 5;
// Lets the next screen reuse the open sheet instead of waiting REOPEN_DELAY_MS.
const STOP_DELAY_MS = 250;

function isTransientError(error: unknown): boolean {
  return (
    error instanceof NfcError.Timeout ||
    error instanceof NfcError.Unexpected ||
    error instanceof NfcError.SystemBusy
  );
}

export function createIosSession(delegate: NfcSessionDelegate): NfcSession {
  let abortController: AbortController | undefined;
  let isSheetOpen = false;
  let reopenDelay = Promise.resolve();
  let reopenCount = 0;

  function closeSheet(): void {
    if (isSheetOpen) {
      isSheetOpen = false;
      // Not awaited: it never rejects, and a hung session never resolves it.
      void NfcManager.cancelTechnologyRequest();
      reopenDelay = new Promise(resolve =>
        setTimeout(resolve, REOPEN_DELAY_MS),
      );
    }
  }

  function handleCardRead(uid: string): void {
    reopenCount = 0;
    delegate.onCardRead(uid);
  }

  function handleSheetClosed(error: unknown, signal: AbortSignal): void {
    closeSheet();
    if (isTransientError(error) && reopenCount < MAX_REOPEN_COUNT) {
      reopenCount += 1;
      delegate.onStatusChange('starting');
      void openSheet(signal);
    } else {
      delegate.onStatusChange('paused');
    }
  }

  async function openSheet(signal: AbortSignal): Promise<void> {
    await reopenDelay;
    if (signal.aborted) {
      return;
    }
    isSheetOpen = true;
    delegate.onStatusChange('reading');
    const error = await readUntilSheetCloses({
      alertMessage: delegate.getPromptMessage(),
      signal,
      onCardRead: handleCardRead,
    });
    if (!signal.aborted) {
      handleSheetClosed(error, signal);
    }
  }

  return {
    stopDelayMs: STOP_DELAY_MS,

    async start() {
      if (!(await NfcManager.isSupported())) {
        delegate.onStatusChange('unsupported');
        return;
      }
      await NfcManager.start();
      reopenCount = 0;
      abortController = new AbortController();
      void openSheet(abortController.signal);
    },

    async stop() {
      abortController?.abort();
      closeSheet();
    },

    showMessage(message) {
      if (isSheetOpen) {
        NfcManager.setAlertMessageIOS(message).catch(() => {
          // The sheet closed first; readUntilSheetCloses reports that.
        });
      }
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
