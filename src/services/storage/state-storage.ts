import type { PersistedState } from 'redux-persist';
import { createSerialExecutor } from '../../utils/serial-executor';
import type { KeyValueStorage } from '../device/device-services';

export const STORAGE_FORMAT_VERSION = 1;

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
  setItem(key: string, state: object): Promise<boolean>;
  removeItem(key: string): Promise<void>;
  /** Resolves with whether the latest write of `key` succeeded. */
  waitForWrite(key: StorageKey): Promise<boolean>;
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

  return {
    getItem: async key => storedStates.get(key),
    setItem(key, state) {
      // redux-persist mutates `state` while it prepares the next write.
      const snapshot = { ...state };
      const write = runSerially(() =>
        storage.setItem(key, JSON.stringify(snapshot)),
      ).then(
        () => true,
        () => false,
      );
      latestWrites.set(key, write);
      return write;
    },
    removeItem: key => runSerially(() => storage.removeItem(key)),
    waitForWrite: async key => latestWrites.get(key) ?? true,
  };
}
