import axios, { type AxiosInstance } from 'axios';
import { io, type Socket } from 'socket.io-client';

export const REQUEST_TIMEOUT_MS = 8000;
export const MAX_RECONNECTION_DELAY_MS = 30_000;

interface SocketCredentials {
  token: string | null;
  busId: string | null;
}

export type ServerSocket = Pick<
  Socket,
  'on' | 'connect' | 'disconnect' | 'active'
>;

/** The HTTP and Socket.IO connections to one server. */
export interface ServerTransport {
  createHttpClient(): AxiosInstance;
  /** Returns a disconnected socket that calls `getCredentials` per attempt. */
  createSocket(getCredentials: () => SocketCredentials): ServerSocket;
}

export function createServerTransport(apiUrl: string): ServerTransport {
  return {
    createHttpClient: () =>
      axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS }),
    createSocket: getCredentials =>
      io(apiUrl, {
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth: sendCredentials => sendCredentials(getCredentials()),
      }),
  };
}
