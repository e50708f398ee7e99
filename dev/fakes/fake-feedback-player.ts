import type {
  FeedbackCue,
  FeedbackPlayer,
} from '../../src/services/device/device-services';
import type { Unsubscribe } from '../../src/services/device/unsubscribe';

export class FakeFeedbackPlayer implements FeedbackPlayer {
  readonly playedSounds: FeedbackCue[] = [];
  readonly triggeredHaptics: FeedbackCue[] = [];
  private loadCount = 0;

  get areSoundsLoaded(): boolean {
    return this.loadCount > 0;
  }

  loadSounds(): Unsubscribe {
    this.loadCount += 1;
    return () => {
      this.loadCount -= 1;
    };
  }

  playSound(cue: FeedbackCue): void {
    this.playedSounds.push(cue);
  }

  triggerHaptic(cue: FeedbackCue): void {
    this.triggeredHaptics.push(cue);
  }
}
