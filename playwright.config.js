import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium';
import { BUILD_PORT, DEV_PORT } from './test/browser/support/ports';

const VITE = 'vite --config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${BUILD_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
  webServer: [
    {
      command: `${VITE} build && ${VITE} preview --port ${BUILD_PORT} --strictPort`,
      port: BUILD_PORT,
    },
    // Vite allows one dev server a project, but tests should run beside `npm run dev`.
    {
      command: `${VITE} --port ${DEV_PORT} --strictPort --bypass-lock`,
      port: DEV_PORT,
    },
  ],
});
