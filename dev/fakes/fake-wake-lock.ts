import type { WakeLock } from '../../src/services/device/device-services';
import type { Unsubscribe } from '../../src/services/device/unsubscribe';

export class FakeWakeLock implements WakeLock {
  private lockCount = 0;

  get isHeld(): boolean {
    return this.lockCount > 0;
  }

  acquireLock(): Unsubscribe {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}
