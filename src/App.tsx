import './i18n/i18n';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastProvider } from './components/feedback/ToastProvider';
import { DeviceServicesProvider } from './hooks/useDeviceServices';
import { RootNavigator } from './navigation/RootNavigator';
import { useStoreSelector } from './redux/store/hooks';
import { StoreProvider } from './screens/startup/StoreProvider';
import type { DeviceServices } from './services/device/device-services';
import { ThemeProvider } from './themes/ThemeProvider';

interface AppProps {
  services: DeviceServices;
}

function ThemedApp(): ReactElement {
  const themeName = useStoreSelector(state => state.settings.themeName);
  return (
    <ThemeProvider themeName={themeName}>
      <ErrorBoundary>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <SafeAreaProvider>
      <DeviceServicesProvider value={services}>
        <StoreProvider>
          <ThemedApp />
        </StoreProvider>
      </DeviceServicesProvider>
    </SafeAreaProvider>
  );
}
