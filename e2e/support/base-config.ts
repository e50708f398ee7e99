import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { getLaunchOptions } from './chromium';
import { RUN_ID, SCHOOL_TIMEZONE } from './test-run';

// Test code and the servers that it starts use the browser's time zone.
process.env.TZ = SCHOOL_TIMEZONE;

export const baseConfig = defineConfig({
  globalSetup: path.join(__dirname, 'global-setup.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results', RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    // Set by global-setup.ts before the workers start.
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    timezoneId: SCHOOL_TIMEZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
