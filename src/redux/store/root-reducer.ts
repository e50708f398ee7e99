import {
  combineReducers,
  type Reducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import {
  STORAGE_FORMAT_VERSION,
  type StateStorage,
  type StorageKey,
} from '../../services/storage/state-storage';
import { serverApi } from '../api/server-api';
import { cardCacheSlice } from '../slices/card-cache-slice';
import { connectionSlice } from '../slices/connection-slice';
import { historySlice } from '../slices/history-slice';
import { ledgerSlice } from '../slices/ledger-slice';
import { logsSlice } from '../slices/logs-slice';
import { queueSlice } from '../slices/queue-slice';
import { scanModeSlice } from '../slices/scan-mode-slice';
import { scanResultsSlice } from '../slices/scan-results-slice';
import { sessionSlice } from '../slices/session-slice';
import { settingsSlice } from '../slices/settings-slice';

const LOG_WRITE_INTERVAL_MS = 1000;

const reducers = {
  // One key, so that one write moves a scan from the queue to the ledger.
  scans: combineReducers({
    queue: queueSlice.reducer,
    ledger: ledgerSlice.reducer,
  }),
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  scanMode: scanModeSlice.reducer,
  cardCache: cardCacheSlice.reducer,
  history: historySlice.reducer,
  logs: logsSlice.reducer,
  scanResults: scanResultsSlice.reducer,
  connection: connectionSlice.reducer,
  [serverApi.reducerPath]: serverApi.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export function createRootReducer(storage: StateStorage): Reducer<RootState> {
  function persistSlice(key: StorageKey, throttle = 0): Reducer {
    const reducer: Reducer = reducers[key];
    return persistReducer(
      {
        key,
        keyPrefix: '',
        version: STORAGE_FORMAT_VERSION,
        storage,
        getStoredState: () => storage.getItem(key),
        serialize: false,
        timeout: 0,
        throttle,
      },
      reducer,
    );
  }

  return combineReducers({
    ...reducers,
    scans: persistSlice('scans'),
    session: persistSlice('session'),
    settings: persistSlice('settings'),
    scanMode: persistSlice('scanMode'),
    cardCache: persistSlice('cardCache'),
    history: persistSlice('history'),
    logs: persistSlice('logs', LOG_WRITE_INTERVAL_MS),
  });
}
