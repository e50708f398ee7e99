import type { Unsubscribe } from './unsubscribe';

/**
 * - `paused`: the system ended the reader session (the iOS sheet was
 *   cancelled, or reopening failed) and `resumeReading` starts a new one.
 * - `disabled`: NFC is turned off in the system settings.
 * - `unsupported`: the device has no NFC hardware.
 */
export type NfcReaderStatus =
  'starting' | 'reading' | 'paused' | 'disabled' | 'unsupported';

export interface NfcReaderSubscriber {
  /** Initial text of the iOS reader sheet. */
  promptMessage: string;
  /** `uid` is uppercase hex. A stationary card can be reported repeatedly. */
  onCardRead(uid: string): void;
  onStatusChange(status: NfcReaderStatus): void;
}

export interface NfcReader {
  /**
   * Reads continuously while at least one subscriber exists. Only the newest
   * subscriber receives cards, and it receives the current status at once.
   */
  subscribe(subscriber: NfcReaderSubscriber): Unsubscribe;
  resumeReading(): void;
  /** Replaces the text of the iOS reader sheet. No effect on Android. */
  showMessage(message: string): void;
  openSystemSettings(): Promise<void>;
}
