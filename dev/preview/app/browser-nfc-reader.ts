import type { NfcReaderStatus } from '../../../src/services/device/nfc-reader';
import { FakeNfcReader } from '../../fakes/fake-nfc-reader';

const STATUS_KEY = 'simulator:nfcStatus';

/** Stays turned off or missing across reloads, as it would on a phone. */
export class BrowserNfcReader extends FakeNfcReader {
  constructor() {
    super();
    const storedStatus = localStorage.getItem(STATUS_KEY);
    if (storedStatus === 'disabled' || storedStatus === 'unsupported') {
      this.status = storedStatus;
    }
  }

  override setStatus(status: NfcReaderStatus): void {
    localStorage.setItem(STATUS_KEY, status);
    super.setStatus(status);
  }

  /** Acts as if the user had turned NFC on in the system settings. */
  override async openSystemSettings(): Promise<void> {
    this.setStatus('reading');
  }
}
