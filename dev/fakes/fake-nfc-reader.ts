import type {
  NfcReader,
  NfcReaderStatus,
  NfcReaderSubscriber,
} from '../../src/services/device/nfc-reader';
import type { Unsubscribe } from '../../src/services/device/unsubscribe';

export class FakeNfcReader implements NfcReader {
  status: NfcReaderStatus = 'reading';
  /** Every text passed to `showMessage`, oldest first. */
  readonly shownMessages: string[] = [];
  openSettingsCount = 0;
  private subscribers: NfcReaderSubscriber[] = [];

  /** Whether `tapCard` would reach the app. */
  get isReading(): boolean {
    return this.status === 'reading' && this.subscribers.length > 0;
  }

  subscribe(subscriber: NfcReaderSubscriber): Unsubscribe {
    this.subscribers = [...this.subscribers, subscriber];
    subscriber.onStatusChange(this.status);
    return () => {
      this.subscribers = this.subscribers.filter(other => other !== subscriber);
    };
  }

  resumeReading(): void {
    if (this.status === 'paused') {
      this.setStatus('reading');
    }
  }

  showMessage(message: string): void {
    this.shownMessages.push(message);
  }

  async openSystemSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  /** Like the hardware, reports nothing unless `isReading`. */
  tapCard(uid: string): void {
    if (this.isReading) {
      this.subscribers.at(-1)?.onCardRead(uid);
    }
  }

  setStatus(status: NfcReaderStatus): void {
    this.status = status;
    this.subscribers.forEach(subscriber => subscriber.onStatusChange(status));
  }
}
