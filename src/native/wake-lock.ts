import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { WakeLock } from '../services/device/device-services';
import { createReferenceCounter } from './reference-counter';

export function createWakeLock(): WakeLock {
  return {
    acquireLock: createReferenceCounter(() => {
      activateKeepAwake();
      return deactivateKeepAwake;
    }),
  };
}
