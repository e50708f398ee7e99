import { startFakeServer } from '../fake-server/start-fake-server';
import {
  buildPreviewCommand,
  printLogins,
  printPreviewUrl,
  resolvePort,
  startProcesses,
} from './development-processes';
import { formatLoopbackUrl, waitForUrl } from './loopback';
import { exitWithError } from './setup-error';

async function startFakeDevelopment(): Promise<void> {
  const apiPort = await resolvePort('API_PORT');
  const previewPort = await resolvePort('PREVIEW_PORT');
  const previewUrl = formatLoopbackUrl(previewPort);

  await startFakeServer({ port: apiPort, allowedOrigin: previewUrl });
  startProcesses([buildPreviewCommand(previewPort, apiPort)]);
  await waitForUrl(previewUrl);
  printPreviewUrl(previewUrl);
  printLogins();
}

startFakeDevelopment().catch(exitWithError);
