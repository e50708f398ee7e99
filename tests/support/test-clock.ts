import { act } from '@testing-library/react-native';

/** Monday 11 January 2027, 07:30 local time. */
export const START_TIME = new Date(2027, 0, 11, 7, 30);
export const TODAY = '2027-01-11';

const FRAME_DURATION_MS = 17;

/** Runs timers and promises for `durationMs` of fake time. */
export async function advanceTime(durationMs = FRAME_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// Every test file that imports this module runs on the fake clock.
beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});
