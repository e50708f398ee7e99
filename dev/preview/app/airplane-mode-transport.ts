import {
  AxiosError,
  type AxiosInstance,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {
  ServerSocket,
  ServerTransport,
} from '../../../src/services/api/server-transport';
import type { FakeNetworkMonitor } from '../../fakes/fake-network-monitor';

function wrapHttpClient(
  client: AxiosInstance,
  network: FakeNetworkMonitor,
): AxiosInstance {
  const sendRequest = getAdapter(client.defaults.adapter);

  function assertConnected(config: InternalAxiosRequestConfig): void {
    if (!network.isConnected) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  client.defaults.adapter = async config => {
    assertConnected(config);
    // A request in flight still reaches the server, but its response is lost.
    return sendRequest(config).finally(() => assertConnected(config));
  };
  return client;
}

function wrapSocket(
  socket: ServerSocket,
  network: FakeNetworkMonitor,
): ServerSocket {
  let isWaitingForNetwork = false;

  const wrapper: ServerSocket = {
    on: socket.on.bind(socket),
    get active() {
      return isWaitingForNetwork || socket.active;
    },
    connect: () => {
      isWaitingForNetwork = !network.isConnected;
      return isWaitingForNetwork ? socket.disconnect() : socket.connect();
    },
    disconnect: () => {
      isWaitingForNetwork = false;
      return socket.disconnect();
    },
  };

  network.subscribe(isConnected => {
    if (isConnected && isWaitingForNetwork) {
      wrapper.connect();
    } else if (!isConnected && socket.active) {
      isWaitingForNetwork = true;
      socket.disconnect();
    }
  });
  return wrapper;
}

/** Cuts HTTP and the socket while `network` is disconnected. */
export function addAirplaneMode(
  transport: ServerTransport,
  network: FakeNetworkMonitor,
): ServerTransport {
  return {
    createHttpClient: () =>
      wrapHttpClient(transport.createHttpClient(), network),
    createSocket: getCredentials =>
      wrapSocket(transport.createSocket(getCredentials), network),
  };
}
