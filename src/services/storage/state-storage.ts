import type { PersistedState } from 'redux-persist';
import { createSerialExecutor } from '../../utils/serial-executor';
import type { KeyValueStorage } from '../device/device-services';

export const STORAGE_FORMAT_VERSION = 1;

const WRITE_RETRY_DELAY_MS = 5000;

const STORAGE_KEYS = [
  'scans',
  'session',
  'settings',
  'scanMode',
  'cardCache',
  'history',
  'logs',
] as const;

export type StorageKey = (typeof STORAGE_KEYS)[number];

/**
 * The storage engine for redux-persist, which alone would overwrite stored
 * state after a failed read, hide a failed write and leave writes unordered.
 */
export interface StateStorage {
  getItem(key: string): Promise<PersistedState>;
  setItem(key: string, state: object): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Resolves with whether the latest write of `key` succeeded. */
  waitForWrite(key: StorageKey): Promise<boolean>;
  /** Refuses later writes, which would overwrite those of the next store. */
  close(): void;
}

async function readState(
  storage: KeyValueStorage,
  key: StorageKey,
): Promise<[string, PersistedState]> {
  const text = await storage.getItem(key);
  if (text === null) {
    return [key, undefined];
  }
  const state: PersistedState = JSON.parse(text);
  const version = state?._persist?.version;
  if (version !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Storage key "${key}" has format version ${version}; expected ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return [key, state];
}

/** Reads every key, and rejects without writing if any is unreadable. */
export async function openStateStorage(
  storage: KeyValueStorage,
): Promise<StateStorage> {
  const storedStates = new Map(
    await Promise.all(STORAGE_KEYS.map(key => readState(storage, key))),
  );
  const runSerially = createSerialExecutor();
  const latestWrites = new Map<string, Promise<boolean>>();
  let isClosed = false;

  /** Repeats a failed write until it succeeds or a newer one replaces it. */
  async function writeState(key: string, state: object): Promise<void> {
    if (isClosed) {
      latestWrites.set(key, Promise.resolve(false));
      return;
    }
    const write = runSerially(() =>
      storage.setItem(key, JSON.stringify(state)),
    ).then(
      () => true,
      () => false,
    );
    latestWrites.set(key, write);
    if (!(await write)) {
      setTimeout(() => {
        if (latestWrites.get(key) === write) {
          void writeState(key, state);
        }
      }, WRITE_RETRY_DELAY_MS);
    }
  }

  return {
    getItem: async key => storedStates.get(key),
    // The copy is needed because redux-persist mutates `state` between writes.
    setItem: (key, state) => writeState(key, { ...state }),
    removeItem: key => runSerially(() => storage.removeItem(key)),
    waitForWrite: async key => latestWrites.get(key) ?? true,
    close() {
      isClosed = true;
    },
  };
}
