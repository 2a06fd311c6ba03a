import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/buildWebApp.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      // The scenes share the demo company.
      workers: 1,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: {
    name: 'server',
    command: 'exec node scripts/python.js -m dev.e2e',
    // Playwright copies each named group to an environment variable in upper case.
    wait: {
      stdout:
        /app=(?<e2e_app_url>\S+) api=(?<e2e_api_url>\S+) simulator=(?<e2e_simulator_url>\S+)\n/,
    },
    // The server drops its database when it stops.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
