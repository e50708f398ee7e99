import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createWakeLock } from './wake-lock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the screen on once a lock is acquired', () => {
  createWakeLock().acquireLock();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('lets the screen turn off after the last lock is released', () => {
  const { acquireLock } = createWakeLock();
  const releaseFirstLock = acquireLock();
  const releaseSecondLock = acquireLock();

  releaseFirstLock();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecondLock();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it("keeps another caller's lock when one lock is released twice", () => {
  const { acquireLock } = createWakeLock();
  const releaseLock = acquireLock();
  acquireLock();

  releaseLock();
  releaseLock();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
