import type { NfcReaderStatus } from '../../src/services/device/nfc-reader';
import type { FakeFeedbackPlayer } from '../fakes/fake-feedback-player';
import type { FakeStorage, StoredValues } from '../fakes/fake-storage';
import type { Credentials } from '../school';

export interface SimulatorState {
  isAirplaneMode: boolean;
  nfcStatus: NfcReaderStatus;
  /** Whether NFC is on and the open screen accepts cards. */
  isReading: boolean;
  heldCardUid: string | null;
  isSignInOpen: boolean;
}

/** Controls the simulated phone. app.html exposes it as `window.simulator`. */
export interface Simulator {
  readonly storage: FakeStorage<StoredValues>;
  readonly feedbackPlayer: FakeFeedbackPlayer;
  getState(): SimulatorState;
  tapCard(uid: string): void;
  /** Reports the card at once, and every 500 ms until `releaseCard`. */
  holdCard(uid: string): void;
  releaseCard(): void;
  /** Persists across reloads. */
  setAirplaneMode(isEnabled: boolean): void;
  /** Persists across reloads, except for `paused`. */
  setNfcStatus(status: NfcReaderStatus): void;
  /** Has no effect unless the Sign-in screen is open. */
  fillLogin(credentials: Credentials): void;
}

declare global {
  interface Window {
    simulator?: Simulator;
  }
}
