import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { FeedbackPlayer } from '../../services/device/device-services';
import { createReferenceCounter } from '../reference-counter';
import { SOUND_FILE_NAMES } from './sound-file-names';

type SoundPlayer = Pick<FeedbackPlayer, 'loadSounds' | 'playSound'>;

export function createSoundPlayer(): SoundPlayer {
  const soundsByFileName = new Map<string, Sound>();

  function loadSound(fileName: string): void {
    const sound = new Sound(fileName, Sound.MAIN_BUNDLE, () => {
      // `release` has no effect while a sound is loading, so it is repeated.
      if (soundsByFileName.get(fileName) !== sound) {
        sound.release();
      }
    });
    soundsByFileName.set(fileName, sound);
  }

  function releaseSounds(): void {
    soundsByFileName.forEach(sound => sound.release());
    soundsByFileName.clear();
  }

  return {
    loadSounds: createReferenceCounter(() => {
      // Playback ignores the iOS silent switch. With mixWithOthers on iOS, the
      // library adds AllowBluetooth, an option for recording categories only.
      const mixWithOthers = Platform.OS === 'android';
      Sound.setCategory('Playback', mixWithOthers);
      Object.values(SOUND_FILE_NAMES).forEach(loadSound);
      return releaseSounds;
    }),

    playSound(cue) {
      const sound = soundsByFileName.get(SOUND_FILE_NAMES[cue]);
      // On Android, `play` has no effect while the same sound is playing.
      sound?.stop(() => sound.play());
    },
  };
}
