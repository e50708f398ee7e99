import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { useCardReader } from '../../hooks/useCardReader';
import { getErrorMessage } from '../../i18n/error-text';
import { useRegisterCardMutation, type Card } from '../../redux/api/cards-api';
import { useStoreDispatch } from '../../redux/store/hooks';
import { playFeedback } from '../../redux/thunks/feedback-thunks';
import type { ApiErrorCode } from '../../services/api/api-error';
import type { NfcReaderStatus } from '../../services/device/nfc-reader';
import { createCooldownTracker } from '../../services/scans/cooldown-tracker';

// A saved card may still lie on the reader when it restarts, which takes up to 3 s on iOS.
const COOLDOWN_SECONDS = 5;

// Sending the same UID again cannot succeed after one of these.
const UID_REFUSAL_CODES: ApiErrorCode[] = [
  'card_already_registered',
  'uid_random',
  'uid_invalid',
];

interface CardRegistration {
  /** The card that is read but not saved. The reader runs only while it is null. */
  uid: string | null;
  promptMessage: string;
  readerStatus: NfcReaderStatus;
  errorMessage: string | null;
  /** Newest first. */
  registeredCards: Card[];
  discardUid(): void;
  /** Resolves with whether the card was registered. */
  saveCard(label: string): Promise<boolean>;
}

export function useCardRegistration(): CardRegistration {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const [registerCard, request] = useRegisterCardMutation();
  const [uid, setUid] = useState<string | null>(null);
  const [registeredCards, setRegisteredCards] = useState<Card[]>([]);
  const [cooldownTracker] = useState(createCooldownTracker);
  const promptMessage = t(
    registeredCards.length > 0
      ? 'cards.register.nextPrompt'
      : 'cards.register.prompt',
  );
  const readerStatus = useCardReader({
    promptMessage,
    isEnabled: uid === null,
    onCardRead: handleCardRead,
  });

  function handleCardRead(readUid: string): void {
    if (!cooldownTracker.registerRead(readUid, COOLDOWN_SECONDS).isIgnored) {
      // Only a save starts the cool-down, so a discarded card can be read again.
      cooldownTracker.clearRead(readUid);
      request.reset();
      setUid(readUid);
      dispatch(playFeedback('success'));
    }
  }

  async function saveCard(label: string): Promise<boolean> {
    if (uid === null) {
      return false;
    }
    const { data: card, error } = await registerCard({
      uid,
      label: label.trim() || null,
    });
    if (card || UID_REFUSAL_CODES.some(code => code === error.code)) {
      cooldownTracker.registerRead(uid, COOLDOWN_SECONDS);
      setUid(null);
    }
    if (card) {
      setRegisteredCards(cards => [card, ...cards]);
      showToast(t('cards.register.saved'));
    } else if (!navigation.isFocused()) {
      showToast(getErrorMessage(error), 'danger');
    }
    return card !== undefined;
  }

  return {
    uid,
    promptMessage,
    readerStatus,
    errorMessage: request.error ? getErrorMessage(request.error) : null,
    registeredCards,
    discardUid: () => setUid(null),
    saveCard,
  };
}
