import type { Simulator } from '../simulator';
import type { BrowserDevice } from './create-browser-device';
import { fillLogin } from './fill-login';

const AIRPLANE_MODE_KEY = 'simulator:airplaneMode';
const NFC_STATUS_KEY = 'simulator:nfcStatus';
const HELD_CARD_INTERVAL_MS = 500;

function restoreSettings({ networkMonitor, nfcReader }: BrowserDevice): void {
  const isAirplaneMode = localStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
  networkMonitor.setConnected(!isAirplaneMode);

  const nfcStatus = localStorage.getItem(NFC_STATUS_KEY);
  if (nfcStatus === 'disabled' || nfcStatus === 'unsupported') {
    nfcReader.setStatus(nfcStatus);
  }
}

export function createSimulator(device: BrowserDevice): Simulator {
  const { networkMonitor, nfcReader } = device;
  let heldCard: { uid: string; intervalId: number } | null = null;
  restoreSettings(device);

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
      isScreenAwake: device.wakeLock.isHeld,
      heldCardUid: heldCard?.uid ?? null,
    }),
    tapCard,
    holdCard,
    releaseCard,
    setAirplaneMode: isEnabled => {
      localStorage.setItem(AIRPLANE_MODE_KEY, String(isEnabled));
      networkMonitor.setConnected(!isEnabled);
    },
    setNfcStatus: status => {
      localStorage.setItem(NFC_STATUS_KEY, status);
      nfcReader.setStatus(status);
    },
    fillLogin,
  };
}
