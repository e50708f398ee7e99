import type { ApiError } from '../../services/api/api-error';
import type { ServerClient } from '../../services/api/server-client';
import type { DeviceServices } from '../../services/device/device-services';
import type { QueueProcessor } from '../../services/queue/queue-processor';
import type { CooldownTracker } from '../../services/scans/cooldown-tracker';
import type { StorageKey } from '../../services/storage/state-storage';
import type { CoalescingExecutor } from '../../utils/coalescing-executor';

/** The extra argument of every thunk. Each store has its own. */
export interface ThunkContext {
  device: DeviceServices;
  serverClient: ServerClient;
  queueProcessor: QueueProcessor;
  cooldownTracker: CooldownTracker;
  /** These keep an older response from replacing a newer one. */
  runProfileRefresh: CoalescingExecutor<ApiError | null>;
  runCardCacheRefresh: CoalescingExecutor<ApiError | null>;
  /** Writes all changed state and resolves with whether `key` was stored. */
  persistState(key: StorageKey): Promise<boolean>;
  /** Writes all changed state, and then stops every write and request. */
  closeStore(): void;
  /** Resolves when a state change satisfies `predicate`, or after `timeoutMs`. */
  waitUntil(predicate: () => boolean, timeoutMs: number): Promise<void>;
}
