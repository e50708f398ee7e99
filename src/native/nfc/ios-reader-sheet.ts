import NfcManager, {
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';

const CARD_TECHNOLOGIES = [
  NfcTech.MifareIOS,
  NfcTech.IsoDep,
  NfcTech.Iso15693IOS,
];

interface ReaderSheetOptions {
  alertMessage: string;
  signal: AbortSignal;
  onCardRead(uid: string): void;
}

/**
 * Opens the system sheet and reports each card. Resolves with the error that
 * closed the sheet, which has no meaning once `signal` is aborted.
 */
export async function readUntilSheetCloses({
  alertMessage,
  signal,
  onCardRead,
}: ReaderSheetOptions): Promise<unknown> {
  // If the sheet closes between two calls, the next call rejects with an
  // untyped error and only this event has the cause. It omits UserCancel.
  let closeError: Error | undefined;
  NfcManager.setEventListener(NfcEvents.SessionClosed, error => {
    closeError = error ?? new NfcError.UserCancel();
  });

  try {
    // registerTagEvent would be simpler, but reports no UID on iOS.
    await NfcManager.requestTechnology(CARD_TECHNOLOGIES, { alertMessage });
    while (!signal.aborted) {
      const tag = await NfcManager.getTag({ readNdef: false });
      if (tag?.id) {
        onCardRead(tag.id);
      }
      await NfcManager.restartTechnologyRequestIOS();
    }
  } catch (error) {
    return closeError ?? error;
  }
}
