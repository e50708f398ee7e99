import type {
  NfcReader,
  NfcReaderStatus,
  NfcReaderSubscriber,
} from '../../services/device/nfc-reader';
import type { NfcSessionFactory } from './nfc-session';
import { createSessionController } from './session-controller';

/** Shares one platform session between all screens. */
export function createNfcReader(createSession: NfcSessionFactory): NfcReader {
  // Newest first; only subscribers[0] receives events.
  let subscribers: NfcReaderSubscriber[] = [];
  let status: NfcReaderStatus = 'starting';
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  const session = createSession({
    getPromptMessage: () => subscribers[0]?.promptMessage ?? '',
    onCardRead: uid => subscribers[0]?.onCardRead(uid.toUpperCase()),
    onStatusChange: setStatus,
    restartSession: () => controller.restartSession(),
  });
  const controller = createSessionController(session, setStatus);

  function setStatus(nextStatus: NfcReaderStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      subscribers[0]?.onStatusChange(status);
    }
  }

  function resumeReading(): void {
    if (status === 'paused') {
      setStatus('starting');
      controller.restartSession();
    }
  }

  function activateNewestSubscriber(): void {
    const [subscriber] = subscribers;
    clearTimeout(stopTimer);
    if (subscriber) {
      controller.setEnabled(true);
      session.showMessage(subscriber.promptMessage);
      subscriber.onStatusChange(status);
    } else {
      stopTimer = setTimeout(
        () => controller.setEnabled(false),
        session.stopDelayMs,
      );
    }
  }

  function removeSubscriber(subscriber: NfcReaderSubscriber): void {
    const wasNewest = subscribers[0] === subscriber;
    subscribers = subscribers.filter(other => other !== subscriber);
    if (wasNewest) {
      activateNewestSubscriber();
    }
  }

  return {
    subscribe(subscriber) {
      resumeReading();
      subscribers = [subscriber, ...subscribers];
      activateNewestSubscriber();
      return () => removeSubscriber(subscriber);
    },
    resumeReading,
    showMessage: session.showMessage,
    openSystemSettings: session.openSystemSettings,
  };
}
