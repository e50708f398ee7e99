import type { DeviceServices } from '../../services/device/device-services';
import { restoreSession } from '../thunks/session-thunks';
import { createStore, type RootStore } from './create-store';

/** Returns the store with the stored state and session, or rejects if they are unreadable. */
export async function openStore(device: DeviceServices): Promise<RootStore> {
  const store = await createStore(device);
  await store.dispatch(restoreSession());
  return store;
}
