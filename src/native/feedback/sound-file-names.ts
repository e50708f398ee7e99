import type { FeedbackCue } from '../../services/device/device-services';

/** Files in assets/sounds. Android resource names allow only [a-z0-9_]. */
export const SOUND_FILE_NAMES: Record<FeedbackCue, string> = {
  success: 'scan_success.mp3',
  queued: 'scan_queued.mp3',
  duplicate: 'scan_duplicate.mp3',
  unknownCard: 'scan_unknown_card.mp3',
  rejected: 'scan_rejected.mp3',
  otherBus: 'scan_other_bus.mp3',
};
