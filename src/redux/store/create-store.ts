import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { createServerClient } from '../../services/api/server-client';
import type { DeviceServices } from '../../services/device/device-services';
import { getNextBatch } from '../../services/queue/queue-batch';
import { createQueueProcessor } from '../../services/queue/queue-processor';
import { createCooldownTracker } from '../../services/scans/cooldown-tracker';
import { openStateStorage } from '../../services/storage/state-storage';
import { createCoalescingExecutor } from '../../utils/coalescing-executor';
import { refreshAfterChange } from '../api/refresh-after-change';
import { serverApi } from '../api/server-api';
import { selectQueueItems } from '../selectors/queue-selectors';
import { availabilityChanged } from '../slices/connection-slice';
import { eventLogged } from '../slices/logs-slice';
import { expireSession } from '../thunks/session-thunks';
import { sendQueueBatch } from '../thunks/upload-thunks';
import { createRootReducer } from './root-reducer';
import type { RootState, StoreDispatch } from './store-types';
import type { ThunkContext } from './thunk-context';

export type RootStore = Store<RootState> & { dispatch: StoreDispatch };

function rehydrateStore(store: Store): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

function waitForState(
  store: Store,
  predicate: () => boolean,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = store.subscribe(checkPredicate);
    checkPredicate();

    function checkPredicate(): void {
      if (predicate()) {
        stopWaiting();
      }
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Rejects, having written nothing, when the stored state is unreadable. */
export async function createStore(device: DeviceServices): Promise<RootStore> {
  const stateStorage = await openStateStorage(device.storage);

  const serverClient = createServerClient(
    device.serverTransport.createHttpClient(),
    {
      onLog: message => store.dispatch(eventLogged(message)),
      onAvailabilityChange: isAvailable =>
        store.dispatch(availabilityChanged({ isAvailable })),
      onTokenRefused: code => store.dispatch(expireSession(code)),
    },
  );

  const context: ThunkContext = {
    device,
    serverClient,
    queueProcessor: createQueueProcessor({
      getNextBatch: () =>
        serverClient.getToken()
          ? getNextBatch(selectQueueItems(store.getState()))
          : null,
      sendBatch: batch => store.dispatch(sendQueueBatch(batch)),
    }),
    cooldownTracker: createCooldownTracker(),
    runProfileRefresh: createCoalescingExecutor(),
    runCardCacheRefresh: createCoalescingExecutor(),
    async persistState(key) {
      void persistor.flush();
      return stateStorage.waitForWrite(key);
    },
    closeStore() {
      void persistor.flush();
      stateStorage.close();
      context.queueProcessor.stop();
      serverClient.endSession();
    },
    waitUntil: (predicate, timeoutMs) =>
      waitForState(store, predicate, timeoutMs),
  };

  const store: RootStore = configureStore({
    reducer: createRootReducer(stateStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole card cache and queue on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware, refreshAfterChange),
  });
  const persistor = await rehydrateStore(store);
  return store;
}
