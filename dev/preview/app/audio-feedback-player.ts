import type { FeedbackCue } from '../../../src/services/device/device-services';
import { FakeFeedbackPlayer } from '../../fakes/fake-feedback-player';

function getSoundUrl(cue: FeedbackCue): string {
  const name = cue.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  return new URL(`../../../assets/sounds/scan_${name}.mp3`, import.meta.url)
    .href;
}

export class AudioFeedbackPlayer extends FakeFeedbackPlayer {
  override playSound(cue: FeedbackCue): void {
    super.playSound(cue);
    // Browsers refuse playback until the user has interacted with the page.
    new Audio(getSoundUrl(cue))
      .play()
      .catch(error => console.warn(`Cannot play cue "${cue}"`, error));
  }
}
