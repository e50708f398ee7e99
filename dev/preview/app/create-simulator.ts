import type { Simulator } from '../simulator';
import type { BrowserDevice } from './create-browser-device';
import { fillLogin, isSignInOpen } from './fill-login';

const AIRPLANE_MODE_KEY = 'simulator:airplaneMode';
const HELD_CARD_INTERVAL_MS = 500;

export function createSimulator(device: BrowserDevice): Simulator {
  const { networkMonitor, nfcReader } = device;
  let heldCard: { uid: string; intervalId: number } | null = null;
  networkMonitor.setConnected(
    localStorage.getItem(AIRPLANE_MODE_KEY) !== 'true',
  );

  function tapCard(uid: string): void {
    nfcReader.tapCard(uid);
  }

  function releaseCard(): void {
    window.clearInterval(heldCard?.intervalId);
    heldCard = null;
  }

  function holdCard(uid: string): void {
    releaseCard();
    tapCard(uid);
    const intervalId = window.setInterval(tapCard, HELD_CARD_INTERVAL_MS, uid);
    heldCard = { uid, intervalId };
  }

  return {
    storage: device.storage,
    feedbackPlayer: device.feedbackPlayer,
    getState: () => ({
      isAirplaneMode: !networkMonitor.isConnected,
      nfcStatus: nfcReader.status,
      isReading: nfcReader.isReading,
      heldCardUid: heldCard?.uid ?? null,
      isSignInOpen: isSignInOpen(),
    }),
    tapCard,
    holdCard,
    releaseCard,
    setAirplaneMode: isEnabled => {
      localStorage.setItem(AIRPLANE_MODE_KEY, String(isEnabled));
      networkMonitor.setConnected(!isEnabled);
    },
    setNfcStatus: status => nfcReader.setStatus(status),
    fillLogin,
  };
}
