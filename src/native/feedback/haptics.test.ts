import { triggerPattern } from 'react-native-haptic-feedback';
import { triggerHaptic } from './haptics';
import { SOUND_FILE_NAMES } from './sound-file-names';

jest.mock('react-native-haptic-feedback', () => ({
  triggerPattern: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('gives each cue its own pattern', () => {
  const cues = Object.keys(SOUND_FILE_NAMES);

  cues.forEach(triggerHaptic);

  const patterns = triggerPattern.mock.calls.map(([events]) =>
    JSON.stringify(events),
  );
  expect(new Set(patterns).size).toBe(cues.length);
});

it('leaves a gap between pulses', () => {
  triggerHaptic('queued');

  const [[first, second]] = triggerPattern.mock.lastCall;
  expect(second.time).toBeGreaterThan(first.time + first.duration);
});

it("vibrates in Android's silent mode", () => {
  triggerHaptic('success');

  const [, options] = triggerPattern.mock.lastCall;
  expect(options.ignoreAndroidSystemSettings).toBe(true);
});
