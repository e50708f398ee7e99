import { AppState } from 'react-native';
import type { NetworkMonitor } from '../../services/device/device-services';
import type { Unsubscribe } from '../../services/device/unsubscribe';
import {
  selectIsOffline,
  selectIsSignedIn,
  selectServiceDate,
} from '../selectors/session-selectors';
import { selectIsCardCacheLoaded } from '../selectors/card-cache-selectors';
import { selectCurrentTrip } from '../selectors/trip-selectors';
import { networkChanged } from '../slices/connection-slice';
import { defaultTripApplied } from '../slices/scan-mode-slice';
import { applyDateChange, pruneLedger } from '../thunks/calendar-thunks';
import { sendQueueNow } from '../thunks/queue-thunks';
import { createRealtimeConnection } from '../thunks/realtime-thunks';
import { refreshAllData, refreshDashboard } from '../thunks/refresh-thunks';
import { closeStore, flushStore } from '../thunks/store-thunks';
import type { RootStore } from './create-store';
import type { RootState } from './store-types';

const TIMER_INTERVAL_MS = 30_000;

/** Calls `listener` after each change of the selected value. */
function watchState<Value>(
  store: RootStore,
  selectValue: (state: RootState) => Value,
  listener: () => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener();
    }
  });
}

/** Ignores `inactive`, which the iOS NFC sheet causes. */
function watchAppState(listeners: {
  onBackground(): void;
  onForeground(): void;
}): Unsubscribe {
  let isInBackground = false;
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'background') {
      isInBackground = true;
      listeners.onBackground();
    } else if (status === 'active' && isInBackground) {
      isInBackground = false;
      listeners.onForeground();
    }
  });
  return () => subscription.remove();
}

/** Changes whenever the server would put the socket in different rooms. */
function selectSocketScope(state: RootState): string {
  const { profile } = state.session;
  const assignmentIds = profile?.assignments.map(({ id }) => id) ?? [];
  return [
    profile?.id,
    selectCurrentTrip(state)?.busId,
    ...assignmentIds,
  ].join();
}

/** Keeps the store synchronized with the server, the network and the calendar. */
export function startSynchronization(
  store: RootStore,
  networkMonitor: NetworkMonitor,
): Unsubscribe {
  const { dispatch, getState } = store;
  const realtimeClient = dispatch(createRealtimeConnection());

  function synchronizeData(): void {
    void dispatch(sendQueueNow());
    void dispatch(refreshAllData());
  }

  function resetSocket(): void {
    if (selectIsSignedIn(getState())) {
      realtimeClient.reconnect();
    } else {
      realtimeClient.disconnect();
    }
  }

  function resumeConnection(): void {
    synchronizeData();
    resetSocket();
  }

  function handleForeground(): void {
    dispatch(defaultTripApplied());
    resumeConnection();
  }

  function handleNetworkChange(isConnected: boolean): void {
    const wasNetworkLost = getState().connection.isNetworkLost;
    dispatch(networkChanged({ isConnected }));
    if (isConnected && wasNetworkLost) {
      resumeConnection();
    }
  }

  function handleTimer(): void {
    dispatch(applyDateChange());
    // The device can be wrong about having no network.
    if (getState().connection.isNetworkLost) {
      void dispatch(sendQueueNow());
    }
    if (selectIsOffline(getState()) || !selectIsCardCacheLoaded(getState())) {
      void dispatch(refreshAllData());
    }
  }

  handleForeground();
  dispatch(pruneLedger());

  const timer = setInterval(handleTimer, TIMER_INTERVAL_MS);
  const subscriptions = [
    watchAppState({
      // Android stops the timers that would write the latest changes.
      onBackground: () => dispatch(flushStore()),
      onForeground: handleForeground,
    }),
    networkMonitor.subscribe(handleNetworkChange),
    watchState(store, selectIsSignedIn, synchronizeData),
    watchState(store, selectSocketScope, resetSocket),
    watchState(store, selectServiceDate, () => {
      dispatch(pruneLedger());
      synchronizeData();
    }),
    watchState(store, selectCurrentTrip, () => dispatch(refreshDashboard())),
  ];

  return () => {
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    realtimeClient.disconnect();
    // Android remounts the app in the same process when it recreates the activity.
    dispatch(closeStore());
  };
}
