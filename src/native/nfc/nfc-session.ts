import type {
  NfcReader,
  NfcReaderSubscriber,
} from '../../services/device/nfc-reader';

export interface NfcSessionDelegate extends Pick<
  NfcReaderSubscriber,
  'onCardRead' | 'onStatusChange'
> {
  getPromptMessage(): string;
  /** Queues `stop` and then `start`, unless the session is stopped. */
  restartSession(): void;
}

/** One platform's continuous reading. `start` and `stop` never overlap. */
export interface NfcSession extends Pick<
  NfcReader,
  'showMessage' | 'openSystemSettings'
> {
  /** How long the session keeps running after its last subscriber leaves. */
  stopDelayMs: number;
  /** Resolves without waiting for a card. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export type NfcSessionFactory = (delegate: NfcSessionDelegate) => NfcSession;
