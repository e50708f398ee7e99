import type { ServerClient } from '../../services/api/server-client';
import type { DeviceServices } from '../../services/device/device-services';
import type { QueueProcessor } from '../../services/queue/queue-processor';
import type { CooldownTracker } from '../../services/scans/cooldown-tracker';
import type { StorageKey } from '../../services/storage/state-storage';
import type { SerialExecutor } from '../../utils/serial-executor';

/** The extra argument of every thunk. Each store has its own. */
export interface ThunkContext {
  device: DeviceServices;
  serverClient: ServerClient;
  queueProcessor: QueueProcessor;
  cooldownTracker: CooldownTracker;
  /** Keeps an older card cache response from replacing a newer one. */
  runCardCacheRequest: SerialExecutor;
  /** Writes all changed state and resolves with whether `key` was stored. */
  persistState(key: StorageKey): Promise<boolean>;
  /** Resolves when a state change satisfies `predicate`, or after `timeoutMs`. */
  waitUntil(predicate: () => boolean, timeoutMs: number): Promise<void>;
}
