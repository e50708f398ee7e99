import {
  createRealtimeClient,
  type RealtimeClient,
} from '../../services/realtime/realtime-client';
import { createDebouncedTask } from '../../utils/debounce';
import { selectCurrentBus } from '../selectors/session-selectors';
import { reportReceived } from '../slices/ledger-slice';
import { eventLogged } from '../slices/logs-slice';
import type { Thunk } from '../store/store-types';
import { refreshAllData, refreshCardData } from './refresh-thunks';
import { expireSession } from './session-thunks';

const REFETCH_DEBOUNCE_MS = 300;

/** Returns a disconnected client whose events update the store. */
export function createRealtimeConnection(): Thunk<RealtimeClient> {
  return (dispatch, getState, { device, serverClient, queueProcessor }) => {
    const cardRefetch = createDebouncedTask(
      () => dispatch(refreshCardData()),
      REFETCH_DEBOUNCE_MS,
    );
    const fullRefetch = createDebouncedTask(
      () => dispatch(refreshAllData()),
      REFETCH_DEBOUNCE_MS,
    );
    const socket = device.serverTransport.createSocket(() => ({
      token: serverClient.getToken(),
      busId: selectCurrentBus(getState())?.id ?? null,
    }));
    const client = createRealtimeClient(socket, {
      onConnect() {
        void queueProcessor.sendNow();
        void dispatch(refreshAllData());
      },
      onCountsUpdate: ({ scans, ...counts }) =>
        dispatch(reportReceived({ scans, counts: [counts] })),
      onCardChanged: cardRefetch.schedule,
      onCacheInvalidated: fullRefetch.schedule,
      onTokenRefused: code => dispatch(expireSession(code)),
      onLog: message => dispatch(eventLogged(message)),
    });

    return {
      reconnect: client.reconnect,
      disconnect() {
        cardRefetch.cancel();
        fullRefetch.cancel();
        client.disconnect();
      },
    };
  };
}
