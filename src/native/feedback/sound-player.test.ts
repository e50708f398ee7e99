import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { SOUND_FILE_NAMES } from './sound-file-names';
import { createSoundPlayer } from './sound-player';

// As in the library, a sound ignores every call until it has loaded, and
// ignores `play` while it is playing.
jest.mock(
  'react-native-sound',
  () =>
    class MockSound {
      static instances = [];
      static setCategory = jest.fn();
      isInMemory = false;
      isPlaying = false;
      playCount = 0;

      constructor(fileName, _basePath, onLoad) {
        this.fileName = fileName;
        MockSound.instances.push(this);
        setTimeout(() => {
          this.isInMemory = true;
          onLoad(null);
        });
      }

      play() {
        if (this.isInMemory && !this.isPlaying) {
          this.isPlaying = true;
          this.playCount += 1;
        }
      }

      stop(onStop) {
        if (this.isInMemory) {
          this.isPlaying = false;
          onStop();
        }
      }

      release() {
        this.isInMemory = false;
      }
    },
);

function createLoadedPlayer() {
  const player = createSoundPlayer();
  const releaseSounds = player.loadSounds();
  jest.runAllTimers();
  return { player, releaseSounds };
}

function getPlayedFileNames() {
  return Sound.instances.flatMap(sound =>
    Array(sound.playCount).fill(sound.fileName),
  );
}

function getLoadedFileNames() {
  return Sound.instances
    .filter(sound => sound.isInMemory)
    .map(sound => sound.fileName);
}

beforeEach(() => {
  jest.useFakeTimers();
  Sound.instances = [];
});

it.each([
  ['android', true],
  ['ios', false],
])(
  'uses the Playback category on %s with mixWithOthers %p',
  (platform, mixWithOthers) => {
    jest.replaceProperty(Platform, 'OS', platform);

    createLoadedPlayer();

    expect(Sound.setCategory).toHaveBeenLastCalledWith(
      'Playback',
      mixWithOthers,
    );
  },
);

it("plays the cue's file", () => {
  const { player } = createLoadedPlayer();

  player.playSound('unknownCard');

  expect(getPlayedFileNames()).toEqual(['scan_unknown_card.mp3']);
});

it('restarts a sound that is still playing', () => {
  const { player } = createLoadedPlayer();

  player.playSound('success');
  player.playSound('success');

  expect(getPlayedFileNames()).toHaveLength(2);
});

it('plays nothing after the sounds are released', () => {
  const { player, releaseSounds } = createLoadedPlayer();
  releaseSounds();

  player.playSound('success');

  expect(getPlayedFileNames()).toEqual([]);
});

it('keeps one copy of each sound while another caller holds them', () => {
  const { player, releaseSounds } = createLoadedPlayer();
  player.loadSounds();

  releaseSounds();
  jest.runAllTimers();

  expect(getLoadedFileNames()).toEqual(Object.values(SOUND_FILE_NAMES));
});

it('frees the sounds when the last caller releases them', () => {
  const { releaseSounds } = createLoadedPlayer();

  releaseSounds();

  expect(getLoadedFileNames()).toEqual([]);
});

it('frees sounds that finish loading after their release', () => {
  const releaseSounds = createSoundPlayer().loadSounds();

  releaseSounds();
  jest.runAllTimers();

  expect(getLoadedFileNames()).toEqual([]);
});
