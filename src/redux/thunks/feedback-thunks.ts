import { AccessibilityInfo } from 'react-native';
import { getResultAnnouncement } from '../../i18n/scan-result-text';
import type { FeedbackCue } from '../../services/device/device-services';
import type { RiderEvent } from '../../services/scans/scan-records';
import type { ScanOutcome } from '../../services/scans/scan-result';
import { selectScanResult } from '../selectors/result-selectors';
import type { Thunk } from '../store/store-types';

const OUTCOME_CUES: Record<ScanOutcome, FeedbackCue | null> = {
  sending: null,
  success: 'success',
  queued: 'queued',
  otherBus: 'otherBus',
  duplicate: 'duplicate',
  unknownCard: 'unknownCard',
  rejected: 'rejected',
  unsaved: 'rejected',
  undone: null,
};

export function playFeedback(cue: FeedbackCue): Thunk {
  return (_dispatch, getState, { device }) => {
    if (getState().settings.isSoundEnabled) {
      device.feedbackPlayer.playSound(cue);
    }
    device.feedbackPlayer.triggerHaptic(cue);
  };
}

/** Reports the event's result by sound, haptic, screen reader and iOS NFC sheet. */
export function announceResult(event: RiderEvent): Thunk {
  return (dispatch, getState, { device }) => {
    const result = selectScanResult(getState(), event, event.id);
    const cue = result && OUTCOME_CUES[result.outcome];
    if (!cue) {
      return;
    }
    dispatch(playFeedback(cue));
    const announcement = getResultAnnouncement(result);
    device.nfcReader.showMessage(announcement);
    AccessibilityInfo.announceForAccessibility(announcement);
  };
}
