import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, PREVIEW_PORT } from './e2e/ports';

// With PREVIEW_URL, the tests use a preview that is already running, such as that of `npm run dev`.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `build/playwright/${process.env.PLAYWRIGHT_RUN_NAME ?? 'results'}`,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Zurich',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-quic'],
    },
  },
  projects: [
    { name: 'behaviour', testMatch: 'behaviour/*.spec.ts' },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl
    ? []
    : [
        {
          command: `tsx dev/servePreviewFiles.ts --port ${PREVIEW_PORT} --site dev/build/site`,
          port: PREVIEW_PORT,
        },
        {
          command: 'tsx e2e/startServer.ts',
          port: API_PORT,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
        },
      ],
});
