import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { SetupError } from './setup-error';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 50;
const STARTUP_TIMEOUT_MS = 60_000;

export function formatLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Binds and releases `port`. Port 0 resolves with any free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Polls `url` until it responds with a 2xx status or `signal` aborts. */
export async function waitForUrl(
  url: string,
  signal?: AbortSignal,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    signal?.throwIfAborted();
    const response = await fetch(url).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not respond in ${STARTUP_TIMEOUT_MS} ms.`);
}
