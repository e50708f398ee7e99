import { writeFile } from 'node:fs/promises';
import {
  test as baseTest,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';
import type { QueryResultRow } from 'pg';
import { probePort } from '../../dev/scripts/loopback';
import {
  createDatabase,
  dropDatabase,
  runSql,
} from '../../dev/scripts/postgres';
import { runCli } from '../../dev/scripts/server-commands';
import { STORAGE_FORMAT_VERSION } from '../../src/services/storage/state-storage';
import { ApiClient } from './api-client';
import { ApiServer } from './api-server';
import { type Login, Phone, resolveCredentials } from './phone';
import { type DatabaseTemplate, getRunDatabaseUrl } from './test-run';

export { expect };

interface Fixtures {
  /** `test.use({ databaseTemplate: 'empty' })` starts without the school. */
  databaseTemplate: DatabaseTemplate;
  /** This test's own copy of the template. */
  databaseUrl: string;
  server: ApiServer;
  /** Uncaught errors of every phone. The test fails unless it ends empty. */
  pageErrors: Error[];
  /** Uses the `page` fixture. */
  phone: Phone;
  /** Creates another phone, with its own storage and clock. */
  createPhone: () => Promise<Phone>;
  /** Signed in as the seeded superadmin. */
  api: ApiClient;
  createApiClient: (login: Login) => Promise<ApiClient>;
  runSql: (sql: string, parameters?: unknown[]) => Promise<QueryResultRow[]>;
  /** Runs `tapaboard` on this test's database and returns its output. */
  runCli: (cliArguments: string[], standardInput?: string) => string;
}

// The access log's line for a password attempt that counts toward the rate limit.
const FAILED_ATTEMPT_PATTERN = /(sign-in|password) HTTP\S+ 4\d\d/;

async function setUpPhone(page: Page, server: ApiServer, pageErrors: Error[]) {
  page.on('pageerror', error => pageErrors.push(error));
  // The clock runs in real time. Installing it in a running app would reset
  // performance.now() and miss the timers that are already scheduled.
  await page.clock.install();
  return new Phone(page, server.url);
}

// The callback is named `provide` because ESLint takes `use` for a React hook.
export const test = baseTest.extend<Fixtures, { workerServer: ApiServer }>({
  databaseTemplate: ['seeded', { option: true }],

  // The app ignores the system's color scheme, so store it as its setting.
  storageState: async ({ baseURL, colorScheme }, provide) => {
    const value = JSON.stringify({
      themeName: colorScheme,
      _persist: { version: STORAGE_FORMAT_VERSION },
    });
    const localStorage =
      colorScheme === 'light' ? [{ name: 'settings', value }] : [];
    await provide({
      cookies: [],
      origins: [{ origin: baseURL!, localStorage }],
    });
  },

  databaseUrl: async ({ databaseTemplate }, provide, { workerIndex }) => {
    const databaseUrl = getRunDatabaseUrl(workerIndex);
    await createDatabase(databaseUrl, getRunDatabaseUrl(databaseTemplate));
    await provide(databaseUrl);
    await dropDatabase(databaseUrl);
  },

  // A server takes seconds to start, so the tests of a worker share one. It
  // reconnects to each test's database, which has the same name.
  workerServer: [
    async ({}, provide, { project, workerIndex }) => {
      const server = new ApiServer(await probePort(0), {
        databaseUrl: getRunDatabaseUrl(workerIndex),
        allowedOrigins: [project.use.baseURL!],
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: async (
    { workerServer: server, databaseUrl: _databaseUrl },
    provide,
    testInfo,
  ) => {
    // Rate limits are the only state that the server keeps in memory.
    if (FAILED_ATTEMPT_PATTERN.test(server.output)) {
      await server.stop();
    }
    await server.start();
    server.output = '';
    await provide(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      const path = testInfo.outputPath('server.log');
      await writeFile(path, server.output);
      await testInfo.attach('server.log', { path });
    }
  },

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  phone: async ({ server, page, pageErrors }, provide) => {
    await provide(await setUpPhone(page, server, pageErrors));
  },

  createPhone: async ({ server, browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return setUpPhone(await context.newPage(), server, pageErrors);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  createApiClient: async ({ server, request }, provide) => {
    await provide(async login => {
      const client = new ApiClient(request, server.url);
      await client.signIn(resolveCredentials(login));
      return client;
    });
  },

  api: async ({ createApiClient }, provide) => {
    await provide(await createApiClient('superadmin'));
  },

  runSql: async ({ databaseUrl }, provide) => {
    await provide((sql, parameters) => runSql(databaseUrl, sql, parameters));
  },

  runCli: async ({ databaseUrl }, provide) => {
    await provide((cliArguments, standardInput) =>
      runCli(databaseUrl, cliArguments, standardInput),
    );
  },
});
