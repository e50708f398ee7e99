import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatLoopbackUrl } from '../../dev/scripts/loopback';
import { VITE_CONFIG_PATH } from '../../dev/scripts/paths';

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves a new production build of the preview on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  // Vite is an ES module, and this file is compiled to CommonJS.
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'tapaboard-preview-'));
  const config = { configFile: VITE_CONFIG_PATH, build: { outDir } };
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  const { port } = server.httpServer.address() as AddressInfo;

  return {
    url: formatLoopbackUrl(port),
    stop: async () => {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
