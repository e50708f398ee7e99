import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeDevice } from '../../dev/fakes/create-fake-device';
import { advanceTime } from './test-clock';
import { TestServer } from './test-server';

/** A fake device that is connected to `server`. It outlives app restarts. */
export function createPhone(server = new TestServer()) {
  const device = createFakeDevice();
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  async function applyChange(change) {
    act(change);
    await advanceTime();
  }

  return {
    server,
    device,
    services: { ...device, serverTransport: server },
    setOnline: isOnline =>
      applyChange(() => {
        server.isReachable = isOnline;
        server.sockets.forEach(socket => socket.disconnect('transport close'));
        device.networkMonitor.setConnected(isOnline);
      }),
    setAppState: status =>
      applyChange(() =>
        appStateListeners.forEach(listener => listener(status)),
      ),
    setNfcStatus: status =>
      applyChange(() => device.nfcReader.setStatus(status)),
    emitEvent: (eventName, payload?) =>
      applyChange(() => server.emitEvent(eventName, payload)),
    tapCard: uid => applyChange(() => device.nfcReader.tapCard(uid)),
  };
}
