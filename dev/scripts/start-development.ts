import {
  buildPreviewCommand,
  printLogins,
  printPreviewUrl,
  resolvePort,
  startProcesses,
} from './development-processes';
import { formatLoopbackUrl, LOOPBACK_HOST, waitForUrl } from './loopback';
import { createDatabase, hasDatabase, readDatabaseUrl } from './postgres';
import {
  activateVirtualEnvironment,
  buildServerEnvironment,
  getCliScriptPath,
  migrateDatabase,
  seedDatabase,
} from './server-commands';
import { exitWithError } from './setup-error';

async function startServers(databaseUrl: string): Promise<void> {
  const apiPort = await resolvePort('API_PORT');
  const previewPort = await resolvePort('PREVIEW_PORT');
  const metroPort = await resolvePort('RCT_METRO_PORT');
  const previewUrl = formatLoopbackUrl(previewPort);
  const allowedOrigins = [previewUrl, `http://localhost:${previewPort}`];

  startProcesses([
    {
      name: 'server',
      command: `python "${getCliScriptPath()}" serve --host ${LOOPBACK_HOST} --port ${apiPort}`,
      env: buildServerEnvironment({ databaseUrl, allowedOrigins }),
    },
    {
      name: 'metro',
      command: `react-native start --host ${LOOPBACK_HOST} --port ${metroPort} --no-interactive`,
    },
    buildPreviewCommand(previewPort, apiPort),
  ]);
  await waitForUrl(`${formatLoopbackUrl(apiPort)}/health`);
  await waitForUrl(`${formatLoopbackUrl(metroPort)}/status`);
  await waitForUrl(previewUrl);
  printPreviewUrl(previewUrl);
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = readDatabaseUrl();
  activateVirtualEnvironment();
  if (!(await hasDatabase(databaseUrl))) {
    await createDatabase(databaseUrl);
  }
  migrateDatabase(databaseUrl);
  const isSeeded = seedDatabase(databaseUrl);

  await startServers(databaseUrl);
  if (isSeeded) {
    printLogins();
  } else {
    console.log('The database holds other data, so it has no test logins.');
  }
}

startDevelopment().catch(exitWithError);
