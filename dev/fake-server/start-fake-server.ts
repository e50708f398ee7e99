import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { Server as SocketServer } from 'socket.io';
import type { ApiSchemas } from '../../src/services/api/api-types';
import { getDefaultTrip } from '../../src/services/scans/trip-ref';
import { toServiceDate } from '../../src/utils/service-date';
import { DEFAULT_BUS_NUMBER } from '../school';
import {
  createErrorResponse,
  handleRequest,
  type FakeRequest,
  type FakeResponse,
} from './fake-api';
import { FakeScanStore } from './fake-scan-store';
import { deriveId } from './fake-school';

const EVENT_INTERVAL_MS = 10_000;

/** The body of `POST /faults`. It applies to every later request. */
interface Faults {
  delayMs?: number;
  status?: number;
}

async function readRequest(message: IncomingMessage): Promise<FakeRequest> {
  const url = new URL(message.url ?? '/', 'http://localhost');
  const isJson = message.headers['content-type'] === 'application/json';
  const bodyText = await readText(message);
  return {
    route: `${message.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: isJson && bodyText ? JSON.parse(bodyText) : {},
    authorization: message.headers.authorization,
  };
}

function emitEvents(socketServer: SocketServer, store: FakeScanStore): void {
  const now = new Date();
  const tripRef = {
    busId: deriveId(DEFAULT_BUS_NUMBER),
    serviceDate: toServiceDate(now),
    trip: getDefaultTrip(now),
  };
  const event: ApiSchemas['CountsUpdateEvent'] = {
    ...store.countTrip(tripRef),
    scans: store.listScans(tripRef),
  };
  socketServer.emit('counts:update', event);
  socketServer.emit('card:changed');
}

export async function startFakeServer(options: {
  port: number;
  allowedOrigin: string;
}): Promise<void> {
  const store = new FakeScanStore();
  let faults: Faults = {};

  async function getResponse(message: IncomingMessage): Promise<FakeResponse> {
    const request = await readRequest(message);
    if (message.method === 'OPTIONS') {
      return { status: 204, body: '' };
    }
    if (request.route === 'POST /faults') {
      faults = request.body as Faults;
      return { status: 200, body: faults };
    }
    await delay(faults.delayMs ?? 0);
    if (faults.status) {
      const code = faults.status >= 500 ? 'service_unavailable' : 'forbidden';
      return createErrorResponse(faults.status, code);
    }
    return handleRequest(store, request);
  }

  const httpServer = createServer(async (message, response) => {
    const { status, body } = await getResponse(message).catch(() =>
      createErrorResponse(422, 'validation_error'),
    );
    response.writeHead(status, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': options.allowedOrigin,
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Allow-Headers': 'Authorization, *',
    });
    response.end(JSON.stringify(body));
  });
  const socketServer = new SocketServer(httpServer);
  setInterval(() => emitEvents(socketServer, store), EVENT_INTERVAL_MS);
  await once(httpServer.listen(options.port, '127.0.0.1'), 'listening');
}
