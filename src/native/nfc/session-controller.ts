import { AppState } from 'react-native';
import type { NfcReaderStatus } from '../../services/device/nfc-reader';
import type { NfcSession } from './nfc-session';

interface SessionController {
  setEnabled(isEnabled: boolean): void;
  /** No effect while the session is stopped. */
  restartSession(): void;
}

/**
 * Runs `session` while it is enabled and the app is in the foreground, with one
 * `start` or `stop` call in flight at a time.
 */
export function createSessionController(
  session: NfcSession,
  onStatusChange: (status: NfcReaderStatus) => void,
): SessionController {
  let isEnabled = false;
  let isInBackground = AppState.currentState === 'background';
  let isStarted = false;
  let lastTransition = Promise.resolve();

  function enqueueTransition(transition: () => Promise<void>): void {
    lastTransition = lastTransition
      .then(() => {
        onStatusChange('starting');
        return transition();
      })
      .catch(() => onStatusChange('paused'));
  }

  function updateSession(): void {
    const shouldRun = isEnabled && !isInBackground;
    if (shouldRun !== isStarted) {
      isStarted = shouldRun;
      enqueueTransition(shouldRun ? session.start : session.stop);
    }
  }

  AppState.addEventListener('change', nextState => {
    // The iOS reader sheet itself makes the app inactive.
    if (nextState !== 'inactive') {
      isInBackground = nextState === 'background';
      updateSession();
    }
  });

  return {
    setEnabled(value) {
      isEnabled = value;
      updateSession();
    },

    restartSession() {
      if (isStarted) {
        enqueueTransition(session.stop);
        enqueueTransition(session.start);
      }
    },
  };
}
