import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import type { RootStore } from '../../redux/store/create-store';
import { openStore } from '../../redux/store/open-store';
import { startSynchronization } from '../../redux/store/start-synchronization';
import { StorageErrorScreen } from './StorageErrorScreen';

interface StoreProviderProps {
  children: ReactNode;
}

/** The splash screen stays up until the stored state has loaded or failed to. */
export function StoreProvider({
  children,
}: StoreProviderProps): ReactElement | null {
  const device = useDeviceServices();
  const [store, setStore] = useState<RootStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void openStore(device)
      .then(setStore, () => setHasFailed(true))
      .finally(() => device.hideSplashScreen());
  }, [device, attemptCount]);

  useEffect(
    () =>
      store ? startSynchronization(store, device.networkMonitor) : undefined,
    [store, device],
  );

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  return hasFailed ? (
    <StorageErrorScreen
      onRetry={() => {
        setHasFailed(false);
        setAttemptCount(attemptCount + 1);
      }}
    />
  ) : null;
}
