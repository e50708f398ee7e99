import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { ReaderBanner } from '../../components/nfc/ReaderBanner';
import { ReaderPanel } from '../../components/nfc/ReaderPanel';
import { useCardReader } from '../../hooks/useCardReader';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useStoreDispatch } from '../../redux/store/hooks';
import { playFeedback } from '../../redux/thunks/feedback-thunks';
import { createCooldownTracker } from '../../services/scans/cooldown-tracker';

// Keeps a refused card that stays on the reader from being checked repeatedly.
const COOLDOWN_SECONDS = 2;

interface CardPromptProps {
  title: string;
  isEnabled?: boolean;
  /** Resolves with the message that refuses the card, or with null to accept it. */
  checkCard(uid: string): Promise<string | null>;
}

/** Asks for one card, and keeps reading after a refusal. */
export function CardPrompt({
  title,
  isEnabled,
  checkCard,
}: CardPromptProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { nfcReader } = useDeviceServices();
  const [cooldownTracker] = useState(createCooldownTracker);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  // A second read can arrive before the state update renders.
  const isCheckingRef = useRef(false);
  const status = useCardReader({
    promptMessage: title,
    isEnabled,
    onCardRead: handleCardRead,
  });

  async function handleCardRead(uid: string): Promise<void> {
    if (
      isCheckingRef.current ||
      cooldownTracker.registerRead(uid, COOLDOWN_SECONDS).isIgnored
    ) {
      return;
    }
    isCheckingRef.current = true;
    setIsChecking(true);
    setRefusalMessage(null);
    const message = await checkCard(uid);
    isCheckingRef.current = false;
    setIsChecking(false);
    setRefusalMessage(message);
    announceResult(uid, message);
  }

  function announceResult(uid: string, message: string | null): void {
    dispatch(playFeedback(message ? 'rejected' : 'success'));
    nfcReader.showMessage(message ?? t('cards.cardRead'));
    if (message) {
      cooldownTracker.registerRead(uid, COOLDOWN_SECONDS);
    } else {
      cooldownTracker.clearRead(uid);
    }
  }

  return (
    <>
      <ReaderBanner status={status} isPanelVisible />
      <ReaderPanel
        status={status}
        title={isChecking ? t('cards.checking') : title}
      />
      {refusalMessage ? (
        <Banner tone="danger" message={refusalMessage} />
      ) : null}
    </>
  );
}
