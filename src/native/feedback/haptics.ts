import { type HapticEvent, triggerPattern } from 'react-native-haptic-feedback';
import type { FeedbackCue } from '../../services/device/device-services';

const PULSE_GAP_MS = 90;

// The cues differ in rhythm, because many Android motors have one amplitude.
const PULSE_DURATIONS_MS: Record<FeedbackCue, number[]> = {
  success: [130],
  queued: [90, 90],
  duplicate: [35],
  unknownCard: [160, 160, 160],
  rejected: [600],
  otherBus: [50, 50, 300],
};

function createPulseEvents(durationsMs: number[]): HapticEvent[] {
  const events: HapticEvent[] = [];
  let time = 0;
  for (const duration of durationsMs) {
    events.push({ type: 'continuous', time, duration, intensity: 1 });
    time += duration + PULSE_GAP_MS;
  }
  return events;
}

export function triggerHaptic(cue: FeedbackCue): void {
  triggerPattern(createPulseEvents(PULSE_DURATIONS_MS[cue]), {
    // iPhone 7 reads cards but has no Core Haptics.
    enableVibrateFallback: true,
    // Without this, the library skips the vibration in silent mode.
    ignoreAndroidSystemSettings: true,
  });
}
