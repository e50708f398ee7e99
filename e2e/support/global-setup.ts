import { createDatabase, dropDatabase } from '../../dev/scripts/postgres';
import {
  activateVirtualEnvironment,
  migrateDatabase,
  seedDatabase,
} from '../../dev/scripts/server-commands';
import { startPreviewServer } from './preview-server';
import { getRunDatabaseUrl } from './test-run';

const EMPTY_TEMPLATE_URL = getRunDatabaseUrl('empty');
const SEEDED_TEMPLATE_URL = getRunDatabaseUrl('seeded');

async function createTemplateDatabases(): Promise<void> {
  await createDatabase(EMPTY_TEMPLATE_URL);
  migrateDatabase(EMPTY_TEMPLATE_URL);
  await createDatabase(SEEDED_TEMPLATE_URL, EMPTY_TEMPLATE_URL);
  seedDatabase(SEEDED_TEMPLATE_URL);
}

export default async function setUpRun(): Promise<() => Promise<void>> {
  activateVirtualEnvironment();
  const previewServer = await startPreviewServer();
  process.env.E2E_PREVIEW_URL = previewServer.url;

  async function tearDownRun(): Promise<void> {
    await previewServer.stop();
    await dropDatabase(EMPTY_TEMPLATE_URL);
    await dropDatabase(SEEDED_TEMPLATE_URL);
  }

  try {
    await createTemplateDatabases();
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
